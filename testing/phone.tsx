import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';
import { AccessibilityInfo, AppState } from 'react-native';

import { dismissToast } from '@/components/toast';
import { launch, logbook, useLaunch } from '@/store/launch';

import { openTestDatabase } from './sqlite';

export { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

const named = (name) => new RegExp(`^${name}(,|$)`);
const appStateListeners = new Set();

/** Starts the whole app on a database, or on the error that opening one gives. */
export async function startApp({ db, url = '/' } = {}) {
  const database = db ?? (await openTestDatabase());
  openDatabaseAsync.mockImplementation(() =>
    db instanceof Error ? Promise.reject(db) : Promise.resolve(database),
  );
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  dismissToast();
  await launch();
  renderRouter('src/app', { initialUrl: url });
  await settle();
  return database;
}

/** Starts the app on the slate of a device's open day. */
export async function startOnSlate(device) {
  await device.book.flush();
  return startApp({ db: device.db, url: `/day/${device.slate.day.id}` });
}

/** Lets the queue empty and the screen catch up. */
export async function settle(milliseconds = 40) {
  for (let round = 0; round < 2; round++) {
    await act(async () => {
      if (useLaunch.getState().status === 'ready') await logbook().query(async () => {});
      if (setTimeout.clock) await jest.advanceTimersByTimeAsync(milliseconds / 2);
    });
  }
}

export const button = (name) => screen.getByRole('button', { name: named(name) });

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(button(name));
    await settle();
  }
}

export async function type(values) {
  for (const [label, text] of Object.entries(values)) {
    const input = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
    await act(async () => fireEvent.changeText(input, text));
  }
}

export async function setAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await settle();
}

export const announcements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
