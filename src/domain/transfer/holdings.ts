import type { Clip, Day, Project } from '../records/schemas';

/** What this device holds, by id. */
export interface Holdings {
  projects: readonly Project[];
  days: ReadonlyMap<string, Day>;
  /** The days that the file could match or change. */
  dayIds: ReadonlySet<string>;
  /** Every clip of those days, removed ones too. */
  clips: ReadonlyMap<string, Clip>;
}
