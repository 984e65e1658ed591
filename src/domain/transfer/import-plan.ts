import { groupBy, type Change } from '../records/change';
import { DayLabels, labelKey, sameDateAndNumber } from '../records/day-labels';
import { LIMITS } from '../records/fields';
import { endOfList } from '../records/projects';
import type { Day, Take } from '../records/schemas';
import type { Arrivals, ArrivingDay } from './arrivals';
import { matchDays, type Choice, type Holdings } from './import-review';
import { mergeDay, mergeProject, mergeTake } from './merge-records';

export interface Choices {
  project: Choice;
  /** By the day's id in the file. A day left out gets the suggested choice. */
  days: ReadonlyMap<string, Choice>;
}

export interface ItemCounts {
  projects: number;
  days: number;
  takes: number;
}

export type ImportSummary = Record<'added' | 'merged' | 'copied', ItemCounts>;

export interface ImportPlan {
  change: Change;
  summary: ImportSummary;
}

interface PlacedDay {
  day: Day;
  /** The same day as this device held it before. */
  held?: Day;
}

const COPY_MARK = ' (copy)';

function emptySummary(): ImportSummary {
  const none = (): ItemCounts => ({ projects: 0, days: 0, takes: 0 });
  return { added: none(), merged: none(), copied: none() };
}

function copyDay(
  arriving: ArrivingDay,
  projectId: string,
  idFor: (id: string) => string,
): { day: Day; takes: Take[] } {
  const dayId = idFor(arriving.record.id);
  const takes = arriving.takes.map(({ record }) => ({ ...record, id: idFor(record.id), dayId }));
  const takeIds = new Map(arriving.takes.map(({ record }, index) => [record.id, takes[index]?.id]));
  const counters = arriving.record.counters.map((counter) => ({
    ...counter,
    openedBy: takeIds.get(counter.openedBy ?? '') ?? null,
  }));
  return { day: { ...arriving.record, id: dayId, projectId, counters }, takes };
}

/** Keeps every project's labels apart. Days already here have first claim. */
function settleLabels(placed: readonly PlacedDay[], heldDays: readonly Day[]): Day[] {
  const heldByProject = groupBy(heldDays, (day) => day.projectId);
  return [...groupBy(placed, ({ day }) => day.projectId)].flatMap(([projectId, group]) => {
    const settled = group.filter(({ day, held }) => held && labelKey(held) === labelKey(day));
    const relabelled = group.filter(({ day, held }) => held && labelKey(held) !== labelKey(day));
    const leaving = new Set(relabelled.map(({ day }) => day.id));
    const labels = new DayLabels((heldByProject.get(projectId) ?? []).filter(({ id }) => !leaving.has(id)));
    return [
      ...settled.map(({ day }) => day),
      ...relabelled.map(({ day, held }) =>
        labels.claim(
          held && !labels.isFree(day) && sameDateAndNumber(held, day)
            ? { ...day, daySuffix: held.daySuffix }
            : day,
        ),
      ),
      ...labels.claimAll(group.filter(({ held }) => !held).map(({ day }) => day)),
    ];
  });
}

function planCopy({ project, days }: Arrivals, holdings: Holdings, newId: () => string): ImportPlan {
  const name =
    [...project.name]
      .slice(0, LIMITS.name - COPY_MARK.length)
      .join('')
      .trimEnd() + COPY_MARK;
  const copy = { ...project, id: newId(), name, sortIndex: endOfList(holdings.projects) };
  const copies = days.map((day) => copyDay(day, copy.id, newId));
  const takes = copies.flatMap((copied) => copied.takes);
  return {
    change: { projects: [copy], days: settleLabels(copies, []), takes },
    summary: { ...emptySummary(), copied: { projects: 1, days: copies.length, takes: takes.length } },
  };
}

/** Everything that Apply writes. It removes nothing. */
export function planImport(
  arrivals: Arrivals,
  holdings: Holdings,
  choices: Choices,
  newId: () => string,
): ImportPlan {
  const { project } = arrivals;
  const heldProject = holdings.projects.find(({ id }) => id === project.id);
  if (heldProject && choices.project === 'copy') return planCopy(arrivals, holdings, newId);

  const summary = emptySummary();
  const placed: PlacedDay[] = [];
  const takes: Take[] = [];
  const heldDayIds = new Set(holdings.days.map(({ id }) => id));
  const freeId = (id: string): string => (heldDayIds.has(id) || holdings.takes.has(id) ? newId() : id);

  for (const { arriving, held, suggested } of matchDays(arrivals, holdings.days)) {
    if (held && (choices.days.get(arriving.record.id) ?? suggested) === 'copy') {
      const copy = copyDay(arriving, project.id, freeId);
      placed.push({ day: copy.day });
      for (const take of copy.takes) takes.push(take);
      summary.copied.days++;
      summary.copied.takes += copy.takes.length;
      continue;
    }
    const day = held ? mergeDay(held, arriving) : arriving.record;
    placed.push({ day, held });
    summary[held ? 'merged' : 'added'].days++;
    for (const arrivingTake of arriving.takes) {
      const heldTake = holdings.takes.get(arrivingTake.record.id);
      const take = heldTake ? mergeTake(heldTake, arrivingTake) : { ...arrivingTake.record, dayId: day.id };
      if (take !== heldTake) takes.push(take);
      summary[heldTake ? 'merged' : 'added'].takes++;
    }
  }

  // When Merge Projects has moved all its days, the project they left is not brought back empty.
  const wanted = heldProject || placed.length === 0 || placed.some(({ day }) => day.projectId === project.id);
  if (wanted) summary[heldProject ? 'merged' : 'added'].projects++;
  const written = heldProject
    ? mergeProject(heldProject, project)
    : { ...project, sortIndex: endOfList(holdings.projects) };
  return {
    change: { projects: wanted ? [written] : [], days: settleLabels(placed, holdings.days), takes },
    summary,
  };
}
