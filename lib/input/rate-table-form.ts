/** The fields of a company rate table, and their rules. */
import { z } from 'zod/v3';
import { LIMITS } from '@/constants/limits';
import { multiplyHalfUp } from '@/lib/allowance/money';
import type { IsoDate } from '@/lib/allowance/wall-time';
import { PROVINCE_CODES, provincesOf, REGIONS, type ProvinceCode } from '@/lib/rates/provinces';
import type { CompanyTable } from '@/lib/rates/rate-book';
import { unique } from '@/lib/utils/lists';
import { takeInto, type Reading } from './reading';
import { readDate } from './typed-moment';
import { readNumber, writeNumber } from './typed-number';

export const FILL_MODES = ['all', 'region', 'province', 'raise'] as const;
export type FillMode = (typeof FILL_MODES)[number];

const fieldsSchema = z.object({
  startDate: z.string(),
  mode: z.enum(FILL_MODES),
  /** One text for each province, whatever the mode. In `raise` they are the amounts before it. */
  rates: z.record(z.string(), z.string()),
  percent: z.string(),
});

export type RateTableForm = z.infer<typeof fieldsSchema>;
type TypedRates = RateTableForm['rates'];
type Rates = CompanyTable['rates'];

export function tableFromForm(
  takenDates: readonly IsoDate[],
): z.ZodType<CompanyTable, z.ZodTypeDef, RateTableForm> {
  return fieldsSchema.transform((form, context) => {
    const take = takeInto(context);
    const effectiveDate = take('startDate', readStartDate(form.startDate, takenDates));

    // A blank province takes the bundled rate, but a table needs at least one amount.
    const filled = filledCodes(form.rates);
    const typed: Rates = {};
    for (const code of filled.length ? filled : PROVINCE_CODES) {
      const amount = take(`rates.${code}`, readNumber(form.rates[code] ?? '', 'pesos'));
      if (amount) typed[code] = amount;
    }

    const rates = form.mode === 'raise' ? take('percent', readRaise(form)) : typed;
    return effectiveDate && rates ? { effectiveDate, rates } : z.NEVER;
  });
}

/** The amounts after "raise all by x %", each rounded to the peso. */
export function readRaise(form: Pick<RateTableForm, 'rates' | 'percent'>): Reading<Rates> {
  const percent = readNumber(form.percent, 'percent');
  if (percent.problem) return percent;

  const raised: Rates = {};
  for (const code of filledCodes(form.rates)) {
    const before = readNumber(form.rates[code] ?? '', 'pesos').value;
    if (!before) return { problem: 'nothingToRaise' };
    raised[code] = multiplyHalfUp(before, 1 + percent.value / 100);
    if (raised[code] > LIMITS.pesos) return { problem: 'raiseTooLarge' };
  }
  return Object.keys(raised).length ? { value: raised } : { problem: 'nothingToRaise' };
}

export function writeRates(amountOf: (code: ProvinceCode) => number | undefined): TypedRates {
  return Object.fromEntries(
    PROVINCE_CODES.map((code) => {
      const amount = amountOf(code);
      return [code, amount ? writeNumber(amount, 'pesos') : ''];
    }),
  );
}

/** The text that these provinces all hold, if they hold the same. */
export function commonText(rates: TypedRates, codes: readonly ProvinceCode[]): string | undefined {
  const [text, ...others] = unique(codes.map((code) => rates[code]));
  return others.length === 0 ? text : undefined;
}

/** The mode with the fewest fields that still shows every amount. */
export function fittingMode(rates: TypedRates): FillMode {
  const isEven = (codes: ProvinceCode[]): boolean => commonText(rates, codes) !== undefined;
  if (isEven(PROVINCE_CODES)) return 'all';
  return REGIONS.map(provincesOf).every(isEven) ? 'region' : 'province';
}

function filledCodes(rates: TypedRates): ProvinceCode[] {
  return PROVINCE_CODES.filter((code) => rates[code]?.trim());
}

function readStartDate(text: string, takenDates: readonly IsoDate[]): Reading<IsoDate> {
  const reading = readDate(text);
  return reading.value && takenDates.includes(reading.value) ? { problem: 'dateTaken' } : reading;
}
