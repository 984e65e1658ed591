import { newestFirst } from '../records/order';
import type { Clip } from '../records/schemas';
import { groupTakes, slateKey, type Take } from './takes';

/** Every clip of one day: in a take, or under Removed. */
export interface DayLog {
  /** Newest first. */
  takes: readonly Take[];
  removed: readonly Clip[];
}

export const EMPTY_LOG: DayLog = { takes: [], removed: [] };

export function clipsIn({ takes, removed }: DayLog): Clip[] {
  return [...takes.flatMap((take) => take.clips), ...removed];
}

/** Takes out the clips that are `leaving` and puts in those `arriving`. Takes of other slates stay the same objects. */
export function changeLog(log: DayLog, leaving: readonly Clip[], arriving: readonly Clip[]): DayLog {
  const gone = new Set(leaving);
  const slates = new Set(log.takes.length > 0 ? [...leaving, ...arriving].map(slateKey) : []);
  const kept: Take[] = [];
  const regrouping = [...arriving];
  for (const take of log.takes) {
    if (slates.has(take.slateKey)) regrouping.push(...take.clips.filter((clip) => !gone.has(clip)));
    else kept.push(take);
  }
  const regrouped = groupTakes(regrouping).sort(newestFirst);
  const takes = regrouped.concat(kept);
  // A tap adds the newest take, which is in order already.
  const oldest = regrouped.at(-1);
  if (oldest && kept[0] && newestFirst(oldest, kept[0]) > 0) takes.sort(newestFirst);
  const removed = [
    ...log.removed.filter((clip) => !gone.has(clip)),
    ...arriving.filter((clip) => clip.removedAt),
  ];
  return { takes, removed };
}

export function logOf(clips: readonly Clip[]): DayLog {
  return changeLog(EMPTY_LOG, [], clips);
}
