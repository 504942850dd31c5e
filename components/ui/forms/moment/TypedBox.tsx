import type { ReactNode } from 'react';
import type { IconName } from '@/components/design/icons';
import { RoundButton } from '@/components/design/RoundButton';
import { Sheet } from '@/components/design/Sheet';
import type { SheetControl } from '@/hooks/use-sheet';
import { FormTextBox, type FormTextBoxProps } from '../FormTextBox';

interface Props extends FormTextBoxProps {
  sheet: SheetControl;
  icon: IconName;
  buttonLabel: string;
  /** The picker. */
  children: ReactNode;
}

/**
 * The browser's date or time box: typed into, or filled from a picker. Tab skips the picker's
 * button, so that typists go straight on; the down arrow opens it.
 */
export function TypedBox({ sheet, icon, buttonLabel, children, ...box }: Props): ReactNode {
  return (
    <>
      <FormTextBox
        {...box}
        aria-keyshortcuts="ArrowDown"
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'ArrowDown' && sheet.open()}
        button={
          <RoundButton
            icon={icon}
            tone="plain"
            label={buttonLabel}
            tabIndex={-1}
            onPress={sheet.open}
          />
        }
      />
      <Sheet control={sheet} title={box['aria-label']}>
        {children}
      </Sheet>
    </>
  );
}
