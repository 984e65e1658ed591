import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { motion } from '@/theme/metrics';

import type { RisingProps, SinkingProps } from './motion';

export function Sinking({ depth, style, ...view }: SinkingProps): ReactElement {
  return (
    <View {...view} style={[style, depth > 0 && styles.sinking, { transform: [{ translateY: depth }] }]} />
  );
}

export function Rising({ still, style, ...view }: RisingProps): ReactElement {
  return <View {...view} style={[style, !still && styles.rising]} />;
}

const styles = StyleSheet.create({
  sinking: { transitionProperty: 'transform', transitionDuration: `${motion.keyMs}ms` } as ViewStyle,
  rising: {
    animationKeyframes: { from: { transform: `translateY(${motion.panelRise}px)` } },
    animationDuration: `${motion.panelMs}ms`,
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
});
