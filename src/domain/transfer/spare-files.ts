// The report lists the file of a deleted take, which every device can see as a gap in the count. At the start of
// a card there is no gap, and a removed take travels as its id alone, so those files are listed by themselves.
import { cardLogKey } from '../cards/card-log';
import type { Clip, Day, SpareFile } from '../records/schemas';
import { cardFileOf } from '../slate/logging';

function filesOf(clips: readonly Clip[]): SpareFile[] {
  return clips.flatMap((clip) => {
    const file = cardFileOf(clip);
    return file && clip.camera ? [{ ...file, camera: clip.camera }] : [];
  });
}

/** The files of the day's removed clips that come before every take and counter on their card. */
export function removedFromCardStarts(day: Day, clips: readonly Clip[]): SpareFile[] {
  const removed = filesOf(clips.filter(({ removedAt }) => removedAt !== null));
  if (removed.length === 0) return [];
  const standing = filesOf(clips.filter(({ removedAt }) => removedAt === null));
  const lowest = new Map<string, number>();
  for (const file of [...standing, ...day.counters.filter((counter) => counter.standing === 'checked')]) {
    const key = cardLogKey(file.camera, file);
    lowest.set(key, Math.min(file.number, lowest.get(key) ?? Infinity));
  }
  return removed.filter((file) => file.number < (lowest.get(cardLogKey(file.camera, file)) ?? Infinity));
}
