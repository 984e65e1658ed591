import type { Database } from '@/platform/sqlite';

/** Only the queue may call this: two at once on one connection corrupt each other. */
export async function inTransaction(db: Database, work: () => Promise<void>): Promise<void> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    await work();
    await db.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and its complaint would hide the cause.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
