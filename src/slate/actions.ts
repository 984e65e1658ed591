import { dismissToast, isShowing, showToast, type Toast } from '@/components/toast';
import type { Change } from '@/domain/records/change';
import { liveCounter } from '@/domain/cards/counters';
import { formatLabel } from '@/domain/cards/file-label';
import { logTake } from '@/domain/slate/logging';
import type { FileCount, Rating, Take } from '@/domain/records/schemas';
import { applyShift, revertShift, type Shift } from '@/domain/cards/repair';
import { nudgeFile, revertDay, startCard, type Slate } from '@/domain/slate/slate';
import { editTake, type TakeEdit } from '@/domain/records/take-edits';
import { counted, spokenTake } from '@/domain/records/wording';
import { announce } from '@/platform/announce';
import { feelRating } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { logbook } from '@/store/launch';
import { flushTyping } from '@/store/typing';

// An Undo that puts the counter back is right only until the slate changes again.
let counterUndo: Toast | undefined;

/** Runs a rule on the slate as it is at this instant, however fast the taps come. */
export function act(rule: (slate: Slate, now: number) => Change | undefined): void {
  flushTyping();
  const { slate } = logbook();
  const change = slate && rule(slate, Date.now());
  if (!change) return;
  if (isShowing(counterUndo)) dismissToast();
  logbook().commit(change);
}

function feel(rating: Rating): void {
  if (logbook().state.settings.hapticsEnabled) feelRating(rating);
}

export function log(rating: Rating): void {
  act((slate, now) => {
    const { take, change } = logTake(slate, { id: newId(), rating, settings: logbook().state.settings, now });
    announce(spokenTake(take));
    return change;
  });
  feel(rating);
}

export function nudge(by: 1 | -1): void {
  act((slate, now) => nudgeFile(slate, by, now));
  const { slate } = logbook();
  if (slate) announce(`Next file ${formatLabel(liveCounter(slate.day, slate.days))}`);
}

/** `original` is the take as its editor opened. */
export function saveTake(original: Take, edit: TakeEdit): void {
  act(({ takes }, now) => {
    const take = takes.find(({ id }) => id === original.id);
    const edited = take && editTake(take, edit, now, original);
    return edited && edited !== take ? { takes: [edited] } : undefined;
  });
}

export function rerate(take: Take, rating: Rating): void {
  saveTake(take, { rating });
  feel(rating);
  announce(spokenTake({ ...take, rating }));
}

type Rule = (slate: Slate, now: number) => Change;

function actWithUndo(message: string, rule: Rule, revert: (before: Slate) => Rule): void {
  flushTyping();
  const before = logbook().slate;
  if (!before) return;
  act(rule);
  counterUndo = showToast({ message, actions: [{ name: 'Undo', run: () => act(revert(before)) }] });
}

export function newCard(first: FileCount): void {
  actWithUndo(
    `New card, next file ${formatLabel(first)}`,
    (slate, now) => startCard(slate, first, now),
    (before) => (slate, now) => ({ days: [revertDay(slate, before.day, now)] }),
  );
}

export function shiftSubject({ later, counter }: Shift): string {
  return [later.length > 0 && counted(later.length, 'later take'), counter && 'the counter']
    .filter(Boolean)
    .join(' and ');
}

export function shiftFiles(original: Take, shift: Shift): void {
  actWithUndo(
    `Shifted ${shiftSubject(shift)}`,
    (slate, now) => applyShift(slate, shift, now),
    (before) => (slate, now) => revertShift(slate, before, original, shift, now),
  );
}
