import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { z } from 'zod';

import { required, typedNumber, wholeNumber } from '@/domain/records/fields';

import { DialogHost } from './dialog';
import { FormField, useAutosaveForm } from './form';
import { FlatButton } from './row';

const SCHEMA = z.object({ scene: required(20), take: typedNumber(wholeNumber(1, 99)) });

function open({ fault, discard } = {}) {
  const stored = { scene: '14A', take: 3 };
  const leave = jest.fn();
  function Setup() {
    const save = (changed) => Object.assign(stored, changed);
    const form = useAutosaveForm(SCHEMA, { scene: '14A', take: '3' }, save, { discard });
    return (
      <DialogHost>
        <FormField form={form} name="scene" label="Scene" />
        <FormField form={form} name="take" label="Take" />
        <FlatButton name="Done" onPress={() => form.finish(leave, fault)} />
      </DialogHost>
    );
  }
  renderRouter({ index: Setup });
  return { stored, leave };
}

async function typeAndPause(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  act(() => jest.advanceTimersByTime(300));
}

const tap = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

test('the question names the field, and Discard puts back every value as the form opened', async () => {
  const { stored, leave } = open();
  await typeAndPause('Scene', '15');
  await typeAndPause('Take', '9');
  await typeAndPause('Take', '9x');
  await tap('Done');
  expect(screen.getByText('Take can’t be saved. Enter a whole number from 1 to 99.')).toBeVisible();
  await tap('Keep editing');
  expect(stored).toEqual({ scene: '15', take: 9 });
  expect(leave).not.toHaveBeenCalled();

  await tap('Done');
  await tap('Discard');
  screen.unmount();
  expect(stored).toEqual({ scene: '14A', take: 3 });
  expect(leave).toHaveBeenCalledTimes(1);
});

test('a fault from outside the schema asks too, and a form can discard in its own way', async () => {
  const discard = jest.fn();
  const { stored, leave } = open({ fault: { field: 'Last file', message: 'It has no counter.' }, discard });
  await typeAndPause('Take', '9');
  await tap('Done');
  expect(screen.getByText('Last file can’t be saved. It has no counter.')).toBeVisible();
  await tap('Discard');
  screen.unmount();
  expect(discard).toHaveBeenCalledTimes(1);
  expect(stored.take).toBe(9);
  expect(leave).toHaveBeenCalledTimes(1);
});
