import { reportEntry, scopeName, totalEntries } from '@/lib/i18n/report-words';
import { sourcesOf } from '@/lib/i18n/trip-words';
import type { Words } from '@/lib/i18n/words';
import type { PrintablePage } from '@/lib/services';
import type { TripFilter } from '@/lib/trips/filter';
import { GROUPINGS, reportRows, summarise } from '@/lib/trips/report';
import type { Trip } from '@/lib/trips/trip';
import { unique } from '@/lib/utils/lists';
import { fileName } from '../file-name';
import { html } from './markup';
import { entryTable, factTable, printablePage } from './parts';

export function reportPage(
  trips: readonly Trip[],
  filter: TripFilter,
  now: Date,
  words: Words,
): PrintablePage {
  const { t, quantity } = words;
  const summary = summarise(trips);
  const scope = scopeName(filter, words);
  const subject = scope || t('report.allTrips');

  const facts = factTable([
    { name: t('report.scope'), values: [subject] },
    { name: t('report.trips'), values: [quantity(summary.tripCount)] },
    { name: t('estimate.billableDays'), values: [quantity(summary.billableDays)] },
    { name: t('estimate.source'), values: unique(trips.flatMap((trip) => sourcesOf(trip, words))) },
  ]);
  const groupings = GROUPINGS.map((grouping) => {
    const entries = reportRows(trips, grouping).map((row) => reportEntry(row, words));
    return entryTable(t(`report.by.${grouping}`), entries);
  });

  const sheet = {
    name: fileName('report', now, words, scope),
    heading: t('report.heading'),
    subject,
    body: html`${facts}${groupings}`,
    closing: entryTable(t('report.totals'), totalEntries(summary, words), t('ranges.standard')),
    signer: t('document.preparer'),
  };
  return printablePage(sheet, now, words);
}
