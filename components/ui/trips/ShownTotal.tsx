import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EntryRow } from '@/components/ui/common/EntryRow';
import { useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { summarise } from '@/lib/trips/report';
import type { Trip } from '@/lib/trips/trip';

/** The count and the Standard total of the trips shown. */
export function ShownTotal({ trips }: { trips: readonly Trip[] }): ReactNode {
  const savedCount = useAppState((state) => state.trips.length);
  const { t, quantity } = useWords();
  const total = t('counts.trips', { count: savedCount });
  const isAll = trips.length === savedCount;

  return (
    <View role="status" aria-live="polite">
      <EntryRow
        isStressed
        title={isAll ? total : t('trips.shownOf', { shown: quantity(trips.length), total })}
        note={t('trips.total')}
        amountArs={summarise(trips).standardArs}
        amountTestID="trips-total"
      />
    </View>
  );
}
