import type { ReactNode } from 'react';
import { useFormField } from '@/hooks/use-form-field';
import { roundToStep, type WallTime } from '@/lib/allowance/wall-time';
import { readMoment, writeMoment } from '@/lib/input/typed-moment';
import type { BoundFieldProps } from '../Field';
import { PickedField } from './PickedField';

export function MomentField({ name, ...look }: BoundFieldProps): ReactNode {
  const date = useFormField(`${name}.date`);
  const time = useFormField(`${name}.time`);

  function pick(moment: WallTime): void {
    const typed = writeMoment(roundToStep(moment));
    date.onChange(typed.date);
    time.onChange(typed.time);
  }

  const value = readMoment({ date: date.value, time: time.value });
  return <PickedField {...look} hasTime value={value} error={date.error} onPick={pick} />;
}
