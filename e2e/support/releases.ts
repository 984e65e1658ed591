import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openTestDatabase } from '../../testing/sqlite';
import { expect } from './test';

const FIXTURES = join(__dirname, '../../testing/fixtures');
const TAKES_A_DAY = 100;

export const RELEASES = readdirSync(FIXTURES);

/** Adds copies of the table's rows in turn, numbered `n`, with the given values in the columns that it has. */
function addCopies(db, table, count, values) {
  const columns = db.rows(`PRAGMA table_info(${table})`).map(({ name }) => values[name] ?? name);
  const [{ held }] = db.rows(`SELECT count(*) AS held FROM ${table}`);
  db.rows(`
    WITH RECURSIVE copies (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM copies LIMIT ${count}),
      originals AS MATERIALIZED (SELECT *, row_number() OVER () - 1 AS turn FROM ${table})
    INSERT INTO ${table} SELECT ${columns} FROM copies JOIN originals ON turn = n % ${held}`);
}

/** A copy of the database that a release stored, with this many more takes. */
export async function releasedDatabase(release, moreTakes) {
  const db = await openTestDatabase(readFileSync(join(FIXTURES, release, 'take-log.db')));
  addCopies(db, 'shoot_days', moreTakes / TAKES_A_DAY, {
    id: `'day-' || n`,
    dayNumber: 'n + 10',
    takeCount: '0',
  });
  addCopies(db, 'takes', moreTakes, {
    // Scattered, as real ids are.
    id: `printf('%08x', n * 2654435761 % 4294967296) || substr(id, 9)`,
    dayId: `'day-' || (n / ${TAKES_A_DAY})`,
    takeNumber: `n % ${TAKES_A_DAY} + 1`,
    loggedAt: `strftime('%Y-%m-%dT%H:%M:%fZ', loggedAt, -n || ' minutes')`,
  });
  const tables = db.dump();
  return { file: db.close(), tables };
}

const KEPT = {
  projects: ['id', 'name', 'productionTitle', 'director', 'sortIndex'],
  shoot_days: ['id', 'projectId', 'date', 'dayNumber', 'unit', 'currentScene', 'nextTakeNumber'],
  takes: ['id', 'dayId', 'scene', 'shot', 'takeNumber', 'rating', 'camera', 'fileLabel', 'notes', 'loggedAt'],
  settings: ['theme', 'autofillName', 'deviceId'],
};

/** Every row of the release is there with its values, and every day has its cameras and is counted. */
export function expectUpgraded(tables, released) {
  for (const [table, columns] of Object.entries(KEPT)) {
    const kept = (rows) => rows.map((row) => JSON.stringify(row, columns));
    expect(kept(tables[table])).toEqual(kept(released[table]));
  }
  expect(tables.shoot_days.filter(({ cameras, figures }) => cameras.length === 0 || !figures)).toEqual([]);
}

/** An upgrade holds a day's times back to the clock, so two upgrades of one database may differ in those alone. */
export function withoutClock(tables) {
  const days = tables.shoot_days.map(
    ({ figures: { activeAt, loggedHereAt, touchedAt, ...figures }, ...day }) => ({
      ...day,
      figures,
    }),
  );
  return { ...tables, shoot_days: days };
}
