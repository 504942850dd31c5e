/** Draws every icon and splash image from one scene: a road towards the Andes under a sun. */
import { chromium } from '@playwright/test';
import { chromiumOptions } from './support/chromium';

type Colours = Record<'sky' | 'sun' | 'far' | 'near' | 'plain' | 'road', [string, string]>;

const DAY: Colours = {
  sky: ['#1E88F0', '#CDE9FF'],
  sun: ['#FFE066', '#FF9F1C'],
  far: ['#6F9FE0', '#4F7FCB'],
  near: ['#1B57B4', '#0B3479'],
  plain: ['#FFB84D', '#EE7418'],
  road: ['#33415E', '#161D30'],
};

const DUSK: Colours = {
  sky: ['#101B4D', '#D1608A'],
  sun: ['#FFD166', '#FF7A3D'],
  far: ['#5B4B9A', '#3F3680'],
  near: ['#27306F', '#161B4A'],
  plain: ['#C9672B', '#8D2A0A'],
  road: ['#2A3350', '#161D30'],
};

// The icon is the square from 0 to 100. The scene runs on past it, for Android to crop.
const SKY = '<rect x="-25" y="-25" width="150" height="150" fill="url(#sky)"/>';
const LAND = `
  <circle cx="69" cy="29" r="16" fill="white" opacity=".18"/>
  <circle cx="69" cy="29" r="11.5" fill="url(#sun)"/>
  <path d="M-25 64V52L-8 42 3 49 13 41 40 60 74 42 84 50 94 43 125 58V64Z" fill="url(#far)"/>
  <path d="M3 64 37 27 52 45 60 39 87 64Z" fill="url(#near)"/>
  <path d="M37 27 46.2 38 41.5 36.5 38 41 34 36.5 26.9 38ZM60 39 66 44.5 62 44 59.5 47 57.5 43.5 53.5 43.9Z" fill="white"/>
  <rect x="-25" y="63.5" width="150" height="62" fill="url(#plain)"/>
  <path d="M48.2 63.5H51.8L99 125H1Z" fill="url(#road)"/>
  <path d="M49.75 66H50.25L50.4 69.5H49.6ZM49.45 73H50.55L50.85 79.5H49.15ZM48.9 84.5H51.1L51.6 95H48.4ZM48 103H52L52.8 120H47.2Z" fill="white"/>`;

const SILHOUETTE = `
  <circle cx="69" cy="27" r="9"/>
  <path d="M10 60 38 27 52 45 61 40 86 60Z"/>
  <path fill-rule="evenodd" d="M45.5 64H54.5L72 88H28ZM49.3 68 49 74H51L50.7 68ZM48.8 78 48.4 86H51.6L51.2 78Z"/>`;

const ROUNDED = `<clipPath id="tile"><rect width="100" height="100" rx="23"/></clipPath>
  <g clip-path="url(#tile)">${SKY}${LAND}</g>`;

function svg(body: string, { colours = DAY, viewBox = '0 0 100 100' } = {}): string {
  const gradients = Object.entries(colours).map(([id, [top, bottom]]) => {
    const span = id === 'sky' ? 'y1=".15" y2=".58"' : 'y2="1"';
    return `<linearGradient id="${id}" x2="0" ${span}><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;
  });
  return `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${gradients.join('')}${body}</svg>`;
}

const ADAPTIVE = { viewBox: '-25 -25 150 150' };

const IMAGES: [file: string, pixels: number, drawing: string][] = [
  ['assets/images/icon.png', 1024, svg(SKY + LAND)],
  ['assets/images/adaptive-background.png', 432, svg(SKY, ADAPTIVE)],
  ['assets/images/adaptive-foreground.png', 432, svg(LAND, ADAPTIVE)],
  ['assets/images/adaptive-monochrome.png', 432, svg(SILHOUETTE, ADAPTIVE)],
  ['assets/images/splash.png', 512, svg(ROUNDED)],
  ['assets/images/splash-dark.png', 512, svg(ROUNDED, { colours: DUSK })],
  ['assets/images/mark.png', 132, svg(ROUNDED)],
  ['public/icons/icon-192.png', 192, svg(SKY + LAND)],
  ['public/icons/icon-512.png', 512, svg(SKY + LAND)],
];

async function drawAll(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const [path, pixels, drawing] of IMAGES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(drawing);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
