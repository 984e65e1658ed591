import type { Change } from '../records/change';
import { LIMITS } from '../records/fields';
import type { Clip, Counter, FileCount } from '../records/schemas';
import { onCamera, stepOnCard } from '../slate/logging';
import type { Slate } from '../slate/slate';
import { relabelled } from '../slate/take-edits';
import { cardKey, ownCounter, withCounter } from './counters';
import { countOf, formatLabel, stepFile } from './file-label';

export interface ShiftedClip {
  clip: Clip;
  from: FileCount;
}

/** The same correction, carried on to the clips and the counter that came after it. */
export interface Shift {
  by: number;
  /** Oldest first. */
  later: readonly ShiftedClip[];
  counter?: Counter;
}

/**
 * What can follow from correcting `original`'s file number to `corrected`. The first shift runs to
 * the end of the card. A second stops where the count already jumps by the same amount, as it
 * does when the counter was put right before the takes were.
 */
export function offerShifts(slate: Slate, original: Clip, corrected: FileCount | undefined): Shift[] {
  const was = countOf(original);
  if (!was || !corrected || corrected.prefix !== was.prefix || corrected.padding !== was.padding) return [];
  const by = corrected.number - was.number;
  const card = cardKey(original);

  const newer = slate.takes.flatMap(({ clips }) => clips).filter(({ place }) => place > original.place);
  const later = newer.reverse().flatMap((clip) => {
    const from = countOf(clip);
    return from?.prefix === was.prefix && cardKey(clip) === card ? [{ clip, from }] : [];
  });
  const own = ownCounter(slate.day, original.camera);
  const counter = own?.prefix === was.prefix && cardKey(onCamera(own.camera, own)) === card ? own : undefined;

  const numbers = [...later.map(({ from }) => from.number), ...(counter ? [counter.number] : [])];
  if (by === 0 || numbers.length === 0) return [];
  if (numbers.some((number) => number + by < 0 || number + by > LIMITS.number)) return [];

  const jump = numbers.findIndex((number, index) => number === (numbers[index - 1] ?? was.number) + 1 + by);
  return [{ by, later, counter }, ...(jump > 0 ? [{ by, later: later.slice(0, jump) }] : [])];
}

export function shiftChange(slate: Slate, { by, later, counter }: Shift): Change {
  return {
    clips: later.map(({ clip, from }) =>
      relabelled(slate.clip(clip.id) ?? clip, formatLabel(stepFile(from, by))),
    ),
    days: counter && [withCounter(slate.day, counter.camera, stepOnCard(counter, by))],
  };
}
