import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/theme/layout';
import { space, TARGET } from '@/theme/metrics';

export const STRIPES = 12;

// A key with its lip, and a camera's line with its rule.
const KEY = TARGET + space.xs;
const LINE = TARGET + 1;
const LEAST_RATING = 68;
const LEAST_LIST = 2 * LINE;

/** Sizes come from the window and the number of cameras alone, so the rating keys never move whatever appears. */
export interface Geometry {
  wide: boolean;
  /** In a short landscape window the top bar moves over the list, and with more cameras the keys do too. */
  barOverList: boolean;
  keysOverList: boolean;
  /** The title gets one line, and the note buttons scroll with the list, which has hardly any room. */
  cramped: boolean;
  margin: number;
  gap: number;
  readoutWidth: number;
  readoutRow: number;
  ratingHeight: number;
  listWidth: number;
}

function between(least: number, value: number, most: number): number {
  return Math.round(Math.min(Math.max(value, least), most));
}

export function useGeometry(cameras: number): Geometry {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const height = window.height - insets.top - insets.bottom;
  const width = wide ? window.width / 2 - insets.left : window.width - insets.left - insets.right;
  const margin = width < 360 ? space.s : space.l;
  const gap = height < 700 ? space.s : space.m;
  const barOverList = wide && height < 480;

  const usualRow = between(64, height * (wide ? 0.2 : 0.115), wide ? 110 : 96);
  const usualRating = between(80, height * (wide ? 0.22 : 0.145), wide ? 160 : 120);
  const column =
    (barOverList ? 0 : KEY + gap) + STRIPES + usualRow + cameras * LINE + KEY + usualRating + 4 * gap;
  // With several cameras on a small screen, the top row and the rating keys give up their spare height.
  const tight = cameras > 1 && column + (wide ? 0 : LEAST_LIST) > height;
  const readoutRow = tight ? TARGET : usualRow;
  const ratingHeight = tight ? LEAST_RATING : usualRating;
  return {
    wide,
    barOverList,
    keysOverList: wide && tight && column - usualRow - usualRating + readoutRow + ratingHeight > height,
    cramped: tight && !wide,
    margin,
    gap,
    readoutWidth: width - 2 * margin,
    readoutRow,
    ratingHeight,
    listWidth: wide ? window.width / 2 - insets.right : width,
  };
}
