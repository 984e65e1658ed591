// A file for DaVinci Resolve's Import Metadata, with one row a clip.
import { unparse } from 'papaparse';

import { descriptionOf } from '../records/descriptions';
import type { Clip, Day, Project } from '../records/schemas';
import { RATING_NAMES } from '../records/wording';
import { phrasesIn } from '../slate/notes';
import { cardName } from './cards-used';
import { checkNames, fileNameOf, needsCard } from './clip-names';
import { coveredDays, type Coverage } from './coverage';
import { isCircled } from './setup-logs';

interface Row {
  project: Project;
  day: Day;
  clip: Clip;
  notes: string;
}

const COLUMNS: Record<string, (row: Row) => string> = {
  'File Name': ({ clip }) => fileNameOf(clip),
  Scene: ({ clip }) => clip.scene,
  Shot: ({ clip }) => clip.shot ?? '',
  Take: ({ clip }) => String(clip.takeNumber),
  'Good Take': ({ clip }) => (isCircled(clip) ? '1' : ''),
  Description: ({ project, clip }) => descriptionOf(project, clip),
  Comments: ({ notes }) => notes,
  Keywords: ({ clip, notes }) => [RATING_NAMES[clip.rating], ...phrasesIn(notes)].join(', '),
  'Camera #': ({ clip }) => clip.camera,
  'Roll Card #': ({ clip }) => cardName(clip),
  'Shoot Day': ({ day }) => `${day.dayNumber}${day.daySuffix}`,
};

// Papa Parse's own pattern misses a formula that has a second line, a space before it or a full-width sign.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

export function writeResolveCsv(coverage: Coverage): string {
  const names = checkNames(coverage);
  if (needsCard(coverage, names))
    throw new Error('File names repeat, so the CSV could circle the wrong clip.');
  const written = new Set(names.unique);
  const cells = Object.values(COLUMNS);
  const rows = coveredDays(coverage).flatMap(({ day, takes }) =>
    [...takes]
      .reverse()
      .flatMap(({ clips, notes }) =>
        clips
          .filter((clip) => written.has(clip))
          .map((clip) => cells.map((cell) => cell({ project: coverage.project, day, clip, notes }))),
      ),
  );
  return `${unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA })}\r\n`;
}
