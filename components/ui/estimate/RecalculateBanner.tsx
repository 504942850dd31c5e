import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/common/Notice';
import { useAppState } from '@/hooks/use-app-state';
import { useRateBook } from '@/hooks/use-rate-book';
import { useTripCommands } from '@/hooks/use-trip-commands';
import { useWords } from '@/hooks/use-words';
import { recalculationReason } from '@/lib/trips/rate-age';
import type { Trip } from '@/lib/trips/trip';

export function RecalculateBanner({ trip }: { trip: Trip }): ReactNode {
  const book = useRateBook();
  // Company rates that could not be read have not changed.
  const knowsCompanyRates = useAppState((state) => state.settingsCondition === 'sound');
  const { askAndRecalculate } = useTripCommands();
  const { t } = useWords();

  const reason = book && knowsCompanyRates && recalculationReason(trip, book);
  if (!reason) return null;
  return (
    <Notice
      tone="accent"
      icon="recalculate"
      text={t(`recalculate.${reason}`)}
      actions={[{ label: t('recalculate.action'), onPress: () => askAndRecalculate([trip], book) }]}
    />
  );
}
