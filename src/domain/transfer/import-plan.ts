// Works out everything that an import writes. The review words this same plan, so it cannot differ from Apply.
import { idsOf, withAliases } from '../records/aliases';
import { byId, groupBy, sameValue, type Change } from '../records/change';
import { withEdits, type Author } from '../records/edits';
import type { Clip, Day, Project } from '../records/schemas';
import type { Arrivals } from './arrivals';
import { copyProject } from './copy-project';
import type { Holdings } from './holdings';
import { matchDays, type DayChoice, type DayMatch } from './match-days';
import { mergeClips, type Absent, type Destination } from './merge-clips';
import { mergeDay, withSoundCounters, type DayClips } from './merge-day';
import { mergeProjects, type MergedProjects } from './merge-projects';
import type { Clash } from './merge-record';
import { settleLabels } from './settle-labels';

export type ProjectChoice = 'merge' | 'copy';

export interface Choices {
  project: ProjectChoice;
  /** By the day's id in the file. A day left out gets the suggested choice. */
  days: ReadonlyMap<string, DayChoice>;
}

export const SUGGESTED: Choices = { project: 'merge', days: new Map() };

export interface PlannedDay extends DayMatch, Destination {
  choice?: DayChoice;
}

export interface ImportPlan {
  change: Change;
  /** The project here that the file's matches. */
  matched?: Project;
  isCopy: boolean;
  days: PlannedDay[];
  /** By the id of the project, day or clip. */
  clashes: Record<'projects' | 'days' | 'clips', ReadonlyMap<string, Clash[]>>;
}

export const NO_CLASHES: ImportPlan['clashes'] = { projects: new Map(), days: new Map(), clips: new Map() };

export interface Importer extends Author {
  newId(): string;
}

export function choicesFor({ held, deleted }: DayMatch): DayChoice[] {
  return held ? ['merge', 'copy'] : deleted ? ['skip', 'restore'] : [];
}

function planDays(
  matches: readonly DayMatch[],
  choices: Choices,
  { days }: Holdings,
  { newId }: Importer,
): PlannedDay[] {
  return matches.map((match) => {
    const { arriving, held } = match;
    const { id } = arriving.record;
    const choice = choicesFor(match).find((each) => each === choices.days.get(id)) ?? match.suggested;
    if (choice === 'skip') return { ...match, choice, isNew: false };
    if (choice === 'merge') return { ...match, choice, isNew: false, dayId: held?.id };
    return { ...match, choice, isNew: true, dayId: days.has(id) ? newId() : id, originalId: held?.id };
  });
}

/** A day that is brought back takes its removals with it, but for those of clips that have come back since. */
function absentClips(planned: readonly PlannedDay[], { projects, days, clips }: Holdings): Absent {
  const restored = new Map(
    planned.flatMap(({ deleted, dayId }) => (deleted && dayId ? [[deleted, dayId]] : [])),
  );
  const lists = [
    ...[...days.values()].map(({ id, tombstones }) => ({ dayId: id, tombstones })),
    ...[...restored].map(([{ tombstones }, dayId]) => ({
      dayId,
      tombstones: tombstones.filter(({ id }) => !clips.has(id)),
    })),
  ];
  const staying = projects
    .flatMap(({ deletedDays }) => deletedDays)
    .filter((deleted) => !restored.has(deleted));
  return {
    tombstones: new Map(
      lists.flatMap(({ dayId, tombstones }) =>
        tombstones.map((tombstone) => [tombstone.id, { dayId, tombstone }]),
      ),
    ),
    deleted: byId(staying.flatMap(({ tombstones }) => tombstones)),
  };
}

/** This device's id for each id that the file or a day here goes by. The file's own meaning comes first. */
function dayIdsHere(planned: readonly PlannedDay[], { days, dayIds }: Holdings): Map<string, string> {
  const pairs = (ids: (day: Day) => string[]): [string, string][] => [
    ...[...dayIds]
      .flatMap((id) => days.get(id) ?? [])
      .flatMap((day) => ids(day).map((id): [string, string] => [id, day.id])),
    ...planned.flatMap(({ arriving, dayId }) =>
      dayId ? ids(arriving.record).map((id): [string, string] => [id, dayId]) : [],
    ),
  ];
  return new Map([...pairs(({ aliases }) => aliases), ...pairs(({ id }) => [id])]);
}

function standingByDay(clips: Iterable<Clip>): Map<string, Clip[]> {
  return groupBy(
    [...clips].filter(({ removedAt }) => removedAt === null),
    ({ dayId }) => dayId,
  );
}

/** An id is shared only between a copy and its original, so a merged day takes just those that no other day has. */
function shareIds(days: Map<string, Day>, planned: readonly PlannedDay[]): void {
  const ownIds = new Set(planned.flatMap(({ isNew, dayId }) => (isNew ? [dayId] : [])));
  const inUse = new Set<string>();
  for (const day of days.values()) {
    const aliases = ownIds.has(day.id) ? day.aliases : day.aliases.filter((id) => !ownIds.has(id));
    if (aliases.length < day.aliases.length) days.set(day.id, { ...day, aliases });
    for (const id of idsOf(day)) inUse.add(id);
  }
  for (const { arriving, choice, dayId = '' } of planned) {
    const day = days.get(dayId);
    if (!day || choice !== 'merge') continue;
    days.set(
      dayId,
      withAliases(
        day,
        idsOf(arriving.record).filter((id) => !inUse.has(id)),
      ),
    );
  }
}

/** Puts each day in the project that its own was merged into, and keeps the names in each project apart. */
function settleDays(
  days: Map<string, Day>,
  { homeOf }: MergedProjects,
  holdings: Holdings,
  author: Author,
): void {
  for (const day of days.values()) {
    const projectId =
      homeOf(day.projectId) ?? homeOf(holdings.days.get(day.id)?.projectId ?? '') ?? day.projectId;
    if (projectId !== day.projectId)
      days.set(day.id, withEdits({ ...day, projectId }, ['projectId'], author));
  }
  const isNewcomer = ({ id, projectId }: Day): boolean => holdings.days.get(id)?.projectId !== projectId;
  for (const group of groupBy(days.values(), ({ projectId }) => projectId).values()) {
    for (const day of settleLabels(group, isNewcomer, author)) days.set(day.id, day);
  }
}

function changedProjects(
  { projects, matched }: MergedProjects,
  planned: readonly PlannedDay[],
  days: Map<string, Day>,
  holdings: Holdings,
): Project[] {
  const restored = new Set(planned.map(({ deleted, dayId }) => dayId && deleted));
  const withDays = new Set([...days.values()].map(({ projectId }) => projectId));
  const held = byId(holdings.projects);
  return [...projects.values()].flatMap((project) => {
    // A project whose days are all in another here is not brought back empty.
    if (!matched && !held.has(project.id) && planned.length > 0 && !withDays.has(project.id)) return [];
    const deletedDays = project.deletedDays.filter((deleted) => !restored.has(deleted));
    if (deletedDays.length < project.deletedDays.length) return [{ ...project, deletedDays }];
    return project === held.get(project.id) ? [] : [project];
  });
}

function planCopy(arrivals: Arrivals, holdings: Holdings, matched: Project, { newId }: Importer): ImportPlan {
  const change = copyProject(arrivals, holdings.projects, newId);
  const days = arrivals.days.map((arriving, index) => ({
    arriving,
    loggedApart: false,
    isNew: true,
    dayId: change.days[index]?.id,
  }));
  return {
    change,
    matched,
    isCopy: true,
    days,
    clashes: NO_CLASHES,
  };
}

/** It deletes nothing, and leaves out every record that stays as it is. */
export function planImport(
  arrivals: Arrivals,
  holdings: Holdings,
  choices: Choices,
  importer: Importer,
): ImportPlan {
  const merged = mergeProjects(holdings.projects, arrivals.project, importer);
  const { matched, projects, homeOf } = merged;
  if (matched && choices.project === 'copy') return planCopy(arrivals, holdings, matched, importer);

  const sentId = arrivals.project.record.id;
  const projectId = homeOf(sentId) ?? sentId;
  const related = new Set([...projects.keys()].filter((id) => homeOf(id) === projectId));
  const planned = planDays(matchDays(arrivals.days, holdings, related), choices, holdings, importer);
  const dayIds = dayIdsHere(planned, holdings);
  const { clips, tombstones, clashes } = mergeClips(
    planned,
    holdings,
    absentClips(planned, holdings),
    (id) => dayIds.get(id),
    importer,
  );

  const before = standingByDay(holdings.clips.values());
  const after = standingByDay(new Map([...holdings.clips, ...clips]).values());
  const clipsOf = (id: string): DayClips => ({ before: before.get(id) ?? [], after: after.get(id) ?? [] });
  const days = new Map(holdings.days);
  const dayClashes = new Map<string, Clash[]>();
  for (const { arriving, held, dayId, isNew } of planned) {
    const sent = { ...arriving.record, projectId };
    if (dayId && isNew) days.set(dayId, withAliases({ ...sent, id: dayId }, [sent.id]));
    else if (dayId && held) {
      const { record, clashes: found } = mergeDay(
        held,
        { ...arriving, record: sent },
        clipsOf(dayId),
        importer,
      );
      days.set(dayId, record);
      dayClashes.set(dayId, found);
    }
  }
  for (const id of new Set([...clips.values()].map(({ dayId }) => dayId))) {
    const day = days.get(id);
    if (day && holdings.days.has(id) && !dayClashes.has(id))
      days.set(id, withSoundCounters(day, clipsOf(id), importer));
  }
  for (const day of days.values()) {
    const kept = tombstones.get(day.id) ?? [];
    if (!sameValue(kept, day.tombstones)) days.set(day.id, { ...day, tombstones: kept });
  }
  shareIds(days, planned);
  settleDays(days, merged, holdings, importer);

  return {
    change: {
      projects: changedProjects(merged, planned, days, holdings),
      days: [...days.values()].filter((day) => day !== holdings.days.get(day.id)),
      clips: [...clips.values()],
    },
    matched,
    isCopy: false,
    days: planned,
    clashes: {
      projects: new Map(matched && [[matched.id, merged.clashes]]),
      days: dayClashes,
      clips: clashes,
    },
  };
}
