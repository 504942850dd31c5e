import { z } from 'zod/v3';
import { pesosSchema, type AppliedRate } from '@/lib/allowance/terms';
import { instantSchema, isoDateSchema, type IsoDate } from '@/lib/allowance/wall-time';
import type { ProvinceCode } from './provinces';
import type { RateTable } from './rate-table';

export const companyTableSchema = z.object({
  effectiveDate: isoDateSchema,
  /** Pesos a day by province code. A province that is left out takes the bundled rate. */
  rates: z.record(z.string(), pesosSchema),
  updatedAt: instantSchema.optional(),
});

export type CompanyTable = z.infer<typeof companyTableSchema>;

/** Every rate that Legua knows today. */
export interface RateBook {
  bundled: RateTable;
  company: readonly CompanyTable[];
}

/** The latest table that starts on or before the date. */
export function companyTableOn(
  tables: readonly CompanyTable[],
  date: IsoDate,
): CompanyTable | undefined {
  let latest: CompanyTable | undefined;
  for (const table of tables) {
    const isLater = !latest || table.effectiveDate > latest.effectiveDate;
    if (table.effectiveDate <= date && isLater) latest = table;
  }
  return latest;
}

export function rateInForce(
  book: RateBook,
  provinceCode: ProvinceCode,
  date: IsoDate,
): AppliedRate {
  const place = { from: date, provinceCode };
  const table = companyTableOn(book.company, date);
  const companyRate = table?.rates[provinceCode];
  if (table && companyRate) {
    return {
      ...place,
      dailyRateArs: companyRate,
      source: 'company',
      tableDate: table.effectiveDate,
    };
  }

  // The table's schema guarantees a row for every province.
  const { dailyRateArs } = book.bundled.rates.find((rate) => rate.provinceCode === provinceCode)!;
  return { ...place, dailyRateArs, source: 'bundled', tableDate: book.bundled.effectiveDate };
}
