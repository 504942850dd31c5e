import { formatDuration, formatMoment } from '@/lib/i18n/format';
import { routeName, splitOfStay, type Fact } from '@/lib/i18n/trip-words';
import type { Words } from '@/lib/i18n/words';
import type { Quote } from '@/lib/trips/trip';

/** Who, where and when: the opening of a shared text and of a printed estimate. */
export function itineraryOf(quote: Quote, words: Words): Fact[] {
  const { t, quantity } = words;
  const split = splitOfStay(quote, words);
  const days = quantity(quote.billableDays) + (split ? ` (${split})` : '');
  return [
    ...(quote.label ? [{ name: t('columns.label'), values: [quote.label] }] : []),
    { name: t('columns.route'), values: [routeName(quote)] },
    { name: t('calculator.departure'), values: [formatMoment(quote.departureAt)] },
    { name: t('calculator.return'), values: [formatMoment(quote.returnAt)] },
    { name: t('estimate.duration'), values: [formatDuration(quote.durationMinutes)] },
    { name: t('estimate.billableDays'), values: [days] },
  ];
}
