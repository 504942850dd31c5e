import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { RoundButton } from '@/components/design/RoundButton';
import { Gutter } from '@/components/ui/common/Gutter';
import { PageFrame } from '@/components/ui/common/PageFrame';
import { ListNotices } from '@/components/ui/trips/ListNotices';
import { ShownTotal } from '@/components/ui/trips/ShownTotal';
import { BulkMenu, ExportMenu } from '@/components/ui/trips/ShownTripsMenus';
import { TripFilters } from '@/components/ui/trips/TripFilters';
import { TripList } from '@/components/ui/trips/TripList';
import { useAppState } from '@/hooks/use-app-state';
import { useAppearance } from '@/hooks/use-appearance';
import { useShownTrips } from '@/hooks/use-shown-trips';
import { useWords } from '@/hooks/use-words';

export function TripsScreen(): ReactNode {
  const trips = useShownTrips();
  // Typing shows in the box and in the total at once; the cards follow without holding it up.
  const listed = useDeferredValue(trips);
  const hasSaved = useAppState((state) => state.trips.length > 0);
  const { isNarrow, hasLargeText } = useAppearance();
  const navigation = useNavigation();
  const { t } = useWords();

  const actions = trips.length > 0 && (
    <>
      <RoundButton
        icon="report"
        label={t('report.title')}
        onPress={() => navigation.navigate('Report')}
        testID="report"
      />
      <ExportMenu trips={trips} testID="export" />
      <BulkMenu trips={trips} />
    </>
  );

  // Enlarged filters would leave no room for the list, so they scroll with it. The total never does.
  const header = (
    <>
      {hasSaved && hasLargeText && <TripFilters />}
      <ListNotices isEmpty={trips.length === 0} />
    </>
  );

  return (
    <PageFrame
      isTab
      isWide
      title={t(isNarrow || hasLargeText ? 'report.trips' : 'tabs.Trips')}
      actions={actions}
    >
      {hasSaved && (
        <Gutter isWide>
          {!hasLargeText && <TripFilters />}
          <ShownTotal trips={trips} />
        </Gutter>
      )}
      <TripList trips={listed} header={header} />
    </PageFrame>
  );
}
