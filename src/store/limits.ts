// The limits that a file is held to hold for every change, so that whatever is stored can be handed over.
import { groupBy, type Change } from '@/domain/records/change';
import { LIMITS, withCommas } from '@/domain/records/fields';
import type { Day } from '@/domain/records/schemas';
import { dayName } from '@/domain/records/wording';
import type { DayLog } from '@/domain/slate/day-log';

import { daysOf, type Library } from './library';

/** The message says which limit, and what to do. */
export class OverLimit extends Error {}

/** An earlier release had no limits, so what is past one already may stay as large as it is. */
function hold(count: number, was: number, limit: number, message: (limit: string) => string): void {
  if (count > limit && count > was) throw new OverLimit(message(withCommas(limit)));
}

function clipCount(day: Day | undefined, log: DayLog | undefined): number {
  const removed = (day?.tombstones.length ?? 0) + (log?.removed.length ?? 0);
  return log?.takes.reduce((sum, { clips }) => sum + clips.length, removed) ?? removed;
}

/** `logs` are those that the change gives. */
export function assertWithinLimits(
  library: Library,
  change: Change,
  logs: ReadonlyMap<string, DayLog>,
): void {
  for (const day of change.days ?? []) {
    const was = library.days.get(day.id)?.counters.length ?? 0;
    hold(
      day.counters.length,
      was,
      LIMITS.camerasADay,
      (limit) => `${dayName(day)} can have at most ${limit} cameras.`,
    );
  }
  const changed = new Map(change.days?.map((day) => [day.id, day]));
  for (const id of new Set([...changed.keys(), ...logs.keys()])) {
    const was = library.days.get(id);
    const count = clipCount(changed.get(id) ?? was, logs.get(id) ?? library.logs.get(id));
    if (count <= LIMITS.clipsADay) continue;
    hold(
      count,
      clipCount(was, library.logs.get(id)),
      LIMITS.clipsADay,
      (limit) => `A day can have at most ${limit} clips. Add another day.`,
    );
  }
  const joining = (change.days ?? []).filter(
    ({ id, projectId }) => library.days.get(id)?.projectId !== projectId,
  );
  for (const [projectId, days] of groupBy(joining, (day) => day.projectId)) {
    const was = daysOf(library.days, projectId).length;
    hold(
      was + days.length,
      was,
      LIMITS.days,
      (limit) => `A project can have at most ${limit} days. Start another project.`,
    );
  }
  for (const { descriptions } of change.projects ?? []) {
    hold(
      descriptions.length,
      0,
      LIMITS.descriptions,
      (limit) => `A project can describe at most ${limit} setups.`,
    );
  }
}
