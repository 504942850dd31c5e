import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { manyTrips } from '@/dev/many-trips';
import { OLDER_BOOK, SAMPLE_TABLES, sampleTrips } from '@/dev/sample-data';
import { mutationsOf } from '../support/mutations';
import { expect, test } from './support/test';

const sum = (amounts) =>
  amounts.reduce((total, amount) => total + Number(String(amount).replace(/\D/g, '')), 0);
const totalOf = (trips) =>
  `$ ${sum(trips.map((trip) => trip.standardArs)).toLocaleString('es-AR')}`;

test('the month: find, total, export, back up, delete all, restore', async ({ app }) => {
  const trips = manyTrips(60, 5);
  const own = trips.filter((trip) => trip.label === 'Camión Norte');
  expect(own.length).toBeGreaterThan(1);
  await app.open({ trips, settings: { companyRates: SAMPLE_TABLES } }, '/trips');
  await app.id('trips-search').fill('camion norte');
  await expect(app.text(`${own.length} de 60 viajes`)).toBeVisible();
  await expect(app.id('trips-total')).toHaveText(totalOf(own));

  const amounts = own.map((trip) => trip.standardArs);
  const csv = await app.download('export', 'export-csv');
  expect(
    parse(csv.content, { bom: true, columns: true, delimiter: ';' }).map((row) =>
      Number(row['Estándar']),
    ),
  ).toEqual(amounts);
  const workbook = await app.download('export', 'export-xlsx');
  const [header, ...rows] = await readSheet(workbook.content);
  expect(workbook.name).toMatch(/^legua-viajes-camion-norte-[\d-]+\.xlsx$/);
  expect(rows.slice(0, own.length + 1).map((row) => row[header.indexOf('Estándar')])).toEqual([
    ...amounts,
    sum(amounts),
  ]);

  const backup = await app.download('tab-settings', 'backup-save');
  await expect(app.id('backup-save')).toContainText('Última copia');
  await app.press('delete-all');
  await expect(app.text('¿Eliminar los 60 viajes guardados?')).toBeVisible();
  await app.press('dialog-confirm');
  await app.pickForRestore(
    `\ufeff${backup.content.toString().replaceAll('\n', '\r\n')}`,
    'DOC-20260331.bin',
  );
  await expect(app.text('Se agregan 60 viajes.')).toBeVisible();
  await app.press('dialog-confirm');
  await expect(app.text('Archivo restaurado')).toBeVisible();
  await app.pickForRestore(backup.content);
  await expect(app.text('Ya tenés todo')).toBeVisible();

  await app.press('tab-trips');
  await expect(app.id('trips-total')).toHaveText(totalOf(trips));
  await app.id('trips-search').fill('CAMIÓN NORTE');
  await expect(app.id('trips-total')).toHaveText(totalOf(own));
});

test('every grouping of a month’s report adds up, and a row shows its trips', async ({
  app,
  page,
}) => {
  const march = sampleTrips().filter((trip) => trip.departureAt.startsWith('2026-03'));
  await app.open({ trips: sampleTrips() }, '/trips');
  await app.press('filter-month');
  await page.getByRole('radio', { name: 'Marzo 2026' }).click();
  await app.press('report');
  await expect(app.id('report-total')).toHaveText(totalOf(march));
  for (const grouping of ['month', 'label', 'province']) {
    const rows = app.id(`report-${grouping}`).getByTestId('report-amount');
    await expect.poll(async () => sum(await rows.allTextContents())).toBe(sum([totalOf(march)]));
  }
  await page.getByRole('button', { name: 'Distancia y otros gastos' }).click();
  await expect(app.id('trip-row')).toHaveText([/Camión 12.*Chubut/]);
});

test('the trips shown are recalculated or deleted, and the others left alone', async ({
  app,
  page,
}) => {
  const [old, current] = [sampleTrips(OLDER_BOOK), sampleTrips()];
  const isShown = (trip) => trip.label === 'Camión 12';
  await app.open({ trips: old }, '/trips');
  await app.id('trips-search').fill('camion');
  await app.press('trips-actions', 'recalculate-shown');
  await expect(page.getByRole('dialog', { name: '¿Recalcular 2 viajes?' })).toContainText(
    `Antes: ${totalOf(old.filter(isShown))}`,
  );
  await app.press('dialog-confirm');
  await expect(app.id('trips-total')).toHaveText(totalOf(current.filter(isShown)));
  await app.press('trips-actions', 'delete-shown', 'dialog-confirm');
  await expect(app.text('Ningún viaje coincide')).toBeVisible();
  expect(await app.stored('trips')).toEqual(old.filter((trip) => !isShown(trip)));
});

test('Repeat follows a typed departure; an earlier label is offered, and an overlap pointed out', async ({
  app,
}) => {
  await app.open({ trips: sampleTrips() }, '/trips');
  await app.press('trip-row', 'repeat');
  await app.id('departure-date').clear();
  await app.id('departure-date').pressSequentially('16/03/2026');
  await expect(app.id('return-date')).toHaveValue('20/03/2026');
  await expect(app.id('stop-2-date')).toHaveValue('19/03/2026');
  await app.id('label-input').fill('cami');
  await app.press('label-suggestion', 'calculate');
  await expect(app.text('Ya hay un viaje con esta etiqueta')).toContainText('Chubut');
  await app.press('save');
  await expect(app.text('8 viajes')).toBeVisible();
});

test('the print dialog gets the document, not the app', async ({ app, page }) => {
  await page.addInitScript(
    () => (window.print = () => (window.top.printed = document.body.textContent)),
  );
  await app.open({ trips: sampleTrips() }, '/trips');
  await app.press('export', 'export-pdf');
  await expect
    .poll(() => page.evaluate('window.printed'))
    .toMatch(/Informe de viáticos[^]*Camión 12[^]*Autorizó/);
  await app.press('trip-row', 'print');
  await expect
    .poll(() => page.evaluate('window.printed'))
    .toMatch(/Estimación de viáticos[^]*Gira de ventas/);
});

test('mutated storage never gives a crash or a blank screen', async ({ app }) => {
  for (const trips of fc.sample(mutationsOf(sampleTrips().slice(0, 3)), { seed: 4, numRuns: 12 })) {
    await app.open({ trips }, '/trips');
    await expect(app.text(/Total Estándar|estaba dañada|no puede leer/).first()).toBeVisible();
    if (!(await app.id('report').isVisible())) continue;
    await app.press('report');
    await expect(app.id('report-province')).toBeVisible();
  }
});
