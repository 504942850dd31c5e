import { z } from 'zod/v3';
import { BLANK_FORM, tripFormSchema } from '@/lib/input/trip-form';
import { tripSchema } from '@/lib/trips/trip';

/** The estimate in progress, which the Calculator fills in and Result prices. */
const draftSchema = z.object({
  form: tripFormSchema,
  /** The saved trip that saving will overwrite. */
  editing: tripSchema.optional(),
  isRepeat: z.boolean().optional(),
  /** What was in the form when an edit or a repeat began. It comes back afterwards. */
  setAside: tripFormSchema.optional(),
});

export type Draft = z.infer<typeof draftSchema>;

export function draftFrom(shelved: unknown): Draft {
  return draftSchema.safeParse(shelved).data ?? { form: BLANK_FORM };
}
