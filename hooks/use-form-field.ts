import { useEffect } from 'react';
import { useController, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { isUnfinished, type InputProblem } from '@/lib/input/reading';
import { useWords } from './use-words';

export interface FormField<Value = string> {
  value: Value;
  /** The message to show under the field right now. */
  error?: string;
  onChange(value: Value): void;
  onBlur?(): void;
}

/** The message for a field's problem. One that is merely unfinished waits until the user has left it. */
export function useProblemText(message: string | undefined, wasLeft: boolean): string | undefined {
  const { withLimits } = useWords();
  const problem = message as InputProblem | undefined;
  const isShown = problem && (wasLeft || !isUnfinished(problem));
  return isShown ? withLimits(`problems.${problem}`) : undefined;
}

/** One field of the surrounding form. */
export function useFormField<Value = string>(name: string): FormField<Value> {
  const { field, fieldState, formState } = useController({ name });
  const error = useProblemText(
    fieldState.error?.message,
    fieldState.isTouched || formState.isSubmitted,
  );
  return { value: field.value as Value, error, onChange: field.onChange, onBlur: field.onBlur };
}

/** Checks every field after any change, since one can put another in the wrong. */
export function useWholeFormValidation<Fields extends FieldValues, Output>({
  subscribe,
  trigger,
}: UseFormReturn<Fields, unknown, Output>): void {
  useEffect(() => {
    void trigger();
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [subscribe, trigger]);
}
