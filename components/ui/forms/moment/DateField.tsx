import type { ReactNode } from 'react';
import { useFormField } from '@/hooks/use-form-field';
import { formatDate } from '@/lib/i18n/format';
import { readDate } from '@/lib/input/typed-moment';

import { PickedField } from './PickedField';
import type { DateFieldProps } from './picker-props';

export function DateField({ name, ...look }: DateFieldProps): ReactNode {
  const { value, error, onChange } = useFormField(name);
  return (
    <PickedField
      {...look}
      hasTime={false}
      value={readDate(value).value}
      error={error}
      onPick={(moment) => onChange(formatDate(moment))}
    />
  );
}
