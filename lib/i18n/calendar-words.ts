import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { Span } from '@/lib/allowance/terms';
import { dateOf, toLocalNoon, type IsoDate, type WallTime } from '@/lib/allowance/wall-time';
import type { Language } from './catalogue';

const LOCALES: Record<Language, Locale> = { es, en: enUS };

function spell(value: WallTime | IsoDate, pattern: string, language: Language): string {
  const text = format(toLocalNoon(value), pattern, { locale: LOCALES[language] });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `Mar 10/03`, `Tue 10/03` */
export function weekdayAndDate(date: IsoDate, language: Language): string {
  return spell(date, 'EEE dd/MM', language);
}

/** `2026-03` is `Marzo 2026`. */
export function monthName(month: string, language: Language): string {
  return spell(`${month}-01`, 'LLLL yyyy', language);
}

/** `10 mar – 12 mar 2026` */
export function dateRange({ departureAt, returnAt }: Span, language: Language): string {
  const end = spell(returnAt, 'd MMM yyyy', language);
  if (dateOf(departureAt) === dateOf(returnAt)) return end;
  const isSameYear = departureAt.slice(0, 4) === returnAt.slice(0, 4);
  return `${spell(departureAt, isSameYear ? 'd MMM' : 'd MMM yyyy', language)} – ${end}`;
}
