import { twoCameraDays } from '@testing/exports';
import { fireEvent, screen, startApp, tap } from '@testing/phone';

test('Shoot this loads a setup of another day on the slate that Find came from', async () => {
  const { device, second } = await twoCameraDays();
  await device.book.flush();
  await startApp({ db: device.db, url: `/day/${second.id}` });
  await tap('Day menu', 'Find');
  fireEvent.changeText(await screen.findByLabelText('Search'), 'CAFE');
  expect(await screen.findByTestId('setup-heading')).toHaveTextContent(/14A \/ 2 +Close-up, 50mm/);
  await tap('Shoot this');
  expect(await screen.findByTestId('slate-scene')).toHaveTextContent('14A');
  expect(screen.getByTestId('slate-take')).toHaveTextContent('T3');
});
