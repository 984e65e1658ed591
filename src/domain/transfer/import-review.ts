import { byId } from '../records/change';
import { labelKey } from '../records/day-labels';
import type { Day, Project, Take } from '../records/schemas';
import type { Arrivals, ArrivingDay } from './arrivals';
import { mergeTake, takeDiffers } from './merge-records';

/** What this device holds: every project and day, and the takes whose ids are in the file. */
export interface Holdings {
  projects: readonly Project[];
  days: readonly Day[];
  takes: ReadonlyMap<string, Take>;
}

export type Choice = 'merge' | 'copy';

export interface MergeEffect {
  adds: number;
  changes: number;
}

export interface DayMatch {
  arriving: ArrivingDay;
  /** The day that it conflicts with, if any. */
  held?: Day;
  suggested: Choice;
}

export interface ReviewedDay extends DayMatch {
  effect: MergeEffect;
}

export interface ImportReview {
  heldProject?: Project;
  effect: MergeEffect;
  days: ReviewedDay[];
}

function unitKey(day: Day): string {
  return (day.unit ?? '').toLowerCase();
}

/** By id in any project first, then by date, number and suffix in the file's own project. */
export function matchDays({ project, days }: Arrivals, heldDays: readonly Day[]): DayMatch[] {
  const heldById = byId(heldDays);
  const arrivingIds = new Set(days.map(({ record }) => record.id));
  const unmatched = new Map(
    heldDays
      .filter((day) => day.projectId === project.id && !arrivingIds.has(day.id))
      .map((day) => [labelKey(day), day]),
  );
  return days.map((arriving) => {
    const sameId = heldById.get(arriving.record.id);
    if (sameId) return { arriving, held: sameId, suggested: 'merge' };
    const held = unmatched.get(labelKey(arriving.record));
    unmatched.delete(labelKey(arriving.record));
    return {
      arriving,
      held,
      suggested: held && unitKey(held) !== unitKey(arriving.record) ? 'copy' : 'merge',
    };
  });
}

function mergeEffect({ takes }: ArrivingDay, heldTakes: Holdings['takes']): MergeEffect {
  const effect = { adds: 0, changes: 0 };
  for (const arriving of takes) {
    const held = heldTakes.get(arriving.record.id);
    if (!held) effect.adds++;
    else if (takeDiffers(held, mergeTake(held, arriving))) effect.changes++;
  }
  return effect;
}

export function reviewImport(arrivals: Arrivals, holdings: Holdings): ImportReview {
  const days = matchDays(arrivals, holdings.days).map((match) => ({
    ...match,
    effect: mergeEffect(match.arriving, holdings.takes),
  }));
  const total = (key: keyof MergeEffect): number => days.reduce((sum, { effect }) => sum + effect[key], 0);
  return {
    heldProject: holdings.projects.find(({ id }) => id === arrivals.project.id),
    effect: { adds: total('adds'), changes: total('changes') },
    days,
  };
}
