// Says what a plan does by comparing the records before it and after it.
import { cameraKey, ownCounter } from '../cards/counters';
import { formatLabel } from '../cards/file-label';
import { byId, groupBy } from '../records/change';
import { CLIP_FIELDS, DAY_FIELDS, PROJECT_FIELDS } from '../records/edited-fields';
import { oldestFirst } from '../records/order';
import type { Clip, Day, Project } from '../records/schemas';
import { counted, dayName, listed, takeName } from '../records/wording';
import { slateStates, type Line, type SlateState } from '../slate/following';
import { groupTakes, type Take } from '../slate/takes';
import { capitalised, changeWords, clashWords } from './field-words';
import type { Holdings } from './holdings';
import { choicesFor, NO_CLASHES, type ImportPlan, type PlannedDay } from './import-plan';
import type { DayChoice } from './match-days';
import { isUnset } from './merge-field';

export interface TakeCounts {
  added: number;
  changed: number;
  removed: number;
}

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

/** The records at one moment. */
class Records {
  private readonly clipsByDay: Map<string, Clip[]>;
  private readonly daysByProject: Map<string, Day[]>;

  constructor(
    readonly projects: ReadonlyMap<string, Project>,
    readonly days: ReadonlyMap<string, Day>,
    readonly clips: ReadonlyMap<string, Clip>,
  ) {
    this.clipsByDay = groupBy(clips.values(), ({ dayId }) => dayId);
    this.daysByProject = groupBy(days.values(), ({ projectId }) => projectId);
  }

  /** Oldest first. */
  takesOf(dayId: string): Take[] {
    return groupTakes(this.clipsByDay.get(dayId) ?? []).sort(oldestFirst);
  }

  daysOf(projectId: string): readonly Day[] {
    return this.daysByProject.get(projectId) ?? [];
  }

  stateOf(day: Day): SlateState {
    return slateStates(this.daysOf(day.projectId)).get(day.id)!;
  }

  /** Undefined for a clip that is removed. */
  standing(id: string): Clip | undefined {
    const clip = this.clips.get(id);
    return clip?.removedAt === null ? clip : undefined;
  }
}

interface Comparison {
  plan: ImportPlan;
  before: Records;
  after: Records;
  /** The days whose clips change or clash. */
  busyDays: ReadonlySet<string>;
}

const MOST_NAMES = 8;
const MOST_LINES = 100;

function named(verb: string, takes: readonly Take[]): string[] {
  if (takes.length === 0) return [];
  const names = takes.slice(0, MOST_NAMES).map(takeName);
  const more = takes.length - names.length;
  return [
    `${verb} ${counted(takes.length, 'take')}: ${listed(more > 0 ? [...names, `${more} more`] : names)}`,
  ];
}

function atMost(lines: string[], noun: string): string[] {
  const more = lines.length - MOST_LINES;
  return more > 0 ? [...lines.slice(0, MOST_LINES), `And ${more} more ${noun}`] : lines;
}

function clipName({ fileLabel, camera }: Clip): string {
  return fileLabel || `a clip of ${camera || 'no camera'}`;
}

function clipWords(clip: Clip, { plan, before }: Comparison): string[] {
  const was = before.standing(clip.id);
  if (!was) return [`adds ${clipName(clip)}`];
  if (was === clip) return [];
  const from = was.dayId === clip.dayId ? undefined : before.days.get(was.dayId);
  return [
    ...(from ? [`moves here from ${dayName(from)}`] : []),
    ...changeWords(CLIP_FIELDS, was, clip, plan.clashes.clips.get(clip.id)),
  ];
}

function takeEffects(dayId: string, comparison: Comparison): { takes: TakeCounts; effects: string[] } {
  const { plan, before, after, busyDays } = comparison;
  const [earlier, later] = [before, after].map((records) =>
    busyDays.has(dayId) ? records.takesOf(dayId) : [],
  ) as [Take[], Take[]];
  const isGone = ({ id }: Clip): boolean => !after.standing(id);
  const removed = earlier.filter(({ clips }) => clips.every(isGone));
  const movedOut = earlier.filter(({ clips }) =>
    clips.some(({ id }) => (after.standing(id)?.dayId ?? dayId) !== dayId),
  );
  // A take that loses only some of its clips is a changed take, and is known by one that it keeps.
  const lost = new Map(
    earlier.map(({ clips }) => [clips.find((clip) => !isGone(clip))?.id, clips.filter(isGone)]),
  );

  const losesClash = (clip: Clip): boolean =>
    plan.clashes.clips.has(clip.id) &&
    changeWords(CLIP_FIELDS, before.standing(clip.id) ?? clip, clip).length > 0;

  const added: Take[] = [];
  const changes: string[] = [];
  const clashes: string[] = [];
  let changed = 0;
  for (const take of later) {
    const say = (words: string[]): string[] =>
      [...new Set(words)].map((each) => `${takeName(take)}: ${each}`);
    clashes.push(
      ...say(take.clips.flatMap((clip) => clashWords(CLIP_FIELDS, clip, plan.clashes.clips.get(clip.id)))),
    );
    if (take.clips.every(({ id }) => !before.standing(id))) {
      added.push(take);
      continue;
    }
    const words = take.clips.flatMap((clip) => [
      ...clipWords(clip, comparison),
      ...(lost.get(clip.id) ?? []).map((gone) => `removes ${clipName(gone)}`),
    ]);

    if (words.length > 0 || take.clips.some(losesClash)) changed++;
    if (words.length > 0) changes.push(`${takeName(take)}: ${[...new Set(words)].join(', ')}`);
  }
  return {
    takes: { added: added.length, changed, removed: removed.length },
    effects: [
      ...named('Adds', added),
      ...named('Removes', removed),
      ...named('Gives another day', movedOut),
      ...(changed > 0 ? [`Changes ${counted(changed, 'take')}`] : []),
      ...atMost(clashes, 'clashes'),
      ...atMost(changes, 'changes'),
    ],
  };
}

function move(subject: string, from: string, to: string): string[] {
  return from === to ? [] : [`${subject}: ${from} → ${to}`];
}

function cameraNames({ lines }: SlateState): string {
  return lines.map(({ camera, rolling }) => (rolling ? camera : `${camera} (off)`)).join(', ');
}

function counterMoves(was: Day, day: Day, from: SlateState, to: SlateState): string[] {
  const shown = (state: SlateState): Map<string, Line['file']> =>
    new Map(state.lines.map(({ camera, file }) => [cameraKey(camera), file]));
  const [earlier, later] = [shown(from), shown(to)];
  return day.counters.flatMap((counter) => {
    const { camera } = counter;
    const own = ownCounter(was, camera);
    if (isUnset(own) && isUnset(counter)) return [];
    const first = earlier.get(cameraKey(camera)) ?? own;
    const second = later.get(cameraKey(camera)) ?? counter;
    if (!first) return [`Next file for ${camera}: ${formatLabel(second)}`];
    // Where the label does not show a change of card, the card is named.
    const hidesCard = first.card !== second.card && first.prefix === second.prefix;
    const name = (file: typeof second): string =>
      formatLabel(file) + (hidesCard ? ` (card ${file.card})` : '');
    return move(`Next file for ${camera}`, name(first), name(second));
  });
}

/** What a day only follows from an earlier one is said under that day. */
function slateMoves(was: Day, day: Day, { before, after }: Comparison): string[] {
  if (was === day) return [];
  const [from, to] = [before.stateOf(was), after.stateOf(day)];
  return [
    ...(was.followsSetup && day.followsSetup ? [] : move('Slate', takeName(from), takeName(to))),
    ...(was.followsCameras && day.followsCameras ? [] : move('Cameras', cameraNames(from), cameraNames(to))),
    ...counterMoves(was, day, from, to),
  ];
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
        effects: [...placeMoves(was, day, comparison), ...effects].map((effect) => `${here}. ${effect}`),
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
  const { projects, days, clips } = holdings;
  const { projects: newProjects = [], days: newDays = [], clips: newClips = [] } = plan.change;
  const before = new Records(byId(projects), days, clips);
  const after = new Records(
    byId([...projects, ...newProjects]),
    byId([...days.values(), ...newDays]),
    byId([...clips.values(), ...newClips]),
  );
  const busyDays = new Set(newClips.flatMap(({ id, dayId }) => [dayId, clips.get(id)?.dayId ?? dayId]));
  const comparison = { plan, before, after, busyDays };
  const reviewed = plan.days.map((planned) => reviewDay(planned, comparison));
  const others = otherDays(comparison);
  const emptied = projects.filter(({ id }) => before.daysOf(id).length > 0 && after.daysOf(id).length === 0);
  const hasClashes = Object.values(plan.clashes).some((byRecord) => [...byRecord.values()].flat().length > 0);
  return {
    matches: plan.matched?.name,
    effects: [
      ...newProjects.flatMap((project) => projectEffects(project, comparison)),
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
