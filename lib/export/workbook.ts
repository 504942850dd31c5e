import type { Cell, CellObject } from 'write-excel-file/universal';
import { PALETTES } from '@/constants/palette';
import { toUtcDate } from '@/lib/allowance/wall-time';
import type { Words } from '@/lib/i18n/words';
import type { Trip } from '@/lib/trips/trip';
import { sumOf } from '@/lib/utils/lists';
import { COLUMNS, type Column } from './columns';
import { writeXlsxFile } from './xlsx-writer';

const FORMATS = {
  moment: 'dd/mm/yyyy hh:mm',
  days: '0.0',
  pesos: '"$" #,##0',
};

const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: PALETTES.light.onFill,
  backgroundColor: PALETTES.light.accentFill,
  alignVertical: 'center',
  wrap: true,
  height: 32,
} satisfies CellObject;

const TOTAL_STYLE = { fontWeight: 'bold', topBorderStyle: 'thin' } satisfies CellObject;

export async function tripsWorkbook(
  trips: readonly Trip[],
  words: Words,
): Promise<Uint8Array<ArrayBuffer>> {
  const { t } = words;
  const rows: Cell[][] = [
    COLUMNS.map((column) => ({
      ...HEADER_STYLE,
      value: t(column.title),
      align: column.kind === 'text' ? 'left' : 'right',
    })),
    ...trips.map((trip) => COLUMNS.map((column) => cell(column, trip, words))),
    COLUMNS.map((column, index) =>
      index === 0 ? { ...TOTAL_STYLE, value: t('columns.total') } : totalCell(column, index, trips),
    ),
    [],
    [{ value: t('disclaimer.footnote'), fontStyle: 'italic' }],
  ];

  const file = writeXlsxFile(
    rows,
    {
      sheet: t('report.trips'),
      columns: COLUMNS.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
      orientation: 'landscape',
    },
    { fontFamily: 'Arial', fontSize: 10 },
  );
  return new Uint8Array(await file.toArrayBuffer());
}

function cell(column: Column, trip: Trip, words: Words): Cell {
  // A string is stored as text, whatever it starts with.
  if (column.kind === 'text') return column.read(trip, words) || null;
  const format = FORMATS[column.kind];
  if (column.kind === 'moment') return { type: Date, format, value: toUtcDate(column.read(trip)) };
  return { type: Number, format, value: column.read(trip) };
}

/** A live sum, with its value filled in for previews that run no formulas. */
function totalCell(column: Column, index: number, trips: readonly Trip[]): Cell {
  if (!('hasTotal' in column)) return TOTAL_STYLE;
  const letter = String.fromCharCode('A'.charCodeAt(0) + index);
  return {
    ...TOTAL_STYLE,
    type: Number,
    format: FORMATS[column.kind],
    formula: `SUM(${letter}2:${letter}${trips.length + 1})`,
    value: sumOf(trips, column.read),
  };
}
