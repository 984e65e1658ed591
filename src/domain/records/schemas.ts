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

/** What a setup is, such as "Close-up, 50mm". It holds on every day of the project. */
export const descriptionSchema = z.object({
  scene,
  shot,
  text: trimmed(LIMITS.name),
  changedAt: timestampField,
});

export const PROJECT_EDITS = ['name', 'productionTitle', 'director', 'defaultCamera'] as const;

export const projectSchema = z.object({
  id: idField,
  name: required(LIMITS.name),
  productionTitle: optionalName,
  director: optionalName,
  defaultCamera: trimmed(LIMITS.camera).nullable(),
  descriptions: z.array(descriptionSchema),
  editedAt: z.partialRecord(z.enum(PROJECT_EDITS), timestampField),
  createdAt: timestampField,
  updatedAt: timestampField,
  originDeviceId: verbatim(LIMITS.id),
  // These two are this device's own, and no file changes them.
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
  changedAt: timestampField,
});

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

/** The fields under each name share one edit time, since they make sense only together. */
export const DAY_EDITS = {
  project: ['projectId'],
  label: ['date', 'dayNumber', 'daySuffix'],
  unit: ['unit'],
  position: ['currentScene', 'currentShot', 'nextTakeNumber', 'followsSetup'],
  cameras: ['cameras', 'followsCameras'],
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
  nextNote: verbatim(LIMITS.notes),
  figures: figuresSchema,
  editedAt: z.partialRecord(z.enum(Object.keys(DAY_EDITS) as (keyof typeof DAY_EDITS)[]), timestampField),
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
  notes: verbatim(LIMITS.notes),
  loggedByName: optionalName,
  loggedByPosition: optionalName,
  /** Set while the clip is under Removed. */
  removedAt: timestampField.nullable(),
  /** The order of logging. It is `loggedAt` in milliseconds, unless the clock had stepped back. */
  place: z.number(),
  /** Minutes east of UTC where it was logged. */
  zone: z.number().int().min(-DAY_MINUTES).max(DAY_MINUTES).nullable(),
  editedAt: z.partialRecord(z.enum(CLIP_EDITS), timestampField),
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
