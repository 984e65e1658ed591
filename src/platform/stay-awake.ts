import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { onForegroundChange } from './foreground';

const TAG = 'slate';

let requests = Promise.resolve();

/** In turn, since a browser cannot release a lock that it has yet to grant. A refusal, as in low-power mode, stands. */
function request(change: (tag: string) => Promise<void>): void {
  requests = requests.then(() => change(TAG)).catch(() => {});
}

/** Keeps the screen on while it is mounted. */
export function StayAwake(): null {
  useEffect(() => {
    request(activateKeepAwakeAsync);
    // A browser drops the lock with its tab hidden, and Android ignores a request for one that it thinks it holds.
    const stop = onForegroundChange((inForeground) =>
      request(inForeground ? activateKeepAwakeAsync : deactivateKeepAwake),
    );
    return () => {
      stop();
      request(deactivateKeepAwake);
    };
  }, []);
  return null;
}
