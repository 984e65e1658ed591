import { z } from 'zod';

import { LIMITS, typedNumber, verbatim } from './fields';
import {
  cameraSchema,
  clipSchema,
  daySchema,
  descriptionSchema,
  fileCountSchema,
  projectSchema,
  settingsSchema,
} from './schemas';

// Forms hold text. Each field's rule is the stored record's own.
const project = projectSchema.shape;
const day = daySchema.shape;
const clip = clipSchema.shape;

export const projectForm = z.object({
  name: project.name,
  productionTitle: project.productionTitle.unwrap(),
  director: project.director.unwrap(),
  defaultCamera: project.defaultCamera.unwrap(),
});

/** "2", or "2b" for a second day of that number. */
const typedDayNumber = z
  .string()
  .transform((typed) => {
    const [, dayNumber = '', daySuffix = ''] =
      /^(.*?)\s*([a-z]*)$/i.exec(typed.normalize('NFKC').trim()) ?? [];
    return { dayNumber, daySuffix: daySuffix.toLowerCase() };
  })
  .transform((typed, context) => {
    const parsed = z
      .object({ dayNumber: typedNumber(day.dayNumber), daySuffix: day.daySuffix })
      .safeParse(typed);
    if (!parsed.success) context.addIssue('Enter a number from 1, such as 2 or 2b');
    return parsed.data ?? z.NEVER;
  });

export const dayForm = z.object({
  date: day.date,
  dayNumber: typedDayNumber,
  unit: day.unit.unwrap(),
});

export const cameraForm = z.object({ camera: cameraSchema.shape.name });

export const newDayForm = dayForm.extend(cameraForm.shape);

export const setupForm = z.object({
  scene: day.currentScene,
  shot: day.currentShot,
  takeNumber: typedNumber(day.nextTakeNumber),
  description: descriptionSchema.shape.text,
});

export const counterForm = z.object({
  prefix: fileCountSchema.shape.prefix.trim(),
  number: typedNumber(fileCountSchema.shape.number),
  padding: typedNumber(fileCountSchema.shape.padding),
});

export const noteForm = z.object({ notes: verbatim(LIMITS.notes) });

export const takeForm = noteForm.extend({
  scene: clip.scene,
  shot: clip.shot.unwrap(),
  takeNumber: typedNumber(clip.takeNumber),
  loggedByName: clip.loggedByName.unwrap(),
  loggedByPosition: clip.loggedByPosition.unwrap(),
});

export const clipForm = z.object({ camera: clip.camera, fileLabel: clip.fileLabel.trim() });

export const autofillForm = settingsSchema.pick({
  autofillCamera: true,
  autofillName: true,
  autofillPosition: true,
});
