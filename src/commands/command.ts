// A command is one thing that a user can do to a day. It only works out a change; `perform` applies it.
import { assertValid, type Change } from '@/domain/records/change';
import { joinRevisions } from '@/domain/records/revisions';
import type { Context } from '@/domain/slate/logging';
import type { Slate } from '@/domain/slate/slate';
import { isLast, lastStep, newStep, withoutStep, withStep, type Step } from '@/store/history';
import type { Logbook } from '@/store/logbook';

import { changesNothing } from './undo';

export interface Outcome {
  /** For the Undo key, where a dozen letters fit. */
  name: string;
  change: Change;
  /** For a screen reader, when the result is not under the finger. */
  spoken?: string;
  /** It carries on what its form did last, so the two are undone together. */
  follows?: boolean;
}

export type Command = (slate: Slate, context: Context) => Outcome | undefined;

export interface Done {
  step: Step;
  spoken?: string;
}

/**
 * Runs a command on a day as it is at this instant, and adds it to the day's history. On a day that is
 * loaded it takes effect before this returns. What a `form` saves under one name, in a row, is one step.
 * Gives undefined if nothing changed.
 */
export async function perform(
  book: Logbook,
  dayId: string,
  command: Command,
  form?: object,
): Promise<Done | undefined> {
  if (!book.state.logs.has(dayId)) await book.loadDays([dayId]);
  const slate = book.slateOf(dayId);
  const context = book.context();
  const outcome = slate && command(slate, context);
  const made = outcome && book.commit(outcome.change);
  if (!made) return undefined;

  const { histories } = book.state;
  const previous = lastStep(histories, dayId);
  const carriesOn = form && previous?.form === form && (outcome.follows || previous.name === outcome.name);
  const joined = carriesOn && isLast(histories, previous) ? previous : undefined;
  const revision = joined ? joinRevisions(joined.revision, made) : made;
  const step = newStep(dayId, { name: outcome.name, revision, at: context.now, form });
  const earlier = joined ? withoutStep(histories, joined) : histories;
  // A form that is typed back to how it opened leaves nothing to undo.
  book.store.setState({
    histories: joined && changesNothing(book, step) ? earlier : withStep(earlier, step),
  });
  return { step, spoken: outcome.spoken };
}

/** Works a command out and throws the result away, so that its code has loaded before the first real tap. */
export function rehearse(book: Logbook, dayId: string, command: Command): void {
  const slate = book.slateOf(dayId);
  const outcome = slate && command(slate, book.context());
  if (outcome) assertValid(book.stamped(outcome.change));
}
