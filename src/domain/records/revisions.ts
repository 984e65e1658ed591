// Undo is a plain value: the records that an action changed, as they were and as they became.
import { ownCounter, withCounter } from '../cards/counters';
import { sameValue, type Change, type Held } from './change';
import { descriptionOf, withDescription } from './descriptions';
import { CLIP_EDITS, DAY_EDITS, PROJECT_EDITS, type Clip, type Day, type Project } from './schemas';
import { toStamp } from './stamps';

interface Versions<T> {
  /** Undefined for a record that the action made. */
  before?: T;
  after: T;
}

export interface Revision {
  projects: readonly Versions<Project>[];
  days: readonly Versions<Day>[];
  clips: readonly Versions<Clip>[];
}

const DAY_FIELDS = [...Object.values(DAY_EDITS).flat(), 'spareFiles'] as const;
const CLIP_FIELDS = [...CLIP_EDITS, 'filePrefix', 'fileNumber', 'filePadding'] as const;

/** Call it before the change is applied. */
export function revisionOf({ projects = [], days = [], clips = [] }: Change, held: Held): Revision {
  return {
    projects: projects.map((after) => ({ before: held.project(after.id), after })),
    days: days.map((after) => ({ before: held.day(after.id), after })),
    clips: clips.map((after) => ({ before: held.clip(after.id), after })),
  };
}

function joinVersions<T extends { id: string }>(
  first: readonly Versions<T>[],
  second: readonly Versions<T>[],
): Versions<T>[] {
  const joined = new Map(first.map((versions) => [versions.after.id, versions]));
  for (const versions of second) {
    joined.set(versions.after.id, { ...(joined.get(versions.after.id) ?? versions), after: versions.after });
  }
  return [...joined.values()];
}

/** One revision that does what `first` and then `second` did. */
export function joinRevisions(first: Revision, second: Revision): Revision {
  return {
    projects: joinVersions(first.projects, second.projects),
    days: joinVersions(first.days, second.days),
    clips: joinVersions(first.clips, second.clips),
  };
}

/** The days that a revision changed, or whose clips it did. */
export function daysTouched({ days, clips }: Revision): string[] {
  const clipDays = clips.flatMap(({ before, after }) => [after.dayId, before?.dayId ?? after.dayId]);
  return [...new Set([...days.map(({ after }) => after.id), ...clipDays])];
}

function putBack<T>(current: T, before: T, after: T, fields: readonly (keyof T)[]): T {
  const changed = fields.filter((field) => !sameValue(before[field], after[field]));
  return { ...current, ...Object.fromEntries(changed.map((field) => [field, before[field]])) };
}

function revertProject(current: Project, before: Project, after: Project): Project {
  return after.descriptions
    .filter((setup) => setup.text !== descriptionOf(before, setup))
    .reduce(
      (project, setup) => withDescription(project, setup, descriptionOf(before, setup)),
      putBack(current, before, after, PROJECT_EDITS),
    );
}

function revertDay(current: Day, before: Day, after: Day): Day {
  return after.counters.reduce(
    (day, counter) => {
      const was = ownCounter(before, counter.camera);
      if (was === counter) return day;
      // A counter that the action made goes back to following the earlier day's.
      return withCounter(day, counter.camera, was ?? counter, was?.standing ?? 'proposed');
    },
    putBack(current, before, after, DAY_FIELDS),
  );
}

function revertAll<T extends { id: string }>(
  versions: readonly Versions<T>[],
  find: (id: string) => T | undefined,
  revertOne: (current: T, before: T, after: T) => T,
  unmake: (current: T) => T = (current) => current,
): T[] {
  return versions.flatMap(({ before, after }) => {
    const current = find(after.id);
    return current ? [before ? revertOne(current, before, after) : unmake(current)] : [];
  });
}

/** Puts back the values that a revision changed, and no others. A clip that it made goes to Removed. */
export function revert({ projects, days, clips }: Revision, held: Held, now: number): Change {
  return {
    projects: revertAll(projects, held.project, revertProject),
    days: revertAll(days, held.day, revertDay),
    clips: revertAll(
      clips,
      held.clip,
      (current, before, after) => putBack(current, before, after, CLIP_FIELDS),
      (current) => ({ ...current, removedAt: toStamp(now) }),
    ),
  };
}
