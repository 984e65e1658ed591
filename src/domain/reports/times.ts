import { timeName } from '../records/wording';
import type { Take } from '../slate/takes';

/** Blank for a take from a file that gave no time, which is stored as early in 1970. */
export function knownTime(take: Take): string {
  return take.loggedAt < '1971' ? '' : timeName(take);
}
