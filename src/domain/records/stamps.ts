const LAST_MILLISECOND = Date.UTC(9999, 11, 31, 23, 59, 59, 999);

/** Timestamps are UTC with milliseconds and four-digit years, so they compare as text. */
export function toStamp(milliseconds: number): string {
  return new Date(Math.min(Math.max(milliseconds, 0), LAST_MILLISECOND)).toISOString();
}

export const OLDEST = toStamp(0);

export function latest(stamps: Iterable<string | undefined>): string {
  let found = OLDEST;
  for (const stamp of stamps) if (stamp !== undefined && stamp > found) found = stamp;
  return found;
}

/** The time now, or just after the earlier stamps if the clock has stepped back. */
export function stampAfter(now: number, earlier: Iterable<string | undefined>): string {
  return toStamp(Math.max(now, Date.parse(latest(earlier)) + 1));
}

/** This device's minutes east of UTC. */
export function zoneAt(now: number): number {
  return 0 - Math.round(new Date(now).getTimezoneOffset());
}

/** A pause this long ends a day's work: Undo goes no further back, and the slate offers today's day. */
export const WRAP_MS = 8 * 60 * 60 * 1000;
