import type { Take } from '../slate/takes';
import { compareText, last } from './order';
import type { Day, Figures, Project } from './schemas';
import { latest } from './stamps';

export const NO_FIGURES: Figures = {
  takeCount: 0,
  scenes: [],
  lastLoggedAt: '',
  activeAt: '',
  loggedHereAt: '',
  touchedAt: '',
};

/** What a day's takes, newest first, add up to. */
export function countTakes(takes: readonly Take[]): Pick<Figures, 'takeCount' | 'scenes' | 'lastLoggedAt'> {
  const scenes = new Map<string, string>();
  let previous: string | undefined;
  for (const { scene } of takes) {
    if (scene !== previous) scenes.set(scene.toLowerCase(), scene);
    previous = scene;
  }
  return { takeCount: takes.length, scenes: [...scenes.values()], lastLoggedAt: takes[0]?.loggedAt ?? '' };
}

export function takeCount(days: readonly Day[]): number {
  return days.reduce((sum, day) => sum + day.figures.takeCount, 0);
}

/** Covers the project's days and takes as well as its own fields. */
export function lastEdited(project: Project, days: readonly Day[]): string {
  return latest([project.touchedAt, ...days.map((day) => day.figures.touchedAt)]);
}

/** Of the days that have takes, the latest by one of their times. */
export function latestDay(days: Iterable<Day>, time: 'activeAt' | 'loggedHereAt'): Day | undefined {
  const logged = [...days].filter(({ figures }) => figures.takeCount > 0 && figures[time] !== '');
  return last(logged, (a, b) => compareText(a.figures[time], b.figures[time]));
}
