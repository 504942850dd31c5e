import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  readRaise,
  writeRates,
  type FillMode,
  type RateTableForm,
} from '@/lib/input/rate-table-form';
import { isSameJson } from '@/lib/utils/json';

type Raise = Pick<RateTableForm, 'rates' | 'percent'> & { result: RateTableForm['rates'] };

/**
 * The way in which a table is being filled. Leaving "raise" carries the raise into the amounts, to
 * be fine-tuned. Coming back to them untouched reopens that raise, so a second try does not compound.
 */
export function useFillMode(): [FillMode, (next: FillMode) => void] {
  const { control, getValues, setValue } = useFormContext<RateTableForm>();
  const mode = useWatch({ control, name: 'mode' });
  const lastRaise = useRef<Raise>(undefined);

  function fill({ rates, percent }: Omit<Raise, 'result'>): void {
    setValue('rates', rates, { shouldDirty: true });
    setValue('percent', percent, { shouldDirty: true });
  }

  function changeMode(next: FillMode): void {
    if (next === mode) return;
    const { rates, percent } = getValues();

    if (mode === 'raise' && percent.trim()) {
      const { value: raised, problem } = readRaise({ rates, percent });
      // A percentage in error stays in view, or the table would be saved without it.
      if (problem && problem !== 'nothingToRaise') return;
      if (raised) {
        lastRaise.current = {
          rates: { ...rates },
          percent,
          result: writeRates((code) => raised[code]),
        };
        fill({ rates: lastRaise.current.result, percent: '' });
      }
    } else if (
      next === 'raise' &&
      lastRaise.current &&
      isSameJson(rates, lastRaise.current.result)
    ) {
      fill(lastRaise.current);
    }
    setValue('mode', next);
  }

  return [mode, changeMode];
}
