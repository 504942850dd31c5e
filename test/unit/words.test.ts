import { sharedText } from '@/lib/export/shared-text';
import { dateRange } from '@/lib/i18n/calendar-words';
import { foldedDayEntries } from '@/lib/i18n/folded-days';
import { formatDuration, formatMoment, formatPesos } from '@/lib/i18n/format';
import en from '@/lib/i18n/locales/en.json';
import es from '@/lib/i18n/locales/es.json';
import { dayEntry, noAllowanceMessage, rangeEntries, sourcesOf } from '@/lib/i18n/trip-words';
import { WORDS } from '@/lib/i18n/words';
import { linesOf } from '@/lib/trips/trip';
import { APRIL_BOOK, aQuote, EXTRAS, TOUR } from '../fixtures/trips';
import { inEachZone } from '../support/zones';

const notesOf = (quote) => linesOf(quote).map((line) => dayEntry(line, quote, WORDS.en).note);
const plain = (text) => text.replaceAll('\u00a0', ' ');

test('both languages have the same keys with the same placeholders', () => {
  const outline = (node) =>
    typeof node === 'string'
      ? (node.match(/%\{\w+\}/g) ?? []).sort()
      : Object.fromEntries(Object.entries(node).map(([key, child]) => [key, outline(child)]));
  expect(outline(en)).toEqual(outline(es));
});

test('amounts are es-AR in both languages, and days follow the language', () => {
  const currency = new Intl.NumberFormat('es-AR', {
    style: 'currency',
    currency: 'ARS',
    maximumFractionDigits: 0,
  });
  expect([0, 1_234, 125_400].map(formatPesos)).toEqual([0, 1_234, 125_400].map(currency.format));
  expect(WORDS.es.t('counts.days', { count: 1.5 })).toBe('1,5 días');
  expect(WORDS.en.t('counts.days', { count: 1.5 })).toBe('1.5 days');
});

test('minutes show when they are not zero', () => {
  expect([225, 3_720, 1_455].map(formatDuration)).toEqual(['3 h 45 min', '2 d 14 h', '1 d 15 min']);
});

inEachZone(() => {
  test('dates read day first and times in 24 hours', () => {
    expect(formatMoment('2026-02-01T22:00:00')).toBe('01/02/2026 22:00');
    expect(formatMoment('2026-09-06T00:00:00')).toBe('06/09/2026 00:00');
    expect(dateRange(aQuote(), 'en')).toBe('10 Mar – 12 Mar 2026');
  });
});

test('a line says why it counts as it does', () => {
  expect(notesOf(aQuote({ from: '03-10 18:00', to: '03-12 08:00' }))).toEqual([
    'Full day',
    '14 h count as a full day',
    'Covered by the day before',
  ]);
  expect(
    notesOf(aQuote({ from: '03-01 08:00', to: '03-16 14:00', provided: 'meals' })).at(-1),
  ).toBe('6 h count as half a day · 80 % after day 15 · 75 % with meals provided');
});

test('a trip of no days says why, and has a dash for its per-day figure', () => {
  const short = aQuote({ rule: 'strict', to: '03-10 11:45' });
  expect(noAllowanceMessage(short, WORDS.en)).toBe('No allowance for trips under 4 hours');
  expect(noAllowanceMessage(aQuote({ rule: 'strict', to: '03-10 12:00' }), WORDS.en)).toContain(
    '8 hours',
  );
  expect(rangeEntries(short, WORDS.en)[0].note).toBe('— a day');
});

test('over 10 lines fold, with the taper still visible', () => {
  const folded = (to) => {
    const quote = aQuote({ from: '03-01 08:00', to });
    return foldedDayEntries(linesOf(quote), quote, WORDS.en);
  };
  expect(folded('03-10 22:00')).toHaveLength(10);
  expect(folded('03-21 08:00')).toEqual([
    { title: 'Sun 01/03 – Sun 15/03', note: '15 full days', amountArs: 600_000 },
    { title: 'Mon 16/03 – Fri 20/03', note: '5 full days · 80 % after day 15', amountArs: 160_000 },
    { title: 'Sat 21/03', note: 'Covered by the day before', amountArs: 0 },
  ]);
});

test('a company rate is never credited to InfoLEG', () => {
  const quote = aQuote({ book: APRIL_BOOK, from: '04-10 08:00', to: '04-12 22:00' });
  expect(sourcesOf(quote, WORDS.en)).toEqual(['Company table · effective 01/04/2026']);
  expect(sharedText(quote, WORDS.es)).not.toMatch(/infoleg/i);
});

test('the shared text names the rule, the rate, the table’s date and the disclaimer', () => {
  expect(plain(sharedText(aQuote({ label: '%{n} $& <b>' }), WORDS.en)))
    .toBe(`*Travel allowance estimate*
Label: %{n} $& <b>
Route: Córdoba
Departure: 10/03/2026 08:00
Return: 12/03/2026 22:00
Duration: 2 d 14 h
Billable days: 3 (2 full days + 14 h as a full day)

*Budget ranges*
• Economy: $ 102.000 ($ 34.000 a day)
• Standard: $ 120.000 ($ 40.000 a day)
• Extended: $ 150.000 ($ 50.000 a day)

*Day by day*
• Tue 10/03: $ 40.000 (Full day)
• Wed 11/03: $ 40.000 (Full day)
• Thu 12/03: $ 40.000 (14 h count as a full day)

Daily rate: $ 40.000
Partial-day rule: Standard
Source of the rates: Legua’s suggested table T1 · effective 01/02/2026 · derived from regulations published on InfoLEG

${en.disclaimer.footnote}`);
});

test('a tour’s shared text has its places, subtotals and extra costs', () => {
  const text = plain(sharedText(aQuote({ ...TOUR, ...EXTRAS }), WORDS.es));
  for (const line of [
    'Recorrido: Córdoba → Mendoza → Neuquén',
    '• Mar 10/03 · Mendoza: $ 47.900',
    '• Neuquén: $ 117.000 (2 días)',
    '• Distancia: $ 130.326 (1.400 km × $ 93,09)',
    '• Peajes: $ 18.500',
  ]) {
    expect(text).toContain(line);
  }
});
