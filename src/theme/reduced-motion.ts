import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the system asks for less motion. Every key reads this one subscription. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => set(reduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced));
  return false;
});
