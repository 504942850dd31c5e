/** Whether the rates behind an estimate deserve a second look. */
import { addMonths } from 'date-fns/addMonths';
import type { AppliedRate } from '@/lib/allowance/terms';
import { toLocalNoon } from '@/lib/allowance/wall-time';
import type { RateBook } from '@/lib/rates/rate-book';
import type { RateTable } from '@/lib/rates/rate-table';
import { unique } from '@/lib/utils/lists';
import { reprice } from './pricing';
import { linesOf, ratesOf, type Quote } from './trip';

const STALE_AFTER_MONTHS = 6;

export function recalculationReason(
  trip: Quote,
  book: RateBook,
): 'companyRates' | 'newerTable' | undefined {
  if (companyRatesChange(trip, book)) return 'companyRates';
  const usesBundled = ratesOf(trip).some((rate) => rate.source === 'bundled');
  return usesBundled && isNewer(book.bundled, trip) ? 'newerTable' : undefined;
}

function companyRatesChange(trip: Quote, book: RateBook): boolean {
  const today = linesOf(reprice(trip, book));
  return linesOf(trip).some((line, index) => {
    const now = today[index];
    const involvesCompany = line.rate.source === 'company' || now?.rate.source === 'company';
    return involvesCompany && line.amountArs !== now?.amountArs;
  });
}

function isNewer(table: RateTable, { rateTableDate, rateTableVersion }: Quote): boolean {
  const datesDecide = rateTableDate !== undefined && rateTableDate !== table.effectiveDate;
  return datesDecide ? table.effectiveDate > rateTableDate : table.version !== rateTableVersion;
}

/** The tables in use that are over six months older than the departure, as `company:2026-04-01`. */
export function staleTablesOf(quote: Quote): string[] {
  if (quote.billableDays === 0) return [];
  const departure = toLocalNoon(quote.departureAt);
  const isStale = ({ tableDate }: AppliedRate): boolean =>
    tableDate !== undefined && addMonths(toLocalNoon(tableDate), STALE_AFTER_MONTHS) < departure;
  const stale = ratesOf(quote).filter(isStale);
  return unique(stale.map((rate) => `${rate.source}:${rate.tableDate}`));
}
