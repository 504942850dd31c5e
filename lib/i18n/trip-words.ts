/** A trip in words. Screens, shared text and documents all take their wording from here. */
import { MINIMUM_MINUTES } from '@/lib/allowance/day-count';
import {
  distanceAmount,
  PAID_PERCENT,
  perDay,
  RANGES,
  subtotalsOf,
  type DayLine,
  type Range,
} from '@/lib/allowance/estimate';
import type { AppliedRate } from '@/lib/allowance/terms';
import { DAY } from '@/lib/allowance/wall-time';
import { PROVINCES, shortNameOf } from '@/lib/rates/provinces';
import { isTour, ratesOf, routeOf, type Plan, type Quote } from '@/lib/trips/trip';
import { unique } from '@/lib/utils/lists';
import { weekdayAndDate } from './calendar-words';
import { dotted, formatDate, formatDuration, formatNumber, formatPesos } from './format';
import type { Words } from './words';

/** One line of a breakdown. */
export interface Entry {
  title: string;
  note?: string;
  amountArs: number;
}

/** Something that the estimate rests on, such as its rule or its rates. */
export interface Fact {
  name: string;
  values: string[];
}

export function routeName(plan: Plan): string {
  const route = routeOf(plan);
  return route.length > 1 ? route.map(shortNameOf).join(' → ') : PROVINCES[plan.provinceCode].name;
}

/** `2 full days + 14 h as a full day` */
export function splitOfStay(quote: Quote, { t }: Words): string {
  const { fullDays, partialFraction, partialRule, durationMinutes } = quote;
  if (quote.distance?.replacesDays) return t('reasons.byDistance');

  const parts = fullDays > 0 ? [t('split.fullDays', { count: fullDays })] : [];
  const time = formatDuration(durationMinutes % DAY);
  if (partialRule === 'noon') {
    if (partialFraction > 0) parts.push(t('split.halfDay'));
  } else if (time) {
    const key = partialFraction === 0 ? 'unpaid' : partialFraction === 1 ? 'asFull' : 'asHalf';
    parts.push(t(`split.${key}`, { time }));
  }
  return parts.join(' + ');
}

/** Why a trip that is paid by the day comes to no days at all. */
export function noAllowanceMessage(quote: Quote, { t }: Words): string | undefined {
  if (quote.billableDays > 0 || quote.distance?.replacesDays) return undefined;
  return t(quote.durationMinutes < MINIMUM_MINUTES ? 'estimate.underFour' : 'estimate.underEight');
}

export function rangeEntries(quote: Quote, { t }: Words): (Entry & { range: Range })[] {
  return RANGES.map((range) => {
    const daily = perDay(quote, range);
    const note = t('estimate.perDay', { amount: daily === undefined ? '—' : formatPesos(daily) });
    return { range, title: t(`ranges.${range}`), note, amountArs: quote[`${range}Ars`] };
  });
}

export function dayEntry(line: DayLine, quote: Quote, words: Words): Entry {
  const { t, language } = words;
  const place = isTour(quote) && shortNameOf(line.rate.provinceCode);
  const reason = t(`reasons.${line.reason}`, { time: formatDuration(quote.durationMinutes % DAY) });
  const provided = line.days > 0 && providedNote(quote, words);
  return {
    title: dotted(weekdayAndDate(line.date, language), place),
    note: dotted(reason, taperNote(line, words), provided),
    amountArs: line.amountArs,
  };
}

export function taperNote({ days, taperedDays }: DayLine, { t }: Words): string | undefined {
  if (taperedDays === 0) return undefined;
  return t(taperedDays < days ? 'estimate.halfTapered' : 'estimate.tapered');
}

export function providedNote({ provided }: Plan, { t }: Words): string | undefined {
  return provided && t(`providedNotes.${provided}`, { percent: PAID_PERCENT[provided] });
}

export function subtotalEntries(lines: readonly DayLine[], { t }: Words): Entry[] {
  return subtotalsOf(lines).map(({ provinceCode, days, amountArs }) => ({
    title: PROVINCES[provinceCode].name,
    note: t('counts.days', { count: days }),
    amountArs,
  }));
}

export function extraEntries({ distance, otherCosts = [] }: Plan, { t }: Words): Entry[] {
  const costs = otherCosts.map(({ name, amountArs }) => ({ title: name, amountArs }));
  if (!distance) return costs;
  const note = `${formatNumber(distance.kilometres)} km × ${formatPesos(distance.rateArs)}`;
  return [{ title: t('options.distance'), note, amountArs: distanceAmount(distance) }, ...costs];
}

/** Whose rate it is and since when. Only the bundled table is credited to InfoLEG. */
function sourceOf({ source, tableDate }: AppliedRate, quote: Quote, { t }: Words): string {
  const since = tableDate && t('sources.since', { date: formatDate(tableDate) });
  if (source === 'company') return dotted(t('sources.company'), since);
  const version = tableDate === quote.rateTableDate ? ` ${quote.rateTableVersion}` : '';
  return dotted(t('sources.bundled') + version, since, t('sources.credit'));
}

export function sourcesOf(quote: Quote, words: Words): string[] {
  return unique(ratesOf(quote).map((rate) => sourceOf(rate, quote, words)));
}

/** `$ 40.000`, or one text for each rate with its place and date. */
export function dailyRatesOf(quote: Quote, { t }: Words): string[] {
  const rates = ratesOf(quote);
  return rates.map(({ dailyRateArs, provinceCode, from }) => {
    const amount = formatPesos(dailyRateArs);
    if (rates.length === 1) return amount;
    return t('sources.rateFrom', {
      amount,
      place: shortNameOf(provinceCode),
      date: formatDate(from),
    });
  });
}

export function basisOf(quote: Quote, words: Words): Fact[] {
  const { t } = words;
  const provided = providedNote(quote, words);
  return [
    { name: t('estimate.dailyRate'), values: dailyRatesOf(quote, words) },
    { name: t('estimate.rule'), values: [t(`rules.${quote.partialRule}.name`)] },
    ...(provided ? [{ name: t('options.provided'), values: [provided] }] : []),
    { name: t('estimate.source'), values: sourcesOf(quote, words) },
  ];
}
