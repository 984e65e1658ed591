import type { Change } from '@/domain/records/change';
import type { Database } from '@/platform/sqlite';

import { daysTable, projectsTable, settingsTable, clipsTable, type Table } from './tables';
import { inTransaction } from './transaction';

const ROWS_PER_STATEMENT = 2000;

async function upsert<T>(db: Database, table: Table<T>, records: readonly T[] = []): Promise<void> {
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const rows = records.slice(start, start + ROWS_PER_STATEMENT).map(table.toRow);
    await db.runAsync(table.upsert, JSON.stringify(rows));
  }
}

async function deleteRows(
  db: Database,
  table: 'projects' | 'shoot_days' | 'takes',
  ids: readonly string[] = [],
): Promise<void> {
  if (ids.length === 0) return;
  await db.runAsync(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, JSON.stringify(ids));
}

export function writeChange(db: Database, change: Change): Promise<void> {
  return inTransaction(db, async () => {
    await upsert(db, settingsTable, change.settings && [change.settings]);
    await upsert(db, projectsTable, change.projects);
    await upsert(db, daysTable, change.days);
    await upsert(db, clipsTable, change.clips);
    // Deletions come last, so that days have left a merged project before it cascades.
    await deleteRows(db, 'takes', change.deletedClips);
    await deleteRows(db, 'shoot_days', change.deletedDays);
    await deleteRows(db, 'projects', change.deletedProjects);
  });
}
