import { cpSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { PAGE_PATHS, TAB_PATHS } from '@/app/routes';
import { expo, WEB_OPTIONS } from './expo';

export const SITE = 'dist';
const SCRIPTS = '_expo/static/js/web';

export async function buildSite(): Promise<void> {
  expo(['export', '--platform', 'web', '--output-dir', SITE], WEB_OPTIONS);
  preloadLaterScreens();
  writePages();
  await writeServiceWorker(SITE);
}

export function scriptSizes(): [name: string, bytes: number][] {
  const folder = path.join(SITE, SCRIPTS);
  return readdirSync(folder).map((file) => [
    file.replace(/-\w+\.js$/, ''),
    statSync(path.join(folder, file)).size,
  ]);
}

/** They run later but download with the page, so that losing the signal on a first visit loses no screen. */
function preloadLaterScreens(): void {
  const script = readdirSync(path.join(SITE, SCRIPTS)).find((file) =>
    file.startsWith('later-screens'),
  );
  const link = `<link rel="preload" as="script" href="/${SCRIPTS}/${script}">`;
  const page = path.join(SITE, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${link}</head>`));
}

/** One copy of the page at each screen's path, so that a reload works on a host with no rewrites. */
function writePages(): void {
  for (const folder of Object.values({ ...TAB_PATHS, ...PAGE_PATHS }).filter(Boolean)) {
    cpSync(path.join(SITE, 'index.html'), path.join(SITE, folder, 'index.html'));
  }
}

export async function writeServiceWorker(folder: string): Promise<void> {
  const { count, warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['index.html', '**/*.{js,css,woff2,png,ico,webmanifest}'],
    // The default would skip assets under a folder named node_modules.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 5_000_000,
    navigateFallback: '/index.html',
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files for offline use.`);
}
