import { cameraKey } from '../cards/counters';
import { fileKey } from '../cards/file-label';
import type { Rating, Take } from '../records/schemas';
import { setupKey } from './setups';

export type Totals = Record<Rating, number>;

function cameraFileKey(camera: string, label: string): string {
  return `${cameraKey(camera)}\0${fileKey(label)}`;
}

function tally<K>(counts: Map<K, number>, key: K, by: number): void {
  const count = (counts.get(key) ?? 0) + by;
  if (count > 0) counts.set(key, count);
  else counts.delete(key);
}

/** Counts takes by a key, and within it by a number. */
class NestedTally {
  private readonly groups = new Map<string, Map<number, number>>();

  add(key: string, number: number, by: number): void {
    const group = this.groups.get(key) ?? new Map<number, number>();
    tally(group, number, by);
    if (group.size > 0) this.groups.set(key, group);
    else this.groups.delete(key);
  }

  count(key: string, number: number): number {
    return this.groups.get(key)?.get(number) ?? 0;
  }

  numbers(key: string): number[] {
    return [...(this.groups.get(key)?.keys() ?? [])];
  }
}

/** Totals and repeats among one day's takes, updated take by take so that a tap never scans the day. */
export class TakeIndex {
  readonly totals: Totals = { good: 0, bad: 0, circle: 0 };
  private readonly setups = new NestedTally();
  private readonly files = new NestedTally();
  private readonly cameras = new Map<string, number>();

  constructor(takes: readonly Take[]) {
    for (const take of takes) this.count(take, 1);
  }

  count(take: Take, by: 1 | -1): void {
    this.totals[take.rating] += by;
    this.setups.add(setupKey(take.scene, take.shot), take.takeNumber, by);
    if (take.fileLabel) this.files.add(cameraFileKey(take.camera, take.fileLabel), take.card, by);
    tally(this.cameras, cameraKey(take.camera), by);
  }

  get cameraCount(): number {
    return this.cameras.size;
  }

  hasCamera(camera: string): boolean {
    return this.cameras.has(cameraKey(camera));
  }

  isDuplicate(take: Take): boolean {
    return this.setups.count(setupKey(take.scene, take.shot), take.takeNumber) > 1;
  }

  sharesFile(take: Take): boolean {
    return this.files.count(cameraFileKey(take.camera, take.fileLabel), take.card) > 1;
  }

  /** 0 when the setup has no take. */
  highestTake(scene: string, shot: string): number {
    return this.setups.numbers(setupKey(scene, shot)).reduce((a, b) => Math.max(a, b), 0);
  }

  cardsWithLabel(camera: string, label: string): number[] {
    return this.files.numbers(cameraFileKey(camera, label));
  }
}
