// Deleting a day or a project, merging projects and importing reach past one day's history. They are
// written before they show, and give back the change that undoes them.
import { byId, type Change } from '@/domain/records/change';
import { clipsIn } from '@/domain/slate/day-log';
import { daysOf } from '@/store/library';
import type { Logbook } from '@/store/logbook';

/** The records as they were. It is right only until the next change. */
export type Reversal = Change;

/** Call it before the change is applied. */
export function reversalOf({ state, held }: Logbook, change: Change): Reversal {
  const leaving = byId([
    ...(change.deletedDays ?? []).flatMap((id) => held.day(id) ?? []),
    ...(change.deletedProjects ?? []).flatMap((id) => daysOf(state.days, id)),
  ]);
  const written = (change.days ?? []).flatMap(({ id }) => held.day(id) ?? []);
  for (const { id } of written) leaving.delete(id);
  const projectIds = [...(change.projects ?? []).map(({ id }) => id), ...(change.deletedProjects ?? [])];
  const added = <T extends { id: string }>(
    records: readonly T[] = [],
    find: (id: string) => unknown,
  ): string[] => records.flatMap(({ id }) => (find(id) ? [] : [id]));
  return {
    projects: projectIds.flatMap((id) => held.project(id) ?? []),
    days: [...leaving.values(), ...written],
    clips: [
      ...[...leaving.keys()].flatMap((id) => state.logs.get(id) ?? []).flatMap(clipsIn),
      ...(change.clips ?? []).flatMap(({ id }) => held.clip(id) ?? []),
    ],
    deletedProjects: added(change.projects, held.project),
    deletedDays: added(change.days, held.day),
    deletedClips: added(change.clips, held.clip),
  };
}

/** The days that the change deletes must be loaded. A failure changes nothing. */
export async function transactReversibly(book: Logbook, plan: () => Change): Promise<Reversal> {
  const { reversal } = await book.transact(() => {
    const change = book.stamped(plan());
    return { change, reversal: reversalOf(book, change) };
  });
  return reversal;
}

export async function reverse(book: Logbook, reversal: Reversal): Promise<void> {
  await book.transact(() => ({ change: reversal }));
}
