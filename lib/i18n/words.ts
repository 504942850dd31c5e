import { I18n } from 'i18n-js';
import { LIMITS } from '@/constants/limits';
import type { Catalogue, Language, TextKey } from './catalogue';
import { formatNumber } from './format';
import en from './locales/en.json';
import es from './locales/es.json';

export interface Words {
  language: Language;
  /**
   * `count` picks the plural and is shown by `%{n}`. Users' own text is never passed as a value,
   * since it could hold a placeholder: it is set beside the translated text instead.
   */
  t(key: TextKey, values?: { count?: number } & Record<string, string | number>): string;
  /** For messages that quote a limit by its name in `LIMITS`. */
  withLimits(key: TextKey): string;
  /** `1,5` in Spanish, `1.5` in English. */
  quantity(value: number): string;
}

const CATALOGUES: Record<Language, Catalogue> = { es, en };

// Assigned, since the constructor would spend start-up time on a deep copy.
const i18n = new I18n();
i18n.translations = CATALOGUES;

export const WORDS: Record<Language, Words> = { es: wordsIn('es'), en: wordsIn('en') };

function wordsIn(language: Language): Words {
  const quantity: Words['quantity'] = language === 'es' ? formatNumber : String;

  // An export asks for the same few texts thousands of times.
  const known = new Map<string, string>();

  const t: Words['t'] = (key, values) => {
    const request = values ? key + JSON.stringify(values) : key;
    const n = values?.count === undefined ? undefined : quantity(values.count);
    const text: string = known.get(request) ?? i18n.t(key, { ...values, n, locale: language });
    known.set(request, text);
    return text;
  };

  const withLimits: Words['withLimits'] = (key) => {
    const limits = Object.entries(LIMITS).map(([name, limit]) => [name, formatNumber(limit)]);
    return t(key, Object.fromEntries(limits));
  };

  return { language, t, withLimits, quantity };
}
