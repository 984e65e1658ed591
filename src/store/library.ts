import { byId, groupBy, type Change, type Held } from '@/domain/records/change';
import { compareDays } from '@/domain/records/order';
import type { Day, Project, Settings } from '@/domain/records/schemas';
import { changeLog, EMPTY_LOG, type DayLog } from '@/domain/slate/day-log';

/** What the screens show: every project and day, and the clips of the days that have been loaded. */
export interface Library {
  settings: Settings;
  /** In the user's order. */
  projects: readonly Project[];
  days: ReadonlyMap<string, Day>;
  /** By day. */
  logs: ReadonlyMap<string, DayLog>;
}

export function inUserOrder(projects: Iterable<Project>): Project[] {
  return [...projects].sort((a, b) => a.sortIndex - b.sortIndex);
}

const NO_DAYS: readonly Day[] = [];
const grouped = new WeakMap<Library['days'], Map<string, Day[]>>();

/** In shooting order. The list stays the same object until a day changes. */
export function daysOf(days: Library['days'], projectId: string): readonly Day[] {
  const byProject =
    grouped.get(days) ?? groupBy([...days.values()].sort(compareDays), (day) => day.projectId);
  grouped.set(days, byProject);
  return byProject.get(projectId) ?? NO_DAYS;
}

function changeProjects(projects: Library['projects'], change: Change): Library['projects'] {
  if (!change.projects?.length && !change.deletedProjects?.length) return projects;
  const changed = byId([...projects, ...(change.projects ?? [])]);
  for (const id of change.deletedProjects ?? []) changed.delete(id);
  return inUserOrder(changed.values());
}

function changeDays(days: Library['days'], change: Change): Library['days'] {
  if (!change.days?.length && !change.deletedDays?.length && !change.deletedProjects?.length) return days;
  const changed = new Map(days);
  for (const day of change.days ?? []) changed.set(day.id, day);
  for (const id of change.deletedDays ?? []) changed.delete(id);
  if (change.deletedProjects) {
    for (const day of changed.values())
      if (change.deletedProjects.includes(day.projectId)) changed.delete(day.id);
  }
  return changed;
}

/** The new log of each day that is new or whose clips change. Those days must be loaded. */
export function changedLogs({ days, logs }: Library, change: Change, held: Held): Map<string, DayLog> {
  const ids = [...(change.clips ?? []).map(({ id }) => id), ...(change.deletedClips ?? [])];
  const leaving = groupBy(
    ids.flatMap((id) => held.clip(id) ?? []),
    (clip) => clip.dayId,
  );
  const arriving = groupBy(change.clips ?? [], (clip) => clip.dayId);
  const added = (change.days ?? []).map(({ id }) => id).filter((id) => !days.has(id));
  const changed = new Map<string, DayLog>();
  for (const dayId of new Set([...added, ...leaving.keys(), ...arriving.keys()])) {
    const log = days.has(dayId) ? logs.get(dayId) : EMPTY_LOG;
    if (!log) throw new Error('A day must be loaded before its clips are changed.');
    changed.set(dayId, changeLog(log, leaving.get(dayId) ?? [], arriving.get(dayId) ?? []));
  }
  return changed;
}

export function applyChange(library: Library, change: Change, changed: ReadonlyMap<string, DayLog>): Library {
  const days = changeDays(library.days, change);
  const logs = new Map(library.logs);
  for (const [dayId, log] of changed) logs.set(dayId, log);
  if (change.deletedDays || change.deletedProjects) {
    for (const dayId of logs.keys()) if (!days.has(dayId)) logs.delete(dayId);
  }
  return {
    settings: change.settings ?? library.settings,
    projects: changeProjects(library.projects, change),
    days,
    logs,
  };
}
