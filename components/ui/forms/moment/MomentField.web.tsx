import type { ReactNode } from 'react';
import { Split } from '@/components/design/Split';
import { useFormField } from '@/hooks/use-form-field';
import { tidyMoment, type TypedMoment } from '@/lib/input/typed-moment';
import { Field, type BoundFieldProps } from '../Field';
import { DateBox } from './DateBox';
import { TimeBox } from './TimeBox';

/** Plain text boxes: the browser's own date and time inputs would follow its language, not Legua's. */
export function MomentField({ name, label, testID }: BoundFieldProps): ReactNode {
  const date = useFormField(`${name}.date`);
  const time = useFormField(`${name}.time`);

  /** What is shown becomes what is priced. */
  function tidy(picked?: Partial<TypedMoment>): void {
    const next = tidyMoment({ date: date.value, time: time.value, ...picked });
    if (next.date !== date.value) date.onChange(next.date);
    if (next.time !== time.value) time.onChange(next.time);
  }

  return (
    <Field label={label} error={date.error ?? time.error}>
      <Split shares={[10, 7]} gap="sm">
        <DateBox
          field={date}
          label={label}
          onTidy={tidy}
          onPick={(text) => tidy({ date: text })}
          testID={`${testID}-date`}
        />
        <TimeBox
          field={time}
          label={label}
          onTidy={tidy}
          onPick={(text) => tidy({ time: text })}
          testID={`${testID}-time`}
        />
      </Split>
    </Field>
  );
}
