import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useBackKey } from './back-key';

/** Gives a panel or dialog the focus and the Escape key, and hands the focus back when it closes. */
export function useModal(frame: RefObject<View | null>, onDismiss: () => void): void {
  useBackKey(frame, onDismiss);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, [frame, opener]);
}
