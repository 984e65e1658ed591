import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** While a form `holds` text that leaving would lose, the browser's Back button acts as Escape does, and so asks. */
export function useHeldBrowserBack(holds: () => boolean): void {
  const inFront = useIsFocused();
  const here = useRef<[state: unknown, url: string]>(undefined);
  const onPop = useEffectEvent((event: PopStateEvent) => {
    if (!inFront || !here.current || !holds()) return;
    // The browser has gone back already. The router must not hear of it, and the address is put back.
    event.stopImmediatePropagation();
    history.pushState(here.current[0], '', here.current[1]);
    document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape', cancelable: true }));
  });
  useEffect(() => {
    const listener = (event: PopStateEvent): void => onPop(event);
    // The address is read at each keystroke, as the router sets it only after a screen has opened.
    const noteAddress = (): unknown => (here.current = [history.state, location.href]);
    const listening = new AbortController();
    addEventListener('input', noteAddress, { capture: true, signal: listening.signal });
    addEventListener('popstate', listener, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, []);
}
