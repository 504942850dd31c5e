/** What the calculation takes in. A saved trip holds all of it, so it needs no rate table. */
import { z } from 'zod/v3';
import { LIMITS } from '@/constants/limits';
import { provinceCodeSchema } from '@/lib/rates/provinces';
import type { NonEmpty } from '@/lib/utils/lists';
import { DAY, isoDateSchema, minutesBetween, type WallTime } from './wall-time';

export const DAY_RULES = ['standard', 'strict', 'noon'] as const;
export type DayRule = (typeof DAY_RULES)[number];

export const PROVISIONS = ['meals', 'lodging', 'both'] as const;
export type Provision = (typeof PROVISIONS)[number];

export const pesosSchema = z.number().int().positive().max(LIMITS.pesos);

export const appliedRateSchema = z.object({
  /** The first date of the trip that takes this rate. */
  from: isoDateSchema,
  provinceCode: provinceCodeSchema,
  dailyRateArs: pesosSchema,
  source: z.enum(['bundled', 'company']),
  /** When the rate's table took effect. */
  tableDate: isoDateSchema.optional(),
});
export type AppliedRate = z.infer<typeof appliedRateSchema>;

export const distanceSchema = z.object({
  kilometres: z.number().positive().max(LIMITS.kilometres),
  rateArs: z.number().positive().max(LIMITS.kmRate),
  /** Paid by distance instead of by day. */
  replacesDays: z.boolean(),
});
export type Distance = z.infer<typeof distanceSchema>;

export const otherCostSchema = z.object({
  name: z.string().min(1).max(LIMITS.costNameLength),
  amountArs: pesosSchema,
});
export type OtherCost = z.infer<typeof otherCostSchema>;

export interface Span {
  departureAt: WallTime;
  returnAt: WallTime;
}

export interface Terms extends Span {
  partialRule: DayRule;
  /** In order of date. Each applies until the next. */
  rates: NonEmpty<AppliedRate>;
  provided?: Provision;
  distance?: Distance;
  otherCosts?: OtherCost[];
}

export function spanProblem(span: Span): 'returnNotAfter' | 'tripTooLong' | undefined {
  const minutes = minutesBetween(span.departureAt, span.returnAt);
  if (minutes <= 0) return 'returnNotAfter';
  return minutes > LIMITS.tripDays * DAY ? 'tripTooLong' : undefined;
}

/** Of dated entries in order, the last that has begun by the date, or else the first. */
export function inForceOn<Entry extends { from: string }>(
  entries: NonEmpty<Entry>,
  date: string,
): Entry {
  return entries.reduce((current, entry) => (entry.from <= date ? entry : current));
}
