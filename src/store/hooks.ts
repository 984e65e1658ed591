import { useIsFocused } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { logbook } from './launch';
import type { LogbookState } from './logbook';

export function useLogbook<T>(select: (state: LogbookState) => T): T {
  return useStore(logbook().store, select);
}

export function useIsUnsaved(id: string): boolean {
  return useLogbook((state) => state.unsaved.has(id));
}

const neverChanges = (): (() => void) => () => {};

/** The state for a list screen. It stands still while covered, so that a tap on the slate redraws only the slate. */
export function useLibrary(): LogbookState {
  const [{ store }] = useState(logbook);
  return useSyncExternalStore(useIsFocused() ? store.subscribe : neverChanges, store.getState);
}
