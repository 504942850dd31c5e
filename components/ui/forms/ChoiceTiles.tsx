import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/design/AppText';
import { LineIcon } from '@/components/design/LineIcon';
import { Row } from '@/components/design/Stack';
import { Touchable } from '@/components/design/Touchable';
import type { ChoiceProps } from '@/components/ui/common/TickList';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useServices } from '@/hooks/use-app-state';
import { useAppearance, usePalette } from '@/hooks/use-appearance';

/** One choice among a few, two tiles to a row. */
export function ChoiceTiles<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { hasLargeText } = useAppearance();
  const { accentFill, card, border } = usePalette();
  const { feel } = useServices();

  return (
    <Row wraps gap="sm" align="stretch" role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        const tone = isChosen ? 'onFill' : 'text';
        const colors = isChosen
          ? { backgroundColor: accentFill, borderColor: accentFill }
          : { backgroundColor: card, borderColor: border };
        return (
          <Touchable
            key={choice.title}
            role="radio"
            aria-checked={isChosen}
            testID={choice.testID}
            style={[styles.tile, hasLargeText && styles.wholeRow, colors]}
            onPress={() => {
              feel('choice');
              onChange(choice.value);
            }}
          >
            {choice.icon && <LineIcon name={choice.icon} tone={isChosen ? tone : 'accent'} />}
            <AppText variant="label" tone={tone} align="center">
              {choice.title}
            </AppText>
            {choice.text && (
              <AppText variant="caption" tone={isChosen ? tone : 'secondary'} align="center">
                {choice.text}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  wholeRow: { flexBasis: '100%' },
});
