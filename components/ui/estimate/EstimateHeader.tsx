import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/design/Amount';
import { AppText } from '@/components/design/AppText';
import { RegionGradient } from '@/components/design/RegionGradient';
import { Row, Stack } from '@/components/design/Stack';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useWords } from '@/hooks/use-words';
import { dotted, formatMoment } from '@/lib/i18n/format';
import { routeName } from '@/lib/i18n/trip-words';
import { PROVINCES } from '@/lib/rates/provinces';
import type { Quote } from '@/lib/trips/trip';

export function EstimateHeader({ quote }: { quote: Quote }): ReactNode {
  const { t } = useWords();
  const white = { tone: 'onFill', align: 'center' } as const;

  return (
    <RegionGradient region={PROVINCES[quote.provinceCode].region} accessible style={styles.header}>
      <Stack gap="none">
        <AppText variant="cardTitle" {...white}>
          {routeName(quote)}
        </AppText>
        {quote.label ? (
          <AppText variant="supporting" {...white}>
            {quote.label}
          </AppText>
        ) : null}
      </Stack>
      <Stack gap="none">
        <Amount pesos={quote.standardArs} variant="amount" {...white} />
        <AppText variant="caption" {...white}>
          {dotted(t('estimate.suggested'), t('ranges.standard'))}
        </AppText>
      </Stack>
      <Row wraps gap="xs" style={styles.moments}>
        <AppText variant="supporting" {...white}>
          {formatMoment(quote.departureAt)}
        </AppText>
        <AppText variant="supporting" {...white}>
          → {formatMoment(quote.returnAt)}
        </AppText>
      </Row>
    </RegionGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xl,
    borderRadius: RADIUS.feature,
  },
  moments: { justifyContent: 'center' },
});
