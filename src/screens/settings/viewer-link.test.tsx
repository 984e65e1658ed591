import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { announcements, button, fireEvent, screen, setAppState, settle, startApp, tap } from '@testing/phone';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

jest.mock('expo/fetch', () => ({
  fetch: jest.fn(jest.requireActual('@testing/loopback-fetch').loopbackFetch),
}));

const VIEWER = 'takelog-viewer://';
const STORE = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';

let server, storeUrl, answer, requests, db, stored;

const row = () => screen.getByTestId('viewer-link');

async function press(element = row()) {
  fireEvent.press(element);
  await settle(0);
}

/** The app's clock stands still while the real sockets get their turns. */
async function eventually(check) {
  for (let turnsLeft = 500; ; turnsLeft--) {
    await sleep(5);
    await settle(0);
    try {
      return check();
    } catch (error) {
      if (turnsLeft === 0) throw error;
    }
  }
}

const opened = () => eventually(() => expect(openBrowserAsync.mock.calls).toEqual([[storeUrl]]));

async function toastSays(words) {
  await eventually(() => expect(screen.getByTestId('toast')).toHaveTextContent(words));
  expect(announcements().at(-1)).toMatch(words);
}

async function openSettings({ installed = false, online = true } = {}) {
  Linking.canOpenURL.mockImplementation(() =>
    installed instanceof Error ? Promise.reject(installed) : Promise.resolve(installed),
  );
  getNetworkStateAsync.mockResolvedValue({ isConnected: online });
  db = await startApp();
  stored = db.dump();
  await tap('Menu', 'Settings');
}

beforeEach(async () => {
  [answer, requests] = [200, []];
  server = createServer((request, response) => {
    requests.push(request);
    if (answer !== 'hang') response.writeHead(answer).end();
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;
  Object.assign(Constants.expoConfig.extra.viewer, {
    appStoreUrl: `${origin}/ios`,
    playStoreUrl: `${origin}/android`,
  });
  storeUrl = `${origin}/${Platform.OS}`;
  Linking.openURL.mockReset().mockResolvedValue(true);
  openBrowserAsync.mockReset().mockResolvedValue({ type: 'opened' });
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  expect(db.dump()).toEqual(stored);
});

test('the row says what a tap will do, looks again in the foreground, and makes no request', async () => {
  await openSettings();
  expect(row()).toHaveAccessibleName(`Get Take Log Viewer, From ${STORE}`);
  Linking.canOpenURL.mockResolvedValue(true);
  await setAppState('active');
  expect(row()).toHaveAccessibleName('Open Take Log Viewer, Installed');
  expect(fetch).not.toHaveBeenCalled();
});

test.each([true, false])('installed, online %s: the viewer opens with no network check', async (online) => {
  await openSettings({ installed: true, online });
  await press();
  expect(Linking.openURL.mock.calls).toEqual([[VIEWER]]);
  expect(announcements().at(-1)).toBe('Opening Take Log Viewer');
  expect([getNetworkStateAsync.mock.calls, fetch.mock.calls]).toEqual([[], []]);
});

test('installed but failing to open: the toast offers the store page', async () => {
  Linking.openURL.mockRejectedValue(new Error('No handler'));
  await openSettings({ installed: true });
  await press();
  await toastSays(/Take Log Viewer wouldn’t open/);
  await press(button('Store page'));
  await opened();
});

test('when the system will not say, the scheme is tried once before the store', async () => {
  await openSettings({ installed: new Error('Undeclared scheme') });
  await press();
  expect([Linking.openURL.mock.calls, fetch.mock.calls]).toEqual([[[VIEWER]], []]);
  Linking.openURL.mockClear().mockRejectedValue(new Error('No handler'));
  await press();
  await opened();
  expect(Linking.openURL.mock.calls).toEqual([[VIEWER]]);
});

test.each([200, 302, 403, 405, 429])(
  'not installed, and the store answers %d: its page opens',
  async (status) => {
    answer = status;
    await openSettings();
    await press();
    await opened();
    expect(announcements().at(-1)).toBe(`Opening ${STORE}`);
    expect(fetch.mock.calls).toEqual([
      [storeUrl, { method: 'HEAD', credentials: 'omit', redirect: 'manual', signal: expect.anything() }],
    ]);
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test.each([
  ['rejects', () => Promise.reject(new Error('No browser'))],
  ['is locked', () => Promise.resolve({ type: 'locked' })],
])('when the in-app browser %s, the system’s is tried, and then a toast', async (_how, result) => {
  openBrowserAsync.mockImplementation(result);
  await openSettings();
  await press();
  await eventually(() => expect(Linking.openURL.mock.calls).toEqual([[storeUrl]]));
  Linking.openURL.mockRejectedValue(new Error('No handler'));
  await press();
  await toastSays(/No browser could open/);
});

test('offline: a toast at once, and Retry works when the connection is back', async () => {
  await openSettings({ online: false });
  await press();
  expect(screen.getByTestId('toast')).toHaveTextContent(/No connection/);
  expect([announcements().at(-1), fetch.mock.calls]).toEqual([
    'No connection, so the store page can’t load',
    [],
  ]);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  await press(button('Retry'));
  await opened();
});

test.each([
  [404, /wasn’t found/],
  [503, /isn’t working/],
])('the store answers %d: a toast, and Retry checks again', async (status, words) => {
  answer = status;
  await openSettings();
  await press();
  await toastSays(words);
  expect(openBrowserAsync).not.toHaveBeenCalled();
  answer = 200;
  await press(button('Retry'));
  await opened();
  expect(requests).toHaveLength(2);
});

test('the connection is refused: a toast, and Open anyway skips the check', async () => {
  await openSettings();
  server.close();
  await press();
  await toastSays(/can’t be reached/);
  await press(button('Open anyway'));
  await opened();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('the store hangs: the row is busy, ignores taps, and gives up within 5 s', async () => {
  answer = 'hang';
  await openSettings();

  await press();
  await eventually(() => expect(requests).toHaveLength(1));
  await press();
  expect(row()).toBeBusy();
  expect(fetch).toHaveBeenCalledTimes(1);
  await settle(4998);
  await toastSays(/didn’t answer/);
  expect(row()).not.toBeBusy();
  expect(screen.getByTestId('toast')).toHaveTextContent(/RetryOpen anyway/);
});

test('leaving Settings cancels the check, and nothing opens later', async () => {
  answer = 'hang';
  await openSettings();
  await press();
  await eventually(() => expect(requests).toHaveLength(1));
  await press(button('Back'));
  await eventually(() => expect(requests[0].socket.destroyed).toBe(true));
  await settle(10_000);
  expect([openBrowserAsync.mock.calls, screen.queryByTestId('toast')]).toEqual([[], null]);
});
