import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { REGION_MARKS } from '@/constants/palette';
import { usePalette } from '@/hooks/use-appearance';
import type { Region } from '@/lib/rates/provinces';
import { tokenStyle } from './token-style';

export interface MeterProps {
  /** From 0 to 1. */
  proportion: number;
  region?: Region;
}

/** A bar that pictures the amount written beside it. */
export function Meter({ proportion, region }: MeterProps): ReactNode {
  const { divider, accent } = usePalette();
  const backgroundColor = region ? REGION_MARKS[region] : accent;
  return (
    <View aria-hidden style={[styles.bar, tokenStyle('backgroundColor', divider)]}>
      <View style={[styles.bar, { backgroundColor, width: `${(proportion || 0) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', height: 6, borderRadius: 3 },
});
