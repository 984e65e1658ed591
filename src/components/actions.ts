// How a screen runs a command: pending typing first, then the command, then what the user sees and hears of it.
import { useState } from 'react';

import { perform, type Command, type Done } from '@/commands/command';
import { reverse, type Reversal } from '@/commands/reversal';
import { discard, redo, undo } from '@/commands/undo';
import type { Rating } from '@/domain/records/schemas';
import { announce } from '@/platform/announce';
import { feelRating } from '@/platform/haptics';
import { logbook } from '@/store/launch';
import { OverLimit } from '@/store/limits';
import { flushTyping } from '@/store/typing';

import { withProgress } from './dialog';
import { dismissToast, isShowing, showToast, type Toast } from './toast';

/** Says which limit refused a change. Any other error is thrown on. */
export function reportOverLimit(error: unknown): undefined {
  if (!(error instanceof OverLimit)) throw error;
  reportUnchanged(error);
}

export async function act(dayId: string, command: Command, form?: object): Promise<Done | undefined> {
  flushTyping();
  const done = await perform(logbook(), dayId, command, form).catch(reportOverLimit);
  if (done?.spoken) announce(done.spoken);
  return done;
}

export function feel(rating: Rating): void {
  if (logbook().state.settings.hapticsEnabled) feelRating(rating);
}

/** Shows a toast whose action is right only until the log changes again. Typing that is not saved yet counts. */
function offer(toast: Omit<Toast, 'actions'>, name: string, action: () => void): void {
  const { store } = logbook();
  const { version } = store.getState();
  const run = (): void => {
    flushTyping();
    if (store.getState().version === version) action();
  };
  const shown = showToast({ ...toast, actions: [{ name, run }] });
  const stop = store.subscribe((state) => {
    if (state.version === version) return;
    stop();
    if (isShowing(shown)) dismissToast();
  });
}

export function undoLast(dayId: string): void {
  flushTyping();
  const undone = undo(logbook(), dayId);
  if (!undone) return;
  const detail = undone.countersStay ? 'The file counter stays, as it has changed since.' : undefined;
  const removesTake = undone.revision.clips.some(({ after }) => after.removedAt !== null);
  offer({ message: `${undone.name} undone`, detail }, removesTake ? 'Restore' : 'Redo', () =>
    redo(logbook(), undone),
  );
}

/** For an action whose result may be out of sight. */
export async function actWithUndo(
  dayId: string,
  command: Command,
  message: string,
  form?: object,
): Promise<void> {
  if (await act(dayId, command, form)) offer({ message }, 'Undo', () => void undo(logbook(), dayId));
}

function reportUnchanged(error: unknown): void {
  console.warn('A change could not be written.', error);
  showToast({
    isError: true,
    message: 'Couldn’t save. Nothing has changed.',
    detail: error instanceof OverLimit ? error.message : 'Free some storage, then try again.',
  });
}

/** Deletes or merges, and offers Undo. False if it could not be written, and so did not happen. */
export async function actReversibly(
  working: string,
  work: () => Promise<Reversal>,
  message: string,
): Promise<boolean> {
  flushTyping();
  try {
    const reversal = await withProgress(working, work);
    const offerUndo = (toast: Omit<Toast, 'actions'>): void =>
      offer(toast, 'Undo', () => {
        withProgress('Undoing', () => reverse(logbook(), reversal)).catch(() =>
          offerUndo({
            isError: true,
            message: 'Couldn’t undo',
            detail: 'Free some storage, then try again.',
          }),
        );
      });
    offerUndo({ message });
    return true;
  } catch (error) {
    reportUnchanged(error);
    return false;
  }
}

export interface FormSteps {
  act(command: Command): Promise<Done | undefined>;
  actWithUndo(command: Command, message: string): Promise<void>;
  /** Puts back everything that the form has done. */
  discard(): void;
  isDiscarded: boolean;
}

/** Runs a form's commands, so that its typing is one step to undo and Discard can take it all back. */
export function useFormSteps(dayId: string): FormSteps {
  const [steps] = useState(() => {
    const form: FormSteps = {
      act: (command) => act(dayId, command, form),
      actWithUndo: (command, message) => actWithUndo(dayId, command, message, form),
      discard: () => {
        form.isDiscarded = true;
        discard(logbook(), dayId, form);
      },
      isDiscarded: false,
    };
    return form;
  });
  return steps;
}
