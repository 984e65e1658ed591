import { loadAsync } from 'expo-font';
import { create } from 'zustand';

import { ICON_FONT } from '@/components/icon';
import { FONT_FILES } from '@/theme/fonts';

/** True once the fonts are in or have failed, since the log can be kept without them. */
export const useFontsSettled = create<boolean>(() => false);

const settle = (): void => useFontsSettled.setState(true, true);

loadAsync({ ...FONT_FILES, ...ICON_FONT }).then(settle, settle);
