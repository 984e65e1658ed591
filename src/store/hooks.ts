import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Slate } from '@/domain/slate/slate';

import { logbook } from './launch';
import { daysOf } from './library';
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

/** Runs `select` once for each version of the library, so that it may build a new object. */
function oncePerLibrary<T>(select: () => T): (state: LogbookState) => T {
  let last: { logs: LogbookState['logs']; value: T } | undefined;
  return ({ logs }) => {
    // Every change and every load gives a new map of logs.
    if (last?.logs !== logs) last = { logs, value: select() };
    return last.value;
  };
}

/** A day's slate as it changes. Undefined until the day is loaded. */
export function useSlate(dayId: string): Slate | undefined {
  const [book] = useState(logbook);
  const read = useMemo(() => oncePerLibrary(() => book.slateOf(dayId)), [book, dayId]);
  return useStore(book.store, read);
}

/** Loads a day, if one is given, and then the rest of its project. True once all of it is in. A failure is thrown. */
export function useLoadedProject(projectId: string | undefined, firstDayId?: string): boolean {
  const [failure, setFailure] = useState<Error>();
  const loaded = useLogbook(({ days, logs }) =>
    daysOf(days, projectId ?? '').every(({ id }) => logs.has(id)),
  );
  useEffect(() => {
    if (loaded || projectId === undefined) return;
    const book = logbook();
    book
      .loadDays(firstDayId === undefined ? [] : [firstDayId])
      .then(() => book.loadProject(projectId))
      .catch(setFailure);
  }, [loaded, projectId, firstDayId]);
  if (failure) throw failure;
  return loaded;
}
