import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/spacing';
import { IconDisc, type IconDiscProps } from './IconDisc';
import type { IconName } from './icons';
import { LineIcon } from './LineIcon';
import { tooltip } from './tooltip';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Spoken by screen readers, and shown under a mouse pointer. */
  label: string;
  onPress(): void;
  /** `plain` has no disc. */
  tone?: IconDiscProps['tone'] | 'plain';
  ignoresSecondTap?: boolean;
  tabIndex?: -1;
  testID?: string;
}

export function RoundButton({ icon, label, tone, ...rest }: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} {...tooltip(label)} {...rest}>
      {tone === 'plain' ? (
        <LineIcon name={icon} tone="secondary" size={20} />
      ) : (
        <IconDisc icon={icon} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.round },
});
