import { createStore, type StoreApi } from 'zustand/vanilla';

import { assertValid, groupBy, isEmpty, type Change, type Held } from '@/domain/records/change';
import { stampChange, type Author } from '@/domain/records/edits';
import { revisionOf, type Revision } from '@/domain/records/revisions';
import type { Day } from '@/domain/records/schemas';
import { logOf, type DayLog } from '@/domain/slate/day-log';
import { stateOf } from '@/domain/slate/following';
import type { Context } from '@/domain/slate/logging';
import type { ProjectIndex } from '@/domain/slate/project-index';
import type { Slate } from '@/domain/slate/slate';
import { newId } from '@/platform/ids';
import type { Database } from '@/platform/sqlite';

import { withBookkeeping, type Source } from './bookkeeping';
import { withoutDays, type Histories } from './history';
import { applyChange, changedLogs, daysOf, type Library } from './library';
import { assertWithinLimits } from './limits';
import { LoadedClips } from './loaded-clips';
import { openLibrary } from './open-library';
import { selectClips } from './queries';
import { Queue } from './queue';
import { writeChange } from './write-change';

export const SETTINGS_ID = 'settings';

// Small enough that a take never waits long behind a read, and that a tap's frame is not held up.
const TAKES_PER_READ = 500;

export interface LogbookState extends Library {
  histories: Histories;
  /** Counts changes, so that an offer to undo one can end with the next. */
  version: number;
  /** Ids of the records whose last change has failed or has waited a second. Empty while all is well. */
  unsaved: ReadonlySet<string>;
  saveFailed: boolean;
}

interface Options {
  clock?: () => number;
  installId?: string;
  onUpgrade?: (done: number) => void;
}

function touchedIds(change: Change): string[] {
  return [
    ...[change.projects, change.days, change.clips].flatMap((records) => records?.map(({ id }) => id) ?? []),
    ...(change.settings ? [SETTINGS_ID] : []),
  ];
}

function inBatches(days: readonly Day[]): string[][] {
  let takes = 0;
  const batches = groupBy(days, (day) =>
    String(Math.floor((takes += day.figures.takeCount) / TAKES_PER_READ)),
  );
  return [...batches.values()].map((batch) => batch.map(({ id }) => id));
}

/** The records as the user has them: in memory at once, and in SQLite straight after. */
export class Logbook {
  readonly store: StoreApi<LogbookState>;
  readonly held: Held = {
    project: (id) => this.state.projects.find((project) => project.id === id),
    day: (id) => this.state.days.get(id),
    clip: (id) => this.clips.find(id),
  };
  private readonly clips = new LoadedClips();
  private readonly queue: Queue;

  private constructor(
    db: Database,
    library: Library,
    readonly now: () => number,
    private readonly installId?: string,
  ) {
    const start = {
      ...library,
      histories: new Map(),
      version: 0,
      unsaved: new Set<string>(),
      saveFailed: false,
    };
    this.store = createStore<LogbookState>(() => start);
    this.queue = new Queue(db, (unsaved, saveFailed) => {
      if (unsaved.length + this.state.unsaved.size === 0) return;
      this.store.setState({ unsaved: new Set(unsaved.flatMap(touchedIds)), saveFailed });
    });
  }

  static async open(
    db: Database,
    { clock = () => Date.now(), installId, onUpgrade = () => {} }: Options = {},
  ): Promise<Logbook> {
    return new Logbook(db, await openLibrary(db, clock(), onUpgrade), clock, installId);
  }

  get state(): LogbookState {
    return this.store.getState();
  }

  context(): Context {
    return { now: this.now(), settings: this.state.settings, newId };
  }

  author(): Author {
    return { deviceId: this.state.settings.deviceId, installId: this.installId, now: this.now() };
  }

  /** Covers the project's days that are loaded. */
  indexOf(projectId: string): ProjectIndex {
    return this.clips.indexOf(this.state, projectId);
  }

  /** A day as of this instant. Undefined if it does not exist or is not loaded. */
  slateOf(dayId: string): Slate | undefined {
    const { logs } = this.state;
    const day = this.held.day(dayId);
    const project = day && this.held.project(day.projectId);
    const takes = logs.get(dayId)?.takes;
    if (!day || !project || !takes) return undefined;
    const days = daysOf(this.state.days, project.id);
    const index = this.indexOf(project.id);
    return { project, day, days, state: stateOf(day, days), takes, logs, index, clip: this.held.clip };
  }

  /** Brings the days' clips into memory, where they stay. It reads a few days at a time, in the order given. */
  async loadDays(dayIds: readonly string[]): Promise<void> {
    const missing = (ids: readonly string[]): Day[] =>
      ids.flatMap((id) => (this.state.logs.has(id) ? [] : (this.held.day(id) ?? [])));
    for (const batch of inBatches(missing(dayIds))) {
      await this.queue.run(async (db) => {
        const ids = missing(batch).map(({ id }) => id);
        if (ids.length === 0) return;
        const clips = await selectClips(db, ids);
        const byDay = groupBy(clips, (clip) => clip.dayId);
        const logs = new Map(this.state.logs);
        for (const id of ids) logs.set(id, logOf(byDay.get(id) ?? []));
        this.clips.put(this.state, clips);
        this.store.setState({ logs });
      });
    }
  }

  /** The latest days come first, as they are the most likely to matter. */
  loadProject(projectId: string): Promise<void> {
    return this.loadDays(
      daysOf(this.state.days, projectId)
        .map(({ id }) => id)
        .reverse(),
    );
  }

  /** The change with its edits stamped, and without the records that it leaves as they are. */
  stamped(change: Change): Change {
    return stampChange(change, this.held, this.author());
  }

  /**
   * Stamps a change that deletes nothing, shows it, and queues it as one transaction.
   * Returns what it did, or undefined if it changed nothing.
   */
  commit(edit: Change): Revision | undefined {
    const stamped = this.stamped(edit);
    if (isEmpty(stamped)) return undefined;
    const { change, logs } = this.prepare(stamped, 'here');
    const revision = revisionOf(stamped, this.held);
    const library = applyChange(this.state, change, logs);
    this.queue.write(change);
    this.clips.put(library, change.clips ?? []);
    this.store.setState({ ...library, version: this.state.version + 1 });
    return revision;
  }

  /**
   * Writes a plan's change as it is, before anything shows, so that a failure changes nothing.
   * The days whose clips it changes must be loaded. The days that it changes lose their history.
   */
  async transact<Plan extends { change: Change }>(makePlan: () => Plan): Promise<Plan> {
    if (!(await this.flush())) throw new Error('Earlier changes are not saved yet.');
    return this.queue.run(async (db) => {
      const plan = makePlan();
      if (isEmpty(plan.change)) return plan;
      const { change, logs } = this.prepare(plan.change, 'elsewhere');
      await writeChange(db, change);
      const library = applyChange(this.state, change, logs);
      this.clips.reshape(library, change);
      const { histories, version } = this.state;
      const gone = [...histories.keys()].filter((dayId) => !library.days.has(dayId));
      const changed = new Set([...gone, ...(change.days ?? []).map(({ id }) => id)]);
      this.store.setState({ ...library, histories: withoutDays(histories, changed), version: version + 1 });
      return plan;
    });
  }

  /** Writes whatever is still pending, in order. False if that fails. */
  flush(): Promise<boolean> {
    return this.queue.flush();
  }

  query<T>(select: (db: Database) => Promise<T>): Promise<T> {
    return this.queue.run(select);
  }

  private prepare(change: Change, source: Source): { change: Change; logs: Map<string, DayLog> } {
    assertValid(change);
    const logs = changedLogs(this.state, change, this.held);
    assertWithinLimits(this.state, change, logs);
    return { change: withBookkeeping(this.state, change, logs, source, this.now()), logs };
  }
}
