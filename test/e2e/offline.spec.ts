import { appendFileSync, cpSync, readdirSync, readFileSync } from 'node:fs';
import { readSheet } from 'read-excel-file/node';
import { manyTrips } from '@/dev/many-trips';
import { sampleTrips } from '@/dev/sample-data';
import { serve } from '@/scripts/support/static-server';
import { writeServiceWorker } from '@/scripts/support/web-site';
import { Driver } from './support/driver';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

async function visit(page, folder, trips = sampleTrips()) {
  const site = await serve(folder);
  const app = new Driver(page, site.url);
  await app.open({ trips });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return { app, site };
}

test('after one visit, screens and exports work with the server gone', async ({ page }) => {
  // Enough trips for the workbook to be compressed in a worker.
  const { app, site } = await visit(page, 'dist', manyTrips(3_000, 2));
  site.close();

  await page.goto(`${app.url}/trips/report`);
  await expect(app.id('report-total')).toBeVisible();
  const csv = await app.download('report-export', 'export-csv');
  expect(csv.content.toString().split('\n')).toHaveLength(3_001);
  const rows = await readSheet((await app.download('report-export', 'export-xlsx')).content);
  await expect(app.id('report-total')).toContainText(rows[3_001].at(-2).toLocaleString('es-AR'));
  await page.goto(app.url);
  await app.id('departure-date').press('ArrowDown');
  await expect(page.getByRole('grid')).toBeVisible();
  expect(await page.evaluate(() => [...document.fonts].map((font) => font.status))).toEqual(
    Array(3).fill('loaded'),
  );
});

test('a new release replaces the old one, and the trips stay', async ({ page }, testInfo) => {
  const folder = testInfo.outputPath('site');
  cpSync('dist', folder, { recursive: true });
  const { app, site } = await visit(page, folder);

  appendFileSync(`${folder}/index.html`, '<meta name="release" content="next">');
  await writeServiceWorker(folder);
  await page.goto(`${app.url}/trips`);
  await expect(page.locator('meta[name="release"]')).toHaveCount(1);
  await expect(app.text('7 viajes')).toBeVisible();
  site.close();
});

test('it can be installed, and asks the browser to keep its storage', async ({ page, context }) => {
  await page.addInitScript(
    () => (StorageManager.prototype.persist = async () => (window.askedToPersist = true)),
  );
  const { site } = await visit(page, 'dist');
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await page.evaluate('window.askedToPersist')).toBe(true);
  site.close();
});

test('no sample data or fake reaches the build', () => {
  const scripts = readdirSync('dist', { recursive: true }).filter((file) => file.endsWith('.js'));
  const code = scripts.map((file) => readFileSync(`dist/${file}`, 'utf8')).join();
  expect(
    ['legua.trips', 'Gira de ventas', 'Failing writes', 'MemoryDisk'].filter((text) =>
      code.includes(text),
    ),
  ).toEqual(['legua.trips']);
});
