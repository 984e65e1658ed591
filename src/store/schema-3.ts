// This migration uses none of the app's rules, so that it stays the same when they change.
import type { Database } from '@/platform/sqlite';

import { selectJson } from './queries';

// Edits had a time and no device. They all count as one unknown device's, so that the later replaces the
// earlier, but each note's as another's, so that it is never taken as seen.
const unknownEdit = (time: string, by = `'?'`): string =>
  `json_array(json_object('by', ${by}, 'at', unixepoch(${time}) * 1000 + substr(${time}, 21, 3)))`;

const CLIP_EDITS = `iif(editedAt = '{}', editedAt, (
  SELECT json_group_object(field, ${unknownEdit('time', `'?' || iif(field = 'notes', time, '')`)}) FROM (
    SELECT key AS field, value AS time FROM json_each(editedAt)
    UNION ALL SELECT 'removedAt', max(value) FROM json_each(editedAt))))`;

const TAKES_PER_STEP = 2000;

const NEW_TAKES = `
  DROP TRIGGER take_added;
  DROP TRIGGER take_edited;
  DROP TRIGGER take_removed;

  ALTER TABLE takes RENAME TO earlier_takes;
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
    fullName TEXT,
    card INTEGER NOT NULL,
    notes TEXT NOT NULL,
    loggedByName TEXT,
    loggedByPosition TEXT,
    removedAt TEXT,
    place REAL NOT NULL,
    zone INTEGER,
    edits TEXT NOT NULL,
    loggedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
`;

const copyTakes = (afterRow: number): string => `
  INSERT INTO takes (id, dayId, scene, shot, takeNumber, rating, camera, fileLabel, filePrefix, fileNumber,
      filePadding, card, notes, loggedByName, loggedByPosition, edits, loggedAt, updatedAt, place)
    SELECT id, dayId, scene, shot, takeNumber, rating, camera, fileLabel, filePrefix, fileNumber,
      filePadding, card, notes, loggedByName, loggedByPosition, ${CLIP_EDITS}, loggedAt, updatedAt,
      unixepoch(loggedAt) * 1000 + substr(loggedAt, 21, 3)
    FROM earlier_takes WHERE rowid > ${afterRow} AND rowid <= ${afterRow + TAKES_PER_STEP};
`;

const NEW_SHAPE = `
  DROP TABLE earlier_takes;
  CREATE INDEX takes_by_day ON takes (dayId);

  ALTER TABLE projects ADD COLUMN descriptions TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE projects ADD COLUMN aliases TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE projects ADD COLUMN edits TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE projects ADD COLUMN deletedDays TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE projects ADD COLUMN touchedAt TEXT NOT NULL DEFAULT '';
  UPDATE projects SET touchedAt = updatedAt;

  ALTER TABLE shoot_days ADD COLUMN followsSetup INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE shoot_days ADD COLUMN cameras TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE shoot_days ADD COLUMN followsCameras INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE shoot_days ADD COLUMN nextNote TEXT NOT NULL DEFAULT '';
  ALTER TABLE shoot_days ADD COLUMN aliases TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE shoot_days ADD COLUMN spareFiles TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE shoot_days ADD COLUMN tombstones TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE shoot_days ADD COLUMN edits TEXT NOT NULL DEFAULT '{}';
  -- Figures that are null are counted when the log opens.
  ALTER TABLE shoot_days ADD COLUMN figures TEXT;
  UPDATE shoot_days SET followsSetup = takeCount = 0 AND editedAt ->> 'position' IS NULL
    AND updatedAt > '1970-01-01T00:00:00.000Z';
`;

const DROPPED_COLUMNS = [
  'camera',
  'filePrefix',
  'fileNextNumber',
  'filePadding',
  'editedAt',
  'takeCount',
  'lastLoggedAt',
  'lastEditedAt',
];

interface EarlierCounter {
  camera: string;
  prefix: string;
  number: number;
  padding: number;
  card: number;
  changedAt?: string;
}

/** `shown` is the day's own camera and next file. */
type EarlierDay = [
  id: string,
  shown: EarlierCounter,
  counters: EarlierCounter[],
  editedAt: Partial<Record<'label' | 'unit' | 'position', string>>,
];

const EARLIER_DAYS = `SELECT json_group_array(json_array(id, json_object('camera', camera, 'prefix', filePrefix,
  'number', fileNextNumber, 'padding', filePadding, 'card', 1), json(counters), json(editedAt))) FROM shoot_days`;

function dayEdits([, , counters, { label, unit, position }]: EarlierDay): object {
  const times = Object.entries({ date: label, dayNumber: label, unit, position }).concat(
    counters.map(({ camera, changedAt }) => [`counter ${camera.toLowerCase()}`, changedAt]),
  );
  return Object.fromEntries(
    times.flatMap(([field, time]) => (time ? [[field, [{ by: '?', at: Date.parse(time) }]]] : [])),
  );
}

/** Only the day's current camera rolls. Up to three others that it counted are on the readout, switched off. */
function withCameraLines([id, shown, earlier]: EarlierDay): unknown[] {
  const others = earlier.filter(({ camera }) => camera.toLowerCase() !== shown.camera.toLowerCase());
  const cameras = [shown, ...others.slice(0, 3)].map(({ camera }, at) => ({
    name: camera,
    rolling: at === 0,
  }));
  const counters = [...earlier, ...(others.length === earlier.length ? [shown] : [])].map((counter) => {
    const { camera, prefix, number, padding, card } = counter;
    return {
      camera,
      prefix,
      number,
      padding,
      card,
      standing: counter === shown ? 'proposed' : 'checked',
    };
  });
  return [id, cameras, counters];
}

/** Cameras that roll together, removed takes, descriptions, full names and time zones. */
export async function toSchema3(db: Database, onProgress: (done: number) => void): Promise<void> {
  await db.execAsync(NEW_TAKES);
  const lastRow = await selectJson<number>(db, 'SELECT ifnull(max(rowid), 0) FROM earlier_takes');
  for (let row = 0; row < lastRow; row += TAKES_PER_STEP) {
    onProgress(row / lastRow);
    await db.execAsync(copyTakes(row));
  }
  await db.execAsync(NEW_SHAPE);
  const days = await selectJson<EarlierDay[]>(db, EARLIER_DAYS);
  await db.runAsync(
    `UPDATE shoot_days SET cameras = value -> 1, counters = value -> 2, edits = value -> 3
      FROM json_each(?) AS upgraded WHERE shoot_days.id = value ->> 0`,
    JSON.stringify(days.map((day) => [...withCameraLines(day), dayEdits(day)])),
  );
  await db.execAsync(
    DROPPED_COLUMNS.map((column) => `ALTER TABLE shoot_days DROP COLUMN ${column}`).join(';'),
  );
}
