import { changedKeys } from './change';
import { countOf, readLabel } from '../cards/file-label';
import type { Take, TAKE_EDITS } from './schemas';
import { stampAfter } from './stamps';

export type TakeEdit = Partial<Pick<Take, (typeof TAKE_EDITS)[number]>>;

export const NOTE_PHRASES = [
  'PU',
  'MOS',
  'Series',
  'Tail slate',
  'False start',
  'Boom',
  'Focus',
  'Sound',
] as const;

/**
 * Stamps each field that changes. A new label is read by `original`'s prefix and padding,
 * which half-typed labels saved along the way would otherwise lose.
 */
export function editTake(take: Take, edit: TakeEdit, now: number, original: Take = take): Take {
  const keys = changedKeys(take, edit);
  if (keys.length === 0) return take;
  const stamp = stampAfter(now, [take.updatedAt, ...Object.values(take.editedAt)]);
  const edited = { ...take, editedAt: { ...take.editedAt }, updatedAt: stamp };
  for (const key of keys) {
    Object.assign(edited, { [key]: edit[key] });
    edited.editedAt[key] = stamp;
  }
  return keys.includes('fileLabel')
    ? { ...edited, ...readLabel(edited.fileLabel, countOf(original)) }
    : edited;
}

export function withPhrase(notes: string, phrase: string): string {
  const kept = notes.replace(/ +$/, '');
  if (kept === '' || kept.endsWith('\n')) return kept + phrase;
  return /[,.;:!?]$/.test(kept) ? `${kept} ${phrase}` : `${kept}, ${phrase}`;
}
