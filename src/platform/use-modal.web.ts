import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Gives a panel or dialog the focus and the Escape key, and hands the focus back when it closes. */
export function useModal(frame: RefObject<View | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
    const onKey = (event: KeyboardEvent): void => {
      // It may be under a dialog, or under the review of a file that was dropped on the window.
      if (event.key === 'Escape' && !element.closest('[inert], [aria-hidden=true]')) dismiss();
    };
    // Text inputs stop key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => {
      document.removeEventListener('keydown', onKey, true);
      opener?.focus({ preventScroll: true });
    };
  }, [frame, opener]);
}
