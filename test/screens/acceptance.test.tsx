import { screen } from '@testing-library/react-native';
import { Appearance, useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/palette';
import { aTrip } from '../fixtures/trips';
import {
  calculate,
  expectAmount,
  expectText,
  launch,
  pick,
  press,
  pressNamed,
  relaunch,
  rowCount,
  swipe,
  type,
  wait,
} from '../support/phone';

test('1. the disclaimer shows on first launch only, in Spanish', async () => {
  const services = await launch({
    settings: { language: undefined, disclaimerAccepted: undefined },
  });
  expectText(/No representa a ningún organismo/);
  await pressNamed('Entendido');
  expect(screen.getByTestId('calculate')).toBeOnTheScreen();
  await relaunch(services);
  expect(screen.getByTestId('calculate')).toBeOnTheScreen();
});

test('2. Calculate stays disabled with a departure only', async () => {
  await launch();
  await pick('departure', '03-10 08:00');
  expectText('10/03/2026 08:00');
  expect(screen.getByTestId('calculate')).toBeDisabled();
});

test('3. a return before the departure is an error that follows either date', async () => {
  await launch();
  await pick('departure', '03-10 08:00');
  await pick('return', '03-09 20:00');
  expectText('Return must be after departure');
  await pick('departure', '03-08 08:00');
  expect(screen.queryByRole('alert')).toBeNull();
  await pick('return', '06-06 08:15');
  expectText('Maximum 90 days per estimate');
});

test('4. the standard calculation', async () => {
  await launch();
  await calculate();
  expectAmount('duration', '2 d 14 h');
  expectAmount('billable-days', '3');
  expectAmount('total-economy', '$ 102.000');
  expectAmount('total-standard', '$ 120.000');
  expectAmount('total-extended', '$ 150.000');
  expectText(/not a legally binding settlement/);
});

test('5. a half day', async () => {
  await launch();
  await calculate({ to: '03-11 14:00' });
  expectAmount('billable-days', '1.5');
  expectAmount('total-standard', '$ 60.000');
});

test('6. a short trip has no allowance, and can still be saved', async () => {
  await launch();
  await calculate({ to: '03-10 11:00' });
  expectAmount('billable-days', '0');
  expectText('No allowance for trips under 4 hours');
  await press('save');
  expect(rowCount()).toBe(1);
});

test('7. the long-trip taper', async () => {
  await launch();
  await calculate({ to: '03-30 08:00' });
  expectAmount('total-standard', '$ 760.000');
  expectText(/80 % after day 15/);
  await press('toggle-days');
  expect(screen.getAllByTestId('day-amount')).toHaveLength(21);
});

test('8. a saved trip tops the list and outlasts a restart', async () => {
  const services = await launch({ trips: [aTrip()] });
  await calculate();
  await type('label-input', 'Ruta Mendoza');
  await press('save');
  expect(screen.getAllByTestId('trip-row')[0]).toHaveTextContent(
    /Ruta Mendoza.*Córdoba.*\$ 120\.000/,
  );
  expect(services.outbox.feelings.at(-1)).toBe('success');
  await relaunch(services);
  await press('tab-trips');
  expectText('Ruta Mendoza');
});

test('9. a swipe deletes, with 5 seconds to undo', async () => {
  const trip = aTrip();
  await launch({ trips: [trip] });
  await press('tab-trips');
  await swipe(trip, -30);
  expect(rowCount()).toBe(1);
  await swipe(trip);
  expect(rowCount()).toBe(0);
  await wait(4_500);
  await press('undo');
  expect(rowCount()).toBe(1);
  await swipe(trip);
  await wait(5_000);
  expect(screen.queryByTestId('undo')).toBeNull();
  expectText('No saved estimates yet');
});

test('10. the theme follows a dark device, and Light applies at once, to native dialogs too', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launch();
  expect(screen.getByText('Departure')).toHaveStyle({ color: PALETTES.dark.text });
  await press('tab-settings', 'settings-Theme');
  await pressNamed('Light', 'radio');
  expect(screen.getByText('Light')).toHaveStyle({ color: PALETTES.light.text });
  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['light']]);
});

test('11. calculating and saving use no network', async () => {
  const network = jest.fn();
  Object.assign(globalThis, { fetch: network, XMLHttpRequest: network, WebSocket: network });
  await launch();
  await calculate();
  await press('save');
  expect(rowCount()).toBe(1);
  expect(network).not.toHaveBeenCalled();
});
