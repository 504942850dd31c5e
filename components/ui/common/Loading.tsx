import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/spacing';
import { usePalette } from '@/hooks/use-appearance';
import { useWords } from '@/hooks/use-words';

export function Loading(): ReactNode {
  const { accent } = usePalette();
  const { t } = useWords();
  return (
    <ActivityIndicator
      size="large"
      color={accent}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACE.xxl },
});
