// Links that leave the app, for browsers only.

const HAND_OFF_MS = 1500;
// A phone suspends the page while another app is in front, and its timers fire only on the way back.
const SUSPENDED_MS = 5000;

/** Opens a link beside the app, and is false when pop-ups are blocked. */
export function openInNewTab(url: string): boolean {
  // With `noopener` a blocked tab could not be told from an open one, so the tie is cut by hand.
  const tab = window.open(url, '_blank');
  if (tab) tab.opener = null;
  return tab !== null;
}

/**
 * A browser never says whether another app took a link, but the page is no longer in front if one did.
 * Returns the way to stop watching.
 */
export function whenStillInFront(listener: () => void): () => void {
  const since = Date.now();
  const timer = setTimeout(() => {
    if (document.hasFocus() && !document.hidden && Date.now() - since < SUSPENDED_MS) listener();
  }, HAND_OFF_MS);
  return () => clearTimeout(timer);
}
