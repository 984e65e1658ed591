import { idsOf } from './aliases';
import { editsOf } from './edits';
import type { Clip, Day, DeletedDay, Tombstone } from './schemas';

/** Every removal that a day knows of. `clips` are its own. */
export function tombstonesOf(day: Day, clips: readonly Clip[]): Tombstone[] {
  const own = clips.flatMap((clip) =>
    clip.removedAt
      ? [{ id: clip.id, removedAt: clip.removedAt, edits: [...editsOf(clip, 'removedAt')] }]
      : [],
  );
  return [...own, ...day.tombstones];
}

export function deletedDay(day: Day, clips: readonly Clip[]): DeletedDay {
  return { ids: idsOf(day), clipIds: clips.map(({ id }) => id), tombstones: tombstonesOf(day, clips) };
}
