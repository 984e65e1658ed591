import type { Day } from './schemas';

export type DayLabel = Pick<Day, 'date' | 'dayNumber' | 'daySuffix'>;

export function dayLabelKey({ date, dayNumber, daySuffix }: DayLabel): string {
  return `${date} ${dayNumber}${daySuffix}`;
}

export function sameDateAndNumber(a: Omit<DayLabel, 'daySuffix'>, b: Omit<DayLabel, 'daySuffix'>): boolean {
  return a.date === b.date && a.dayNumber === b.dayNumber;
}

/** 2 is b, 26 is z, 27 is aa. */
function suffixAt(place: number): string {
  return place === 0
    ? ''
    : suffixAt(Math.floor((place - 1) / 26)) + String.fromCharCode(97 + ((place - 1) % 26));
}

/** The labels in use in one project. No two of its days share a date, number and suffix. */
export class DayLabels {
  private readonly taken: Set<string>;
  private readonly nextPlace = new Map<string, number>();

  constructor(days: readonly DayLabel[]) {
    this.taken = new Set(days.map(dayLabelKey));
  }

  isFree(label: DayLabel): boolean {
    return !this.taken.has(dayLabelKey(label));
  }

  /** Returns the day under its own label if that is free, else with the next free suffix. */
  claim<T extends DayLabel>(day: T): T {
    const bare = dayLabelKey({ ...day, daySuffix: '' });
    let place = this.nextPlace.get(bare) ?? 2;
    let claimed = day;
    while (!this.isFree(claimed)) claimed = { ...day, daySuffix: suffixAt(place++) };
    this.nextPlace.set(bare, place);
    this.taken.add(dayLabelKey(claimed));
    return claimed;
  }

  /** Days whose labels are free keep them; only then do the others look for a suffix. */
  claimAll<T extends DayLabel>(days: readonly T[]): T[] {
    const kept = days.map((day) => (this.isFree(day) ? this.claim(day) : undefined));
    return days.map((day, index) => kept[index] ?? this.claim(day));
  }
}
