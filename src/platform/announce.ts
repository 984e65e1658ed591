import { AccessibilityInfo } from 'react-native';

/** Says something to a screen reader that is not on screen in those words. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
