import {
  clipSchema,
  daySchema,
  projectSchema,
  settingsSchema,
  type Clip,
  type Day,
  type Project,
  type Settings,
} from '@/domain/records/schemas';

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

const JSON_COLUMNS = new Set([
  'aliases',
  'cameras',
  'counters',
  'deletedDays',
  'descriptions',
  'edits',
  'figures',
  'spareFiles',
  'tombstones',
]);
const BOOLEAN_COLUMNS = new Set(['autofillEnabled', 'hapticsEnabled', 'followsSetup', 'followsCameras']);

// The offset keeps SQLite from inlining this, which would parse each row again for every column.
const PARSED_ROWS = '(SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)';

function table<T>(
  name: string,
  shape: Record<keyof T & string, unknown>,
  derived: Record<string, (record: T) => unknown> = {},
): Table<T> {
  const fields = Object.keys(shape) as (keyof T & string)[];
  const derivers = Object.values(derived);
  const columns = [...fields, ...Object.keys(derived)];
  const read = (field: string): string => {
    if (BOOLEAN_COLUMNS.has(field)) return `json(iif(${field}, 'true', 'false'))`;
    // SQLite writes a real number with 15 digits, and a place between two takes can need 17.
    if (field === 'place') return `json(printf('%!.17g', place))`;
    return JSON_COLUMNS.has(field) ? `json(${field})` : field;
  };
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

export const projectsTable = table<Project>('projects', projectSchema.shape);
export const daysTable = table<Day>('shoot_days', daySchema.shape);
export const settingsTable = table<Settings>('settings', settingsSchema.shape, { id: () => 1 });
export const clipsTable = table<Clip>('takes', clipSchema.shape);
