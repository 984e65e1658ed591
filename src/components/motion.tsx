// The two motions that run all day. Both run off the JavaScript thread, so input never waits for them.
import { useLayoutEffect, type ReactElement } from 'react';
import { Animated, Easing, useAnimatedValue, type ViewProps } from 'react-native';

import { motion } from '@/theme/metrics';

export interface SinkingProps extends ViewProps {
  depth: number;
}

/** Sinks to `depth`. It comes back at once, as the frame after a press belongs to what the press did. */
export function Sinking({ depth, style, ...view }: SinkingProps): ReactElement {
  const translateY = useAnimatedValue(depth);
  useLayoutEffect(() => {
    if (depth === 0) translateY.setValue(0);
    else
      Animated.timing(translateY, { toValue: depth, duration: motion.keyMs, useNativeDriver: true }).start();
  }, [depth, translateY]);
  return <Animated.View {...view} style={[style, { transform: [{ translateY }] }]} />;
}

export interface RisingProps extends ViewProps {
  still: boolean;
}

/** Rises into place as it appears. */
export function Rising({ still, style, ...view }: RisingProps): ReactElement {
  const translateY = useAnimatedValue(still ? 0 : motion.panelRise);
  useLayoutEffect(() => {
    const easing = Easing.out(Easing.quad);
    Animated.timing(translateY, {
      toValue: 0,
      duration: motion.panelMs,
      easing,
      useNativeDriver: true,
    }).start();
  }, [translateY]);
  return <Animated.View {...view} style={[style, { transform: [{ translateY }] }]} />;
}
