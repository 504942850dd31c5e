/** What reads the same in both languages: es-AR amounts, day-first dates, 24-hour times. */
import { dateOf, DAY, HOUR, type IsoDate, type WallTime } from '@/lib/allowance/wall-time';
import { unique } from '@/lib/utils/lists';

const NO_BREAK = '\u00a0';

// Making a formatter loads locale data, which start-up need not wait for.
let numbers: Intl.NumberFormat | undefined;

/** `1.400`, `93,0915` */
export function formatNumber(value: number): string {
  numbers ??= new Intl.NumberFormat('es-AR', {
    minimumFractionDigits: 0,
    maximumFractionDigits: 5,
  });
  return numbers.format(value);
}

/** `$ 125.400` */
export function formatPesos(amount: number): string {
  return `$${NO_BREAK}${formatNumber(amount)}`;
}

/** `+ $ 23.700`, `− $ 19.500` */
export function formatDifference(amount: number): string {
  return `${amount < 0 ? '−' : '+'}${NO_BREAK}${formatPesos(Math.abs(amount))}`;
}

/** `2 d 14 h`, `3 h 45 min` */
export function formatDuration(minutes: number): string {
  const parts = {
    d: Math.floor(minutes / DAY),
    h: Math.floor((minutes % DAY) / HOUR),
    min: minutes % HOUR,
  };
  return Object.entries(parts)
    .filter(([, amount]) => amount > 0)
    .map(([unit, amount]) => `${amount} ${unit}`)
    .join(' ');
}

export function formatDate(value: WallTime | IsoDate): string {
  return dateOf(value).split('-').reverse().join('/');
}

export function formatTime(time: WallTime): string {
  return time.slice(11, 16);
}

export function formatMoment(time: WallTime): string {
  return `${formatDate(time)} ${formatTime(time)}`;
}

/** Joins the parts that are present with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `$ 40.000`, or `$ 33.500 – $ 58.500` when the amounts differ. Empty when there are none. */
export function formatSpread(amounts: (number | undefined)[]): string {
  const known = amounts.filter((amount) => amount !== undefined);
  if (known.length === 0) return '';
  return unique([Math.min(...known), Math.max(...known)])
    .map(formatPesos)
    .join(' – ');
}
