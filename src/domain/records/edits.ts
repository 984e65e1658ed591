// Rules and commands return plain values. Every edit gets its times here, so that a merge can weigh it.
import { ownCounter } from '../cards/counters';
import { sameValue, type Change, type Held } from './change';
import { descriptionKey } from './descriptions';
import { CLIP_EDITS, DAY_EDITS, PROJECT_EDITS, type Clip, type Day, type Project } from './schemas';
import { stampAfter } from './stamps';

type Groups<T> = readonly (readonly [edit: string, fields: readonly (keyof T)[]])[];

const PROJECT_GROUPS: Groups<Project> = PROJECT_EDITS.map((field) => [field, [field]]);
const DAY_GROUPS: Groups<Day> = Object.entries(DAY_EDITS);
const CLIP_GROUPS: Groups<Clip> = CLIP_EDITS.map((field) => [field, [field]]);

function stampFields<T extends Project | Day | Clip>(held: T, next: T, groups: Groups<T>, now: number): T {
  const editedAt: Record<string, string> = { ...held.editedAt };
  let changed = false;
  for (const [edit, fields] of groups) {
    if (fields.every((field) => sameValue(held[field], next[field]))) continue;
    editedAt[edit] = stampAfter(now, [editedAt[edit]]);
    changed = true;
  }
  return { ...next, editedAt, updatedAt: changed ? stampAfter(now, [held.updatedAt]) : held.updatedAt };
}

/** For the items of a list that merge one by one. */
function stampItem<T extends { changedAt: string }>(held: T | undefined, next: T, now: number): T {
  const keys = (Object.keys(next) as (keyof T)[]).filter((key) => key !== 'changedAt');
  if (held && keys.every((key) => sameValue(held[key], next[key]))) return held;
  return { ...next, changedAt: stampAfter(now, [held?.changedAt]) };
}

function stampProject(held: Project, next: Project, now: number): Project {
  const earlier = new Map(held.descriptions.map((each) => [descriptionKey(each), each]));
  const descriptions = next.descriptions.map((each) =>
    stampItem(earlier.get(descriptionKey(each)), each, now),
  );
  return stampFields(held, { ...next, descriptions }, PROJECT_GROUPS, now);
}

function stampDay(held: Day, next: Day, now: number): Day {
  const counters = next.counters.map((counter) => stampItem(ownCounter(held, counter.camera), counter, now));
  return stampFields(held, { ...next, counters, figures: held.figures }, DAY_GROUPS, now);
}

function stampAll<T extends { id: string }>(
  records: readonly T[] = [],
  find: (id: string) => T | undefined,
  stamp: (held: T, next: T) => T,
): T[] {
  return records.flatMap((record) => {
    const held = find(record.id);
    if (!held) return [record];
    const stamped = stamp(held, record);
    const keys = Object.keys(held) as (keyof T)[];
    return keys.every((key) => sameValue(held[key], stamped[key])) ? [] : [stamped];
  });
}

/** Stamps each field that differs from the held record, and leaves out the records that do not change. */
export function stampChange(change: Change, held: Held, now: number): Change {
  return {
    ...change,
    projects: stampAll(change.projects, held.project, (was, next) => stampProject(was, next, now)),
    days: stampAll(change.days, held.day, (was, next) => stampDay(was, next, now)),
    clips: stampAll(change.clips, held.clip, (was, next) => stampFields(was, next, CLIP_GROUPS, now)),
  };
}
