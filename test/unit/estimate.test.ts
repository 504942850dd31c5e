import { perDay, subtotalsOf } from '@/lib/allowance/estimate';
import { linesOf } from '@/lib/trips/trip';
import { fixtureTable } from '../fixtures/rate-table';
import { APRIL_BOOK, aQuote, EXTRAS, TOUR } from '../fixtures/trips';
import { inEachZone } from '../support/zones';

const days = (quote) => linesOf(quote).map((line) => line.days);
const amounts = (quote) => linesOf(quote).map((line) => line.amountArs);
const totals = (quote) => [quote.economyArs, quote.standardArs, quote.extendedArs];
const ones = (count) => Array(count).fill(1);

inEachZone(() => {
  test.each([
    ['the same day', 'standard', '03-10 08:00', '03-10 18:00', [0.5], 20_000],
    ['across midnight', 'standard', '03-10 22:00', '03-11 02:00', [0.5, 0], 20_000],
    ['midnight to midnight', 'standard', '03-26 00:00', '03-28 00:00', [1, 1], 80_000],
    ['a covered last date', 'standard', '03-10 18:00', '03-12 09:00', [1, 1, 0], 80_000],
    ['short of the taper', 'standard', '03-01 08:00', '03-16 11:45', [...ones(15), 0], 600_000],
    ['a tapered half day', 'standard', '03-01 08:00', '03-16 14:00', [...ones(15), 0.5], 616_000],
    ['exactly 20 days', 'standard', '03-01 08:00', '03-21 08:00', [...ones(20), 0], 760_000],
    ['the longest trip', 'standard', '03-01 08:00', '05-30 08:00', [...ones(90), 0], 3_000_000],
    ['Chile’s clock change', 'standard', '09-05 08:00', '09-06 12:00', [1, 0.5], 60_000],
    ['New Zealand’s lost hour', 'standard', '09-26 22:30', '09-27 02:30', [0.5, 0], 20_000],
    ['11 h 45 min', 'standard', '03-10 08:00', '03-10 19:45', [0.5], 20_000],
    ['12 h', 'standard', '03-10 08:00', '03-10 20:00', [1], 40_000],
    ['5 h', 'strict', '03-10 08:00', '03-10 13:00', [0], 0],
    ['8 h', 'strict', '03-10 08:00', '03-10 16:00', [0.5], 20_000],
    ['23 h 45 min', 'strict', '03-10 08:00', '03-11 07:45', [0.5, 0], 20_000],
    ['around both noons', 'noon', '03-10 11:00', '03-11 13:00', [1, 1], 80_000],
    ['noon to noon', 'noon', '03-10 12:00', '03-12 12:00', [0.5, 1, 0.5], 80_000],
    ['back at midnight', 'noon', '03-10 08:00', '03-12 00:00', [1, 1], 80_000],
    ['one date', 'noon', '03-10 00:15', '03-11 00:00', [0.5], 20_000],
    ['all of one date', 'noon', '03-10 00:00', '03-11 00:00', [1], 40_000],
  ])('%s, %s rule', (_, rule, from, to, dayLines, standard) => {
    const quote = aQuote({ rule, from, to });
    expect(days(quote)).toEqual(dayLines);
    expect(quote.standardArs).toBe(standard);
  });

  test('2 d 14 h in Córdoba is three days in three ranges', () => {
    const quote = aQuote();
    expect(quote).toMatchObject({
      durationMinutes: 3_720,
      fullDays: 2,
      partialFraction: 1,
      billableDays: 3,
    });
    expect(totals(quote)).toEqual([102_000, 120_000, 150_000]);
    expect(linesOf(quote).map((line) => line.date)).toEqual([
      '2026-03-10',
      '2026-03-11',
      '2026-03-12',
    ]);
  });

  test.each(['standard', 'strict', 'noon'])('under 4 hours the %s rule gives nothing', (rule) => {
    const quote = aQuote({ rule, from: '03-10 22:00', to: '03-11 01:45' });
    expect(totals(quote)).toEqual([0, 0, 0]);
    expect(perDay(quote, 'standard')).toBeUndefined();
  });

  test('Standard is rounded once, half up, and the ranges come from it', () => {
    const book = { bundled: fixtureTable({ centro: 40_001 }), company: [] };
    const short = aQuote({ book, to: '03-11 14:00' });
    expect(totals(short)).toEqual([51_002, 60_002, 75_003]);
    expect(amounts(short)).toEqual([40_001, 20_001]);
    expect(perDay(short, 'standard')).toBe(40_001);
    expect(aQuote({ book, from: '03-01 08:00', to: '03-21 08:00' }).standardArs).toBe(760_019);
  });

  test('under the noon rule the taper can begin inside a line', () => {
    const quote = aQuote({ rule: 'noon', from: '03-01 15:00', to: '03-17 18:00' });
    expect(linesOf(quote)[15]).toMatchObject({ date: '2026-03-16', amountArs: 36_000 });
    expect(quote).toMatchObject({ standardArs: 648_000, fullDays: 16, partialFraction: 0.5 });
  });

  test('a company table applies from its start date', () => {
    const quote = aQuote({ book: APRIL_BOOK, from: '03-30 08:00', to: '04-02 08:00' });
    expect(amounts(quote)).toEqual([40_000, 40_000, 44_000, 0]);
    expect(quote.standardArs).toBe(124_000);
  });

  test('a tour counts its days once and prices each where it falls', () => {
    const quote = aQuote(TOUR);
    expect(amounts(quote)).toEqual([40_000, 47_900, 47_900, 58_500, 58_500]);
    expect(quote).toMatchObject({
      standardArs: 252_800,
      provinceCode: 'AR-X',
      dailyRateArs: 40_000,
    });
    expect(subtotalsOf(linesOf(quote)).map((part) => part.amountArs)).toEqual([
      40_000, 95_800, 117_000,
    ]);
  });

  test.each([
    ['meals', 45_000],
    ['lodging', 30_000],
    ['both', 15_000],
  ])('with %s provided, a day and a half is %d', (provided, standard) => {
    const quote = aQuote({ provided, to: '03-11 14:00' });
    expect(days(quote)).toEqual([1, 0.5]);
    expect(quote.standardArs).toBe(standard);
  });

  test('distance and costs are added unchanged to each range, and left out of the per-day figure', () => {
    const quote = aQuote(EXTRAS);
    expect(totals(quote)).toEqual([250_826, 268_826, 298_826]);
    expect(perDay(quote, 'economy')).toBe(34_000);
  });

  test.each([
    [2_100, 93.0915, '03-12 22:00', [0, 0, 0], 195_492],
    [150, 90.07, '03-10 18:00', [0], 13_511],
  ])('%d km at %d by distance only', (kilometres, rateArs, to, lines, total) => {
    const quote = aQuote({ to, distance: { kilometres, rateArs, replacesDays: true } });
    expect(amounts(quote)).toEqual(lines);
    expect(totals(quote)).toEqual([total, total, total]);
  });
});
