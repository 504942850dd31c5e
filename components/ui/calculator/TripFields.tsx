import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Stack } from '@/components/design/Stack';
import { LabelField } from '@/components/ui/forms/LabelField';
import { MomentField } from '@/components/ui/forms/moment/MomentField';
import { ProvinceField } from '@/components/ui/forms/province/ProvinceField';
import { useFormField } from '@/hooks/use-form-field';
import { useWords } from '@/hooks/use-words';
import { readDate } from '@/lib/input/typed-moment';
import { MoreOptions } from './MoreOptions';

/** Two moments, a province and a label. All else waits behind one row. */
export function TripFields(): ReactNode {
  const departureDate = readDate(useWatch({ name: 'departure.date' })).value;
  const label = useFormField('label');
  const { t } = useWords();

  return (
    <Stack gap="lg">
      <MomentField name="departure" label={t('calculator.departure')} testID="departure" />
      <MomentField name="return" label={t('calculator.return')} testID="return" />
      <ProvinceField
        name="provinceCode"
        label={t('calculator.province')}
        date={departureDate}
        testID="province-field"
      />
      <LabelField field={label} />
      <MoreOptions departureDate={departureDate} />
    </Stack>
  );
}
