import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import type { FormField } from '@/hooks/use-form-field';
import { useWords } from '@/hooks/use-words';
import { tidyNumber, type NumberKind } from '@/lib/input/typed-number';
import { Field } from './Field';
import { FormTextBox } from './FormTextBox';

interface Props {
  field: FormField;
  kind: NumberKind;
  label: string;
  placeholder?: string;
  testID: string;
}

const UNITS: Record<NumberKind, { symbol: string; side: 'before' | 'after' }> = {
  pesos: { symbol: '$', side: 'before' },
  kmRate: { symbol: '$', side: 'before' },
  kilometres: { symbol: 'km', side: 'after' },
  percent: { symbol: '%', side: 'after' },
};

export function NumberField({ field, kind, label, ...box }: Props): ReactNode {
  const { t } = useWords();
  const { symbol, side } = UNITS[kind];
  const unit = { [side]: <AppText tone="secondary">{symbol}</AppText> };

  function tidy(): void {
    const text = tidyNumber(field.value, kind);
    if (text !== field.value) field.onChange(text);
  }

  return (
    <Field label={label} error={field.error}>
      <FormTextBox
        field={field}
        aria-label={label}
        inputMode="decimal"
        inputAccessoryViewButtonLabel={t('common.done')}
        onTidy={tidy}
        {...unit}
        {...box}
      />
    </Field>
  );
}
