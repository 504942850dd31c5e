import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-appearance';
import { usePageFocus } from '@/hooks/use-keyboard-focus';
import { TitleBar, type TitleBarProps } from './TitleBar';

export interface PageFrameProps extends TitleBarProps {
  children: ReactNode;
}

/** A title bar over content that stays clear of the keyboard. Most screens use `Page`, which also scrolls. */
export function PageFrame({ children, ...titleBar }: PageFrameProps): ReactNode {
  const backgroundColor = usePalette().page;
  const focusRef = usePageFocus(titleBar.title);

  return (
    <View ref={focusRef} role="main" style={[styles.fill, { backgroundColor }]}>
      {/* Android draws edge to edge and no longer resizes for the keyboard, so it pads as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <TitleBar {...titleBar} />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
