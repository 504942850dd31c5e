import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '@/constants/spacing';
import { usePalette } from '@/hooks/use-appearance';
import type { IconName } from './icons';
import { LineIcon } from './LineIcon';

export interface IconDiscProps {
  icon: IconName;
  tone?: 'accent' | 'danger' | 'onFill';
  size?: number;
}

export function IconDisc({ icon, tone = 'accent', size = TOUCH_TARGET }: IconDiscProps): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.disc, { backgroundColor, width: size, height: size }]}>
      <LineIcon name={icon} tone={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
