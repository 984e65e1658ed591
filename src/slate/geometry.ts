import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/theme/layout';
import { space, TARGET } from '@/theme/metrics';

/** Sizes come from the window alone, so the rating keys never move whatever appears. */
export interface Geometry {
  wide: boolean;
  /** In a short landscape window the top bar moves over the list. */
  barOverList: boolean;
  margin: number;
  gap: number;
  readoutWidth: number;
  readoutRow: number;
  ratingHeight: number;
  listWidth: number;
  /** Enough takes to fill the list. */
  rowsInView: number;
}

function between(least: number, value: number, most: number): number {
  return Math.round(Math.min(Math.max(value, least), most));
}

export function useGeometry(): Geometry {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const height = window.height - insets.top - insets.bottom;
  const width = wide ? window.width / 2 - insets.left : window.width - insets.left - insets.right;
  const margin = width < 360 ? space.s : space.l;
  return {
    wide,
    barOverList: wide && height < 480,
    margin,
    gap: height < 700 ? space.s : space.m,
    readoutWidth: width - 2 * margin,
    readoutRow: between(64, height * (wide ? 0.2 : 0.115), wide ? 110 : 96),
    ratingHeight: between(80, height * (wide ? 0.22 : 0.145), wide ? 160 : 120),
    listWidth: wide ? window.width / 2 - insets.right : width,
    rowsInView: Math.ceil((wide ? height : height / 2) / TARGET),
  };
}
