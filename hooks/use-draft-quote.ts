import { planFromForm, readLabel } from '@/lib/input/plan-from-form';
import { editedTrip } from '@/lib/state/draft';
import { priceEdit, priceTrip, ratesFor, type RateLookup } from '@/lib/trips/pricing';
import type { Plan, Quote } from '@/lib/trips/trip';
import { useAppState } from './use-app-state';
import { useRateBook } from './use-rate-book';

/** The rate that the draft would take in any province on any date. */
export function useDraftRates(): RateLookup | undefined {
  const book = useRateBook();
  const editing = useAppState(editedTrip);
  return book && ratesFor(book, editing);
}

/** Prices a plan as the draft would be: as an edit, or as a new trip under the chosen rule. */
export function useDraftPricing(): ((plan: Plan) => Quote) | undefined {
  const book = useRateBook();
  const editing = useAppState(editedTrip);
  const rule = useAppState((state) => state.settings.partialRule);
  if (!book) return undefined;
  return (plan) => (editing ? priceEdit(plan, editing, book) : priceTrip(plan, rule, book));
}

/** The draft's price, as soon as it has one. A label that is too long does not hold it back. */
export function useDraftQuote(): Quote | undefined {
  const form = useAppState((state) => state.draft.form);
  const price = useDraftPricing();
  const plan = planFromForm.safeParse({ ...form, label: readLabel(form.label).value ?? '' }).data;
  return plan && price?.(plan);
}
