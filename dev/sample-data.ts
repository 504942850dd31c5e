/** Made-up trips and tables for the demo, the screenshots and the tests. The real calculation prices them. */
import { plusMinutes } from '@/lib/allowance/wall-time';
import bundledTable from '@/lib/rates/bundled-table.json';
import type { CompanyTable, RateBook } from '@/lib/rates/rate-book';
import { ratesFromRegions, rateTableSchema } from '@/lib/rates/rate-table';
import { priceTrip } from '@/lib/trips/pricing';
import type { Plan, Quote, Trip } from '@/lib/trips/trip';

export const BUNDLED_BOOK: RateBook = { bundled: rateTableSchema.parse(bundledTable), company: [] };

export const OLDER_BOOK: RateBook = {
  company: [],
  bundled: {
    ...BUNDLED_BOOK.bundled,
    version: '2025.06',
    effectiveDate: '2025-06-01',
    rates: ratesFromRegions({
      noroeste: 38_300,
      noreste: 26_800,
      cuyo: 38_300,
      centro: 32_000,
      sur: 46_800,
      metropolitana: 26_800,
    }),
  },
};

export const SAMPLE_TABLES: CompanyTable[] = [
  { effectiveDate: '2026-04-01', rates: { 'AR-X': 44_000, 'AR-S': 44_000, 'AR-M': 52_000 } },
  {
    effectiveDate: '2026-09-01',
    rates: Object.fromEntries(
      BUNDLED_BOOK.bundled.rates.map((rate) => [
        rate.provinceCode,
        rate.zone === 'patagonia' ? 75_000 : 55_000,
      ]),
    ),
  },
];

function span(departure: string, back: string): Pick<Plan, 'departureAt' | 'returnAt'> {
  return { departureAt: `2026-${departure}:00`, returnAt: `2026-${back}:00` };
}

const SAMPLE_PLANS: Plan[] = [
  {
    label: 'Gira de ventas',
    provinceCode: 'AR-X',
    ...span('03-09T07:00', '03-13T19:00'),
    stops: [
      { provinceCode: 'AR-M', from: '2026-03-10' },
      { provinceCode: 'AR-Q', from: '2026-03-12' },
    ],
  },
  { label: 'Ruta Mendoza', provinceCode: 'AR-M', ...span('03-10T08:00', '03-12T22:00') },
  {
    label: 'Camión 12',
    provinceCode: 'AR-U',
    ...span('03-17T05:30', '03-20T21:00'),
    distance: { kilometres: 1_400, rateArs: 93.09, replacesDays: false },
    otherCosts: [{ name: 'Peajes', amountArs: 18_500 }],
  },
  {
    label: 'Auditoría norte',
    provinceCode: 'AR-A',
    ...span('03-24T09:00', '03-26T15:00'),
    provided: 'lodging',
  },
  {
    label: 'Camión 12',
    provinceCode: 'AR-N',
    ...span('04-06T06:00', '04-08T20:00'),
    distance: { kilometres: 2_100, rateArs: 93.0915, replacesDays: true },
  },
  { label: null, provinceCode: 'AR-C', ...span('04-14T07:00', '04-14T20:00') },
  { label: 'Obra Rosario', provinceCode: 'AR-S', ...span('03-23T08:00', '04-12T14:00') },
];

/** The quote as the `position`th newest saved trip. */
export function savedAs(quote: Quote, position: number): Trip {
  const id = `00000000-0000-4000-8000-${String(position).padStart(12, '0')}`;
  const createdAt = `${plusMinutes('2026-03-01', -position)}.000Z`;
  return { id, ...quote, createdAt, updatedAt: createdAt };
}

export function sampleTrips(book = BUNDLED_BOOK): Trip[] {
  return SAMPLE_PLANS.map((plan, index) => savedAs(priceTrip(plan, 'standard', book), index));
}
