import { z } from 'zod/v3';
import { LIMITS } from '@/constants/limits';
import type { Words } from '@/lib/i18n/words';
import { Refusal } from '@/lib/refusal';
import type { OutgoingFile, PickedFile } from '@/lib/services';
import { parseJson } from '@/lib/utils/json';
import { fileName } from './file-name';

const FORMAT_VERSION = 1;
const OUR_MARK = /"app"\s*:\s*"legua"/;

const headerSchema = z.object({ app: z.literal('legua'), version: z.number().int().positive() });

/** Records travel as they are stored, valid or not. A file of company rates has no `trips`. */
const backupSchema = z.object({
  companyRates: z.array(z.unknown()).readonly(),
  trips: z.array(z.unknown()).readonly().optional(),
});

export type Backup = z.infer<typeof backupSchema>;

export function backupFile(backup: Backup, now: Date, words: Words): OutgoingFile {
  const header = { app: 'legua', version: FORMAT_VERSION, createdAt: now.toISOString() };
  return {
    name: `${fileName(backup.trips ? 'backup' : 'rates', now, words)}.json`,
    mimeType: 'application/json',
    content: `${asciiOnly(JSON.stringify({ ...header, ...backup }, null, 2))}\n`,
  };
}

export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.bytes > LIMITS.backupMegabytes * 1_000_000) throw new Refusal('fileTooLarge');

  // `trim` also drops a byte-order mark.
  const text = (await file.text()).trim();
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new Refusal(OUR_MARK.test(text) ? 'fileCut' : 'fileForeign');
  if (header.version > FORMAT_VERSION) throw new Refusal('fileNewer');

  const backup = backupSchema.safeParse(json).data;
  if (!backup) throw new Refusal('fileCut');
  return backup;
}

/** With ñ written as `\u00f1`, an editor that saves the file as Windows-1252 changes no label. */
function asciiOnly(json: string): string {
  const escape = (char: string): string => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return json.replace(/[\u0080-\uffff]/g, escape);
}
