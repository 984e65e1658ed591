import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'android_disableSound'> {
  onPress?: () => void;
}

/** A browser waits 50 ms before it shows a press; a phone does not wait. */
const INSTANT_PRESS = Platform.OS === 'web' ? { delayPressIn: 0 } : {};

/** What every control is built on. It has no look of its own, and makes no sound. */
export function Touchable(props: TouchableProps): ReactElement {
  // Without a handler VoiceOver fakes a touch, which could be taken for a stray one.
  const voiceOver = Platform.OS === 'ios' && !props.disabled && { onAccessibilityTap: props.onPress };
  return <Pressable {...INSTANT_PRESS} {...voiceOver} {...props} android_disableSound />;
}
