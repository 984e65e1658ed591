import { useIsFocused, useNavigation, useRoute } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';

import { useBackKey } from './back-key';
import { swipeBackOptions } from './swipe-back';

/** While a panel or dialog is open, Android's back button closes it, and iOS's swipe cannot take its screen away. */
export function useModal(frame: RefObject<View | null>, onDismiss: () => void): void {
  // A file that is handed over opens its review above an open panel.
  const inFront = useIsFocused();
  useBackKey(frame, inFront ? onDismiss : undefined);

  const navigation = useNavigation();
  const swipes = swipeBackOptions(useRoute().name).gestureEnabled;
  useEffect(() => {
    if (!swipes) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, swipes]);

  useEffect(() => () => Keyboard.dismiss(), []);
}
