import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/constants/spacing';
import { groupKeys } from './group-keys';
import { isSecondTap } from './second-tap';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that the first half of a double tap can bring under the finger. */
  ignoresSecondTap?: boolean;
}

/** The base of everything that can be pressed: big enough for a thumb, and it shows the press. */
export function Touchable({
  role = 'button',
  style,
  ignoresSecondTap,
  onPress,
  ...rest
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      onPress={(event) => {
        if (!(isSecondTap(event) && ignoresSecondTap)) onPress?.(event);
      }}
      {...groupKeys(role)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.6 },
});
