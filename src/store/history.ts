import { daysTouched, type Revision } from '@/domain/records/revisions';

/** One thing that the user did, and can undo. */
export interface Step {
  /** For the Undo key: "14A T3", "Next shot". */
  name: string;
  revision: Revision;
  /** The days whose histories hold it. */
  dayIds: readonly string[];
  at: number;
  /** The form that it came from, for that form's Discard. */
  form?: object;
}

/** By day, oldest step first. */
export type Histories = ReadonlyMap<string, readonly Step[]>;

export function newStep(dayId: string, step: Omit<Step, 'dayIds'>): Step {
  return { ...step, dayIds: [...new Set([dayId, ...daysTouched(step.revision)])] };
}

export function lastStep(histories: Histories, dayId: string): Step | undefined {
  return histories.get(dayId)?.at(-1);
}

/** A step that changed several days can be undone only while it is the last on all of them. */
export function isLast(histories: Histories, step: Step): boolean {
  return step.dayIds.every((dayId) => lastStep(histories, dayId) === step);
}

export function withStep(histories: Histories, step: Step): Histories {
  const changed = new Map(histories);
  for (const dayId of step.dayIds) changed.set(dayId, [...(histories.get(dayId) ?? []), step]);
  return changed;
}

export function withoutStep(histories: Histories, step: Step): Histories {
  const changed = new Map(histories);
  for (const dayId of step.dayIds)
    changed.set(dayId, histories.get(dayId)?.filter((other) => other !== step) ?? []);
  return changed;
}

export function withoutDays(histories: Histories, dayIds: ReadonlySet<string>): Histories {
  return new Map([...histories].filter(([dayId]) => !dayIds.has(dayId)));
}
