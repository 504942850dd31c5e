import { manyTrips } from '@/dev/many-trips';
import { filterChoices, filterTrips } from '@/lib/trips/filter';
import { findOverlap, suggestLabels } from '@/lib/trips/labels';
import { GROUPINGS, reportRows, summarise } from '@/lib/trips/report';
import { sumOf } from '@/lib/utils/lists';
import { BOOK } from '../fixtures/rate-table';
import { aPlan, aTrip, EXTRAS, TOUR } from '../fixtures/trips';

const TRIPS = [
  aTrip(0, { label: 'Camión 1', ...TOUR, ...EXTRAS }),
  aTrip(1, { label: 'CAMION1', from: '03-31 22:00', to: '04-01 22:00' }),
  aTrip(2, { label: 'Camión 12', provinceCode: 'AR-C', from: '04-10 08:00', to: '04-11 08:00' }),
  aTrip(3),
];

test.each([
  [{ search: ' CAMION ' }, [0, 1, 2]],
  [{ search: 'neuquen' }, [0]],
  [{ search: 'capital' }, [2]],
  [{ search: '.*' }, []],
  [{ provinceCode: 'AR-M' }, [0]],
  [{ provinceCode: 'AR-X', through: 'AR-Q' }, [0]],
  [{ month: '2026-04' }, [2]],
  [{ label: 'camion 1' }, [0, 1]],
  [{ label: null }, [3]],
  [{ search: 'camión', month: '2026-03', provinceCode: 'AR-X' }, [0, 1]],
])('the filter %j shows trips %j', (filter, positions) => {
  expect(filterTrips(TRIPS, filter)).toEqual(positions.map((position) => TRIPS[position]));
});

test('the filters offer only months and provinces that have trips', () => {
  expect(filterChoices(TRIPS, 'month')).toEqual([
    { value: '2026-04', count: 1 },
    { value: '2026-03', count: 3 },
  ]);
  expect(filterChoices(TRIPS, 'provinceCode').map(({ value }) => value)).toEqual([
    'AR-C',
    'AR-X',
    'AR-M',
    'AR-Q',
  ]);
});

test('labels that differ only in case, accents or spaces are one', () => {
  expect(reportRows(TRIPS, 'label').map((row) => [row.filter.label, row.tripCount])).toEqual([
    ['Camión 1', 2],
    [null, 1],
    ['Camión 12', 1],
  ]);
  expect(suggestLabels(TRIPS, 'cami')).toEqual(['Camión 1', 'Camión 12']);
});

test('a tour’s amounts go where they arose, and extra costs to a row of their own', () => {
  expect(reportRows([TRIPS[0]], 'province').map((row) => [row.key, row.standardArs])).toEqual([
    ['extras', 148_826],
    ['AR-Q', 117_000],
    ['AR-M', 95_800],
    ['AR-X', 40_000],
  ]);
});

test.each(GROUPINGS)(
  'rows by %s add up to the total, and each leads to its own trips',
  (grouping) => {
    const trips = manyTrips(500, 7, BOOK);
    const rows = reportRows(trips, grouping);
    expect(sumOf(rows, (row) => row.standardArs)).toBe(summarise(trips).standardArs);
    for (const row of rows) expect(filterTrips(trips, row.filter)).toHaveLength(row.tripCount);
  },
);

test('an overlap needs the same label and a shared moment', () => {
  const overlap = (fields, exceptId) => findOverlap(TRIPS, aPlan(fields), exceptId);
  expect(overlap({ label: 'camion 1' })).toBe(TRIPS[0]);
  expect(overlap({ label: 'camion 1' }, TRIPS[0].id)).toBeUndefined();
  expect(overlap({ label: 'camion 1', from: '03-13 19:00', to: '03-14 19:00' })).toBeUndefined();
  expect(overlap({ label: null })).toBeUndefined();
});
