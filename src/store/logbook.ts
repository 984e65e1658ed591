import { createStore, type StoreApi } from 'zustand/vanilla';

import { assertValid, byId, type Change } from '@/domain/records/change';
import { startLog } from '@/domain/slate/day-log';
import { defaultSettings, type Take } from '@/domain/records/schemas';
import type { Slate } from '@/domain/slate/slate';
import { newId } from '@/platform/ids';
import type { Database } from '@/platform/sqlite';

import { applyChange, daysOf, inUserOrder, type Library } from './library';
import { migrate } from './migrations';
import { selectLibrary, selectTakes } from './queries';
import { Queue } from './queue';
import { writeChange } from './write-change';

export const SETTINGS_ID = 'settings';

export interface LogbookState extends Library {
  /** Ids of the records whose last change could not be written. Empty while all is well. */
  unsaved: ReadonlySet<string>;
}

function touchedIds(change: Change): string[] {
  return [
    ...[change.projects, change.days, change.takes].flatMap((records) => records?.map(({ id }) => id) ?? []),
    ...[change.removedProjects, change.removedDays, change.removedTakes].flatMap((ids) => ids ?? []),
    ...(change.settings ? [SETTINGS_ID] : []),
  ];
}

async function loadLibrary(db: Database): Promise<Library> {
  const [[stored], projects, days, stats] = await selectLibrary(db);
  const settings = stored ?? defaultSettings(newId());
  if (!stored) await writeChange(db, { settings });
  return {
    settings,
    projects: inUserOrder(projects),
    days: byId(days),
    stats: new Map(stats),
    log: undefined,
  };
}

/** The records as the user has them: in memory at once, and in SQLite straight after. */
export class Logbook {
  readonly store: StoreApi<LogbookState>;
  private readonly queue: Queue;

  private constructor(db: Database, library: Library) {
    this.store = createStore<LogbookState>(() => ({ ...library, unsaved: new Set() }));
    this.queue = new Queue(db, (unsaved) => {
      if (unsaved.length + this.state.unsaved.size === 0) return;
      this.store.setState({ unsaved: new Set(unsaved.flatMap(touchedIds)) });
    });
  }

  static async open(db: Database): Promise<Logbook> {
    await migrate(db);
    return new Logbook(db, await loadLibrary(db));
  }

  get state(): LogbookState {
    return this.store.getState();
  }

  /** The open day, as of this instant. */
  get slate(): Slate | undefined {
    const { days, log } = this.state;
    const day = log && days.get(log.dayId);
    return day && { day, days: daysOf(days, day.projectId), takes: log.takes };
  }

  commit(change: Change): void {
    assertValid(change);
    this.queue.write(change);
    this.store.setState(applyChange(this.state, change));
  }

  /** Writes whatever is still pending, in order. False if that fails. */
  flush(): Promise<boolean> {
    return this.queue.flush();
  }

  query<T>(select: (db: Database) => Promise<T>): Promise<T> {
    return this.queue.run(select);
  }

  openDay(dayId: string): Promise<void> {
    return this.queue.run(async (db) => {
      if (this.state.log?.dayId === dayId) return;
      const takes = this.withPending(await selectTakes(db, 'dayId', [dayId]), [dayId]);
      this.store.setState({ log: startLog(dayId, takes) });
    });
  }

  /** Includes takes that could not be written, so that a full phone can still hand them on. */
  takesOf(dayIds: readonly string[]): Promise<Take[]> {
    return this.queue.run(async (db) => this.withPending(await selectTakes(db, 'dayId', dayIds), dayIds));
  }

  /** Plans against the stored data and writes it before anything shows. A failure changes nothing. */
  async transact<Plan extends { change: Change }>(makePlan: (db: Database) => Promise<Plan>): Promise<Plan> {
    if (!(await this.flush())) throw new Error('Earlier changes are not saved yet.');
    return this.queue.run(async (db) => {
      const plan = await makePlan(db);
      assertValid(plan.change);
      await writeChange(db, plan.change);
      this.store.setState(await loadLibrary(db));
      return plan;
    });
  }

  private withPending(stored: Take[], dayIds: readonly string[]): Take[] {
    if (this.queue.pending.length === 0) return stored;
    const takes = byId(stored);
    for (const change of this.queue.pending) {
      for (const take of change.takes ?? []) if (dayIds.includes(take.dayId)) takes.set(take.id, take);
      for (const id of change.removedTakes ?? []) takes.delete(id);
    }
    return [...takes.values()];
  }
}
