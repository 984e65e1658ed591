import { useWindowDimensions } from 'react-native';

/** What the app must multiply its type by. A phone scales text by itself. */
export const MANUAL_TEXT_SCALE: number = 1;

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
