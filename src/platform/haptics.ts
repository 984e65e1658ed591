import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Rating } from '@/domain/records/schemas';

const IOS: Record<Rating, ImpactFeedbackStyle> = {
  good: ImpactFeedbackStyle.Light,
  bad: ImpactFeedbackStyle.Soft,
  circle: ImpactFeedbackStyle.Rigid,
};

// The system's key ticks. Android's impacts run the motor, which a microphone may hear.
const ANDROID: Record<Rating, AndroidHaptics> = {
  good: AndroidHaptics.Virtual_Key,
  bad: AndroidHaptics.Clock_Tick,
  circle: AndroidHaptics.Long_Press,
};

/** A browser has only the motor, so it stays still. A missed tick is no reason to interrupt a take. */
export function feelRating(rating: Rating): void {
  if (Platform.OS === 'ios') impactAsync(IOS[rating]).catch(() => {});
  if (Platform.OS === 'android') performAndroidHapticsAsync(ANDROID[rating]).catch(() => {});
}
