import { Device } from '@testing/device';
import { fireEvent, screen, startApp, tap } from '@testing/phone';

test('a day’s date comes from the phone’s picker as a calendar date', async () => {
  const device = await Device.start();
  const project = device.addProject();
  await device.book.flush();
  const db = await startApp({ db: device.db, url: `/project/${project.id}` });
  await tap('Add Day', 'Date');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2025, 2, 4, 23, 59));
  await tap('Save');
  expect(screen.getByTestId('day-row')).toHaveTextContent(/Tue 4 Mar 2025/);
  expect(db.dump().shoot_days[0].date).toBe('2025-03-04');
});
