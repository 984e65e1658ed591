import { sameValue } from '../records/change';
import type { Fields } from '../records/edited-fields';
import { editsOf, withEdits, type Author, type Stamped } from '../records/edits';
import { compareText } from '../records/order';
import type { Arrival } from './arrivals';
import {
  isClash,
  isFromKnownDevice,
  isNote,
  isUnset,
  keptNotes,
  mergeField,
  sameEdits,
  type Version,
} from './merge-field';

/** A field that both sides edited apart, to different values. */
export interface Clash {
  field: string;
  ours: unknown;
  theirs: unknown;
}

export interface Merged<T> {
  /** The held record itself if nothing changes. */
  record: T;
  clashes: Clash[];
}

// Each device has its own ids for days and projects that it has merged, so these never merge by their values.
const HOMES = new Set(['dayId', 'projectId']);

/** The first release keeps an edit's time and drops its device, so an edit of ours can come back without one. */
function isEcho(ours: Version, theirs: Version): boolean {
  return theirs.edits.some(({ at }) => ours.edits.some((edit) => edit.at === at && isFromKnownDevice(edit)));
}

/** For two values that no edit tells apart. `newer` is above 0 if the file's record is, and 0 on a tie. */
function unstampedValue(
  field: string,
  ours: unknown,
  theirs: unknown,
  newer: number,
  timed: boolean,
): unknown {
  // For a clip's removal, null is a value: it says that the clip is there.
  if (field !== 'removedAt' && (isUnset(ours) || isUnset(theirs))) return isUnset(theirs) ? ours : theirs;
  const theirsFirst = (newer || (timed ? compareText(JSON.stringify(theirs), JSON.stringify(ours)) : 0)) > 0;
  const [first, second] = theirsFirst ? [theirs, ours] : [ours, theirs];
  return timed && isNote(field)
    ? keptNotes([first, second].map((text) => ({ text: text as string, known: false })))
    : first;
}

/**
 * Merges field by field, leaving out those to `keep`. What no edit accounts for, as in a file from another
 * program, goes by `updatedAt`, and becomes an edit of this device's so that it travels on.
 */
export function mergeRecord<T extends Stamped>(
  fields: Fields<T>,
  held: T,
  { record: sent, history, states }: Arrival<T>,
  author: Author,
  keep: readonly string[] = [],
): Merged<T> {
  const heldValues = fields.valuesOf(held);
  const timed = history !== 'none';
  const newer = compareText(sent.updatedAt, held.updatedAt);
  const values = new Map<string, unknown>();
  const edits: Stamped['edits'] = {};
  const unstamped: string[] = [];
  const disputed: string[] = [];
  const clashes: Clash[] = [];

  for (const [field, value] of fields.valuesOf(sent)) {
    if (keep.includes(field)) continue;
    const ours = { value: heldValues.get(field), edits: editsOf(held, field) };
    const theirs = { value, edits: editsOf(sent, field) };
    if (ours.value === undefined) {
      values.set(field, value);
      if (theirs.edits.length > 0) edits[field] = [...theirs.edits];
    } else if (!timed || sameEdits(ours.edits, theirs.edits)) {
      if (sameValue(ours.value, value)) continue;
      if (HOMES.has(field)) {
        if (history === 'whole') disputed.push(field);
      } else if (states(field)) {
        const chosen = unstampedValue(field, ours.value, value, newer, timed);
        if (sameValue(chosen, ours.value)) continue;
        values.set(field, chosen);
        unstamped.push(field);
      }
    } else if (history === 'whole' || !isEcho(ours, theirs)) {
      const merged = mergeField(field, ours, theirs);
      if (merged === ours) continue;
      values.set(field, merged.value);
      edits[field] = [...merged.edits];
      if (isClash(ours, theirs)) clashes.push({ field, ours: ours.value, theirs: value });
    }
  }

  // Where the two sides hold a record in different places for no stamped reason, it stays, and says so in its next file.
  if (values.size === 0) return { record: withEdits(held, disputed, author), clashes };
  const merged = {
    ...fields.withValues(held, values),
    edits: { ...held.edits, ...edits },
    updatedAt: newer > 0 ? sent.updatedAt : held.updatedAt,
  };
  const asSent = { ...author, now: Date.parse(sent.updatedAt) };
  return { record: withEdits(withEdits(merged, unstamped, asSent), disputed, author), clashes };
}
