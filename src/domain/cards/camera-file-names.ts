import { LIMITS } from '../records/fields';
import { stepFile } from './file-label';
import { fileCountSchema, type FileCount } from '../records/schemas';

interface Scheme {
  /** Captures `head` and `digits`, and may capture `tail` (more prefix) and `time`. */
  pattern: RegExp;
  prefix?: (head: string) => string;
}

const SCHEMES: readonly Scheme[] = [
  // Blackmagic: A001_08151512_C001, and the older BMC01_1_2012-08-08_1631_C0002.
  { pattern: /^(?<head>\w{1,2}\d{3,4}_)(?<time>\d{8})_(?<tail>C)(?<digits>\d{3,4})(?:_.*)?$/i },
  { pattern: /^(?<head>.+_)(?<time>\d{4}-\d\d-\d\d_\d{4})_(?<tail>C)(?<digits>\d{3,5})(?:_.*)?$/i },
  // ARRI, RED, and the cinema lines of Sony, Canon and DJI: camera, reel, clip, then a date.
  { pattern: /^(?<head>[A-Z]{1,2}_?\d{3,4}_?[A-Z])(?<digits>\d{3,4})(?!\d)(?<time>\D{0,2}\d{4})?/i },
  // DJI: DJI_20260404181912_0042_D, or DJI_0042 with a part number.
  { pattern: /^(?<head>DJI_)(?:(?<time>\d{14})_)?(?<digits>\d{4})(?:_.*)?$/i },
  // GoPro puts the chapter first. A new clip starts at chapter 01, or GOPR on older cameras.
  { pattern: /^(?<head>G[HXLS])\d\d(?<digits>\d{4})$/i, prefix: (head) => `${head}01` },
  { pattern: /^(?<head>GP)\d\d(?<digits>\d{4})$/i, prefix: (head) => (head === 'gp' ? 'gopr' : 'GOPR') },
  // An iPhone's edited copy: IMG_E1234.
  { pattern: /^(?<head>IMG_)E(?<digits>\d{4})$/i },
  // Stills cameras: four characters, which may end in digits, then four digits.
  { pattern: /^(?!\d{4})(?<head>\w{4})(?<digits>\d{4})$/ },
];

/** Anything else that ends in a counter. Sony's sidecars and proxies add M01, S01 or S03. */
const PLAIN: Scheme = { pattern: /^(?<head>.*?)(?<!\d)(?<digits>\d{1,6})(?:(?<=\d{3})[MS]0\d)?$/i };

const DATE_AND_TIME = /(?:19|20)\d\d-?[01]\d-?[0-3]\d\D{0,4}[0-2]?\d[.:_-]?[0-5]\d[.:_-]?[0-5]\d/;
const LONGEST_NAME = 255;

export type CardReading = { next: FileCount; dropsTime: boolean } | { refusal: string };

function bareName(typed: string): string {
  const parts = typed
    .trim()
    .replace(/^["']|["']$/g, '')
    .split(/[\\/]/);
  return (parts.findLast((part) => part !== '') ?? '').replace(/(?:\.(?:[a-z][a-z\d]{1,4}|360)){1,2}$/i, '');
}

/** Works out the next file from the name of the last one on the card. */
export function readCardFile(typed: string): CardReading {
  const name = bareName(typed);
  if (name.length > LONGEST_NAME) return { refusal: 'That is too long for a file name' };

  const scheme = SCHEMES.find(({ pattern }) => pattern.test(name));
  if (!scheme && DATE_AND_TIME.test(name)) {
    return { refusal: 'That name has a date and time but no counter. Set the number by hand.' };
  }
  const { head = '', tail = '', digits, time } = (scheme ?? PLAIN).pattern.exec(name)?.groups ?? {};
  if (!digits) return { refusal: 'That name has no counter. Use the name of the last clip.' };

  const prefix = (scheme?.prefix?.(head) ?? head) + tail;
  const count = fileCountSchema.safeParse({ prefix, number: Number(digits), padding: digits.length });
  return count.success
    ? { next: stepFile(count.data, 1), dropsTime: time !== undefined }
    : { refusal: `The part before the counter must be plain text of ${LIMITS.prefix} characters or fewer` };
}
