import type { ReactNode } from 'react';
import { ChoiceTiles } from '@/components/ui/forms/ChoiceTiles';
import { Field } from '@/components/ui/forms/Field';
import { useFormField } from '@/hooks/use-form-field';
import { useWords } from '@/hooks/use-words';
import { PAID_PERCENT } from '@/lib/allowance/estimate';
import { tripFormSchema, type TripForm } from '@/lib/input/trip-form';

export function ProvidedField(): ReactNode {
  const { value, onChange } = useFormField<TripForm['provided']>('provided');
  const { t } = useWords();
  const label = t('options.provided');

  const choices = tripFormSchema.shape.provided.options.map((choice) => ({
    value: choice,
    icon: choice,
    title: t(`provisions.${choice}`),
    text: t('options.paidAt', { percent: choice === 'none' ? 100 : PAID_PERCENT[choice] }),
    testID: `provided-${choice}`,
  }));

  return (
    <Field label={label}>
      <ChoiceTiles label={label} choices={choices} value={value} onChange={onChange} />
    </Field>
  );
}
