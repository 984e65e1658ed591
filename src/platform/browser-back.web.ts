import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

const forms = new Set<() => boolean>();
let typedAt: { state: unknown; url: string } | undefined;

// The router sets the address only after a screen has opened, so it is read at each keystroke.
addEventListener('input', () => (typedAt = { state: history.state, url: location.href }), true);

// Listeners on the window run in the order that they were added, so index.ts loads this before the router.
addEventListener('popstate', (event) => {
  if (!typedAt || ![...forms].some((holds) => holds())) return;
  // The browser has gone back already. The router must not hear of it, and the address is put back.
  event.stopImmediatePropagation();
  history.pushState(typedAt.state, '', typedAt.url);
  document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape', cancelable: true }));
});

/** While a form `holds` text that leaving would lose, the browser's Back button acts as Escape does, and so asks. */
export function useHeldBrowserBack(holds: () => boolean): void {
  const inFront = useIsFocused();
  const holdsInFront = useEffectEvent(() => inFront && holds());
  useEffect(() => {
    const form = (): boolean => holdsInFront();
    forms.add(form);
    return () => void forms.delete(form);
  }, []);
}
