import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/design/ActionButton';
import { Split } from '@/components/design/Split';
import { BlankSlate } from '@/components/ui/common/BlankSlate';
import { Loading } from '@/components/ui/common/Loading';
import { MenuRow } from '@/components/ui/common/MenuRow';
import { Page } from '@/components/ui/common/Page';
import { EstimatePage } from '@/components/ui/estimate/EstimatePage';
import { RecalculateBanner } from '@/components/ui/estimate/RecalculateBanner';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useGoToTab } from '@/hooks/use-go-to-tab';
import { useTripCommands } from '@/hooks/use-trip-commands';
import { useWords } from '@/hooks/use-words';
import type { Trip } from '@/lib/trips/trip';
import type { RootRoutes } from '../routes';

export function TripDetailScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'TripDetail'>): ReactNode {
  const trip = useAppState((state) => state.trips.find(({ id }) => id === route.params?.id));
  return trip ? <TripDetail trip={trip} /> : <MissingTrip />;
}

function TripDetail({ trip }: { trip: Trip }): ReactNode {
  const { startEdit, startRepeat } = useActions();
  const { askAndRemove } = useTripCommands();
  const goToTab = useGoToTab();
  const { t } = useWords();

  function openInCalculator(start: (trip: Trip) => void): void {
    start(trip);
    goToTab('Calculator');
  }

  async function remove(): Promise<void> {
    if (await askAndRemove([trip])) goToTab('Trips');
  }

  return (
    <EstimatePage
      title={t('detail.title')}
      quote={trip}
      moreActions={
        <MenuRow
          icon="delete"
          title={t('detail.delete')}
          isDestructive
          onPress={remove}
          testID="delete"
        />
      }
      footer={
        <Split>
          <ActionButton
            look="tinted"
            icon="repeat"
            label={t('detail.repeat')}
            onPress={() => openInCalculator(startRepeat)}
            testID="repeat"
          />
          <ActionButton
            icon="edit"
            label={t('common.edit')}
            onPress={() => openInCalculator(startEdit)}
            testID="edit"
          />
        </Split>
      }
    >
      <RecalculateBanner trip={trip} />
    </EstimatePage>
  );
}

function MissingTrip(): ReactNode {
  const isLoading = useAppState((state) => state.tripsCondition === 'loading');
  const goToTab = useGoToTab();
  const { t } = useWords();

  return (
    <Page title={t('detail.title')}>
      {isLoading ? (
        <Loading />
      ) : (
        <BlankSlate
          icon="route"
          title={t('detail.goneTitle')}
          text={t('detail.goneText')}
          action={{ label: t('detail.toTrips'), onPress: () => goToTab('Trips') }}
        />
      )}
    </Page>
  );
}
