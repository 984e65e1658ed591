import type { TextStyle } from 'react-native';

import { fonts } from './fonts';
import { drawnWidth, MONO_ADVANCE } from './type';

const LARGEST = { dots: 58, mono: 44 } as const;
const SMALLEST_DOTS = 26;
const SMALLEST_UNWRAPPED = 15;
const SMALLEST = 8;
const LEADING = 1.15;

export type ReadoutFace = keyof typeof LARGEST;

export interface Fit {
  style: TextStyle;
  lines: string[];
}

/** Characters that the bundled fonts lack come from a system font, and may be square. */
function advanceOf(char: string): number {
  return /^[ -~À-ÿ]$/.test(char) ? MONO_ADVANCE : 1.3;
}

/** Width in ems. */
export function emsOf(text: string): number {
  return [...text].reduce((ems, char) => ems + advanceOf(char), 0);
}

// A character with its accents, or an emoji with what is joined to it.
const LETTERS = /[^](?:\p{M}|\p{Emoji_Modifier}|\u200d[^])*/gu;

function breakLines(text: string, size: number, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;
  for (const letter of text.match(LETTERS) ?? []) {
    const needed = drawnWidth(emsOf(letter), size);
    if (line !== '' && used + needed > width) {
      lines.push(line);
      line = '';
      used = 0;
    }
    line += letter;
    used += needed;
  }
  return [...lines, line];
}

/** The largest type at which the whole value fits its box, wrapping once it would be too small. */
export function fitReadout(text: string, face: ReadoutFace, width: number, height: number): Fit {
  const linesAt = (size: number): string[] => breakLines(text, size, width);
  let size: number = Math.min(Math.floor(width / emsOf(text)), LARGEST[face]);
  while (size >= SMALLEST_UNWRAPPED && linesAt(size).length > 1) size--;
  if (size < SMALLEST_UNWRAPPED) size = SMALLEST_DOTS;
  while (size > SMALLEST && linesAt(size).length * size * LEADING > height) size--;
  const lines = linesAt(size);
  // Small or wrapped dots are hard to read, and Doto has only Latin letters.
  const dotted = face === 'dots' && size >= SMALLEST_DOTS && lines.length === 1 && /^[ -~–]*$/.test(text);
  return {
    lines,
    style: { fontFamily: dotted ? fonts.dots : fonts.mono, fontSize: size, lineHeight: size * LEADING },
  };
}
