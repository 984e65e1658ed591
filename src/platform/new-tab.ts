/** For browsers. Opens a link beside the app, and is false when pop-ups are blocked. */
export function openInNewTab(url: string): boolean {
  // With `noopener` a blocked tab could not be told from an open one, so the tie is cut by hand.
  const tab = window.open(url, '_blank');
  if (tab) tab.opener = null;
  return tab !== null;
}
