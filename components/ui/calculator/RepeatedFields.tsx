import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/design/AppText';
import { RoundButton } from '@/components/design/RoundButton';
import { Stack } from '@/components/design/Stack';
import { TextButton } from '@/components/design/TextButton';
import { Field } from '@/components/ui/forms/Field';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/spacing';
import { usePalette } from '@/hooks/use-appearance';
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
  const borderColor = usePalette().divider;
  const { t, withLimits } = useWords();

  return (
    <Field label={t(`${name}.title`)} hint={t(`${name}.hint`)}>
      {rows.map((row, index) => (
        <Stack key={row.id} style={[styles.row, { borderColor }]}>
          {renderRow(index)}
          <View style={styles.corner}>
            <RoundButton
              icon="close"
              tone="plain"
              label={t(`${name}.remove`, { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </Stack>
      ))}
      {rows.length < LIMITS[name] ? (
        <TextButton
          icon="add"
          label={t(`${name}.add`)}
          onPress={() => append(blankRow, { shouldFocus: false })}
          testID={`add-${name}`}
        />
      ) : (
        <AppText variant="caption" tone="secondary">
          {withLimits(`${name}.limit`)}
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.md, paddingTop: SPACE.lg, borderRadius: RADIUS.feature, borderWidth: 1 },
  corner: { position: 'absolute', top: 0, right: SPACE.md },
});
