import { BLANK_FORM } from '@/lib/input/trip-form';
import { linesOf } from '@/lib/trips/trip';
import { startApp, storedSettings, storedTrips } from '../fakes/services';
import { NEWER_TABLE } from '../fixtures/rate-table';
import { APRIL_TABLE, aQuote, aTrip, BARE_RECORD, EXTRAS } from '../fixtures/trips';

const [A, B, C] = ['A', 'B', 'C'].map((label, position) => aTrip(position, { label, ...EXTRAS }));
const labels = (app) =>
  app
    .state()
    .trips.map((trip) => trip.label)
    .join('');
const withThree = () => startApp({ trips: [A, B, C] });

test('a trip is stored in wall time, with UTC instants and without its day lines', async () => {
  const app = await startApp();
  await app.saveDraft(aQuote());
  const [record] = storedTrips(app.disk);
  expect(record).toMatchObject({
    departureAt: '2026-03-10T08:00:00',
    createdAt: '2026-03-05T13:07:00.000Z',
  });
  expect(Object.keys(record).sort()).toEqual([...Object.keys(BARE_RECORD), 'rateTableDate'].sort());
});

test('a record of only the required fields opens, even with a broken table', async () => {
  const app = await startApp({ trips: [BARE_RECORD], rateTable: {} });
  expect(linesOf(app.state().trips[0]).map((line) => line.amountArs)).toEqual([30_000, 15_000]);
});

test('newest first goes by createdAt', async () => {
  const app = await startApp({ trips: [C, A, { ...B, updatedAt: '2030-01-01T00:00:00Z' }] });
  await app.saveDraft(aQuote({ label: 'N' }));
  expect(labels(app)).toBe('NABC');
});

test('a double tap saves once', async () => {
  const app = await startApp();
  await Promise.all([app.saveDraft(aQuote()), app.saveDraft(aQuote())]);
  expect(storedTrips(app.disk)).toHaveLength(1);
});

test('saving clears a filter only if it would hide the trip', async () => {
  const app = await withThree();
  app.refineFilter({ provinceCode: 'AR-X' });
  await app.saveDraft(aQuote());
  expect(app.state().filter).toEqual({ provinceCode: 'AR-X' });
  await app.saveDraft(aQuote({ provinceCode: 'AR-M' }));
  expect(app.state().filter).toEqual({});
});

describe('an edit', () => {
  test('keeps the id and the position, drops removed options, and ends on Save', async () => {
    const app = await withThree();
    app.startEdit(B);
    await app.saveDraft(aQuote({ label: 'E' }));
    expect(storedTrips(app.disk)[1]).toEqual({
      ...aTrip(1, { label: 'E' }),
      updatedAt: '2026-03-05T13:07:00.000Z',
    });
    await app.saveDraft(aQuote({ label: 'N' }));
    expect(labels(app)).toBe('NAEC');
  });

  test('of a trip deleted meanwhile is saved as a new trip', async () => {
    const app = await withThree();
    app.startEdit(B);
    await (await startApp({ disk: app.disk })).deleteTrips([B.id]);
    await app.saveDraft(aQuote({ label: 'E' }));
    expect(labels(app)).toBe('EAC');
    expect(app.state().trips[0].id).not.toBe(B.id);
  });

  test('gives back what was in the form before it', async () => {
    const app = await withThree();
    app.fillDraft({ label: 'half typed' });
    app.startEdit(A);
    app.startRepeat(B);
    app.dropDraft();
    expect(app.state().draft).toEqual({ form: { ...BLANK_FORM, label: 'half typed' } });
  });

  test('is dated after what it replaces, even on a clock that was set back', async () => {
    const app = await withThree();
    app.clock.time = 0;
    app.startEdit(A);
    await app.saveDraft(aQuote());
    expect(app.state().trips[0].updatedAt > A.updatedAt).toBe(true);
  });
});

test('recalculating starts from the stored trip, and leaves the others alone', async () => {
  const app = await withThree();
  const otherTab = await startApp({ disk: app.disk });
  otherTab.startEdit(A);
  await otherTab.saveDraft(aQuote({ label: 'E' }));
  await app.recalculateTrips([A.id], { bundled: NEWER_TABLE, company: [] });
  expect(storedTrips(app.disk)).toMatchObject([
    { label: 'E', standardArs: 150_000, rateTableVersion: 'T2' },
    B,
    C,
  ]);
});

describe('undo', () => {
  test('restores in place every trip deleted in its 5 seconds, though each delete is written at once', async () => {
    const twins = [A, B, C].map((trip) => ({ ...trip, createdAt: A.createdAt }));
    const app = await startApp({ trips: twins });
    await app.deleteTrips([B.id]);
    app.clock.time += 3_000;
    expect(await app.deleteTrips([A.id])).toBe(2);
    expect(storedTrips(app.disk)).toHaveLength(1);
    app.clock.time += 5_000;
    await app.undoDelete();
    expect(storedTrips(app.disk)).toEqual(twins);
  });

  test('does nothing afterwards', async () => {
    const app = await withThree();
    await app.deleteTrips([A.id]);
    app.clock.time += 5_001;
    expect(await app.undoDelete()).toBe(0);
    await app.deleteTrips([B.id]);
    await app.undoDelete();
    expect(labels(app)).toBe('BC');
  });

  test('does nothing after Delete all', async () => {
    const app = await withThree();
    await app.deleteTrips([A.id]);
    await Promise.all([app.deleteAllTrips(), app.undoDelete()]);
    expect(storedTrips(app.disk)).toEqual([]);
  });

  test('can be tried again if it fails', async () => {
    const app = await withThree();
    await app.deleteTrips([A.id]);
    app.faults.write = () => true;
    await expect(app.undoDelete()).rejects.toThrow();
    expect(labels(app)).toBe('BC');
    app.faults.write = undefined;
    await app.undoDelete();
    expect(labels(app)).toBe('ABC');
  });
});

test('Delete all ignores filters, and also removes recovery copies of trips and exported files', async () => {
  const app = await startApp({ trips: [A, B], settings: { companyRates: [APRIL_TABLE] } });
  app.disk.texts.set('legua.trips.recovery.1', 'x').set('legua.settings.recovery.1', 'y');
  app.refineFilter({ search: 'A' });
  await app.deleteAllTrips();
  expect(storedTrips(app.disk)).toEqual([]);
  expect([...app.disk.texts.keys()]).toEqual([
    'legua.trips',
    'legua.settings',
    'legua.settings.recovery.1',
  ]);
  expect(storedSettings(app.disk).companyRates).toEqual([APRIL_TABLE]);
  expect(app.outbox.cacheClearings).toBe(1);
});
