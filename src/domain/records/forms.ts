import { z } from 'zod';

import { typedNumber } from './fields';
import { daySchema, fileCountSchema, projectSchema, settingsSchema, takeSchema } from './schemas';

// Forms hold text. Each field's rule is the stored record's own.
const project = projectSchema.shape;
const day = daySchema.shape;
const take = takeSchema.shape;

export const projectForm = z.object({
  name: project.name,
  productionTitle: project.productionTitle.unwrap(),
  director: project.director.unwrap(),
  defaultCamera: project.defaultCamera.unwrap(),
});

export const dayForm = z.object({
  date: day.date,
  dayNumber: typedNumber(day.dayNumber),
  unit: day.unit.unwrap(),
});

export const cameraForm = z.object({ camera: day.camera });

export const newDayForm = dayForm.extend(cameraForm.shape);

export const setupForm = z.object({
  scene: day.currentScene,
  shot: day.currentShot,
  takeNumber: typedNumber(day.nextTakeNumber),
});

export const counterForm = z.object({
  prefix: fileCountSchema.shape.prefix.trim(),
  number: typedNumber(fileCountSchema.shape.number),
  padding: typedNumber(fileCountSchema.shape.padding),
});

export const noteForm = z.object({ notes: take.notes });

export const takeForm = noteForm.extend({
  scene: take.scene,
  shot: take.shot.unwrap(),
  takeNumber: typedNumber(take.takeNumber),
  camera: take.camera,
  fileLabel: take.fileLabel.trim(),
  loggedByName: take.loggedByName.unwrap(),
  loggedByPosition: take.loggedByPosition.unwrap(),
});

export const autofillForm = settingsSchema.pick({
  autofillCamera: true,
  autofillName: true,
  autofillPosition: true,
});
