import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import { SPACE, type Space } from '@/constants/spacing';
import { tokenStyle } from './token-style';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexAlignType;
  /** Takes the room that its neighbours leave. */
  fills?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'md', align, fills, style, ...rest }: Props): ReactNode {
  const layout = [
    tokenStyle('rowGap', SPACE[gap]),
    tokenStyle('columnGap', SPACE[gap]),
    tokenStyle('alignItems', align),
  ];
  return <View style={[layout, fills && styles.fills, style]} {...rest} />;
}

/** Children side by side. With `wraps`, those that do not fit go on to the next line. */
export function Row({
  wraps,
  align = 'center',
  style,
  ...rest
}: Props & { wraps?: boolean }): ReactNode {
  return <Stack align={align} style={[styles.row, wraps && styles.wraps, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
});
