import { cpSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { PAGE_PATHS, TAB_PATHS } from '@/app/routes';
import { expo, WEB_OPTIONS } from './expo';

export const SITE = 'dist';

export async function buildSite(): Promise<void> {
  expo(['export', '--platform', 'web', '--output-dir', SITE], WEB_OPTIONS);
  writePages();
  await writeServiceWorker(SITE);
}

export function scriptSizes(): [name: string, bytes: number][] {
  const folder = path.join(SITE, '_expo/static/js/web');
  return readdirSync(folder).map((file) => [
    file.replace(/-\w+\.js$/, ''),
    statSync(path.join(folder, file)).size,
  ]);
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
