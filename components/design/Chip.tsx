import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/spacing';
import { usePalette } from '@/hooks/use-appearance';
import { AppText } from './AppText';
import type { IconName } from './icons';
import { LineIcon } from './LineIcon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  isActive?: boolean;
  icon?: IconName;
  'aria-label'?: string;
  testID?: string;
}

export function Chip({ label, isActive, icon, ...rest }: Props): ReactNode {
  const backgroundColor = usePalette()[isActive ? 'accentTint' : 'inset'];
  const tone = isActive ? 'accent' : 'text';
  return (
    <Touchable style={styles.target} {...rest}>
      <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
        <AppText variant={isActive ? 'label' : 'supporting'} tone={tone}>
          {label}
        </AppText>
        {icon && <LineIcon name={icon} tone={tone} size={16} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', borderRadius: RADIUS.feature },
  pill: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: 20 },
});
