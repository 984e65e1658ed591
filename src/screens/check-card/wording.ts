import type { CardClip, Run } from '@/domain/cards/card-listing';
import { shootingOrder } from '@/domain/cards/card-listing';
import { isClipEntry, type CardLog } from '@/domain/cards/card-log';
import type { CardCheck, Logged } from '@/domain/cards/check';
import { formatLabel } from '@/domain/cards/file-label';
import { reelOf } from '@/domain/cards/reels';
import { counted, dayName, listed, takeName } from '@/domain/records/wording';

const NAMED = 4;

export const MISSED_NEW_CARD = 'If New card was missed, correct the label of the new card’s first take.';

/** A few items in full, or the first and last of many. */
export function some(items: readonly string[]): string {
  return items.length <= NAMED ? listed(items) : `${items.slice(0, NAMED - 1).join(', ')} … ${items.at(-1)}`;
}

/** "Camera A, card A003, Day 3". */
export function cardName({ camera, file, entries }: CardLog): string {
  const shot = entries.filter(isClipEntry);
  const [first, last] = [shot[0]?.day, shot.at(-1)?.day];
  const days = first && last && (first === last ? dayName(first) : `${dayName(first)} to ${dayName(last)}`);
  const card = `${camera ? `Camera ${camera}, card` : 'Card'} ${reelOf(formatLabel(file)) ?? file.card}`;
  return days ? `${card}, ${days}` : card;
}

/** "20 clips, C0073 to C0092". */
export function runName(run: Run): string {
  const order = shootingOrder(run);
  const counts = run.clips.map(({ count }) => count).sort((a, b) => order(a.number) - order(b.number));
  const ends = counts.filter((_, index) => index === 0 || index === counts.length - 1).map(formatLabel);
  return `${counted(counts.length, 'clip')}, ${ends.join(' to ')}`;
}

/** The label as the card has it, or as the log would. */
export function labelAt({ lineup }: CardCheck, number: number): string {
  return formatLabel(lineup.onCard.get(number)?.count ?? lineup.countAt(number));
}

export function labelsAt(card: CardCheck, numbers: readonly number[]): string {
  const [first = 0, last = 0] = [numbers[0], numbers.at(-1)];
  return numbers.length > 2 && last - first === numbers.length - 1
    ? `${labelAt(card, first)} to ${labelAt(card, last)}`
    : some(numbers.map((number) => labelAt(card, number)));
}

export function takesAt(card: CardCheck, logged: readonly Logged[]): string {
  return some(logged.map(({ clip, number }) => `${takeName(clip)} (${labelAt(card, number)})`));
}

export function matching(count: number): string {
  return `${counted(count, 'clip')} ${count === 1 ? 'matches' : 'match'}`;
}

export function clockName(time: CardClip['time']): string | undefined {
  return time === undefined ? undefined : new Date(time * 1000).toISOString().slice(11, 16);
}
