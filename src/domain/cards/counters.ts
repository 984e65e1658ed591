import { compareText } from '../records/order';
import type { Clip, Counter, Day, FileCount } from '../records/schemas';
import { reelOf } from './reels';

/** A file's number, and the card that it is on. */
export interface CardFile extends FileCount {
  card: number;
}

export function cameraKey(camera: string): string {
  return camera.toLowerCase();
}

export function sameCamera(a: string, b: string): boolean {
  return cameraKey(a) === cameraKey(b);
}

/** Names one card of one camera. A label with a reel says by itself which card it is on. */
export function cardKey({ camera, card, fileLabel }: Pick<Clip, 'camera' | 'card' | 'fileLabel'>): string {
  return `${cameraKey(camera)}\0${reelOf(fileLabel)?.toLowerCase() ?? card}`;
}

export function ownCounter(day: Pick<Day, 'counters'>, camera: string): Counter | undefined {
  return day.counters.find((counter) => sameCamera(counter.camera, camera));
}

export function sortCounters(counters: Iterable<Counter>): Counter[] {
  return [...counters].sort((a, b) => compareText(cameraKey(a.camera), cameraKey(b.camera)));
}

/** The day with one camera's next file at `file`. The counter is stamped when the change is committed. */
export function withCounter<T extends Pick<Day, 'counters'>>(
  day: T,
  camera: string,
  { prefix, number, padding, card }: CardFile,
  standing: Counter['standing'] = 'checked',
): T {
  const held = ownCounter(day, camera);
  const counter = { camera, prefix, number, padding, card, standing };
  return { ...day, counters: sortCounters([...day.counters.filter((other) => other !== held), counter]) };
}
