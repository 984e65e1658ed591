import Constants from 'expo-constants';

import type { Viewer } from '@/domain/viewer';

export function appVersion(): string {
  return Constants.expoConfig?.version ?? '';
}

/** Checked when the app was built. */
export function viewerApp(): Viewer {
  return Constants.expoConfig?.extra?.viewer as Viewer;
}
