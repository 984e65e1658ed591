// Resolve finds a clip by its file name alone, and gives every clip of that name the same values.
import { splitName } from '../cards/file-kinds';
import { fileKey } from '../cards/file-label';
import { cardKey } from '../cards/counters';
import { reelOf } from '../cards/reels';
import { groupBy } from '../records/change';
import type { Clip } from '../records/schemas';
import { filedClips } from './cards-used';
import { coveredDays, type Coverage } from './coverage';

// Like a name with a reel, these go on after the counter or have a time before it: Sigma, DJI, Insta360 and recorders.
const PART_OF_A_NAME = /^([A-Z]\d{3}_|DJI_|VID_|ZOOM|TASCAM_|DR\d{4}_)\d+$/i;

export function fileNameOf({ fullName, fileLabel }: Clip): string {
  return fullName || fileLabel;
}

/** Resolve can be told to ignore the extension, so C0001 and C0001.MP4 are one name. */
function nameKey(clip: Clip): string {
  const name = fileNameOf(clip);
  return fileKey(name.includes('.') ? splitName(name).stem : name);
}

/** The label is only the start of the file's name, and Check card has not yet given the rest. */
function needsFullName({ fullName, fileLabel }: Clip): boolean {
  return !fullName && (reelOf(fileLabel) !== undefined || PART_OF_A_NAME.test(fileLabel));
}

export interface NameCheck {
  /** The clips whose name no other in the scope has, in the order of logging. */
  unique: readonly Clip[];
  /** The clips of each name that the scope has more than once. */
  repeats: readonly (readonly Clip[])[];
  /** How many of `unique` cannot match until their card is checked. */
  unchecked: number;
  /** One of `unique` whose name a clip outside the scope has too. */
  namesake?: Clip;
}

export function checkNames(coverage: Coverage): NameCheck {
  const { card, dayId, days } = coverage;
  const clips = coveredDays(coverage)
    .flatMap(filedClips)
    .filter((clip) => card === undefined || cardKey(clip) === card);
  const names = groupBy(clips, nameKey);
  const groups = [...names.values()];
  const unique = groups.filter((group) => group.length === 1).flat();
  const isNamesake = (other: Clip): boolean => {
    const own = names.get(nameKey(other));
    return own?.length === 1 && own[0] !== other;
  };
  const isNarrowed = card !== undefined || dayId !== undefined;
  const outside = isNarrowed ? days.flatMap(filedClips).find(isNamesake) : undefined;
  return {
    unique,
    repeats: groups.filter((group) => group.length > 1),
    unchecked: unique.filter(needsFullName).length,
    namesake: outside && names.get(nameKey(outside))?.[0],
  };
}

/** Cards tell repeated names apart. Within one card nothing can, so there the CSV leaves those clips out. */
export function needsCard({ card }: Pick<Coverage, 'card'>, { repeats }: NameCheck): boolean {
  return card === undefined && repeats.length > 0;
}
