import { readFileSync } from 'node:fs';
import { readBackup } from '@/lib/export/backup';
import { linesOf } from '@/lib/trips/trip';
import { pickedFile, startApp } from '../fakes/services';

// What a release wrote is never edited. A release that changes a format adds a folder of its own.
const fixture = (name) => readFileSync(`test/fixtures/release-1.0.0/${name}.json`, 'utf8');

function expectEverything(app) {
  const { trips, settings } = app.state();
  expect(
    trips.map((trip) => [
      trip.label,
      trip.standardArs,
      linesOf(trip).map((line) => line.amountArs),
    ]),
  ).toEqual([
    ['Ruta Córdoba', 120_000, [40_000, 40_000, 40_000]],
    ['Gira; "Sur"', 252_800, [40_000, 47_900, 47_900, 58_500, 58_500]],
    [null, 268_826, [40_000, 40_000, 40_000]],
    [null, 124_000, [40_000, 40_000, 44_000, 0]],
    [null, 60_000, [15_000, 30_000, 15_000]],
    [null, 195_492, [0, 0, 0]],
  ]);
  expect(settings.companyRates).toMatchObject([
    { effectiveDate: '2026-04-01', rates: { 'AR-X': 44_000 } },
  ]);
}

test('what 1.0.0 stored opens whole', async () => {
  const app = await startApp({
    trips: fixture('legua.trips'),
    settings: fixture('legua.settings'),
  });
  expectEverything(app);
  expect(app.state().settings).toEqual(JSON.parse(fixture('legua.settings')));
});

test('a backup from 1.0.0 restores whole', async () => {
  const app = await startApp();
  await app.restore(await readBackup(pickedFile(fixture('backup'))));
  expectEverything(app);
});
