import { byId, groupBy } from '../records/change';
import { oldestFirst } from '../records/order';
import type { Clip, Day, Project } from '../records/schemas';
import { slateStates, type SlateState } from '../slate/following';
import { groupTakes, type Take } from '../slate/takes';
import type { Holdings } from './holdings';
import type { ImportPlan } from './import-plan';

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

/** The records before an import and after it. */
export interface Comparison {
  plan: ImportPlan;
  before: Records;
  after: Records;
  /** The days whose clips change or clash. */
  busyDays: ReadonlySet<string>;
}

export function compare(plan: ImportPlan, holdings: Holdings): Comparison {
  const { projects, days, clips } = holdings;
  const { projects: newProjects = [], days: newDays = [], clips: newClips = [] } = plan.change;
  const before = new Records(byId(projects), days, clips);
  const after = new Records(
    byId([...projects, ...newProjects]),
    byId([...days.values(), ...newDays]),
    byId([...clips.values(), ...newClips]),
  );
  const busyDays = new Set(newClips.flatMap(({ id, dayId }) => [dayId, clips.get(id)?.dayId ?? dayId]));
  return { plan, before, after, busyDays };
}
