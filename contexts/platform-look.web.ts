import { PALETTES } from '@/constants/palette';
import type { Look } from './platform-look';

const DEFAULT_FONT_PIXELS = 16;

/** Makes what the browser draws, such as scroll bars and focus rings, follow the chosen theme. */
export function dressPlatform({ scheme, language }: Look): void {
  const { page, accent } = PALETTES[scheme];
  const root = document.documentElement;
  root.lang = language === 'es' ? 'es-AR' : language;
  root.style.colorScheme = scheme;
  root.style.backgroundColor = page;
  root.style.setProperty('--focus-ring', accent);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', page);
}

/** React Native's `fontScale` is always 1 in a browser, whose setting shows in the root's font size. */
export function textScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PIXELS;
}
