import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { Take } from '@/domain/slate/takes';
import { removeTake } from '@/screens/take/take-editor';
import { space } from '@/theme/metrics';

const DELETES_AT = 96;
const CLICK_AFTER_SWIPE_MS = 200;

/** Swipe to delete, as one gesture for the whole list, so that a new row has nothing to set up. */
export class Swipe {
  readonly gesture: PanGesture;
  private touched?: { take: Take; slide: (offset: number) => void };
  private active = false;
  private endedAt = -Infinity;

  constructor() {
    // A function written here would be compiled as a worklet, which has no `this`.
    this.gesture = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(-space.l)
      .failOffsetY([-space.m, space.m])
      .onUpdate(this.move.bind(this))
      .onEnd(this.end.bind(this))
      .onFinalize(this.release.bind(this));
  }

  /** A row calls this as a finger lands on it. */
  touch(take: Take, slide: (offset: number) => void): void {
    if (!this.active) this.touched = { take, slide };
  }

  /** A browser follows a mouse swipe with a click, which is no tap. */
  unlessSwiped(action: () => void): void {
    if (this.active || performance.now() - this.endedAt < CLICK_AFTER_SWIPE_MS) return;
    this.release();
    action();
  }

  /** Lets go of the row, so that a swipe that starts anywhere else deletes nothing. */
  release(): void {
    this.touched?.slide(0);
    this.touched = undefined;
    this.active = false;
  }

  private move({ translationX }: { translationX: number }): void {
    this.active = true;
    this.touched?.slide(Math.min(translationX, 0));
  }

  private end({ translationX }: { translationX: number }, finished: boolean): void {
    this.endedAt = performance.now();
    if (this.touched && finished && translationX <= -DELETES_AT) removeTake(this.touched.take);
  }
}

export function useSwipe(): Swipe {
  return useState(() => new Swipe())[0];
}
