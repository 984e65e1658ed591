import type { FileCount } from '../records/schemas';
import { formatLabel } from './file-label';

const FEWEST_DIGITS = 3;
const EXTENSION = /\.[a-z\d]{2,5}\b/i;

function shapeOf(name: string): string {
  return name.trim().toLowerCase().replace(/\d/g, '0');
}

/**
 * Half of a name reads as some other counter: A001C04 as one of two digits, and A001 as prefix A.
 * `read` is what `typed` gives, and `known` is the camera's counter if someone has checked it.
 */
export function looksCutShort(typed: string, read: FileCount, known?: FileCount): boolean {
  if (EXTENSION.test(typed)) return false;
  const [shape, usual] = [shapeOf(typed), known ? shapeOf(formatLabel(known)) : ''];
  if (shape === usual) return false;
  return read.padding < FEWEST_DIGITS || usual.startsWith(shape);
}
