import { z } from 'zod';

import {
  dateField,
  idField,
  LIMITS,
  required,
  timestampField,
  trimmed,
  verbatim,
  wholeNumber,
} from './fields';

// Optional text is null until someone sets it, and '' once cleared. Merging tells the two apart.
const optionalName = trimmed(LIMITS.name).nullable();

export const RATINGS = ['good', 'bad', 'circle'] as const;

const scene = required(LIMITS.scene);
const shot = trimmed(LIMITS.shot);
const camera = required(LIMITS.camera);

/** One device's last edit of a field. */
export const editSchema = z.object({
  by: idField,
  /** That device's clock, in milliseconds. */
  at: wholeNumber(0, Number.MAX_SAFE_INTEGER),
  /** Someone has seen this edit and made another. */
  replaced: z.literal(true).optional(),
  /** Kept only while several edits of the field stand, none replaced. */
  value: z.unknown().optional(),
});

/** By field. A field that is as it was made has none. */
const edits = z.record(z.string(), z.array(editSchema));

/** The ids of the days or projects that this one was merged with or copied from. */
const aliases = z.array(idField).max(LIMITS.aliases);

/** Another device's removal of a clip that this one does not hold. It keeps an older file from adding the clip. */
export const tombstoneSchema = z.object({
  id: idField,
  removedAt: timestampField,
  edits: z.array(editSchema),
});

/** Enough of a deleted day to know it again in a file. */
const deletedDaySchema = z.object({
  ids: z.array(idField),
  clipIds: z.array(idField),
  tombstones: z.array(tombstoneSchema),
});

/** What a setup is, such as "Close-up, 50mm". It holds on every day of the project. */
export const descriptionSchema = z.object({
  scene,
  shot,
  text: trimmed(LIMITS.name),
});

export const PROJECT_EDITS = ['name', 'productionTitle', 'director', 'defaultCamera'] as const;

export const projectSchema = z.object({
  id: idField,
  name: required(LIMITS.name),
  productionTitle: optionalName,
  director: optionalName,
  defaultCamera: trimmed(LIMITS.camera).nullable(),
  descriptions: z.array(descriptionSchema),
  aliases,
  edits,
  createdAt: timestampField,
  updatedAt: timestampField,
  originDeviceId: verbatim(LIMITS.id),
  // These three are this device's own, and no file changes them.
  deletedDays: z.array(deletedDaySchema),
  sortIndex: wholeNumber(0),
  touchedAt: timestampField,
});

export const fileCountSchema = z.object({
  prefix: verbatim(LIMITS.prefix),
  number: wholeNumber(0),
  padding: wholeNumber(1, LIMITS.padding),
});

/** One camera's next file on one day. A counter is never deleted, so that undoing it can travel in a file. */
export const counterSchema = fileCountSchema.extend({
  camera,
  card: wholeNumber(1),
  /**
   * `checked` comes from a take or was set by hand. `unchecked` is a guess that stays put.
   * `proposed` is a guess that shows only if no earlier day has the camera.
   */
  standing: z.enum(['checked', 'unchecked', 'proposed']),
});

/** A file with no take that no gap in the count shows: one removed from the start of a card, or skipped at its end. */
const spareFileSchema = counterSchema.omit({ standing: true }).extend({ atEnd: z.literal(true).optional() });

export const cameraSchema = z.object({ name: camera, rolling: z.boolean() });

/** What the lists show of a day, so that a launch reads no takes. The store keeps it, and it never travels. */
const figuresSchema = z.object({
  takeCount: wholeNumber(0),
  scenes: z.array(z.string()),
  /** The newest take's time. This and the next three are blank until they have happened. */
  lastLoggedAt: z.string(),
  /** The same, but never ahead of this device's clock, so that a fast clock elsewhere cannot hold Continue. */
  activeAt: z.string(),
  loggedHereAt: z.string(),
  touchedAt: z.string(),
});

/** The fields under each name are edited and merged as one, since they make sense only together. */
export const DAY_EDITS = {
  projectId: ['projectId'],
  date: ['date'],
  dayNumber: ['dayNumber'],
  daySuffix: ['daySuffix'],
  unit: ['unit'],
  position: ['currentScene', 'currentShot', 'nextTakeNumber', 'followsSetup', 'cameras', 'followsCameras'],
  nextNote: ['nextNote'],
} as const;

export const daySchema = z.object({
  id: idField,
  projectId: idField,
  date: dateField,
  dayNumber: wholeNumber(1),
  daySuffix: z.string('Must be text').regex(/^[a-z]{0,4}$/, 'Must be up to four small letters'),
  unit: optionalName,
  currentScene: scene,
  currentShot: shot,
  nextTakeNumber: wholeNumber(1),
  /** While true, the slate shows the setup of the day that this one follows. */
  followsSetup: z.boolean(),
  cameras: z.array(cameraSchema).min(1).max(LIMITS.camerasOnSlate),
  /** While true, the slate also has the other cameras of the day that this one follows. */
  followsCameras: z.boolean(),
  counters: z.array(counterSchema),
  /** The coming take's note. */
  nextNote: verbatim(LIMITS.keptNotes),
  figures: figuresSchema,
  aliases,
  tombstones: z.array(tombstoneSchema),
  spareFiles: z.array(spareFileSchema).max(LIMITS.spareFiles),
  edits,
  createdAt: timestampField,
  updatedAt: timestampField,
});

export const CLIP_EDITS = [
  'dayId',
  'scene',
  'shot',
  'takeNumber',
  'rating',
  'camera',
  'fileLabel',
  'fullName',
  'card',
  'notes',
  'loggedByName',
  'loggedByPosition',
  'removedAt',
  'place',
] as const;

const DAY_MINUTES = 24 * 60;

/** One camera's file of a take: a row of the `takes` table, and an entry of a file's `takes`. */
export const clipSchema = z.object({
  id: idField,
  dayId: idField,
  scene,
  shot: shot.nullable(),
  takeNumber: wholeNumber(1),
  rating: z.enum(RATINGS, 'Must be good, bad or circle'),
  /** A take with no file has one clip, with neither camera nor label. */
  camera: trimmed(LIMITS.camera),
  fileLabel: verbatim(LIMITS.fileLabel),
  // The label's parts; null when it ends in no number.
  filePrefix: fileCountSchema.shape.prefix.nullable(),
  fileNumber: fileCountSchema.shape.number.nullable(),
  filePadding: fileCountSchema.shape.padding.nullable(),
  /** The file's name on the card, from Check card. */
  fullName: verbatim(LIMITS.fullName).nullable(),
  card: counterSchema.shape.card,
  notes: verbatim(LIMITS.keptNotes),
  loggedByName: optionalName,
  loggedByPosition: optionalName,
  /** Set while the clip is under Removed. */
  removedAt: timestampField.nullable(),
  /** The order of logging. It is `loggedAt` in milliseconds, unless the clock had stepped back. */
  place: z.number(),
  /** Minutes east of UTC where it was logged. */
  zone: z.number().int().min(-DAY_MINUTES).max(DAY_MINUTES).nullable(),
  edits,
  loggedAt: timestampField,
  updatedAt: timestampField,
});

export const settingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  autofillEnabled: z.boolean(),
  autofillCamera: trimmed(LIMITS.camera),
  autofillName: trimmed(LIMITS.name),
  autofillPosition: trimmed(LIMITS.name),
  hapticsEnabled: z.boolean(),
  deviceId: idField,
});

export type Rating = (typeof RATINGS)[number];
export type Project = z.infer<typeof projectSchema>;
export type FileCount = z.infer<typeof fileCountSchema>;
export type Counter = z.infer<typeof counterSchema>;
export type Day = z.infer<typeof daySchema>;
export type Clip = z.infer<typeof clipSchema>;
export type Camera = z.infer<typeof cameraSchema>;
export type Description = z.infer<typeof descriptionSchema>;
export type Edit = z.infer<typeof editSchema>;
export type SpareFile = z.infer<typeof spareFileSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type DeletedDay = z.infer<typeof deletedDaySchema>;
export type Figures = Day['figures'];
export type Settings = z.infer<typeof settingsSchema>;

export function defaultSettings(deviceId: string): Settings {
  return {
    theme: 'system',
    autofillEnabled: false,
    autofillCamera: '',
    autofillName: '',
    autofillPosition: '',
    hapticsEnabled: true,
    deviceId,
  };
}
