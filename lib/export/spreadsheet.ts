import type { Words } from '@/lib/i18n/words';
import type { OutgoingFile } from '@/lib/services';
import type { Trip } from '@/lib/trips/trip';

export type SpreadsheetFormat = 'xlsx' | 'csv';

interface Writer {
  mimeType: string;
  write(trips: readonly Trip[], words: Words): Promise<OutgoingFile['content']>;
}

/** Each writer and its library load on first use. */
const WRITERS: Record<SpreadsheetFormat, Writer> = {
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    write: async (trips, words) => (await import('./workbook')).tripsWorkbook(trips, words),
  },
  csv: {
    mimeType: 'text/csv',
    write: async (trips, words) => (await import('./csv')).tripsCsv(trips, words),
  },
};

export async function spreadsheetFile(
  format: SpreadsheetFormat,
  name: string,
  trips: readonly Trip[],
  words: Words,
): Promise<OutgoingFile> {
  const { mimeType, write } = WRITERS[format];
  return { name: `${name}.${format}`, mimeType, content: await write(trips, words) };
}
