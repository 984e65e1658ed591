// Only clips are stored. A take is the clips of one day that share a slate, each on its own camera.
import { cameraKey } from '../cards/counters';
import { groupBy } from '../records/change';
import { compareNaturally, oldestFirst } from '../records/order';
import type { Clip, Rating } from '../records/schemas';
import { joinNotes } from './notes';
import { setupKey } from './setups';

/** The fields of a clip are those of the take's first, apart from the rating and the note. */
export interface Take extends Pick<
  Clip,
  | 'id'
  | 'dayId'
  | 'scene'
  | 'shot'
  | 'takeNumber'
  | 'rating'
  | 'notes'
  | 'loggedByName'
  | 'loggedByPosition'
  | 'loggedAt'
  | 'zone'
  | 'place'
> {
  /** The same for the takes of one scene, shot and take number. */
  slateKey: string;
  /** By camera. */
  clips: readonly Clip[];
  /** A camera has this scene, shot and take number twice that day. */
  isDuplicate: boolean;
}

export type Totals = Record<Rating, number>;

const BEST_FIRST: readonly Rating[] = ['circle', 'good', 'bad'];

export function slateKey({ scene, shot, takeNumber }: Pick<Clip, 'scene' | 'shot' | 'takeNumber'>): string {
  return `${takeNumber} ${setupKey(scene, shot)}`;
}

function byCamera(a: Clip, b: Clip): number {
  return compareNaturally(a.camera, b.camera) || oldestFirst(a, b);
}

/** `members` must not be empty. */
export function takeOf(members: readonly Clip[], isDuplicate = false): Take {
  const clips = members.length > 1 ? [...members].sort(byCamera) : members;
  const first = clips.reduce((oldest, clip) => (clip.place < oldest.place ? clip : oldest));
  const { id, dayId, scene, shot, takeNumber, loggedByName, loggedByPosition, loggedAt, zone, place } = first;
  return {
    id,
    dayId,
    scene,
    shot,
    takeNumber,
    rating: BEST_FIRST.find((rating) => clips.some((clip) => clip.rating === rating)) ?? first.rating,
    notes: joinNotes(clips.map((clip) => clip.notes)),
    loggedByName,
    loggedByPosition,
    loggedAt,
    zone,
    place,
    slateKey: slateKey(first),
    clips,
    isDuplicate,
  };
}

/** The clips that one tap logged, oldest tap first. */
function taps(clips: readonly Clip[]): Clip[][] {
  const found: Clip[][] = [];
  let cameras = new Set<string>();
  for (const clip of [...clips].sort(oldestFirst)) {
    const tap = found.at(-1);
    if (tap?.[0]?.place === clip.place && !cameras.has(cameraKey(clip.camera))) tap.push(clip);
    else {
      found.push([clip]);
      cameras = new Set();
    }
    cameras.add(cameraKey(clip.camera));
  }
  return found;
}

/** Each tap joins the first take that none of its cameras is on yet. A take with no camera stands alone. */
function splitSlate(clips: readonly Clip[]): Take[] {
  if (clips.length === 1) return [takeOf(clips)];
  const joined: Clip[][] = [];
  const alone: Clip[][] = [];
  const nextFree = new Map<string, number>();
  for (const tap of taps(clips)) {
    if (tap.every(({ camera }) => camera === '')) {
      alone.push(tap);
      continue;
    }
    const at = tap.reduce((most, { camera }) => Math.max(most, nextFree.get(cameraKey(camera)) ?? 0), 0);
    (joined[at] ??= []).push(...tap);
    for (const { camera } of tap) nextFree.set(cameraKey(camera), at + 1);
  }
  const groups = [...joined, ...alone];
  return groups.map((group) => takeOf(group, groups.length > 1));
}

/** The takes that one day's clips make, in no order. Removed clips are left out. */
export function groupTakes(clips: readonly Clip[]): Take[] {
  const standing = clips.filter((clip) => clip.removedAt === null);
  return [...groupBy(standing, slateKey).values()].flatMap(splitSlate);
}

/** What each removal took away, the latest first. */
export function groupRemoved(clips: readonly Clip[]): Take[] {
  const removals = groupBy(clips, (clip) => `${clip.removedAt} ${slateKey(clip)}`);
  return [...removals].sort(([a], [b]) => (a < b ? 1 : -1)).flatMap(([, removed]) => splitSlate(removed));
}

/** A take counts once, by its best rating. */
export function totalsOf(takes: readonly Take[]): Totals {
  const totals = { good: 0, bad: 0, circle: 0 };
  for (const { rating } of takes) totals[rating]++;
  return totals;
}

export function labelsOf({ clips }: Pick<Take, 'clips'>): string[] {
  return clips.map((clip) => clip.fileLabel).filter(Boolean);
}
