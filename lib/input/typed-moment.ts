/** Dates and times as people type them. */
import {
  DAY,
  HOUR,
  isIsoDate,
  plusMinutes,
  roundToStep,
  type IsoDate,
  type WallTime,
} from '@/lib/allowance/wall-time';
import { formatDate, formatTime } from '@/lib/i18n/format';
import { fold } from '@/lib/utils/text';
import type { Reading } from './reading';

export interface TypedMoment {
  date: string;
  time: string;
}

const YEAR_FIRST = /^(\d{4})[/.-](\d\d?)[/.-](\d\d?)$/;
const DAY_FIRST = /^(\d\d?) ?[/. -] ?(\d\d?) ?[/. -] ?(\d{4}|\d\d)$/;
const DIGITS_ONLY = /^(\d\d)(\d\d)(\d{4}|\d\d)$/;

/** `8`, `8:00`, `0800`, `8.30`, `8h30`, `08:00:00`, `20 hs`, `8 pm` */
const TIME = /^(\d\d?)(?:[:.,h ]?(\d\d)(?::\d\d)?)? ?(?:h|hs|hrs|horas|([ap])\.? ?m)?\.?$/;

export function readDate(text: string): Reading<IsoDate> {
  const typed = fold(text);
  if (!typed) return { problem: 'dateMissing' };

  const dayFirst = typed.replace(YEAR_FIRST, '$3/$2/$1');
  const [, day, month, year] = DAY_FIRST.exec(dayFirst) ?? DIGITS_ONLY.exec(dayFirst) ?? [];
  if (!day || !month || !year) return { problem: 'dateFormat' };

  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isIsoDate(date)) return { problem: 'dateUnreal' };
  return date.startsWith('20') ? { value: date } : { problem: 'yearRange' };
}

/** Gives minutes since midnight. `24:00` is the end of the day. */
export function readTime(text: string): Reading<number> {
  const typed = fold(text);
  if (!typed) return { problem: 'timeMissing' };

  const match = TIME.exec(typed);
  if (!match) return { problem: 'timeFormat' };

  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  const hour24 = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  const minutes = hour24 * HOUR + minute;
  const exists = minute < HOUR && minutes <= DAY && !(half && hour > 12);
  return exists ? { value: minutes } : { problem: 'timeUnreal' };
}

/** The moment that is priced: the nearest quarter hour, which may fall on the next date. */
export function readMoment({ date, time }: TypedMoment): WallTime | undefined {
  const day = readDate(date).value;
  const minutes = readTime(time).value;
  return day && minutes !== undefined ? roundToStep(plusMinutes(day, minutes)) : undefined;
}

export function writeMoment(moment: WallTime): TypedMoment {
  return { date: formatDate(moment), time: formatTime(moment) };
}

/** Rewrites a date as Legua understood it. Anything else stays as typed. */
export function tidyDate(text: string): string {
  const { value } = readDate(text);
  return value ? formatDate(value) : text;
}

/** Rewrites a moment as it will be priced. A time waits for its date, since it may round into the next. */
export function tidyMoment(typed: TypedMoment): TypedMoment {
  const moment = readMoment(typed);
  return moment ? writeMoment(moment) : { ...typed, date: tidyDate(typed.date) };
}
