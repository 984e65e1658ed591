import { sameCamera } from '../cards/counters';
import type { Clip, Day, Project } from '../records/schemas';
import type { DayLog } from './day-log';
import { atPosition, type Line, type Position, type SlateState } from './following';
import { withoutPhrase } from './notes';
import type { ProjectIndex } from './project-index';
import { firstUnusedShot, sameSetup, type Setup } from './setups';
import type { Take } from './takes';

/** Everything that the rules look at for one day. */
export interface Slate {
  project: Project;
  day: Day;
  /** Every day of the project in shooting order, this one included. */
  days: readonly Day[];
  state: SlateState;
  /** This day's takes, newest first. */
  takes: readonly Take[];
  /** By day. On a large project the other days arrive a moment after this one. */
  logs: ReadonlyMap<string, DayLog>;
  index: ProjectIndex;
  clip(id: string): Clip | undefined;
}

export function lineOf({ state }: Pick<Slate, 'state'>, camera: string): Line | undefined {
  return state.lines.find((line) => sameCamera(line.camera, camera));
}

/** The take number resets only when the scene or shot really changes. */
export function positionAt(from: Position, { scene, shot }: Setup): Position {
  return { scene, shot, takeNumber: sameSetup(from, { scene, shot }) ? from.takeNumber : 1 };
}

/** MOS in the coming note lasts as long as the setup. */
export function leavingSetup(day: Day): Day {
  return { ...day, nextNote: withoutPhrase(day.nextNote, 'MOS') };
}

export function movedTo({ day, state }: Pick<Slate, 'day' | 'state'>, position: Position): Day {
  return atPosition(sameSetup(state, position) ? day : leavingSetup(day), position);
}

export function nextUnusedShot({ state, index }: Slate): Setup | undefined {
  return firstUnusedShot(state, (setup) => index.highestTake(setup) > 0);
}
