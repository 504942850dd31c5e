import * as fc from 'fast-check';
import { savedAs } from '@/dev/sample-data';
import { extrasOf } from '@/lib/allowance/estimate';
import { DAY_RULES, inForceOn, PROVISIONS } from '@/lib/allowance/terms';
import { datesTouched, plusMinutes } from '@/lib/allowance/wall-time';
import { foldedDayEntries } from '@/lib/i18n/folded-days';
import { WORDS } from '@/lib/i18n/words';
import { planFromForm } from '@/lib/input/plan-from-form';
import { formFor } from '@/lib/input/trip-form';
import { PROVINCE_CODES } from '@/lib/rates/provinces';
import { rateInForce } from '@/lib/rates/rate-book';
import { priceEdit, priceTrip } from '@/lib/trips/pricing';
import { linesOf, tripSchema } from '@/lib/trips/trip';
import { sumOf } from '@/lib/utils/lists';
import { BOOK, NEWER_TABLE } from '../fixtures/rate-table';
import { inEachZone } from '../support/zones';

const QUARTERS = 96;
const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });
const province = fc.constantFrom(...PROVINCE_CODES);
const pesos = fc.integer({ min: 1, max: 100_000_000 });
const moment = fc.nat(365 * QUARTERS).map((step) => plusMinutes('2026-01-01', step * 15));
const length = fc.oneof(
  fc.integer({ min: 1, max: 3 * QUARTERS }),
  fc.integer({ min: 1, max: 88 * QUARTERS }),
);

const plan = fc.tuple(moment, length).chain(([departureAt, steps]) => {
  const returnAt = plusMinutes(departureAt, steps * 15);
  const laterDates = datesTouched(departureAt, returnAt).slice(1);
  const stops = fc
    .subarray(laterDates, { maxLength: Math.min(9, laterDates.length) })
    .chain((dates) =>
      fc.tuple(...dates.map((from) => province.map((provinceCode) => ({ provinceCode, from })))),
    );
  return fc
    .record({
      provinceCode: province,
      stops: stops.map((list) => (list.length ? list : undefined)),
      provided: maybe(fc.constantFrom(...PROVISIONS)),
      distance: maybe(
        fc.record({
          kilometres: fc.integer({ min: 1, max: 100_000_000 }).map((n) => n / 100),
          rateArs: fc.integer({ min: 1, max: 1_000_000_000 }).map((n) => n / 100_000),
          replacesDays: fc.boolean(),
        }),
      ),
      otherCosts: maybe(
        fc.array(
          pesos.map((amountArs) => ({ name: 'Peaje', amountArs })),
          { minLength: 1, maxLength: 10 },
        ),
      ),
    })
    .map((options) => ({ label: null, departureAt, returnAt, ...options }));
});

const companyTable = fc.record({
  effectiveDate: moment.map((time) => time.slice(0, 10)),
  rates: fc.dictionary(province, pesos, { maxKeys: 20, size: 'max' }),
});

const situation = fc.record({
  plan,
  rule: fc.constantFrom(...DAY_RULES),
  book: fc
    .uniqueArray(companyTable, { maxLength: 6, selector: (table) => table.effectiveDate })
    .map((company) => ({ ...BOOK, company })),
  pick: fc.nat(),
});

function always(claim, check) {
  test(claim, () =>
    fc.assert(
      fc.property(situation, (given) =>
        check({ ...given, quote: priceTrip(given.plan, given.rule, given.book) }),
      ),
      { seed: 2026, numRuns: 100 },
    ),
  );
}

const placeOn = (plan, date) =>
  inForceOn([{ ...plan, from: '' }, ...(plan.stops ?? [])], date).provinceCode;
const amountsOf = (quote) => linesOf(quote).map((line) => line.amountArs);

inEachZone(() => {
  always('day lines, folded or not, and extra costs add up to Standard', ({ quote }) => {
    for (const lines of [linesOf(quote), foldedDayEntries(linesOf(quote), quote, WORDS.es)]) {
      expect(
        lines.every((line) => Number.isSafeInteger(line.amountArs) && line.amountArs >= 0),
      ).toBe(true);
      expect(sumOf(lines, (line) => line.amountArs) + extrasOf(quote)).toBe(quote.standardArs);
    }
  });

  always('Economy ≤ Standard ≤ Extended', ({ quote }) => {
    expect(quote.economyArs).toBeLessThanOrEqual(quote.standardArs);
    expect(quote.standardArs).toBeLessThanOrEqual(quote.extendedArs);
  });

  always('a later return never costs less', ({ quote, plan, rule, book, pick }) => {
    const returnAt = plusMinutes(plan.returnAt, 15 * (1 + (pick % (2 * QUARTERS))));
    expect(priceTrip({ ...plan, returnAt }, rule, book).standardArs).toBeGreaterThanOrEqual(
      quote.standardArs,
    );
  });

  always('with no options, Standard is the closed formula', ({ quote }) => {
    const { departureAt, returnAt, durationMinutes } = quote;
    const hours = (durationMinutes % 1440) / 60;
    const days = Math.floor(durationMinutes / 1440) + (hours >= 12 ? 1 : hours >= 4 ? 0.5 : 0);
    const plain = priceTrip(
      { label: null, provinceCode: 'AR-X', departureAt, returnAt },
      'standard',
      BOOK,
    );
    expect(plain.standardArs).toBe(Math.min(days, 15) * 40_000 + Math.max(0, days - 15) * 32_000);
  });

  always(
    'a stop in the province already in force changes no amount',
    ({ quote, plan, rule, book, pick }) => {
      const taken = (plan.stops ?? []).map((stop) => stop.from);
      const free = datesTouched(plan.departureAt, plan.returnAt)
        .slice(1)
        .filter((date) => !taken.includes(date));
      fc.pre(free.length > 0);
      const from = free[pick % free.length];
      const stops = [...(plan.stops ?? []), { from, provinceCode: placeOn(plan, from) }];
      stops.sort((a, b) => a.from.localeCompare(b.from));

      const same = priceTrip({ ...plan, stops }, rule, book);
      expect(same).toEqual({ ...quote, stops });
      expect(amountsOf(same)).toEqual(amountsOf(quote));
    },
  );

  always('a saved trip rebuilds its lines with every table gone', ({ quote, plan, book }) => {
    const lines = linesOf(tripSchema.parse(JSON.parse(JSON.stringify(savedAs(quote, 0)))));
    expect(lines).toEqual(linesOf(quote));
    for (const { date, rate } of lines) {
      expect({ ...rate, from: date }).toEqual(rateInForce(book, placeOn(plan, date), date));
    }
  });

  always(
    'an edit that changes nothing changes no amount, whatever today’s rates are',
    ({ quote }) => {
      const retyped = planFromForm.parse(formFor(quote));
      const edited = priceEdit(retyped, quote, { bundled: NEWER_TABLE, company: [] });
      expect(linesOf(edited)).toEqual(linesOf(quote));
      expect(edited.standardArs).toBe(quote.standardArs);
    },
  );
});
