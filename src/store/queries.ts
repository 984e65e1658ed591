import type { OtherDays } from '@/domain/slate/advice';
import { cameraKey } from '@/domain/cards/counters';
import { fileKey } from '@/domain/cards/file-label';
import type { Day, Project, Settings, Take } from '@/domain/records/schemas';
import { setupKey } from '@/domain/slate/setups';
import type { Database } from '@/platform/sqlite';

import { daysTable, projectsTable, settingsTable, takesTable } from './tables';

/** The times are blank until the day has a take. */
export interface DayStats {
  takeCount: number;
  lastLoggedAt: string;
  lastEditedAt: string;
}

async function selectJson<T>(db: Database, sql: string, ...params: (string | number)[]): Promise<T> {
  const row = await db.getFirstAsync<{ json: string }>(`SELECT (${sql}) AS json`, ...params);
  return JSON.parse(row?.json ?? 'null') as T;
}

const STATS = `SELECT json_group_array(json_array(id, json_object(
    'takeCount', takeCount, 'lastLoggedAt', lastLoggedAt, 'lastEditedAt', lastEditedAt))) FROM shoot_days`;

export type StoredLibrary = [Settings[], Project[], Day[], [dayId: string, DayStats][]];

/** Everything but the takes themselves. */
export function selectLibrary(db: Database): Promise<StoredLibrary> {
  const parts = [settingsTable.select, projectsTable.select, daysTable.select, STATS];
  return selectJson(db, `SELECT json_array(${parts.map((part) => `json((${part}))`).join()})`);
}

export function selectTakes(
  db: Database,
  column: 'id' | 'dayId',
  values: readonly string[],
): Promise<Take[]> {
  return selectJson(
    db,
    `${takesTable.select} WHERE ${column} IN (SELECT value FROM json_each(?))`,
    JSON.stringify(values),
  );
}

// ?1 is a project and ?2 the day to leave out. The plus keeps SQLite on the narrower index.
const ON_OTHER_DAYS = '+dayId IN (SELECT id FROM shoot_days WHERE projectId = ?1 AND id <> ?2)';

export type SlateKeys = Pick<Day, 'id' | 'projectId' | 'currentScene' | 'currentShot' | 'camera'> & {
  label: string;
  card: number;
};

export function selectOtherDays(db: Database, slate: SlateKeys): Promise<OtherDays> {
  return selectJson(
    db,
    `SELECT json_object(
      'highestTake', (SELECT ifnull(max(takeNumber), 0) FROM takes WHERE setupKey = ?3 AND ${ON_OTHER_DAYS}),
      'labelUse', json((SELECT json_object('dayId', dayId, 'card', card) FROM takes
        WHERE cameraKey = ?4 AND labelKey = ?5 AND ${ON_OTHER_DAYS} ORDER BY card = ?6 DESC, card DESC LIMIT 1)))`,
    slate.projectId,
    slate.id,
    setupKey(slate.currentScene, slate.currentShot),
    cameraKey(slate.camera),
    fileKey(slate.label),
    slate.card,
  );
}

export async function selectCameraHasRolled(db: Database, day: Day): Promise<boolean> {
  const sql = `SELECT EXISTS (SELECT 1 FROM takes WHERE cameraKey = ?3 AND ${ON_OTHER_DAYS})`;
  return Boolean(await selectJson<number>(db, sql, day.projectId, day.id, cameraKey(day.camera)));
}

/** Ids of the day's takes that share a camera, card and label with a take of another day. */
export function selectClashesElsewhere(db: Database, projectId: string, dayId: string): Promise<string[]> {
  return selectJson(
    db,
    `SELECT json_group_array(id) FROM takes AS own WHERE dayId = ?2 AND labelKey <> '' AND EXISTS (
      SELECT 1 FROM takes WHERE cameraKey = own.cameraKey AND labelKey = own.labelKey AND card = own.card
        AND ${ON_OTHER_DAYS})`,
    projectId,
    dayId,
  );
}
