import type { ReactNode } from 'react';
import { useFormField } from '@/hooks/use-form-field';
import { tidyDate } from '@/lib/input/typed-moment';
import { Field } from '../Field';
import { DateBox } from './DateBox';
import type { DateFieldProps } from './picker-props';

export function DateField({ name, ...box }: DateFieldProps): ReactNode {
  const field = useFormField(name);
  const tidied = tidyDate(field.value);
  return (
    <Field label={box.label} error={field.error}>
      <DateBox
        {...box}
        field={field}
        onTidy={() => tidied !== field.value && field.onChange(tidied)}
        onPick={field.onChange}
      />
    </Field>
  );
}
