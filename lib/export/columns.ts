import { extrasOf, RANGES } from '@/lib/allowance/estimate';
import type { WallTime } from '@/lib/allowance/wall-time';
import type { TextKey } from '@/lib/i18n/catalogue';
import { dailyRatesOf, providedNote, routeName, sourcesOf } from '@/lib/i18n/trip-words';
import type { Words } from '@/lib/i18n/words';
import type { Trip } from '@/lib/trips/trip';

export type Column = { title: TextKey; width: number } & (
  | { kind: 'text'; read(trip: Trip, words: Words): string }
  | { kind: 'moment'; read(trip: Trip): WallTime }
  | { kind: 'days' | 'pesos'; read(trip: Trip): number; hasTotal?: true }
);

/** The columns of both spreadsheets. Widths are in characters. */
export const COLUMNS: Column[] = [
  { title: 'columns.label', width: 28, kind: 'text', read: (trip) => trip.label ?? '' },
  { title: 'columns.route', width: 34, kind: 'text', read: routeName },
  { title: 'calculator.departure', width: 18, kind: 'moment', read: (trip) => trip.departureAt },
  { title: 'calculator.return', width: 18, kind: 'moment', read: (trip) => trip.returnAt },
  {
    title: 'estimate.billableDays',
    width: 12,
    kind: 'days',
    read: (trip) => trip.billableDays,
    hasTotal: true,
  },
  {
    title: 'estimate.rule',
    width: 14,
    kind: 'text',
    read: (trip, { t }) => t(`rules.${trip.partialRule}.name`),
  },
  {
    title: 'options.provided',
    width: 26,
    kind: 'text',
    read: (trip, words) => providedNote(trip, words) ?? '',
  },
  { title: 'columns.firstRate', width: 14, kind: 'pesos', read: (trip) => trip.dailyRateArs },
  {
    title: 'columns.rateChanges',
    width: 40,
    kind: 'text',
    read: (trip, words) => dailyRatesOf(trip, words).slice(1).join(' | '),
  },
  {
    title: 'estimate.source',
    width: 56,
    kind: 'text',
    read: (trip, words) => sourcesOf(trip, words).join(' | '),
  },
  { title: 'estimate.extras', width: 16, kind: 'pesos', read: extrasOf, hasTotal: true },
  ...RANGES.map((range): Column => ({
    title: `ranges.${range}`,
    width: 16,
    kind: 'pesos',
    read: (trip) => trip[`${range}Ars`],
    hasTotal: true,
  })),
];
