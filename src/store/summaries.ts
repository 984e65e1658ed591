import { compareText, last } from '@/domain/records/order';
import type { Day, Project } from '@/domain/records/schemas';
import { latest } from '@/domain/records/stamps';

import type { Library } from './library';

export function takeCount(stats: Library['stats'], days: readonly Day[]): number {
  return days.reduce((sum, day) => sum + (stats.get(day.id)?.takeCount ?? 0), 0);
}

/** Covers the project's days and takes as well as its own fields. */
export function lastEdited(stats: Library['stats'], project: Project, days: readonly Day[]): string {
  return latest([
    project.updatedAt,
    ...days.flatMap((day) => [day.updatedAt, stats.get(day.id)?.lastEditedAt]),
  ]);
}

export function dayLastLogged({ days, stats }: Library): Day | undefined {
  const loggedAt = (day: Day): string => stats.get(day.id)?.lastLoggedAt ?? '';
  const logged = [...days.values()].filter((day) => loggedAt(day) !== '');
  return last(logged, (a, b) => compareText(loggedAt(a), loggedAt(b)));
}
