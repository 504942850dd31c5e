import { DAY_RULES, PROVISIONS } from '@/lib/allowance/terms';
import { dateOf, DAY, plusMinutes, TIME_STEP } from '@/lib/allowance/wall-time';
import { PROVINCE_CODES } from '@/lib/rates/provinces';
import { priceTrip } from '@/lib/trips/pricing';
import type { Plan, Trip } from '@/lib/trips/trip';
import { BUNDLED_BOOK, savedAs } from './sample-data';

const MODULUS = 2 ** 31 - 1;
const TEAMS = ['Camión', 'Ventas', 'Técnica', 'Auditoría', 'Logística'];
const AREAS = ['Norte', 'Litoral', 'Andina'];

/** A year of trips under 15 labels, about a third of them with options. One seed gives one list. */
export function manyTrips(count: number, seed: number, book = BUNDLED_BOOK): Trip[] {
  let state = seed * 7_919;
  const below = (limit: number): number => {
    state = (state * 48_271) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  };
  const oneOf = <Item>(items: readonly Item[]): Item => items[below(items.length)] as Item;
  const upToDays = (days: number): number => TIME_STEP * below((days * DAY) / TIME_STEP);
  const rarely = (): boolean => below(10) === 0;

  return Array.from({ length: count }, (_, position) => {
    const departureAt = plusMinutes('2026-01-01', upToDays(365));
    const minutes = TIME_STEP + upToDays(rarely() ? 40 : 6);
    const plan: Plan = {
      label: `${oneOf(TEAMS)} ${oneOf(AREAS)}`,
      provinceCode: oneOf(PROVINCE_CODES),
      departureAt,
      returnAt: plusMinutes(departureAt, minutes),
    };

    const from = dateOf(plusMinutes(departureAt, DAY));
    if (minutes > DAY && rarely()) plan.stops = [{ provinceCode: oneOf(PROVINCE_CODES), from }];
    if (rarely()) plan.provided = oneOf(PROVISIONS);
    if (rarely())
      plan.distance = { kilometres: 50 + below(3_000), rateArs: 93.09, replacesDays: rarely() };
    if (rarely()) plan.otherCosts = [{ name: 'Peajes', amountArs: 500 * (1 + below(80)) }];
    return savedAs(priceTrip(plan, oneOf(DAY_RULES), book), position);
  });
}
