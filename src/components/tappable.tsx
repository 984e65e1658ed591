import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { TARGET } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Touchable, type TouchableProps } from './touchable';

export interface TappableProps extends Omit<TouchableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A flat button: large enough for a thumb, and shaded while it is held. */
export function Tappable({ style, pressedStyle, ...props }: TappableProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && (pressedStyle ?? styles.pressed)]}
    />
  );
}

const useStyles = themed((palette) => ({
  target: { minHeight: TARGET, minWidth: TARGET },
  // A tint and a rim, since a darker shade would take the text under 7:1.
  pressed: {
    backgroundColor: palette.pressed,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: palette.pressedRim,
  },
}));
