import { foldedDayEntries } from '@/lib/i18n/folded-days';
import { formatPesos } from '@/lib/i18n/format';
import {
  basisOf,
  extraEntries,
  noAllowanceMessage,
  rangeEntries,
  subtotalEntries,
  type Entry,
  type Fact,
} from '@/lib/i18n/trip-words';
import type { Words } from '@/lib/i18n/words';
import { isTour, linesOf, type Quote } from '@/lib/trips/trip';
import { itineraryOf } from './itinerary';

/** An estimate as a chat message: short lines, no columns, and `*bold*` as WhatsApp writes it. */
export function sharedText(quote: Quote, words: Words): string {
  const { t } = words;
  const lines = linesOf(quote);
  const paragraphs = [
    [`*${t('estimate.heading')}*`, ...itineraryOf(quote, words).flatMap(factLines)],
    [noAllowanceMessage(quote, words)],
    section(t('estimate.ranges'), rangeEntries(quote, words)),
    section(t('estimate.days'), foldedDayEntries(lines, quote, words)),
    section(t('estimate.subtotals'), isTour(quote) ? subtotalEntries(lines, words) : []),
    section(t('estimate.extras'), extraEntries(quote, words)),
    basisOf(quote, words).flatMap(factLines),
    [t('disclaimer.footnote')],
  ];
  return paragraphs
    .map((paragraph) => paragraph.join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function section(heading: string, entries: Entry[]): string[] {
  const line = ({ title, note, amountArs }: Entry): string =>
    `• ${title}: ${formatPesos(amountArs)}${note ? ` (${note})` : ''}`;
  return entries.length ? [`*${heading}*`, ...entries.map(line)] : [];
}

function factLines({ name, values }: Fact): string[] {
  if (values.length === 1) return [`${name}: ${values[0]}`];
  return [`${name}:`, ...values.map((value) => `• ${value}`)];
}
