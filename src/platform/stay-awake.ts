import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { onForegroundChange } from './foreground';

const TAG = 'slate';

/** Keeps the screen on while it is mounted. A system that refuses, as in low-power mode, is left to. */
export function StayAwake(): null {
  useEffect(() => {
    const keepAwake = (): void => void activateKeepAwakeAsync(TAG).catch(() => {});
    keepAwake();
    // A browser drops the lock whenever its tab is hidden.
    const stop = onForegroundChange((inForeground) => inForeground && keepAwake());
    return () => {
      stop();
      deactivateKeepAwake(TAG).catch(() => {});
    };
  }, []);
  return null;
}
