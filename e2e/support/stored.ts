import { openTestDatabase } from '../../testing/sqlite';
import { DATABASE, readFileOf } from './database-files';
import { expect } from './test';
import { databaseIdle } from './transactions';

/** The database as it is on the disk once the app has done writing. The page needs `watchCalls`. */
export async function storedFile(page) {
  await databaseIdle(page);
  return readFileOf(page, DATABASE);
}

/** The tables of a database, once SQLite has found it sound. */
export async function tablesOf(file) {
  const db = await openTestDatabase(file);
  expect(db.rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(db.rows('PRAGMA foreign_key_check')).toEqual([]);
  const tables = db.dump();
  db.close();
  return tables;
}

export async function storedOn(page) {
  return tablesOf(await storedFile(page));
}
