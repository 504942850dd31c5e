import { use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { TextBox, type TextBoxProps } from '@/components/design/TextBox';
import type { FormField } from '@/hooks/use-form-field';
import { SubmitContext } from './Form';

export interface FormTextBoxProps extends TextBoxProps {
  field: FormField;
  /** Rewrites the text as it was understood, once the user has finished with it. */
  onTidy?(): void;
}

const ONE_CLICK = 250;

export function FormTextBox({ field, onTidy, ...box }: FormTextBoxProps): ReactNode {
  const submit = use(SubmitContext);

  function finish(): void {
    onTidy?.();
    // An error shown at once would move what the user is clicking out from under the pointer.
    if (field.onBlur) setTimeout(field.onBlur, ONE_CLICK);
  }

  // In a browser Enter submits the form. On a phone it only puts the keyboard away.
  const enter = Platform.OS === 'web' && {
    blurOnSubmit: false,
    onSubmitEditing() {
      finish();
      submit?.();
    },
  };

  return (
    <TextBox
      value={field.value}
      isInvalid={Boolean(field.error)}
      onChangeText={field.onChange}
      onBlur={finish}
      returnKeyType="done"
      {...enter}
      {...box}
    />
  );
}
