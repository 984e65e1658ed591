import type { Clip, Day } from './schemas';

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** A key that sorts 2 before 10 and 14 before 14A. Hermes' own numeric collation varies by OS. */
export function naturalKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));
}

export function compareNaturally(a: string, b: string): number {
  return compareText(naturalKey(a), naturalKey(b));
}

/** Shooting order. */
export function compareDays(a: Day, b: Day): number {
  return (
    compareText(a.date, b.date) ||
    a.dayNumber - b.dayNumber ||
    a.daySuffix.length - b.daySuffix.length ||
    compareText(a.daySuffix, b.daySuffix) ||
    compareText(a.id, b.id)
  );
}

type Placed = Pick<Clip, 'id' | 'place' | 'takeNumber'>;

export function oldestFirst(a: Placed, b: Placed): number {
  return a.place - b.place || a.takeNumber - b.takeNumber || compareText(a.id, b.id);
}

export function newestFirst(a: Placed, b: Placed): number {
  return oldestFirst(b, a);
}

/** The item that sorts last. */
export function last<T>(items: Iterable<T>, compare: (a: T, b: T) => number): T | undefined {
  let found: T | undefined;
  for (const item of items) if (found === undefined || compare(item, found) > 0) found = item;
  return found;
}
