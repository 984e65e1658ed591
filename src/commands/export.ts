import type { Project } from '@/domain/records/schemas';
import { briefReport, briefResolveCsv, briefTakes, type Briefing } from '@/domain/reports/briefing';
import { cardsUsed, cardTitle } from '@/domain/reports/cards-used';
import { coveredDays, type Coverage } from '@/domain/reports/coverage';
import { writeReport } from '@/domain/reports/report';
import { writeResolveCsv } from '@/domain/reports/resolve-csv';
import { withLogs } from '@/domain/reports/setup-logs';
import type { ProjectIndex } from '@/domain/slate/project-index';
import { exportName } from '@/domain/transfer/export-name';
import type { OutgoingFile } from '@/platform/file-exchange';
import { daysOf, type Library } from '@/store/library';
import type { Logbook } from '@/store/logbook';

import { exportProject } from './export-project';

export type Scope = Pick<Coverage, 'dayId' | 'card'>;

interface Format {
  name: string;
  brief(coverage: Coverage): Briefing;
  /** The briefing may refuse the scope, so nothing is shared before it shows. */
  waitsForBriefing: boolean;
  prepare(book: Logbook, project: Project, scope: Scope): Promise<OutgoingFile>;
}

/** The project must be loaded. */
export function coverageOf(
  { days, logs }: Pick<Library, 'days' | 'logs'>,
  project: Project,
  scope: Scope,
): Coverage {
  return { project, days: withLogs(daysOf(days, project.id), logs), ...scope };
}

function fileStem(coverage: Coverage): string {
  const { project, dayId } = coverage;
  const days = coveredDays(coverage);
  const card = coverage.card && cardsUsed(days).find(({ key }) => key === coverage.card);
  // The card comes first, since a long name is cut at its end.
  const name = card ? `${cardTitle(card)} - ${project.name}` : project.name;
  return exportName({ name }, dayId === undefined ? undefined : days[0]?.day);
}

function asText(
  extension: string,
  mediaType: string,
  write: (coverage: Coverage, index: ProjectIndex) => string,
): Format['prepare'] {
  return async (book, project, scope) => {
    await book.loadProject(project.id);
    const coverage = coverageOf(book.state, book.held.project(project.id) ?? project, scope);
    const bytes = new TextEncoder().encode(write(coverage, book.indexOf(project.id)));
    return { name: fileStem(coverage) + extension, mediaType, bytes };
  };
}

/** Every format that the app exports, in the order that the panel offers them. */
export const FORMATS = {
  project: {
    name: 'Project file',
    brief: briefTakes,
    waitsForBriefing: false,
    prepare: (book, project, { dayId }) => exportProject(book, project.id, dayId),
  },
  report: {
    name: 'Text report',
    brief: briefReport,
    waitsForBriefing: false,
    prepare: asText('.txt', 'text/plain', writeReport),
  },
  resolve: {
    name: 'Resolve CSV',
    brief: briefResolveCsv,
    waitsForBriefing: true,
    prepare: asText('.csv', 'text/csv', writeResolveCsv),
  },
} satisfies Record<string, Format>;

export type FormatId = keyof typeof FORMATS;
