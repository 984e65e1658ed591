import type { TouchEvent } from 'react';
import type { PressableProps } from 'react-native';

/** A browser's click comes a frame after the finger lifts, and not at all if the finger has rolled. */
export function liftPress(onPress: () => void): Pick<PressableProps, 'onTouchEnd'> & { onPress: () => void } {
  const onTouchEnd = (event: TouchEvent): void => {
    const { clientX, clientY } = event.changedTouches[0]!;
    const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
    // Stops the click, which would press again.
    if (event.cancelable) event.preventDefault();
    if (clientX >= left && clientX <= right && clientY >= top && clientY <= bottom) onPress();
  };
  return { onPress, onTouchEnd: onTouchEnd as unknown as PressableProps['onTouchEnd'] };
}
