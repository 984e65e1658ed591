import { compareDays, compareText, last } from '../records/order';
import type { Counter, Day, FileCount } from '../records/schemas';

/** What the slate shows for its camera. A proposal is unchecked until a take or an edit. */
export interface LiveCounter extends FileCount {
  card: number;
  checked: boolean;
}

export function cameraKey(camera: string): string {
  return camera.toLowerCase();
}

export function sameCamera(a: string, b: string): boolean {
  return cameraKey(a) === cameraKey(b);
}

export function ownCounter(day: Pick<Day, 'counters'>, camera: string): Counter | undefined {
  return day.counters.find((counter) => sameCamera(counter.camera, camera));
}

export function withoutCounter(counters: readonly Counter[], camera: string): Counter[] {
  return counters.filter((counter) => !sameCamera(counter.camera, camera));
}

export function sortCounters(counters: Iterable<Counter>): Counter[] {
  return [...counters].sort((a, b) => compareText(cameraKey(a.camera), cameraKey(b.camera)));
}

export function withCounter(counters: readonly Counter[], counter: Counter): Counter[] {
  return sortCounters([...withoutCounter(counters, counter.camera), counter]);
}

/** The counter used last in the project, of one camera or of any. */
export function latestCounter(days: readonly Day[], camera?: string): Counter | undefined {
  const uses = days.flatMap((day) =>
    day.counters
      .filter((counter) => camera === undefined || sameCamera(counter.camera, camera))
      .map((counter) => ({ day, counter })),
  );
  return last(uses, (a, b) => compareText(a.counter.usedAt, b.counter.usedAt) || compareDays(a.day, b.day))
    ?.counter;
}

/** A camera's counter on a day: its own, or else the one that it follows from the project. */
export function findCounter(day: Day, days: readonly Day[], camera: string): Counter | undefined {
  return (
    ownCounter(day, camera) ??
    latestCounter(
      days.filter((other) => other.id !== day.id),
      camera,
    )
  );
}

export function liveCounter(day: Day, days: readonly Day[]): LiveCounter {
  const counter = findCounter(day, days, day.camera);
  return counter
    ? {
        prefix: counter.prefix,
        number: counter.number,
        padding: counter.padding,
        card: counter.card,
        checked: true,
      }
    : {
        prefix: day.filePrefix,
        number: day.fileNextNumber,
        padding: day.filePadding,
        card: 1,
        checked: false,
      };
}

export function dayFile(count: FileCount): Pick<Day, 'filePrefix' | 'fileNextNumber' | 'filePadding'> {
  return { filePrefix: count.prefix, fileNextNumber: count.number, filePadding: count.padding };
}

/** The day with its next-file fields brought up to the counter that its slate shows. */
export function showingLiveCounter(day: Day, days: readonly Day[]): Day {
  return { ...day, ...dayFile(liveCounter(day, days)) };
}
