/** Chooses the rates for a plan and hands them to the calculation. */
import { estimate } from '@/lib/allowance/estimate';
import { inForceOn, type AppliedRate, type DayRule } from '@/lib/allowance/terms';
import { dateOf, datesTouched, type IsoDate } from '@/lib/allowance/wall-time';
import type { ProvinceCode } from '@/lib/rates/provinces';
import { rateInForce, type RateBook } from '@/lib/rates/rate-book';
import { groupBy, type NonEmpty } from '@/lib/utils/lists';
import { ratesOf, routeOf, type Plan, type Quote, type Stop } from './trip';

export type RateLookup = (provinceCode: ProvinceCode, date: IsoDate) => AppliedRate;

interface BundledEdition {
  version: string;
  effectiveDate?: IsoDate;
}

/** Today's rates. An edit keeps the original's own, and takes today's only for a new province. */
export function ratesFor(book: RateBook, original?: Quote): RateLookup {
  const ownRates = new Map(original && groupBy(ratesOf(original), (rate) => rate.provinceCode));
  return (code, date) => {
    const own = ownRates.get(code);
    return own ? { ...inForceOn(own, date), from: date } : rateInForce(book, code, date);
  };
}

export function priceTrip(plan: Plan, rule: DayRule, book: RateBook): Quote {
  return quote(plan, rule, ratesAlong(plan, ratesFor(book)), book.bundled);
}

/** The same trip under the same rule, at today's rates. */
export function reprice(trip: Quote, book: RateBook): Quote {
  return priceTrip(trip, trip.partialRule, book);
}

/** A changed plan under the original's rule and rates. */
export function priceEdit(plan: Plan, original: Quote, book: RateBook): Quote {
  const rates = ratesAlong(plan, ratesFor(book, original));
  const keepsEdition = rates.some(
    (rate) => rate.source === 'bundled' && routeOf(original).includes(rate.provinceCode),
  );
  const edition = keepsEdition
    ? { version: original.rateTableVersion, effectiveDate: original.rateTableDate }
    : book.bundled;
  return quote(plan, original.partialRule, rates, edition);
}

/** The rate of the first date, and of each date on which it changes. */
function ratesAlong(plan: Plan, rateOn: RateLookup): NonEmpty<AppliedRate> {
  const start = { provinceCode: plan.provinceCode, from: dateOf(plan.departureAt) };
  const places: NonEmpty<Stop> = [start, ...(plan.stops ?? [])];
  let current = rateOn(start.provinceCode, start.from);
  const rates: NonEmpty<AppliedRate> = [current];

  for (const date of datesTouched(plan.departureAt, plan.returnAt)) {
    const rate = rateOn(inForceOn(places, date).provinceCode, date);
    if (!isSameRate(rate, current)) rates.push(rate);
    current = rate;
  }
  return rates;
}

function isSameRate(a: AppliedRate, b: AppliedRate): boolean {
  return (
    a.provinceCode === b.provinceCode &&
    a.dailyRateArs === b.dailyRateArs &&
    a.source === b.source &&
    a.tableDate === b.tableDate
  );
}

function quote(
  plan: Plan,
  partialRule: DayRule,
  rates: NonEmpty<AppliedRate>,
  edition: BundledEdition,
): Quote {
  const { lines, ...figures } = estimate({ ...plan, partialRule, rates });
  const [first] = rates;
  const isPlain =
    rates.length === 1 && first.source === 'bundled' && first.tableDate === edition.effectiveDate;

  return {
    ...plan,
    ...figures,
    partialRule,
    dailyRateArs: first.dailyRateArs,
    rateTableVersion: edition.version,
    rateTableDate: edition.effectiveDate,
    rates: isPlain ? undefined : rates,
  };
}
