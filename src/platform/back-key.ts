import { useEffect, useEffectEvent, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Answers Android's back button for as long as there is an `onBack`. The latest to listen is asked first. */
export function useBackKey(_frame: RefObject<View | null>, onBack: (() => void) | undefined): void {
  const back = useEffectEvent(() => onBack?.());
  const listening = onBack !== undefined;
  useEffect(() => {
    if (!listening) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [listening]);
}
