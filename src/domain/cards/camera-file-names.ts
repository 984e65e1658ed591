// "Last file on the card": works out a camera's next file from one name or from a whole list.
import { groupBy } from '../records/change';
import type { FileCount } from '../records/schemas';
import { endOfRun, listingLines, sortIntoClips, type Run } from './card-listing';
import { fileKey, formatLabel, stepFile } from './file-label';
import { lastSegment, withoutLeadIn } from './listing-rows';
import { indentOf, listFiles } from './listing-text';
import { readFileName } from './naming-schemes';
import { hasReel } from './reels';

export type CardReading = { next: FileCount; dropsTime: boolean } | { refusal: string };

/** One camera's prefixes differ only in their reel, folder or date, and in the clip letter after a reel. */
function cameraOf(prefix: string): string {
  return fileKey(prefix)
    .replace(/(?<=\d{3}_?)[a-z]$/, '')
    .replace(/\d/g, '0');
}

function afterNewest(runs: readonly Run[], current: FileCount | undefined): CardReading {
  const cameras = groupBy(runs, ({ prefix }) => cameraOf(prefix));
  const own = cameras.size === 1 ? runs : current && cameras.get(cameraOf(current.prefix));
  const run = own?.at(-1);
  const ends = new Set(
    own?.filter(({ prefix }) => prefix === run?.prefix).map((same) => endOfRun(same).last.number),
  );
  if (!run || ends.size > 1) {
    return { refusal: 'That list has more than one camera or card. Paste only this card’s files.' };
  }
  const { newest, last } = endOfRun(run);
  return { next: stepFile(last, 1), dropsTime: newest.dropsTime };
}

function afterName(name: string): CardReading {
  const reading = readFileName(name);
  return 'refusal' in reading
    ? { refusal: reading.refusal }
    : { next: stepFile(reading.count, 1), dropsTime: reading.dropsTime };
}

/** `current` is the camera's counter now. It picks that camera's clips out of a list of several. */
export function readCardFile(typed: string, current?: FileCount): CardReading {
  const lines = listingLines(typed.trim());
  if ('refusal' in lines) return lines;
  const files = listFiles(lines);
  const [only] = files;
  // One name stands for its clip even if it is a sidecar or a still, or is in no form that a list has.
  if (only && files.length === 1 && !(only.doubtful && lines.length === 1)) return afterName(only.name);
  if (files.length <= 1 && lines.length === 1) {
    const [line = ''] = lines;
    return afterName(lastSegment(withoutLeadIn(line.slice(indentOf(line)).replace(/^"|["']$/g, ''))));
  }
  const listing = sortIntoClips(files);
  return 'refusal' in listing ? listing : afterNewest(listing.runs, current);
}

/** `prefix` in the letter case of `known`, if it is the same or is another reel of that camera. */
function spelledLike(prefix: string, known: string): string | undefined {
  if (fileKey(prefix) === fileKey(known)) return known;
  if (!hasReel(known) || cameraOf(prefix) !== cameraOf(known)) return undefined;
  return known === known.toLowerCase() ? prefix.toLowerCase() : prefix.toUpperCase();
}

/**
 * A take's file as typed or pasted. A name like those of `known`, in any letter case, gives that
 * file's label, and is kept as the full name if it says more. Any other text is the label as it stands.
 */
export function readTypedFile(
  typed: string,
  known: FileCount | undefined,
): { label: string; fullName?: string } {
  const name = lastSegment(typed);
  const reading = readFileName(name);
  if (!known || 'refusal' in reading) return { label: typed };
  const prefix = spelledLike(reading.count.prefix, known.prefix);
  if (prefix === undefined) return { label: typed };
  const label = formatLabel({ ...reading.count, prefix });
  return fileKey(name) === fileKey(label) || reading.role !== 'clip' ? { label } : { label, fullName: name };
}
