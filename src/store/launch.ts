import { create } from 'zustand';

import { installId } from '@/platform/install-id';
import { openDatabase } from '@/platform/sqlite';

import { Logbook } from './logbook';
import { NewerDatabaseError } from './migrations';

export type Launch =
  | { status: 'opening' }
  /** `done` runs from 0 to 1. */
  | { status: 'upgrading'; done: number }
  | { status: 'other-tab' }
  | { status: 'newer' }
  | { status: 'failed'; cause: string }
  | { status: 'ready'; logbook: Logbook };

export const useLaunch = create<Launch>(() => ({ status: 'opening' }));

/** Opens the app's one logbook. Whatever goes wrong, the database is left as it is. */
export async function launch(): Promise<void> {
  const show = (state: Launch): void => useLaunch.setState(state, true);
  show({ status: 'opening' });
  try {
    const db = await openDatabase(() => show({ status: 'other-tab' }));
    const onUpgrade = (done: number): void => show({ status: 'upgrading', done });
    show({ status: 'ready', logbook: await Logbook.open(db, { onUpgrade, installId: installId() }) });
  } catch (error) {
    show(
      error instanceof NewerDatabaseError
        ? { status: 'newer' }
        : { status: 'failed', cause: (error as Error).message },
    );
  }
}

/** For code under the launch gate, which shows nothing until the logbook is open. */
export function logbook(): Logbook {
  const state = useLaunch.getState();
  if (state.status !== 'ready') throw new Error('The log is not open.');
  return state.logbook;
}
