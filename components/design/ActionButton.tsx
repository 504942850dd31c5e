import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/palette';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/spacing';
import { usePalette } from '@/hooks/use-appearance';
import { AppText } from './AppText';
import type { IconName } from './icons';
import { LineIcon } from './LineIcon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  look?: 'primary' | 'tinted' | 'neutral' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
}

const LOOKS = {
  primary: { fill: 'accentFill', tone: 'onFill' },
  tinted: { fill: 'accentTint', tone: 'accent' },
  neutral: { fill: 'inset', tone: 'text' },
  danger: { fill: 'dangerFill', tone: 'onFill' },
  disabled: { fill: 'inset', tone: 'secondary' },
} satisfies Record<string, { fill: Tone; tone: Tone }>;

export function ActionButton({ label, look = 'primary', icon, ...rest }: Props): ReactNode {
  const { fill, tone } = LOOKS[rest.disabled ? 'disabled' : look];
  const backgroundColor = usePalette()[fill];
  return (
    <Touchable style={[styles.button, { backgroundColor }]} {...rest}>
      {icon && <LineIcon name={icon} tone={tone} size={20} />}
      <AppText variant="strong" tone={tone} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
