import { z } from 'zod/v3';
import { pesosSchema } from '@/lib/allowance/terms';
import { isoDateSchema } from '@/lib/allowance/wall-time';
import { unique } from '@/lib/utils/lists';
import { PROVINCE_CODES, PROVINCES, provinceCodeSchema, type Region } from './provinces';

const provinceRateSchema = z.object({
  provinceCode: provinceCodeSchema,
  name: z.string().min(1),
  dailyRateArs: pesosSchema,
  zone: z.enum(['general', 'patagonia']),
});

export const rateTableSchema = z.object({
  version: z.string().min(1),
  effectiveDate: isoDateSchema,
  sourceReference: z.string().min(1),
  sourceReferenceEn: z.string().min(1).optional(),
  currency: z.literal('ARS'),
  rates: z
    .array(provinceRateSchema)
    .length(PROVINCE_CODES.length)
    .refine(
      (rates) => unique(rates.map((rate) => rate.provinceCode)).length === rates.length,
      'Each jurisdiction must appear once',
    ),
});

export type RateTable = z.infer<typeof rateTableSchema>;

/** Spreads six regional amounts over the 24 jurisdictions. */
export function ratesFromRegions(amounts: Record<Region, number>): RateTable['rates'] {
  return PROVINCE_CODES.map((provinceCode) => {
    const { name, region } = PROVINCES[provinceCode];
    const zone = region === 'sur' ? 'patagonia' : 'general';
    return { provinceCode, name, dailyRateArs: amounts[region], zone };
  });
}
