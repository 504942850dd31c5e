/** Groups of trips in words, for the screen and for the printed report. */
import { RANGES, type Totals } from '@/lib/allowance/estimate';
import { PROVINCES } from '@/lib/rates/provinces';
import type { TripFilter } from '@/lib/trips/filter';
import type { ReportRow } from '@/lib/trips/report';
import { unique } from '@/lib/utils/lists';
import { monthName } from './calendar-words';
import { dotted, formatPesos } from './format';
import type { Entry } from './trip-words';
import type { Words } from './words';

/** Names what a filter picks out. It is empty for a filter that lets every trip through. */
export function scopeName(filter: TripFilter, { t, language }: Words): string {
  const search = filter.search?.trim();
  return dotted(
    search && `“${search}”`,
    filter.label !== undefined && (filter.label || t('trips.noLabel')),
    filter.month && monthName(filter.month, language),
    ...unique([filter.provinceCode, filter.through]).map((code) => code && PROVINCES[code].name),
    filter.withExtras && t('estimate.extras'),
  );
}

export function reportEntry(row: ReportRow, words: Words): Entry {
  return {
    title: scopeName(row.filter, words),
    note: words.t('counts.trips', { count: row.tripCount }),
    amountArs: row.standardArs,
  };
}

/** The three totals, each with what it was before if that is given. */
export function totalEntries(totals: Totals, { t }: Words, before?: Totals): Entry[] {
  return RANGES.map((range) => ({
    title: t(`ranges.${range}`),
    note: before && t('recalculate.was', { amount: formatPesos(before[`${range}Ars`]) }),
    amountArs: totals[`${range}Ars`],
  }));
}
