import { useState, type ReactNode } from 'react';
import { Stack } from '@/components/design/Stack';
import { MenuRow } from '@/components/ui/common/MenuRow';
import { useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import type { IsoDate } from '@/lib/allowance/wall-time';
import { hasUnsettledOption } from '@/lib/input/plan-from-form';
import { optionsInUse } from '@/lib/input/trip-form';
import { DistanceFields } from './DistanceFields';
import { OtherCostFields } from './OtherCostFields';
import { ProvidedField } from './ProvidedField';
import { StopFields } from './StopFields';

/** One row, closed unless the trip uses what is behind it. It never hides a field in error. */
export function MoreOptions({ departureDate }: { departureDate: IsoDate | undefined }): ReactNode {
  const form = useAppState((state) => state.draft.form);
  const { t } = useWords();
  const inUse = optionsInUse(form)
    .map((option) => t(`calculator.parts.${option}`))
    .join(', ');

  const [isOpen, setOpen] = useState(inUse !== '');
  if (!isOpen && hasUnsettledOption(form)) setOpen(true);

  return (
    <>
      <MenuRow
        title={t('options.more')}
        text={inUse ? t('options.inUse', { options: inUse }) : t('options.summary')}
        isExpanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        testID="more-options"
      />
      {isOpen && (
        <Stack gap="xl">
          <StopFields departureDate={departureDate} />
          <ProvidedField />
          <DistanceFields />
          <OtherCostFields />
        </Stack>
      )}
    </>
  );
}
