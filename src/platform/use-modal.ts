import { useIsFocused, useNavigation, useRoute } from 'expo-router';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { BackHandler, Keyboard, type View } from 'react-native';

import { swipeBackOptions } from './swipe-back';

/** While a panel or dialog is open, Android's back button closes it, and iOS's swipe cannot take its screen away. */
export function useModal(_frame: RefObject<View | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  // A file that is handed over opens its review above an open panel.
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [inFront]);

  const navigation = useNavigation();
  const swipes = swipeBackOptions(useRoute().name).gestureEnabled;
  useEffect(() => {
    if (!swipes) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, swipes]);

  useEffect(() => () => Keyboard.dismiss(), []);
}
