import type { Viewer } from '@/domain/viewer';

export interface Store {
  /** As it stands in a sentence. */
  name: string;
  /** As it stands on a button. */
  title: string;
  url: string;
}

export function storesOf(viewer: Viewer): Record<'ios' | 'android', Store> {
  return {
    ios: { name: 'the App Store', title: 'App Store', url: viewer.appStoreUrl },
    android: { name: 'Google Play', title: 'Google Play', url: viewer.playStoreUrl },
  };
}

export const STORE_FAULTS = {
  offline: 'No connection, so the store page can’t load',
  unreachable: 'The store can’t be reached. This network may have no internet.',
  'timed-out': 'The store didn’t answer. This network may have no internet.',
  'not-found': 'The store page wasn’t found',
  'store-down': 'The store isn’t working right now',
  'no-browser': 'No browser could open the store page',
} as const;
