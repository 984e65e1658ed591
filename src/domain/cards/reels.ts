import { FIRST_FILE } from './file-label';
import type { FileCount } from '../records/schemas';

// Only cinema names have a reel: camera letters, three or four digits, then the clip letter.
const CINEMA_PREFIX = /^([A-Z]{1,2})(_?)(\d{3,4})(_?[A-Z])$/i;
const LETTERED_CAMERA = /^(?:cam(?:era)?\s+)?([A-Z]{1,2})(?:[\s-]+cam(?:era)?)?$/i;

/** The first file of the next reel, or undefined when the name has no reel. */
export function nextReel({ prefix, padding }: FileCount): FileCount | undefined {
  const [, letters, gap, reel, clip] = CINEMA_PREFIX.exec(prefix) ?? [];
  if (!reel) return undefined;
  const raised = String(Number(reel) + 1).padStart(reel.length, '0');
  return { prefix: `${letters}${gap}${raised}${clip}`, number: 1, padding };
}

export function hasReel(prefix: string): boolean {
  return CINEMA_PREFIX.test(prefix);
}

/**
 * Where a camera goes once its number has outgrown its digits. Canon and ARRI follow C999 with D001.
 * A stills camera follows 9999 with 0001, and Panasonic's also raises the folder in its prefix.
 */
export function rollOver({ prefix, number, padding }: FileCount): FileCount | undefined {
  const highest = 10 ** padding - 1;
  if (number <= highest || number > 2 * highest) return undefined;
  const restart = { prefix, number: number - highest, padding };
  if (hasReel(prefix)) {
    if (/z$/i.test(prefix)) return undefined;
    const letter = String.fromCharCode(prefix.charCodeAt(prefix.length - 1) + 1);
    return { ...restart, prefix: prefix.slice(0, -1) + letter };
  }
  if (padding !== 4) return undefined;
  const folder = /^P([1-8]\d\d)$/i.exec(prefix)?.[1];
  return folder ? { ...restart, prefix: `${prefix[0]}${Number(folder) + 1}` } : restart;
}

/** A guess at a new camera's first file, from how another camera names its own. */
export function proposeFirstFile(camera: string, model: FileCount): FileCount {
  const [, modelLetters = '', modelGap = '', reel, clip] = CINEMA_PREFIX.exec(model.prefix) ?? [];
  const letters = LETTERED_CAMERA.exec(camera)?.[1];
  if (!reel || !letters) return FIRST_FILE;
  const cased = modelLetters === modelLetters.toLowerCase() ? letters.toLowerCase() : letters.toUpperCase();
  // A two-character camera index fills its second place with an underscore: A_0001C, DW0001C.
  const index = cased.padEnd(modelLetters.length + modelGap.length, '_');
  return { prefix: index + '1'.padStart(reel.length, '0') + clip, number: 1, padding: model.padding };
}

/** "A001" for the label A001C042, or undefined when it has no reel. */
export function reelOf(label: string): string | undefined {
  const [, letters, gap, reel] = CINEMA_PREFIX.exec(label.replace(/\d+$/, '')) ?? [];
  return reel && `${letters}${gap}${reel}`;
}
