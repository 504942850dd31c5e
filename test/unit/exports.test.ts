import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { manyTrips } from '@/dev/many-trips';
import { tripsCsv } from '@/lib/export/csv';
import { fileName } from '@/lib/export/file-name';
import { estimatePage } from '@/lib/export/print/estimate-page';
import { reportPage } from '@/lib/export/print/report-page';
import { tripsWorkbook } from '@/lib/export/workbook';
import { WORDS } from '@/lib/i18n/words';
import { summarise } from '@/lib/trips/report';
import { sumOf } from '@/lib/utils/lists';
import { BOOK } from '../fixtures/rate-table';
import { aTrip, EXTRAS, TOUR } from '../fixtures/trips';
import { inEachZone } from '../support/zones';

const NOW = new Date('2026-03-31T15:00:00Z');
const AWKWARD = ['Muñoz; "Sur"', '<b>&amp;', '007', 'a,b'];
const FORMULAS = ['=1+1', '+54 351', '-2', '@SUM(A1)', ' =1+1', '=1\n+1'];
const labelled = (labels) => labels.map((label) => ({ ...aTrip(), label }));

const csvRows = (trips, language = 'es') =>
  parse(tripsCsv(trips, WORDS[language]), {
    bom: true,
    columns: true,
    delimiter: language === 'es' ? ';' : ',',
  });
const sheetRows = async (trips) =>
  readSheet(Buffer.from(await tripsWorkbook(trips, WORDS.es)), { trim: false });

test('both formats have the same columns, and add up to the list’s total at 3,000 trips', async () => {
  const trips = manyTrips(3_000, 11, BOOK);
  const { standardArs } = summarise(trips);
  const csv = csvRows(trips);
  const [header, ...rows] = await sheetRows(trips);
  const standard = header.indexOf('Estándar');

  expect(header).toEqual(Object.keys(csv[0]));
  expect(csv).toHaveLength(3_000);
  expect(sumOf(csv, (row) => Number(row['Estándar']))).toBe(standardArs);
  expect(sumOf(rows.slice(0, 3_000), (row) => row[standard])).toBe(standardArs);
  expect([rows[3_000][0], rows[3_000][standard]]).toEqual(['Total', standardArs]);
  expect(rows.at(-1)[0]).toBe(WORDS.es.t('disclaimer.footnote'));
});

test('CSV has a byte-order mark, plain integers, and each language’s marks', () => {
  const trips = [aTrip(0, { to: '03-11 14:00', ...EXTRAS })];
  expect(tripsCsv(trips, WORDS.es)).toMatch(/^\ufeffEtiqueta;Recorrido;/);
  expect(csvRows(trips)).toMatchObject([
    {
      Salida: '10/03/2026 08:00',
      'Días de viático': '1,5',
      'Distancia y otros gastos': '148826',
      Estándar: '208826',
    },
  ]);
  expect(csvRows(trips, 'en')).toMatchObject([{ 'Billable days': '1.5', Standard: '208826' }]);
});

test('labels arrive whole and as text', async () => {
  const trips = labelled([...AWKWARD, ...FORMULAS]);
  expect(csvRows(trips).map((row) => row.Etiqueta)).toEqual([
    ...AWKWARD,
    ...FORMULAS.map((label) => `'${label}`),
  ]);
  expect((await sheetRows(trips)).slice(1, -3).map(([label]) => label)).toEqual([
    ...AWKWARD,
    ...FORMULAS,
  ]);
});

inEachZone(() => {
  test('the workbook has real dates in wall time, and real numbers', async () => {
    const [, [, route, departure, , days]] = await sheetRows([aTrip(0, TOUR)]);
    expect([route, days]).toEqual(['Córdoba → Mendoza → Neuquén', 5]);
    expect(Math.abs(departure - Date.parse('2026-03-09T07:00:00Z'))).toBeLessThan(10);
  });
});

test('of a user’s text, only letters and digits reach a file name', () => {
  expect(fileName('trips', NOW, WORDS.es, '../Muñoz; "Sur"\\.exe')).toBe(
    'legua-viajes-munoz-sur-exe-2026-03-31',
  );
});

describe('a printed page', () => {
  test('of an estimate has every day line, the ranges, the source, the disclaimer and signature lines', () => {
    const { html } = estimatePage(
      aTrip(0, { from: '03-01 08:00', to: '05-30 08:00' }),
      NOW,
      WORDS.en,
    );
    expect(html.match(/<td>\w{3} \d\d\/\d\d</g)).toHaveLength(91);
    for (const text of [
      '3.750.000',
      'InfoLEG',
      'not a legally binding',
      'Approved by',
      'size: A4',
    ]) {
      expect(html).toContain(text);
    }
  });

  test('shows users’ text as text', () => {
    const trip = aTrip(0, { label: '<b>', otherCosts: [{ name: '<b>', amountArs: 1 }] });
    for (const { html } of [
      estimatePage(trip, NOW, WORDS.es),
      reportPage([trip], { search: '<b>' }, NOW, WORDS.es),
    ]) {
      expect(html).not.toContain('<b>');
      expect(html.match(/&#60;b&#62;/g)).toHaveLength(3);
    }
  });
});
