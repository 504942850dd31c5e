import type { ReactNode } from 'react';
import { Split } from '@/components/design/Split';
import { Field } from '@/components/ui/forms/Field';
import { FormTextBox } from '@/components/ui/forms/FormTextBox';
import { NumberField } from '@/components/ui/forms/NumberField';
import { useFormField } from '@/hooks/use-form-field';
import { useWords } from '@/hooks/use-words';
import { RepeatedFields } from './RepeatedFields';

export function OtherCostFields(): ReactNode {
  return (
    <RepeatedFields
      name="otherCosts"
      blankRow={{ name: '', amount: '' }}
      renderRow={(index) => <CostRow index={index} />}
    />
  );
}

function CostRow({ index }: { index: number }): ReactNode {
  const name = useFormField(`otherCosts.${index}.name`);
  const amount = useFormField(`otherCosts.${index}.amount`);
  const { t } = useWords();
  const number = index + 1;
  const label = t('otherCosts.row', { number });

  return (
    <Split gap="sm">
      <Field label={label} error={name.error}>
        <FormTextBox
          field={name}
          aria-label={label}
          placeholder={t('otherCosts.example')}
          testID={`cost-${number}-name`}
        />
      </Field>
      <NumberField
        field={amount}
        kind="pesos"
        label={t('otherCosts.amount')}
        testID={`cost-${number}-amount`}
      />
    </Split>
  );
}
