import { z } from 'zod/v3';
import { formFor, tripFormSchema } from '@/lib/input/trip-form';
import { tripSchema, type Trip } from '@/lib/trips/trip';
import { isSameJson } from '@/lib/utils/json';

/** The estimate in progress, which the Calculator fills in and Result prices. */
export const draftSchema = z.object({
  form: tripFormSchema,
  /** The saved trip that saving will overwrite. */
  editing: tripSchema.optional(),
  /** Whether the user has typed in the form since it was filled for them. */
  isTouched: z.boolean().optional(),
  isRepeat: z.boolean().optional(),
  /** What was in the form when an edit or a repeat began. It comes back afterwards. */
  setAside: tripFormSchema.optional(),
});

export type Draft = z.infer<typeof draftSchema>;

interface Sources {
  draft: Draft;
  trips: readonly Trip[];
}

/** The trip being edited as it is stored now: it may have been recalculated since the edit began. */
export function editedTrip({ draft: { editing }, trips }: Sources): Trip | undefined {
  return editing && (trips.find((trip) => trip.id === editing.id) ?? editing);
}

/** Whether another tab, or a restore, has changed that trip's inputs since the edit began. */
export function wasEditedElsewhere(sources: Sources): boolean {
  const [before, now] = [sources.draft.editing, editedTrip(sources)];
  return Boolean(before && now && !isSameJson(formFor(before), formFor(now)));
}
