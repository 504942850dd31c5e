import { dateOf, inArgentina } from '@/lib/allowance/wall-time';
import type { Catalogue } from '@/lib/i18n/catalogue';
import type { Words } from '@/lib/i18n/words';
import { fold } from '@/lib/utils/text';

const LONGEST_SUBJECT = 40;

/** `legua-viajes-ruta-sur-2026-03-31`. Of the user's text, only letters and digits get in. */
export function fileName(
  kind: keyof Catalogue['fileNames'],
  now: Date,
  { t }: Words,
  subject = '',
): string {
  const subjectWords =
    fold(subject)
      .slice(0, LONGEST_SUBJECT)
      .match(/[a-z0-9]+/g) ?? [];
  return ['legua', t(`fileNames.${kind}`), ...subjectWords, dateOf(inArgentina(now))].join('-');
}
