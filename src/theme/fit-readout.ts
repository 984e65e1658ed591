import type { TextStyle } from 'react-native';

import { fonts } from './fonts';
import { MONO_ADVANCE } from './type';

const LARGEST = { dots: 58, mono: 44 } as const;
const SMALLEST_DOTS = 26;
const SMALLEST_UNWRAPPED = 15;
const SMALLEST = 8;
const LEADING = 1.15;

export type ReadoutFace = keyof typeof LARGEST;

export interface Fit {
  style: TextStyle;
  lines: number;
}

/** Width in ems. Characters that the bundled fonts lack come from a system font, and may be square. */
export function emsOf(text: string): number {
  return [...text].reduce((ems, char) => ems + (/^[ -~À-ÿ]$/.test(char) ? MONO_ADVANCE : 1.3), 0);
}

/** The largest type at which the whole value fits its box, wrapping once it would be too small. */
export function fitReadout(text: string, face: ReadoutFace, width: number, height: number): Fit {
  const ems = emsOf(text);
  const linesAt = (size: number): number => {
    if (ems * size <= width) return 1;
    // A wrapped line may end short by its widest character.
    return Math.ceil((ems * size) / Math.max(width - (size * ems) / [...text].length, 1));
  };
  const onOneLine = Math.min(Math.floor(width / ems), LARGEST[face]);
  let size = onOneLine >= SMALLEST_UNWRAPPED ? onOneLine : SMALLEST_DOTS;
  while (size > SMALLEST && linesAt(size) * size * LEADING > height) size--;
  const lines = linesAt(size);
  // Small or wrapped dots are hard to read, and Doto has only Latin letters.
  const dotted = face === 'dots' && size >= SMALLEST_DOTS && lines === 1 && /^[ -~–]*$/.test(text);
  return {
    lines,
    style: { fontFamily: dotted ? fonts.dots : fonts.mono, fontSize: size, lineHeight: size * LEADING },
  };
}
