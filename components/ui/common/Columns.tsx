import { Children, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACE } from '@/constants/spacing';
import { useAppearance } from '@/hooks/use-appearance';

/** Each child is a column at a desk, and a part of the one column elsewhere. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { isDesk } = useAppearance();
  return (
    <View style={[styles.columns, isDesk && styles.deskColumns]}>
      {Children.map(
        children,
        (child) => child && <View style={isDesk && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: SPACE.xl },
  deskColumns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xxl },
  column: {
    flex: 1,
    // A short column stays in view beside a long one.
    ...Platform.select<ViewStyle>({ web: { position: 'sticky', top: SPACE.sm } }),
  },
});
