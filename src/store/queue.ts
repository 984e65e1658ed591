import type { Change } from '@/domain/records/change';
import type { Database } from '@/platform/sqlite';

import { writeChange } from './write-change';

const OVERDUE_MS = 1000;

/** The only way to the connection. Jobs run one at a time, and changes are written in order. */
export class Queue {
  /** Changes that are on screen but not yet in the database, oldest first. */
  private readonly pending: Change[] = [];
  private tail: Promise<unknown> = Promise.resolve();
  private failing = false;

  /** `onUnsaved` hears of the changes that have failed or waited a second, and hears again when there are none. */
  constructor(
    private readonly db: Database,
    private readonly onUnsaved: (unsaved: readonly Change[], failing: boolean) => void,
  ) {}

  run<T>(job: (db: Database) => Promise<T>): Promise<T> {
    const result = this.tail.then(() => job(this.db));
    this.tail = result.catch(() => {});
    return result;
  }

  write(change: Change): void {
    this.pending.push(change);
    const timer = setTimeout(() => this.onUnsaved(this.pending, this.failing), OVERDUE_MS);
    void this.flush().then(() => clearTimeout(timer));
  }

  /** Writes what is pending. A change that fails stays first in line, and the result is false. */
  flush(): Promise<boolean> {
    return this.run(async (db) => {
      try {
        while (this.pending[0]) {
          await writeChange(db, this.pending[0]);
          this.pending.shift();
        }
      } catch (error) {
        console.warn('A change could not be written.', error);
      }
      this.failing = this.pending.length > 0;
      this.onUnsaved(this.pending, this.failing);
      return !this.failing;
    });
  }
}
