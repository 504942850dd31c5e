import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/design/AppText';
import type { IconName } from '@/components/design/icons';
import { LineIcon } from '@/components/design/LineIcon';
import { Stack } from '@/components/design/Stack';
import { Touchable } from '@/components/design/Touchable';
import type { Tone } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useAppearance, usePalette } from '@/hooks/use-appearance';

export interface MenuRowProps {
  title: string;
  /** The current value, or a hint. */
  text?: string;
  icon?: IconName;
  onPress(): void;
  isDestructive?: boolean;
  /** Makes the row a radio button, with a tick in place of the chevron. */
  isChecked?: boolean;
  /** Makes the row open and close what follows it. */
  isExpanded?: boolean;
  fill?: Tone;
  testID?: string;
}

export function MenuRow(props: MenuRowProps): ReactNode {
  const { title, text, icon, isDestructive, isChecked, isExpanded, fill = 'card', ...rest } = props;
  const { hasLargeText } = useAppearance();
  const backgroundColor = usePalette()[fill];
  const tone = isDestructive ? 'danger' : 'text';
  const mark = markOf(props);

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      style={[styles.row, { backgroundColor }]}
      {...rest}
    >
      {icon && !hasLargeText && <LineIcon name={icon} tone={tone} />}
      <Stack gap="none" fills>
        <AppText tone={tone}>{title}</AppText>
        {text && (
          <AppText variant="caption" tone="secondary">
            {text}
          </AppText>
        )}
      </Stack>
      <View style={styles.mark}>
        {mark && <LineIcon name={mark} tone={isChecked ? 'accent' : 'secondary'} size={20} />}
      </View>
    </Touchable>
  );
}

function markOf({ isChecked, isExpanded, isDestructive }: MenuRowProps): IconName | undefined {
  if (isChecked !== undefined) return isChecked ? 'check' : undefined;
  if (isExpanded !== undefined) return isExpanded ? 'collapse' : 'expand';
  return isDestructive ? undefined : 'forward';
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
  },
  mark: { width: 20 },
});
