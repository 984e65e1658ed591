// The store adds each day's figures and each project's last-edited time to a change, so that no command has to.
import { byId, type Change } from '@/domain/records/change';
import { countTakes, lastEdited } from '@/domain/records/figures';
import type { Day, Figures, Project } from '@/domain/records/schemas';
import { latest, stampAfter, toStamp } from '@/domain/records/stamps';
import type { DayLog } from '@/domain/slate/day-log';

import { daysOf, type Library } from './library';

/** `here` is a command on this device's slate. `elsewhere` is anything else, such as an import. */
export type Source = 'here' | 'elsewhere';

function figuresAfter(
  was: Figures,
  log: DayLog | undefined,
  loggedHereAt: string | undefined,
  now: string,
): Figures {
  const figures = { ...was, ...(log && countTakes(log.takes)), touchedAt: latest([was.touchedAt, now]) };
  if (loggedHereAt && figures.takeCount > was.takeCount)
    return { ...figures, activeAt: loggedHereAt, loggedHereAt };
  if (figures.lastLoggedAt === was.lastLoggedAt) return figures;
  return { ...figures, activeAt: figures.lastLoggedAt < now ? figures.lastLoggedAt : now };
}

function countedDays(
  library: Library,
  change: Change,
  logs: ReadonlyMap<string, DayLog>,
  source: Source,
  now: number,
): Day[] {
  const days = byId([
    ...[...logs.keys()].flatMap((id) => library.days.get(id) ?? []),
    ...(change.days ?? []),
  ]);
  // Later than every other day's, even if the clock has stepped back.
  const loggedHereAt =
    source === 'here'
      ? stampAfter(
          now,
          [...library.days.values()].map((day) => day.figures.activeAt),
        )
      : undefined;
  return [...days.values()].map((day) => {
    const was = (library.days.get(day.id) ?? day).figures;
    return { ...day, figures: figuresAfter(was, logs.get(day.id), loggedHereAt, toStamp(now)) };
  });
}

/** A project that loses a day keeps that day's time, so that last-edited never goes back. */
function touchedProjects(library: Library, change: Change, now: number): Project[] {
  const left = [
    ...(change.deletedDays ?? []).map((id) => library.days.get(id)),
    ...(change.days ?? [])
      .map((day) => library.days.get(day.id))
      .filter((was, at) => was?.projectId !== change.days?.[at]?.projectId),
  ];
  const losing = new Set(left.map((day) => day?.projectId));
  const held = byId(library.projects);
  const projects = byId([...library.projects.filter(({ id }) => losing.has(id)), ...(change.projects ?? [])]);
  return [...projects.values()].map((project) => {
    const was = held.get(project.id);
    const onlyReordered = was && was.sortIndex !== project.sortIndex && was.updatedAt === project.updatedAt;
    if (onlyReordered) return project;
    return {
      ...project,
      touchedAt: latest([toStamp(now), was && lastEdited(was, daysOf(library.days, was.id))]),
    };
  });
}

/** `logs` are those that the change gives. */
export function withBookkeeping(
  library: Library,
  change: Change,
  logs: ReadonlyMap<string, DayLog>,
  source: Source,
  now: number,
): Change {
  return {
    ...change,
    projects: touchedProjects(library, change, now),
    days: countedDays(library, change, logs, source, now),
  };
}
