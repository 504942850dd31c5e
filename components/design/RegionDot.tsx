import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { REGION_MARKS } from '@/constants/palette';
import type { Region } from '@/lib/rates/provinces';

export function RegionDot({ region }: { region: Region }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: REGION_MARKS[region] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
});
