import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Stack } from '@/components/design/Stack';
import { MenuRow } from '@/components/ui/common/MenuRow';
import { LabelField } from '@/components/ui/forms/LabelField';
import { MomentField } from '@/components/ui/forms/moment/MomentField';
import { ProvinceField } from '@/components/ui/forms/province/ProvinceField';
import { useFormField } from '@/hooks/use-form-field';
import { useWords } from '@/hooks/use-words';
import { usesOptions, type TripForm } from '@/lib/input/trip-form';
import { readDate } from '@/lib/input/typed-moment';
import { DistanceFields } from './DistanceFields';
import { OtherCostFields } from './OtherCostFields';
import { ProvidedField } from './ProvidedField';
import { StopFields } from './StopFields';

/** Two moments, a province and a label. All else waits behind one row. */
export function TripFields(): ReactNode {
  const { control, getValues } = useFormContext<TripForm>();
  const [showsOptions, setShowsOptions] = useState(() => usesOptions(getValues()));
  const departureDate = readDate(useWatch({ control, name: 'departure.date' })).value;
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
      <MenuRow
        title={t('options.more')}
        text={t('options.summary')}
        isExpanded={showsOptions}
        onPress={() => setShowsOptions(!showsOptions)}
        testID="more-options"
      />
      {showsOptions && (
        <Stack gap="xl">
          <StopFields departureDate={departureDate} />
          <ProvidedField />
          <DistanceFields />
          <OtherCostFields />
        </Stack>
      )}
    </Stack>
  );
}
