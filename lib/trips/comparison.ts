import { PROVINCE_CODES, PROVINCES, type ProvinceCode, type Region } from '@/lib/rates/provinces';
import { groupBy } from '@/lib/utils/lists';
import type { Plan, Quote } from './trip';

export interface Alternative {
  provinceCode: ProvinceCode;
  standardArs: number;
  differenceArs: number;
  /** Of the dearest province, from 0 to 1. */
  proportion: number;
}

/** The same plan in all 24 jurisdictions: dearest region first, and dearest first within each. */
export function compareProvinces(
  plan: Plan,
  price: (plan: Plan) => Quote,
): [Region, Alternative[]][] {
  const current = price(plan).standardArs;
  const quotes = PROVINCE_CODES.map((provinceCode) => price({ ...plan, provinceCode }));
  const dearest = Math.max(1, ...quotes.map((quote) => quote.standardArs));

  const ranked = quotes
    .map(({ provinceCode, standardArs }) => ({
      provinceCode,
      standardArs,
      differenceArs: standardArs - current,
      proportion: standardArs / dearest,
    }))
    .sort((a, b) => b.standardArs - a.standardArs);
  return groupBy(ranked, ({ provinceCode }) => PROVINCES[provinceCode].region);
}
