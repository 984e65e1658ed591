import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { dismissToast, showToast } from '@/components/toast';
import { viewerUrl } from '@/domain/viewer';
import { announce } from '@/platform/announce';
import { viewerApp } from '@/platform/app-info';
import { openInNewTab, whenStillInFront } from '@/platform/browser-links';

import { STORE_FAULTS, storesOf, type Store } from './viewer-words';

function fail(message: string, retry: () => void): void {
  showToast({ isError: true, message, actions: [{ name: 'Retry', run: retry }] });
}

/** False when the browser blocked it. */
function open(name: string, url: string, retry: () => void): boolean {
  dismissToast();
  const opened = openInNewTab(url);
  if (opened) announce(`Opening ${name}`);
  else fail('The browser blocked the new tab. Allow pop-ups, then retry.', retry);
  return opened;
}

function openStore(store: Store): void {
  const retry = (): void => openStore(store);
  if (navigator.onLine) open(store.name, store.url, retry);
  else fail(STORE_FAULTS.offline, retry);
}

/** A browser cannot tell what is installed, so it offers every way. */
export function ViewerLink(): ReactElement {
  const viewer = viewerApp();
  const stores = Object.values(storesOf(viewer));
  const stopWatching = useRef<() => void>(undefined);
  useFocusEffect(useCallback(() => () => stopWatching.current?.(), []));

  function openViewer(): void {
    stopWatching.current?.();
    if (!open(viewer.name, viewerUrl(viewer), openViewer)) return;
    stopWatching.current = whenStillInFront(() =>
      showToast({
        isError: true,
        message: `${viewer.name} didn’t open`,
        detail: 'If it isn’t installed, get it from a store.',
        actions: stores.map((store) => ({ name: store.title, run: () => openStore(store) })),
      }),
    );
  }

  return (
    <Card>
      <Row
        testID="viewer-link"
        title={`Open ${viewer.name}`}
        detail="If it is installed"
        end={<Icon name="open-in-app" />}
        onPress={openViewer}
      />
      {stores.map((store) => (
        <Row
          key={store.name}
          title={`Get ${viewer.name}`}
          detail={`From ${store.name}`}
          end={<Icon name="download" />}
          onPress={() => {
            stopWatching.current?.();
            openStore(store);
          }}
        />
      ))}
    </Card>
  );
}
