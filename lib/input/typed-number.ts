/** Amounts as people type them. What could mean two amounts is refused, never guessed. */
import { LIMITS } from '@/constants/limits';
import { formatNumber } from '@/lib/i18n/format';
import { fold } from '@/lib/utils/text';
import type { Reading } from './reading';

const DECIMALS = { pesos: 0, kilometres: 2, kmRate: 5, percent: 3 };
export type NumberKind = keyof typeof DECIMALS;

/** The unit that people write around each kind of number, and the `.-` that closes a price. */
const UNITS: Record<NumberKind, RegExp> = {
  pesos: /^(ars|ar)? ?\$?|(ars|pesos|\$|[.,]-)$/g,
  kilometres: /kms?\.?$/,
  kmRate: /^(ars|ar)? ?\$?|\$? ?\/ ?km$/g,
  percent: /^\+|%$/g,
};

/** Each captures the whole part and the decimals. */
const SPELLINGS = [
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 44.000,00
  /^(\d*)(?:[.,](\d*))?$/, // 44000 · 93,09 · 93.09
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 44,000.00
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 44 000
];

/** One mark before three digits: thousands or decimals? */
const TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function readNumber(text: string, kind: NumberKind): Reading<number> {
  const typed = fold(text).replace(UNITS[kind], '').trim();
  if (!typed) return { problem: 'numberMissing' };
  if (/^[-−–]/.test(typed)) return { problem: 'notPositive' };
  if (isAmbiguous(typed, kind)) return { problem: `${kind}Ambiguous` };

  const match = SPELLINGS.map((spelling) => spelling.exec(typed)).find(Boolean);
  if (!match) return { problem: 'numberFormat' };

  const [, whole = '', decimals = ''] = match;
  const value = Number(`0${whole.replace(/\D/g, '')}.${decimals}0`);
  const isZeroCents = /^0{0,2}$/.test(decimals);
  if (decimals.length > DECIMALS[kind] && !isZeroCents) return { problem: `${kind}Decimals` };
  if (value === 0) return { problem: 'notPositive' };
  return value > LIMITS[kind] ? { problem: `${kind}TooLarge` } : { value };
}

/**
 * In Argentina a point groups thousands and a comma starts the decimals. That reading stands
 * unless the field could also hold the opposite one.
 */
function isAmbiguous(typed: string, kind: NumberKind): boolean {
  if (!TWO_WAYS.test(typed)) return false;
  return typed.includes('.') ? DECIMALS[kind] >= 3 : Number(typed.replace(',', '')) <= LIMITS[kind];
}

/** A number as a field shows it, spelled so that it reads back the same. */
export function writeNumber(value: number, kind: NumberKind): string {
  const text = formatNumber(value);
  if (!isAmbiguous(text, kind)) return text;
  return text.includes(',') ? `${text}0` : `${text},00`;
}

/** Rewrites a number as Legua understood it. Anything else stays as typed. */
export function tidyNumber(text: string, kind: NumberKind): string {
  const { value } = readNumber(text, kind);
  return value ? writeNumber(value, kind) : text;
}
