import { z } from 'zod';

import { trimmed, LIMITS } from '../records/fields';
import {
  counterSchema,
  DAY_EDITS,
  daySchema,
  projectSchema,
  TAKE_EDITS,
  takeSchema,
} from '../records/schemas';
import { toStamp } from '../records/stamps';

export const FORMAT_VERSION = 1;
export const EXTENSION = '.takelog';
/** What Android calls any extension that it does not know, so what mail and chat apps hand the file over as. */
export const MEDIA_TYPE = 'application/octet-stream';
export const MAX_FILE_BYTES = 20 * 1024 * 1024;

const moment = z.iso
  .datetime({ offset: true, error: 'Must be a time with its zone, such as 2025-03-04T10:00:00Z' })
  .transform((iso) => toStamp(Date.parse(iso)));

type Optional<Shape extends Record<string, z.ZodType>> = {
  [Key in keyof Shape]: z.ZodOptional<z.ZodNullable<Shape[Key]>>;
};

/** In a file, null counts as missing. */
function optional<Shape extends Record<string, z.ZodType>>(shape: Shape): Optional<Shape> {
  return Object.fromEntries(
    Object.entries(shape).map(([key, field]) => [key, field.nullish()]),
  ) as Optional<Shape>;
}

function editTimes<Key extends string>(
  keys: readonly Key[],
): z.ZodObject<Optional<Record<Key, typeof moment>>> {
  const shape = Object.fromEntries(keys.map((key) => [key, moment])) as Record<Key, typeof moment>;
  return z.object(optional(shape), 'Must be an object');
}

// Lists are checked item by item by the reader, so that a long bad one stops at its first fault.
const list = z.custom<unknown[]>(Array.isArray, 'Must be a list');

export const fileProjectSchema = z.object(
  {
    ...optional({ ...projectSchema.omit({ sortIndex: true }).shape, createdAt: moment, updatedAt: moment }),
    ...projectSchema.pick({ id: true, name: true }).shape,
  },
  'Must be an object',
);

export const fileSchema = z.object({
  deviceId: projectSchema.shape.originDeviceId.nullish(),
  project: fileProjectSchema,
  days: list,
});

export const fileCounterSchema = z.object(
  {
    ...counterSchema.shape,
    ...optional({
      ...counterSchema.pick({ card: true, openedBy: true }).shape,
      changedAt: moment,
      usedAt: moment,
    }),
  },
  'Must be an object',
);

export const fileDaySchema = z.object(
  {
    ...optional({
      ...daySchema.omit({ projectId: true }).shape,
      // The format allows these to be blank, which counts as missing.
      currentScene: trimmed(LIMITS.scene),
      camera: trimmed(LIMITS.camera),
      counters: list,
      editedAt: editTimes(DAY_EDITS),
      createdAt: moment,
      updatedAt: moment,
    }),
    ...daySchema.pick({ id: true, date: true, dayNumber: true }).shape,
    takes: list,
  },
  'Must be an object',
);

export const fileTakeSchema = z.object(
  {
    ...optional({
      ...takeSchema.omit({ dayId: true }).shape,
      editedAt: editTimes(TAKE_EDITS),
      loggedAt: moment,
      updatedAt: moment,
    }),
    ...takeSchema.pick({ id: true, scene: true, takeNumber: true, rating: true }).shape,
  },
  'Must be an object',
);

export type FileProject = z.infer<typeof fileProjectSchema>;
export type FileCounter = z.infer<typeof fileCounterSchema>;
export type FileTake = z.infer<typeof fileTakeSchema>;
export type FileDay = Omit<z.infer<typeof fileDaySchema>, 'takes' | 'counters'> & {
  counters?: FileCounter[];
  takes: FileTake[];
};

export interface ProjectFile {
  deviceId?: string | null;
  project: FileProject;
  days: FileDay[];
}
