// Clocks cannot say whether an edit was made before or after its author saw another, and that is what decides
// a merge. So each field keeps the last edit from every device, and an edit marks all that its device held as
// replaced. Merging two such lists device by device leaves standing exactly the edits that nobody has seen
// and replaced. When several stand, they were made apart: each keeps its value, and one rule picks what the
// field shows. That is why swaps end the same in any order, however often a file comes back.
import { sameValue } from '../records/change';
import { inDeviceOrder, UNKNOWN_DEVICE } from '../records/edits';
import { cutTo, LIMITS } from '../records/fields';
import { compareText } from '../records/order';
import type { Counter, Day, Edit } from '../records/schemas';
import { joinNotes } from '../slate/notes';

/** One side's field. With no edits, it has the value that its record was made with. */
export interface Version {
  value: unknown;
  edits: readonly Edit[];
}

export function isNote(field: string): boolean {
  return field === 'notes' || field === 'nextNote';
}

export function isFromKnownDevice({ by }: Edit): boolean {
  return !by.startsWith(UNKNOWN_DEVICE);
}

/** Nothing that anyone chose: unset text, a proposed counter, or a slate that follows an earlier day. */
export function isUnset(value: unknown): boolean {
  if (value === null || value === undefined) return true;
  const { standing, followsSetup } = value as Partial<Counter & Day>;
  return standing === 'proposed' || followsSetup === true;
}

function standingEdits(edits: readonly Edit[]): Edit[] {
  return edits.filter((edit) => !edit.replaced);
}

/** Whether the value comes from one device that had seen every other edit. */
export function isDeliberate(edits: readonly Edit[]): boolean {
  const standing = standingEdits(edits);
  return standing.length === 1 && standing.every(isFromKnownDevice);
}

export function hasUnseen(edits: readonly Edit[], seen: readonly Edit[]): boolean {
  return standingEdits(edits).some(({ by, at }) => !seen.some((other) => other.by === by && other.at >= at));
}

export function sameEdits(a: readonly Edit[], b: readonly Edit[]): boolean {
  return (
    a.length === b.length &&
    a.every(({ by, at, replaced }, index) => {
      const other = b[index];
      return other?.by === by && other.at === at && other.replaced === replaced;
    })
  );
}

/** Takes the newest first. Where it is not known who saw what, a note inside another is taken for its draft. */
export function keptNotes(notes: readonly { text: string; known: boolean }[]): string {
  const isDraft = ({ text, known }: (typeof notes)[number]): boolean =>
    notes.some((other) => !(known && other.known) && other.text !== text && other.text.includes(text));
  return cutTo(joinNotes(notes.filter((note) => !isDraft(note)).map(({ text }) => text)), LIMITS.keptNotes);
}

/** What a field shows when several edits stand. */
function shownValue(field: string, standing: readonly Edit[]): unknown {
  const newestFirst = [...standing].sort((a, b) => b.at - a.at || compareText(b.by, a.by));
  if (isNote(field)) {
    return keptNotes(
      newestFirst.map((edit) => ({ text: edit.value as string, known: isFromKnownDevice(edit) })),
    );
  }
  const preferred = newestFirst.find(({ value }) =>
    field === 'removedAt' ? value === null : !isUnset(value),
  );
  return (preferred ?? newestFirst[0])?.value;
}

/** Returns `ours` itself if the other side has nothing new. */
export function mergeField(field: string, ours: Version, theirs: Version): Version {
  if (theirs.edits.length === 0) return ours;
  const byDevice = new Map<string, Edit>();
  for (const { value, edits } of [ours, theirs]) {
    for (const edit of edits) {
      const held = byDevice.get(edit.by);
      if (held && (held.at > edit.at || (held.at === edit.at && !edit.replaced))) continue;
      byDevice.set(edit.by, edit.replaced || edit.value !== undefined ? edit : { ...edit, value });
    }
  }
  const edits = inDeviceOrder(byDevice.values());
  const standing = standingEdits(edits);
  if (standing.length === 0 || sameEdits(edits, ours.edits)) return ours;
  if (standing.length > 1) return { value: shownValue(field, standing), edits };
  // A lone edit's value is the record's own, so it is not stored twice.
  return {
    value: standing[0]?.value,
    edits: edits.map((edit) => (edit.replaced ? edit : { by: edit.by, at: edit.at })),
  };
}

/** Each side has an edit that the other had not seen, and they disagree. */
export function isClash(ours: Version, theirs: Version): boolean {
  return (
    hasUnseen(ours.edits, theirs.edits) &&
    hasUnseen(theirs.edits, ours.edits) &&
    !sameValue(ours.value, theirs.value)
  );
}
