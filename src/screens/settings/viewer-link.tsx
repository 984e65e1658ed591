import type { ReactElement } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { viewerApp } from '@/platform/app-info';
import { usePalette } from '@/theme/theme';

import { useViewerLink } from './use-viewer-link';
import { storesOf } from './viewer-words';

export function ViewerLink(): ReactElement {
  const palette = usePalette();
  const viewer = viewerApp();
  const store = storesOf(viewer)[Platform.OS === 'ios' ? 'ios' : 'android'];
  const { presence, checking, follow } = useViewerLink(viewer, store);
  const installed = presence === 'installed';
  const title = presence === undefined ? viewer.name : `${installed ? 'Open' : 'Get'} ${viewer.name}`;
  const detail = installed ? 'Installed' : `From ${store.name}`;
  return (
    <Card>
      <Row
        testID="viewer-link"
        title={title}
        detail={checking ? `Checking ${store.name}…` : presence && detail}
        aria-busy={checking}
        end={
          checking ? (
            <ActivityIndicator color={palette.action} />
          ) : (
            <Icon name={installed ? 'open-in-app' : 'download'} />
          )
        }
        onPress={follow}
      />
    </Card>
  );
}
