import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { planFromForm } from '@/lib/input/plan-from-form';
import { followDeparture, tripFormSchema, type TripForm } from '@/lib/input/trip-form';
import { readMoment } from '@/lib/input/typed-moment';
import { writeNumber } from '@/lib/input/typed-number';
import type { Plan } from '@/lib/trips/trip';
import { useActions, useAppState } from './use-app-state';
import { useWholeFormValidation } from './use-form-field';

type Form = UseFormReturn<TripForm, unknown, Plan>;

/** The Calculator's form. It starts from the draft, and every change flows back into the draft. */
export function useTripForm(): Form {
  const draft = useAppState((state) => state.draft);
  const kmRateArs = useAppState((state) => state.settings.kmRateArs);
  const { fillDraft } = useActions();

  const kmRate = draft.form.kmRate || (kmRateArs ? writeNumber(kmRateArs, 'kmRate') : '');
  const form = useForm<TripForm, unknown, Plan>({
    resolver: zodResolver(planFromForm),
    defaultValues: { ...draft.form, kmRate },
  });
  const { subscribe, getValues, setValue } = form;
  useWholeFormValidation(form);
  useTripShape(form, Boolean(draft.isRepeat));

  // Parsing makes a copy, which matters because the form changes its values in place.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => fillDraft(tripFormSchema.parse(getValues())),
      }),
    [subscribe, getValues, fillDraft],
  );

  // The label can be edited on Result too.
  const { label } = draft.form;
  useEffect(() => {
    if (getValues('label') !== label) setValue('label', label);
  }, [label, getValues, setValue]);

  return form;
}

/** While `isKept`, moving the departure moves the return and the stops with it. */
function useTripShape({ subscribe, getValues, setValue }: Form, isKept: boolean): void {
  useEffect(() => {
    if (!isKept) return undefined;
    let departureAt = readMoment(getValues('departure'));

    function follow(): void {
      const [before, after] = [departureAt, readMoment(getValues('departure'))];
      departureAt = after ?? before;
      if (!before || !after || before === after) return;

      const moved = followDeparture(getValues(), before, after);
      setValue('return.date', moved.return.date);
      setValue('return.time', moved.return.time);
      moved.stops.forEach((stop, index) => setValue(`stops.${index}.from`, stop.from));
    }

    return subscribe({ formState: { values: true }, callback: follow });
  }, [isKept, subscribe, getValues, setValue]);
}
