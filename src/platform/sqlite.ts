import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { holdDatabase } from './database-lock';

export type Database = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getFirstAsync'>;

export async function openDatabase(onWaiting: () => void): Promise<Database> {
  await holdDatabase(onWaiting);
  // Reopening a cached connection can crash on Android, so the app opens its own and keeps it.
  return openDatabaseAsync('take-log.db', { useNewConnection: true });
}
