import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, SPACE } from '@/constants/spacing';
import { TYPE } from '@/constants/typography';
import { usePalette } from '@/hooks/use-appearance';
import { FieldBox } from './FieldBox';

export interface TextBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  'aria-label': string;
  isInvalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  /** A round button, flush with the box's end. */
  button?: ReactNode;
  onFocus?(): void;
  onBlur?(): void;
}

export function TextBox({ isInvalid, before, after, button, ...input }: TextBoxProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);

  return (
    <FieldBox isInvalid={isInvalid} isFocused={isFocused}>
      {before}
      <TextInput
        autoComplete="off"
        autoCorrect={false}
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={TYPE.body.maxScale}
        placeholderTextColor={palette.secondary}
        style={[styles.input, { color: palette.text }]}
        {...input}
        onFocus={() => {
          setFocused(true);
          input.onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          input.onBlur?.();
        }}
      />
      {after}
      {button && <View style={styles.button}>{button}</View>}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPE.body.style,
    // iOS sets the text of a one-line input off centre when it has a line height.
    lineHeight: undefined,
    flex: 1,
    width: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
  },
  button: { marginLeft: -SPACE.sm, marginRight: -SPACE.md },
});
