import { AppState } from 'react-native';

/** Calls back when the app leaves or returns to the foreground. Returns the way to stop. */
export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
