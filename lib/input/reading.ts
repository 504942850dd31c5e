import type { z } from 'zod/v3';
import type { Catalogue } from '@/lib/i18n/catalogue';

/** Why a field's text was not accepted. Each has a message under `problems` in the catalogues. */
export type InputProblem = keyof Catalogue['problems'];

/** What a typed text turned out to be. */
export type Reading<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: InputProblem };

/** Gives a reading's value, or files its problem under the field with that dotted name. */
export type Take = <Value>(field: string, reading: Reading<Value>) => Value | undefined;

const UNFINISHED: readonly InputProblem[] = [
  'dateMissing',
  'dateFormat',
  'timeMissing',
  'timeFormat',
  'provinceMissing',
  'nameMissing',
  'numberMissing',
  // `18.5` is on its way to `18.500`.
  'pesosDecimals',
];

/** True of a field that is merely not filled in yet: no error until the user leaves it. */
export function isUnfinished(problem: InputProblem): boolean {
  return UNFINISHED.includes(problem);
}

/** Lets a form's schema read every field, so that one bad field does not hide the others. */
export function takeInto(context: z.RefinementCtx): Take {
  return (field, { value, problem }) => {
    if (problem) context.addIssue({ code: 'custom', path: field.split('.'), message: problem });
    return value;
  };
}
