import { edited } from '@/domain/records/change';
import {
  absorbProject,
  createProject,
  reorderProjects,
  type ProjectDetails,
  type Shoot,
} from '@/domain/records/projects';
import type { Project, Settings } from '@/domain/records/schemas';
import { daysOf } from '@/store/library';
import type { Logbook } from '@/store/logbook';

import { transactReversibly, type Reversal } from './reversal';

export function addProject(book: Logbook, details: ProjectDetails): Project {
  const { newId, now, settings } = book.context();
  const project = createProject(newId(), book.state.projects, details, settings.deviceId, now);
  book.commit({ projects: [project] });
  return project;
}

export function editProject(book: Logbook, projectId: string, edit: Partial<ProjectDetails>): void {
  const project = book.held.project(projectId);
  if (project) book.commit({ projects: [edited(project, edit)] });
}

export function moveProject(book: Logbook, from: number, to: number): void {
  book.commit(reorderProjects(book.state.projects, from, to));
}

export async function deleteProject(book: Logbook, projectId: string): Promise<Reversal> {
  await book.loadProject(projectId);
  return transactReversibly(book, () => ({ deletedProjects: [projectId] }));
}

export function shootOf(book: Logbook, project: Project): Shoot {
  return { project: book.held.project(project.id) ?? project, days: daysOf(book.state.days, project.id) };
}

export function mergeProjects(book: Logbook, source: Project, target: Project): Promise<Reversal> {
  return transactReversibly(book, () => absorbProject(shootOf(book, source), shootOf(book, target)));
}

export function editSettings(book: Logbook, edit: Partial<Settings>): void {
  book.commit({ settings: { ...book.state.settings, ...edit } });
}
