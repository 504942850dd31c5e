import { createContext, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

interface Props<Fields extends FieldValues, Output> {
  form: UseFormReturn<Fields, unknown, Output>;
  /** What Enter does in any of the form's text fields. */
  onSubmit(): void;
  children: ReactNode;
}

export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export function Form<Fields extends FieldValues, Output>(props: Props<Fields, Output>): ReactNode {
  return (
    <FormProvider {...props.form}>
      <SubmitContext value={props.onSubmit}>{props.children}</SubmitContext>
    </FormProvider>
  );
}
