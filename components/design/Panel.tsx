import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/spacing';
import { usePalette } from '@/hooks/use-appearance';
import { tokenStyle } from './token-style';

interface Props extends ViewProps {
  fill?: Tone;
}

/** A quiet card. */
export function Panel({ fill = 'card', style, ...rest }: Props): ReactNode {
  const background = tokenStyle('backgroundColor', usePalette()[fill]);
  return <View style={[styles.panel, background, style]} {...rest} />;
}

/** A card of rows, with a line between each two. */
export function ListPanel({ children, ...rest }: Props): ReactNode {
  const divided = [styles.divided, tokenStyle('borderTopColor', usePalette().divider)];
  return (
    <Panel style={styles.list} {...rest}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && divided}>{row}</View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.lg, borderRadius: RADIUS.control },
  list: { paddingVertical: SPACE.xs },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});
