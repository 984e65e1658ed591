import { byId, type Change } from '../records/change';
import { newestFirst } from '../records/order';
import type { Take } from '../records/schemas';
import { TakeIndex } from './take-index';

/** The open day's takes. Each version hands its index on to the next, so only the latest is valid. */
export interface DayLog {
  dayId: string;
  /** Newest first. */
  takes: readonly Take[];
  index: TakeIndex;
}

export function startLog(dayId: string, takes: readonly Take[]): DayLog {
  return { dayId, takes: [...takes].sort(newestFirst), index: new TakeIndex(takes) };
}

function isFreshTap(take: Take, newest: Take | undefined): boolean {
  // A take's loggedAt never changes, so one later than the newest cannot be in the log yet.
  return newest === undefined || take.loggedAt > newest.loggedAt;
}

/** Those of `takes` that are newer than all of `earlier`, which is newest first. */
export function loggedSince(earlier: readonly Take[], takes: readonly Take[]): Take[] {
  return takes.filter((take) => isFreshTap(take, earlier[0]));
}

export function applyToLog(log: DayLog, change: Change): DayLog {
  const written = change.takes?.filter((take) => take.dayId === log.dayId) ?? [];
  const removed = new Set(change.removedTakes);
  if (written.length === 0 && removed.size === 0) return log;

  for (const take of written) log.index.count(take, 1);
  const [first] = written;
  if (first && written.length === 1 && removed.size === 0 && isFreshTap(first, log.takes[0])) {
    return { ...log, takes: written.concat(log.takes) };
  }

  const replaced = byId(written);
  const takes = [...written];
  for (const take of log.takes) {
    if (removed.has(take.id) || replaced.has(take.id)) log.index.count(take, -1);
    else takes.push(take);
  }
  return { ...log, takes: takes.sort(newestFirst) };
}
