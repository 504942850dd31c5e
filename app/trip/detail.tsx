import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/components/design/ActionButton';
import { Split } from '@/components/design/Split';
import { BlankSlate } from '@/components/ui/common/BlankSlate';
import { Loading } from '@/components/ui/common/Loading';
import { MenuRow } from '@/components/ui/common/MenuRow';
import { Page } from '@/components/ui/common/Page';
import { StorageNotices } from '@/components/ui/common/StorageNotices';
import { EstimatePage } from '@/components/ui/estimate/EstimatePage';
import { RecalculateBanner } from '@/components/ui/estimate/RecalculateBanner';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useDiscardQuestion } from '@/hooks/use-discard-guard';
import { useGoToTab } from '@/hooks/use-go-to-tab';
import { useTripCommands } from '@/hooks/use-trip-commands';
import { useWords } from '@/hooks/use-words';
import type { Trip } from '@/lib/trips/trip';
import type { PageProps } from '../routes';

export function TripDetailScreen({ route }: PageProps<'TripDetail'>): ReactNode {
  const saved = useAppState((state) => state.trips.find(({ id }) => id === route.params?.id));
  // A trip deleted from here stays in view while the page is on its way out.
  const [leaving, setLeaving] = useState<Trip>();
  const { askAndRemove } = useTripCommands();
  const goToTab = useGoToTab();

  async function remove(trip: Trip): Promise<void> {
    setLeaving(trip);
    if (await askAndRemove([trip])) goToTab('Trips');
    else setLeaving(undefined);
  }

  const shown = saved ?? leaving;
  return shown ? <TripDetail trip={shown} onDelete={() => remove(shown)} /> : <MissingTrip />;
}

function TripDetail({ trip, onDelete }: { trip: Trip; onDelete(): void }): ReactNode {
  const draft = useAppState((state) => state.draft);
  const askToDiscard = useDiscardQuestion();
  const { startEdit, startRepeat } = useActions();
  const goToTab = useGoToTab();
  const { t } = useWords();
  const hasUnsavedWork = draft.setAside && draft.isTouched;

  async function openInCalculator(start: (trip: Trip) => void): Promise<void> {
    if (hasUnsavedWork && !(await askToDiscard('calculator'))) return;
    start(trip);
    goToTab('Calculator');
  }

  /** An edit of this trip that is under way is resumed. */
  function edit(): void {
    if (hasUnsavedWork && draft.editing?.id === trip.id) goToTab('Calculator');
    else void openInCalculator(startEdit);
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
          onPress={onDelete}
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
          <ActionButton icon="edit" label={t('common.edit')} onPress={edit} testID="edit" />
        </Split>
      }
    >
      <RecalculateBanner trip={trip} />
    </EstimatePage>
  );
}

function MissingTrip(): ReactNode {
  const condition = useAppState((state) => state.tripsCondition);
  const goToTab = useGoToTab();
  const { t } = useWords();

  return (
    <Page title={t('detail.title')}>
      <StorageNotices />
      {condition === 'loading' && <Loading />}
      {(condition === 'sound' || condition === 'damaged') && (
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
