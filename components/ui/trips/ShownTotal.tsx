import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EntryRow } from '@/components/ui/common/EntryRow';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { dotted, formatPesos } from '@/lib/i18n/format';
import { summarise } from '@/lib/trips/report';
import type { Trip } from '@/lib/trips/trip';

/** The count and the Standard total of the trips shown. */
export function ShownTotal({ trips }: { trips: readonly Trip[] }): ReactNode {
  const savedCount = useAppState((state) => state.trips.length);
  const { t, quantity } = useWords();
  const total = t('counts.trips', { count: savedCount });
  const isAll = trips.length === savedCount;
  const title = isAll ? total : t('trips.shownOf', { shown: quantity(trips.length), total });
  const { standardArs } = summarise(trips);
  useAnnouncement(isAll ? undefined : dotted(title, formatPesos(standardArs)));

  return (
    <View role="status">
      <EntryRow
        isStressed
        title={title}
        note={t('trips.total')}
        amountArs={standardArs}
        amountTestID="trips-total"
      />
    </View>
  );
}
