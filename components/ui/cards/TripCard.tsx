import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/design/Amount';
import { AppText } from '@/components/design/AppText';
import { RegionGradient } from '@/components/design/RegionGradient';
import { Row, Stack } from '@/components/design/Stack';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useWords } from '@/hooks/use-words';
import { dateRange } from '@/lib/i18n/calendar-words';
import { dotted, formatDuration } from '@/lib/i18n/format';
import { routeName } from '@/lib/i18n/trip-words';
import { PROVINCES } from '@/lib/rates/provinces';
import type { Trip } from '@/lib/trips/trip';

interface Props {
  trip: Trip;
  /** Keeps the top right corner free for a button. */
  hasCornerButton: boolean;
}

export function TripCard({ trip, hasCornerButton }: Props): ReactNode {
  const { language } = useWords();
  const route = routeName(trip);

  return (
    <RegionGradient region={PROVINCES[trip.provinceCode].region} style={styles.card}>
      <Stack gap="none" style={hasCornerButton && styles.besideButton}>
        <AppText variant="cardTitle" tone="onFill">
          {trip.label || route}
        </AppText>
        <AppText variant="supporting" tone="onFill">
          {dotted(trip.label && route, formatDuration(trip.durationMinutes))}
        </AppText>
      </Stack>
      <Row wraps gap="xs" align="baseline" style={styles.foot}>
        <AppText variant="supporting" tone="onFill">
          {dateRange(trip, language)}
        </AppText>
        <Amount pesos={trip.standardArs} variant="cardTitle" tone="onFill" />
      </Row>
    </RegionGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.feature,
  },
  besideButton: { paddingRight: TOUCH_TARGET },
  foot: { justifyContent: 'space-between' },
});
