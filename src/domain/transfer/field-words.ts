// How the review names a field, its values, and what a merge does to it.
import type { Fields } from '../records/edited-fields';

import { cutTo } from '../records/fields';
import type { Clip, Description, Rating } from '../records/schemas';
import { dateName, RATING_NAMES, setupName } from '../records/wording';
import { isNote } from './merge-field';
import type { Clash } from './merge-record';

// The slate, the counters and a record's place are worded elsewhere, as they show.
const NAMES: Partial<Record<string, string>> = {
  name: 'name',
  productionTitle: 'production title',
  director: 'director',
  defaultCamera: 'default camera',
  date: 'date',
  dayNumber: 'day number',
  unit: 'unit',
  nextNote: 'coming note',
  scene: 'scene',
  shot: 'shot',
  takeNumber: 'take',
  rating: 'rating',
  camera: 'camera',
  fileLabel: 'file',
  fullName: 'full name',
  card: 'card',
  notes: 'note',
  loggedByName: 'logged by',
  loggedByPosition: 'position',
};

const LONGEST_QUOTE = 80;
const MOST_LINES = 100;

function isDescription(field: string): boolean {
  return field.startsWith('description ');
}

function fieldName(field: string, value: unknown): string | undefined {
  if (!isDescription(field)) return NAMES[field];
  const { scene, shot } = value as Description;
  return `description of ${setupName(scene, shot)}`;
}

function quoted(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  const start = cutTo(line, LONGEST_QUOTE);
  return `“${start}${start === line ? '' : '…'}”`;
}

function valueName(field: string, value: unknown): string {
  if (value === null || value === undefined || value === '') return 'none';
  if (isDescription(field)) return valueName('notes', (value as Description).text);
  if (isNote(field)) return quoted(value as string);
  if (field === 'rating') return RATING_NAMES[value as Rating];
  if (field === 'date') return dateName(value as string, 'plain');
  return field === 'fileLabel' ? (value as Clip).fileLabel || 'none' : String(value);
}

export function atMost(lines: string[], noun: string): string[] {
  const more = lines.length - MOST_LINES;
  return more > 0 ? [...lines.slice(0, MOST_LINES), `And ${more} more ${noun}`] : lines;
}

export function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "rating Good → Circle", for each field that changes and is not among the `clashes`. */
export function changeWords<T>(
  fields: Fields<T>,
  before: T,
  after: T,
  clashes: readonly Clash[] = [],
): string[] {
  const changed = fields.changed(before, after);
  if (changed.length === 0) return [];
  const [was, now] = [fields.valuesOf(before), fields.valuesOf(after)];
  const clashing = new Set(clashes.map(({ field }) => field));
  return changed.flatMap((field) => {
    const name = fieldName(field, now.get(field));
    const [from, to] = [valueName(field, was.get(field)), valueName(field, now.get(field))];
    if (!name || clashing.has(field) || (from === 'none' && to === 'none')) return [];
    return [from === to ? `${name} edited` : `${name} ${from} → ${to}`];
  });
}

/** Both values, and which stands. */
export function clashWords<T>(fields: Fields<T>, after: T, clashes: readonly Clash[] = []): string[] {
  if (clashes.length === 0) return [];
  const values = fields.valuesOf(after);
  return clashes.flatMap(({ field, ours, theirs }) => {
    if (field === 'removedAt') {
      return ours === null || theirs === null
        ? ['removed on one device and edited on the other, so it stays']
        : [];
    }
    const name = fieldName(field, ours);
    if (!name) return [];
    const sides = `${name} is ${valueName(field, ours)} here and ${valueName(field, theirs)} in the file`;
    const kept = values.get(field);
    const keepsBoth =
      isNote(field) && [ours, theirs].every((text) => text && (kept as string).includes(text as string));
    return [`${sides}. ${keepsBoth ? 'Both are kept' : `It will be ${valueName(field, kept)}`}`];
  });
}
