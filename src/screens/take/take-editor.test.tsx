import { Device } from '@testing/device';
import { fireEvent, screen, settle, startOnSlate, tap, type } from '@testing/phone';

async function correctingFirstOfTwo(label) {
  const device = await Device.shooting({ prefix: 'A001C', number: 41, padding: 3 });
  device.log();
  device.log();
  const db = await startOnSlate(device);
  fireEvent.press(screen.getByRole('button', { name: /^1 T1 GOOD/ }));
  await settle();
  await type({ 'File label': label });
  return () => db.rows('SELECT fileLabel FROM takes ORDER BY place').map(({ fileLabel }) => fileLabel);
}

test('a label on the next reel offers a new card', async () => {
  const labels = await correctingFirstOfTwo('a002c001');
  await tap('Move 2 takes and the counter to a new card');
  expect(labels()).toEqual(['A002C001', 'A002C002']);
  expect(screen.getByTestId('slate-file')).toHaveTextContent('A002C003');
});

test('a shift is dropped with the correction that Discard takes back', async () => {
  const labels = await correctingFirstOfTwo('A001C042');
  await type({ Take: 'x' });
  await tap('Shift 1 later take and the counter by \\+1', 'Discard');
  expect(labels()).toEqual(['A001C041', 'A001C042']);
});
