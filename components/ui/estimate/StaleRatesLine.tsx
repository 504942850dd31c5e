import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/design/AppText';
import { LineIcon } from '@/components/design/LineIcon';
import { RoundButton } from '@/components/design/RoundButton';
import { Row } from '@/components/design/Stack';
import { Touchable } from '@/components/design/Touchable';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useFeedback } from '@/hooks/use-feedback';
import { useWords } from '@/hooks/use-words';
import { dateOf } from '@/lib/allowance/wall-time';
import { staleTablesOf } from '@/lib/trips/rate-age';
import type { Quote } from '@/lib/trips/trip';

/** One quiet line about old rates. It leads to Company rates, and can be dismissed for that table. */
export function StaleRatesLine({ quote }: { quote: Quote }): ReactNode {
  const dismissed = useAppState((state) => state.settings.dismissedTables);
  const { setPreferences } = useActions();
  const { attempt } = useFeedback();
  const navigation = useNavigation();
  const { t } = useWords();

  const stale = staleTablesOf(quote).filter((table) => !dismissed.includes(table));
  if (stale.length === 0) return null;
  const dismiss = (): Promise<void> =>
    setPreferences({ dismissedTables: [...dismissed, ...stale] });

  return (
    <Row gap="sm">
      <LineIcon name="clock" tone="secondary" size={16} />
      <Touchable
        style={styles.link}
        onPress={() => navigation.navigate('CompanyRates', { covering: dateOf(quote.departureAt) })}
        testID="stale-rates"
      >
        <AppText variant="caption" tone="secondary">
          {t('result.stale')}{' '}
          <AppText variant="caption" tone="accent">
            {t('result.updateRates')}
          </AppText>
        </AppText>
      </Touchable>
      <RoundButton
        icon="close"
        tone="plain"
        label={t('common.dismiss')}
        onPress={() => attempt('settings', dismiss)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1 },
});
