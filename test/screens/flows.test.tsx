import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { pickedFile, startApp, storedSettings, storedTrips } from '../fakes/services';
import { NEWER_TABLE } from '../fixtures/rate-table';
import { aQuote, aTrip, EXTRAS, TOUR } from '../fixtures/trips';
import {
  calculate,
  chooseFromMenu,
  enterTrip,
  expectAmount,
  expectText,
  lastAndroidDialog,
  launch,
  pick,
  press,
  pressNamed,
  rowCount,
  type,
  wait,
} from '../support/phone';

test('the picker opens on the present quarter hour in Argentina, and cancelling changes nothing', async () => {
  await launch();
  await press('departure');
  const opening = Date.parse('2026-03-05T10:00:00Z');
  const settings = { timeZoneName: 'UTC', minuteInterval: 15 };

  if (Platform.OS === 'ios') {
    expect(screen.getByTestId('wheels').props).toMatchObject({
      ...settings,
      date: opening,
      displayIOS: 'spinner',
    });
    await pressNamed('Cancel');
  } else {
    expect(lastAndroidDialog().value.getTime()).toBe(opening);
    await act(async () => lastAndroidDialog().onValueChange({}, new Date(opening)));
    expect(lastAndroidDialog()).toMatchObject({ ...settings, mode: 'time', is24Hour: true });
  }
  expectAmount('departure', 'Choose date and time');

  await pick('departure', '03-10 23:53');
  expectAmount('departure', '11/03/2026 00:00');
});

test('the Calculator shows and announces the estimate as soon as it has one', async () => {
  await launch();
  await enterTrip();
  expectAmount('live-estimate', /2 d 14 h.*\$ 120\.000/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('120.000'),
  );
});

test('the province search knows Capital Federal', async () => {
  await launch();
  await press('province-field');
  expect(screen.getAllByTestId(/^province-AR-/)).toHaveLength(24);
  await type('province-search', 'capital federal ');
  expectAmount(/^province-AR-/, /Ciudad Autónoma de Buenos Aires.*\$ 33\.500/);
});

test('the label is one value on Calculator and Result', async () => {
  await launch();
  await type('label-input', 'first');
  await calculate();
  expect(screen.getByTestId('label-input')).toHaveDisplayValue('first');
  await type('label-input', 'x'.repeat(61));
  expect(screen.getByTestId('save')).toBeDisabled();
  await type('label-input', 'second');
  await press('edit');
  expect(screen.getByTestId('label-input')).toHaveDisplayValue('second');
  expectAmount('return', '12/03/2026 22:00');
});

test('a stop is picked with the system’s date picker', async () => {
  await launch();
  await enterTrip();
  await press('more-options', 'add-stops', 'stop-1-province', 'province-AR-M');
  await pick('stop-1-date', '03-12');
  expectAmount('live-estimate', /\$ 127\.900/);
});

test('Trip detail keeps its snapshot, shares it, and recalculates after showing both totals', async () => {
  const { outbox } = await launch({ trips: [aTrip()], rateTable: NEWER_TABLE });
  await press('tab-trips', 'trip-row', 'share');
  expect(outbox.texts).toEqual([expect.stringContaining('120.000')]);
  await pressNamed('Recalculate with current rates');
  expectText('Before: $ 120.000');
  await press('dialog-confirm');
  expectAmount('total-standard', '$ 150.000');
  expect(screen.queryByText('Recalculate with current rates')).toBeNull();
});

test('edit mode shows a banner, and after Cancel the next estimate is a new trip', async () => {
  await launch({ trips: [aTrip()] });
  await press('tab-trips', 'trip-row', 'edit');
  expectText(/You are editing a saved trip/);
  await pressNamed('Cancel');
  await calculate();
  await press('save');
  expect(rowCount()).toBe(2);
});

test('an edit in progress is resumed, and follows a recalculation made meanwhile', async () => {
  const { disk } = await launch({ trips: [aTrip()], rateTable: NEWER_TABLE });
  await press('tab-trips', 'trip-row', 'edit');
  await type('label-input', 'typed');
  await press('tab-trips', 'trip-row', 'repeat');
  expectText('The Calculator holds a trip with unsaved changes.');
  await press('dialog-cancel');
  await pressNamed('Recalculate with current rates');
  await press('dialog-confirm', 'edit', 'calculate', 'save');
  expect(storedTrips(disk)).toMatchObject([{ label: 'typed', standardArs: 150_000 }]);
});

test('saving asks before it replaces an edit made elsewhere', async () => {
  const { disk } = await launch({ trips: [aTrip()] });
  await press('tab-trips', 'trip-row', 'edit', 'calculate');
  const elsewhere = await startApp({ disk });
  elsewhere.startEdit(aTrip());
  await act(() => elsewhere.saveDraft(aQuote({ to: '03-14 22:00' })));
  await press('save', 'dialog-cancel');
  expect(storedTrips(disk)).toMatchObject([{ standardArs: 200_000 }]);
});

test('an old trip’s rate per km is not remembered over today’s', async () => {
  const { disk } = await launch({ trips: [aTrip(0, EXTRAS)], settings: { kmRateArs: 120 } });
  await press('tab-trips', 'trip-row', 'edit', 'calculate', 'edit');
  expect(storedSettings(disk).kmRateArs).toBe(120);
  await type('km-rate', '130');
  await press('calculate');
  expect(storedSettings(disk).kmRateArs).toBe(130);
});

test('More options names what is in use, and opens to show an error', async () => {
  await launch({ trips: [aTrip(0, TOUR)] });
  await press('tab-trips', 'trip-row', 'edit', 'more-options');
  expectText('In use: stops');
  expect(screen.queryByTestId('stop-1-date')).toBeNull();
  await pick('return', '03-11 19:00');
  expectText('A stop must start before the return');
});

test('Undo outlasts an export made in its 5 seconds', async () => {
  await launch({ trips: [aTrip(0), aTrip(1)] });
  await press('tab-trips', 'trip-row', 'delete', 'dialog-confirm');
  await chooseFromMenu('export', 'export-csv');
  await press('undo');
  expect(rowCount()).toBe(2);
});

test('Repeat moves the return and the stops with the departure', async () => {
  await launch({ trips: [aTrip(0, TOUR)] });
  await press('tab-trips', 'trip-row', 'repeat');
  await pick('departure', '04-06 09:00');
  expectAmount('return', '10/04/2026 21:00');
  expectAmount('stop-2-date', '09/04/2026');
  await press('calculate', 'save');
  expectAmount('trips-total', '$ 505.600');
});

test('a trip can be deleted without a swipe', async () => {
  const { disk } = await launch({ trips: [aTrip(0), aTrip(1)] });
  await press('tab-trips', 'trip-row', 'delete', 'dialog-confirm');
  fireEvent(screen.getByTestId('trip-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await wait();
  await press('dialog-confirm');
  expect(storedTrips(disk)).toEqual([]);
  expectText('2 trips deleted');
});

test('the trips shown go to the files service', async () => {
  const { outbox } = await launch({ trips: [aTrip(0, { label: 'Sur' }), aTrip(1)] });
  await press('tab-trips');
  await type('trips-search', 'sur');
  for (const format of ['csv', 'xlsx', 'pdf']) await chooseFromMenu('export', `export-${format}`);
  expect([...outbox.files, ...outbox.pages].map((file) => file.name)).toEqual([
    'legua-trips-sur-2026-03-05.csv',
    'legua-trips-sur-2026-03-05.xlsx',
    'legua-report-sur-2026-03-05',
  ]);
  expect(outbox.files[0].content.split('\n')).toHaveLength(2);
});

test('back up, delete all and restore', async () => {
  const { outbox, files, disk } = await launch({ trips: [aTrip(0), aTrip(1)] });
  await press('tab-settings', 'backup-save');
  expectText('Last backup: 05/03/2026 10:07');
  await press('delete-all');
  expectText('Delete all 2 saved trips?');
  await press('dialog-confirm', 'backup-restore');
  expect(screen.queryByTestId('toast-failed')).toBeNull();

  files.pick = async () => pickedFile(outbox.files[0].content);
  await press('backup-restore');
  expectText('2 trips will be added.');
  await press('dialog-confirm');
  expect(storedTrips(disk)).toHaveLength(2);
});

test('the system’s Back asks before a half-typed rate table is lost', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { disk } = await launch();
  await press('tab-settings', 'settings-CompanyRates', 'table-add');
  await type('rate-centro', '44.000');
  await act(async () => listen.mock.calls[0][1]());
  expectText('Discard the changes?');
  await press('dialog-cancel', 'table-save');
  expect(storedSettings(disk).companyRates).toMatchObject([
    { effectiveDate: '2026-03-05', rates: { 'AR-X': 44_000, 'AR-M': 47_900 } },
  ]);
  expectText('From 05/03/2026');
});

test('About names the source, the table and the version', async () => {
  await launch();
  await press('tab-settings', 'settings-About');
  for (const text of [
    /infoleg\.gob\.ar/,
    'Fixture reference',
    'T1',
    '01/02/2026',
    'Version 9.9.9',
    /Legua’s own method/,
  ]) {
    expectText(text);
  }
});
