import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { IsoDate } from '@/lib/allowance/wall-time';
import { formatDate } from '@/lib/i18n/format';
import {
  fittingMode,
  tableFromForm,
  writeRates,
  type RateTableForm,
} from '@/lib/input/rate-table-form';
import { readDate } from '@/lib/input/typed-moment';
import { rateInForce, type CompanyTable, type RateBook } from '@/lib/rates/rate-book';
import { useWholeFormValidation } from './use-form-field';

export type TableForm = UseFormReturn<RateTableForm, unknown, CompanyTable>;

/** The form of a company table: the one given, or a new one that starts from the rates in force. */
export function useRateTableForm(
  book: RateBook,
  opensOn: IsoDate,
  table?: CompanyTable,
): TableForm {
  const rates = table ? writeRates((code) => table.rates[code]) : ratesOn(book, opensOn);
  const takenDates = book.company
    .map(({ effectiveDate }) => effectiveDate)
    .filter((date) => date !== table?.effectiveDate);

  const startDate = formatDate(opensOn);
  const form = useForm<RateTableForm, unknown, CompanyTable>({
    resolver: zodResolver(tableFromForm(takenDates)),
    defaultValues: { startDate, rates, mode: fittingMode(rates), percent: '' },
  });
  useWholeFormValidation(form);

  // Until the user types over them, a new table's amounts are those in force on its start date.
  const { control, getValues, setValue } = form;
  const date = readDate(useWatch({ control, name: 'startDate' })).value;
  const [offered] = useState(() => new Set([JSON.stringify(rates)]));
  useEffect(() => {
    if (table || !date || !offered.has(JSON.stringify(getValues('rates')))) return;
    const inForce = ratesOn(book, date);
    offered.add(JSON.stringify(inForce));
    setValue('rates', inForce);
  }, [table, date, book, offered, getValues, setValue]);

  return form;
}

function ratesOn(book: RateBook, date: IsoDate): RateTableForm['rates'] {
  return writeRates((code) => rateInForce(book, code, date).dailyRateArs);
}
