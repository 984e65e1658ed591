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

export const projectSchema = z.object({
  id: idField,
  name: required(LIMITS.name),
  productionTitle: optionalName,
  director: optionalName,
  defaultCamera: trimmed(LIMITS.camera).nullable(),
  sortIndex: wholeNumber(0),
  createdAt: timestampField,
  updatedAt: timestampField,
  originDeviceId: verbatim(LIMITS.id),
});

export const fileCountSchema = z.object({
  prefix: verbatim(LIMITS.prefix),
  number: wholeNumber(0),
  padding: wholeNumber(1, LIMITS.padding),
});

/** One camera's next file on one day. */
export const counterSchema = fileCountSchema.extend({
  camera: required(LIMITS.camera),
  card: wholeNumber(1),
  /** Decides a merge. */
  changedAt: timestampField,
  /** Decides which day the others follow. Repairing an old day does not move it. */
  usedAt: timestampField,
  /** The take that made this day stop following, so that undoing it can follow again. */
  openedBy: idField.nullable(),
});

export const DAY_EDITS = ['label', 'unit', 'position'] as const;

export const daySchema = z.object({
  id: idField,
  projectId: idField,
  date: dateField,
  dayNumber: wholeNumber(1),
  daySuffix: z.string('Must be text').regex(/^[a-z]{0,4}$/, 'Must be up to four small letters'),
  unit: optionalName,
  currentScene: required(LIMITS.scene),
  currentShot: trimmed(LIMITS.shot),
  nextTakeNumber: wholeNumber(1),
  camera: required(LIMITS.camera),
  // The next file as last shown. It stands as a proposal while the camera has no counter.
  filePrefix: fileCountSchema.shape.prefix,
  fileNextNumber: fileCountSchema.shape.number,
  filePadding: fileCountSchema.shape.padding,
  counters: z.array(counterSchema),
  editedAt: z.partialRecord(z.enum(DAY_EDITS), timestampField),
  createdAt: timestampField,
  updatedAt: timestampField,
});

export const TAKE_EDITS = [
  'scene',
  'shot',
  'takeNumber',
  'rating',
  'camera',
  'fileLabel',
  'notes',
  'loggedByName',
  'loggedByPosition',
] as const;

export const takeSchema = z.object({
  id: idField,
  dayId: idField,
  scene: required(LIMITS.scene),
  shot: trimmed(LIMITS.shot).nullable(),
  takeNumber: wholeNumber(1),
  rating: z.enum(RATINGS, 'Must be good, bad or circle'),
  camera: trimmed(LIMITS.camera),
  fileLabel: verbatim(LIMITS.fileLabel),
  // The label's parts; null when it ends in no number.
  filePrefix: fileCountSchema.shape.prefix.nullable(),
  fileNumber: fileCountSchema.shape.number.nullable(),
  filePadding: fileCountSchema.shape.padding.nullable(),
  card: counterSchema.shape.card,
  notes: verbatim(LIMITS.notes),
  loggedByName: optionalName,
  loggedByPosition: optionalName,
  editedAt: z.partialRecord(z.enum(TAKE_EDITS), timestampField),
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
export type Take = z.infer<typeof takeSchema>;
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
