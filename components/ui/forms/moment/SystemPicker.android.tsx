import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useFeedback } from '@/hooks/use-feedback';
import { useWords } from '@/hooks/use-words';
import { dateOf, TIME_STEP, toUtcDate, toWallTime, type WallTime } from '@/lib/allowance/wall-time';
import type { SystemPickerProps } from './picker-props';

/** Android: a date dialog, then a time dialog. Nothing changes until both are accepted. */
export function SystemPicker({ hasTime, startAt, onPick, children }: SystemPickerProps): ReactNode {
  const { fail } = useFeedback();
  const { t } = useWords();

  function ask(mode: 'date' | 'time', at: WallTime, onAnswer: (answer: WallTime) => void): void {
    DateTimePickerAndroid.open({
      mode,
      value: toUtcDate(at),
      timeZoneName: 'UTC',
      is24Hour: true,
      minuteInterval: TIME_STEP,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onAnswer(toWallTime(date)),
      onError: (error) => fail('picker', error),
    });
  }

  function open(): void {
    const start = startAt();
    ask('date', start, (day) => {
      if (!hasTime) return onPick(day);
      ask('time', start, (clock) => onPick(clock.replace(dateOf(clock), dateOf(day))));
    });
  }

  return children(open);
}
