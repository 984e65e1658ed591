import { byId } from '@/domain/records/change';
import type { Arrivals } from '@/domain/transfer/arrivals';
import { bundle, exportName } from '@/domain/transfer/bundle';
import { EXTENSION, MAX_FILE_BYTES, MEDIA_TYPE } from '@/domain/transfer/file-schema';
import { planImport, type Choices, type ImportSummary } from '@/domain/transfer/import-plan';
import { reviewImport, type Holdings, type ImportReview } from '@/domain/transfer/import-review';
import { writeReport } from '@/domain/reports/report';
import { writeProjectFile } from '@/domain/transfer/write-file';
import type { Project } from '@/domain/records/schemas';
import type { OutgoingFile } from '@/platform/file-exchange';
import { newId } from '@/platform/ids';
import type { Database } from '@/platform/sqlite';

import { daysOf } from './library';
import type { Logbook } from './logbook';
import { selectTakes } from './queries';

export type ExportKind = 'project' | 'report';

export class ExportTooLarge extends Error {}

/** The whole project, or the one day given. */
export async function prepareExport(
  logbook: Logbook,
  kind: ExportKind,
  project: Project,
  dayId?: string,
): Promise<OutgoingFile> {
  const days = daysOf(logbook.state.days, project.id);
  const takes = await logbook.takesOf(dayId === undefined ? days.map(({ id }) => id) : [dayId]);
  const scope = bundle(project, days, takes, dayId);
  const encoder = new TextEncoder();
  if (kind === 'report')
    return {
      name: `${exportName(scope)}.txt`,
      mediaType: 'text/plain',
      bytes: encoder.encode(writeReport(scope)),
    };

  const bytes = encoder.encode(writeProjectFile(scope, logbook.state.settings.deviceId, Date.now()));
  if (bytes.length > MAX_FILE_BYTES) throw new ExportTooLarge();
  return { name: exportName(scope) + EXTENSION, mediaType: MEDIA_TYPE, bytes };
}

async function holdingsFor(logbook: Logbook, db: Database, arrivals: Arrivals): Promise<Holdings> {
  const ids = arrivals.days.flatMap(({ takes }) => takes.map(({ record }) => record.id));
  const takes = byId(await selectTakes(db, 'id', ids));
  return { projects: logbook.state.projects, days: [...logbook.state.days.values()], takes };
}

export function previewImport(logbook: Logbook, arrivals: Arrivals): Promise<ImportReview> {
  return logbook.query(async (db) => reviewImport(arrivals, await holdingsFor(logbook, db, arrivals)));
}

export async function applyImport(
  logbook: Logbook,
  arrivals: Arrivals,
  choices: Choices,
): Promise<ImportSummary> {
  const plan = await logbook.transact(async (db) =>
    planImport(arrivals, await holdingsFor(logbook, db, arrivals), choices, newId),
  );
  return plan.summary;
}
