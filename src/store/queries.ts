import type { Clip, Day, Figures, Project, Settings } from '@/domain/records/schemas';
import type { Database } from '@/platform/sqlite';

import { clipsTable, daysTable, projectsTable, settingsTable } from './tables';

export async function selectJson<T>(db: Database, sql: string, ...params: string[]): Promise<T> {
  const row = await db.getFirstAsync<{ json: string }>(`SELECT (${sql}) AS json`, ...params);
  return JSON.parse(row?.json ?? 'null') as T;
}

/** A migration leaves a day without figures. */
export type StoredDay = Omit<Day, 'figures'> & { figures: Figures | null };

/** Everything but the clips. */
export function selectLibrary(db: Database): Promise<[Settings[], Project[], StoredDay[]]> {
  const parts = [settingsTable.select, projectsTable.select, daysTable.select];
  // Joined as text, which spares SQLite parsing it all again.
  return selectJson(db, `SELECT '[' || ${parts.map((part) => `(${part})`).join(" || ',' || ")} || ']'`);
}

const ONE_OF = 'IN (SELECT value FROM json_each(?))';

export function selectClips(db: Database, dayIds: readonly string[]): Promise<Clip[]> {
  return selectJson(db, `${clipsTable.select} WHERE dayId ${ONE_OF}`, JSON.stringify(dayIds));
}

/** The ids of the days that hold any of these clips. */
export function selectDaysHolding(db: Database, clipIds: readonly string[]): Promise<string[]> {
  return selectJson(
    db,
    `SELECT json_group_array(DISTINCT dayId) FROM takes WHERE id ${ONE_OF}`,
    JSON.stringify(clipIds),
  );
}
