// Days are often added in advance. Until a day has its own setup, cameras or counter, from a take or
// set by hand, it follows: its slate shows that value as the nearest earlier day of its unit left it.
import { cameraKey, ownCounter, sameCamera, withCounter, type CardFile } from '../cards/counters';
import { FIRST_FILE } from '../cards/file-label';
import { proposeFirstFile } from '../cards/reels';
import { sameValue } from '../records/change';
import { compareDays, compareNaturally } from '../records/order';
import type { Camera, Counter, Day, FileCount } from '../records/schemas';
import type { Setup } from './setups';

export interface NextFile extends CardFile {
  /** False for a guess that nobody has confirmed. */
  checked: boolean;
}

/** One camera's line on the readout. */
export interface Line {
  camera: string;
  rolling: boolean;
  file: NextFile;
}

export interface Position extends Setup {
  takeNumber: number;
}

/** What a day's slate shows. */
export interface SlateState extends Position {
  lines: readonly Line[];
}

/** Where a run of days has left the slate, and every camera that it has used. */
interface Wrap {
  state?: SlateState;
  files: Map<string, NextFile>;
}

export function unitKey({ unit }: Pick<Day, 'unit'>): string {
  return (unit ?? '').toLowerCase();
}

export function laterInUnit(day: Day, days: readonly Day[]): Day[] {
  return days.filter((other) => compareDays(other, day) > 0 && unitKey(other) === unitKey(day));
}

export function proposeFile(camera: string, model: FileCount = FIRST_FILE): CardFile {
  return { ...proposeFirstFile(camera, model), card: 1 };
}

function nextFile({ prefix, number, padding, card }: CardFile, checked: boolean): NextFile {
  return { prefix, number, padding, card, checked };
}

function settledFile(counter: Counter | undefined): NextFile | undefined {
  return counter && counter.standing !== 'proposed'
    ? nextFile(counter, counter.standing === 'checked')
    : undefined;
}

export function camerasOf(lines: readonly Line[]): Camera[] {
  return lines.map(({ camera, rolling }) => ({ name: camera, rolling }));
}

/** The day's own camera joins the others, or else takes the place of the first. */
function followedCameras({ cameras }: Day, lines: readonly Line[]): Camera[] {
  const others = lines.filter((line) => !cameras.some(({ name }) => sameCamera(name, line.camera)));
  return [...cameras, ...camerasOf(others.length < lines.length ? others : others.slice(1))].slice(
    0,
    Math.max(cameras.length, lines.length),
  );
}

function resolve(day: Day, unit: Wrap, project: Wrap): SlateState {
  const followed = unit.state ?? project.state;
  const fileOf = (camera: string): NextFile => {
    const own = ownCounter(day, camera);
    const guess = project.files.get(cameraKey(camera)) ?? own ?? proposeFile(camera);
    return settledFile(own) ?? unit.files.get(cameraKey(camera)) ?? nextFile(guess, false);
  };
  const cameras = day.followsCameras && followed ? followedCameras(day, followed.lines) : day.cameras;
  // A camera that is alone has no switch, and so always rolls.
  const lines = cameras
    .map(({ name, rolling }) => ({
      camera: name,
      rolling: rolling || cameras.length === 1,
      file: fileOf(name),
    }))
    .sort((a, b) => compareNaturally(a.camera, b.camera));
  return day.followsSetup && followed
    ? { scene: followed.scene, shot: followed.shot, takeNumber: 1, lines }
    : { scene: day.currentScene, shot: day.currentShot, takeNumber: day.nextTakeNumber, lines };
}

function wrapUp(wrap: Wrap, day: Day, state: SlateState): void {
  wrap.state = state;
  for (const counter of day.counters) {
    const file = settledFile(counter);
    if (file) wrap.files.set(cameraKey(counter.camera), file);
  }
  for (const { camera, file } of state.lines) wrap.files.set(cameraKey(camera), file);
}

/** Goes through the days in shooting order. `visit` may put another version of a day in its place. */
function walk(days: readonly Day[], visit: (day: Day, show: (day: Day) => SlateState) => Day): void {
  const project: Wrap = { files: new Map() };
  const units = new Map<string, Wrap>();
  for (const each of [...days].sort(compareDays)) {
    const unit = units.get(unitKey(each)) ?? { files: new Map() };
    units.set(unitKey(each), unit);
    const day = visit(each, (version) => resolve(version, unit, project));
    const state = resolve(day, unit, project);
    wrapUp(unit, day, state);
    wrapUp(project, day, state);
  }
}

const walked = new WeakMap<readonly Day[], Map<string, SlateState>>();

/** What every day of one project shows, by the day's id. */
export function slateStates(days: readonly Day[]): ReadonlyMap<string, SlateState> {
  const known = walked.get(days);
  if (known) return known;
  const states = new Map<string, SlateState>();
  walk(days, (day, show) => {
    states.set(day.id, show(day));
    return day;
  });
  walked.set(days, states);
  return states;
}

const NO_WRAP: Wrap = { files: new Map() };

/** `days` is the whole project, with this day in it. A day that follows nothing never looks at it. */
export function stateOf(day: Day, days: readonly Day[]): SlateState {
  const follows =
    day.followsSetup ||
    day.followsCameras ||
    day.cameras.some(({ name }) => !settledFile(ownCounter(day, name)));
  return (follows ? slateStates(days).get(day.id) : undefined) ?? resolve(day, NO_WRAP, NO_WRAP);
}

export function atPosition(day: Day, { scene, shot, takeNumber }: Position): Day {
  return { ...day, currentScene: scene, currentShot: shot, nextTakeNumber: takeNumber, followsSetup: false };
}

export function withCameras(day: Day, cameras: readonly Camera[]): Day {
  const sorted = [...cameras].sort((a, b) => compareNaturally(a.name, b.name));
  return { ...day, cameras: sorted, followsCameras: false };
}

export function keepingFile(day: Day, camera: string, file: NextFile): Day {
  return withCounter(day, camera, file, file.checked ? 'checked' : 'unchecked');
}

/**
 * For when days come or go: those of `after` that would show something else, each with the values
 * that it showed among the days of its project in `before` made its own.
 */
export function holdSlates(before: readonly (readonly Day[])[], after: readonly Day[]): Day[] {
  const shown = new Map(before.flatMap((days) => [...slateStates(days)]));
  const held: Day[] = [];
  walk(after, (original, show) => {
    const was = shown.get(original.id);
    if (!was) return original;
    let day = original;
    const { scene, shot, lines } = show(day);
    if (scene !== was.scene || shot !== was.shot) day = atPosition(day, was);
    if (!sameValue(camerasOf(lines), camerasOf(was.lines))) day = withCameras(day, camerasOf(was.lines));
    for (const [index, { file }] of show(day).lines.entries()) {
      const line = was.lines[index];
      if (line && !sameValue(file, line.file)) day = keepingFile(day, line.camera, line.file);
    }
    if (day !== original) held.push(day);
    return day;
  });
  return held;
}
