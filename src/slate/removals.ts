import { dismissToast, isShowing, showToast, useToasts, type Toast } from '@/components/toast';
import { deleteTake, undoLastTake } from '@/domain/slate/logging';
import type { Day, Take } from '@/domain/records/schemas';
import { revertDay } from '@/domain/slate/slate';
import { counted, takeName } from '@/domain/records/wording';
import { announce } from '@/platform/announce';

import { act } from './actions';

/** Takes that are gone but can come back, all together, for as long as their toast shows. */
interface Removal {
  toast: Toast;
  takes: readonly Take[];
}

let deletion: Removal | undefined;
let undoing: (Removal & { before: Day; after?: Day }) | undefined;

function subject(takes: readonly Take[]): string {
  return takes.length === 1 && takes[0] ? takeName(takes[0]) : counted(takes.length, 'take');
}

function restoreDeleted(takes: readonly Take[]): void {
  act(() => ({ takes }));
  announce(`${subject(takes)} restored`);
}

export function removeTake(takeId: string): void {
  act((slate, now) => {
    const take = slate.takes.find(({ id }) => id === takeId);
    if (!take) return undefined;
    const takes = [...(deletion && isShowing(deletion.toast) ? deletion.takes : []), take];
    const actions = [{ name: 'Undo', run: () => restoreDeleted(takes) }];
    deletion = { takes, toast: showToast({ message: `${subject(takes)} deleted`, actions }) };
    return deleteTake(slate, take, now);
  });
}

/** Names what the Undo key would bring back, while a deletion's toast shows. */
export function useUndoableDeletion(): string | undefined {
  return useToasts(({ toast }) =>
    deletion && toast === deletion.toast ? subject(deletion.takes) : undefined,
  );
}

function restoreUndone(takes: readonly Take[], before: Day, after: Day | undefined): void {
  // Once the slate has moved on, only the takes come back.
  act((slate, now) => ({ takes, days: slate.day === after ? [revertDay(slate, before, now)] : [] }));
  announce(`${subject(takes)} restored`);
}

export function undo(): void {
  if (deletion && isShowing(deletion.toast)) {
    dismissToast();
    restoreDeleted(deletion.takes);
    return;
  }
  act((slate, now) => {
    const undone = undoLastTake(slate, now);
    if (!undone) return undefined;
    const earlier = undoing && isShowing(undoing.toast) && undoing.after === slate.day ? undoing : undefined;
    const takes = [...(earlier?.takes ?? []), undone.take];
    const before = earlier?.before ?? slate.day;
    const after = undone.change.days?.[0];
    const toast = showToast({
      message: `${subject(takes)} undone`,
      detail: undone.rewound ? undefined : 'The file counter stays, as it has changed since.',
      actions: [{ name: 'Restore', run: () => restoreUndone(takes, before, after) }],
    });
    undoing = { toast, takes, before, after };
    return undone.change;
  });
}
