import type { PressableProps } from 'react-native';

/** Props for a key that acts as the finger lifts from it, which is what a phone's press does. */
export function liftPress(onPress: () => void): Pick<PressableProps, 'onTouchEnd'> & { onPress: () => void } {
  return { onPress };
}
