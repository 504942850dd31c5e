/** How many days each date of a trip is worth, and why. No money yet. */
import { sumOf } from '@/lib/utils/lists';
import type { DayRule, Span, Terms } from './terms';
import { datesTouched, DAY, HOUR, minutesBetween, type IsoDate } from './wall-time';

type DayShare = 0 | 0.5 | 1;

export interface CountedDay {
  date: IsoDate;
  days: DayShare;
  reason:
    | 'fullDay'
    | 'remainderFull'
    | 'remainderHalf'
    | 'remainderNone'
    | 'covered'
    | 'leftBeforeNoon'
    | 'leftFromNoon'
    | 'backAfterNoon'
    | 'backByNoon'
    | 'sameDate'
    | 'tooShort'
    | 'byDistance';
}

export interface DayCount {
  durationMinutes: number;
  fullDays: number;
  partialFraction: DayShare;
  billableDays: number;
  dates: CountedDay[];
}

type Worth = Omit<CountedDay, 'date'>;

export const MINIMUM_MINUTES = 4 * HOUR;
const NOON = 12 * HOUR;

/** What the time left after the last 24-hour block is worth: the first step that it reaches. */
const REMAINDER_STEPS: Record<Exclude<DayRule, 'noon'>, { from: number; worth: Worth }[]> = {
  standard: [
    { from: 12 * HOUR, worth: { days: 1, reason: 'remainderFull' } },
    { from: 4 * HOUR, worth: { days: 0.5, reason: 'remainderHalf' } },
  ],
  strict: [{ from: 8 * HOUR, worth: { days: 0.5, reason: 'remainderHalf' } }],
};

export function countDays(terms: Omit<Terms, 'rates'>): DayCount {
  const { departureAt, returnAt, partialRule, distance } = terms;
  const durationMinutes = minutesBetween(departureAt, returnAt);

  function worthOf(date: IsoDate, index: number): Worth {
    if (distance?.replacesDays) return { days: 0, reason: 'byDistance' };
    if (durationMinutes < MINIMUM_MINUTES) return { days: 0, reason: 'tooShort' };
    if (partialRule === 'noon') return worthByNoon(date, terms);
    return worthByBlocks(durationMinutes - index * DAY, partialRule);
  }

  const dates = datesTouched(departureAt, returnAt).map((date, index) => ({
    date,
    ...worthOf(date, index),
  }));
  const billableDays = sumOf(dates, (day) => day.days);
  const fullDays =
    partialRule === 'noon'
      ? Math.floor(billableDays)
      : dates.filter((day) => day.reason === 'fullDay').length;
  const partialFraction = (billableDays - fullDays) as DayShare;
  return { durationMinutes, fullDays, partialFraction, billableDays, dates };
}

/** Each 24-hour block, then the remainder, goes on the date where it starts. */
function worthByBlocks(minutesLeft: number, rule: keyof typeof REMAINDER_STEPS): Worth {
  if (minutesLeft >= DAY) return { days: 1, reason: 'fullDay' };
  if (minutesLeft <= 0) return { days: 0, reason: 'covered' };
  const step = REMAINDER_STEPS[rule].find(({ from }) => minutesLeft >= from);
  return step?.worth ?? { days: 0, reason: 'remainderNone' };
}

/** Calendar days count, and noon decides the first and the last. */
function worthByNoon(date: IsoDate, span: Span): Worth {
  const leaves = minutesBetween(date, span.departureAt);
  const returns = minutesBetween(date, span.returnAt);
  const isFirst = leaves >= 0;
  const isLast = returns <= DAY;

  if (isFirst && isLast && returns - leaves < DAY) return { days: 0.5, reason: 'sameDate' };
  if (isFirst) {
    return leaves < NOON
      ? { days: 1, reason: 'leftBeforeNoon' }
      : { days: 0.5, reason: 'leftFromNoon' };
  }
  if (isLast) {
    return returns > NOON
      ? { days: 1, reason: 'backAfterNoon' }
      : { days: 0.5, reason: 'backByNoon' };
  }
  return { days: 1, reason: 'fullDay' };
}
