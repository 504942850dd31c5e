import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPesos } from '@/lib/i18n/format';
import { AppText, type AppTextProps } from './AppText';

interface Props extends Pick<AppTextProps, 'variant' | 'tone' | 'align' | 'testID'> {
  pesos: number;
}

/** From here on, the largest type would not fit a narrow phone. */
const LONG_AMOUNT = 100_000_000;

/** An amount in tabular figures. It keeps its width; the text beside it wraps. */
export function Amount({ pesos, variant = 'strong', ...rest }: Props): ReactNode {
  const isTooLong = variant === 'amount' && pesos >= LONG_AMOUNT;
  return (
    <AppText variant={isTooLong ? 'headline' : variant} style={styles.amount} {...rest}>
      {formatPesos(pesos)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
