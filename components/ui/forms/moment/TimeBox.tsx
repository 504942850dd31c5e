import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/design/AppText';
import { Row } from '@/components/design/Stack';
import { Touchable } from '@/components/design/Touchable';
import { RADIUS } from '@/constants/spacing';
import { useServices } from '@/hooks/use-app-state';
import { useAppearance, usePalette } from '@/hooks/use-appearance';
import type { FormField } from '@/hooks/use-form-field';
import { useSheet } from '@/hooks/use-sheet';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { DAY, inArgentina, plusMinutes, roundToStep, TIME_STEP } from '@/lib/allowance/wall-time';
import { formatTime } from '@/lib/i18n/format';
import { readMoment } from '@/lib/input/typed-moment';
import { TypedBox } from './TypedBox';

interface Props {
  field: FormField;
  label: string;
  onTidy(): void;
  onPick(text: string): void;
  testID: string;
}

export function TimeBox({ label, onPick, ...box }: Props): ReactNode {
  const sheet = useSheet();
  const { t } = useWords();
  const name = t('moment.timeOf', { field: label });

  function pick(time: string): void {
    sheet.close();
    onPick(time);
  }

  return (
    <TypedBox
      {...box}
      sheet={sheet}
      icon="clock"
      aria-label={name}
      buttonLabel={t('moment.openTimes', { field: label })}
      placeholder={t('moment.timePattern')}
    >
      <QuarterHours label={name} field={box.field} onPick={pick} />
    </TypedBox>
  );
}

/** Opens on the field's time, or on the present. */
function QuarterHours({
  label,
  field,
  onPick,
}: Pick<Props, 'label' | 'field' | 'onPick'>): ReactNode {
  const { hasLargeText } = useAppearance();
  const { accentFill, inset } = usePalette();
  const { now } = useServices();
  const date = useToday();
  const chosen = formatTime(
    readMoment({ date, time: field.value }) ?? roundToStep(inArgentina(now())),
  );
  const times = Array.from({ length: DAY / TIME_STEP }, (_, step) =>
    formatTime(plusMinutes(date, step * TIME_STEP)),
  );

  return (
    <Row wraps gap="sm" role="radiogroup" aria-label={label}>
      {times.map((time) => (
        <Touchable
          key={time}
          role="radio"
          aria-checked={time === chosen}
          tabIndex={time === chosen ? 0 : -1}
          style={[
            styles.time,
            hasLargeText && styles.largeTime,
            { backgroundColor: time === chosen ? accentFill : inset },
          ]}
          onPress={() => onPick(time)}
        >
          <AppText tone={time === chosen ? 'onFill' : 'text'} align="center">
            {time}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1, flexBasis: '21%', borderRadius: RADIUS.control },
  largeTime: { flexBasis: '40%' },
});
