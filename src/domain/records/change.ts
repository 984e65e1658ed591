import {
  daySchema,
  projectSchema,
  settingsSchema,
  takeSchema,
  type Day,
  type Project,
  type Settings,
  type Take,
} from './schemas';

/** What one action does to the records. It is stored whole or not at all. */
export interface Change {
  projects?: readonly Project[];
  days?: readonly Day[];
  takes?: readonly Take[];
  settings?: Settings;
  removedProjects?: readonly string[];
  removedDays?: readonly string[];
  removedTakes?: readonly string[];
}

/** Throws unless every record could be exported and imported again. */
export function assertValid(change: Change): void {
  change.projects?.forEach((project) => projectSchema.parse(project));
  change.days?.forEach((day) => daySchema.parse(day));
  change.takes?.forEach((take) => takeSchema.parse(take));
  if (change.settings) settingsSchema.parse(change.settings);
}

export function byId<T extends { id: string }>(records: Iterable<T>): Map<string, T> {
  const found = new Map<string, T>();
  for (const record of records) found.set(record.id, record);
  return found;
}

export function groupBy<T>(items: Iterable<T>, keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The keys of `edit` that would really change `record`. Blank text does not replace unset text. */
export function changedKeys<T, K extends keyof T>(record: T, edit: Partial<Pick<T, K>>): K[] {
  return (Object.keys(edit) as K[]).filter((key) => edit[key] !== (record[key] ?? ''));
}
