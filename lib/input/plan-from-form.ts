/** Every rule of the Calculator's inputs, declared once: typed text in, a plan or its problems out. */
import { z } from 'zod/v3';
import { LIMITS } from '@/constants/limits';
import { spanProblem, type Distance, type OtherCost, type Span } from '@/lib/allowance/terms';
import { dateOf, lastDateOf, type IsoDate } from '@/lib/allowance/wall-time';
import type { ProvinceCode } from '@/lib/rates/provinces';
import type { Plan, Stop } from '@/lib/trips/trip';
import { unique } from '@/lib/utils/lists';
import { oneLine } from '@/lib/utils/text';
import { takeInto, type Reading, type Take } from './reading';
import { optionsInUse, tripFormSchema, type TripForm } from './trip-form';
import { readDate, readMoment, readTime } from './typed-moment';
import { readNumber } from './typed-number';

export const planFromForm = tripFormSchema.transform((form, context): Plan => {
  const take = takeInto(context);
  const span = readSpan(form, take);
  const provinceCode = take('provinceCode', readProvince(form.provinceCode));
  const label = take('label', readLabel(form.label)) ?? null;
  const stops = readStops(form, span, take);
  const distance = readDistance(form, take);
  const otherCosts = readOtherCosts(form, take);
  if (!span || !provinceCode) return z.NEVER;

  return {
    label,
    provinceCode,
    ...span,
    stops: stops.length ? stops : undefined,
    provided: form.provided === 'none' ? undefined : form.provided,
    distance,
    otherCosts: otherCosts.length ? otherCosts : undefined,
  };
});

type Part = Exclude<keyof TripForm, 'provided' | 'distanceMode'>;

/** The parts of the form that still stand between it and a price. */
export function unsettledParts(form: TripForm): Part[] {
  const issues = planFromForm.safeParse(form).error?.issues ?? [];
  return unique(issues.map((issue) => issue.path[0] as Part));
}

export function hasUnsettledOption(form: TripForm): boolean {
  if (optionsInUse(form).length === 0 && !form.kmRate) return false;
  const basics: Part[] = ['departure', 'return', 'provinceCode', 'label'];
  return unsettledParts(form).some((part) => !basics.includes(part));
}

export function readLabel(text: string): Reading<string | null> {
  const label = oneLine(text);
  return label.length > LIMITS.labelLength ? { problem: 'labelTooLong' } : { value: label || null };
}

function readProvince(code: ProvinceCode | null): Reading<ProvinceCode> {
  return code ? { value: code } : { problem: 'provinceMissing' };
}

function readSpan(form: TripForm, take: Take): Span | undefined {
  const [departureAt, returnAt] = (['departure', 'return'] as const).map((name) => {
    take(`${name}.date`, readDate(form[name].date));
    take(`${name}.time`, readTime(form[name].time));
    return readMoment(form[name]);
  });
  if (!departureAt || !returnAt) return undefined;

  const span = { departureAt, returnAt };
  const problem = spanProblem(span);
  return take('return.date', problem ? { problem } : { value: span });
}

/** A row left wholly blank is no stop. The same goes for other costs. */
function readStops(form: TripForm, span: Span | undefined, take: Take): Stop[] {
  let previous: IsoDate | undefined;
  return form.stops.flatMap((row, index) => {
    if (!row.provinceCode && !row.from.trim()) return [];
    const provinceCode = take(`stops.${index}.provinceCode`, readProvince(row.provinceCode));
    const from = take(`stops.${index}.from`, readStopDate(row.from, span, previous));
    previous = from ?? previous;
    return provinceCode && from ? [{ provinceCode, from }] : [];
  });
}

function readStopDate(text: string, span?: Span, previous?: IsoDate): Reading<IsoDate> {
  const reading = readDate(text);
  const date = reading.value;
  if (!date) return reading;
  if (span && date <= dateOf(span.departureAt)) return { problem: 'stopTooEarly' };
  if (span && date > lastDateOf(span.returnAt)) return { problem: 'stopTooLate' };
  return previous && date <= previous ? { problem: 'stopOutOfOrder' } : reading;
}

/** The remembered rate alone is no distance. */
function readDistance(form: TripForm, take: Take): Distance | undefined {
  const replacesDays = form.distanceMode === 'only';
  const isUsed = replacesDays || form.kilometres.trim() !== '';
  const kilometres = isUsed && take('kilometres', readNumber(form.kilometres, 'kilometres'));
  const rateArs =
    (isUsed || form.kmRate.trim() !== '') && take('kmRate', readNumber(form.kmRate, 'kmRate'));
  return kilometres && rateArs ? { kilometres, rateArs, replacesDays } : undefined;
}

function readOtherCosts(form: TripForm, take: Take): OtherCost[] {
  return form.otherCosts.flatMap((row, index) => {
    if (!row.name.trim() && !row.amount.trim()) return [];
    const name = take(`otherCosts.${index}.name`, readCostName(row.name));
    const amountArs = take(`otherCosts.${index}.amount`, readNumber(row.amount, 'pesos'));
    return name && amountArs ? [{ name, amountArs }] : [];
  });
}

function readCostName(text: string): Reading<string> {
  const name = oneLine(text);
  if (!name) return { problem: 'nameMissing' };
  return name.length > LIMITS.costNameLength ? { problem: 'nameTooLong' } : { value: name };
}
