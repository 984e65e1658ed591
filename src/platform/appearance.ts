import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Settings } from '@/domain/records/schemas';

/** Themes what the system draws: the root background, the keyboard and the date picker. */
export function applyAppearance(theme: Settings['theme'], background: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(background);
}
