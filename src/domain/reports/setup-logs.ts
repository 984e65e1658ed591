// Find and the report both read the log setup by setup.
import { groupBy } from '../records/change';
import { compareText, naturalKey, oldestFirst } from '../records/order';
import type { Day } from '../records/schemas';
import { EMPTY_LOG, type DayLog } from '../slate/day-log';
import { setupKey } from '../slate/setups';
import type { Take } from '../slate/takes';

export interface LoggedDay extends DayLog {
  day: Day;
}

/** A day that is not loaded counts as empty. */
export function withLogs(days: readonly Day[], logs: ReadonlyMap<string, DayLog>): LoggedDay[] {
  return days.map((day) => ({ day, ...(logs.get(day.id) ?? EMPTY_LOG) }));
}

/** One setup with its takes, on one day or on several. */
export interface SetupLog extends Pick<Take, 'scene' | 'shot'> {
  key: string;
  /** Compares as text in natural order. */
  order: string;
  /** By day, then by take number. */
  takes: readonly Take[];
  hasCircle: boolean;
}

export function isCircled({ rating }: Pick<Take, 'rating'>): boolean {
  return rating === 'circle';
}

function inNaturalOrder(setups: SetupLog[]): SetupLog[] {
  return setups.sort((a, b) => compareText(a.order, b.order));
}

// A day's list of takes is replaced whenever it changes, so an edit regroups only that day.
const grouped = new WeakMap<readonly Take[], readonly SetupLog[]>();

export function setupsOfDay({ takes: all }: Pick<LoggedDay, 'takes'>): readonly SetupLog[] {
  const known = grouped.get(all);
  if (known) return known;
  const setups = [...groupBy(all, (take) => setupKey(take.scene, take.shot))].map(([key, takes]) => {
    takes.sort((a, b) => a.takeNumber - b.takeNumber || oldestFirst(a, b));
    const { scene, shot } = takes[0]!;
    const order = `${naturalKey(scene)}\0${naturalKey(shot ?? '')}\0${key}`;
    return { key, order, scene, shot, takes, hasCircle: takes.some(isCircled) };
  });
  grouped.set(all, inNaturalOrder(setups));
  return setups;
}

function joined(parts: readonly SetupLog[]): SetupLog {
  const first = parts[0]!;
  if (parts.length === 1) return first;
  return {
    ...first,
    takes: parts.flatMap(({ takes }) => takes),
    hasCircle: parts.some(({ hasCircle }) => hasCircle),
  };
}

/** `days` are in shooting order. */
export function setupsOf(days: readonly LoggedDay[]): SetupLog[] {
  return inNaturalOrder([...groupBy(days.flatMap(setupsOfDay), ({ key }) => key).values()].map(joined));
}

/** The keys of the setups that have a circle on any of these days. */
export function circledSetups(days: readonly LoggedDay[]): Set<string> {
  const keys = new Set<string>();
  for (const day of days) for (const { key, hasCircle } of setupsOfDay(day)) if (hasCircle) keys.add(key);
  return keys;
}

/** 14A and 14B are lettered setups of scene 14. */
export function sceneOf(slated: string): string {
  return slated.replace(/(\d)[a-z]{1,3}$/i, '$1');
}

/** "Scene 40" or "Scenes 2, 10, 14", from scenes as they were slated. Blank for none. */
export function scenesName(slated: readonly string[]): string {
  const scenes = new Map(slated.map(sceneOf).map((scene) => [scene.toLowerCase(), scene]));
  const sorted = [...scenes.values()]
    .map((scene) => ({ scene, order: naturalKey(scene) }))
    .sort((a, b) => compareText(a.order, b.order));
  const names = sorted.map(({ scene }) => scene).join(', ');
  return names && `${scenes.size > 1 ? 'Scenes' : 'Scene'} ${names}`;
}
