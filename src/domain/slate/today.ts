// Two mornings later, Continue still leads to the old day. These rules notice that, and put it right.
import { cardKey, ownCounter, withCounter } from '../cards/counters';
import type { Change } from '../records/change';
import type { Day } from '../records/schemas';
import { WRAP_MS } from '../records/stamps';
import { calendarDate } from '../records/wording';
import { atPosition, camerasOf, keepingFile, unitKey, withCameras, type Line } from './following';
import { cardFileOf, onCamera, positionAfter } from './logging';
import type { Slate } from './slate';
import type { Take } from './takes';

function isPast(day: Day, now: number): boolean {
  return day.date < calendarDate(new Date(now));
}

export function hasWrapped(day: Day, now: number): boolean {
  const { lastLoggedAt } = day.figures;
  return lastLoggedAt !== '' && now - Date.parse(lastLoggedAt) > WRAP_MS && isPast(day, now);
}

/** Today's day of the same unit, or else one that names no unit. */
export function todayAfter(day: Day, days: readonly Day[], now: number): Day | undefined {
  const date = calendarDate(new Date(now));
  const todays = days.filter((other) => other.date === date);
  return todays.find((other) => unitKey(other) === unitKey(day)) ?? todays.find((other) => !other.unit);
}

/** The takes logged today on a day that had wrapped, newest first. */
export function lateTakes({ day, takes }: Pick<Slate, 'day' | 'takes'>, now: number): Take[] {
  if (!isPast(day, now) || hasWrapped(day, now)) return [];
  const count = takes.findIndex((take, at) => take.place - (takes[at + 1]?.place ?? Infinity) > WRAP_MS) + 1;
  const first = takes[count - 1];
  return first && calendarDate(new Date(first.loggedAt)) > day.date ? takes.slice(0, count) : [];
}

/** Today's own counter stands, unless the late takes have gone past it on the same card. */
function carriesOver(today: Day, { camera, file }: Line): boolean {
  const own = ownCounter(today, camera);
  if (!own || own.standing !== 'checked') return true;
  return cardKey(onCamera(camera, own)) === cardKey(onCamera(camera, file)) && own.number < file.number;
}

/** Today's slate carries on from the late takes, and the old day is left as it wrapped. */
export function moveLateChange(from: Slate, today: Day, late: readonly Take[]): Change {
  const clips = late.flatMap((take) => take.clips);
  const wrappedOn = from.takes[late.length];
  // Newest first, so each counter ends on its camera's first late file.
  const old = clips.reduce(
    (day, clip) => {
      const file = cardFileOf(clip);
      return file && clip.camera ? withCounter(day, clip.camera, file) : day;
    },
    wrappedOn ? atPosition(from.day, positionAfter(wrappedOn)) : from.day,
  );
  const { lines } = from.state;
  const started = today.figures.takeCount > 0;
  const carried = lines
    .filter((line) => carriesOver(today, line))
    .reduce(
      (day, { camera, file }) => keepingFile(day, camera, file),
      started ? today : withCameras(atPosition(today, from.state), camerasOf(lines)),
    );
  const notes = today.nextNote === '' ? ['', old.nextNote] : [old.nextNote, today.nextNote];
  return {
    clips: clips.map((clip) => ({ ...clip, dayId: today.id })),
    days: [old, carried].map((day, at) => ({ ...day, nextNote: notes[at] ?? '' })),
  };
}
