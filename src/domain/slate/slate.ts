import type { Change } from '../records/change';
import { liveCounter, ownCounter, showingLiveCounter, withCounter } from '../cards/counters';
import { stepFile } from '../cards/file-label';
import type { Counter, Day, FileCount, Take } from '../records/schemas';
import { setupKey, type Setup } from './setups';
import { stampAfter } from '../records/stamps';

/** Everything that the slate's rules look at. */
export interface Slate {
  day: Day;
  /** Every day of the project, this one included. */
  days: readonly Day[];
  /** This day's takes, newest first. */
  takes: readonly Take[];
}

export const POSITION = ['currentScene', 'currentShot', 'nextTakeNumber', 'camera'] as const;
export type Position = Pick<Day, (typeof POSITION)[number]>;

/** Later than anything in the project, so that "latest" holds when the clock steps back. */
export function slateStamp({ day, days, takes }: Slate, now: number): string {
  return stampAfter(now, [
    takes[0]?.loggedAt,
    day.editedAt.position,
    ...day.counters.map((counter) => counter.changedAt),
    ...days.map((each) => each.updatedAt),
  ]);
}

/** The day after an action on its slate. */
export function reviseDay(slate: Slate, edit: Partial<Day>, stamp: string): Day {
  const day = { ...slate.day, ...edit, updatedAt: stamp };
  const moved = POSITION.some((key) => day[key] !== slate.day[key]);
  const editedAt = moved ? { ...day.editedAt, position: stamp } : day.editedAt;
  return showingLiveCounter({ ...day, editedAt }, slate.days);
}

export function setPosition(slate: Slate, position: Partial<Position>, now: number): Change {
  return { days: [reviseDay(slate, position, slateStamp(slate, now))] };
}

export function setupOf(day: Position): Setup {
  return { scene: day.currentScene, shot: day.currentShot };
}

/** The take number resets only when the scene or shot really changes. */
export function positionAt(from: Position, { scene, shot }: Setup): Omit<Position, 'camera'> {
  const same = setupKey(scene, shot) === setupKey(from.currentScene, from.currentShot);
  return { currentScene: scene, currentShot: shot, nextTakeNumber: same ? from.nextTakeNumber : 1 };
}

/** The day's counters with the current camera's next file at `count`. */
export function countersAt(
  day: Day,
  { prefix, number, padding }: FileCount,
  use: Pick<Counter, 'card' | 'openedBy'>,
  stamp: string,
): Counter[] {
  const counter = { prefix, number, padding, camera: day.camera, ...use, changedAt: stamp, usedAt: stamp };
  return withCounter(day.counters, counter);
}

function setByHand(slate: Slate, count: FileCount, cardsLater: number, now: number): Change {
  const stamp = slateStamp(slate, now);
  const card = liveCounter(slate.day, slate.days).card + cardsLater;
  const counters = countersAt(slate.day, count, { card, openedBy: null }, stamp);
  return { days: [reviseDay(slate, { counters }, stamp)] };
}

export function setCounter(slate: Slate, count: FileCount, now: number): Change {
  return setByHand(slate, count, 0, now);
}

export function nudgeFile(slate: Slate, by: 1 | -1, now: number): Change {
  return setCounter(slate, stepFile(liveCounter(slate.day, slate.days), by), now);
}

export function startCard(slate: Slate, first: FileCount, now: number): Change {
  return setByHand(slate, first, 1, now);
}

/** Puts the position and counters back as they were, as a new edit that a merge will respect. */
export function revertDay(slate: Slate, before: Day, now: number): Day {
  const stamp = slateStamp(slate, now);
  const counters = before.counters.map((counter) =>
    ownCounter(slate.day, counter.camera)?.changedAt === counter.changedAt
      ? counter
      : { ...counter, changedAt: stamp },
  );
  return reviseDay(slate, { ...before, editedAt: slate.day.editedAt, counters }, stamp);
}
