import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/ui/common/BlankSlate';
import { Loading } from '@/components/ui/common/Loading';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useGoToTab } from '@/hooks/use-go-to-tab';
import { useWords } from '@/hooks/use-words';

/** Says why no trip is shown: still loading, none saved, or none that matches. */
export function NothingShown(): ReactNode {
  const isLoading = useAppState((state) => state.tripsCondition === 'loading');
  const hasTrips = useAppState((state) => state.trips.length > 0);
  const { clearFilter } = useActions();
  const goToTab = useGoToTab();
  const { t } = useWords();

  if (isLoading) return <Loading />;
  return hasTrips ? (
    <BlankSlate
      icon="search"
      title={t('trips.noMatchTitle')}
      text={t('trips.noMatchText')}
      action={{ label: t('trips.clearFilters'), onPress: clearFilter }}
    />
  ) : (
    <BlankSlate
      icon="route"
      title={t('trips.emptyTitle')}
      text={t('trips.emptyText')}
      action={{ label: t('common.toCalculator'), onPress: () => goToTab('Calculator') }}
    />
  );
}
