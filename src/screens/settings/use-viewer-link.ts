import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { dismissToast, showToast, type ToastAction } from '@/components/toast';
import { viewerUrl, type Viewer } from '@/domain/viewer';
import { announce } from '@/platform/announce';
import { onForegroundChange } from '@/platform/foreground';
import { appPresence, openLink, openPage, type Presence } from '@/platform/links';
import { checkPage, isOffline } from '@/platform/network';

import { STORE_FAULTS, type Store } from './viewer-words';

type Step = (left: AbortSignal) => Promise<void>;

export interface ViewerLinkState {
  /** Undefined until the system has answered. */
  presence?: Presence;
  checking: boolean;
  follow: () => void;
}

export function useViewerLink(viewer: Viewer, store: Store): ViewerLinkState {
  const appUrl = viewerUrl(viewer);
  const [presence, setPresence] = useState<Presence>();
  const [checking, setChecking] = useState(false);
  const running = useRef<AbortController>(undefined);

  useFocusEffect(
    useCallback(() => {
      const look = (): void => void appPresence(appUrl).then(setPresence);
      look();
      const stopWatching = onForegroundChange((inForeground) => inForeground && look());
      return () => {
        stopWatching();
        running.current?.abort();
        running.current = undefined;
        setChecking(false);
      };
    }, [appUrl]),
  );

  /** One attempt at a time. Leaving Settings aborts it. */
  function attempt(step: Step): void {
    if (running.current) return;
    const controller = new AbortController();
    running.current = controller;
    dismissToast();
    void step(controller.signal).finally(() => {
      if (running.current === controller) running.current = undefined;
    });
  }

  function fail(left: AbortSignal, message: string, ...ways: [name: string, step: Step][]): void {
    const actions = ways.map(([name, step]): ToastAction => ({ name, run: () => attempt(step) }));
    if (!left.aborted) showToast({ isError: true, message, actions });
  }

  async function openStore(left: AbortSignal): Promise<void> {
    announce(`Opening ${store.name}`);
    if (!(await openPage(store.url))) fail(left, STORE_FAULTS['no-browser'], ['Retry', openStore]);
  }

  async function checkAndOpenStore(left: AbortSignal): Promise<void> {
    if (await isOffline()) return fail(left, STORE_FAULTS.offline, ['Retry', checkAndOpenStore]);
    if (left.aborted) return;
    setChecking(true);
    announce(`Checking ${store.name}`);
    const result = await checkPage(store.url, left);
    if (left.aborted) return;
    setChecking(false);
    if (result === 'loads') return openStore(left);
    fail(left, STORE_FAULTS[result], ['Retry', checkAndOpenStore], ['Open anyway', openStore]);
  }

  async function openViewerOrStore(left: AbortSignal): Promise<void> {
    const found = await appPresence(appUrl);
    if (left.aborted) return;
    setPresence(found);
    if (found !== 'missing' && (await openLink(appUrl))) return announce(`Opening ${viewer.name}`);
    if (found === 'installed')
      return fail(left, `${viewer.name} wouldn’t open`, ['Store page', checkAndOpenStore]);
    return checkAndOpenStore(left);
  }

  return { presence, checking, follow: () => attempt(openViewerOrStore) };
}
