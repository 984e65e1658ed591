import { PixelRatio, Platform, StyleSheet, type TextStyle } from 'react-native';

import { MANUAL_TEXT_SCALE } from '@/platform/text-scale';

import { fonts } from './fonts';

// Keys keep their place and size, so their words grow only a little with the text-size setting.
const KEY_GROWTH = 1.15;

const ROLES = {
  title: { font: fonts.bold, size: 28, line: 36, growth: 1.25 },
  heading: { font: fonts.bold, size: 19, line: 26, growth: 1.5 },
  label: { font: fonts.bold, size: 17, line: 23, growth: 2 },
  body: { font: fonts.regular, size: 17, line: 23, growth: 2 },
  detail: { font: fonts.regular, size: 15, line: 21, growth: 2 },
  tag: { font: fonts.bold, size: 15, line: 21, growth: 2 },
  badge: { font: fonts.bold, size: 13, line: 18, growth: 2 },
  section: { font: fonts.bold, size: 13, line: 18, growth: 2, engraved: true },
  mono: { font: fonts.mono, size: 14, line: 21, growth: 2 },
  monoField: { font: fonts.mono, size: 17, line: 23, growth: 2 },
  engraved: { font: fonts.bold, size: 12, line: 16, growth: KEY_GROWTH, engraved: true },
  keyLarge: { font: fonts.bold, size: 24, line: 32, growth: KEY_GROWTH },
  key: { font: fonts.bold, size: 15, line: 20, growth: KEY_GROWTH },
  keySmall: { font: fonts.bold, size: 13, line: 17, growth: KEY_GROWTH },
} as const;

export type TextRole = keyof typeof ROLES;

export function growthLimit(role: TextRole): number {
  return ROLES[role].growth;
}

function roleStyle(role: TextRole, withLineHeight: boolean): TextStyle {
  const spec = ROLES[role];
  const scale = Math.min(MANUAL_TEXT_SCALE, spec.growth);
  return {
    fontFamily: spec.font,
    fontSize: spec.size * scale,
    ...(withLineHeight && { lineHeight: spec.line * scale }),
    ...('engraved' in spec && { letterSpacing: 1, textTransform: 'uppercase' }),
  };
}

export const typeStyles = StyleSheet.create(
  Object.fromEntries((Object.keys(ROLES) as TextRole[]).map((role) => [role, roleStyle(role, true)])),
) as Record<TextRole, TextStyle>;

// With a line height, iOS sets typed text and the placeholder on different baselines.
export const inputStyles = StyleSheet.create({
  body: roleStyle('body', false),
  mono: roleStyle('monoField', false),
});

export const iconSizes = { small: 18, medium: 24, large: 34 } as const;

/** Doto and IBM Plex Mono both advance this much of their size for each character. */
export const MONO_ADVANCE = 0.6;

/** The most that a character of this many ems takes. Android rounds the size, then the character, up to a pixel. */
export function drawnWidth(ems: number, size: number): number {
  if (Platform.OS !== 'android') return ems * size;
  const density = PixelRatio.get();
  return Math.ceil(ems * Math.ceil(size * density)) / density;
}

export function monoWidth(text: string, scale = 1): number {
  return text.length * drawnWidth(MONO_ADVANCE, ROLES.mono.size * scale);
}
