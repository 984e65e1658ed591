// Says what a plan does by comparing the records before it and after it.
import { DAY_FIELDS, PROJECT_FIELDS } from '../records/edited-fields';
import type { Day, Project } from '../records/schemas';
import { dayName } from '../records/wording';
import { groupTakes } from '../slate/takes';
import { compare, type Comparison } from './comparison';
import { atMost, capitalised, changeWords, clashWords } from './field-words';
import type { Holdings } from './holdings';
import { choicesFor, NO_CLASHES, type ImportPlan, type PlannedDay } from './import-plan';
import type { DayChoice } from './match-days';
import { slateMoves } from './slate-words';
import { takeEffects, type TakeCounts } from './take-words';

export interface ReviewedDay {
  /** As the file has it. */
  day: Day;
  takeCount: number;
  /** "Day 1, Main on this device". */
  matches?: string;
  isDeletedHere: boolean;
  loggedApart: boolean;
  choices: DayChoice[];
  choice?: DayChoice;
  takes: TakeCounts;
  /** What Apply does to the day, a sentence each. Empty if it does nothing. */
  effects: string[];
}

export interface ItemCounts {
  projects: number;
  days: number;
  takes: number;
}

/** `merged` counts only what changed. */
export type ImportSummary = Record<'added' | 'merged' | 'copied', ItemCounts> & { removedTakes: number };

export interface ImportReview {
  /** The name of the project here that the file's matches. */
  matches?: string;
  /** What Apply does to projects, and to days that are not in the file. */
  effects: string[];
  days: ReviewedDay[];
  summary: ImportSummary;
}

function placeMoves(was: Day, day: Day, { after }: Comparison): string[] {
  return [
    ...(was.daySuffix === day.daySuffix ? [] : [`Becomes ${dayName(day)}`]),
    ...(was.projectId === day.projectId ? [] : [`Moves to ${after.projects.get(day.projectId)?.name}`]),
  ];
}

function dayEffects({ arriving, dayId = '', choice }: PlannedDay, comparison: Comparison): string[] {
  const { plan, before, after } = comparison;
  const [was, day] = [before.days.get(dayId), after.days.get(dayId)];
  if (!day) return [];
  if (!was) {
    const verb = choice === 'restore' ? 'Brings back' : choice === 'copy' ? 'Keeps this copy as' : 'Adds';
    const isElsewhere = !plan.isCopy && day.projectId !== arriving.record.projectId;
    return [`${verb} ${dayName(day)}${isElsewhere ? ` in ${after.projects.get(day.projectId)?.name}` : ''}`];
  }
  const clashes = plan.clashes.days.get(dayId);
  return [
    ...placeMoves(was, day, comparison),
    ...[...clashWords(DAY_FIELDS, day, clashes), ...changeWords(DAY_FIELDS, was, day, clashes)].map(
      capitalised,
    ),
  ];
}

function reviewDay(planned: PlannedDay, comparison: Comparison): ReviewedDay {
  const { arriving, held, deleted, loggedApart, choice, dayId = '' } = planned;
  const { before, after } = comparison;
  const [was, day] = [before.days.get(dayId), after.days.get(dayId)];
  const { takes, effects } = takeEffects(dayId, comparison);
  const home =
    held?.projectId === arriving.record.projectId ? undefined : before.projects.get(held?.projectId ?? '');
  return {
    day: arriving.record,
    takeCount: groupTakes(arriving.clips.map(({ record }) => record)).length,
    matches:
      held &&
      `${[dayName(held), held.unit].filter(Boolean).join(', ')} ${home ? `in ${home.name}` : 'on this device'}`,
    isDeletedHere: deleted !== undefined,
    loggedApart,
    choices: choicesFor(planned),
    choice,
    takes,
    effects: [
      ...dayEffects(planned, comparison),
      ...effects,
      ...(was && day ? slateMoves(was, day, comparison) : []),
    ],
  };
}

function projectEffects(project: Project, { plan, before }: Comparison): string[] {
  const was = before.projects.get(project.id);
  if (!was) return [`Adds the project ${project.name}`];
  const clashes = plan.clashes.projects.get(project.id);
  const words = [
    ...clashWords(PROJECT_FIELDS, project, clashes),
    ...changeWords(PROJECT_FIELDS, was, project, clashes),
  ];
  return atMost(words.map(capitalised), 'changes');
}

/** A file can reach a day that it does not hold, by a take that has moved, a project merge, or a clash of names. */
function otherDays(comparison: Comparison): Pick<ReviewedDay, 'takes' | 'effects'>[] {
  const { plan, before, after, busyDays } = comparison;
  const inFile = new Set(plan.days.map(({ dayId }) => dayId));
  return [...before.days.values()].flatMap((was) => {
    const day = after.days.get(was.id) ?? was;
    if (inFile.has(was.id) || (day === was && !busyDays.has(was.id))) return [];
    const { takes, effects } = takeEffects(was.id, comparison);
    const here = `${dayName(was)} of ${before.projects.get(was.projectId)?.name}`;
    return [
      {
        takes,
        effects: [...placeMoves(was, day, comparison), ...effects, ...slateMoves(was, day, comparison)].map(
          (effect) => `${here}. ${effect}`,
        ),
      },
    ];
  });
}

function summarise(
  days: readonly ReviewedDay[],
  others: ReturnType<typeof otherDays>,
  comparison: Comparison,
): ImportSummary {
  const { plan, before } = comparison;
  const none = (): ItemCounts => ({ projects: 0, days: 0, takes: 0 });
  const summary = { added: none(), merged: none(), copied: none(), removedTakes: 0 };
  const fresh = plan.isCopy ? summary.copied : summary.added;
  for (const project of plan.change.projects ?? []) {
    if (projectEffects(project, comparison).length > 0)
      (before.projects.has(project.id) ? summary.merged : fresh).projects++;
  }
  for (const [index, { takes, effects }] of [...days, ...others].entries()) {
    const { isNew, choice } = plan.days[index] ?? {};
    const arrived = choice === 'copy' ? summary.copied : fresh;
    if (effects.length > 0) (isNew ? arrived : summary.merged).days++;
    arrived.takes += takes.added;
    summary.merged.takes += takes.changed;
    summary.removedTakes += takes.removed;
  }
  return summary;
}

export function reviewPlan(plan: ImportPlan, holdings: Holdings): ImportReview {
  const comparison = compare(plan, holdings);
  const { before, after } = comparison;
  const reviewed = plan.days.map((planned) => reviewDay(planned, comparison));
  const others = otherDays(comparison);
  const emptied = holdings.projects.filter(
    ({ id }) => before.daysOf(id).length > 0 && after.daysOf(id).length === 0,
  );
  const hasClashes = Object.values(plan.clashes).some((byRecord) => [...byRecord.values()].flat().length > 0);
  return {
    matches: plan.matched?.name,
    effects: [
      ...(plan.change.projects ?? []).flatMap((project) => projectEffects(project, comparison)),
      ...atMost(
        others.flatMap(({ effects }) => effects),
        'changes',
      ),
      ...emptied.map(({ name }) => `${name} was merged into another project, and is left with no days`),
    ],
    days: reviewed,
    // A clash that this device wins is named, but is no change.
    summary: hasClashes
      ? reviewPlan({ ...plan, clashes: NO_CLASHES }, holdings).summary
      : summarise(reviewed, others, comparison),
  };
}

export function changesNothing({ added, merged, copied, removedTakes }: ImportSummary): boolean {
  return [added, merged, copied].flatMap(Object.values).every((count) => count === 0) && removedTakes === 0;
}
