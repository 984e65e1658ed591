import { changedKeys, type Change } from './change';
import { DayLabels } from './day-labels';
import { compareDays } from './order';
import type { Day, Project } from './schemas';
import { stampAfter, toStamp } from './stamps';

export interface ProjectDetails {
  name: string;
  productionTitle: string;
  director: string;
  defaultCamera: string;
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
    sortIndex: endOfList(projects),
    createdAt: toStamp(now),
    updatedAt: toStamp(now),
    originDeviceId: deviceId,
  };
}

export function editProject(project: Project, edit: Partial<ProjectDetails>, now: number): Project {
  const changed = changedKeys(project, edit).map((key) => [key, edit[key]]);
  if (changed.length === 0) return project;
  return { ...project, ...Object.fromEntries(changed), updatedAt: stampAfter(now, [project.updatedAt]) };
}

/** Rewrites `sortIndex` from 0. Order is this device's own, so nothing is stamped. */
export function moveProject(projects: readonly Project[], from: number, to: number): Change {
  const ordered = [...projects];
  ordered.splice(to, 0, ...ordered.splice(from, 1));
  return { projects: ordered.map((project, sortIndex) => ({ ...project, sortIndex })) };
}

/** Moves every day of the source to the target, and removes the source. */
export function mergeProjects(sourceId: string, targetId: string, allDays: readonly Day[]): Change {
  if (sourceId === targetId) throw new Error('A project cannot merge into itself');
  const moving = allDays.filter((day) => day.projectId === sourceId).sort(compareDays);
  const labels = new DayLabels(allDays.filter((day) => day.projectId === targetId));
  return {
    days: labels.claimAll(moving.map((day) => ({ ...day, projectId: targetId }))),
    removedProjects: [sourceId],
  };
}
