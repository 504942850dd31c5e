/** Uses the whole app under a phone preset, as a person would. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LeguaApp } from '@/app/legua-app';
import { fakeServices } from '../fakes/services';
import { at } from '../fixtures/trips';

jest.useFakeTimers();

export const wait = (milliseconds = 100) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** In English and past the disclaimer, unless `settings` or `disk` says otherwise. */
export async function launch({ settings, ...options } = {}) {
  const services = fakeServices({
    ...options,
    settings: { language: 'en', disclaimerAccepted: true, ...settings },
  });
  render(<LeguaApp services={services} />);
  await wait();
  await wait();
  return services;
}

export function relaunch({ disk }) {
  screen.unmount();
  return launch({ disk });
}

export async function press(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getAllByTestId(testId)[0], { nativeEvent: {} });
    await wait();
  }
}

export async function pressNamed(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

/** On iOS the action waits until the system reports that the sheet has gone. */
export async function chooseFromMenu(menuId, itemId) {
  await press(menuId);
  const sheet = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible);
  await press(itemId);
  if (Platform.OS === 'ios') act(() => sheet.props.onDismiss());
  await wait();
}

export async function type(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await wait();
}

export const lastAndroidDialog = () => DateTimePickerAndroid.open.mock.calls.at(-1)[0];

/** `03-10 08:00` in a moment's picker, or `03-10` in a date's. */
export async function pick(testId, moment) {
  const hasTime = moment.includes(':');
  const date = new Date(`${at(hasTime ? moment : `${moment} 00:00`)}Z`);
  await press(testId);

  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('wheels'), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
    return press('wheels-done');
  }
  await act(async () => lastAndroidDialog().onValueChange({}, date));
  if (hasTime) await act(async () => lastAndroidDialog().onValueChange({}, date));
  return wait();
}

export async function enterTrip({ from = '03-10 08:00', to = '03-12 22:00' } = {}) {
  await pick('departure', from);
  await pick('return', to);
  await press('province-field', 'province-AR-X');
}

export async function calculate(trip) {
  await enterTrip(trip);
  await press('calculate');
}

export async function swipe({ id }, translationX = -200) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await wait(300);
}

export const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const expectAmount = (testId, amount) =>
  expect(screen.getByTestId(testId)).toHaveTextContent(amount);
export const rowCount = () => screen.queryAllByTestId('trip-row').length;
