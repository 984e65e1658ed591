import { Device } from '@testing/device';
import { fireEvent, screen, settle, startApp, startOnSlate, tap } from '@testing/phone';
import { openTestDatabase } from '@testing/sqlite';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, StatusBar } from 'react-native';

import { dark, light } from '@/theme/colors';

test('a database from a newer version gets its own screen and is not reset', async () => {
  const device = await Device.shooting();
  const before = await device.stored();
  await device.db.execAsync('PRAGMA user_version = 99');
  await startApp({ db: device.db });
  expect(screen.getByText('This log is from a newer version')).toBeOnTheScreen();
  expect(device.db.dump()).toEqual(before);
});

test('a file that is no database says so, and nothing is written to it', async () => {
  const db = await openTestDatabase(new Uint8Array(4096).fill(7));
  db.failWhen = jest.fn();
  await startApp({ db });
  expect(screen.getByText('The log won’t open')).toBeOnTheScreen();
  expect(screen.getByText(/not a database/)).toBeOnTheScreen();
  expect(db.failWhen.mock.calls).toEqual([['PRAGMA user_version']]);
});

test.each(['Try again', 'Back to Projects'])(
  'a crash shows a recovery screen, and "%s" leaves it',
  async (way) => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const device = await Device.shooting();
    device.log();
    await device.book.flush();
    device.db.failWhen = (sql) => sql.includes('WHERE dayId IN');
    await startOnSlate(device);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    device.db.failWhen = undefined;
    await tap(way);
    expect(screen.getByTestId(way === 'Try again' ? 'take-row' : 'project-row')).toBeOnTheScreen();
  },
);

test('the stored theme is the first and only one applied, and a change reaches the system at once', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const device = await Device.start();
  device.book.commit({ settings: { ...device.book.state.settings, theme: 'dark' } });
  await device.book.flush();
  await startApp({ db: device.db, url: '/settings' });
  const statusBar = () => screen.UNSAFE_root.findByType(StatusBar).props.barStyle;
  expect([setBackgroundColorAsync.mock.calls, setColorScheme.mock.calls, statusBar()]).toEqual([
    [[dark.panel]],
    [['dark']],
    'light-content',
  ]);

  fireEvent.press(screen.getByRole('radio', { name: 'System' }));
  await settle();
  expect([setBackgroundColorAsync.mock.lastCall, setColorScheme.mock.lastCall, statusBar()]).toEqual([
    [light.panel],
    ['unspecified'],
    'dark-content',
  ]);
});
