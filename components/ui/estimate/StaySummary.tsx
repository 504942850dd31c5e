import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/design/AppText';
import { ListPanel } from '@/components/design/Panel';
import { Split } from '@/components/design/Split';
import { Notice } from '@/components/ui/common/Notice';
import { Statistic } from '@/components/ui/common/Statistic';
import { SPACE } from '@/constants/spacing';
import { useWords } from '@/hooks/use-words';
import { formatDuration } from '@/lib/i18n/format';
import { noAllowanceMessage, splitOfStay } from '@/lib/i18n/trip-words';
import type { Quote } from '@/lib/trips/trip';

/** How long the trip lasts, and how that splits into days. */
export function StaySummary({ quote }: { quote: Quote }): ReactNode {
  const words = useWords();
  const { t, quantity } = words;
  const noAllowance = noAllowanceMessage(quote, words);

  return (
    <>
      <ListPanel>
        <View style={styles.row}>
          <Split>
            <Statistic
              name={t('estimate.duration')}
              value={formatDuration(quote.durationMinutes)}
              testID="duration"
            />
            <Statistic
              name={t('estimate.billableDays')}
              value={quantity(quote.billableDays)}
              testID="billable-days"
            />
          </Split>
        </View>
        {!noAllowance && (
          <AppText variant="caption" tone="secondary" align="center" style={styles.row}>
            {splitOfStay(quote, words)}
          </AppText>
        )}
      </ListPanel>
      {noAllowance && <Notice tone="warning" text={noAllowance} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
});
