import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Stack } from '@/components/design/Stack';
import { FactList } from '@/components/ui/common/FactList';
import { NumberField } from '@/components/ui/forms/NumberField';
import { useFormField } from '@/hooks/use-form-field';
import { useWords } from '@/hooks/use-words';
import { formatSpread } from '@/lib/i18n/format';
import { readRaise, type RateTableForm } from '@/lib/input/rate-table-form';
import { readNumber } from '@/lib/input/typed-number';
import { provincesOf, REGIONS } from '@/lib/rates/provinces';

/** The percentage, and what it does to each region. */
export function RaiseField(): ReactNode {
  const percent = useFormField('percent');
  const rates = useWatch<RateTableForm, 'rates'>({ name: 'rates' });
  const { t } = useWords();
  const raised = readRaise({ rates, percent: percent.value }).value;

  const effects = REGIONS.map((region) => {
    const codes = provincesOf(region);
    const before = formatSpread(codes.map((code) => readNumber(rates[code] ?? '', 'pesos').value));
    const after = formatSpread(codes.map((code) => raised?.[code]));
    const change = [before, after].filter(Boolean).join(' → ');
    return { name: t(`regions.${region}`), values: [change || t('rateTable.blank')] };
  });

  return (
    <Stack gap="lg">
      <NumberField
        field={percent}
        kind="percent"
        label={t('rateTable.percent')}
        testID="rate-percent"
      />
      <FactList facts={effects} />
    </Stack>
  );
}
