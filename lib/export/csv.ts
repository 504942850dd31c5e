import { unparse } from 'papaparse';
import type { Language } from '@/lib/i18n/catalogue';
import { formatMoment } from '@/lib/i18n/format';
import type { Words } from '@/lib/i18n/words';
import type { Trip } from '@/lib/trips/trip';
import { COLUMNS, type Column } from './columns';

const BYTE_ORDER_MARK = '\ufeff';

/** What a spreadsheet would run. Papa Parse's own pattern misses leading spaces and line breaks. */
const FORMULA = /^\s*[=+\-@]/;

const MARKS: Record<Language, { delimiter: string; decimal: string }> = {
  es: { delimiter: ';', decimal: ',' },
  en: { delimiter: ',', decimal: '.' },
};

export function tripsCsv(trips: readonly Trip[], words: Words): string {
  const fields = COLUMNS.map((column) => words.t(column.title));
  const data = trips.map((trip) => COLUMNS.map((column) => cell(column, trip, words)));
  const { delimiter } = MARKS[words.language];
  return BYTE_ORDER_MARK + unparse({ fields, data }, { delimiter, escapeFormulae: FORMULA });
}

function cell(column: Column, trip: Trip, words: Words): string {
  if (column.kind === 'text') return column.read(trip, words);
  if (column.kind === 'moment') return formatMoment(column.read(trip));
  return String(column.read(trip)).replace('.', MARKS[words.language].decimal);
}
