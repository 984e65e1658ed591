import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Day, Rating, Take } from './schemas';

export const RATING_NAMES: Record<Rating, string> = { good: 'Good', bad: 'Bad', circle: 'Circle' };

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function setupName(scene: string, shot: string | null): string {
  return shot ? `${scene} / ${shot}` : scene;
}

export function takeName(take: Take): string {
  return `${setupName(take.scene, take.shot)} T${take.takeNumber}`;
}

export function spokenTake(take: Take): string {
  const shot = take.shot ? ` shot ${take.shot}` : '';
  return `${take.scene}${shot} take ${take.takeNumber}, ${RATING_NAMES[take.rating]}, ${take.fileLabel}`;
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
