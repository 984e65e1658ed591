import { cardKey, withCounter, type CardFile } from '../cards/counters';
import { clipFile, countOf, formatLabel, NO_FILE, stepFile, stepNumber } from '../cards/file-label';
import { sameValue, type Change } from '../records/change';
import { editsOf } from '../records/edits';
import type { Clip, Day, Rating, Settings } from '../records/schemas';
import { toStamp, zoneAt } from '../records/stamps';
import { atPosition, camerasOf, stateOf, withCameras, type Line, type Position } from './following';
import { hasPhrase, joinNotes, phrasesIn } from './notes';
import { lineOf, type Slate } from './slate';
import { slateKey, type Take } from './takes';

/** What an action needs from the device. */
export interface Context {
  now: number;
  settings: Settings;
  newId(): string;
}

/** The cameras that the next tap logs. */
export function rollingLines({ day, state }: Pick<Slate, 'day' | 'state'>): Line[] {
  return hasPhrase(day.nextNote, 'Wild') ? [] : state.lines.filter((line) => line.rolling);
}

export function positionOf({ scene, shot, takeNumber }: Pick<Clip, keyof Position>): Position {
  return { scene, shot: shot ?? '', takeNumber };
}

export function positionAfter(take: Pick<Clip, keyof Position>): Position {
  return { ...positionOf(take), takeNumber: stepNumber(take.takeNumber, 1) };
}

export function onCamera(
  camera: string,
  file: CardFile,
): Pick<Clip, 'camera' | 'card' | keyof typeof NO_FILE> {
  return { camera, card: file.card, ...clipFile(file) };
}

export function cardFileOf(clip: Clip): CardFile | undefined {
  const count = countOf(clip);
  return count && { ...count, card: clip.card };
}

export function stepOnCard(file: CardFile, by: number): CardFile {
  return { ...stepFile(file, by), card: file.card };
}

/** A clip with no file yet, logged now. */
export function newClip(dayId: string, position: Position, rating: Rating, context: Context): Clip {
  const { now, settings } = context;
  return {
    id: context.newId(),
    dayId,
    scene: position.scene,
    shot: position.shot || null,
    takeNumber: position.takeNumber,
    rating,
    camera: '',
    ...NO_FILE,
    fullName: null,
    card: 1,
    notes: '',
    loggedByName: (settings.autofillEnabled && settings.autofillName) || null,
    loggedByPosition: (settings.autofillEnabled && settings.autofillPosition) || null,
    removedAt: null,
    place: now,
    zone: zoneAt(now),
    edits: {},
    loggedAt: toStamp(now),
    updatedAt: toStamp(now),
  };
}

/** One tap: a clip for each rolling camera, and the slate moved on by one take and one file of each. */
export function tapChange(slate: Slate, rating: Rating, context: Context): Change & { clips: Clip[] } {
  const { day, state, takes } = slate;
  const place = Math.max(context.now, (takes[0]?.place ?? 0) + 1);
  const blank = (): Clip => ({
    ...newClip(day.id, state, rating, context),
    notes: day.nextNote.trim(),
    place,
  });
  const rolling = rollingLines(slate);
  const clips = rolling.map(({ camera, file }) => ({ ...blank(), ...onCamera(camera, file) }));

  const moved = withCameras(atPosition(day, positionAfter(state)), camerasOf(state.lines));
  const counted = rolling.reduce(
    (next, { camera, file }) => withCounter(next, camera, stepOnCard(file, 1)),
    moved,
  );
  return {
    clips: clips.length > 0 ? clips : [blank()],
    days: [{ ...counted, nextNote: hasPhrase(day.nextNote, 'MOS') ? 'MOS' : '' }],
  };
}

/** The counters stay, since the files are still on the card. */
export function removed(clips: readonly Clip[], now: number): Clip[] {
  return clips.map((clip) => ({ ...clip, removedAt: toStamp(now) }));
}

/** Whether the clip's camera has its counter `ahead` files past the clip. */
function counterStands(slate: Slate, clip: Clip, ahead: number): boolean {
  const line = lineOf(slate, clip.camera);
  const file = cardFileOf(clip);
  if (!line || !file) return false;
  const next = onCamera(clip.camera, line.file);
  return cardKey(next) === cardKey(clip) && next.fileLabel === formatLabel(stepFile(file, ahead));
}

function movingCounters(slate: Slate, day: Day, clips: readonly Clip[], from: number, to: number): Day {
  return clips.reduce((next, clip) => {
    const file = cardFileOf(clip);
    return file && counterStands(slate, clip, from)
      ? withCounter(next, clip.camera, stepOnCard(file, to))
      : next;
  }, day);
}

/** A day that is left with no take follows again, for each camera where that shows the same file. */
function followingAgain({ days }: Slate, day: Day): Day {
  const linesOf = (version: Day): readonly Line[] =>
    stateOf(
      version,
      days.map((other) => (other.id === day.id ? version : other)),
    ).lines;
  return linesOf(day).reduce((kept, { camera, file }, at) => {
    const tried = withCounter(kept, camera, file, 'proposed');
    return sameValue(linesOf(tried)[at]?.file, file) ? tried : kept;
  }, day);
}

/** The note that the take was logged with comes back, unless another has been typed for the coming take. */
function comingNote({ day, logs }: Slate, take: Take): string {
  const isOfUndone = logs.get(day.id)?.removed.some((clip) => loggedNote(clip) === day.nextNote);
  const isTyped = !['', 'MOS'].includes(day.nextNote) && !isOfUndone;
  return isTyped ? day.nextNote : joinNotes(take.clips.map(loggedNote));
}

/** Of a note that was edited afterwards, only the phrases that change how a take is logged. */
function loggedNote(clip: Clip): string {
  if (editsOf(clip, 'notes').length === 0) return clip.notes;
  return phrasesIn(clip.notes)
    .filter((phrase) => phrase === 'MOS' || (phrase === 'Wild' && clip.fileLabel === ''))
    .join(', ');
}

/** Undoes a take that the history no longer has. A counter that has moved since the take stays. */
export function takeBack(slate: Slate, take: Take, now: number): { change: Change; countersStay: boolean } {
  const before = { ...atPosition(slate.day, positionOf(take)), nextNote: comingNote(slate, take) };
  const day = movingCounters(slate, before, take.clips, 1, 0);
  return {
    change: {
      clips: removed(take.clips, now),
      days: [slate.takes.length === 1 ? followingAgain(slate, day) : day],
    },
    countersStay: take.clips.some((clip) => clip.fileLabel !== '' && !counterStands(slate, clip, 1)),
  };
}

/** A slate that still stands on the take, or on one of its files, moves on past it. */
export function restoreChange(slate: Slate, take: Take): Change {
  const day =
    slateKey(slate.state) === take.slateKey ? atPosition(slate.day, positionAfter(take)) : slate.day;
  return {
    clips: take.clips.map((clip) => ({ ...clip, removedAt: null })),
    days: [movingCounters(slate, day, take.clips, 0, 1)],
  };
}
