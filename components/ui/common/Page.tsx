import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/spacing';
import { useAppearance, usePalette } from '@/hooks/use-appearance';
import { useCrampedByKeyboard } from '@/hooks/use-cramped-by-keyboard';
import { Gutter } from './Gutter';
import { PageFrame, type PageFrameProps } from './PageFrame';

interface Props extends PageFrameProps {
  /** The main actions, which stay in reach at the bottom. */
  footer?: ReactNode;
  /** For a page with nothing to press, so that the keyboard can scroll it. */
  isPlainText?: boolean;
}

export function Page({ children, footer, isPlainText, ...frame }: Props): ReactNode {
  const { isDesk } = useAppearance();
  const borderColor = usePalette().divider;
  const isCramped = useCrampedByKeyboard();
  const insets = useSafeAreaInsets();
  // Under a phone's tab, the tab bar is what keeps clear of the home bar.
  const clearance = { paddingBottom: frame.isTab && !isDesk ? 0 : insets.bottom };

  return (
    <PageFrame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={isPlainText ? 0 : undefined}
        contentContainerStyle={!footer && clearance}
      >
        <Gutter isWide={frame.isWide} style={styles.content}>
          {children}
        </Gutter>
      </ScrollView>
      {footer && !isCramped && (
        <View style={[styles.footer, clearance, { borderColor }]}>
          <Gutter isWide={frame.isWide}>
            <View style={[styles.actions, isDesk && styles.deskActions]}>{footer}</View>
          </Gutter>
        </View>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xxl },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  actions: { paddingVertical: SPACE.md },
  deskActions: { alignSelf: 'flex-end', width: 400 },
});
