import { openTestDatabase } from '../../testing/sqlite';
import { expect } from './test';

/** The tables of a profile's database, once SQLite has found it sound. The app must be closed. */
export async function storedOn(profile) {
  const db = await openTestDatabase((await profile.databaseFiles()).get('take-log.db'));
  expect(db.rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(db.rows('PRAGMA foreign_key_check')).toEqual([]);
  const tables = db.dump();
  db.close();
  return tables;
}
