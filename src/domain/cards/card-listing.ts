// Sorts a card's files into clips. Many files make one clip, and a list may hold several cards.
import { groupBy } from '../records/change';
import { compareText } from '../records/order';
import type { FileCount } from '../records/schemas';
import { splitName, type FileKind } from './file-kinds';
import { fileKey } from './file-label';
import { listFiles, splitLines, splitPath, type ListedFile } from './listing-text';
import { readFileName, secondsOfDay } from './naming-schemes';

export const LISTING_LIMITS = { lines: 20_000, bytes: 2 * 1024 * 1024 } as const;

export interface CardClip {
  count: FileCount;
  /** The main file's name, with its extension where the list gives one. */
  fullName: string;
  /** Seconds after midnight on the camera's clock. */
  time: number | undefined;
  dropsTime: boolean;
}

/** The clips of one prefix, from one card as far as the list shows. */
export interface Run {
  prefix: string;
  /** The folder that tells this run from another with the same names. */
  folder: string | undefined;
  /** By number, and never empty. */
  clips: readonly CardClip[];
  /** Numbers that stills took from the same counter. */
  stills: readonly number[];
}

export interface Listing {
  runs: readonly Run[];
  /** Footage whose name has no counter, so that it cannot be checked. */
  uncounted: readonly string[];
}

export type ListingResult = Listing | { refusal: string };

/** A file under a chosen folder. */
export interface FolderFile {
  path: string;
  modifiedAt: number | undefined;
}

interface Candidate extends CardClip {
  kind: FileKind | undefined;
  volume: string;
  doubtful: boolean;
}

const HIDDEN_FOLDER =
  /^(?:\.(?:Trash|Spotlight|Temporary)|\$RECYCLE|_*TRASH$|FALSE ?TAKES?$|UNDO$|__MACOSX)/i;
const COMPANION_FOLDER = /^(?:sub|prox(?:y|ies)|transcodes?|thmbnl|thumbnails?|thm|icon)$/i;
const CARD_FOLDER =
  /^(?:private|m4root|xdroot|avchd|bdmv|stream|bpav|clpr|contents|clips?\d*|dcim|video|audio|multi|discrete|stereo|folder\d\d|\d{3}\w{5}|.*\.(?:rdm|rdc|take))$/i;
const MAIN_FILE_FIRST: readonly (FileKind | undefined)[] = [
  'raw',
  'video',
  'frame',
  'audio',
  'bundle',
  undefined,
];

// These makers name stills differently from clips, but count both with one counter.
const SHARED_COUNTERS = [
  /^(?:mvi_|img_|_mg_)$/,
  /^(?:g[hxs]01|gopr|g\d{3})$/,
  /^(?:dsc_|_dsc)$/,
  /^(?:dscf|_dsf)$/,
];

function counterKey(prefix: string): string {
  const key = fileKey(prefix);
  return SHARED_COUNTERS.find((family) => family.test(key))?.source ?? key;
}

/** The folders above the card's own layout. A folder named after the clip is part of that layout. */
function volumeOf({ folders, name }: ListedFile): string {
  const end = folders.findLastIndex(
    (folder) => !CARD_FOLDER.test(folder) && !(/\d{3}/.test(folder) && name.startsWith(folder)),
  );
  return folders.slice(0, end + 1).join('/');
}

function compareMainFirst(a: Candidate, b: Candidate): number {
  return (
    MAIN_FILE_FIRST.indexOf(a.kind) - MAIN_FILE_FIRST.indexOf(b.kind) ||
    Number(/\.mp4$/i.test(a.fullName)) - Number(/\.mp4$/i.test(b.fullName)) ||
    a.fullName.length - b.fullName.length ||
    compareText(a.fullName, b.fullName)
  );
}

function clipsOf(files: readonly Candidate[]): CardClip[] {
  return [...groupBy(files, ({ count }) => String(count.number)).values()]
    .flatMap((same) => {
      const [main] = same.sort(compareMainFirst);
      const time = same.find((file) => file.time !== undefined)?.time;
      return main ? [{ count: main.count, fullName: main.fullName, dropsTime: main.dropsTime, time }] : [];
    })
    .sort((a, b) => a.count.number - b.count.number);
}

/** Files of one prefix are one run, unless the same file lies in two places, as on two cards. */
function splitByCard(files: readonly Candidate[]): [string | undefined, Candidate[]][] {
  const placed = files.filter(({ volume }) => volume !== '');
  const twice = [...groupBy(placed, ({ count, kind }) => `${count.number} ${kind}`).values()].some((same) =>
    same.some(({ volume }) => volume !== same[0]?.volume),
  );
  if (!twice) return [[undefined, [...files]]];
  const numbers = new Set(placed.map(({ count }) => count.number));
  const kept = files.filter(({ volume, count }) => volume !== '' || !numbers.has(count.number));
  return [...groupBy(kept, ({ volume }) => volume)].map(([volume, same]) => [volume || undefined, same]);
}

/** Drops words that only look like names: a heading, a reel, or one value down a whole column. */
function withoutLookalikes(found: readonly Candidate[]): readonly Candidate[] {
  if (found.some(({ kind }) => kind !== undefined)) return found.filter(({ doubtful }) => !doubtful);
  const reels = new Set(found.map(({ count }) => fileKey(count.prefix).replace(/_?[a-z]$/, '')));
  const names = found.filter(({ doubtful, fullName }) => !doubtful || !reels.has(fileKey(fullName)));
  const counted = [...groupBy(names, ({ count }) => fileKey(count.prefix)).values()].filter((same) =>
    same.some(({ doubtful, count }) => !doubtful || count.number !== same[0]?.count.number),
  );
  return counted.length > 0 ? counted.flat() : names;
}

function whyNoClips(uncounted: readonly string[], stills: number, companions: number): string {
  if (uncounted.length > 0)
    return `No clips with a counter: names such as ${uncounted[0]} have none to check.`;
  if (stills > 0) return 'No clips: this lists only stills. Use the folder that holds the footage.';
  if (companions > 0)
    return 'No clips: this lists only proxies, sidecars and other files. Use the whole card.';
  return 'No clips: nothing here reads as a file name such as C0001.MP4.';
}

export function sortIntoClips(files: readonly ListedFile[]): ListingResult {
  const found: Candidate[] = [];
  const stills: FileCount[] = [];
  const uncounted = new Set<string>();
  const passed = { still: 0, companion: 0 };
  // An iPhone's Live Photo is a still with a short film of the same name.
  const livePhotos = new Set(files.flatMap(({ name }) => /^(IMG_\d{4})\.HEIC$/i.exec(name)?.[1] ?? []));

  for (const file of files) {
    if (file.folders.some((folder) => HIDDEN_FOLDER.test(folder))) continue;
    const reading = readFileName(file.name);
    const { stem, extension } = splitName(file.name);
    const beside = COMPANION_FOLDER.test(file.folders.at(-1) ?? '') || (extension !== '' && !reading.kind);
    const role = beside ? 'companion' : livePhotos.has(stem) ? 'still' : reading.role;
    if (role !== 'clip') passed[role] += 1;
    if ('refusal' in reading) {
      if (role === 'clip' && reading.kind) uncounted.add(file.name);
    } else if (role === 'still') {
      stills.push(reading.count);
    } else if (role === 'clip') {
      const { count, kind, dropsTime, time = file.time } = reading;
      const doubtful = file.doubtful ?? false;
      found.push({ count, kind, dropsTime, time, doubtful, fullName: file.name, volume: volumeOf(file) });
    }
  }

  const stillsByCounter = groupBy(stills, ({ prefix }) => counterKey(prefix));
  const runs = [...groupBy(withoutLookalikes(found), ({ count }) => fileKey(count.prefix))]
    .sort(([a], [b]) => compareText(a, b))
    .flatMap(([key, same]) => {
      const cards = splitByCard(same);
      // With two cards of the same names, a still cannot be placed on either.
      const shared = cards.length === 1 ? (stillsByCounter.get(counterKey(key)) ?? []) : [];
      return cards.map(([folder, onCard]): Run => {
        const clips = clipsOf(onCard);
        const numbers = new Set(shared.map(({ number }) => number));
        for (const { count } of clips) numbers.delete(count.number);
        return {
          prefix: clips[0]?.count.prefix ?? key,
          folder,
          clips,
          stills: [...numbers].sort((a, b) => a - b),
        };
      });
    });
  return runs.length > 0
    ? { runs, uncounted: [...uncounted] }
    : { refusal: whyNoClips([...uncounted], passed.still, passed.companion) };
}

/** The lines of a pasted list, or why it is too large to read. */
export function listingLines(text: string): string[] | { refusal: string } {
  if (text.length > LISTING_LIMITS.bytes || new TextEncoder().encode(text).length > LISTING_LIMITS.bytes) {
    return { refusal: 'That list is over 2 MB. Paste one card at a time.' };
  }
  const lines = splitLines(text.trimEnd(), LISTING_LIMITS.lines + 1);
  return lines.length > LISTING_LIMITS.lines
    ? { refusal: 'That list is over 20,000 lines. Paste one card at a time.' }
    : lines;
}

export function readListing(text: string): ListingResult {
  const lines = listingLines(text);
  return 'refusal' in lines ? lines : sortIntoClips(listFiles(lines));
}

export function readFolder(files: readonly FolderFile[]): ListingResult {
  if (files.length === 0) return { refusal: 'No clips: that folder is empty.' };
  if (files.length > LISTING_LIMITS.lines) {
    return { refusal: 'That folder has over 20,000 files. Choose one card, or paste its clips’ names.' };
  }
  return sortIntoClips(
    files.map(({ path, modifiedAt }) => {
      const folders = splitPath(path.normalize('NFC'));
      const name = folders.pop() ?? '';
      const at = modifiedAt ? new Date(modifiedAt) : undefined;
      return { folders, name, time: at && secondsOfDay(at.getHours(), at.getMinutes(), at.getSeconds()) };
    }),
  );
}

const WRAP_GAP = 5000;

/**
 * Orders a run's numbers as they were shot. A four-digit counter goes from 9999 to 0001, so where a
 * card holds both ends of the range, the low numbers come last.
 */
export function shootingOrder({ clips }: Run): (number: number) => number {
  const wraps = clips.findIndex(
    ({ count }, index) =>
      count.padding === 4 && count.number - (clips[index - 1]?.count.number ?? Infinity) > WRAP_GAP,
  );
  const highest = clips.at(-1)?.count.number ?? 0;
  const turn = wraps > 0 && highest > 9900 ? (clips[wraps]?.count.number ?? 0) - WRAP_GAP / 2 : 0;
  return (number) => (number < turn ? number + 9999 : number);
}

/** The run's newest clip, and the last number that the camera used, which may be a still's. */
export function endOfRun(run: Run): { newest: CardClip; last: FileCount } {
  const order = shootingOrder(run);
  const newest = run.clips.reduce((a, b) => (order(b.count.number) > order(a.count.number) ? b : a));
  const number = run.stills.reduce(
    (a, b) => (order(b) > order(a) && order(b) - order(a) < WRAP_GAP / 2 ? b : a),
    newest.count.number,
  );
  return { newest, last: { ...newest.count, number } };
}
