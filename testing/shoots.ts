import { randomUUID } from 'node:crypto';

import { chooseCamera, switchCamera } from '@/domain/slate/cameras';
import type { Change } from '@/domain/records/change';
import { liveCounter } from '@/domain/cards/counters';
import { createDay } from '@/domain/records/days';
import { logTake } from '@/domain/slate/logging';
import { createProject } from '@/domain/records/projects';
import { defaultSettings, RATINGS, type Day, type Take } from '@/domain/records/schemas';
import { nextReel } from '@/domain/cards/reels';
import { nextScene, nextShot } from '@/domain/slate/setups';
import { positionAt, setCounter, setPosition, setupOf, startCard, type Slate } from '@/domain/slate/slate';
import { editTake, NOTE_PHRASES } from '@/domain/records/take-edits';
import { bundle } from '@/domain/transfer/bundle';
import { writeProjectFile } from '@/domain/transfer/write-file';

const DAY_MS = 86_400_000;
const FIRST_MORNING = Date.UTC(2024, 0, 8, 7);

export interface ShootPlan {
  name: string;
  /** The number of takes on each day. */
  days: readonly number[];
  seed: number;
}

/** Numbers from 0 to 1, the same for the same seed. */
function randomFrom(seed: number): () => number {
  let state = seed;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** What the crew does between two takes, if anything. */
function betweenTakes(slate: Slate, chance: number, now: number): Change {
  const { day, days } = slate;
  const setup = (chance < 0.04 ? nextScene : nextShot)(setupOf(day));
  if (chance < 0.25 && setup) return setPosition(slate, positionAt(day, setup), now);
  const reel = nextReel(liveCounter(day, days));
  if (chance < 0.27 && reel) return startCard(slate, reel, now);
  if (chance < 0.32)
    return switchCamera(slate, chooseCamera(slate, day.camera === 'A' ? 'B' : 'A', true), now);
  return {};
}

/** A project file of a two-camera shoot, played through the app's own rules. */
export function shootFile({ name, days: takeCounts, seed }: ShootPlan): { name: string; text: string } {
  const random = randomFrom(seed);
  const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)]!;
  const settings = defaultSettings(randomUUID());
  const details = { name, productionTitle: '', director: '', defaultCamera: '' };
  const project = createProject(randomUUID(), [], details, settings.deviceId, FIRST_MORNING);
  const days: Day[] = [];
  const takes: Take[] = [];

  for (const [index, takeCount] of takeCounts.entries()) {
    let now = FIRST_MORNING + index * DAY_MS;
    const date = new Date(now).toISOString().slice(0, 10);
    let day = createDay(
      randomUUID(),
      project.id,
      days,
      { date, dayNumber: index + 1, unit: '', camera: 'A' },
      now,
    );
    const slate = (): Slate => ({ day, days, takes: [] });
    const apply = (change: Change): unknown => (day = change.days?.[0] ?? day);
    if (index === 0) apply(setCounter(slate(), { prefix: 'A001C', number: 1, padding: 3 }, now));
    else apply(betweenTakes(slate(), 0, now));
    for (let count = 0; count < takeCount; count++) {
      now += DAY_MS / 2 / takeCount;
      const { take, change } = logTake(slate(), { id: randomUUID(), rating: pick(RATINGS), settings, now });
      apply(change);
      takes.push(random() < 0.3 ? editTake(take, { notes: pick(NOTE_PHRASES) }, now) : take);
      apply(betweenTakes(slate(), random(), now));
    }
    days.push(day);
  }
  return {
    name: `${name}.takelog`,
    text: writeProjectFile(bundle(project, days, takes), settings.deviceId, Date.now()),
  };
}
