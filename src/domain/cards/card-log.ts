// What the log says of one card, across days: its clips in the order shot, and each day's counter.
import { groupBy } from '../records/change';
import { LIMITS } from '../records/fields';
import { oldestFirst } from '../records/order';
import type { Clip, Day, SpareFile } from '../records/schemas';
import { stateOf } from '../slate/following';
import { cardFileOf, onCamera } from '../slate/logging';
import { lineOf, type Slate } from '../slate/slate';
import { cardKey, ownCounter, type CardFile } from './counters';
import { fileKey } from './file-label';

export interface ClipEntry {
  clip: Clip;
  day: Day;
  file: CardFile;
}

export interface CounterEntry {
  clip?: undefined;
  day: Day;
  file: CardFile;
  checked: boolean;
}

export type Entry = ClipEntry | CounterEntry;

export interface CardLog {
  key: string;
  camera: string;
  /** Any file of the card, for its prefix, digits and card number. */
  file: CardFile;
  /** Day by day: that day's clips, then its counter if that is still on the card. */
  entries: readonly Entry[];
}

export function isClipEntry(entry: Entry): entry is ClipEntry {
  return entry.clip !== undefined;
}

/** A card whose prefix changes part-way, as after C999, has one log for each prefix. */
export function cardLogKey(camera: string, file: CardFile): string {
  return `${cardKey(onCamera(camera, file))}\0${fileKey(file.prefix)}`;
}

function counterOn(slate: Slate, day: Day, camera: string, hasClips: boolean): CounterEntry | undefined {
  const own = ownCounter(day, camera);
  if (own && own.standing !== 'proposed') return { day, file: own, checked: own.standing === 'checked' };
  if (!hasClips && day.id !== slate.day.id) return undefined;
  // A day that follows a checked counter moves with it, unless it was given a clip. A guess has nothing to follow.
  const shown = lineOf({ state: stateOf(day, slate.days) }, camera)?.file;
  return shown && (hasClips || !shown.checked) ? { day, file: shown, checked: shown.checked } : undefined;
}

export function cardLog(slate: Slate, camera: string, file: CardFile): CardLog {
  const key = cardLogKey(camera, file);
  const byDay = groupBy(slate.index.clipsOnCard(camera, file).sort(oldestFirst), (clip) => clip.dayId);
  const entries = slate.days.flatMap((day): Entry[] => {
    const clips = (byDay.get(day.id) ?? []).flatMap((clip) => {
      const own = cardFileOf(clip);
      return own && fileKey(own.prefix) === fileKey(file.prefix) ? [{ clip, day, file: own }] : [];
    });
    const counter = counterOn(slate, day, camera, clips.length > 0);
    return counter && cardLogKey(camera, counter.file) === key ? [...clips, counter] : clips;
  });
  return { key, camera, file, entries };
}

/** Every card that has a take or is on this day's slate, in the order first used. The project must be loaded. */
export function cardLogs(slate: Slate): CardLog[] {
  const cards = new Map<string, [string, CardFile]>();
  const note = (camera: string, file: CardFile | undefined): void => {
    if (file) cards.set(cardLogKey(camera, file), [camera, file]);
  };
  for (const day of slate.days) {
    for (const take of [...(slate.logs.get(day.id)?.takes ?? [])].reverse()) {
      for (const clip of take.clips) note(clip.camera, cardFileOf(clip));
    }
  }
  for (const { camera, file } of slate.state.lines) note(camera, file);
  return [...cards.values()].map(([camera, file]) => cardLog(slate, camera, file));
}

/** The card's numbers that takes under Removed had. Deleting a take leaves its file on the card. */
export function removedNumbers({ logs }: Slate, { key, entries }: CardLog): Set<number> {
  const days = new Set(entries.map(({ day }) => day.id));
  return new Set(
    [...days]
      .flatMap((dayId) => logs.get(dayId)?.removed ?? [])
      .flatMap((clip) => {
        const file = cardFileOf(clip);
        return file && cardLogKey(clip.camera, file) === key ? [file.number] : [];
      }),
  );
}

/** The card's numbers that the slate skipped just before New card. */
export function numbersSkippedAtEnd({ days }: Slate, { key }: CardLog): number[] {
  return days
    .flatMap(({ spareFiles }) => spareFiles)
    .flatMap((file) => (file.atEnd && cardLogKey(file.camera, file) === key ? [file.number] : []));
}

/** The day is returned as it is if it had them all. */
export function withSpareFiles(day: Day, files: readonly SpareFile[]): Day {
  const keyOf = (file: SpareFile): string =>
    `${cardLogKey(file.camera, file)}\0${file.number}\0${file.atEnd}`;
  const known = new Set(day.spareFiles.map(keyOf));
  const added = new Map(
    files.flatMap((file) => (known.has(keyOf(file)) ? [] : [[keyOf(file), file] as const])),
  );
  const spareFiles = [...day.spareFiles, ...added.values()].slice(0, LIMITS.spareFiles);
  return spareFiles.length === day.spareFiles.length ? day : { ...day, spareFiles };
}
