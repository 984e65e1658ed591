import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { isStray, noteTouch, useViewChange, type Touch } from './stray-taps';

function touchAt({ clientX, clientY }: { clientX: number; clientY: number }, event: Event): Touch {
  return { x: clientX, y: clientY, at: event.timeStamp };
}

function swallow(event: Event): void {
  event.stopPropagation();
  if (event.cancelable) event.preventDefault();
}

/** A mouse counts its clicks, and a key press counts none. */
function isStrayClick(event: MouseEvent): boolean {
  const byTouch = 'pointerType' in event && event.pointerType === 'touch';
  return (event.detail > 1 || byTouch) && isStray(touchAt(event, event));
}

function guard(): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  const strayFingers = new Set<number>();

  // The touch may still scroll. It only never shows as a press, and never becomes a click.
  const onTouchStart = (event: TouchEvent): void => {
    const finger = event.changedTouches[0]!;
    strayFingers.delete(finger.identifier);
    if (!isStray(touchAt(finger, event))) return;
    strayFingers.add(finger.identifier);
    event.stopPropagation();
  };
  const onTouchEnd = (event: TouchEvent): void => {
    if (strayFingers.delete(event.changedTouches[0]!.identifier)) swallow(event);
  };
  const onMouseDown = (event: MouseEvent): void => {
    if (isStrayClick(event)) swallow(event);
  };
  // On a busy page the second touch can come before the first one's click, so its click is judged too.
  const onClick = (event: MouseEvent): void => {
    if (isStrayClick(event)) swallow(event);
    else if (event.isTrusted) noteTouch(event.detail > 0 ? touchAt(event, event) : undefined);
  };

  addEventListener('touchstart', onTouchStart, options);
  addEventListener('touchend', onTouchEnd, options);
  addEventListener('mousedown', onMouseDown, options);
  addEventListener('click', onClick, options);
  return () => listening.abort();
}

/** Stops a stray touch, or the second half of a double click, before any control sees it. */
export function StrayTapGuard({ children }: { children: ReactNode }): ReactNode {
  useViewChange(usePathname());
  useEffect(guard, []);
  return children;
}
