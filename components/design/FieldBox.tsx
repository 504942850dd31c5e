import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/spacing';
import { usePalette } from '@/hooks/use-appearance';
import { Row } from './Stack';

interface Props {
  children: ReactNode;
  isInvalid?: boolean;
  isFocused?: boolean;
}

/** The bordered box of every field, typed or picked. */
export function FieldBox({ children, isInvalid, isFocused }: Props): ReactNode {
  const palette = usePalette();
  const color = palette[isInvalid ? 'danger' : isFocused ? 'accent' : 'border'];
  const colors = { backgroundColor: palette.card, borderColor: color, outlineColor: color };
  return (
    <Row gap="sm" style={[styles.box, colors, isFocused && styles.focused]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
});
