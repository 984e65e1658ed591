import { Device } from '@testing/device';
import { button, fireEvent, screen, settle, startOnSlate, tap, type } from '@testing/phone';

import { pickFolder } from '@/platform/folder';

jest.mock('@/platform/folder', () => ({ pickFolder: jest.fn() }));

async function openCheckCard() {
  const device = await Device.shooting();
  device.log();
  device.log();
  const db = await startOnSlate(device);
  await tap('Day menu', 'Check card');
  return db;
}

test('repairs the log from a chosen folder', async () => {
  const db = await openCheckCard();
  pickFolder.mockResolvedValue([1, 2, 3].map((number) => ({ path: `CLIP/C000${number}.MP4` })));
  await tap('Choose the card’s folder', 'Find the stray roll');
  fireEvent.press(screen.getByRole('checkbox', { name: /^C0002/ }));
  await tap('Done', 'Apply');
  await settle();
  expect(
    db
      .dump()
      .takes.map(({ fullName }) => fullName)
      .sort(),
  ).toEqual(['C0001.MP4', 'C0003.MP4']);
  expect(screen.getByTestId('toast')).toHaveTextContent(/1 take shifted, next file C0004/);
});

test('cancelling the picker keeps the pasted list, and a folder that fails says so', async () => {
  await openCheckCard();
  await type({ 'Files on the card': 'C0001.MP4\nC0002.MP4' });
  pickFolder.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('Card removed'));
  await tap('Choose the card’s folder');
  expect(screen.getByTestId('card-summary')).toHaveTextContent(/2 clips match/);
  await tap('Choose the card’s folder');
  expect(screen.getByTestId('card-summary')).toHaveTextContent(/Couldn’t list that folder/);
  expect(button('Apply')).toBeDisabled();
});
