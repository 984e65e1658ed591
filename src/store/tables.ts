import type { Clip, Day, Project, Settings } from '@/domain/records/schemas';

/**
 * Rows cross to and from SQLite as one JSON text. That is ten times faster than row by row,
 * and keeps numbers and text apart on every platform.
 */
export interface Table<T> {
  /** Takes a JSON list of `toRow` results. It updates in place, as a replace would cascade. */
  upsert: string;
  toRow(record: T): unknown[];
  /** Gives a JSON list of records. A join or WHERE clause can follow. */
  select: string;
}

/** How each kind of column is read into JSON. */
const READERS = {
  plain: (column: string) => column,
  json: (column: string) => `json(${column})`,
  boolean: (column: string) => `json(iif(${column}, 'true', 'false'))`,
  // SQLite writes a real number with 15 digits, and a place between two takes can need 17.
  real: (column: string) => `json(printf('%!.17g', ${column}))`,
};

// The offset keeps SQLite from inlining this, which would parse each row again for every column.
const PARSED_ROWS = '(SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)';

/** The fields are listed here, and held to the schemas by their types, so that a launch need not load zod. */
function table<T>(
  name: string,
  kinds: Record<keyof T & string, keyof typeof READERS>,
  derived: Record<string, (record: T) => unknown> = {},
): Table<T> {
  const fields = Object.keys(kinds) as (keyof T & string)[];
  const derivers = Object.values(derived);
  const columns = [...fields, ...Object.keys(derived)];
  const read = (field: keyof T & string): string => READERS[kinds[field]](field);
  return {
    upsert: `INSERT INTO ${name} (${columns.join()})
      SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM ${PARSED_ROWS} WHERE true
      ON CONFLICT (id) DO UPDATE SET ${columns
        .filter((column) => column !== 'id')
        .map((column) => `${column} = excluded.${column}`)
        .join()}`,
    toRow: (record) => [...fields.map((field) => record[field]), ...derivers.map((derive) => derive(record))],
    select: `SELECT json_group_array(json_object(${fields.map((field) => `'${field}', ${read(field)}`).join()})) FROM ${name}`,
  };
}

export const projectsTable = table<Project>('projects', {
  id: 'plain',
  name: 'plain',
  productionTitle: 'plain',
  director: 'plain',
  defaultCamera: 'plain',
  descriptions: 'json',
  aliases: 'json',
  edits: 'json',
  createdAt: 'plain',
  updatedAt: 'plain',
  originDeviceId: 'plain',
  deletedDays: 'json',
  sortIndex: 'plain',
  touchedAt: 'plain',
});
export const daysTable = table<Day>('shoot_days', {
  id: 'plain',
  projectId: 'plain',
  date: 'plain',
  dayNumber: 'plain',
  daySuffix: 'plain',
  unit: 'plain',
  currentScene: 'plain',
  currentShot: 'plain',
  nextTakeNumber: 'plain',
  followsSetup: 'boolean',
  cameras: 'json',
  followsCameras: 'boolean',
  counters: 'json',
  nextNote: 'plain',
  figures: 'json',
  aliases: 'json',
  tombstones: 'json',
  spareFiles: 'json',
  edits: 'json',
  createdAt: 'plain',
  updatedAt: 'plain',
});
export const settingsTable = table<Settings>(
  'settings',
  {
    theme: 'plain',
    autofillEnabled: 'boolean',
    autofillCamera: 'plain',
    autofillName: 'plain',
    autofillPosition: 'plain',
    hapticsEnabled: 'boolean',
    deviceId: 'plain',
  },
  { id: () => 1 },
);
export const clipsTable = table<Clip>('takes', {
  id: 'plain',
  dayId: 'plain',
  scene: 'plain',
  shot: 'plain',
  takeNumber: 'plain',
  rating: 'plain',
  camera: 'plain',
  fileLabel: 'plain',
  filePrefix: 'plain',
  fileNumber: 'plain',
  filePadding: 'plain',
  fullName: 'plain',
  card: 'plain',
  notes: 'plain',
  loggedByName: 'plain',
  loggedByPosition: 'plain',
  removedAt: 'plain',
  place: 'real',
  zone: 'plain',
  edits: 'json',
  loggedAt: 'plain',
  updatedAt: 'plain',
});
