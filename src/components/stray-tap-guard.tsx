import { usePathname } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { isStray, noteLift, noteTouch, useViewChange } from './stray-taps';

/** Takes a stray touch for itself, before any control can. A screen reader's presses are not touches. */
export function StrayTapGuard({ children }: { children: ReactNode }): ReactElement {
  useViewChange(usePathname());
  const swallowing = useRef(false);

  const swallows = ({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): boolean => {
    const touch = { x: pageX, y: pageY, at: timestamp };
    swallowing.current = isStray(touch);
    if (!swallowing.current) noteTouch(touch);
    return swallowing.current;
  };
  const lift = ({ nativeEvent }: GestureResponderEvent): void => {
    if (!swallowing.current) noteLift(nativeEvent.timestamp);
  };

  return (
    <View onStartShouldSetResponderCapture={swallows} onTouchEnd={lift} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
