import type { ReactNode } from 'react';
import { Split } from '@/components/design/Split';
import { Stack } from '@/components/design/Stack';
import { ChoiceTiles } from '@/components/ui/forms/ChoiceTiles';
import { NumberField } from '@/components/ui/forms/NumberField';
import { useFormField } from '@/hooks/use-form-field';
import { useWords } from '@/hooks/use-words';
import { tripFormSchema, type TripForm } from '@/lib/input/trip-form';

export function DistanceFields(): ReactNode {
  const kilometres = useFormField('kilometres');
  const rate = useFormField('kmRate');
  const mode = useFormField<TripForm['distanceMode']>('distanceMode');
  const { t } = useWords();

  const modes = tripFormSchema.shape.distanceMode.options.map((value) => ({
    value,
    title: t(`distanceModes.${value}`),
    testID: `distance-${value}`,
  }));

  return (
    <Stack gap="sm">
      <Split gap="sm">
        <NumberField
          field={kilometres}
          kind="kilometres"
          label={t('options.kilometres')}
          testID="kilometres"
        />
        <NumberField field={rate} kind="kmRate" label={t('options.kmRate')} testID="km-rate" />
      </Split>
      <ChoiceTiles
        label={t('options.distance')}
        choices={modes}
        value={mode.value}
        onChange={mode.onChange}
      />
    </Stack>
  );
}
