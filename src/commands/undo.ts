import { isEmpty, type Change } from '@/domain/records/change';
import { editDay } from '@/domain/records/days';
import { revert, type Revision } from '@/domain/records/revisions';
import { WRAP_MS } from '@/domain/records/stamps';
import { takeName } from '@/domain/records/wording';
import { takeBack } from '@/domain/slate/logging';
import type { Take } from '@/domain/slate/takes';
import { isLast, lastStep, newStep, withoutStep, withStep, type Step } from '@/store/history';
import { daysOf } from '@/store/library';
import type { Logbook } from '@/store/logbook';

/** What an undo did. `redo` takes it back. */
export interface Undone extends Pick<Step, 'name' | 'revision'> {
  dayId: string;
  /** The take's counter had moved since, before a restart, and so stays. */
  countersStay: boolean;
}

function reverting(book: Logbook, revision: Revision): Change {
  const change = revert(revision, book.held, book.now());
  // Another day may have taken this one's old number meanwhile.
  return {
    ...change,
    days: change.days?.map((day) => editDay(day, daysOf(book.state.days, day.projectId), {})),
  };
}

export function changesNothing(book: Logbook, { revision }: Step): boolean {
  return isEmpty(book.stamped(reverting(book, revision)));
}

/** The last step, or with no history the newest take. Either must be under eight hours old. */
function nextToUndo(book: Logbook, dayId: string): Step | Take | undefined {
  const { histories, logs } = book.state;
  const isRecent = (time: number): boolean => Math.abs(book.now() - time) < WRAP_MS;
  const step = lastStep(histories, dayId);
  if (step) return isRecent(step.at) && isLast(histories, step) ? step : undefined;
  const take = logs.get(dayId)?.takes[0];
  return take && isRecent(Date.parse(take.loggedAt)) ? take : undefined;
}

/** What `undo` would undo, if anything. */
export function undoName(book: Logbook, dayId: string): string | undefined {
  const next = nextToUndo(book, dayId);
  return next && ('name' in next ? next.name : takeName(next));
}

function undoStep(book: Logbook, dayId: string, step: Step): Undone | undefined {
  const revision = book.commit(reverting(book, step.revision));
  book.store.setState({ histories: withoutStep(book.state.histories, step) });
  return revision && { name: step.name, revision, dayId, countersStay: false };
}

/** Undoes the last thing done on a day that is loaded. */
export function undo(book: Logbook, dayId: string): Undone | undefined {
  const next = nextToUndo(book, dayId);
  const slate = book.slateOf(dayId);
  if (!next || !slate) return undefined;
  if ('name' in next) return undoStep(book, dayId, next);
  const { change, countersStay } = takeBack(slate, next, book.now());
  const revision = book.commit(change);
  return revision && { name: takeName(next), revision, dayId, countersStay };
}

/** Right only straight after the undo. */
export function redo(book: Logbook, { name, dayId, revision: undoing }: Undone): void {
  const revision = book.commit(reverting(book, undoing));
  if (!revision) return;
  const step = newStep(dayId, { name, revision, at: book.now() });
  book.store.setState({ histories: withStep(book.state.histories, step) });
}

/** Puts back all that a form has saved, wherever it stands in the day's history. */
export function discard(book: Logbook, dayId: string, form: object): void {
  const steps = book.state.histories.get(dayId)?.filter((step) => step.form === form) ?? [];
  for (const step of steps.reverse()) undoStep(book, dayId, step);
}
