import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/design/Amount';
import { AppText } from '@/components/design/AppText';
import { ListPanel } from '@/components/design/Panel';
import { Split } from '@/components/design/Split';
import { Stack } from '@/components/design/Stack';
import { EntryRow } from '@/components/ui/common/EntryRow';
import { Statistic } from '@/components/ui/common/Statistic';
import { SPACE } from '@/constants/spacing';
import { useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { scopeName } from '@/lib/i18n/report-words';
import type { Summary } from '@/lib/trips/report';

export function SummaryCard({ summary }: { summary: Summary }): ReactNode {
  const filter = useAppState((state) => state.filter);
  const words = useWords();
  const { t, quantity } = words;

  return (
    <ListPanel>
      <Stack gap="xs" accessible style={styles.part}>
        <AppText variant="supporting" tone="secondary" align="center">
          {t('trips.total')}
        </AppText>
        <Amount pesos={summary.standardArs} variant="amount" align="center" testID="report-total" />
        <AppText variant="caption" tone="secondary" align="center">
          {scopeName(filter, words) || t('report.allTrips')}
        </AppText>
      </Stack>
      <View style={styles.part}>
        <Split>
          <Statistic name={t('report.trips')} value={quantity(summary.tripCount)} />
          <Statistic name={t('estimate.billableDays')} value={quantity(summary.billableDays)} />
        </Split>
      </View>
      <EntryRow title={t('ranges.economy')} amountArs={summary.economyArs} />
      <EntryRow title={t('ranges.extended')} amountArs={summary.extendedArs} />
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: SPACE.lg },
});
