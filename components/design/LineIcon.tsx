import { createElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/use-appearance';
import { ICONS, type IconName } from './icons';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Always decoration: the control around it carries the name. */
export function LineIcon({ name, tone = 'text', size = 22 }: Props): ReactNode {
  const color = usePalette()[tone];
  return createElement(ICONS[name](), { 'aria-hidden': true, size, color, style: styles.icon });
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
