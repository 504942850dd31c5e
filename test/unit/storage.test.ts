import { manyTrips } from '@/dev/many-trips';
import { createAppStore } from '@/lib/state/create-app-store';
import { SETTINGS_KEY, TRIPS_KEY } from '@/lib/storage/trip-store';
import { pause } from '@/lib/utils/pause';
import { fakeServices, startApp, storedSettings, storedTrips } from '../fakes/services';
import { BOOK, NEWER_TABLE } from '../fixtures/rate-table';
import { APRIL_TABLE, aQuote, aTrip } from '../fixtures/trips';

const TRIP = aTrip();
const STORED = { trips: [TRIP], settings: { companyRates: [APRIL_TABLE] } };
const MAY_TABLE = { effectiveDate: '2026-05-01', rates: { 'AR-X': 46_000 } };
const snapshot = (disk) => Object.fromEntries(disk.texts);
const recoveries = (disk) =>
  [...disk.texts].filter(([key]) => key.includes('recovery')).map(([, text]) => text);

test('opening the app writes nothing', async () => {
  expect(snapshot((await startApp()).disk)).toEqual({});
});

test('a write waits for loading to end, and the screen waits for the write', async () => {
  let release;
  const gate = new Promise((resolve) => (release = resolve));
  const services = fakeServices({ ...STORED, faults: { stall: () => gate } });
  const { store, actions } = createAppStore(services);
  const work = Promise.all([actions.reload(), actions.saveDraft(aQuote())]);
  await pause();
  expect(storedTrips(services.disk)).toHaveLength(1);
  expect(store.getState().trips).toHaveLength(0);
  release();
  await work;
  expect(store.getState().trips).toHaveLength(2);
});

test('two tabs that write at once keep each other’s changes', async () => {
  const one = await startApp({ ...STORED, faults: { stall: () => pause(2) } });
  const two = await startApp({ disk: one.disk, faults: { stall: () => pause(1) } });
  await Promise.all([
    one.saveDraft(aQuote({ label: 'one' })),
    two.saveDraft(aQuote({ label: 'two' })),
    one.deleteTrips([TRIP.id]),
    one.setAppearance({ theme: 'dark' }),
    two.saveCompanyTable(MAY_TABLE),
  ]);
  expect(
    storedTrips(one.disk)
      .map((trip) => trip.label)
      .sort(),
  ).toEqual(['one', 'two']);
  expect(storedSettings(one.disk)).toMatchObject({
    theme: 'dark',
    companyRates: [APRIL_TABLE, MAY_TABLE],
  });
  await expect(one.saveCompanyTable(MAY_TABLE, APRIL_TABLE)).rejects.toThrow('dateTaken');
});

test('two tabs that edit one table keep each other’s amounts', async () => {
  const one = await startApp(STORED);
  const two = await startApp({ disk: one.disk });
  await two.saveCompanyTable(
    { ...APRIL_TABLE, rates: { ...APRIL_TABLE.rates, 'AR-M': 60_000 } },
    APRIL_TABLE,
  );
  await one.saveCompanyTable({ ...APRIL_TABLE, rates: { 'AR-X': 45_000 } }, APRIL_TABLE);
  expect(storedSettings(one.disk).companyRates[0].rates).toEqual({
    'AR-X': 45_000,
    'AR-M': 60_000,
  });
});

describe.each([TRIPS_KEY, SETTINGS_KEY])('when %s cannot be read', (key) => {
  const start = (quirks) =>
    startApp({ ...STORED, faults: { quirks, read: (asked) => asked === key } });
  const condition = (app) =>
    app.state()[key === TRIPS_KEY ? 'tripsCondition' : 'settingsCondition'];

  test('nothing is written, and the disclaimer, theme and language hold in memory', async () => {
    const app = await start();
    const before = snapshot(app.disk);
    await expect(app.saveDraft(aQuote())).rejects.toThrow('unreadable');
    await expect(app.saveCompanyTable(MAY_TABLE)).rejects.toThrow('unreadable');
    await expect(app.deleteAllTrips()).rejects.toThrow('unreadable');
    await app.acceptDisclaimer();
    await app.setAppearance({ theme: 'dark', language: 'en' });
    expect(app.state().settings).toMatchObject({
      disclaimerAccepted: true,
      theme: 'dark',
      language: 'en',
    });
    expect(snapshot(app.disk)).toEqual(before);
  });

  test('a retry that works brings everything back, and stores what was held', async () => {
    const app = await start();
    await app.setAppearance({ theme: 'dark' });
    app.faults.read = undefined;
    await app.reload();
    expect(condition(app)).toBe('sound');
    expect(app.state().trips).toEqual([TRIP]);
    expect(storedSettings(app.disk)).toEqual({ ...STORED.settings, theme: 'dark' });
  });

  test('a retry that finds nothing, as on iOS, still writes nothing, and a restart finds it all', async () => {
    const app = await start('ios');
    app.faults.read = undefined;
    await app.reload();
    expect(condition(app)).toBe('vanished');
    await app.acceptDisclaimer();
    await expect(app.saveDraft(aQuote())).rejects.toThrow('unreadable');
    expect((await startApp({ disk: app.disk })).state()).toMatchObject(STORED);
  });

  test('Start over erases that key alone', async () => {
    const app = await start('ios');
    await app.startOver();
    expect(condition(app)).toBe('sound');
    expect({ trips: storedTrips(app.disk), settings: storedSettings(app.disk) }).toEqual({
      ...STORED,
      ...(key === TRIPS_KEY ? { trips: [] } : { settings: {} }),
    });
  });
});

test('Start over spares a key that was readable when the user agreed', async () => {
  const app = await startApp({ ...STORED, faults: { read: (key) => key === SETTINGS_KEY } });
  app.faults.read = () => true;
  await expect(app.startOver()).rejects.toThrow('unreadable');
  expect(storedTrips(app.disk)).toEqual([TRIP]);
});

describe.each([
  ['trips', '[{"id":', (app) => app.saveDraft(aQuote())],
  ['trips', '{"not":"a list"}', (app) => app.saveDraft(aQuote())],
  ['settings', '{"companyRates":[', (app) => app.saveCompanyTable(MAY_TABLE)],
  ['settings', 'null', (app) => app.saveCompanyTable(MAY_TABLE)],
])('when the %s are %s', (part, text, write) => {
  test('there is a notice, and one recovery copy made before the first write', async () => {
    const app = await startApp({
      [part]: text,
      faults: { write: (key) => !key.includes('recovery') },
    });
    expect(app.state()).toMatchObject({
      damageNotice: 'shown',
      trips: [],
      settings: { language: 'es' },
    });
    expect(recoveries(app.disk)).toEqual([]);
    await expect(write(app)).rejects.toThrow();
    app.faults.write = undefined;
    await write(app);
    expect(recoveries(app.disk)).toEqual([text]);
  });

  test('the write fails if the copy does', async () => {
    const app = await startApp({
      [part]: text,
      faults: { write: (key) => key.includes('recovery') },
    });
    await expect(write(app)).rejects.toThrow();
    expect([...app.disk.texts.values()]).toEqual([text]);
  });
});

test('a second damage does not overwrite the first copy', async () => {
  const app = await startApp({ trips: 'first' });
  await app.saveDraft(aQuote());
  app.disk.texts.set(TRIPS_KEY, 'second');
  await app.saveDraft(aQuote());
  expect(recoveries(app.disk)).toEqual(['first', 'second']);
});

test('invalid records and unknown fields stay untouched while the others load and change', async () => {
  const odd = [null, 7, { ...aTrip(1), returnAt: '2026-02-31T08:00:00' }];
  const app = await startApp({ trips: [...odd, { ...TRIP, approvedBy: 'office' }] });
  expect(app.state()).toMatchObject({ trips: [TRIP], invalidTripCount: 3, damageNotice: 'none' });
  app.startEdit(TRIP);
  await app.saveDraft(aQuote({ label: 'edited' }));
  await app.deleteTrips([TRIP.id]);
  await app.undoDelete();
  expect(storedTrips(app.disk)).toMatchObject([...odd, { label: 'edited', approvedBy: 'office' }]);
});

test('an invalid setting or table spoils no other, and stays as it is', async () => {
  const badTable = { effectiveDate: '2026-01-01', rates: { 'AR-X': -1 } };
  const settings = {
    theme: 'sepia',
    language: 'en',
    future: 1,
    companyRates: [badTable, APRIL_TABLE],
  };
  const app = await startApp({ settings });
  expect(app.state().settings).toMatchObject({
    theme: 'system',
    language: 'en',
    companyRates: [APRIL_TABLE],
  });
  await app.deleteCompanyTable(APRIL_TABLE.effectiveDate);
  expect(storedSettings(app.disk)).toEqual({ ...settings, companyRates: [badTable] });
});

test.each([
  ['save', (app) => app.saveDraft(aQuote())],
  ['delete', (app) => app.deleteTrips([TRIP.id])],
  ['Delete all', (app) => app.deleteAllTrips()],
  [
    'recalculation',
    (app) => app.recalculateTrips([TRIP.id], { bundled: NEWER_TABLE, company: [] }),
  ],
  ['theme change', (app) => app.setAppearance({ theme: 'dark' })],
  ['table deletion', (app) => app.deleteCompanyTable(APRIL_TABLE.effectiveDate)],
])('a failed %s leaves the screen true, and does not sneak in from iOS’s cache', async (_, act) => {
  const app = await startApp({ ...STORED, faults: { quirks: 'ios', write: () => true } });
  const { trips, settings } = app.state();
  await expect(act(app)).rejects.toThrow();
  await app.reload();
  expect(app.state().trips).toEqual(trips);
  expect(app.state().settings).toEqual(settings);
});

describe('the list’s limits', () => {
  const trips = manyTrips(3_000, 3, BOOK);

  test('it is nearly full from 90 %', async () => {
    const app = await startApp({ trips: trips.slice(0, 2_699) });
    expect(app.state().isNearlyFull).toBe(false);
    await app.saveDraft(aQuote());
    expect(app.state().isNearlyFull).toBe(true);
  });

  test('trip 3,001 is refused until another is deleted', async () => {
    const app = await startApp({ trips });
    await expect(app.saveDraft(aQuote())).rejects.toThrow('full');
    await app.deleteTrips([trips[0].id]);
    await app.saveDraft(aQuote());
    expect(storedTrips(app.disk)).toHaveLength(3_000);
  });

  test('1.9 MB is counted in UTF-8, and a list already past it can still shrink', async () => {
    const app = await startApp({ trips: [{ ...TRIP, note: 'ñ'.repeat(950_000) }, aTrip(1)] });
    await expect(app.saveDraft(aQuote())).rejects.toThrow('full');
    await app.deleteTrips([aTrip(1).id]);
    expect(app.state().trips).toHaveLength(1);
  });
});
