import { z } from 'zod/v3';
import { extrasOf } from '@/lib/allowance/estimate';
import { monthOf } from '@/lib/allowance/wall-time';
import {
  PROVINCE_CODES,
  provinceCodeSchema,
  searchProvinces,
  type ProvinceCode,
} from '@/lib/rates/provinces';
import { groupBy, unique } from '@/lib/utils/lists';
import { fold } from '@/lib/utils/text';
import { foldedLabelOf, labelKeyOf } from './labels';
import { routeOf, type Trip } from './trip';

/** A trip is shown when it meets every part that is set. */
export const tripFilterSchema = z
  .object({
    /** Looked for in labels and in provinces. */
    search: z.string(),
    /** Any stop counts. */
    provinceCode: provinceCodeSchema,
    /** Of the departure, as `2026-03`. */
    month: z.string(),

    // The rest are set by the report's rows.
    /** One whole label; `null` picks the trips without any. */
    label: z.string().nullable(),
    /** A province to visit besides `provinceCode`. */
    through: provinceCodeSchema,
    withExtras: z.boolean(),
  })
  .partial();

export type TripFilter = z.infer<typeof tripFilterSchema>;

/** The parts that are chosen from a list. */
export type ListedPart = 'provinceCode' | 'month';

type Test = (trip: Trip) => boolean;

export function filterTrips(trips: readonly Trip[], filter: TripFilter): readonly Trip[] {
  const tests = testsOf(filter);
  return tests.length ? trips.filter((trip) => tests.every((test) => test(trip))) : trips;
}

/** The months that have trips, from the latest, or the provinces that have, by name. */
export function filterChoices(
  trips: readonly Trip[],
  part: ListedPart,
): { value: string; count: number }[] {
  const values: string[] =
    part === 'month'
      ? trips
          .map((trip) => monthOf(trip.departureAt))
          .sort()
          .reverse()
      : trips.flatMap((trip) => unique(routeOf(trip))).sort(byName);
  return groupBy(values, (value) => value).map(([value, own]) => ({ value, count: own.length }));
}

function byName(a: ProvinceCode, b: ProvinceCode): number {
  return PROVINCE_CODES.indexOf(a) - PROVINCE_CODES.indexOf(b);
}

function testsOf({ search, provinceCode, month, label, through, withExtras }: TripFilter): Test[] {
  const tests: Test[] = [];
  if (month) tests.push((trip) => monthOf(trip.departureAt) === month);
  if (provinceCode) tests.push(visits([provinceCode]));
  if (through) tests.push(visits([through]));
  if (withExtras) tests.push((trip) => extrasOf(trip) > 0);
  if (label !== undefined) tests.push(hasLabel(label));
  if (search?.trim()) tests.push(mentions(search));
  return tests;
}

function visits(codes: ProvinceCode[]): Test {
  const isAmong = (place: Pick<Trip, 'provinceCode'>): boolean =>
    codes.includes(place.provinceCode);
  return (trip) => isAmong(trip) || Boolean(trip.stops?.some(isAmong));
}

function hasLabel(label: string | null): Test {
  const key = labelKeyOf({ label });
  return (trip) => labelKeyOf(trip) === key;
}

/** The search is one phrase: word by word, "Juan Pérez" would find Ana Pérez in San Juan. */
function mentions(search: string): Test {
  const phrase = fold(search);
  const isWholeLabel = hasLabel(search);
  const visitsProvince = visits(searchProvinces(search));
  return (trip) =>
    foldedLabelOf(trip).includes(phrase) || isWholeLabel(trip) || visitsProvince(trip);
}
