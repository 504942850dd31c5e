import type { Day, Month } from 'date-fns';
import type { Locale, LocaleWidth } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { Span } from '@/lib/allowance/terms';
import { dateOf, toUtcDate, type IsoDate } from '@/lib/allowance/wall-time';
import type { Language } from './catalogue';
import { formatDate } from './format';

const LOCALES: Record<Language, Locale> = { es, en: enUS };

/** `Mar 10/03`, `Tue 10/03` */
export function weekdayAndDate(date: IsoDate, language: Language): string {
  const weekday = toUtcDate(date).getUTCDay() as Day;
  const name = LOCALES[language].localize.day(weekday, { width: 'abbreviated' });
  return `${capitalise(name)} ${formatDate(date).slice(0, 'dd/mm'.length)}`;
}

/** `2026-03` is `Marzo 2026`. */
export function monthName(month: string, language: Language): string {
  const first = toUtcDate(`${month}-01`);
  return `${capitalise(monthWord(first, 'wide', language))} ${first.getUTCFullYear()}`;
}

/** `10 mar – 12 mar 2026` */
export function dateRange({ departureAt, returnAt }: Span, language: Language): string {
  const [start, end] = [toUtcDate(departureAt), toUtcDate(returnAt)];
  const short = (date: Date): string =>
    `${date.getUTCDate()} ${monthWord(date, 'abbreviated', language)}`;
  const long = (date: Date): string => `${short(date)} ${date.getUTCFullYear()}`;

  if (dateOf(departureAt) === dateOf(returnAt)) return long(end);
  const isSameYear = start.getUTCFullYear() === end.getUTCFullYear();
  return `${isSameYear ? short(start) : long(start)} – ${long(end)}`;
}

function monthWord(date: Date, width: LocaleWidth, language: Language): string {
  return LOCALES[language].localize.month(date.getUTCMonth() as Month, { width });
}

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
