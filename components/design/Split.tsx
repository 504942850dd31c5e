import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Space } from '@/constants/spacing';
import { useAppearance } from '@/hooks/use-appearance';
import { Row, Stack } from './Stack';
import { tokenStyle } from './token-style';

interface Props {
  children: ReactNode;
  /** Each child's share of the width; 0 keeps its own width. Equal by default. */
  shares?: number[];
  align?: 'center' | 'flex-start';
  gap?: Space;
}

/** Children that share a line, or go one under another when the user has enlarged the text. */
export function Split({ children, shares, align = 'flex-start', gap = 'md' }: Props): ReactNode {
  const { hasLargeText } = useAppearance();
  if (hasLargeText) return <Stack gap="sm">{children}</Stack>;

  return (
    <Row gap={gap} align={align}>
      {Children.map(children, (child, index) => (
        <View style={tokenStyle('flex', (shares?.[index] ?? 1) || undefined)}>{child}</View>
      ))}
    </Row>
  );
}
