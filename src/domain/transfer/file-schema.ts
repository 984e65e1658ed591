import { z } from 'zod';

import { LIMITS, trimmed, verbatim } from '../records/fields';
import {
  CLIP_EDITS,
  clipSchema,
  counterSchema,
  daySchema,
  descriptionSchema,
  editSchema,
  fileCountSchema,
  projectSchema,
  tombstoneSchema,
} from '../records/schemas';
import { toStamp } from '../records/stamps';

export const FORMAT_VERSION = 1;
export const EXTENSION = '.takelog';
/** What Android calls any extension that it does not know, so what mail and chat apps hand the file over as. */
export const MEDIA_TYPE = 'application/octet-stream';
export const MAX_FILE_BYTES = 20 * 1024 * 1024;

// Nearly every time in a file is, and converting one is the slowest part of reading a take.
const AS_STORED = /^2.{18}\.\d{3}Z$/;

const moment = z.iso
  .datetime({ offset: true, error: 'Must be a time with its zone, such as 2025-03-04T10:00:00Z' })
  .transform((iso) => (AS_STORED.test(iso) ? iso : toStamp(Date.parse(iso))));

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

/** By field. Only the fields that a record has are read. */
const editsByField = z.custom<Record<string, unknown>>(
  (value) => typeof value === 'object' && !Array.isArray(value),
  'Must be an object',
);

export const fileEditsSchema = list
  .refine(({ length }) => length <= LIMITS.devices, `Must come from at most ${LIMITS.devices} devices`)
  .pipe(z.array(z.object({ ...editSchema.shape, replaced: z.boolean().nullish() }, 'Must be an object')));

export const fileDescriptionSchema = z.object(descriptionSchema.shape, 'Must be an object');

export const fileProjectSchema = z.object(
  {
    ...optional({
      ...projectSchema.omit({ sortIndex: true, touchedAt: true, deletedDays: true }).shape,
      descriptions: list,
      edits: editsByField,
      createdAt: moment,
      updatedAt: moment,
    }),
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
    ...optional({ ...counterSchema.pick({ card: true, standing: true }).shape, changedAt: moment }),
  },
  'Must be an object',
);

export const fileDaySchema = z.object(
  {
    ...optional({
      ...daySchema.omit({ projectId: true, figures: true, tombstones: true }).shape,
      // The format allows these to be blank, which counts as missing.
      currentScene: trimmed(LIMITS.scene),
      camera: trimmed(LIMITS.camera),
      filePrefix: fileCountSchema.shape.prefix,
      fileNextNumber: fileCountSchema.shape.number,
      filePadding: fileCountSchema.shape.padding,
      spareFiles: list
        .refine(({ length }) => length <= LIMITS.spareFiles, 'Is too long')
        .pipe(daySchema.shape.spareFiles),
      counters: list,
      proposals: list,
      removed: list,
      edits: editsByField,
      editedAt: editTimes(['label', 'unit', 'position']),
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
      ...clipSchema.omit({ dayId: true, removedAt: true }).shape,
      notes: verbatim(LIMITS.notes),
      wholeNotes: clipSchema.shape.notes,
      edits: editsByField,
      editedAt: editTimes(CLIP_EDITS),
      loggedAt: moment,
      updatedAt: moment,
    }),
    ...clipSchema.pick({ id: true, scene: true, takeNumber: true, rating: true }).shape,
  },
  'Must be an object',
);

export const fileTombstoneSchema = z.object(
  { ...tombstoneSchema.shape, removedAt: moment, edits: list },
  'Must be an object',
);

export type FileProject = Omit<z.infer<typeof fileProjectSchema>, 'descriptions'> & {
  descriptions: z.infer<typeof fileDescriptionSchema>[];
};
export type FileCounter = z.infer<typeof fileCounterSchema>;
export type FileTake = z.infer<typeof fileTakeSchema>;
export type FileDay = Omit<z.infer<typeof fileDaySchema>, 'takes' | 'counters' | 'proposals' | 'removed'> & {
  counters?: FileCounter[];
  proposals: FileCounter[];
  takes: FileTake[];
  removed: z.infer<typeof fileTombstoneSchema>[];
};

export interface ProjectFile {
  deviceId?: string | null;
  project: FileProject;
  days: FileDay[];
}
