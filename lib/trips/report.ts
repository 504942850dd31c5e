import { extrasOf, subtotalsOf, type Totals } from '@/lib/allowance/estimate';
import { monthOf } from '@/lib/allowance/wall-time';
import { groupBy, sumOf } from '@/lib/utils/lists';
import { memoise } from '@/lib/utils/memoise';
import type { TripFilter } from './filter';
import { labelKeyOf } from './labels';
import { isTour, linesOf, type Quote, type Trip } from './trip';

export const GROUPINGS = ['month', 'label', 'province'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export interface Summary extends Totals {
  tripCount: number;
  billableDays: number;
}

export interface ReportRow {
  key: string;
  /** Picks out the row's trips, and gives the row its name. */
  filter: TripFilter;
  tripCount: number;
  standardArs: number;
}

/** The part of a trip's Standard that goes to one row. A trip's shares add up to its Standard. */
type Share = Omit<ReportRow, 'tripCount'>;

const SHARES: Record<Grouping, (trip: Trip) => Share[]> = {
  month: ({ departureAt, standardArs }) => {
    const month = monthOf(departureAt);
    return [{ key: month, filter: { month }, standardArs }];
  },
  label: (trip) => [
    { key: labelKeyOf(trip), filter: { label: trip.label }, standardArs: trip.standardArs },
  ],
  province: memoise(provinceShares),
};

export function summarise(trips: readonly Quote[]): Summary {
  return {
    tripCount: trips.length,
    billableDays: sumOf(trips, (trip) => trip.billableDays),
    economyArs: sumOf(trips, (trip) => trip.economyArs),
    standardArs: sumOf(trips, (trip) => trip.standardArs),
    extendedArs: sumOf(trips, (trip) => trip.extendedArs),
  };
}

/** Months run from the latest; labels and provinces from the dearest. */
export function reportRows(trips: readonly Trip[], grouping: Grouping): ReportRow[] {
  const shares = trips.flatMap((trip) => SHARES[grouping](trip));
  const rows = groupBy(shares, (share) => share.key).map(([, own]) => ({
    ...own[0],
    tripCount: own.length,
    standardArs: sumOf(own, (share) => share.standardArs),
  }));
  return grouping === 'month'
    ? rows.sort((a, b) => (a.key < b.key ? 1 : -1))
    : rows.sort((a, b) => b.standardArs - a.standardArs);
}

/** Later stops and extra costs take their amounts, and the first province takes the rest. */
function provinceShares(trip: Trip): Share[] {
  const { provinceCode: first } = trip;
  const shares: Share[] = (isTour(trip) ? subtotalsOf(linesOf(trip)) : [])
    .filter(({ provinceCode }) => provinceCode !== first)
    .map(({ provinceCode, amountArs }) => ({
      key: provinceCode,
      filter: { through: provinceCode },
      standardArs: amountArs,
    }));

  const extras = extrasOf(trip);
  if (extras > 0) shares.push({ key: 'extras', filter: { withExtras: true }, standardArs: extras });

  const rest = trip.standardArs - sumOf(shares, (share) => share.standardArs);
  return [{ key: first, filter: { through: first }, standardArs: rest }, ...shares];
}
