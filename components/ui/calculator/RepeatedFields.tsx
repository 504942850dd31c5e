import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/design/AppText';
import { RoundButton } from '@/components/design/RoundButton';
import { TextButton } from '@/components/design/TextButton';
import { Field } from '@/components/ui/forms/Field';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/spacing';
import { usePalette } from '@/hooks/use-appearance';
import { useBorrowedFocus } from '@/hooks/use-keyboard-focus';
import { useWords } from '@/hooks/use-words';
import type { TripForm } from '@/lib/input/trip-form';

type ListName = 'stops' | 'otherCosts';

interface Props {
  name: ListName;
  blankRow: TripForm[ListName][number];
  renderRow(index: number): ReactNode;
}

/** A list of rows that the user adds and removes, up to its limit. */
export function RepeatedFields({ name, blankRow, renderRow }: Props): ReactNode {
  const { fields: rows, append, remove } = useFieldArray<TripForm, ListName>({ name });
  const [hasAdded, setAdded] = useState(false);
  const { t, withLimits } = useWords();

  function add(): void {
    setAdded(true);
    append(blankRow, { shouldFocus: false });
  }

  return (
    <Field label={t(`${name}.title`)} hint={t(`${name}.hint`)}>
      {rows.map((row, index) => (
        <RowFrame key={row.id} takesFocus={hasAdded}>
          {renderRow(index)}
          <View style={styles.corner}>
            <RoundButton
              icon="close"
              tone="plain"
              label={t(`${name}.remove`, { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </RowFrame>
      ))}
      {rows.length < LIMITS[name] ? (
        <TextButton icon="add" label={t(`${name}.add`)} onPress={add} testID={`add-${name}`} />
      ) : (
        <AppText variant="caption" tone="secondary">
          {withLimits(`${name}.limit`)}
        </AppText>
      )}
    </Field>
  );
}

/** A row that the user has just added takes the keyboard's focus. */
function RowFrame({
  takesFocus,
  children,
}: {
  takesFocus: boolean;
  children: ReactNode;
}): ReactNode {
  const [isNew] = useState(takesFocus);
  const focusRef = useBorrowedFocus(isNew);
  const borderColor = usePalette().divider;
  return (
    <View ref={focusRef} style={[styles.row, { borderColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACE.md,
    padding: SPACE.md,
    paddingTop: SPACE.lg,
    borderRadius: RADIUS.feature,
    borderWidth: 1,
  },
  corner: { position: 'absolute', top: 0, right: SPACE.md },
});
