import { changedKeys } from './change';
import { dayFile, latestCounter } from '../cards/counters';
import { DayLabels, sameDateAndNumber } from './day-labels';
import { FIRST_FILE, stepNumber } from '../cards/file-label';
import { compareDays, last } from './order';
import type { Day, Project, Settings } from './schemas';
import { proposeFirstFile } from '../cards/reels';
import { stampAfter, toStamp } from './stamps';

export const FIRST_CAMERA = 'A';
export const FIRST_SCENE = '1';

export interface DayDetails {
  date: string;
  dayNumber: number;
  unit: string;
}

export interface NewDay extends DayDetails {
  camera: string;
}

export function suggestDay(
  project: Project,
  days: readonly Day[],
  settings: Settings,
  today: string,
): NewDay {
  return {
    date: today,
    dayNumber: stepNumber(last(days, (a, b) => a.dayNumber - b.dayNumber)?.dayNumber ?? 0, 1),
    unit: '',
    camera:
      (settings.autofillEnabled && settings.autofillCamera) ||
      project.defaultCamera ||
      (last(days, compareDays)?.camera ?? FIRST_CAMERA),
  };
}

export function createDay(
  id: string,
  projectId: string,
  days: readonly Day[],
  details: NewDay,
  now: number,
): Day {
  const previous = last(days, compareDays);
  const file =
    latestCounter(days, details.camera) ??
    proposeFirstFile(details.camera, latestCounter(days) ?? FIRST_FILE);
  return new DayLabels(days).claim({
    id,
    projectId,
    ...details,
    daySuffix: '',
    unit: details.unit || null,
    currentScene: previous?.currentScene ?? FIRST_SCENE,
    currentShot: previous?.currentShot ?? '',
    nextTakeNumber: 1,
    ...dayFile(file),
    counters: [],
    editedAt: {},
    createdAt: toStamp(now),
    updatedAt: toStamp(now),
  });
}

/** `original` is the day as its form opened, so that typing a number and back again keeps its suffix. */
export function editDay(
  day: Day,
  days: readonly Day[],
  edit: Partial<DayDetails>,
  now: number,
  original: Day = day,
): Day {
  const keys = changedKeys(day, edit);
  if (keys.length === 0) return day;
  const stamp = stampAfter(now, [day.updatedAt, ...Object.values(day.editedAt)]);
  const edited: Day = { ...day, editedAt: { ...day.editedAt }, updatedAt: stamp };
  for (const key of keys) {
    Object.assign(edited, { [key]: edit[key] });
    edited.editedAt[key === 'unit' ? 'unit' : 'label'] = stamp;
  }
  const daySuffix = sameDateAndNumber(edited, original) ? original.daySuffix : '';
  return new DayLabels(days.filter(({ id }) => id !== day.id)).claim({ ...edited, daySuffix });
}
