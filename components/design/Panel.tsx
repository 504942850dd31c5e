import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/spacing';
import { usePalette } from '@/hooks/use-appearance';

interface Props extends ViewProps {
  fill?: Tone;
}

/** A quiet card. */
export function Panel({ fill = 'card', style, ...rest }: Props): ReactNode {
  const backgroundColor = usePalette()[fill];
  return <View style={[styles.panel, { backgroundColor }, style]} {...rest} />;
}

/** A card of rows, with a line between each two. */
export function ListPanel({ children, ...rest }: Props): ReactNode {
  const borderColor = usePalette().divider;
  return (
    <Panel style={styles.list} {...rest}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && [styles.divided, { borderColor }]}>{row}</View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.lg, borderRadius: RADIUS.control },
  list: { paddingVertical: SPACE.xs },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});
