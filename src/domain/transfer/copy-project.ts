import type { Change } from '../records/change';
import { DayLabels } from '../records/day-labels';
import type { Stamped } from '../records/edits';
import { cutTo, LIMITS } from '../records/fields';
import { endOfList } from '../records/projects';
import type { Project } from '../records/schemas';
import type { Arrivals } from './arrivals';

function copyName(name: string, projects: readonly Project[]): string {
  const taken = new Set(projects.map((project) => project.name));
  for (let count = 1; ; count++) {
    const mark = count === 1 ? ' (copy)' : ` (copy ${count})`;
    const marked = cutTo(name, LIMITS.name - mark.length).trimEnd() + mark;
    if (!taken.has(marked)) return marked;
  }
}

/** A project of its own: new ids throughout, and no history. Its days are in the file's order. */
export function copyProject(
  { project, days }: Arrivals,
  held: readonly Project[],
  newId: () => string,
): Required<Pick<Change, 'projects' | 'days' | 'clips'>> {
  const afresh = <T extends Stamped>(record: T): T => ({ ...record, id: newId(), edits: {} });
  const name = copyName(project.record.name, held);
  const copy = { ...afresh(project.record), name, aliases: [], sortIndex: endOfList(held) };
  const copies = days.map(({ record, clips }) => {
    const day = { ...afresh(record), projectId: copy.id, aliases: [], tombstones: [] };
    return { day, clips: clips.map((clip) => ({ ...afresh(clip.record), dayId: day.id })) };
  });
  return {
    projects: [copy],
    days: new DayLabels([]).claimAll(copies.map(({ day }) => day)),
    clips: copies.flatMap(({ clips }) => clips),
  };
}
