import { dateRange } from '@/lib/i18n/calendar-words';
import { dotted } from '@/lib/i18n/format';
import {
  basisOf,
  dayEntry,
  extraEntries,
  noAllowanceMessage,
  rangeEntries,
  routeName,
  subtotalEntries,
} from '@/lib/i18n/trip-words';
import type { Words } from '@/lib/i18n/words';
import type { PrintablePage } from '@/lib/services';
import { isTour, linesOf, type Quote } from '@/lib/trips/trip';
import { fileName } from '../file-name';
import { itineraryOf } from '../itinerary';
import { html } from './markup';
import { entryTable, factTable, printablePage } from './parts';

export function estimatePage(quote: Quote, now: Date, words: Words): PrintablePage {
  const { t } = words;
  const lines = linesOf(quote);
  const days = lines.map((line) => dayEntry(line, quote, words));
  const remark = noAllowanceMessage(quote, words);

  const body = [
    factTable([...itineraryOf(quote, words), ...basisOf(quote, words)]),
    remark && html`<p class="remark">${remark}</p>`,
    entryTable(t('estimate.days'), days),
    isTour(quote) && entryTable(t('estimate.subtotals'), subtotalEntries(lines, words)),
    entryTable(t('estimate.extras'), extraEntries(quote, words)),
  ];

  const sheet = {
    name: fileName('estimate', now, words, quote.label ?? routeName(quote)),
    heading: t('estimate.heading'),
    subject: dotted(quote.label, routeName(quote), dateRange(quote, words.language)),
    body: html`${body}`,
    closing: entryTable(t('estimate.ranges'), rangeEntries(quote, words), t('ranges.standard')),
    signer: t('document.traveller'),
  };
  return printablePage(sheet, now, words);
}
