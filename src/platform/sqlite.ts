import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import { holdDatabase } from './database-lock';

export interface Database extends Pick<SQLiteDatabase, 'execAsync' | 'getFirstAsync'> {
  runAsync(sql: string, json: string): Promise<void>;
}

/** Writes are prepared once, which halves a take's trips to SQLite. */
function keepingStatements(db: SQLiteDatabase): Database {
  const statements = new Map<string, SQLiteStatement>();
  return {
    execAsync: db.execAsync.bind(db),
    getFirstAsync: db.getFirstAsync.bind(db),
    async runAsync(sql, json) {
      const statement = statements.get(sql) ?? (await db.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        await statement.executeAsync(json);
      } catch (error) {
        // A statement that has failed repeats its error when it is next reset, or finalised.
        statements.delete(sql);
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    },
  };
}

export async function openDatabase(onWaiting: () => void): Promise<Database> {
  await holdDatabase(onWaiting);
  // Reopening a cached connection can crash on Android, so the app opens its own and keeps it.
  return keepingStatements(await openDatabaseAsync('take-log.db', { useNewConnection: true }));
}
