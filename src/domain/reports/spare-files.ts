// A spare file is one that a camera's count says is on the card, but that has no take: it was skipped,
// or its take was deleted.
import { cardLogKey } from '../cards/card-log';
import type { CardFile } from '../cards/counters';
import { groupBy } from '../records/change';
import type { Clip } from '../records/schemas';
import { cardFileOf } from '../slate/logging';
import { filedClips } from './cards-used';
import type { LoggedDay } from './setup-logs';

/** `count` files in a row, from `first`. */
export interface SpareRun {
  dayId: string;
  camera: string;
  first: CardFile;
  count: number;
}

/** A place that a camera's count is known to have reached. */
interface Mark {
  dayId: string;
  camera: string;
  file: CardFile;
  kind: 'take' | 'removed' | 'skipped' | 'counter';
}

// A longer jump is a count that started afresh, as from 9999 to 0001, and no files lie in it.
const LONGEST_RUN = 999;

function marksOf(logged: LoggedDay): Mark[] {
  const { id: dayId, counters, spareFiles: known } = logged.day;
  const ofClips = (clips: readonly Clip[], kind: Mark['kind']): Mark[] =>
    clips.flatMap((clip) => {
      const file = cardFileOf(clip);
      return file ? { dayId, camera: clip.camera, file, kind } : [];
    });
  return [
    ...ofClips(filedClips(logged), 'take'),
    ...ofClips(logged.removed, 'removed'),
    ...known.map((file): Mark => ({
      dayId,
      camera: file.camera,
      file,
      kind: file.atEnd ? 'skipped' : 'removed',
    })),
    ...counters
      .filter(({ standing }) => standing === 'checked')
      .map((file): Mark => ({ dayId, camera: file.camera, file, kind: 'counter' })),
  ];
}

/** `marks` are of one card and prefix, in shooting order. A gap belongs to the day that first counted past it. */
function gapsBetween(marks: readonly Mark[]): SpareRun[] {
  const removed = new Set(marks.filter(({ kind }) => kind === 'removed').map(({ file }) => file.number));
  const reached = marks
    .filter(({ kind }) => kind === 'take' || kind === 'counter')
    .sort((a, b) => a.file.number - b.file.number);
  let next = reached[0]?.file.number ?? 0;
  while (removed.has(next - 1)) next--;

  const runs: SpareRun[] = [];
  for (const { dayId, camera, file, kind } of reached) {
    const count = file.number - next;
    if (count > 0 && count <= LONGEST_RUN)
      runs.push({ dayId, camera, first: { ...file, number: next }, count });
    next = Math.max(next, file.number + (kind === 'take' ? 1 : 0));
  }
  const skipped = new Map(
    marks.flatMap((mark) => (mark.kind === 'skipped' ? [[mark.file.number, mark]] : [])),
  );
  const tail = skipped.get(next);
  let count = 0;
  while (skipped.has(next + count)) count++;
  return tail ? [...runs, { dayId: tail.dayId, camera: tail.camera, first: tail.file, count }] : runs;
}

/** By day. `days` is the whole project, since a card and its gaps run on from one day to the next. */
export function spareFiles(days: readonly LoggedDay[]): Map<string, SpareRun[]> {
  const counts = groupBy(days.flatMap(marksOf), ({ camera, file }) => cardLogKey(camera, file));
  return groupBy([...counts.values()].flatMap(gapsBetween), ({ dayId }) => dayId);
}
