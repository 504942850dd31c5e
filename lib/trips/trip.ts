/** A trip is first a plan (what the user entered), then a quote (priced), then saved. */
import { z } from 'zod/v3';
import { LIMITS } from '@/constants/limits';
import { estimate, type DayLine } from '@/lib/allowance/estimate';
import {
  appliedRateSchema,
  DAY_RULES,
  distanceSchema,
  otherCostSchema,
  pesosSchema,
  PROVISIONS,
  spanProblem,
  type AppliedRate,
} from '@/lib/allowance/terms';
import { dateOf, instantSchema, isoDateSchema, wallTimeSchema } from '@/lib/allowance/wall-time';
import { provinceCodeSchema, type ProvinceCode } from '@/lib/rates/provinces';
import type { NonEmpty } from '@/lib/utils/lists';

const whole = z.number().int().nonnegative().safe();

const stopSchema = z.object({ provinceCode: provinceCodeSchema, from: isoDateSchema });

const planSchema = z.object({
  label: z.string().max(LIMITS.labelLength).nullable(),
  provinceCode: provinceCodeSchema,
  departureAt: wallTimeSchema,
  returnAt: wallTimeSchema,
  stops: z.array(stopSchema).max(LIMITS.stops).optional(),
  provided: z.enum(PROVISIONS).optional(),
  distance: distanceSchema.optional(),
  otherCosts: z.array(otherCostSchema).max(LIMITS.otherCosts).optional(),
});

const quoteSchema = planSchema.extend({
  durationMinutes: whole,
  fullDays: whole,
  partialFraction: z.union([z.literal(0), z.literal(0.5), z.literal(1)]),
  billableDays: z.number().nonnegative().safe(),
  dailyRateArs: pesosSchema,
  economyArs: whole,
  standardArs: whole,
  extendedArs: whole,
  partialRule: z.enum(DAY_RULES),
  rateTableVersion: z.string(),
  rateTableDate: isoDateSchema.optional(),
  /** Left out when the fields above say it all: one rate, from that bundled table. */
  rates: z.array(appliedRateSchema).nonempty().optional(),
});

export const tripFieldsSchema = quoteSchema.extend({
  id: z.string().min(1),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const tripSchema = tripFieldsSchema.refine((trip) => !spanProblem(trip));

export type Stop = z.infer<typeof stopSchema>;
export type Plan = z.infer<typeof planSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type Trip = z.infer<typeof tripSchema>;

export function ratesOf(quote: Quote): NonEmpty<AppliedRate> {
  const { provinceCode, dailyRateArs, rateTableDate: tableDate } = quote;
  const from = dateOf(quote.departureAt);
  return quote.rates ?? [{ from, provinceCode, dailyRateArs, source: 'bundled', tableDate }];
}

/** Day lines are not stored: a quote rebuilds them from its own fields. */
export function linesOf(quote: Quote): DayLine[] {
  return estimate({ ...quote, rates: ratesOf(quote) }).lines;
}

/** The provinces in the order visited. */
export function routeOf({ provinceCode, stops = [] }: Plan): ProvinceCode[] {
  const codes = [provinceCode, ...stops.map((stop) => stop.provinceCode)];
  return codes.filter((code, index) => code !== codes[index - 1]);
}

export function isTour(plan: Plan): boolean {
  return Boolean(plan.stops?.length);
}
