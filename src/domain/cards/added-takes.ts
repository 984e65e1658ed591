// A take for a clip that is on the card and was never logged. It goes between the takes either side of it.
import type { Clip, Day, Rating } from '../records/schemas';
import type { Position } from '../slate/following';
import { newClip, onCamera, positionOf, type Context } from '../slate/logging';
import { sameSetup } from '../slate/setups';
import type { Slate } from '../slate/slate';
import { addedClip } from '../slate/take-edits';
import { slateKey, type Take } from '../slate/takes';
import type { CardCheck } from './check';
import { sameCamera } from './counters';
import { picksOf, type Repair, type Slot } from './lineup';

// How far from its neighbour an added take is placed when nothing bounds it, in the units of `place`.
const ROOM = 1000;

interface Gap {
  before?: Slot;
  after?: Slot;
  dayId: string;
  /** That day's takes, oldest first. */
  takes: Take[];
}

function gapAt(slate: Slate, { lineup }: CardCheck, number: number): Gap {
  const clips = lineup.slots.filter(({ clip }) => clip);
  const before = clips.findLast((slot) => slot.number < number);
  const after = clips.find((slot) => slot.number > number);
  // A day's counter shows how far that day got, so a clip from there on is a later day's.
  const wrapped = lineup.slots.find((slot) => !slot.clip && slot.entry.day.id === before?.entry.day.id);
  const neighbour = after && wrapped && wrapped.number <= number ? after : (before ?? after);
  const dayId = neighbour?.entry.day.id ?? slate.day.id;
  const onDay = (slot: Slot | undefined): Slot | undefined =>
    slot?.entry.day.id === dayId ? slot : undefined;
  const takes = [...(slate.logs.get(dayId)?.takes ?? [])].reverse();
  return { before: onDay(before), after: onDay(after), dayId, takes };
}

/** The day that a take for this clip goes on. */
export function dayOfAdded(slate: Slate, card: CardCheck, number: number): Day {
  const { dayId } = gapAt(slate, card, number);
  return slate.days.find(({ id }) => id === dayId) ?? slate.day;
}

function lacks(take: Take, camera: string): boolean {
  return !take.clips.some((clip) => sameCamera(clip.camera, camera));
}

/** A take in the gap that only other cameras have, or else the next take of the setup before it. */
export function suggestTake(
  slate: Slate,
  card: CardCheck,
  number: number,
): { position: Position; rating: Rating } {
  const { before, after, takes } = gapAt(slate, card, number);
  const added = picksOf(card.repairs, 'add').map(({ position }) => position);
  const unshot = takes.find(
    (take) =>
      take.place > (before?.clip?.place ?? -Infinity) &&
      take.place < (after?.clip?.place ?? Infinity) &&
      take.clips.some(({ camera }) => camera !== '') &&
      lacks(take, card.log.camera) &&
      !added.some((position) => slateKey(position) === take.slateKey),
  );
  if (unshot) return { position: positionOf(unshot), rating: unshot.rating };

  const setup = positionOf(before?.clip ?? after?.clip ?? slate.state);
  const takeNumber = added.reduce(
    (free, position) => (sameSetup(position, setup) ? Math.max(free, position.takeNumber + 1) : free),
    slate.index.nextTake(setup),
  );
  return { position: { ...setup, takeNumber }, rating: 'good' };
}

function placeIn({ before, after, takes }: Gap, number: number, now: number): number {
  if (before?.clip) {
    const low = before.clip.place;
    const high = Math.min(takes.find(({ place }) => place > low)?.place ?? Infinity, low + ROOM);
    return high - (high - low) / (number - before.number + 1);
  }
  return after?.clip ? after.clip.place - (after.number - number) : now + number / ROOM;
}

function clipFor(slate: Slate, card: CardCheck, pick: Repair & { kind: 'add' }, context: Context): Clip {
  const { number, position, rating } = pick;
  const { camera, file: model } = card.log;
  const gap = gapAt(slate, card, number);
  const file = { ...card.lineup.countAt(number), card: model.card };
  const fullName = card.lineup.onCard.get(number)?.fullName ?? null;
  const joined = gap.takes.find((take) => take.slateKey === slateKey(position) && lacks(take, camera));
  if (joined) return { ...addedClip(joined, camera, file, context), rating, fullName };

  const clip = newClip(gap.dayId, position, rating, context);
  const { loggedAt, zone } = gap.before?.clip ?? gap.after?.clip ?? clip;
  return {
    ...clip,
    ...onCamera(camera, file),
    fullName,
    loggedAt,
    zone,
    place: placeIn(gap, number, context.now),
  };
}

/** A pick lapses if a later shift has given its clip to a take. */
export function standingAdds({ repairs, lineup }: CardCheck): (Repair & { kind: 'add' })[] {
  const used = new Set(lineup.slots.flatMap(({ clip, number }) => (clip ? [number] : [])));
  return picksOf(repairs, 'add').filter(({ number }) => !used.has(number));
}

export function addedClips(slate: Slate, card: CardCheck, context: Context): Clip[] {
  return standingAdds(card).map((pick) => clipFor(slate, card, pick, context));
}
