import { groupBy } from '../records/change';
import { showingLiveCounter } from '../cards/counters';
import { compareDays, oldestFirst } from '../records/order';
import type { Day, Project, Take } from '../records/schemas';
import { dayName } from '../records/wording';

/** What is being exported: a project with all of its days, or with one. */
export interface Bundle {
  project: Project;
  /** In shooting order, each with its takes oldest first. */
  days: readonly { day: Day; takes: readonly Take[] }[];
  wholeProject: boolean;
}

export function bundle(
  project: Project,
  projectDays: readonly Day[],
  takes: readonly Take[],
  dayId?: string,
): Bundle {
  const takesByDay = groupBy(takes, (take) => take.dayId);
  const days = projectDays
    .filter((day) => dayId === undefined || day.id === dayId)
    .sort(compareDays)
    .map((day) => ({
      day: showingLiveCounter(day, projectDays),
      takes: (takesByDay.get(day.id) ?? []).sort(oldestFirst),
    }));
  return { project, days, wholeProject: dayId === undefined };
}

// File systems allow 255 bytes, and a character takes up to four.
const LONGEST_STEM = 48;

/** A name that every phone, computer and mail app accepts, without its extension. */
export function exportName({ project, days, wholeProject }: Bundle): string {
  const words = project.name
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N}()_-]+/gu, ' ')
    .trim();
  const stem = [...words].slice(0, LONGEST_STEM).join('').trim() || 'Project';
  const day = wholeProject ? undefined : days[0]?.day;
  if (day) return `${stem} - ${dayName(day)} - ${day.date}`;
  return /^(con|prn|aux|nul|com\d|lpt\d)$/i.test(stem) ? `${stem} project` : stem;
}
