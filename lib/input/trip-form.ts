/** The Calculator's fields, which hold text exactly as it was typed. */
import { z } from 'zod/v3';
import { PROVISIONS } from '@/lib/allowance/terms';
import { dateOf, minutesBetween, plusMinutes, type WallTime } from '@/lib/allowance/wall-time';
import { formatDate } from '@/lib/i18n/format';
import { provinceCodeSchema } from '@/lib/rates/provinces';
import type { Plan } from '@/lib/trips/trip';
import { readDate, readMoment, writeMoment } from './typed-moment';
import { writeNumber } from './typed-number';

const moment = z.object({ date: z.string(), time: z.string() });
const province = provinceCodeSchema.nullable();

export const tripFormSchema = z.object({
  departure: moment,
  return: moment,
  provinceCode: province,
  label: z.string(),
  stops: z.array(z.object({ provinceCode: province, from: z.string() })),
  provided: z.enum(['none', ...PROVISIONS]),
  kilometres: z.string(),
  kmRate: z.string(),
  distanceMode: z.enum(['added', 'only']),
  otherCosts: z.array(z.object({ name: z.string(), amount: z.string() })),
});

export type TripForm = z.infer<typeof tripFormSchema>;

export const BLANK_FORM: TripForm = {
  departure: { date: '', time: '' },
  return: { date: '', time: '' },
  provinceCode: null,
  label: '',
  stops: [],
  provided: 'none',
  kilometres: '',
  kmRate: '',
  distanceMode: 'added',
  otherCosts: [],
};

export function formFor(plan: Plan): TripForm {
  const { stops = [], otherCosts = [], distance } = plan;
  return {
    departure: writeMoment(plan.departureAt),
    return: writeMoment(plan.returnAt),
    provinceCode: plan.provinceCode,
    label: plan.label ?? '',
    stops: stops.map(({ provinceCode, from }) => ({ provinceCode, from: formatDate(from) })),
    provided: plan.provided ?? 'none',
    kilometres: distance ? writeNumber(distance.kilometres, 'kilometres') : '',
    kmRate: distance ? writeNumber(distance.rateArs, 'kmRate') : '',
    distanceMode: distance?.replacesDays ? 'only' : 'added',
    otherCosts: otherCosts.map(({ name, amountArs }) => ({
      name,
      amount: writeNumber(amountArs, 'pesos'),
    })),
  };
}

export function hasBegun(form: TripForm): boolean {
  const texts = [...Object.values(form.departure), ...Object.values(form.return), form.label];
  return texts.some(Boolean) || form.provinceCode !== null || optionsInUse(form).length > 0;
}

type Option = 'stops' | 'provided' | 'kilometres' | 'otherCosts';

export function optionsInUse(form: TripForm): Option[] {
  const isUsed: Record<Option, boolean> = {
    stops: form.stops.length > 0,
    provided: form.provided !== 'none',
    kilometres: form.kilometres !== '' || form.distanceMode === 'only',
    otherCosts: form.otherCosts.length > 0,
  };
  return (Object.keys(isUsed) as Option[]).filter((option) => isUsed[option]);
}

/** Where the return and the stops go when the departure moves and the trip keeps its shape. */
export function followDeparture(
  form: TripForm,
  before: WallTime,
  after: WallTime,
): Pick<TripForm, 'return' | 'stops'> {
  const returnAt = readMoment(form.return);
  const shift = minutesBetween(before, after);
  const dateShift = minutesBetween(dateOf(before), dateOf(after));
  return {
    return: returnAt ? writeMoment(plusMinutes(returnAt, shift)) : form.return,
    stops: form.stops.map((stop) => {
      const from = readDate(stop.from).value;
      return from ? { ...stop, from: formatDate(plusMinutes(from, dateShift)) } : stop;
    }),
  };
}
