// Reads one file's name: which clip it belongs to, and whether it is that clip or only lies beside it.
import { LIMITS } from '../records/fields';
import { fileCountSchema, type FileCount } from '../records/schemas';
import { splitName, type FileKind } from './file-kinds';

interface Scheme {
  /** Captures `head` and `digits`. May capture `tail` (more prefix), `date` and `time` (hhmm or hhmmss). */
  pattern: RegExp;
  prefix?: (head: string) => string;
  /** The scheme holds only for this extension. */
  extension?: string;
  /** Names of this shape also occur by chance, in a report's other columns. */
  common?: boolean;
}

const SCHEMES: readonly Scheme[] = [
  // Blackmagic: A001_08151512_C001, and the older BMC01_1_2012-08-08_1631_C0002.
  { pattern: /^(?<head>\w{1,2}\d{3,4}_)(?<date>\d{4})(?<time>\d{4})_(?<tail>C)(?<digits>\d{3,4})(?:_.*)?$/i },
  { pattern: /^(?<head>.+_)(?<date>\d{4}-\d\d-\d\d)_(?<time>\d{4})_(?<tail>C)(?<digits>\d{3,5})(?:_.*)?$/i },
  // ARRI, RED, Z CAM, and the cinema lines of Sony, Canon, Panasonic and DJI: camera, reel, clip, date.
  {
    pattern:
      /^(?<head>[A-Z]{1,2}_?\d{3,4}_?[A-Z])(?<digits>\d{3,4})(?!\d)(?:\D(?:\d{6}_|\d{8}_?)(?<time>\d{6})|(?<date>\D{0,2}\d{4}))?/i,
  },
  // Sigma: A001_002_20250304, with a frame number in CinemaDNG.
  { pattern: /^(?<head>[A-Z]\d{3}_)(?<digits>\d{3})_(?<date>20\d{6})(?:_\d+)?$/i },
  // DJI: DJI_20260404181912_0042_D, or DJI_0042 with a part number.
  { pattern: /^(?<head>DJI_)(?:\d{8}(?<time>\d{6})_)?(?<digits>\d{4})(?:_.*)?$/i },
  // Insta360 writes a file for each lens: VID_20250304_091500_00_012.
  {
    pattern: /^(?:PRO_)?(?<head>VID_|LRV_|IMG_)\d{8}_(?<time>\d{6})_\d\d_(?<digits>\d{3})$/i,
    prefix: (head) => inCaseOf(head, 'VID_'),
  },
  // GoPro puts the chapter first. A new clip starts at chapter 01, or GOPR on older cameras.
  { pattern: /^(?<head>G[HXS])\d\d(?<digits>\d{4})$/i, prefix: (head) => `${head}01` },
  { pattern: /^(?<head>GP\d\d|GOPR)(?<digits>\d{4})$/i, prefix: (head) => inCaseOf(head, 'GOPR') },
  // An iPhone's edited copy and its adjustments: IMG_E1234, IMG_O1234.
  { pattern: /^(?<head>IMG_)[EO](?<digits>\d{4})$/i },
  // Canon XF numbers a clip's parts straight after the clip: AA000101.
  { pattern: /^(?<head>[A-Z]{2})(?<digits>\d{4})\d\d$/i, extension: 'mxf' },
  // Panasonic P2 follows the counter with two random characters, and a channel for sound: 0001AB00.
  { pattern: /^(?<digits>\d{4})(?:[A-Z][A-Z\d]|\d[A-Z])(?:\d\d)?$/i, extension: 'mxf' },
  // A long clip in numbered parts: 254_0110_01, DSC_0001_02.
  { pattern: /^(?<head>C|MVI_|DSC[_F]|IMG_|\d{3}_)(?<digits>\d{4})[_-]\d{1,3}$/i },
  // Recorders put tracks and parts after the take: ZOOM0013_Tr1, Scene_1-T001_TrL_R-0002.
  { pattern: /^(?<head>ZOOM|TASCAM_|DR\d{4}_)(?<digits>\d{4})(?!\d)/i },
  { pattern: /^(?<head>.+-T)(?<digits>\d{3})(?:[_-].*)?$/i },
  // Stills cameras: four characters, which may end in digits, then four digits.
  { pattern: /^(?!\d{4})(?<head>\w{4})(?<digits>\d{4})$/, common: true },
];

/** Anything else that ends in a counter. */
const PLAIN: Scheme = { pattern: /^(?<head>.*?)(?<!\d)(?<digits>\d{1,6})$/, common: true };

const COPY = /(?: ?\(\d{1,3}\)|(?: -)? copy(?: \(?\d{1,3}\)?)?|(?<=\D\d{4}) \d)$/i;
const PROXY =
  /[_ .-](?:proxy|prox|pxy|prx|lowres|sub)$|(?<=_CANON(?:_\d{2,3})?)_P$|(?<=(?:\d{3}|_\d{6}\w\w))S0\d$/i;
// Sony marks a clip's metadata M01, its thumbnail T01, and so on.
const SONY_COMPANION = /(?<=\d{3})[MTRIC]0\d$/i;
const SURE_SONY_COMPANION = /(?<=\d{3})M0\d$|(?<=^C\d{4})[TRI]0\d$/i;
const NAMED_TRACK =
  /(?<=\d)[_-](?:Tr(?:ack|k)?(?:\d|L|R|Mi|Amb).*|LR|MS|XY|BU|MIX\d*|(?:ISO|CH|IN)\d{1,2}|PGM)$/i;
const SOUND_TRACK =
  /(?<=(?:^|\D)\d{3,4}|T\d\d)(?:[_-](?:\d(?:[_&-]\d)?|[A-Z])|[SD]\d\d?|XY|MS|[A-Z])$|(?<=\D0\d{2,3})_\d\d$/i;

const GOPRO_PROXY = /^GL\d{6}$/i;
const BLACKMAGIC_STILL = /^\w{1,2}\d{3,4}_\d{8}_S\d{3,4}$/i;
const DATE_AND_TIME = /(?:19|20)\d\d-?[01]\d-?[0-3]\d\D{0,4}[0-2]?\d[.:_-]?[0-5]\d[.:_-]?[0-5]\d/;
export const LONGEST_NAME = 255;

export type FileRole = 'clip' | 'companion' | 'still';

export type NameReading = { role: FileRole; kind: FileKind | undefined } & (
  | {
      count: FileCount;
      /** The label leaves out a date or time that the name has. */
      dropsTime: boolean;
      /** Seconds after midnight on the camera's clock. */
      time: number | undefined;
      /** The name follows a maker's scheme that other text is unlikely to fit. */
      distinctive: boolean;
    }
  | { refusal: string }
);

function inCaseOf(model: string, text: string): string {
  return model === model.toLowerCase() ? text.toLowerCase() : text;
}

export function secondsOfDay(hours: number, minutes: number, seconds: number): number | undefined {
  return hours < 24 && minutes < 60 && seconds < 60 ? (hours * 60 + minutes) * 60 + seconds : undefined;
}

function readTime(digits: string): number | undefined {
  return secondsOfDay(Number(digits.slice(0, 2)), Number(digits.slice(2, 4)), Number(digits.slice(4)));
}

/** The stem without what marks a copy, a proxy, a sidecar or a track. */
function clipStem(stem: string, kind: FileKind | undefined): { base: string; beside: boolean } {
  const original = stem.trimEnd().replace(/^\._/, '');
  const uncopied = original.replace(COPY, '');
  const main = uncopied
    .replace(PROXY, '')
    .replace(kind === 'still' || kind === 'companion' ? SONY_COMPANION : SURE_SONY_COMPANION, '');
  if (kind === 'audio') {
    const take = NAMED_TRACK.test(uncopied) ? NAMED_TRACK : SOUND_TRACK;
    return { base: uncopied.replace(take, ''), beside: stem.startsWith('._') };
  }
  return {
    base: main.replace(NAMED_TRACK, ''),
    beside: stem.startsWith('._') || main !== uncopied || /^LRV_/i.test(stem),
  };
}

export function readFileName(name: string): NameReading {
  if (name.length > LONGEST_NAME) {
    return { role: 'companion', kind: undefined, refusal: 'That is too long for a file name' };
  }
  const { stem, extension, kind } = splitName(name);
  const { base, beside } = clipStem(stem, kind);
  if (BLACKMAGIC_STILL.test(base)) {
    return { role: 'still', kind, refusal: 'That is a still, which has its own counter. Use the last clip.' };
  }
  if (GOPRO_PROXY.test(base)) {
    return { role: 'companion', kind, refusal: 'That is a GoPro proxy. Use the clip’s name, with GX or GH.' };
  }

  const scheme = SCHEMES.find(
    (each) => (each.extension ?? extension) === extension && each.pattern.test(base),
  );
  const { head = '', tail = '', digits, date, time } = (scheme ?? PLAIN).pattern.exec(base)?.groups ?? {};
  // A lone DNG is a photograph. In a sequence, a frame number follows the clip's name.
  const photograph = kind === 'still' || (extension === 'dng' && !(scheme && /[_.]\d{5,}$/.test(base)));
  const role = beside || kind === 'companion' ? 'companion' : photograph ? 'still' : 'clip';
  if (!scheme && DATE_AND_TIME.test(base)) {
    return { role, kind, refusal: 'That name has a date and time but no counter. Set the number by hand.' };
  }
  if (!digits) return { role, kind, refusal: 'That name has no counter. Use the name of the last clip.' };

  const prefix = (scheme?.prefix?.(head) ?? head) + tail;
  const count = fileCountSchema.safeParse({ prefix, number: Number(digits), padding: digits.length }).data;
  if (!count) {
    const refusal = `The part before the counter must be plain text of ${LIMITS.prefix} characters or fewer`;
    return { role, kind, refusal };
  }
  return {
    role,
    kind,
    count,
    dropsTime: (date ?? time) !== undefined,
    time: time === undefined ? undefined : readTime(time),
    distinctive: !(scheme ?? PLAIN).common,
  };
}
