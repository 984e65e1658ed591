import type { Database } from '@/platform/sqlite';

import { toSchema3 } from './schema-3';
import { inTransaction } from './transaction';

type Migration = string | ((db: Database, onProgress: (done: number) => void) => Promise<void>);

/** Entry n takes the schema from version n to n + 1. Add to the end; never edit a released entry. */
export const MIGRATIONS: readonly Migration[] = [
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    productionTitle TEXT,
    director TEXT,
    defaultCamera TEXT,
    sortIndex INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    originDeviceId TEXT NOT NULL
  ) STRICT;

  CREATE TABLE shoot_days (
    id TEXT PRIMARY KEY NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    dayNumber INTEGER NOT NULL,
    daySuffix TEXT NOT NULL,
    unit TEXT,
    currentScene TEXT NOT NULL,
    currentShot TEXT NOT NULL,
    nextTakeNumber INTEGER NOT NULL,
    camera TEXT NOT NULL,
    filePrefix TEXT NOT NULL,
    fileNextNumber INTEGER NOT NULL,
    filePadding INTEGER NOT NULL,
    counters TEXT NOT NULL,
    editedAt TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX days_by_project ON shoot_days (projectId);

  CREATE TABLE takes (
    id TEXT PRIMARY KEY NOT NULL,
    dayId TEXT NOT NULL REFERENCES shoot_days (id) ON DELETE CASCADE,
    scene TEXT NOT NULL,
    shot TEXT,
    takeNumber INTEGER NOT NULL,
    rating TEXT NOT NULL CHECK (rating IN ('good', 'bad', 'circle')),
    camera TEXT NOT NULL,
    fileLabel TEXT NOT NULL,
    filePrefix TEXT,
    fileNumber INTEGER,
    filePadding INTEGER,
    card INTEGER NOT NULL,
    notes TEXT NOT NULL,
    loggedByName TEXT,
    loggedByPosition TEXT,
    editedAt TEXT NOT NULL,
    loggedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    setupKey TEXT NOT NULL,
    cameraKey TEXT NOT NULL,
    labelKey TEXT NOT NULL
  ) STRICT;
  CREATE INDEX takes_by_day ON takes (dayId, loggedAt, updatedAt);
  CREATE INDEX takes_by_setup ON takes (setupKey, dayId, takeNumber);
  CREATE INDEX takes_by_file ON takes (cameraKey, labelKey, card, dayId);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL,
    autofillEnabled INTEGER NOT NULL,
    autofillCamera TEXT NOT NULL,
    autofillName TEXT NOT NULL,
    autofillPosition TEXT NOT NULL,
    hapticsEnabled INTEGER NOT NULL,
    deviceId TEXT NOT NULL
  ) STRICT;
  `,
  // Each day keeps its own figures, so that a launch reads no takes. A take never changes its day.
  `
  ALTER TABLE shoot_days ADD COLUMN takeCount INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE shoot_days ADD COLUMN lastLoggedAt TEXT NOT NULL DEFAULT '';
  ALTER TABLE shoot_days ADD COLUMN lastEditedAt TEXT NOT NULL DEFAULT '';
  UPDATE shoot_days SET (takeCount, lastLoggedAt, lastEditedAt) = (
    SELECT count(*), ifnull(max(loggedAt), ''), ifnull(max(updatedAt), '')
    FROM takes WHERE dayId = shoot_days.id);

  CREATE TRIGGER take_added AFTER INSERT ON takes BEGIN
    UPDATE shoot_days SET takeCount = takeCount + 1, lastLoggedAt = max(lastLoggedAt, new.loggedAt),
      lastEditedAt = max(lastEditedAt, new.updatedAt) WHERE id = new.dayId;
  END;
  CREATE TRIGGER take_edited AFTER UPDATE ON takes BEGIN
    UPDATE shoot_days SET lastEditedAt = new.updatedAt WHERE id = new.dayId AND lastEditedAt < new.updatedAt;
  END;
  CREATE TRIGGER take_removed AFTER DELETE ON takes BEGIN
    UPDATE shoot_days SET takeCount = takeCount - 1,
      lastLoggedAt = (SELECT ifnull(max(loggedAt), '') FROM takes WHERE dayId = old.dayId) WHERE id = old.dayId;
  END;
  `,
  toSchema3,
];

export class NewerDatabaseError extends Error {}

/** `onUpgrade` hears how far it is, from 0 to 1. A new database is no upgrade. */
export async function migrate(
  db: Database,
  onUpgrade: (done: number) => void = () => {},
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(`The log has schema version ${version}.`);
  // Emptying the journal needs no space. Deleting it is a write in a browser, which a full disk can refuse.
  await db.execAsync('PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL; PRAGMA journal_mode = TRUNCATE');
  // Without this, iOS leaves a commit in the drive's cache, where a power loss can undo it.
  await db.execAsync('PRAGMA fullfsync = ON');
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    const report = (done: number): void => {
      if (version > 0) onUpgrade((index - version + done) / (migrations.length - version));
    };
    report(0);
    await inTransaction(db, async () => {
      await (typeof migration === 'string' ? db.execAsync(migration) : migration(db, report));
      await db.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
