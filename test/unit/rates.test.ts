import bundledTable from '@/lib/rates/bundled-table.json';
import { provincesOf, searchProvinces } from '@/lib/rates/provinces';
import { rateInForce } from '@/lib/rates/rate-book';
import { rateTableSchema } from '@/lib/rates/rate-table';
import { compareProvinces } from '@/lib/trips/comparison';
import { priceEdit, priceTrip, reprice } from '@/lib/trips/pricing';
import { recalculationReason, staleTablesOf } from '@/lib/trips/rate-age';
import { BOOK, fixtureTable, NEWER_TABLE } from '../fixtures/rate-table';
import { aPlan, APRIL_BOOK, APRIL_TABLE, aQuote, BARE_RECORD, EXTRAS } from '../fixtures/trips';

const NEWER_BOOK = { bundled: NEWER_TABLE, company: [] };
const IN_APRIL = { from: '04-10 08:00', to: '04-12 22:00' };

describe('the rate table', () => {
  const [first, ...others] = BOOK.bundled.rates;

  test('that ships is valid', () =>
    expect(rateTableSchema.safeParse(bundledTable).error).toBeUndefined());

  test.each([
    ['a province missing', others],
    ['a province twice', [others[0], ...others]],
    ['a zero rate', [{ ...first, dailyRateArs: 0 }, ...others]],
    ['cents', [{ ...first, dailyRateArs: 1.5 }, ...others]],
  ])('is refused with %s', (_, rates) =>
    expect(rateTableSchema.safeParse(fixtureTable({ rates })).success).toBe(false),
  );

  test('has La Pampa in Centro', () =>
    expect(provincesOf('centro')).toEqual(['AR-X', 'AR-L', 'AR-S', 'AR-G']));
});

test.each([
  [' CORDOBA ', ['AR-X']],
  ['caba', ['AR-C']],
  ['capital  federal', ['AR-C']],
  ['rio', ['AR-R', 'AR-E', 'AR-F']],
  ['zz', []],
])('searching for “%s” finds %j', (query, codes) => expect(searchProvinces(query)).toEqual(codes));

test('a province that the latest company table omits takes the bundled rate, not an earlier table’s', () => {
  const book = {
    ...BOOK,
    company: [{ effectiveDate: '2026-05-01', rates: { 'AR-M': 1 } }, APRIL_TABLE],
  };
  expect(rateInForce(book, 'AR-X', '2026-04-30')).toMatchObject({
    dailyRateArs: 44_000,
    source: 'company',
  });
  expect(rateInForce(book, 'AR-X', '2026-05-01')).toMatchObject({
    dailyRateArs: 40_000,
    source: 'bundled',
  });
});

test('a snapshot stores each rate that it used', () => {
  expect(aQuote({ book: APRIL_BOOK, from: '03-30 08:00', to: '04-02 08:00' }).rates).toEqual([
    {
      from: '2026-03-30',
      provinceCode: 'AR-X',
      dailyRateArs: 40_000,
      source: 'bundled',
      tableDate: '2026-02-01',
    },
    {
      from: '2026-04-01',
      provinceCode: 'AR-X',
      dailyRateArs: 44_000,
      source: 'company',
      tableDate: '2026-04-01',
    },
  ]);
});

describe('an edit', () => {
  const original = aQuote({ rule: 'strict' });

  test('keeps the trip’s rule, rate and table', () => {
    expect(priceEdit(aPlan({ to: '03-13 22:00' }), original, NEWER_BOOK)).toMatchObject({
      partialRule: 'strict',
      standardArs: 140_000,
      rateTableVersion: 'T1',
    });
  });

  test('takes the current rate for a new province only', () => {
    const moved = priceEdit(aPlan({ provinceCode: 'AR-S' }), original, NEWER_BOOK);
    expect(moved).toMatchObject({ dailyRateArs: 50_000, rateTableVersion: 'T2' });
    const extended = priceEdit(
      aPlan({ stops: [{ provinceCode: 'AR-S', from: '2026-03-11' }] }),
      original,
      NEWER_BOOK,
    );
    expect(extended.rates.map((rate) => rate.dailyRateArs)).toEqual([40_000, 50_000]);
  });
});

describe('recalculating', () => {
  test('keeps the rule', () => {
    expect(reprice(aQuote({ rule: 'strict' }), NEWER_BOOK)).toMatchObject({
      partialRule: 'strict',
      standardArs: 125_000,
    });
  });

  test.each([
    ['the same table', aQuote(), BOOK, undefined],
    ['a later table', aQuote(), NEWER_BOOK, 'newerTable'],
    ['an earlier table', aQuote({ book: NEWER_BOOK }), BOOK, undefined],
    [
      'the same date and another version',
      aQuote(),
      { ...BOOK, bundled: fixtureTable({ version: 'T1b' }) },
      'newerTable',
    ],
    ['another version and no date', BARE_RECORD, BOOK, 'newerTable'],
    ['the same version and no date', { ...BARE_RECORD, rateTableVersion: 'T1' }, BOOK, undefined],
    ['a company table that changes it', aQuote(IN_APRIL), APRIL_BOOK, 'companyRates'],
    ['a company table that starts later', aQuote(), APRIL_BOOK, undefined],
    ['its company table deleted', aQuote({ ...IN_APRIL, book: APRIL_BOOK }), BOOK, 'companyRates'],
  ])('with %s', (_, trip, book, reason) => expect(recalculationReason(trip, book)).toBe(reason));
});

test('rates are stale when over six months older than the departure', () => {
  expect(staleTablesOf(aQuote({ from: '08-01 08:00', to: '08-05 08:00' }))).toEqual([]);
  expect(staleTablesOf(aQuote({ from: '08-02 08:00', to: '08-05 08:00' }))).toEqual([
    'bundled:2026-02-01',
  ]);
  expect(
    staleTablesOf(aQuote({ from: '08-02 08:00', to: '08-05 08:00', book: APRIL_BOOK })),
  ).toEqual([]);
});

test('the comparison ranks all 24 by region, with the same options', () => {
  const regions = compareProvinces(aPlan(EXTRAS), (plan) => priceTrip(plan, 'standard', BOOK));
  expect(regions.map(([region]) => region)).toEqual([
    'sur',
    'noroeste',
    'cuyo',
    'centro',
    'metropolitana',
    'noreste',
  ]);
  expect(regions.flatMap(([, rows]) => rows)).toHaveLength(24);
  expect(regions[0][1][0]).toMatchObject({
    standardArs: 324_326,
    differenceArs: 55_500,
    proportion: 1,
  });
});
