import { byId, type Change } from '../records/change';
import { ownCounter, sameCamera, withCounter } from './counters';
import { LIMITS } from '../records/fields';
import { countOf, formatLabel, stepFile } from './file-label';
import type { Counter, FileCount, Take } from '../records/schemas';
import { revertDay, reviseDay, slateStamp, type Slate } from '../slate/slate';
import { editTake } from '../records/take-edits';

export interface ShiftedTake {
  take: Take;
  from: FileCount;
}

/** The same correction, carried on to the takes and the counter that came after it. */
export interface Shift {
  by: number;
  /** Oldest first. */
  later: readonly ShiftedTake[];
  counter?: Counter;
}

/**
 * What can follow from correcting `original`'s file number to `corrected`. The first shift runs to
 * the end of the card. A second stops where the count already jumps by the same amount, as it
 * does when the counter was put right before the takes were.
 */
export function offerShifts(slate: Slate, original: Take, corrected: FileCount | undefined): Shift[] {
  const was = countOf(original);
  if (!was || !corrected || corrected.prefix !== was.prefix || corrected.padding !== was.padding) return [];
  const by = corrected.number - was.number;
  const onCard = (camera: string, card: number, prefix: string): boolean =>
    sameCamera(camera, original.camera) && card === original.card && prefix === was.prefix;

  const newer = slate.takes.slice(
    0,
    Math.max(
      slate.takes.findIndex(({ id }) => id === original.id),
      0,
    ),
  );
  const later = newer.reverse().flatMap((take) => {
    const from = countOf(take);
    return from && onCard(take.camera, take.card, from.prefix) ? [{ take, from }] : [];
  });
  const own = ownCounter(slate.day, original.camera);
  const counter = own && onCard(own.camera, own.card, own.prefix) ? own : undefined;

  const numbers = [...later.map(({ from }) => from.number), ...(counter ? [counter.number] : [])];
  if (by === 0 || numbers.length === 0) return [];
  if (numbers.some((number) => number + by < 0 || number + by > LIMITS.number)) return [];

  const jump = numbers.findIndex((number, index) => number === (numbers[index - 1] ?? was.number) + 1 + by);
  return [{ by, later, counter }, ...(jump > 0 ? [{ by, later: later.slice(0, jump) }] : [])];
}

export function applyShift(slate: Slate, { by, later, counter }: Shift, now: number): Change {
  const takes = later.map(({ take, from }) =>
    editTake(take, { fileLabel: formatLabel(stepFile(from, by)) }, now),
  );
  if (!counter) return { takes };
  const stamp = slateStamp(slate, now);
  const shifted = { ...counter, ...stepFile(counter, by), changedAt: stamp, openedBy: null };
  return { takes, days: [reviseDay(slate, { counters: withCounter(slate.day.counters, shifted) }, stamp)] };
}

/** Takes back a shift, and the correction to `original` that led to it. */
export function revertShift(slate: Slate, before: Slate, original: Take, shift: Shift, now: number): Change {
  const earlier = byId([original, ...shift.later.map(({ take }) => take)]);
  const takes = slate.takes.flatMap((take) => {
    const was = earlier.get(take.id);
    return was ? [editTake(take, { fileLabel: was.fileLabel }, now, was)] : [];
  });
  return { takes, days: [revertDay(slate, before.day, now)] };
}
