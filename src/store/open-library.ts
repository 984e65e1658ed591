import { byId, groupBy } from '@/domain/records/change';
import { countTakes } from '@/domain/records/figures';
import { defaultSettings, type Clip, type Day } from '@/domain/records/schemas';
import { latest, toStamp } from '@/domain/records/stamps';
import { logOf } from '@/domain/slate/day-log';
import { newId } from '@/platform/ids';
import type { Database } from '@/platform/sqlite';

import { inUserOrder, type Library } from './library';
import { migrate } from './migrations';
import { selectClips, selectLibrary, type StoredDay } from './queries';
import { writeChange } from './write-change';

const DAYS_PER_STEP = 20;

function counted(day: StoredDay, clips: readonly Clip[], now: number): Day {
  const figures = countTakes(logOf(clips).takes);
  const notAhead = (stamp: string): string => (stamp < toStamp(now) ? stamp : toStamp(now));
  const activeAt = notAhead(figures.lastLoggedAt);
  const touchedAt = notAhead(latest([day.updatedAt, ...clips.map((clip) => clip.updatedAt)]));
  return { ...day, figures: { ...figures, activeAt, loggedHereAt: activeAt, touchedAt } };
}

/** Migrates the database and reads all but its clips. `onUpgrade` hears how far an upgrade is, from 0 to 1. */
export async function openLibrary(
  db: Database,
  now: number,
  onUpgrade: (done: number) => void,
): Promise<Library> {
  // The migration is about half of the wait, and counting the days is the rest.
  await migrate(db, (done) => onUpgrade(done / 2));
  const [[stored], projects, storedDays] = await selectLibrary(db);
  const settings = stored ?? defaultSettings(newId());
  if (!stored) await writeChange(db, { settings });

  const days = byId(storedDays.filter((day): day is Day => day.figures !== null));
  const uncounted = storedDays.filter((day) => day.figures === null);
  for (let start = 0; start < uncounted.length; start += DAYS_PER_STEP) {
    onUpgrade((1 + start / uncounted.length) / 2);
    const step = uncounted.slice(start, start + DAYS_PER_STEP);
    const clips = groupBy(
      await selectClips(
        db,
        step.map(({ id }) => id),
      ),
      (clip) => clip.dayId,
    );
    const done = step.map((day) => counted(day, clips.get(day.id) ?? [], now));
    await writeChange(db, { days: done });
    for (const day of done) days.set(day.id, day);
  }
  return { settings, projects: inUserOrder(projects), days, logs: new Map() };
}
