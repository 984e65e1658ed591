import { useEffect, useEffectEvent, type RefObject } from 'react';
import { BackHandler, Keyboard, type View } from 'react-native';

/** Gives a panel or dialog the system's way out, Android's back button, while it is open. */
export function useModal(_frame: RefObject<View | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => {
      back.remove();
      Keyboard.dismiss();
    };
  }, []);
}
