import type { Change } from '../records/change';
import { dayFile, liveCounter, ownCounter, sameCamera, withCounter, withoutCounter } from '../cards/counters';
import { countOf, formatLabel, stepFile, stepNumber, takeFile } from '../cards/file-label';
import type { Counter, Rating, Settings, Take } from '../records/schemas';
import { countersAt, reviseDay, slateStamp, type Slate } from './slate';

export interface Tap {
  id: string;
  rating: Rating;
  settings: Settings;
  now: number;
}

export interface Logged {
  take: Take;
  change: Change;
}

/** One tap: the take as the slate shows it, and the slate moved on by one take and one file. */
export function logTake(slate: Slate, { id, rating, settings, now }: Tap): Logged {
  const { day } = slate;
  const stamp = slateStamp(slate, now);
  const file = liveCounter(day, slate.days);
  const take: Take = {
    id,
    dayId: day.id,
    scene: day.currentScene,
    shot: day.currentShot || null,
    takeNumber: day.nextTakeNumber,
    rating,
    camera: day.camera,
    ...takeFile(file),
    card: file.card,
    notes: '',
    loggedByName: (settings.autofillEnabled && settings.autofillName) || null,
    loggedByPosition: (settings.autofillEnabled && settings.autofillPosition) || null,
    editedAt: {},
    loggedAt: stamp,
    updatedAt: stamp,
  };
  const own = ownCounter(day, day.camera);
  const use = { card: file.card, openedBy: own ? own.openedBy : id };
  const counters = countersAt(day, stepFile(file, 1), use, stamp);
  const nextTakeNumber = stepNumber(day.nextTakeNumber, 1);
  return { take, change: { takes: [take], days: [reviseDay(slate, { nextTakeNumber, counters }, stamp)] } };
}

export interface Undone extends Logged {
  /** False when the counter had moved since the take, and so stayed. */
  rewound: boolean;
}

function rewind(slate: Slate, take: Take, stamp: string): Counter[] | undefined {
  const counter = ownCounter(slate.day, take.camera);
  const file = countOf(take);
  if (!counter || !file) return undefined;
  if (counter.card !== take.card || formatLabel(counter) !== formatLabel(stepFile(file, 1))) return undefined;
  if (counter.openedBy === take.id) return withoutCounter(slate.day.counters, take.camera);

  const previous = slate.takes.find((other) => other !== take && sameCamera(other.camera, take.camera));
  const usedAt = previous?.loggedAt ?? counter.usedAt;
  return withCounter(slate.day.counters, { ...counter, ...file, changedAt: stamp, usedAt });
}

export function undoLastTake(slate: Slate, now: number): Undone | undefined {
  const take = slate.takes[0];
  if (!take) return undefined;
  const stamp = slateStamp(slate, now);
  const counters = rewind(slate, take, stamp);
  const file = countOf(take);
  const day = reviseDay(
    slate,
    {
      currentScene: take.scene,
      currentShot: take.shot ?? '',
      nextTakeNumber: take.takeNumber,
      camera: take.camera || slate.day.camera,
      counters: counters ?? slate.day.counters,
      // Shows only if the camera is left with no counter anywhere.
      ...(file && dayFile(file)),
    },
    stamp,
  );
  return { take, rewound: counters !== undefined, change: { removedTakes: [take.id], days: [day] } };
}

/** The counters stay, since the file is still on the card. */
export function deleteTake(slate: Slate, take: Take, now: number): Change {
  return { removedTakes: [take.id], days: [reviseDay(slate, {}, slateStamp(slate, now))] };
}
