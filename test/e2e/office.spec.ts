import { sampleTrips } from '@/dev/sample-data';
import { Driver } from './support/driver';
import { SHIPPED } from './support/shipped-amounts';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 800 } });

async function tabTo(target) {
  await target.waitFor();
  for (let presses = 0; presses < 40; presses += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
    expect(
      await target.page().evaluate(() => document.activeElement.closest('[aria-hidden="true"]')),
    ).toBeNull();
  }
  throw new Error('Tab never reaches it');
}

test('a trip is entered, saved, deleted and brought back by keyboard alone', async ({
  app,
  page,
}) => {
  const { keyboard } = page;
  const choose = async (target, key = 'Enter') => {
    await tabTo(target);
    await keyboard.press(key);
  };
  await page.goto(app.url);
  await choose(app.id('disclaimer-accept'));
  await tabTo(app.id('departure-date'));
  for (const text of ['10/3/26', '8', '2026-03-12', '2200']) {
    await keyboard.type(text);
    await keyboard.press('Tab');
  }
  await keyboard.press('Enter');
  await expect(app.id('province-search')).toBeFocused();
  await keyboard.type('cor');
  for (const key of ['ArrowDown', 'ArrowUp', 'Enter']) await keyboard.press(key);
  await expect(app.id('province-field')).toBeFocused();
  await expect(app.id('province-field')).toHaveText('Córdoba');

  await choose(app.id('more-options'), 'Space');
  await choose(app.id('add-stops'));
  await expect(app.id('stop-1-province')).toBeFocused();
  await choose(app.id('provided-meals'), 'ArrowLeft');
  await expect(app.id('provided-none')).toBeFocused();
  await choose(app.id('kilometres'));
  await expect(page.getByRole('main')).toBeFocused();
  await choose(app.id('save'));
  await choose(app.id('trip-delete'));
  await expect(app.id('undo')).toBeFocused();
  await keyboard.press('Enter');
  await expect(app.id('trips-total')).toHaveText(SHIPPED.threeDays);

  await choose(app.id('tab-settings'), 'Space');
  await choose(app.id('settings-Language'));
  await choose(page.getByRole('radio', { name: 'English' }), 'Space');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await choose(app.button('Back'));
  await expect(app.id('settings-Language')).toBeFocused();
});

test('Escape closes each sheet, and the focus returns to what opened it', async ({ app, page }) => {
  await app.open({ trips: sampleTrips() }, '/trips');
  for (const opener of ['filter-month', 'export', 'trips-actions']) {
    await app.id(opener).press('Enter');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Escape');
    await expect(app.id(opener)).toBeFocused();
  }
});

test('typed moments are shown as they are priced, and an unreal date is an error', async ({
  app,
  page,
}) => {
  await app.open();
  await app.enterMoment('departure', '31-12-26 23.53');
  await app.id('return-date').fill('31/02/2027');
  await expect(app.id('departure-date')).toHaveValue('01/01/2027');
  await expect(app.id('departure-time')).toHaveValue('00:00');
  await expect(page.getByRole('alert')).toContainText('Esa fecha no existe');
});

for (const timezoneId of ['America/Santiago', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the calendar and the quarter hours fill the fields', async ({ app, page }) => {
      await page.clock.setFixedTime('2026-10-01T01:00:00Z');
      await app.open();
      for (const day of ['6', '27']) {
        await app.button('Salida: abrir el calendario').click();
        await page.getByRole('button', { name: `domingo, ${day} de septiembre` }).click();
        await expect(app.id('departure-date')).toHaveValue(`${day.padStart(2, '0')}/09/2026`);
      }
      await app.button('Salida: elegir la hora').click();
      await expect(page.getByRole('radio', { checked: true })).toHaveText('22:00');
      await page.getByRole('radio', { name: '08:45' }).click();
      await expect(app.id('departure-time')).toHaveValue('08:45');
    });
  });
}

test('Back, Forward and reload keep the page and what was entered', async ({ app, page }) => {
  await app.open();
  await app.calculate();
  await page.reload();
  await expect(app.id('total-standard')).toHaveText(SHIPPED.threeDays);
  await page.goBack();
  await expect(app.id('return-time')).toBeVisible();
  await expect(app.id('return-time')).toHaveValue('22:00');
  await page.goForward();
  await app.press('save', 'trip-row');
  await expect(page).toHaveTitle('Detalle del viaje · Legua');
  await page.reload();
  await expect(app.id('total-standard')).toHaveText(SHIPPED.threeDays);
  await app.button('Volver').click();
  await expect(app.id('trip-row')).toBeVisible();
});

test('Back after saving leads to the Calculator, not out of the app', async ({ app, page }) => {
  await app.open();
  await app.calculate();
  await app.press('save');
  await expect(page).toHaveURL(/trips$/);
  await page.goBack();
  await expect(app.id('departure-date')).toBeVisible();
  await expect(app.id('departure-date')).toHaveValue('');
});

test('Back closes an open sheet or question, and a reload keeps the search', async ({
  app,
  page,
}) => {
  await app.open({ trips: sampleTrips() }, '/trips');
  await app.id('trips-search').fill('camion');
  for (const steps of [
    ['tab-calculator', 'province-field'],
    ['trip-row', 'delete'],
  ]) {
    await app.press(...steps);
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await page.reload();
  await expect(app.text('2 de 7 viajes')).toBeVisible();
});

test('a double click on a bin does not also delete the trip that slides under it', async ({
  app,
  page,
}) => {
  await app.open({ trips: sampleTrips() }, '/trips');
  await app.id('trip-delete').first().hover();
  // Frozen, so that a slow machine cannot turn one double click into two clicks.
  await page.evaluate(() => void (performance.now = () => 0));
  await app.press('trip-delete');
  await expect(app.text('6 viajes')).toBeVisible();
  await app.press('trip-delete', 'undo');
  await expect(app.id('toast-done')).toHaveText('Viaje recuperado');
});

test('a click lands although it leaves an unfinished field', async ({ app }) => {
  await app.open();
  await app.id('departure-time').focus();
  await app.id('province-field').click({ delay: 80, position: { x: 80, y: 6 } });
  await expect(app.id('province-search')).toBeFocused();
});

test('a move to another tab that was called off does not happen later', async ({ app }) => {
  await app.open({}, '/settings/rates/table');
  await app.id('rate-sur').fill('70000');
  await app.press('tab-trips', 'dialog-cancel', 'table-save', 'table-row');
  await app.id('rate-sur').fill('80000');
  await app.press('tab-calculator', 'dialog-confirm');
  await expect(app.id('calculate')).toBeVisible();
});

test('with no share sheet, sharing copies the text and says so', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript('delete Navigator.prototype.share');
  await app.open();
  await app.calculate();
  await app.press('share');
  await expect(app.id('toast-done')).toContainText('Copiamos el texto');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Córdoba[^]*no una liquidación/,
  );
});

test('two tabs see and keep each other’s trips', async ({ app, context }) => {
  await app.open();
  const other = new Driver(await context.newPage(), app.url);
  await other.page.goto(app.url);
  await app.calculate();
  await other.calculate({ province: 'AR-M' });
  await Promise.all([app.press('save'), other.press('save')]);
  await expect(app.id('trip-row')).toHaveCount(2);
  await expect(other.id('trip-row')).toHaveCount(2);
});
