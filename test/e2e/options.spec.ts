import { sampleTrips } from '@/dev/sample-data';
import { SHIPPED } from './support/shipped-amounts';
import { expect, test } from './support/test';

/** Pins Córdoba's rate, so that these amounts do not depend on the shipped table. */
const AT_40_000 = {
  settings: { companyRates: [{ effectiveDate: '2026-01-01', rates: { 'AR-X': 40_000 } }] },
};

test('a company table is added, used from its date, edited and deleted', async ({ app, page }) => {
  await app.open(AT_40_000, '/settings/rates');
  await app.press('table-add', 'fill-all');
  await app.id('table-date').fill('1/1/26');
  await app.id('rate-all').fill('44,000');
  await app.press('table-save');
  await expect(page.getByRole('alert')).toContainText(['Ya hay una tabla', 'La coma puede ser']);
  await expect(app.id('rate-all')).toHaveValue('44,000');
  await app.id('table-date').fill('1/4/26');
  await app.id('rate-all').fill('$ 44.000');
  await app.press('table-save');
  await expect(app.id('table-row')).toContainText([
    'Desde el 01/04/2026$ 44.000',
    'Desde el 01/01/2026',
  ]);

  await app.button('Volver').click();
  await app.press('tab-calculator');
  await app.calculate({ from: '30/03/2026 08:00', to: '02/04/2026 08:00' });
  await expect(app.id('day-amount')).toHaveText(['$ 40.000', '$ 40.000', '$ 44.000', '$ 0']);
  await expect(app.text('Tabla de la empresa · vigente desde el 01/04/2026')).toBeVisible();
  await expect(app.text('InfoLEG')).toHaveCount(0);

  await app.press('save', 'tab-settings', 'settings-CompanyRates', 'table-row', 'fill-province');
  await app.id('rate-AR-X').fill('50000');
  await app.press('table-save');
  await expect(app.id('table-row').first()).toContainText('$ 44.000 – $ 50.000');
  await app.press('table-row');
  await app.button('Eliminar la tabla').click();
  await app.press('dialog-confirm');
  await expect(app.id('table-row')).toHaveCount(1);

  await app.button('Volver').click();
  await app.press('tab-trips', 'trip-row');
  await expect(app.id('total-standard')).toHaveText('$ 124.000');
  await app.button('Recalcular con las tarifas actuales').click();
  await app.press('dialog-confirm');
  await expect(app.id('total-standard')).toHaveText('$ 120.000');
});

test('old rates get one line, which leads to a raise and can be dismissed for its table', async ({
  app,
  page,
}) => {
  await app.open();
  await app.calculate({ from: '10/03/2090 08:00', to: '12/03/2090 22:00' });
  await app.press('stale-rates', 'table-add', 'fill-raise');
  await app.id('rate-percent').fill('10');
  await app.press('fill-region');
  await expect(app.id('rate-centro')).toHaveValue(SHIPPED.raisedByATenth);
  await app.press('table-save');
  await app.id('table-row').waitFor();
  await app.button('Volver').click();
  await expect(app.id('day-amount').first()).toContainText(SHIPPED.raisedByATenth);

  await app.button('Ocultar el aviso').click();
  await expect(app.id('stale-rates')).toHaveCount(0);
  await page.reload();
  await expect(app.id('save')).toBeVisible();
  await expect(app.id('stale-rates')).toHaveCount(0);
});

test('trying out the ways to fill a table loses and compounds nothing', async ({ app }) => {
  await app.open(AT_40_000, '/settings/rates');
  await app.press('table-row', 'fill-all');
  await app.id('rate-all').fill('5');
  await app.id('rate-all').clear();
  await app.press('fill-raise');
  await app.id('rate-percent').fill('12.500');
  await app.press('fill-province');
  await app.id('rate-percent').fill('10');
  await app.press('fill-province', 'fill-raise');
  await app.id('rate-percent').fill('12');
  await app.id('table-date').fill('1/6/26');
  await app.button('Guardar como tabla nueva').click();
  await expect(app.id('table-row')).toContainText(['01/06/2026$ 44.800', '01/01/2026$ 40.000']);
});

test('a table added for a past trip starts in time to cover it', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-03-01T12:00:00Z');
  await app.open(AT_40_000);
  await app.calculate({ from: '10/12/2026 08:00', to: '12/12/2026 22:00' });
  await app.press('stale-rates', 'table-add');
  await expect(app.id('table-date')).toHaveValue('10/12/2026');
});

test('the browser’s Back asks before a half-typed table is lost', async ({ app, page }) => {
  await app.open({}, '/settings/rates');
  await app.press('table-add');
  await app.id('rate-sur').fill('70000');
  await page.goBack();
  await app.press('dialog-cancel');
  await expect(app.id('rate-sur')).toHaveValue('70.000');
});

test('a tour is priced by stop, reads the same after a reload, and is found by any stop', async ({
  app,
  page,
}) => {
  await app.open();
  await app.enterTrip({ from: '09/03/2026 07:00', to: '11/03/2026 19:00' });
  await app.press('more-options');
  await app.addStop(1, 'AR-M', '10/03/2026');
  await app.addStop(2, 'AR-Q', '12/03/2026');
  await expect(page.getByRole('alert')).toContainText('antes del regreso');
  await app.id('return-date').fill('13/03/2026');
  await app.press('calculate');
  await expect(app.id('total-standard')).toHaveText(SHIPPED.tour);
  await page.reload();
  await expect(app.id('subtotal')).toHaveText(SHIPPED.tourSubtotals);
  await expect(app.text('Jue 12/03 · Neuquén')).toBeVisible();

  await app.press('save', 'filter-provinceCode');
  await page.getByRole('radio', { name: 'Mendoza' }).click();
  await expect(app.id('trip-row')).toContainText('Córdoba → Mendoza → Neuquén');
});

test('a stop can be removed from a saved tour', async ({ app }) => {
  await app.open({ trips: sampleTrips() }, '/trips');
  await app.press('trip-row', 'edit');
  await app.button('Quitar la parada 1').click();
  await expect(app.id('stop-1-province')).toHaveText('Neuquén');
  await app.press('calculate', 'save');
  await expect(app.id('trip-row').first()).toContainText('Córdoba → Neuquén');
});

test('provided meals show in the day lines', async ({ app }) => {
  await app.open(AT_40_000);
  await app.enterTrip({ to: '11/03/2026 14:00' });
  await expect(app.id('provided-meals')).toHaveCount(0);
  await app.press('more-options', 'provided-meals', 'calculate');
  await expect(app.id('day-amount')).toHaveText(['$ 30.000', '$ 15.000']);
  await expect(app.text('Día completo · 75 % con comidas cubiertas')).toBeVisible();
});

test('the noon rule is chosen in Settings', async ({ app, page }) => {
  await app.open(AT_40_000, '/settings/day-rule');
  await page.getByRole('radio', { name: /Del mediodía.*Ejemplo/ }).click();
  await app.button('Volver').click();
  await app.press('tab-calculator');
  await app.calculate({ from: '10/03/2026 12:00', to: '12/03/2026 12:00' });
  await expect(app.id('day-amount')).toHaveText(['$ 20.000', '$ 40.000', '$ 20.000']);
});

test('distance and tolls are lines of their own, and the rate is remembered', async ({
  app,
  page,
}) => {
  await app.open(AT_40_000);
  await app.press('more-options', 'add-otherCosts');
  await app.id('kilometres').fill('1.400');
  await app.id('km-rate').fill('93.09');
  await app.id('cost-1-name').fill('Peajes');
  await app.id('cost-1-amount').fill('18500');
  await app.calculate();
  await expect(app.id('extra-amount')).toHaveText(['$ 130.326', '$ 18.500']);
  await expect(app.id('total-standard')).toHaveText('$ 268.826');
  await app.press('edit', 'distance-only', 'calculate', 'save');
  await expect(app.id('trips-total')).toHaveText('$ 148.826');

  await page.goto(app.url);
  await app.press('more-options');
  await expect(app.id('km-rate')).toHaveValue('93,09');
});

test('Compare prices all 24 and sets the destination; a tour does not offer it', async ({
  app,
  page,
}) => {
  await app.open();
  await app.calculate();
  await app.press('compare');
  await expect(page.getByTestId(/^compare-AR/)).toHaveCount(24);
  await expect(page.getByRole('button', { name: 'Chubut' })).toContainText(
    SHIPPED.chubutDifference,
  );
  await app.press('compare-AR-U');
  await expect(app.id('total-standard')).toHaveText(SHIPPED.chubut);

  await app.press('edit', 'more-options');
  await expect(app.id('province-field')).toHaveText('Chubut');
  await app.addStop(1, 'AR-M', '11/03/2026');
  await app.press('calculate');
  await expect(app.id('print')).toBeVisible();
  await expect(app.id('compare')).toHaveCount(0);
});
