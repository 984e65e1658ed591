import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { dismissToast, showToast } from '@/components/toast';
import { viewerUrl } from '@/domain/viewer';
import { announce } from '@/platform/announce';
import { viewerApp } from '@/platform/app-info';
import { openInNewTab } from '@/platform/new-tab';

import { STORE_FAULTS, storesOf, type Store } from './viewer-words';

function fail(message: string, retry: () => void): void {
  showToast({ isError: true, message, actions: [{ name: 'Retry', run: retry }] });
}

function open(name: string, url: string): void {
  dismissToast();
  if (openInNewTab(url)) announce(`Opening ${name}`);
  else fail('The browser blocked the new tab. Allow pop-ups, then retry.', () => open(name, url));
}

function openStore(store: Store): void {
  if (navigator.onLine) open(store.name, store.url);
  else fail(STORE_FAULTS.offline, () => openStore(store));
}

/** A browser cannot tell what is installed, so it offers every way. */
export function ViewerLink(): ReactElement {
  const viewer = viewerApp();
  return (
    <Card>
      <Row
        testID="viewer-link"
        title={`Open ${viewer.name}`}
        detail="If it is installed"
        end={<Icon name="open-in-app" />}
        onPress={() => open(viewer.name, viewerUrl(viewer))}
      />
      {Object.values(storesOf(viewer)).map((store) => (
        <Row
          key={store.name}
          title={`Get ${viewer.name}`}
          detail={`From ${store.name}`}
          end={<Icon name="download" />}
          onPress={() => openStore(store)}
        />
      ))}
    </Card>
  );
}
