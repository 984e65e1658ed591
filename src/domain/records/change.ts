import {
  daySchema,
  projectSchema,
  settingsSchema,
  clipSchema,
  type Day,
  type Project,
  type Settings,
  type Clip,
} from './schemas';

/** What one action does to the records. It is stored whole or not at all. */
export interface Change {
  projects?: readonly Project[];
  days?: readonly Day[];
  clips?: readonly Clip[];
  settings?: Settings;
  // These go for good, with all that they hold. Removing a take only sets `removedAt` on its clips.
  deletedProjects?: readonly string[];
  deletedDays?: readonly string[];
  deletedClips?: readonly string[];
}

/** Finds the version of a record that this device holds now. */
export interface Held {
  project(id: string): Project | undefined;
  day(id: string): Day | undefined;
  clip(id: string): Clip | undefined;
}

export function isEmpty(change: Change): boolean {
  return Object.values(change).every((part) => part === undefined || part.length === 0);
}

/** For a field's value, which is plain data whose keys keep their order. */
export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));
}

/** Throws unless every record could be exported and imported again. */
export function assertValid(change: Change): void {
  change.projects?.forEach((project) => projectSchema.parse(project));
  change.days?.forEach((day) => daySchema.parse(day));
  change.clips?.forEach((clip) => clipSchema.parse(clip));
  if (change.settings) settingsSchema.parse(change.settings);
}

export function byId<T extends { id: string }>(records: Iterable<T>): Map<string, T> {
  const found = new Map<string, T>();
  for (const record of records) found.set(record.id, record);
  return found;
}

export function groupBy<T, Key = string>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The record with `edit` applied. Blank text does not replace unset text. */
export function edited<T extends object>(record: T, edit: Partial<NoInfer<T>>): T {
  const changed = Object.entries(edit).filter(
    ([key, value]) => value !== undefined && value !== (record[key as keyof T] ?? ''),
  );
  return changed.length === 0 ? record : { ...record, ...Object.fromEntries(changed) };
}
