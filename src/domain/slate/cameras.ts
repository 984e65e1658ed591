import { withSpareFiles } from '../cards/card-log';
import { ownCounter, sameCamera, withCounter, type CardFile } from '../cards/counters';
import type { Change } from '../records/change';
import { LIMITS } from '../records/fields';
import { compareDays } from '../records/order';
import type { Day, FileCount, SpareFile } from '../records/schemas';
import { clipsIn, EMPTY_LOG } from './day-log';
import { camerasOf, keepingFile, laterInUnit, proposeFile, withCameras, type Line } from './following';
import { lineOf, type Slate } from './slate';

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Undefined when the readout is full. */
export function nextFreeLetter(slate: Slate): string | undefined {
  if (slate.state.lines.length >= LIMITS.camerasOnSlate) return undefined;
  return [...LETTERS].find((letter) => !lineOf(slate, letter));
}

/** A camera that the day has counted before carries on from there. */
function proposing(day: Day, camera: string, model: FileCount | undefined): Day {
  const held = ownCounter(day, camera);
  return held && held.standing !== 'proposed'
    ? day
    : withCounter(day, camera, proposeFile(camera, model), 'proposed');
}

export function withCamera({ day, state: { lines } }: Slate, camera: string): Day {
  const model = (lines.find((line) => line.file.checked) ?? lines[0])?.file;
  return proposing(withCameras(day, [...camerasOf(lines), { name: camera, rolling: true }]), camera, model);
}

/** Its takes and its counter stay. */
export function withoutCamera({ day, state }: Slate, line: Line): Day {
  return withCameras(day, camerasOf(state.lines.filter((other) => other !== line)));
}

export function withRolling({ day, state }: Slate, line: Line, rolling: boolean): Day {
  return withCameras(
    day,
    camerasOf(state.lines.map((other) => (other === line ? { ...line, rolling } : other))),
  );
}

/** Why `camera` cannot be given this name, if it cannot. */
export function renameFault(slate: Slate, camera: string, name: string): string | undefined {
  if (sameCamera(camera, name)) return undefined;
  if (lineOf(slate, name)) return `There is already a camera ${name}`;
  const hasTakes = slate.takes.some(({ clips }) => clips.some((clip) => sameCamera(clip.camera, name)));
  return hasTakes ? `Another camera ${name} has takes on this day` : undefined;
}

/** The days added in advance that carry on from this one, with the camera under its new name. */
function renamedAhead({ day, days }: Slate, camera: string, name: string): Day[] {
  const later = laterInUnit(day, days);
  const end = later.findIndex((other) => !other.followsCameras || hasChecked(other, camera));
  return (end < 0 ? later : later.slice(0, end))
    .filter(({ cameras }) => cameras.length === 1 && cameras.every((own) => sameCamera(own.name, camera)))
    .map((other) => ({ ...other, cameras: other.cameras.map((own) => ({ ...own, name })) }));
}

export function hasChecked(day: Day, camera: string): boolean {
  return ownCounter(day, camera)?.standing === 'checked';
}

/** The same camera under another name: it keeps a checked counter, and this day's clips go with it. */
export function renameChange(slate: Slate, line: Line, name: string): Change {
  const { day, days, state, logs } = slate;
  // An earlier day's counter under the old name falls behind from here on, so no later day may trust it.
  const isBehind = days.some((other) => compareDays(other, day) < 0 && hasChecked(other, line.camera));
  const left = withCounter(day, line.camera, line.file, isBehind ? 'unchecked' : 'proposed');
  const cameras = camerasOf(state.lines.map((other) => (other === line ? { ...line, camera: name } : other)));
  const renamed = withCameras(left, cameras);
  const clips = clipsIn(logs.get(day.id) ?? EMPTY_LOG).filter((clip) => sameCamera(clip.camera, line.camera));
  return {
    days: [
      line.file.checked ? keepingFile(renamed, name, line.file) : proposing(renamed, name, line.file),
      ...renamedAhead(slate, line.camera, name),
    ],
    clips: clips.map((clip) => ({ ...clip, camera: name })),
  };
}

/** A card number that the camera has on no day of the project. */
export function unusedCard({ days }: Slate, camera: string, file: CardFile): number {
  const counters = days.flatMap((day) => ownCounter(day, camera) ?? []);
  const highest = counters.reduce(
    (most, { card, standing }) => (standing === 'proposed' ? most : Math.max(most, card)),
    file.card,
  );
  return Math.min(highest + 1, LIMITS.number);
}

// A longer run is a count that was set afresh, and no files lie in it.
const MOST_SKIPPED = 99;

/** The files between the card's last take and its counter. */
function skippedAtEnd({ index }: Slate, { camera, file }: Line): SpareFile[] {
  const { checked, ...counter } = file;
  const last = index
    .clipsOnCard(camera, file)
    .filter((clip) => clip.filePrefix === file.prefix)
    .reduce((most, clip) => Math.max(most, clip.fileNumber ?? most), -Infinity);
  const length = checked && file.number - last - 1 <= MOST_SKIPPED ? file.number - last - 1 : 0;
  return Array.from({ length }, (_, at) => ({ ...counter, camera, number: last + 1 + at, atEnd: true }));
}

/** The counter leaves the old card, so the day keeps what only that counter knew. */
export function withNewCard(slate: Slate, line: Line, first: FileCount): Day {
  const day = withSpareFiles(slate.day, skippedAtEnd(slate, line));
  const card = unusedCard(slate, line.camera, line.file);
  return withCounter(day, line.camera, { ...first, card });
}
