// Corrections to a take after it was logged.
import { readTypedFile } from '../cards/camera-file-names';
import { cardKey, sameCamera, type CardFile } from '../cards/counters';
import { countOf, NO_FILE, readLabel, stepNumber } from '../cards/file-label';
import { edited, type Change } from '../records/change';
import { LIMITS } from '../records/fields';
import type { Clip } from '../records/schemas';
import type { Line } from './following';
import { cardFileOf, newClip, onCamera, positionOf, removed, stepOnCard, type Context } from './logging';
import { sameSetup } from './setups';
import { lineOf, movedTo, type Slate } from './slate';
import type { Take } from './takes';

/** What all the clips of a take share. */
export type TakeEdit = Partial<
  Pick<Clip, 'scene' | 'shot' | 'takeNumber' | 'rating' | 'notes' | 'loggedByName' | 'loggedByPosition'>
>;

export type ClipEdit = Partial<Pick<Clip, 'rating' | 'camera' | 'fileLabel'>>;

/**
 * A new label drops the full name. It is read by `original`'s prefix and padding, which half-typed
 * labels saved along the way would otherwise lose.
 */
export function relabelled(clip: Clip, label: string, original: Clip = clip): Clip {
  if (label === clip.fileLabel) return clip;
  const fullName = label === original.fileLabel ? original.fullName : null;
  return { ...clip, ...readLabel(label, countOf(original)), fullName };
}

/** `original` is the clip as its editor opened. A clip that goes to another camera goes to that camera's card. */
export function editedClip(slate: Slate, clip: Clip, { fileLabel, ...edit }: ClipEdit, original: Clip): Clip {
  const typed = fileLabel === undefined ? undefined : readTypedFile(fileLabel, countOf(original));
  const labelled = relabelled(edited(clip, edit), typed?.label ?? clip.fileLabel, original);
  const next = typed?.fullName ? { ...labelled, fullName: typed.fullName } : labelled;
  if (next.camera === clip.camera) return next;
  const card = sameCamera(next.camera, original.camera) ? undefined : lineOf(slate, next.camera)?.file.card;
  return { ...next, card: card ?? original.card };
}

function fileOn(camera: string, takes: readonly Take[]): CardFile | undefined {
  for (const { clips } of takes) {
    const clip = clips.find((each) => sameCamera(each.camera, camera));
    const file = clip && cardFileOf(clip);
    if (file) return file;
  }
  return undefined;
}

/** The file that a camera would have made: a skipped one if there is one, else the one that came next. */
export function missedFile({ takes }: Slate, take: Take, { camera, file }: Line): CardFile {
  const earlier = fileOn(
    camera,
    takes.filter(({ place }) => place < take.place),
  );
  const later = fileOn(camera, takes.filter(({ place }) => place > take.place).reverse()) ?? file;
  if (!earlier) return later;
  const sameCard = cardKey(onCamera(camera, earlier)) === cardKey(onCamera(camera, later));
  return sameCard && earlier.number >= later.number ? later : stepOnCard(earlier, 1);
}

/** The take's clip for a camera that rolled after all. A take with no file gives it the clip that it has. */
export function addedClip(take: Take, camera: string, file: CardFile, context: Context): Clip {
  const { dayId, rating, notes, loggedByName, loggedByPosition, loggedAt, zone, place } = take;
  const blank = take.clips.find((clip) => clip.camera === '' && clip.fileLabel === '') ?? {
    ...newClip(dayId, positionOf(take), rating, context),
    ...{ notes: take.clips[0]?.notes ?? notes, loggedByName, loggedByPosition, loggedAt, zone, place },
  };
  return { ...blank, ...onCamera(camera, file) };
}

/** The clips that change when one leaves its take. The take keeps its note, and stays even with no file. */
export function withoutClip({ clips, notes }: Take, clip: Clip, now: number): Clip[] {
  const others = clips.filter(({ id }) => id !== clip.id);
  if (others.length === 0) return [{ ...clip, ...NO_FILE, camera: '', fullName: null, card: 1 }];
  const fits = notes.length <= LIMITS.notes;
  return [...removed([clip], now), ...others.map((other) => (fits ? edited(other, { notes }) : other))];
}

/** What went on under a wrong slate after `original`, which has been corrected. */
export interface Reslate {
  /** The takes straight after it on the same setup. */
  later: readonly Take[];
  /** The slate is still on that setup. */
  movesSlate: boolean;
  to: Pick<Clip, 'scene' | 'shot'>;
  /** How far the take numbers move. */
  by: number;
}

export function offerReslate(
  slate: Slate,
  original: Take,
  corrected: Pick<Clip, 'scene' | 'shot' | 'takeNumber'>,
): Reslate | undefined {
  if (sameSetup(original, corrected)) return undefined;
  const newer = slate.takes.filter(({ place }) => place > original.place).reverse();
  const end = newer.findIndex((take) => !sameSetup(take, original));
  const later = end < 0 ? newer : newer.slice(0, end);
  const movesSlate = end < 0 && sameSetup(slate.state, original);
  const by = corrected.takeNumber - original.takeNumber;
  return later.length > 0 || movesSlate
    ? { later, movesSlate, by, to: { scene: corrected.scene, shot: corrected.shot } }
    : undefined;
}

export function renumbered(takeNumber: number, by: number): number {
  return Math.max(stepNumber(takeNumber, by), 1);
}

export function reslateChange(slate: Slate, { later, movesSlate, to, by }: Reslate): Change {
  const clips = later
    .flatMap((take) => take.clips.flatMap(({ id }) => slate.clip(id) ?? []))
    .map((clip) => edited(clip, { ...to, shot: to.shot ?? '', takeNumber: renumbered(clip.takeNumber, by) }));
  const position = positionOf({ ...to, takeNumber: renumbered(slate.state.takeNumber, by) });
  // The camera has not moved, so the coming note stays as it is.
  return { clips, days: movesSlate ? [{ ...movedTo(slate, position), nextNote: slate.day.nextNote }] : [] };
}
