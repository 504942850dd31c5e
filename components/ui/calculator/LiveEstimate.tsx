import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/design/AppText';
import { IconDisc } from '@/components/design/IconDisc';
import { Panel } from '@/components/design/Panel';
import { Stack } from '@/components/design/Stack';
import { EntryRow } from '@/components/ui/common/EntryRow';
import { EstimateHeader } from '@/components/ui/estimate/EstimateHeader';
import { StaySummary } from '@/components/ui/estimate/StaySummary';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppState } from '@/hooks/use-app-state';
import { useAppearance } from '@/hooks/use-appearance';
import { useDraftQuote } from '@/hooks/use-draft-quote';
import { useWords } from '@/hooks/use-words';
import { dotted, formatDuration, formatPesos } from '@/lib/i18n/format';
import { noAllowanceMessage } from '@/lib/i18n/trip-words';
import { unsettledParts } from '@/lib/input/plan-from-form';
import { hasBegun } from '@/lib/input/trip-form';
import type { Quote } from '@/lib/trips/trip';

/** The duration and the Standard total as soon as the inputs are valid, and until then what they lack. */
export function LiveEstimate(): ReactNode {
  const quote = useDraftQuote();
  // Behind Result it would announce every change a second time.
  if (!useIsFocused()) return null;
  return (
    <View role="status" testID="live-estimate">
      {quote ? <Preview quote={quote} /> : <Waiting />}
    </View>
  );
}

function Preview({ quote }: { quote: Quote }): ReactNode {
  const { isDesk } = useAppearance();
  const words = useWords();
  const duration = formatDuration(quote.durationMinutes);
  const days = dotted(
    words.t('counts.days', { count: quote.billableDays }),
    words.t('ranges.standard'),
  );
  useAnnouncement(dotted(duration, days, formatPesos(quote.standardArs)));

  if (isDesk) {
    return (
      <Stack>
        <EstimateHeader quote={quote} />
        <StaySummary quote={quote} />
      </Stack>
    );
  }
  return (
    <Panel fill="accentTint" style={styles.callout}>
      <EntryRow
        isStressed
        title={duration}
        note={noAllowanceMessage(quote, words) ?? days}
        amountArs={quote.standardArs}
      />
    </Panel>
  );
}

function Waiting(): ReactNode {
  const form = useAppState((state) => state.draft.form);
  const { isDesk, hasLargeText } = useAppearance();
  const { t } = useWords();

  const fields = unsettledParts(form).map((part) => t(`calculator.parts.${part}`));
  const isBlank = !hasBegun(form);
  const hint = (
    <AppText variant={isDesk ? 'supporting' : 'caption'} tone="secondary" align="center">
      {isBlank ? t('calculator.waiting') : t('calculator.pending', { fields: fields.join(', ') })}
    </AppText>
  );

  if (!isDesk) return hasLargeText && isBlank ? null : hint;
  return (
    <Panel style={styles.placeholder}>
      <IconDisc icon="calculator" size={64} />
      <AppText variant="cardTitle" align="center">
        {t('calculator.waitingTitle')}
      </AppText>
      {hint}
    </Panel>
  );
}

const styles = StyleSheet.create({
  callout: { paddingVertical: 0 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    minHeight: 300,
    paddingHorizontal: SPACE.xxl,
    borderRadius: RADIUS.feature,
  },
});
