import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

/** Answers Escape for as long as there is an `onBack`, and the frame is in front. */
export function useBackKey(frame: RefObject<View | null>, onBack: (() => void) | undefined): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.key !== 'Escape' || event.repeat || event.isComposing || event.defaultPrevented) return;
    const element = frame.current as unknown as HTMLElement;
    // It may be under a dialog, or under the review of a file that was dropped on the window.
    if (!onBack || element.closest('[inert], [aria-hidden=true]')) return;
    // One press closes one thing, not also what that uncovers.
    event.preventDefault();
    onBack();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Text inputs stop key events from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
