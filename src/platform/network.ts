import { fetch } from 'expo/fetch';
import { getNetworkStateAsync } from 'expo-network';

// Leaves room to answer within five seconds of the tap.
const GIVE_UP_MS = 4500;

export type PageCheck = 'loads' | 'unreachable' | 'timed-out' | 'not-found' | 'store-down';

/** True only when the phone is sure. Any Wi-Fi counts as a connection, even a camera's. */
export async function isOffline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => undefined);
  return state?.isConnected === false;
}

/** Asks whether a page would load, since a browser never reports that it did not. */
export async function checkPage(url: string, cancel: AbortSignal): Promise<PageCheck> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, GIVE_UP_MS);
  cancel.addEventListener('abort', abort);
  try {
    // A store may redirect a phone to its own app's scheme, which fetch cannot follow.
    const { status } = await fetch(url, {
      method: 'HEAD',
      credentials: 'omit',
      redirect: 'manual',
      signal: request.signal,
    });
    if (status === 404 || status === 410) return 'not-found';
    // Stores answer robots with 403, 405 or 429, and browsers with the page.
    return status >= 500 ? 'store-down' : 'loads';
  } catch {
    return request.signal.aborted ? 'timed-out' : 'unreachable';
  } finally {
    clearTimeout(timer);
    cancel.removeEventListener('abort', abort);
  }
}
