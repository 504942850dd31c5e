import { manyTrips } from '@/dev/many-trips';
import { readBackup } from '@/lib/export/backup';
import { WORDS } from '@/lib/i18n/words';
import { TRIPS_KEY } from '@/lib/storage/trip-store';
import { pickedFile, startApp, storedSettings, storedTrips } from '../fakes/services';
import { BOOK } from '../fixtures/rate-table';
import { APRIL_TABLE, aTrip, TOUR } from '../fixtures/trips';

const STORED = {
  trips: [
    aTrip(0, { label: 'Muñoz; "Sur" 🚚', ...TOUR }),
    { ...aTrip(1), future: 1 },
    { id: 'invalid' },
  ],
  settings: { theme: 'dark', companyRates: [APRIL_TABLE, 'invalid'] },
};
const backupText = async () => (await (await startApp(STORED)).makeBackup(WORDS.es)).content;
const read = (text) => readBackup(pickedFile(text));
const later = (record, fields) => ({ ...record, ...fields, updatedAt: '2026-06-01T00:00:00.000Z' });

test('a backup carries everything, invalid records as they are, and restoring twice changes nothing', async () => {
  const backup = await read(await backupText());
  const app = await startApp();
  expect(await app.previewRestore(backup)).toMatchObject({
    trips: { added: 2, updated: 0, carried: 1 },
    tables: { added: 1, updated: 0, carried: 1 },
  });
  expect(app.disk.texts.size).toBe(0);

  await app.restore(backup);
  app.faults.write = () => true;
  await app.restore(backup);
  expect(storedTrips(app.disk)).toEqual(STORED.trips);
  expect(storedSettings(app.disk)).toEqual({ companyRates: STORED.settings.companyRates });
});

test('the later updatedAt wins, for trips and for tables, and nothing is deleted', async () => {
  const may = { ...APRIL_TABLE, effectiveDate: '2026-05-01' };
  const [ours, theirs] = [{ rates: { 'AR-X': 1 } }, { rates: { 'AR-X': 2 } }];
  const app = await startApp({
    trips: [later(aTrip(0), { label: 'ours' }), aTrip(1), aTrip(2)],
    settings: { companyRates: [later(APRIL_TABLE, ours), may] },
  });
  await app.restore({
    trips: [aTrip(0), later(aTrip(1), { label: 'theirs' })],
    companyRates: [APRIL_TABLE, later(may, theirs)],
  });
  expect(storedTrips(app.disk).map((trip) => trip.label)).toEqual(['ours', 'theirs', null]);
  expect(storedSettings(app.disk).companyRates).toMatchObject([ours, theirs]);
});

test('a recalculation that changes nothing does not outrank an edit made elsewhere', async () => {
  const app = await startApp({ trips: [aTrip()] });
  app.clock.time = Date.parse('2026-12-01');
  await app.recalculateTrips([aTrip().id], BOOK);
  await app.restore({ trips: [later(aTrip(), { label: 'edited' })], companyRates: [] });
  expect(storedTrips(app.disk)).toMatchObject([{ label: 'edited' }]);
});

test('company rates are sent in the same format without trips', async () => {
  const file = await (await startApp(STORED)).makeRatesFile(WORDS.es);
  expect(file.name).toBe('legua-tarifas-2026-03-05.json');
  expect(await read(file.content)).toEqual({ companyRates: STORED.settings.companyRates });
});

test.each([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['old Mac line ends', (text) => text.replaceAll('\n', '\r')],
  ['Windows-1252', (text) => Buffer.from(text, 'latin1').toString('utf8')],
])('a backup saved again with %s reads the same', async (_, resave) => {
  const text = await backupText();
  expect(await read(resave(text))).toEqual(await read(text));
});

test.each([
  ['fileCut', (text) => text.slice(0, -40)],
  ['fileCut', (text) => text.replace('"trips": [', '"trips": 1, "x": [')],
  ['fileNewer', (text) => text.replace('"version": 1', '"version": 2')],
  ['fileForeign', () => '{"trips": []}'],
  ['fileForeign', () => '%PDF-1.7'],
  ['fileForeign', () => ''],
])('a file is refused as %s', async (reason, spoil) => {
  await expect(read(spoil(await backupText()))).rejects.toThrow(reason);
});

test('a file over 10 MB is refused without being read', async () => {
  const text = jest.fn();
  await expect(readBackup({ bytes: 10_000_001, text })).rejects.toThrow('fileTooLarge');
  expect(text).not.toHaveBeenCalled();
});

test('a restore that would pass the trip limit is refused before the question, tables included', async () => {
  const app = await startApp({ trips: [{ ...aTrip(), id: 'own' }] });
  const backup = { trips: manyTrips(3_000, 1, BOOK), companyRates: [APRIL_TABLE] };
  await expect(app.previewRestore(backup)).rejects.toThrow('full');
  await expect(app.restore(backup)).rejects.toThrow('full');
  expect([storedTrips(app.disk).length, storedSettings(app.disk)]).toEqual([1, {}]);
});

test('if the trips cannot be written, the tables are taken back', async () => {
  const app = await startApp({
    settings: { theme: 'light' },
    faults: { write: (key) => key === TRIPS_KEY },
  });
  await expect(app.restore(await read(await backupText()))).rejects.toThrow();
  expect([storedTrips(app.disk), storedSettings(app.disk)]).toEqual([[], { theme: 'light' }]);
});

test('a backup is refused while storage is unreadable', async () => {
  const app = await startApp(STORED);
  app.faults.read = (key) => key === TRIPS_KEY;
  await expect(app.makeBackup(WORDS.es)).rejects.toThrow('unreadable');
});

test('damaged text is offered as a file, before and after it is copied', async () => {
  const app = await startApp({ trips: '[{"label":"Muñ' });
  const files = async () =>
    Promise.all((await app.damagedKeys()).map((key) => app.makeRecoveryFile(key, WORDS.en)));
  const expected = [{ name: 'legua-recovery-2026-03-05.txt', content: '[{"label":"Muñ' }];
  await expect(app.makeBackup(WORDS.es)).rejects.toThrow('damaged');
  expect(await files()).toMatchObject(expected);
  await app.restore({ trips: [aTrip()], companyRates: [] });
  expect(await files()).toMatchObject(expected);
});
