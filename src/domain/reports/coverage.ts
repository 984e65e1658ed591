import type { Project } from '../records/schemas';
import type { LoggedDay } from './setup-logs';

/** What a report or a CSV covers. One day's still needs the whole project, to tell its files apart. */
export interface Coverage {
  project: Project;
  /** Every day of the project, in shooting order. */
  days: readonly LoggedDay[];
  /** Left out for the whole project. */
  dayId?: string;
  /** Narrows a CSV to one camera's card, by its `cardKey`. */
  card?: string;
}

export function coveredDays({ days, dayId }: Coverage): readonly LoggedDay[] {
  return dayId === undefined ? days : days.filter(({ day }) => day.id === dayId);
}
