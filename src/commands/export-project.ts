import { clipsIn, EMPTY_LOG } from '@/domain/slate/day-log';
import { stateOf } from '@/domain/slate/following';
import { exportName } from '@/domain/transfer/export-name';
import { EXTENSION, MAX_FILE_BYTES, MEDIA_TYPE } from '@/domain/transfer/file-schema';
import { writeProjectFile } from '@/domain/transfer/write-file';
import type { OutgoingFile } from '@/platform/file-exchange';
import { daysOf } from '@/store/library';
import type { Logbook } from '@/store/logbook';

/** The file would be over 20 MB, which no device would import. */
export class ExportTooLarge extends Error {}

/** The whole project, or the one day given. It holds takes that could not be saved too, so a full phone can hand over. */
export async function exportProject(book: Logbook, projectId: string, dayId?: string): Promise<OutgoingFile> {
  await (dayId === undefined ? book.loadProject(projectId) : book.loadDays([dayId]));
  const project = book.held.project(projectId);
  if (!project) throw new Error('The project has been deleted.');
  const all = daysOf(book.state.days, projectId);
  const days = all
    .filter(({ id }) => dayId === undefined || id === dayId)
    .map((day) => ({
      day,
      state: stateOf(day, all),
      clips: clipsIn(book.state.logs.get(day.id) ?? EMPTY_LOG),
    }));
  const bytes = writeProjectFile({ project, days, wholeProject: dayId === undefined }, book.author());
  if (bytes.length > MAX_FILE_BYTES) throw new ExportTooLarge();
  const name = exportName(project, dayId === undefined ? undefined : days[0]?.day) + EXTENSION;
  return { name, mediaType: MEDIA_TYPE, bytes };
}
