import type { DayLine } from '@/lib/allowance/estimate';
import { shortNameOf } from '@/lib/rates/provinces';
import { isTour, type Quote } from '@/lib/trips/trip';
import { sumOf, type NonEmpty } from '@/lib/utils/lists';
import { weekdayAndDate } from './calendar-words';
import { dotted } from './format';
import { dayEntry, providedNote, taperNote, type Entry } from './trip-words';
import type { Words } from './words';

const MOST_LINES_UNFOLDED = 10;

/**
 * A long breakdown in few lines: full days in a row that are paid alike become one. Nothing is
 * left out, so the lines still add up and the taper still shows.
 */
export function foldedDayEntries(lines: readonly DayLine[], quote: Quote, words: Words): Entry[] {
  return runsOf(lines).map((run) => {
    const [first, ...rest] = run;
    const last = rest.at(-1);
    if (!last) return dayEntry(first, quote, words);

    const dates = [first, last].map(({ date }) => weekdayAndDate(date, words.language)).join(' – ');
    const days = words.t('split.fullDays', { count: run.length });
    return {
      title: dotted(dates, isTour(quote) && shortNameOf(first.rate.provinceCode)),
      note: dotted(days, taperNote(first, words), providedNote(quote, words)),
      amountArs: sumOf(run, (line) => line.amountArs),
    };
  });
}

function runsOf(lines: readonly DayLine[]): NonEmpty<DayLine>[] {
  const isLong = lines.length > MOST_LINES_UNFOLDED;
  const runs: NonEmpty<DayLine>[] = [];
  for (const line of lines) {
    const run = runs.at(-1);
    if (run && isLong && arePaidAlike(run[0], line)) run.push(line);
    else runs.push([line]);
  }
  return runs;
}

function arePaidAlike(a: DayLine, b: DayLine): boolean {
  const areFull = a.reason === 'fullDay' && b.reason === 'fullDay';
  return areFull && a.rate === b.rate && a.taperedDays === b.taperedDays;
}
