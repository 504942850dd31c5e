import type { ReactNode } from 'react';
import { PickerBox } from '@/components/design/PickerBox';
import { useServices } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { inArgentina, roundToStep, type WallTime } from '@/lib/allowance/wall-time';
import { formatDate, formatMoment } from '@/lib/i18n/format';
import { Field } from '../Field';
import { SystemPicker } from './SystemPicker';

interface Props {
  label: string;
  value: WallTime | undefined;
  error: string | undefined;
  near?: WallTime;
  hasTime: boolean;
  onPick(moment: WallTime): void;
  testID: string;
}

/** A phone's date field: it opens the system's picker on its value, or on the present. */
export function PickedField({
  label,
  value,
  near,
  error,
  hasTime,
  onPick,
  testID,
}: Props): ReactNode {
  const { now, feel } = useServices();
  const { t } = useWords();

  function pick(moment: WallTime): void {
    feel('choice');
    onPick(moment);
  }

  return (
    <Field label={label} error={error}>
      <SystemPicker
        title={label}
        hasTime={hasTime}
        startAt={() => value ?? near ?? roundToStep(inArgentina(now()))}
        onPick={pick}
      >
        {(open) => (
          <PickerBox
            icon="calendar"
            label={label}
            value={value && (hasTime ? formatMoment(value) : formatDate(value))}
            placeholder={t(hasTime ? 'moment.choose' : 'moment.chooseDate')}
            isInvalid={Boolean(error)}
            onPress={open}
            testID={testID}
          />
        )}
      </SystemPicker>
    </Field>
  );
}
