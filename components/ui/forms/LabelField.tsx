import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/design/Chip';
import { Row } from '@/components/design/Stack';
import { SPACE } from '@/constants/spacing';
import { useAppState } from '@/hooks/use-app-state';
import type { FormField } from '@/hooks/use-form-field';
import { useWords } from '@/hooks/use-words';
import { suggestLabels } from '@/lib/trips/labels';
import { Field } from './Field';
import { FormTextBox } from './FormTextBox';

/** The trip's label, on Calculator and on Result. Once entered, it offers earlier labels. */
export function LabelField({ field }: { field: FormField }): ReactNode {
  const trips = useAppState((state) => state.trips);
  const [isSuggesting, setSuggesting] = useState(false);
  const isInFront = useIsFocused();
  const { t } = useWords();
  const suggestions = isSuggesting && isInFront ? suggestLabels(trips, field.value) : [];

  function choose(label: string): void {
    field.onChange(label);
    setSuggesting(false);
  }

  return (
    <Field label={t('calculator.label')} error={isInFront ? field.error : undefined}>
      <FormTextBox
        field={field}
        aria-label={t('calculator.label')}
        placeholder={t('calculator.labelExample')}
        onFocus={() => setSuggesting(true)}
        testID={isInFront ? 'label-input' : undefined}
      />
      {suggestions.length > 0 && (
        <Row
          wraps
          gap="none"
          role="group"
          aria-label={t('calculator.earlierLabels')}
          style={styles.chips}
        >
          {suggestions.map((label) => (
            <Chip
              key={label}
              label={label}
              onPress={() => choose(label)}
              testID="label-suggestion"
            />
          ))}
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACE.sm },
});
