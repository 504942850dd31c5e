import { useRef, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { NumberField } from '@/components/ui/forms/NumberField';
import { useProblemText } from '@/hooks/use-form-field';
import { useWords } from '@/hooks/use-words';
import { commonText, type RateTableForm } from '@/lib/input/rate-table-form';
import type { ProvinceCode } from '@/lib/rates/provinces';

export interface RateGroup {
  id: string;
  label: string;
  codes: readonly ProvinceCode[];
}

/** One field that stands for the amounts of a province, a region or the whole country. */
export function GroupRateField({ id, label, codes }: RateGroup): ReactNode {
  'use no memo'; // The form changes its errors in place.
  const { control, getValues, setValue } = useFormContext<RateTableForm>();
  const { errors, isSubmitted } = useFormState({ control });
  const text = commonText(useWatch({ control, name: 'rates' }), codes);
  const problem = codes.map((code) => errors.rates?.[code]?.message).find(Boolean);
  const error = useProblemText(problem, isSubmitted);
  const { t } = useWords();

  // Emptying the field gives back the several amounts that typing in it replaced.
  const replaced = useRef<RateTableForm['rates']>({});
  function onChange(typed: string): void {
    const rates = getValues('rates');
    if (text === undefined) replaced.current = { ...rates };
    const group = Object.fromEntries(
      codes.map((code) => [code, typed || (replaced.current[code] ?? '')]),
    );
    setValue('rates', { ...rates, ...group }, { shouldDirty: true });
  }

  return (
    <NumberField
      kind="pesos"
      label={label}
      field={{ value: text ?? '', error, onChange }}
      placeholder={t(text === undefined ? 'rateTable.mixed' : 'rateTable.blank')}
      testID={`rate-${id}`}
    />
  );
}
