import { byId, groupBy, type Change } from '../records/change';
import type { Author } from '../records/edits';
import type { Day, Project } from '../records/schemas';
import { stateOf } from '../slate/following';
import { MAX_FILE_BYTES } from './file-schema';
import type { Holdings } from './holdings';
import { writeProjectFile, type OutgoingDay } from './write-file';

// A stored character is at most three bytes in a file, and a long note is written twice.
const MOST_BYTES_A_CHARACTER = 6;

/** A day that the change would leave too large to export even by itself. A file grows when defaults fill it in. */
export function oversizedDay(change: Change, holdings: Holdings, author: Author): Day | undefined {
  const projects = byId([...holdings.projects, ...(change.projects ?? [])]);
  const changed = byId([
    ...(change.clips ?? []).flatMap(({ dayId }) => holdings.days.get(dayId) ?? []),
    ...(change.days ?? []),
  ]);
  const clips = groupBy(
    byId([...holdings.clips.values(), ...(change.clips ?? [])]).values(),
    ({ dayId }) => dayId,
  );
  const bytes = (project: Project, days: OutgoingDay[]): number =>
    writeProjectFile({ project, days, wholeProject: false }, author).length;

  for (const [projectId, days] of groupBy(changed.values(), (day) => day.projectId)) {
    const project = projects.get(projectId)!;
    const room = MAX_FILE_BYTES - bytes(project, []);
    const found = days.find((day) => {
      const outgoing = { day, state: stateOf(day, [day]), clips: clips.get(day.id) ?? [] };
      if (JSON.stringify(outgoing).length * MOST_BYTES_A_CHARACTER < room) return false;
      return bytes({ ...project, descriptions: [], edits: {} }, [outgoing]) > room;
    });
    if (found) return found;
  }
  return undefined;
}
