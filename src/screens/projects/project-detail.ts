import { lastEdited } from '@/domain/records/figures';
import type { Project } from '@/domain/records/schemas';
import { OLDEST } from '@/domain/records/stamps';
import { counted, dateName } from '@/domain/records/wording';
import { daysOf, type Library } from '@/store/library';

/** "3 days, edited 4 Mar 2025", which tells two projects of one name apart. */
export function projectDetail(allDays: Library['days'], project: Project): string {
  const days = daysOf(allDays, project.id);
  const edited = lastEdited(project, days);
  return counted(days.length, 'day') + (edited === OLDEST ? '' : `, edited ${dateName(edited, 'plain')}`);
}
