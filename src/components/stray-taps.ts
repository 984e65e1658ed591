// The second half of a double tap must not act on whatever the first half put under the thumb.
// StrayTapGuard reports touches here, and whatever opens or closes reports that it did.
import { useLayoutEffect } from 'react';

const WITHIN_MS = 500;
const WITHIN_POINTS = 44;

export interface Touch {
  x: number;
  y: number;
  /** The event's own time in milliseconds, so that a busy app does not stretch the gap. */
  at: number;
}

let last: (Touch & { changedView: boolean }) | undefined;

/** Whether this closely follows a touch that opened or closed something. */
export function isStray({ x, y, at }: Touch): boolean {
  if (!last?.changedView) return false;
  return at - last.at <= WITHIN_MS && Math.hypot(x - last.x, y - last.y) <= WITHIN_POINTS;
}

/** A touch that counts. Whatever opens or closes from now on is put down to it. */
export function noteTouch(touch: Touch | undefined): void {
  last = touch && { ...touch, changedView: false };
}

/** The gap runs from when the finger lifts. */
export function noteLift(at: number): void {
  if (last) last.at = at;
}

export function noteViewChange(): void {
  if (last) last.changedView = true;
}

/** Reports that a screen, panel or dialog appears, shows something else, or goes. */
export function useViewChange(shown?: string): void {
  useLayoutEffect(() => {
    noteViewChange();
    return noteViewChange;
  }, [shown]);
}
