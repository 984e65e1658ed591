import { useEffect, useState } from 'react';

import { onForegroundChange } from '@/platform/foreground';

const TICK_MS = 60_000;

/** The time to the minute, and afresh when the app comes back, for what changes overnight. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const stop = onForegroundChange(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, []);
  return now;
}
