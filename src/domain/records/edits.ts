// Rules and commands return plain values. Every edit is stamped here, so that a merge can tell who had seen what.
import { sameValue, type Change, type Held } from './change';
import { CLIP_FIELDS, DAY_FIELDS, PROJECT_FIELDS, type Fields } from './edited-fields';
import { compareText } from './order';
import type { Clip, Day, Edit, Project } from './schemas';
import { stampAfter } from './stamps';

export type Stamped = Project | Day | Clip;

export interface Author {
  deviceId: string;
  /** Signs edits in its place, where two devices could have one id. */
  installId?: string;
  now: number;
}

// Enough of a random id to tell a crew's devices apart, and short enough to put on every edit.
const TAG_LENGTH = 8;

/** Starts the `by` of an edit that the first release made, which did not record the device. */
export const UNKNOWN_DEVICE = '?';

export function editsOf(record: Stamped, field: string): readonly Edit[] {
  return record.edits[field] ?? [];
}

/** When any of these fields was last edited, by the editing device's clock. 0 if none was. */
export function lastEditAt(record: Stamped, ...fields: string[]): number {
  return Math.max(0, ...fields.flatMap((field) => editsOf(record, field)).map(({ at }) => at));
}

export function inDeviceOrder(edits: Iterable<Edit>): Edit[] {
  return [...edits].sort((a, b) => compareText(a.by, b.by));
}

/** The record with a new edit of each field named, which replaces every edit that it held of that field. */
export function withEdits<T extends Stamped>(
  record: T,
  names: readonly string[],
  { deviceId, installId = deviceId, now }: Author,
): T {
  if (names.length === 0) return record;
  const by = installId.slice(-TAG_LENGTH);
  const edits = { ...record.edits };
  for (const name of names) {
    const earlier = editsOf(record, name);
    // Only this device's own last edit can move the time on, so a fast clock elsewhere does not spread.
    const at = Math.max(now, (earlier.find((edit) => edit.by === by)?.at ?? -1) + 1);
    const seen = earlier
      .filter((edit) => edit.by !== by)
      .map((edit): Edit => ({ by: edit.by, at: edit.at, replaced: true }));
    edits[name] = inDeviceOrder([...seen, { by, at }]);
  }
  return { ...record, edits };
}

/** `next`, with an edit of each field in which it differs from `held`. */
export function amended<T extends Stamped>(fields: Fields<T>, held: T, next: T, author: Author): T {
  return withEdits(next, fields.changed(held, next), author);
}

function stampAll<T extends Stamped>(
  fields: Fields<T>,
  records: readonly T[] = [],
  find: (id: string) => T | undefined,
  author: Author,
  withEveryEdit: readonly string[] = [],
): T[] {
  return records.flatMap((record) => {
    const held = find(record.id);
    if (!held) return [record];
    const next = { ...record, edits: held.edits, updatedAt: held.updatedAt };
    const changed = fields.changed(held, next);
    if (changed.length === 0) {
      return (Object.keys(held) as (keyof T)[]).every((key) => sameValue(held[key], next[key])) ? [] : [next];
    }
    const updatedAt = stampAfter(author.now, [held.updatedAt]);
    return [withEdits({ ...next, updatedAt }, [...new Set([...changed, ...withEveryEdit])], author)];
  });
}

/** Stamps each field that differs from the held record, and leaves out the records that do not change. */
export function stampChange(change: Change, held: Held, author: Author): Change {
  const days = change.days?.map((day) => ({ ...day, figures: (held.day(day.id) ?? day).figures }));
  return {
    ...change,
    projects: stampAll(PROJECT_FIELDS, change.projects, held.project, author),
    days: stampAll(DAY_FIELDS, days, held.day, author),
    // Any edit of a clip also says that it is not removed, which is how it outweighs a removal made apart.
    clips: stampAll(CLIP_FIELDS, change.clips, held.clip, author, ['removedAt']),
  };
}
