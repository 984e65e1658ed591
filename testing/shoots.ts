import { randomUUID } from 'node:crypto';

import { addCamera, newCard, setCounter } from '@/commands/cameras';
import type { Command } from '@/commands/command';
import { goTo, logTake, nextShot } from '@/commands/slate';
import { editTake } from '@/commands/takes';
import { nextReel } from '@/domain/cards/reels';
import type { Held } from '@/domain/records/change';
import { createDay } from '@/domain/records/days';
import { stampChange } from '@/domain/records/edits';
import { createProject } from '@/domain/records/projects';
import { defaultSettings, RATINGS, type Clip, type Day } from '@/domain/records/schemas';
import { stateOf } from '@/domain/slate/following';
import { NOTE_PHRASES } from '@/domain/slate/notes';
import { ProjectIndex } from '@/domain/slate/project-index';
import { nextScene } from '@/domain/slate/setups';
import type { Slate } from '@/domain/slate/slate';
import { takeOf } from '@/domain/slate/takes';
import { writeProjectFile, type OutgoingDay } from '@/domain/transfer/write-file';

const DAY_MS = 86_400_000;
const FIRST_MORNING = Date.UTC(2024, 0, 8, 7);

export interface ShootPlan {
  name: string;
  /** The number of takes on each day. */
  days: readonly number[];
  /** How many cameras roll on every take. */
  cameras?: number;
  seed: number;
}

/** Numbers from 0 to 1, the same for the same seed. */
function randomFrom(seed: number): () => number {
  let state = seed;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** What the crew does between two takes, if anything. */
function betweenTakes({ state }: Slate, chance: number): Command[] {
  const scene = nextScene(state);
  if (chance < 0.04 && scene) return [goTo({ ...scene, takeNumber: 1 })];
  if (chance < 0.25) return [nextShot];
  if (chance > 0.27) return [];
  return state.lines.flatMap(({ camera, file }) =>
    [nextReel(file) ?? []].flat().map((first) => newCard(camera, first)),
  );
}

/** A project file of a shoot, played through the app's own commands with no database under them. */
export function shootFile({ name, days: takeCounts, cameras = 1, seed }: ShootPlan): {
  name: string;
  text: string;
} {
  const random = randomFrom(seed);
  const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)]!;
  const settings = defaultSettings(randomUUID());
  const { deviceId } = settings;
  const details = { name, productionTitle: '', director: '', defaultCamera: '' };
  const project = createProject(randomUUID(), [], details, deviceId, FIRST_MORNING);
  const index = new ProjectIndex();
  const shot: OutgoingDay[] = [];

  for (const [at, takeCount] of takeCounts.entries()) {
    let now = FIRST_MORNING + at * DAY_MS;
    const earlier = shot.slice(-1).map((each) => each.day);
    const label = { date: new Date(now).toISOString().slice(0, 10), dayNumber: at + 1, daySuffix: '' };
    let day: Day = createDay(randomUUID(), project.id, earlier, { ...label, unit: '', camera: 'A' }, now);
    const clips = new Map<string, Clip>();
    const held: Held = { project: () => project, day: () => day, clip: (id) => clips.get(id) };
    const slate = (): Slate => {
      const days = [...earlier, day];
      return {
        project,
        day,
        days,
        state: stateOf(day, days),
        takes: [],
        logs: new Map(),
        index,
        clip: held.clip,
      };
    };
    const play = (command: Command): readonly Clip[] => {
      const outcome = command(slate(), { now, settings, newId: randomUUID });
      const change = stampChange(outcome?.change ?? {}, held, { deviceId, now });
      day = change.days?.[0] ?? day;
      for (const clip of change.clips ?? []) clips.set(clip.id, clip);
      return change.clips ?? [];
    };

    if (at > 0) betweenTakes(slate(), 0).forEach(play);
    else
      [
        setCounter('A', { prefix: 'A001C', padding: 3 }),
        ...Array<Command>(cameras - 1).fill(addCamera),
      ].forEach(play);
    for (let count = 0; count < takeCount; count++) {
      now += Math.floor(DAY_MS / 2 / takeCount);
      const take = takeOf(play(logTake(pick(RATINGS))));
      if (random() < 0.3) play(editTake(take, { notes: pick(NOTE_PHRASES) }));
      betweenTakes(slate(), random()).forEach(play);
    }
    shot.push({ day, state: slate().state, clips: [...clips.values()] });
  }
  const bytes = writeProjectFile({ project, days: shot, wholeProject: true }, { deviceId, now: Date.now() });
  return { name: `${name}.takelog`, text: new TextDecoder().decode(bytes) };
}
