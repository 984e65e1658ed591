import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { motion, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

const DELETES_AT = 96;

interface SwipeToDeleteProps {
  swiping: boolean;
  onSwipingChange: (swiping: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({
  swiping,
  onSwipingChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetX(-space.l)
    .failOffsetY([-space.m, space.m])
    .onStart(() => scheduleOnRN(onSwipingChange, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, finished) => {
      const deletes = finished && translationX <= -DELETES_AT;
      // The list reuses this view for another take, so it must be back in place at once.
      offset.set(deletes ? 0 : withTiming(0, { duration: motion.panelMs }));
      if (deletes) scheduleOnRN(onDelete);
      scheduleOnRN(onSwipingChange, false);
    });
  return (
    <View>
      {swiping && (
        <View aria-hidden style={styles.under}>
          <Icon name="trash-can-outline" ink="destructive" />
          <Text kind="tag" ink="destructive">
            Delete
          </Text>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.over, sliding]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themed((palette) => ({
  under: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingRight: space.l,
    backgroundColor: palette.card,
  },
  over: { backgroundColor: palette.panel },
}));
