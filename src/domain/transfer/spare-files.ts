// The report lists the file of a deleted take, which every device can see as a gap in the count. At the start of
// a card there is no gap, and a removed take travels as its id alone, so those files are listed by themselves.
import { cardKey } from '../cards/counters';
import { fileKey } from '../cards/file-label';
import { LIMITS } from '../records/fields';
import type { Clip, Day, SpareFile } from '../records/schemas';
import { cardFileOf, onCamera } from '../slate/logging';

function countKey(file: SpareFile): string {
  return `${cardKey(onCamera(file.camera, file))}\0${fileKey(file.prefix)}`;
}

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
    const key = countKey(file);
    lowest.set(key, Math.min(file.number, lowest.get(key) ?? Infinity));
  }
  return removed.filter((file) => file.number < (lowest.get(countKey(file)) ?? Infinity));
}

/** The day is returned as it is if it had them all. */
export function withSpareFiles(day: Day, files: readonly SpareFile[]): Day {
  const keyOf = (file: SpareFile): string => `${countKey(file)}\0${file.number}\0${file.atEnd}`;
  const known = new Set(day.spareFiles.map(keyOf));
  const added = new Map(
    files.flatMap((file) => (known.has(keyOf(file)) ? [] : [[keyOf(file), file] as const])),
  );
  const spareFiles = [...day.spareFiles, ...added.values()].slice(0, LIMITS.spareFiles);
  return spareFiles.length === day.spareFiles.length ? day : { ...day, spareFiles };
}
