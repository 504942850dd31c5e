/** The one calculation. Every amount that Legua shows, stores or exports comes from `estimate`. */
import type { ProvinceCode } from '@/lib/rates/provinces';
import { groupBy, sumOf } from '@/lib/utils/lists';
import { countDays, type CountedDay, type DayCount } from './day-count';
import { divideHalfUp, multiplyHalfUp } from './money';
import { inForceOn, type AppliedRate, type Distance, type Provision, type Terms } from './terms';

export const RANGES = ['economy', 'standard', 'extended'] as const;
export type Range = (typeof RANGES)[number];
export type Totals = Record<`${Range}Ars`, number>;

export interface DayLine extends CountedDay {
  rate: AppliedRate;
  /** The part of `days` that falls after the taper begins. */
  taperedDays: number;
  amountArs: number;
}

export interface Estimate extends Omit<DayCount, 'dates'>, Totals {
  lines: DayLine[];
}

export interface Subtotal {
  provinceCode: ProvinceCode;
  days: number;
  amountArs: number;
}

type Extras = Pick<Terms, 'distance' | 'otherCosts'>;

const RANGE_PERCENT: Record<Range, number> = { economy: 85, standard: 100, extended: 125 };
export const PAID_PERCENT: Record<Provision, number> = { meals: 75, lodging: 50, both: 25 };
const TAPER = { afterDays: 15, percent: 80 };

/** Halves, fifths (the taper) and quarters (what is provided) are all whole in fortieths. */
const PARTS_OF_A_DAY = 40;

export function estimate(terms: Terms): Estimate {
  const { dates, ...count } = countDays(terms);
  const lines = priceDays(dates, terms);
  const allowance = sumOf(lines, (line) => line.amountArs);
  const extras = extrasOf(terms);
  const total = (range: Range): number =>
    divideHalfUp(allowance * RANGE_PERCENT[range], 100) + extras;

  return {
    ...count,
    lines,
    economyArs: total('economy'),
    standardArs: total('standard'),
    extendedArs: total('extended'),
  };
}

/** A line's amount is the step between rounded running totals, so the sum is rounded only once. */
function priceDays(dates: CountedDay[], { rates, provided }: Terms): DayLine[] {
  const fullParts = (PARTS_OF_A_DAY * (provided ? PAID_PERCENT[provided] : 100)) / 100;
  const taperedParts = (fullParts * TAPER.percent) / 100;
  const running = { days: 0, parts: 0, pesos: 0 };

  return dates.map((day) => {
    const rate = inForceOn(rates, day.date);
    running.days += day.days;
    const taperedDays = Math.min(day.days, Math.max(0, running.days - TAPER.afterDays));
    const parts = (day.days - taperedDays) * fullParts + taperedDays * taperedParts;
    running.parts += parts * rate.dailyRateArs;
    const amountArs = divideHalfUp(running.parts, PARTS_OF_A_DAY) - running.pesos;
    running.pesos += amountArs;
    return { ...day, rate, taperedDays, amountArs };
  });
}

export function distanceAmount({ kilometres, rateArs }: Distance): number {
  return multiplyHalfUp(kilometres, rateArs);
}

/** Distance and other costs, which are the same in all three ranges. */
export function extrasOf({ distance, otherCosts = [] }: Extras): number {
  return (distance ? distanceAmount(distance) : 0) + sumOf(otherCosts, (cost) => cost.amountArs);
}

/** Leaves the extras out. There is no figure for a trip of 0 days. */
export function perDay(
  trip: Totals & Extras & { billableDays: number },
  range: Range,
): number | undefined {
  if (trip.billableDays === 0) return undefined;
  return divideHalfUp(trip[`${range}Ars`] - extrasOf(trip), trip.billableDays);
}

export function subtotalsOf(lines: readonly DayLine[]): Subtotal[] {
  return groupBy(lines, (line) => line.rate.provinceCode).map(([provinceCode, own]) => ({
    provinceCode,
    days: sumOf(own, (line) => line.days),
    amountArs: sumOf(own, (line) => line.amountArs),
  }));
}
