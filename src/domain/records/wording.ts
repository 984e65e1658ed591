import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Clip, Day, Rating } from './schemas';
import { zoneAt } from './stamps';

export const RATING_NAMES: Record<Rating, string> = { good: 'Good', bad: 'Bad', circle: 'Circle' };

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function setupName(scene: string, shot: string | null): string {
  return shot ? `${scene} / ${shot}` : scene;
}

export function takeName(take: Pick<Clip, 'scene' | 'shot' | 'takeNumber'>): string {
  return `${setupName(take.scene, take.shot)} T${take.takeNumber}`;
}

/** "A", "A and B", "A, B and C". */
export function listed(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

export function dayName(day: Pick<Day, 'dayNumber' | 'daySuffix'>): string {
  return `Day ${day.dayNumber}${day.daySuffix}`;
}

const DATE_STYLES = {
  short: 'EEE d MMM',
  medium: 'EEE d MMM yyyy',
  long: 'EEEE d MMMM yyyy',
  plain: 'd MMM yyyy',
} as const;

/** Takes a calendar date or a timestamp. `parseISO` keeps a calendar date out of UTC. */
export function dateName(iso: string, style: keyof typeof DATE_STYLES): string {
  return format(parseISO(iso), DATE_STYLES[style]);
}

export function calendarDate(moment: Date): string {
  return format(moment, 'yyyy-MM-dd');
}

export function dayDetail(day: Day): string {
  return [dateName(day.date, 'medium'), day.unit].filter(Boolean).join(', ');
}

const MINUTE_MS = 60_000;

/** The clock where the take was logged. One from a file that gives no zone is shown in this device's. */
export function timeName({ loggedAt, zone }: Pick<Clip, 'loggedAt' | 'zone'>): string {
  const moment = new Date(loggedAt);
  const local = new Date(moment.getTime() + (zone ?? zoneAt(moment.getTime())) * MINUTE_MS);
  return [local.getUTCHours(), local.getUTCMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
}
