import { appendFileSync, cpSync, readdirSync, readFileSync } from 'node:fs';
import { sampleTrips } from '@/dev/sample-data';
import { serve } from '@/scripts/support/static-server';
import { writeServiceWorker } from '@/scripts/support/web-site';
import { Driver } from './support/driver';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

async function visit(page, folder) {
  const site = await serve(folder);
  const app = new Driver(page, site.url);
  await app.open({ trips: sampleTrips() });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return { app, site };
}

test('after one visit, screens and exports work with the server gone', async ({ page }) => {
  const { app, site } = await visit(page, 'dist');
  site.close();

  await page.goto(`${app.url}/trips/report`);
  await expect(app.id('report-total')).toBeVisible();
  for (const format of ['xlsx', 'csv']) {
    expect(
      (await app.download('report-export', `export-${format}`)).content.length,
    ).toBeGreaterThan(500);
  }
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
