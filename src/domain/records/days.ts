import { withCounter } from '../cards/counters';
import { stepNumber } from '../cards/file-label';
import { proposeFile, slateStates, stateOf, unitKey } from '../slate/following';
import { edited } from './change';
import { DayLabels, type DayLabel } from './day-labels';
import { latestDay, NO_FIGURES } from './figures';
import { compareDays, last } from './order';
import type { Day, Project, Settings } from './schemas';
import { toStamp } from './stamps';

export const FIRST_CAMERA = 'A';
export const FIRST_SCENE = '1';

export interface DayDetails extends DayLabel {
  unit: string;
}

export interface NewDay extends DayDetails {
  camera: string;
}

/** On a device that has only been handed days, the unit is that of the last day without a suffix. */
function usualUnit(days: readonly Day[]): string {
  const unsuffixed = days.filter((day) => day.daySuffix === '');
  return (latestDay(days, 'loggedHereAt') ?? last(unsuffixed, compareDays))?.unit ?? '';
}

export function suggestDay(
  project: Project,
  days: readonly Day[],
  settings: Settings,
  today: string,
  unit: string = usualUnit(days),
): NewDay {
  const ofUnit = days.filter((day) => unitKey(day) === unitKey({ unit }));
  const previous = last(ofUnit, compareDays) ?? last(days, compareDays);
  const lines = previous ? stateOf(previous, days).lines : [];
  return {
    date: today,
    dayNumber: stepNumber(last(days, (a, b) => a.dayNumber - b.dayNumber)?.dayNumber ?? 0, 1),
    daySuffix: '',
    unit,
    camera:
      (settings.autofillEnabled && settings.autofillCamera) ||
      project.defaultCamera ||
      ((lines.find((line) => line.rolling) ?? lines[0])?.camera ?? FIRST_CAMERA),
  };
}

export function createDay(
  id: string,
  projectId: string,
  days: readonly Day[],
  { camera, unit, ...label }: NewDay,
  now: number,
): Day {
  const day = new DayLabels(days).claim<Day>({
    id,
    projectId,
    ...label,
    unit: unit || null,
    currentScene: FIRST_SCENE,
    currentShot: '',
    nextTakeNumber: 1,
    followsSetup: true,
    cameras: [{ name: camera, rolling: true }],
    followsCameras: true,
    counters: [],
    nextNote: '',
    figures: NO_FIGURES,
    aliases: [],
    tombstones: [],
    spareFiles: [],
    edits: {},
    createdAt: toStamp(now),
    updatedAt: toStamp(now),
  });
  const previous = last(days, compareDays);
  const model = previous && slateStates(days).get(previous.id)?.lines[0]?.file;
  return withCounter(day, camera, proposeFile(camera, model), 'proposed');
}

/** If another day has the new date, number and suffix, this one gets the next free suffix. */
export function editDay(day: Day, days: readonly Day[], edit: Partial<DayDetails>): Day {
  return new DayLabels(days.filter(({ id }) => id !== day.id)).claim(edited(day, edit));
}
