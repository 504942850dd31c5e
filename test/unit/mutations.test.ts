import * as fc from 'fast-check';
import { readBackup } from '@/lib/export/backup';
import { tripsCsv } from '@/lib/export/csv';
import { estimatePage } from '@/lib/export/print/estimate-page';
import { reportPage } from '@/lib/export/print/report-page';
import { sharedText } from '@/lib/export/shared-text';
import { dateRange } from '@/lib/i18n/calendar-words';
import { WORDS } from '@/lib/i18n/words';
import { formFor } from '@/lib/input/trip-form';
import { Refusal } from '@/lib/refusal';
import { recalculationReason, staleTablesOf } from '@/lib/trips/rate-age';
import { pickedFile, startApp, storedSettings, storedTrips } from '../fakes/services';
import { BOOK } from '../fixtures/rate-table';
import { APRIL_TABLE, aQuote, aTrip, BARE_RECORD, EXTRAS, TOUR } from '../fixtures/trips';
import { mutationsOf } from '../support/mutations';

const RUNS = {
  seed: Number(process.env.FAULT_SEED ?? 1),
  numRuns: Number(process.env.FAULT_RUNS ?? 300),
};
const TRIPS = [aTrip(0, { label: 'Gira', provided: 'meals', ...TOUR, ...EXTRAS }), BARE_RECORD];
const SETTINGS = {
  theme: 'dark',
  kmRateArs: 93.09,
  lastBackupAt: '2026-03-01T12:00:00.000Z',
  companyRates: [APRIL_TABLE],
};

jest.setTimeout(60_000 + 100 * RUNS.numRuns);

/** Everything that the screens and the exports work out from what was loaded. */
function everythingShown(app) {
  const { trips, settings } = app.state();
  const book = { ...BOOK, company: settings.companyRates };
  const now = app.services.now();
  const perTrip = trips.map((trip) => [
    sharedText(trip, WORDS.es),
    estimatePage(trip, now, WORDS.es),
    dateRange(trip, 'es'),
    recalculationReason(trip, book),
    staleTablesOf(trip),
    formFor(trip),
  ]);
  return JSON.stringify([perTrip, reportPage(trips, {}, now, WORDS.es), tripsCsv(trips, WORDS.es)]);
}

test('mutated storage opens, shows no nonsense, and loses nothing at the next save', () =>
  fc.assert(
    fc.asyncProperty(mutationsOf(TRIPS), mutationsOf(SETTINGS), async (trips, settings) => {
      const app = await startApp({ trips, settings });
      expect(everythingShown(app)).not.toMatch(/NaN|Infinity|undefined|\[missing/);

      const wasDamaged = app.state().tripsCondition === 'damaged';
      await app.saveDraft(aQuote());
      if (wasDamaged) expect([...app.disk.texts.values()]).toContain(trips);
      else
        expect(JSON.stringify(storedTrips(app.disk).slice(1))).toBe(
          JSON.stringify(JSON.parse(trips)),
        );
    }),
    RUNS,
  ));

test('a mutated backup is restored whole or refused with a cause', () =>
  fc.assert(
    fc.asyncProperty(
      mutationsOf({ app: 'legua', version: 1, companyRates: [APRIL_TABLE], trips: TRIPS }),
      async (text) => {
        const app = await startApp({ trips: [aTrip(9)] });
        const error = await readBackup(pickedFile(text))
          .then(app.restore)
          .catch((thrown) => thrown);
        const counts = [
          storedTrips(app.disk).length - 1,
          storedSettings(app.disk).companyRates?.length ?? 0,
        ];

        const file = error ? { companyRates: [] } : JSON.parse(text);
        expect(error === undefined || error instanceof Refusal).toBe(true);
        expect(counts).toEqual([file.trips?.length ?? 0, file.companyRates.length]);
        expect(storedTrips(app.disk)[0]).toEqual(aTrip(9));
        expect(everythingShown(app)).not.toMatch(/NaN|Infinity|undefined|\[missing/);
      },
    ),
    RUNS,
  ));
