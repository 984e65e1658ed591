import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

function withJsonParsed(row) {
  const parsed = ['edits', 'counters', 'cameras', 'descriptions', 'figures']
    .filter((name) => name in row)
    .map((name) => [name, JSON.parse(row[name])]);
  return { ...row, ...Object.fromEntries(parsed) };
}

/** Real SQLite behind the calls that the app makes on expo-sqlite, with a way to make them fail. */
export async function openTestDatabase(bytes?) {
  const sqlite = new (await sqlJs).Database(bytes);
  const call = async (sql, work) => {
    // Yields, as a real driver does, so that overlapping callers would interleave.
    await Promise.resolve();
    if (db.failWhen?.(sql)) throw new Error('database or disk is full');
    return work();
  };
  const rows = (sql, params = []) => {
    const [result] = sqlite.exec(sql, params);
    return (
      result?.values.map((row) => Object.fromEntries(result.columns.map((name, at) => [name, row[at]]))) ?? []
    );
  };
  const db = {
    failWhen: undefined,
    execAsync: (sql) => call(sql, () => void sqlite.exec(sql)),
    runAsync: (sql, ...params) => call(sql, () => void sqlite.run(sql, params)),
    prepareAsync: async (sql) => ({
      executeAsync: (...params) => db.runAsync(sql, ...params),
      finalizeAsync: async () => {},
    }),
    getFirstAsync: (sql, ...params) => call(sql, () => rows(sql, params)[0] ?? null),
    rows,
    dump: () =>
      Object.fromEntries(
        ['projects', 'shoot_days', 'takes', 'settings'].map((table) => [
          table,
          rows(`SELECT * FROM ${table} ORDER BY id`).map(withJsonParsed),
        ]),
      ),
    /** Closes the database and returns its file. */
    close() {
      const file = sqlite.export();
      sqlite.close();
      return file;
    },
  };
  return db;
}

export const onAnyWrite = (sql) => /^(INSERT|DELETE)/.test(sql);
