import { holdSlates } from '../slate/following';
import { idsOf, withAliases } from './aliases';
import { byId, edited, type Change } from './change';
import { DayLabels } from './day-labels';
import { descriptionOf, withDescription } from './descriptions';
import { compareDays } from './order';
import type { Day, Project } from './schemas';
import { toStamp } from './stamps';

export interface ProjectDetails {
  name: string;
  productionTitle: string;
  director: string;
  defaultCamera: string;
}

/** A project and its days. */
export interface Shoot {
  project: Project;
  days: readonly Day[];
}

export function endOfList(projects: readonly Project[]): number {
  return projects.reduce((end, project) => Math.max(end, project.sortIndex + 1), 0);
}

export function createProject(
  id: string,
  projects: readonly Project[],
  details: ProjectDetails,
  deviceId: string,
  now: number,
): Project {
  return {
    id,
    name: details.name,
    productionTitle: details.productionTitle || null,
    director: details.director || null,
    defaultCamera: details.defaultCamera || null,
    descriptions: [],
    aliases: [],
    edits: {},
    createdAt: toStamp(now),
    updatedAt: toStamp(now),
    originDeviceId: deviceId,
    deletedDays: [],
    sortIndex: endOfList(projects),
    touchedAt: toStamp(now),
  };
}

/** Rewrites `sortIndex` from 0. */
export function reorderProjects(projects: readonly Project[], from: number, to: number): Change {
  const ordered = [...projects];
  ordered.splice(to, 0, ...ordered.splice(from, 1));
  return { projects: ordered.map((project, sortIndex) => ({ ...project, sortIndex })) };
}

/** The source's days as they would be in the target, in shooting order, with a suffix where their label is taken. */
export function movedDays(source: Shoot, target: Shoot): Day[] {
  const moving = [...source.days].sort(compareDays);
  return new DayLabels(target.days).claimAll(moving.map((day) => ({ ...day, projectId: target.project.id })));
}

function filledFrom(target: Project, source: Project): Project {
  return source.descriptions
    .filter((setup) => descriptionOf(target, setup) === '')
    .reduce(
      (project, setup) => withDescription(project, setup, setup.text),
      edited(target, {
        productionTitle: target.productionTitle || source.productionTitle || undefined,
        director: target.director || source.director || undefined,
      }),
    );
}

/** Moves every day of the source to the target, and deletes the source. No day's next file changes. */
export function absorbProject(source: Shoot, target: Shoot): Change {
  if (source.project.id === target.project.id) throw new Error('A project cannot merge into itself');
  const moved = movedDays(source, target);
  const held = holdSlates([source.days, target.days], [...target.days, ...moved]);
  const merged = withAliases(filledFrom(target.project, source.project), idsOf(source.project));
  return {
    projects: [{ ...merged, deletedDays: [...merged.deletedDays, ...source.project.deletedDays] }],
    days: [...byId([...moved, ...held]).values()],
    deletedProjects: [source.project.id],
  };
}
