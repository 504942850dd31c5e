import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { REGION_GRADIENTS } from '@/constants/palette';
import type { Region } from '@/lib/rates/provinces';

interface Props extends ViewProps {
  region: Region;
}

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function RegionGradient({ region, style, ...rest }: Props): ReactNode {
  const colors = REGION_GRADIENTS[region];
  return (
    <LinearGradient
      colors={colors}
      style={[{ backgroundColor: colors[0] }, style]}
      {...DIAGONAL}
      {...rest}
    />
  );
}
