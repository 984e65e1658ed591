import { canOpenURL, openURL } from 'expo-linking';
import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';

export type Presence = 'installed' | 'missing' | 'unknown';

export async function appPresence(appUrl: string): Promise<Presence> {
  try {
    return (await canOpenURL(appUrl)) ? 'installed' : 'missing';
  } catch {
    // iOS refuses to answer for a scheme that the build has not declared.
    return 'unknown';
  }
}

/** Hands a link to the system. False when nothing took it. */
export async function openLink(url: string): Promise<boolean> {
  try {
    await openURL(url);
    return true;
  } catch {
    return false;
  }
}

/** Tries the in-app browser, then the system's. On iOS it settles only when the browser closes. */
export async function openPage(url: string): Promise<boolean> {
  const result = await openBrowserAsync(url).catch(() => undefined);
  return (result !== undefined && result.type !== WebBrowserResultType.LOCKED) || openLink(url);
}
