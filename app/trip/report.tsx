import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import { Deferred } from '@/components/design/Deferred';
import { Stack } from '@/components/design/Stack';
import { Columns } from '@/components/ui/common/Columns';
import { Page } from '@/components/ui/common/Page';
import { Ranking } from '@/components/ui/report/Ranking';
import { SummaryCard } from '@/components/ui/report/SummaryCard';
import { NothingShown } from '@/components/ui/trips/NothingShown';
import { ExportMenu } from '@/components/ui/trips/ShownTripsMenus';
import { useActions } from '@/hooks/use-app-state';
import { useGoToTab } from '@/hooks/use-go-to-tab';
import { useShownTrips } from '@/hooks/use-shown-trips';
import { useWords } from '@/hooks/use-words';
import type { TripFilter } from '@/lib/trips/filter';
import { summarise, type Grouping } from '@/lib/trips/report';

export function ReportScreen(): ReactNode {
  const trips = useShownTrips();
  const { refineFilter } = useActions();
  const goToTab = useGoToTab();
  const { t } = useWords();

  function showTrips(filter: TripFilter): void {
    refineFilter(filter);
    goToTab('Trips');
  }

  const ranking = (grouping: Grouping): ReactNode => (
    <Deferred>
      <Ranking trips={trips} grouping={grouping} onChoose={showTrips} />
    </Deferred>
  );

  if (trips.length === 0) {
    return (
      <Page title={t('report.title')}>
        <NothingShown />
      </Page>
    );
  }
  return (
    <Page
      isWide
      title={t('report.title')}
      actions={<ExportMenu trips={trips} testID="report-export" />}
    >
      <Columns>
        <Stack gap="xl">
          <SummaryCard summary={summarise(trips)} />
          {ranking('month')}
        </Stack>
        <Stack gap="xl">
          {ranking('label')}
          {ranking('province')}
        </Stack>
      </Columns>
      <AppText variant="caption" tone="secondary">
        {t('disclaimer.footnote')}
      </AppText>
    </Page>
  );
}
