// A wrong count makes every later label on the card wrong by the same amount. A shift puts them right
// together. The Take Editor and Check card both work theirs out, show it and apply it from here.
import { byId, groupBy, type Change } from '../records/change';
import { LIMITS } from '../records/fields';
import { lastEditAt } from '../records/edits';
import { compareDays, oldestFirst } from '../records/order';
import type { Clip, Day, FileCount } from '../records/schemas';
import { unusedCard } from '../slate/cameras';
import { clipsIn, EMPTY_LOG } from '../slate/day-log';
import { cardFileOf, stepOnCard } from '../slate/logging';
import type { Slate } from '../slate/slate';
import { relabelled } from '../slate/take-edits';
import { cardLog, cardLogKey, removedNumbers, type CardLog, type Entry } from './card-log';
import { withCounter, type CardFile } from './counters';
import { clipFile, fileKey, formatLabel } from './file-label';
import { reelOf } from './reels';

/** A clip or a day's counter, and the file that it gets. */
export type Move = Entry & { to: CardFile };

export interface Shift {
  camera: string;
  /** Oldest first. */
  moves: readonly Move[];
  /** The clip whose correction it follows from. */
  after?: Clip;
  /** New card was missed. The first move is the clip that opens the new card. */
  opensCard?: boolean;
}

/** A clip or a counter, at some number. */
export interface Numbered {
  clip?: Clip;
  number: number;
}

/**
 * How many of the entries after the file `previous` a shift reaches before the count was put right.
 * That is where the count already jumps as far the same way: over a gap, or back onto a used number.
 */
export function reachOfShift(previous: number, later: readonly Numbered[], by: number): number {
  let expected = previous + 1;
  const end = later.findIndex(({ clip, number }) => {
    const jump = number - expected;
    expected = clip ? number + 1 : number;
    return by > 0 ? jump >= by : jump <= by;
  });
  return end < 0 ? later.length : end;
}

function dayOf(slate: Slate, { dayId }: Clip): Day {
  return slate.days.find(({ id }) => id === dayId) ?? slate.day;
}

function samePrefix(a: FileCount, b: FileCount): boolean {
  return fileKey(a.prefix) === fileKey(b.prefix);
}

function staysInRange(entries: readonly Entry[], by: number): boolean {
  return entries.every(({ file }) => file.number + by >= 0 && file.number + by <= LIMITS.number);
}

function entriesAfter(slate: Slate, { entries }: CardLog, clip: Clip): Entry[] {
  const day = dayOf(slate, clip);
  return entries.filter((entry) => {
    if (entry.day.id !== day.id) return compareDays(entry.day, day) > 0;
    return !entry.clip || (entry.clip.id !== clip.id && oldestFirst(entry.clip, clip) > 0);
  });
}

function shiftsOf(slate: Slate, log: CardLog, after: Clip, previous: number, by: number): Shift[] {
  if (by === 0) return [];
  const later = entriesAfter(slate, log, after);
  const numbered = later.map(({ clip, file }) => ({ clip, number: file.number }));
  const reach = reachOfShift(previous, numbered, by);
  // A deleted take leaves a gap that looks like a correction, so there the longer shift is offered too.
  const stop = numbered[reach];
  const unsure = stop && by > 0 && removedNumbers(slate, log).has(stop.number - 1);
  return (unsure ? [later, later.slice(0, reach)] : [later.slice(0, reach)])
    .filter((moving) => moving.length > 0 && staysInRange(moving, by))
    .map((moving) => ({
      camera: log.camera,
      after,
      moves: moving.map((entry) => ({ ...entry, to: stepOnCard(entry.file, by) })),
    }));
}

/** The card after `from`, unless its own count leaves no room for `moved` before it. */
function cardAfter(slate: Slate, camera: string, from: CardFile, moved: readonly Move[]): number {
  const highest = moved.reduce((most, { clip, to }) => (clip ? Math.max(most, to.number) : most), 0);
  const next = { ...from, card: from.card + 1 };
  const hasRoom = cardLog(slate, camera, next).entries.every(({ file }) => file.number > highest);
  return hasRoom ? next.card : unusedCard(slate, camera, from);
}

/** A label on another reel, or one that starts the count again, says that the card was changed before `clip`. */
function newCardShifts(slate: Slate, log: CardLog, clip: Clip, was: CardFile, now: FileCount): Shift[] {
  const later = entriesAfter(slate, log, clip);
  const [first] = log.entries;
  const restarts =
    first?.clip &&
    first.clip.id !== clip.id &&
    now.number <= first.file.number &&
    now.number < was.number - 1;
  const [oldReel, reel] = [was, now].map((file) => reelOf(formatLabel(file))?.toLowerCase());
  const opens = oldReel ? reel && reel !== oldReel : restarts && samePrefix(was, now);
  if (!opens) return [];

  const by = now.number - was.number;
  const moving = [{ clip, day: dayOf(slate, clip), file: was }, ...later];
  if (!staysInRange(moving, by)) return [];
  const moves = moving.map((entry) => ({
    ...entry,
    to: { ...now, number: entry.file.number + by, card: was.card },
  }));
  const card = reel ? was.card : cardAfter(slate, log.camera, was, moves);
  const onCard = moves.map((move) => ({ ...move, to: { ...move.to, card } }));
  return [{ camera: log.camera, moves: onCard, opensCard: true }];
}

function shiftsAfter(slate: Slate, log: CardLog, clip: Clip, was: CardFile, now: FileCount): Shift[] {
  const by = samePrefix(was, now) ? now.number - was.number : 0;
  return [...newCardShifts(slate, log, clip, was, now), ...shiftsOf(slate, log, clip, was.number, by)];
}

/** What can follow from correcting `original`'s file to `corrected`, on this day and on later ones. */
export function offerShifts(slate: Slate, original: Clip, corrected: FileCount | undefined): Shift[] {
  const was = cardFileOf(original);
  if (!was || corrected?.padding !== was.padding) return [];
  return shiftsAfter(slate, cardLog(slate, original.camera, was), original, was, corrected);
}

/** A clip that was added on a label that the next take or the counter has, pushes those on by one. */
export function offerShiftsForAdded(slate: Slate, clip: Clip): Shift[] {
  const file = cardFileOf(clip);
  if (!file) return [];
  const log = cardLog(slate, clip.camera, file);
  const [next] = entriesAfter(slate, log, clip);
  return next?.file.number === file.number ? shiftsOf(slate, log, clip, file.number - 1, 1) : [];
}

/**
 * The same offer, for as long as two takes share `clip`'s file. The take whose label was corrected
 * last is taken to be right, or else the earlier one, and the takes after it count on from there.
 */
export function offerShiftsFromSameFile(slate: Slate, clip: Clip): Shift[] {
  const users = [...slate.index.usersOf(clip)].sort(oldestFirst);
  const right = users.reduce(
    (a, b) => (lastEditAt(b, 'fileLabel') > lastEditAt(a, 'fileLabel') ? b : a),
    users[0] ?? clip,
  );
  const file = cardFileOf(right);
  if (users.length < 2 || !file) return [];
  const log = cardLog(slate, right.camera, file);
  const [next] = entriesAfter(slate, log, right);
  return next ? shiftsAfter(slate, log, right, stepOnCard(next.file, -1), file) : [];
}

/** A removed take among those that move keeps its distance from the next, so that it is right if restored. */
function movesOfRemoved({ logs }: Slate, { camera, moves, after = moves[0]?.clip }: Shift): Move[] {
  if (!after || !moves[0]) return [];
  const key = cardLogKey(camera, moves[0].file);
  const moveOf = new Map(moves.map((move) => [move.clip?.id, move]));
  return [...groupBy(moves, ({ day }) => day.id)].flatMap(([dayId, onDay]) => {
    let next = onDay.find(({ clip }) => !clip);
    const newestFirst = clipsIn(logs.get(dayId) ?? EMPTY_LOG).sort((a, b) => oldestFirst(b, a));
    return newestFirst.flatMap((clip): Move[] => {
      const file = cardFileOf(clip);
      if (!file || cardLogKey(clip.camera, file) !== key) return [];
      if (clip.removedAt === null) next = moveOf.get(clip.id);
      if (clip.removedAt === null || !next || oldestFirst(clip, after) <= 0) return [];
      return [{ clip, day: next.day, file, to: stepOnCard(next.to, file.number - next.file.number) }];
    });
  });
}

/** Several shifts of one day's counters, or of several cameras, make one change. */
export function shiftChange(
  slate: Slate,
  ...shifts: readonly Shift[]
): Required<Pick<Change, 'clips' | 'days'>> {
  const held = byId(slate.days);
  const days = new Map<string, Day>();
  const clips: Clip[] = [];
  for (const shift of shifts) {
    for (const { clip, day, to } of [...shift.moves, ...movesOfRemoved(slate, shift)]) {
      if (clip)
        clips.push({
          ...relabelled(slate.clip(clip.id) ?? clip, formatLabel(to)),
          ...clipFile(to),
          card: to.card,
        });
      else days.set(day.id, withCounter(days.get(day.id) ?? held.get(day.id) ?? day, shift.camera, to));
    }
  }
  return { clips, days: [...days.values()] };
}
