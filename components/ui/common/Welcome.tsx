import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/design/ActionButton';
import { AppText } from '@/components/design/AppText';
import { IconDisc } from '@/components/design/IconDisc';
import { Stack } from '@/components/design/Stack';
import { SPACE } from '@/constants/spacing';
import { useWords } from '@/hooks/use-words';
import { LegalNotices } from './LegalNotices';

export function Welcome({ onAccept }: { onAccept(): void }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { t } = useWords();

  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.column}>
        <Stack align="center">
          <IconDisc icon="route" size={96} />
          <AppText variant="headline" heading={1} align="center">
            {t('disclaimer.title')}
          </AppText>
          <AppText tone="secondary" align="center">
            {t('disclaimer.lead')}
          </AppText>
        </Stack>
        <LegalNotices />
      </ScrollView>
      <View style={styles.column}>
        <ActionButton
          label={t('disclaimer.accept')}
          onPress={onAccept}
          testID="disclaimer-accept"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  scroller: { flexGrow: 0 },
  column: { alignSelf: 'center', gap: SPACE.xl, width: '100%', maxWidth: 520, padding: SPACE.lg },
});
