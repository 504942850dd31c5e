import { screen } from '@testing-library/react-native';
import { TRIPS_KEY } from '@/lib/storage/trip-store';
import { aTrip } from '../fixtures/trips';
import {
  calculate,
  enterTrip,
  expectAmount,
  expectText,
  launch,
  press,
  pressNamed,
  rowCount,
  swipe,
} from '../support/phone';

test('a failed save says so and keeps the result on screen', async () => {
  const { tripStore } = await launch({ faults: { write: () => true } });
  await calculate();
  await press('save');
  expectText('Could not save estimate');
  expectAmount('total-standard', '$ 120.000');
  tripStore.faults = {};
  await press('save');
  expect(rowCount()).toBe(1);
});

test('a full list says what to do', async () => {
  await launch({ trips: [{ ...aTrip(), padding: 'x'.repeat(1_900_000) }] });
  await press('tab-trips');
  expectText(/The list is nearly full/);
  await press('tab-calculator');
  await calculate();
  await press('save');
  expectText(/Save a backup and delete old trips/);
});

test('a failed delete or setting says so and changes nothing on screen', async () => {
  await launch({ trips: [aTrip()], faults: { write: () => true } });
  await press('tab-trips');
  await swipe(aTrip());
  expectText('Could not delete');
  expect(rowCount()).toBe(1);
  await press('tab-settings', 'settings-DayRule');
  await pressNamed(/Strict/, 'radio');
  expectText('Could not save the setting');
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^Standard/);
});

test('a failed read offers Retry, then asks for a restart, and Start over is the last way out', async () => {
  const { tripStore } = await launch({
    trips: [aTrip()],
    faults: { quirks: 'ios', read: (key) => key === TRIPS_KEY },
  });
  expectText(/could not be read/);
  tripStore.faults.read = undefined;
  await pressNamed('Retry');
  expectText(/restart it/);
  await pressNamed('Start over');
  expectText('All saved trips will be erased for good.');
  await press('dialog-confirm');
  await calculate();
  await press('save');
  expect(rowCount()).toBe(1);
});

test('damaged storage gets a notice, and can be saved as a file', async () => {
  const { outbox } = await launch({ trips: '[{"id":' });
  expectText(/was damaged/);
  await press('tab-settings', 'recovery-save');
  expect(outbox.files).toMatchObject([{ content: '[{"id":' }]);
});

test('a broken table disables Calculate, offers a backup, and leaves trips readable', async () => {
  const { outbox } = await launch({ trips: [aTrip()], rateTable: { rates: [] } });
  await enterTrip();
  expectText('Rate data unavailable, reinstall or update the app');
  expect(screen.getByTestId('calculate')).toBeDisabled();
  await pressNamed('Save a backup');
  expect(JSON.parse(outbox.files[0].content).trips).toHaveLength(1);
  await press('tab-trips', 'trip-row');
  expectText('Córdoba');
  expectAmount('total-standard', '$ 120.000');
});

test('a crash shows a translated screen, and Retry comes back with what was entered', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await launch({ settings: { language: 'es' } });
  await enterTrip();
  Object.defineProperty(services, 'appVersion', {
    get() {
      throw new Error('A fault while drawing Settings');
    },
  });
  await press('tab-settings');
  expectText('Algo salió mal');
  await pressNamed('Reintentar');
  expectAmount('live-estimate', /\$ 120\.000/);
  log.mockRestore();
});
