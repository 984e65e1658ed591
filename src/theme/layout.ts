import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/platform/text-scale';

const TABLET_WIDTH = 700;
const LARGE_TEXT = 1.3;

/** On a tablet or in landscape the slate keeps the left half; its list and any toast take the right. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_WIDTH || width > height;
}

/** With large text, what sits side by side is stacked instead. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT;
}
