import { groupBy } from '@/lib/utils/lists';
import { memoise } from '@/lib/utils/memoise';
import { fold } from '@/lib/utils/text';
import type { Plan, Trip } from './trip';

const SUGGESTIONS = 4;

type Labelled = Pick<Plan, 'label'>;

interface Spelling {
  folded: string;
  key: string;
}

// A company has few labels and many trips, so each label is folded once.
const spellings = new Map<string | null, Spelling>();

function spellingOf({ label }: Labelled): Spelling {
  let spelling = spellings.get(label);
  if (!spelling) {
    const folded = fold(label ?? '');
    spelling = { folded, key: folded.replace(/ /g, '') };
    spellings.set(label, spelling);
  }
  return spelling;
}

export function foldedLabelOf(trip: Labelled): string {
  return spellingOf(trip).folded;
}

/** Labels that differ only in case, accents or spaces have one key. No label is the empty key. */
export function labelKeyOf(trip: Labelled): string {
  return spellingOf(trip).key;
}

const latestOfEachLabel = memoise((trips: readonly Trip[]): Trip[] =>
  groupBy(trips, labelKeyOf).map(([, [latest]]) => latest),
);

/** Earlier labels that contain what has been typed, most recent first. */
export function suggestLabels(trips: readonly Trip[], typed: string): string[] {
  const wanted = fold(typed);
  return latestOfEachLabel(trips)
    .filter((trip) => foldedLabelOf(trip).includes(wanted))
    .flatMap(({ label }) => (label && label !== typed.trim() ? [label] : []))
    .slice(0, SUGGESTIONS);
}

/** A saved trip with the same label at the same time: probably one trip entered twice. */
export function findOverlap(
  trips: readonly Trip[],
  plan: Plan,
  exceptId?: string,
): Trip | undefined {
  const key = labelKeyOf(plan);
  if (!key) return undefined;
  return trips.find(
    (trip) =>
      trip.id !== exceptId &&
      trip.departureAt < plan.returnAt &&
      plan.departureAt < trip.returnAt &&
      labelKeyOf(trip) === key,
  );
}
