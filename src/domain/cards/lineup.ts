// Lays a card's log beside the files on it, with the repairs that the user has picked so far.
import { compareDays } from '../records/order';
import type { Clip, Day, FileCount, Rating } from '../records/schemas';
import type { Position } from '../slate/following';
import { endOfRun, shootingOrder, type CardClip } from './card-listing';
import type { Entry } from './card-log';
import type { CardFile } from './counters';
import { formatLabel } from './file-label';
import type { Placed } from './placing';
import { reachOfShift, type Shift } from './repair';

/** `toEnd` carries the shift to the end of the card. Otherwise it stops where the count was put right. */
export type Repair =
  | { kind: 'stray'; number: number; toEnd: boolean }
  | { kind: 'noFile'; clipId: string; toEnd: boolean }
  | { kind: 'add'; number: number; position: Position; rating: Rating }
  | { kind: 'align' };

/** Numbers in a lineup are in shooting order, so they go on past 9999 where the camera's start again. */
export interface Slot {
  entry: Entry;
  clip?: Clip;
  number: number;
}

export interface Lineup {
  /** The log's clips and counters, less the clips that had no file. */
  slots: readonly Slot[];
  noFile: readonly Clip[];
  onCard: ReadonlyMap<number, CardClip>;
  stills: ReadonlySet<number>;
  first: number;
  /** The card's last clip. */
  last: number;
  /** The number that the camera would use next. */
  next: number;
  countAt(number: number): FileCount;
  /** What the picks do to the log's labels, and where the counters end up. */
  shift: Shift;
}

function move(slots: readonly Slot[], by: number): void {
  for (const slot of slots) slot.number = Math.max(slot.number + by, 0);
}

function dropClip(
  slots: Slot[],
  { clipId, toEnd }: Repair & { kind: 'noFile' },
  onCard: Lineup['onCard'],
): Clip[] {
  const at = slots.findIndex(({ clip }) => clip?.id === clipId);
  const dropped = slots[at];
  if (!dropped?.clip) return [];
  slots.splice(at, 1);
  const later = slots.slice(at);
  // Past a number that is not on the card, the labels are right again.
  const hole = [dropped, ...later].findIndex(({ clip, number }) => clip && !onCard.has(number));
  const shared = slots.slice(0, at).findLast(({ clip }) => clip)?.number === dropped.number;
  const reach = shared ? 0 : Math.min(reachOfShift(dropped.number, later, -1), hole < 0 ? Infinity : hole);
  move(toEnd ? later : later.slice(0, reach), -1);
  return [dropped.clip];
}

function skipStray(slots: readonly Slot[], { number, toEnd }: Repair & { kind: 'stray' }): void {
  const from = slots.findIndex((slot) => slot.number >= number);
  const later = from < 0 ? [] : slots.slice(from);
  move(toEnd ? later : later.slice(0, reachOfShift(number - 1, later, 1)), 1);
}

export function picksOf<Kind extends Repair['kind']>(
  repairs: readonly Repair[],
  kind: Kind,
): (Repair & { kind: Kind })[] {
  return repairs.filter((repair): repair is Repair & { kind: Kind } => repair.kind === kind);
}

/** The counters that come after the card's last take. */
export function liveCounters(slots: readonly Slot[]): readonly Slot[] {
  return slots.slice(slots.findLastIndex(({ clip }) => clip) + 1);
}

export function highestLogged(slots: readonly Slot[]): number {
  return slots.reduce((most, { clip, number }) => (clip ? Math.max(most, number) : most), -Infinity);
}

/** `today` is the day whose slate the check was opened from. */
export function lineUp({ run, log, relabels }: Placed, repairs: readonly Repair[], today: Day): Lineup {
  const order = shootingOrder(run);
  const onCard = new Map(
    run.clips.map((clip) => [order(clip.count.number), clip] as const).sort(([a], [b]) => a - b),
  );
  const [first = 0] = onCard.keys();
  const end = endOfRun(run);
  const next = order(end.last.number) + 1;
  const { prefix, padding } = relabels ? end.last : log.file;
  const wraps = order(1) - 1;
  const countAt = (number: number): FileCount => ({
    prefix,
    padding,
    number: number > wraps ? number - wraps : number,
  });

  // Earlier faults come first, since each shift changes which take has the files after it.
  const slots = log.entries.map((entry): Slot => ({
    entry,
    clip: entry.clip,
    number: order(entry.file.number),
  }));
  if (relabels || picksOf(repairs, 'align').length > 0) {
    move(slots, first - (slots.find(({ clip }) => clip)?.number ?? slots[0]?.number ?? first));
  }
  const picked = new Map(picksOf(repairs, 'noFile').map((pick) => [pick.clipId, pick]));
  const noFile = log.entries.flatMap(({ clip }) => {
    const pick = clip && picked.get(clip.id);
    return pick ? dropClip(slots, pick, onCard) : [];
  });
  for (const pick of picksOf(repairs, 'stray').sort((a, b) => a.number - b.number)) skipStray(slots, pick);

  // Takes past the card's end show that the list is older than the log, so the counter only stays clear of them.
  const highest = highestLogged(slots);
  const counters = liveCounters(slots);
  const inUse = counters.findLastIndex(({ entry }) => compareDays(entry.day, today) <= 0);
  const live = new Set(counters.slice(Math.max(inUse, 0)));
  const settled = (slot: Slot): number => {
    if (!live.has(slot)) return slot.number;
    return highest < next ? next : Math.max(slot.number, highest + 1);
  };
  const moves = slots.flatMap((slot) => {
    const { entry } = slot;
    const number = settled(slot);
    const stays = !relabels && number === order(entry.file.number);
    const to: CardFile = stays ? entry.file : { ...countAt(number), card: entry.file.card };
    const confirms = !entry.clip && !entry.checked && live.has(slot);
    return confirms || formatLabel(to) !== formatLabel(entry.file) ? [{ ...entry, to }] : [];
  });

  return {
    slots,
    noFile,
    onCard,
    stills: new Set(run.stills.map(order)),
    first,
    last: order(end.newest.count.number),
    next,
    countAt,
    shift: { camera: log.camera, moves },
  };
}
