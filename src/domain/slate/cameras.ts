import type { Change } from '../records/change';
import {
  cameraKey,
  dayFile,
  findCounter,
  latestCounter,
  liveCounter,
  sameCamera,
  withCounter,
  withoutCounter,
} from '../cards/counters';
import { FIRST_FILE } from '../cards/file-label';
import { compareText, naturalKey } from '../records/order';
import type { FileCount } from '../records/schemas';
import { proposeFirstFile } from '../cards/reels';
import { reviseDay, slateStamp, type Slate } from './slate';

export interface CameraChoice {
  camera: string;
  next: FileCount;
  /** `known` has a counter, `rename` takes over the current camera's, and `new` gets a proposal. */
  kind: 'known' | 'rename' | 'new';
}

/** What changing to `typed` would give. `hasRolled` says whether the current camera has a take in the project. */
export function chooseCamera(slate: Slate, typed: string, hasRolled: boolean): CameraChoice {
  const { day, days } = slate;
  const known = findCounter(day, days, typed);
  if (known) return { camera: known.camera, next: known, kind: 'known' };

  const live = liveCounter(day, days);
  if (sameCamera(typed, day.camera)) return { camera: typed, next: live, kind: 'new' };
  if (!hasRolled && live.checked) return { camera: typed, next: live, kind: 'rename' };
  const model = live.checked ? live : (latestCounter(days) ?? FIRST_FILE);
  return { camera: typed, next: proposeFirstFile(typed, model), kind: 'new' };
}

/** The project's cameras, then the first letter that is still free. */
export function cameraChoices(slate: Slate, hasRolled: boolean): CameraChoice[] {
  const names = [slate.day.camera, ...slate.days.flatMap((day) => day.counters.map(({ camera }) => camera))];
  const used = new Map(names.map((name) => [cameraKey(name), name]));
  const free = [...'ABCDEFGH'].filter((letter) => !used.has(cameraKey(letter))).slice(0, 1);
  return [...used.values()]
    .sort((a, b) => compareText(naturalKey(a), naturalKey(b)))
    .concat(free)
    .map((camera) => chooseCamera(slate, camera, hasRolled));
}

export function switchCamera(slate: Slate, { camera, next, kind }: CameraChoice, now: number): Change {
  const { day, days } = slate;
  if (camera === day.camera) return {};
  const stamp = slateStamp(slate, now);
  const carried = kind === 'rename' ? findCounter(day, days, day.camera) : undefined;
  const counters = carried
    ? withCounter(withoutCounter(day.counters, day.camera), { ...carried, camera, changedAt: stamp })
    : day.counters;
  return { days: [reviseDay(slate, { camera, counters, ...dayFile(next) }, stamp)] };
}
