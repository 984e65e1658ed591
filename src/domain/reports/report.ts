// The text report. Only a clip's own line starts with "Sc" or "*", so a search for those finds each clip once.
import { cameraKey } from '../cards/counters';
import { groupBy } from '../records/change';
import { descriptionOf } from '../records/descriptions';
import { compareNaturally } from '../records/order';
import { RATINGS, type Clip, type Project } from '../records/schemas';
import { counted, dateName, dayName, RATING_NAMES, setupName, takeName } from '../records/wording';
import { onCamera, stepOnCard } from '../slate/logging';
import type { ProjectIndex } from '../slate/project-index';
import { totalsOf, type Take } from '../slate/takes';
import { cardsUsed } from './cards-used';
import { coveredDays, type Coverage } from './coverage';
import {
  circledSetups,
  isCircled,
  scenesName,
  setupsOfDay,
  type LoggedDay,
  type SetupLog,
} from './setup-logs';
import { spareFiles, type SpareRun } from './spare-files';
import { knownTime } from './times';

/** Blank lines are left out. */
type Paragraph = readonly string[];

// The direction overrides are among them, as one left open would reverse the rest of its line.
const CONTROLS = /[\p{Cc}\u2028-\u202e\u2066-\u2069]+/gu;

// A longer run of spare files is given by its ends.
const LISTED_IN_FULL = 10;

/** One line, whatever was typed: breaks and control characters become spaces. */
function line(...parts: (string | null)[]): string {
  return parts
    .map((part) => (part ?? '').replace(CONTROLS, ' ').trim())
    .filter((part) => part !== '')
    .join(' — ');
}

function captioned(caption: string, items: readonly (string | null)[]): string {
  const text = items.filter(Boolean).join(', ');
  return text && line(`${caption}: ${text}`);
}

function withOrigin(
  text: string,
  file: Parameters<ProjectIndex['originOf']>[0],
  index: ProjectIndex,
): string {
  const origin = index.originOf(file);
  return origin ? `${text} (${origin})` : text;
}

function clipLine(take: Take, clip: Clip, index: ProjectIndex): string {
  const setup = `${isCircled(clip) ? '* ' : ''}Sc ${setupName(clip.scene, clip.shot)}`;
  const label = withOrigin(clip.fileLabel, clip, index);
  const marks = `${take.isDuplicate ? ' [dup]' : ''}${index.sharesFile(clip) ? ' [same file]' : ''}`;
  return line(setup, `T${clip.takeNumber}`, clip.rating.toUpperCase(), label, take.notes) + marks;
}

function setupParagraph(setup: SetupLog, project: Project, index: ProjectIndex): Paragraph {
  return [
    captioned(`Setup ${setupName(setup.scene, setup.shot)}`, [descriptionOf(project, setup)]),
    ...setup.takes.flatMap((take) => take.clips.map((clip) => clipLine(take, clip, index))),
  ];
}

function loggers(days: readonly LoggedDay[]): string[] {
  const names = new Set<string>();
  for (const { takes } of days)
    for (const { clips } of [...takes].reverse())
      for (const { loggedByName: name, loggedByPosition: position } of clips)
        names.add(name && position ? `${name} (${position})` : name || position || '');
  return [...names];
}

function cardLines(logged: LoggedDay): string[] {
  const cards = cardsUsed([logged]).filter(({ camera }) => camera !== '');
  return [...groupBy(cards, ({ camera }) => cameraKey(camera)).values()].map((own) => {
    const names = own.map(({ name }) => name).join(', ');
    return line(`Camera ${own[0]?.camera}: ${own.length > 1 ? 'cards' : 'card'} ${names}`);
  });
}

function dayHeader(logged: LoggedDay): Paragraph {
  const { day, takes } = logged;
  const setups = setupsOfDay(logged);
  const times = takes.map(knownTime).filter(Boolean);
  return [
    line(dayName(day), dateName(day.date, 'long'), day.unit),
    times.length > 0 ? `First take ${times.at(-1)}, last take ${times[0]}` : '',
    setups.length > 0
      ? line(`${scenesName(setups.map(({ scene }) => scene))} (${counted(setups.length, 'setup')})`)
      : '',
    ...cardLines(logged),
  ];
}

function circleLines(setups: readonly SetupLog[], index: ProjectIndex): string[] {
  const lines = setups
    .flatMap(({ takes }) => takes.filter(isCircled))
    .map((take) => {
      const labels = take.clips.filter(isCircled).map((clip) => withOrigin(clip.fileLabel, clip, index));
      return `  ${captioned(takeName(take), labels) || line(`${takeName(take)}: no file`)}`;
    });
  return lines.length > 0 ? ['Circled takes:', ...lines] : [];
}

function spareNames({ camera, first, count }: SpareRun, index: ProjectIndex): string[] {
  const label = (step: number): string => onCamera(camera, stepOnCard(first, step)).fileLabel;
  const names =
    count > LISTED_IN_FULL
      ? [`${label(0)} to ${label(count - 1)}`]
      : Array.from({ length: count }, (_, step) => label(step));
  return names.map((name) => withOrigin(name, onCamera(camera, first), index));
}

function totalsParagraph(caption: string, takes: readonly Take[]): Paragraph {
  const totals = totalsOf(takes);
  const counts = RATINGS.map((rating) => `${RATING_NAMES[rating]} ${totals[rating]}`).join(', ');
  const clips = takes.reduce((sum, take) => sum + take.clips.length, 0);
  return [`${caption}: ${counts}${clips === takes.length ? '' : ` (${counted(clips, 'clip')})`}`];
}

export function writeReport(coverage: Coverage, index: ProjectIndex): string {
  const { project } = coverage;
  const wholeProject = coverage.dayId === undefined;
  const days = coveredDays(coverage);
  const circled = circledSetups(coverage.days);
  const spare = spareFiles(coverage.days);

  const dayParagraphs = (logged: LoggedDay): Paragraph[] => {
    const setups = setupsOfDay(logged);
    const uncircled = setups.filter(({ key }) => !circled.has(key));
    const runs = (spare.get(logged.day.id) ?? []).sort((a, b) => compareNaturally(a.camera, b.camera));
    return [
      dayHeader(logged),
      ...setups.map((setup) => setupParagraph(setup, project, index)),
      [
        ...circleLines(setups, index),
        captioned(
          'Setups with no circle',
          uncircled.map(({ scene, shot }) => setupName(scene, shot)),
        ),
        captioned(
          'Files with no take',
          runs.flatMap((run) => spareNames(run, index)),
        ),
      ],
      totalsParagraph(wholeProject ? `${dayName(logged.day)} totals` : 'Totals', logged.takes),
    ];
  };

  const paragraphs = [
    [
      line(project.productionTitle || project.name),
      captioned('Director', [project.director]),
      captioned('Logged by', loggers(days)),
    ],
    ...days.flatMap(dayParagraphs),
    wholeProject
      ? totalsParagraph(
          'Project totals',
          days.flatMap(({ takes }) => takes),
        )
      : [],
  ];
  const texts = paragraphs.map((lines) => lines.filter(Boolean).join('\n'));
  return `${texts.filter(Boolean).join('\n\n')}\n`;
}
