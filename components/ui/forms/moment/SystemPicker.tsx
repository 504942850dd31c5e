import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/design/ActionButton';
import { Sheet } from '@/components/design/Sheet';
import { Split } from '@/components/design/Split';
import { TIME_STEP, toUtcDate, toWallTime } from '@/lib/allowance/wall-time';
import { useAppearance } from '@/hooks/use-appearance';
import { useSheet } from '@/hooks/use-sheet';
import { useWords } from '@/hooks/use-words';
import type { Language } from '@/lib/i18n/catalogue';
import type { SystemPickerProps } from './picker-props';

/** iOS takes the order and the clock from the locale. These read day first and in 24 hours; es-AR has a 12-hour clock. */
const LOCALES: Record<Language, string> = { es: 'es-ES', en: 'en-GB' };

/**
 * iOS: wheels, the only style that honours the step and the locale. They report nothing until
 * turned, so Done is what accepts a value.
 */
export function SystemPicker({
  title,
  hasTime,
  startAt,
  onPick,
  children,
}: SystemPickerProps): ReactNode {
  const sheet = useSheet();
  const [shown, setShown] = useState(startAt);
  const { scheme } = useAppearance();
  const { t, language } = useWords();

  function open(): void {
    setShown(startAt());
    sheet.open();
  }

  function accept(): void {
    sheet.close();
    onPick(shown);
  }

  return (
    <>
      {children(open)}
      <Sheet control={sheet} title={title}>
        <DateTimePicker
          testID="wheels"
          mode={hasTime ? 'datetime' : 'date'}
          display="spinner"
          timeZoneName="UTC"
          minuteInterval={TIME_STEP}
          locale={LOCALES[language]}
          themeVariant={scheme}
          style={styles.wheels}
          value={toUtcDate(shown)}
          onValueChange={(_event, date) => setShown(toWallTime(date))}
        />
        <Split>
          <ActionButton look="neutral" label={t('common.cancel')} onPress={sheet.close} />
          <ActionButton label={t('common.done')} onPress={accept} testID="wheels-done" />
        </Split>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
