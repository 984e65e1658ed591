import type { z } from 'zod';

import { cameraKey } from '../cards/counters';
import { LIMITS, withCommas } from '../records/fields';
import {
  EXTENSION,
  fileCounterSchema,
  fileDaySchema,
  fileDescriptionSchema,
  fileSchema,
  fileTakeSchema,
  fileTombstoneSchema,
  FORMAT_VERSION,
  MAX_FILE_BYTES,
  type FileCounter,
  type FileDay,
  type ProjectFile,
} from './file-schema';

export const INVALID_FILE = "This file isn't a valid project file";

/** The message is the cause, to show under `INVALID_FILE`. */
export class FileRefusal extends Error {}

export interface PickedFile {
  /** Left out for a file that the system hands over, which is judged by its content alone. */
  name?: string;
  size: number;
  read(): Promise<Uint8Array>;
}

// An extension has a letter in it, so "Pilot v1.2" has none.
const OTHER_EXTENSION = /\.(?!bin$)\d*[a-z][a-z\d]*$/i;
const DEEPEST = 32;

/** Mail and chat apps add to a name, strip its extension, or swap that for `.bin`. */
function checkName(name = ''): void {
  if (!name.toLowerCase().includes(EXTENSION) && OTHER_EXTENSION.test(name)) {
    throw new FileRefusal(`Its name does not end in ${EXTENSION}.`);
  }
}

function checkSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw new FileRefusal('It is larger than 20 MB. Ask for one day at a time.');
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileRefusal('It is damaged, or was not saved as UTF-8 text. Ask for it to be exported again.');
  }
}

/** Parsing millions of nested brackets takes seconds and gigabytes, so depth is checked first. */
function checkDepth(text: string): void {
  let depth = 0;
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const char = text[at];
    if (inString) {
      if (char === '\\') at++;
      else if (char === '"') inString = false;
    } else if (char === '"') inString = true;
    else if (char === ']' || char === '}') depth--;
    else if ((char === '[' || char === '{') && ++depth > DEEPEST) {
      throw new FileRefusal('Its contents are nested too deeply.');
    }
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new FileRefusal('It is empty.');
  if (!text.trimStart().startsWith('{')) throw new FileRefusal('It does not hold a Take Log project.');
  checkDepth(text);
  try {
    return JSON.parse(text);
  } catch {
    throw new FileRefusal('It is damaged or incomplete. Ask for it to be sent again.');
  }
}

function checkVersion(json: unknown): void {
  const { formatVersion } = json as { formatVersion?: unknown };
  if (formatVersion === FORMAT_VERSION) return;
  throw new FileRefusal(
    typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION
      ? 'It was made by a newer version of the app. Update Take Log to open it.'
      : `Its formatVersion is missing or is not the number ${FORMAT_VERSION}.`,
  );
}

export function check<T>(schema: z.ZodType<T>, value: unknown, place: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = issue?.path ?? [];
  const found = path.reduce<unknown>((inner, key) => (inner as Record<PropertyKey, unknown>)[key], value);
  const fault = found == null ? 'Missing' : issue?.message;
  throw new FileRefusal(`${[place, ...path].join(', ')}: ${fault}.`);
}

function checkUnique(seen: Set<string>, key: string, place: string, noun: string): void {
  if (seen.has(key)) throw new FileRefusal(`${place}: The ${noun} “${key}” appears twice.`);
  seen.add(key);
}

export function checkCount(count: number, limit: number, place: string, things: string): void {
  if (count > limit) throw new FileRefusal(`${place} has more than ${withCommas(limit)} ${things}.`);
}

function readList<T>(
  schema: z.ZodType<T>,
  entries: unknown[] | null | undefined,
  place: string,
  accept: (item: T, place: string) => void = () => {},
): T[] {
  return (entries ?? []).map((entry, index) => {
    const item = check(schema, entry, `${place} ${index + 1}`);
    accept(item, `${place} ${index + 1}`);
    return item;
  });
}

/** Counts the lists before it reads them, so that a file past a limit is refused at once. */
function checkLengths(days: unknown[]): void {
  checkCount(days.length, LIMITS.days, 'It', 'days');
  for (const [index, entry] of days.entries()) {
    const total = (...keys: string[]): number =>
      keys
        .map((key) => (entry as Record<string, unknown> | null)?.[key])
        .reduce<number>((sum, list) => sum + (Array.isArray(list) ? list.length : 0), 0);
    checkCount(total('takes', 'removed'), LIMITS.clipsADay, `Day entry ${index + 1}`, 'takes');
    checkCount(total('counters', 'proposals'), LIMITS.camerasADay, `Day entry ${index + 1}`, 'cameras');
  }
}

function readDays(entries: unknown[]): FileDay[] {
  checkLengths(entries);
  const dayIds = new Set<string>();
  const takeIds = new Set<string>();
  const newTake = ({ id }: { id: string }, place: string): void => checkUnique(takeIds, id, place, 'id');
  return entries.map((entry, dayIndex) => {
    const place = `Day entry ${dayIndex + 1}`;
    const day = check(fileDaySchema, entry, place);
    checkUnique(dayIds, day.id, place, 'id');
    const [lines, counted] = [new Set<string>(), new Set<string>()];
    day.cameras?.forEach(({ name }) => checkUnique(lines, cameraKey(name), place, 'camera'));
    const newCounter = ({ camera }: FileCounter, at: string): void =>
      checkUnique(counted, cameraKey(camera), at, 'camera');
    return {
      ...day,
      counters: day.counters
        ? readList(fileCounterSchema, day.counters, `${place}, counter`, newCounter)
        : undefined,
      proposals: readList(fileCounterSchema, day.proposals, `${place}, proposal`, newCounter),
      takes: readList(fileTakeSchema, day.takes, `${place}, take entry`, newTake),
      removed: readList(fileTombstoneSchema, day.removed, `${place}, removed take`, newTake),
    };
  });
}

/** Rejects with a `FileRefusal` unless the whole file is valid. */
export async function readProjectFile(picked: PickedFile): Promise<ProjectFile> {
  checkName(picked.name);
  checkSize(picked.size);
  const bytes = await picked.read();
  // Some providers report no size until the file has been read.
  checkSize(bytes.length);
  const json = parseJson(decode(bytes));
  checkVersion(json);
  const file = check(fileSchema, json, 'File');
  checkCount(file.project.descriptions?.length ?? 0, LIMITS.descriptions, 'It', 'descriptions');
  const descriptions = readList(fileDescriptionSchema, file.project.descriptions, 'Description');
  return { ...file, project: { ...file.project, descriptions }, days: readDays(file.days) };
}
