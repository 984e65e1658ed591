import { cardKey } from '../cards/counters';
import { reelOf } from '../cards/reels';
import { groupBy } from '../records/change';
import { compareNaturally } from '../records/order';
import type { Clip } from '../records/schemas';
import type { LoggedDay } from './setup-logs';

export interface UsedCard {
  key: string;
  camera: string;
  /** Its reel, or else its number. */
  name: string;
  clips: readonly Clip[];
}

export function cardName({ fileLabel, card }: Clip): string {
  return reelOf(fileLabel) ?? String(card);
}

export function cardTitle({ camera, name }: UsedCard): string {
  return camera ? `Camera ${camera}, card ${name}` : `Card ${name}`;
}

/** The clips that have a file, in the order of logging. */
export function filedClips({ takes }: LoggedDay): Clip[] {
  return [...takes].reverse().flatMap(({ clips }) => clips.filter(({ fileLabel }) => fileLabel !== ''));
}

/** By camera, and for each camera in the order that it used them. */
export function cardsUsed(days: readonly LoggedDay[]): UsedCard[] {
  return [...groupBy(days.flatMap(filedClips), cardKey)]
    .map(([key, clips]) => ({ key, camera: clips[0]!.camera, name: cardName(clips[0]!), clips }))
    .sort((a, b) => compareNaturally(a.camera, b.camera));
}
