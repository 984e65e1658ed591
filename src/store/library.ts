import { byId, type Change } from '@/domain/records/change';
import { applyToLog, type DayLog } from '@/domain/slate/day-log';
import type { Day, Project, Settings } from '@/domain/records/schemas';
import { latest } from '@/domain/records/stamps';

import type { DayStats } from './queries';

/** What the screens show: every project and day, and the takes of the one day that is open. */
export interface Library {
  settings: Settings;
  /** In the user's order. */
  projects: readonly Project[];
  days: ReadonlyMap<string, Day>;
  /** Days without takes may have no entry. */
  stats: ReadonlyMap<string, DayStats>;
  log?: DayLog;
}

export function inUserOrder(projects: Iterable<Project>): Project[] {
  return [...projects].sort((a, b) => a.sortIndex - b.sortIndex);
}

export function daysOf(days: Library['days'], projectId: string): Day[] {
  return [...days.values()].filter((day) => day.projectId === projectId);
}

function changeProjects(projects: Library['projects'], change: Change): Library['projects'] {
  if (!change.projects && !change.removedProjects) return projects;
  const changed = byId([...projects, ...(change.projects ?? [])]);
  for (const id of change.removedProjects ?? []) changed.delete(id);
  return inUserOrder(changed.values());
}

function changeDays(days: Library['days'], change: Change): Library['days'] {
  if (!change.days && !change.removedDays && !change.removedProjects) return days;
  const changed = new Map(days);
  for (const day of change.days ?? []) changed.set(day.id, day);
  for (const id of change.removedDays ?? []) changed.delete(id);
  for (const projectId of change.removedProjects ?? []) {
    for (const day of daysOf(changed, projectId)) changed.delete(day.id);
  }
  return changed;
}

function changeStats(stats: Library['stats'], log: DayLog, change: Change): Library['stats'] {
  return new Map(stats).set(log.dayId, {
    takeCount: log.takes.length,
    lastLoggedAt: log.takes[0]?.loggedAt ?? '',
    lastEditedAt: latest([
      stats.get(log.dayId)?.lastEditedAt,
      ...(change.takes ?? []).map((take) => take.updatedAt),
    ]),
  });
}

/** Takes are changed only on the open day. An import, which changes others, reloads instead. */
export function applyChange(library: Library, change: Change): Library {
  const days = changeDays(library.days, change);
  const log = library.log && days.has(library.log.dayId) ? applyToLog(library.log, change) : undefined;
  return {
    settings: change.settings ?? library.settings,
    projects: changeProjects(library.projects, change),
    days,
    stats: log && log !== library.log ? changeStats(library.stats, log, change) : library.stats,
    log,
  };
}
