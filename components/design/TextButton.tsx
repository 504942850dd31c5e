import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/palette';
import { SPACE } from '@/constants/spacing';
import { AppText } from './AppText';
import type { IconName } from './icons';
import { LineIcon } from './LineIcon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  tone?: Tone;
  /** `false` keeps a press that a surrounding view tries to take over. */
  cancelable?: boolean;
  testID?: string;
}

export function TextButton({ label, icon, tone = 'accent', ...rest }: Props): ReactNode {
  return (
    <Touchable style={styles.button} {...rest}>
      {icon && <LineIcon name={icon} tone={tone} size={18} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    maxWidth: '100%',
  },
});
