import { byId } from '../records/change';
import { PROJECT_FIELDS } from '../records/edited-fields';
import { amended, type Author } from '../records/edits';
import { endOfList } from '../records/projects';
import { withAliases } from '../records/aliases';
import type { Project } from '../records/schemas';
import type { Arrival } from './arrivals';
import { mergeRecord, type Clash } from './merge-record';

export interface MergedProjects {
  /** Every project, with the file's added or merged. */
  projects: Map<string, Project>;
  /** The project here that the file's is, or was merged into. */
  matched?: Project;
  clashes: Clash[];
  /** The project that has the days of the one with this id. */
  homeOf(id: string): string | undefined;
}

/**
 * Follows Merge Projects from an id to where it ends. Two projects that were each merged into the other
 * have no end, so the first by id stands for both.
 */
function findHome(projects: readonly Project[], id: string): string | undefined {
  const mergedInto = (from: string): Project[] => projects.filter(({ aliases }) => aliases.includes(from));
  const reached = new Set(projects.filter((project) => project.id === id).concat(mergedInto(id)));
  for (const project of reached) for (const next of mergedInto(project.id)) reached.add(next);
  const ids = [...reached].map((project) => project.id).sort();
  const isEnd = (from: string): boolean => mergedInto(from).length === 0;
  const isMutual = (from: Project): boolean =>
    mergedInto(from.id).every((into) => from.aliases.includes(into.id));
  return (
    ids.find(isEnd) ??
    ids.find((each) => isMutual(projects.find((project) => project.id === each)!)) ??
    ids[0]
  );
}

/** A project keeps its own description of a setup, and takes the rest from one that was merged into it. */
function withDescriptionsOf(home: Project, source: Project, author: Author): Project {
  const own = PROJECT_FIELDS.valuesOf(home);
  const missing = new Map([...PROJECT_FIELDS.valuesOf(source)].filter(([field]) => !own.has(field)));
  return missing.size === 0
    ? home
    : amended(PROJECT_FIELDS, home, PROJECT_FIELDS.withValues(home, missing), author);
}

export function mergeProjects(
  held: readonly Project[],
  arrival: Arrival<Project>,
  author: Author,
): MergedProjects {
  const sent = arrival.record;
  const projects = byId(held);
  const matched = projects.get(sent.id) ?? projects.get(findHome(held, sent.id) ?? '');
  let clashes: Clash[] = [];
  if (!matched) projects.set(sent.id, { ...sent, sortIndex: endOfList(held) });
  else if (matched.id === sent.id || sent.aliases.includes(matched.id)) {
    const merged = mergeRecord(PROJECT_FIELDS, matched, arrival, author);
    clashes = merged.clashes;
    projects.set(matched.id, withAliases(merged.record, sent.aliases));
  } else projects.set(matched.id, withAliases(withDescriptionsOf(matched, sent, author), sent.aliases));

  const all = [...projects.values()];
  const homes = new Map<string, string | undefined>();
  const homeOf = (id: string): string | undefined =>
    homes.get(id) ?? homes.set(id, findHome(all, id)).get(id);
  for (const source of all) {
    const home = projects.get(homeOf(source.id) ?? source.id);
    if (home && home.id !== source.id) projects.set(home.id, withDescriptionsOf(home, source, author));
  }
  return { projects, matched, clashes, homeOf };
}
