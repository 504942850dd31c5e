import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, WIDTH } from '@/constants/spacing';
import { useAppearance } from '@/hooks/use-appearance';

interface Props extends ViewProps {
  /** At a desk, makes room for two columns. */
  isWide?: boolean;
}

/** Keeps content off the edges and at a readable width. */
export function Gutter({ isWide, style, ...rest }: Props): ReactNode {
  return <View style={[useGutter({ isWide }), style]} {...rest} />;
}

/** The same as a style, for a list's content. */
export function useGutter({ isWide }: Props): StyleProp<ViewStyle> {
  const { isDesk } = useAppearance();
  return [styles.gutter, isDesk && styles.desk, isDesk && isWide && styles.wide];
}

const styles = StyleSheet.create({
  gutter: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDTH.column,
    paddingHorizontal: SPACE.lg,
  },
  desk: { paddingHorizontal: SPACE.xxl },
  wide: { maxWidth: WIDTH.twoColumns },
});
