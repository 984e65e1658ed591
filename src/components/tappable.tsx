import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { space, TARGET } from '@/theme/metrics';
import { themed } from '@/theme/theme';

/** A browser waits 50 ms before it shows a press; a phone does not wait. */
export const INSTANT_PRESS = Platform.OS === 'web' ? { delayPressIn: 0 } : {};

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A flat button: large enough for a thumb, and shaded while it is held. */
export function Tappable({ style, pressedStyle, ...props }: TappableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...INSTANT_PRESS}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && (pressedStyle ?? styles.pressed)]}
    />
  );
}

const useStyles = themed((palette) => ({
  target: { minHeight: TARGET, minWidth: TARGET },
  // A tint and a rim, since a darker shade would take the text under 7:1.
  pressed: { backgroundColor: palette.pressed, boxShadow: `inset 0 0 ${space.m}px ${palette.pressedRim}` },
}));
