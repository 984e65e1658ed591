// What the export panel says about a file before it is shared.
import { counted, listed, setupName, takeName } from '../records/wording';
import { cardsUsed, type UsedCard } from './cards-used';
import { checkNames, fileNameOf, needsCard, type NameCheck } from './clip-names';
import { coveredDays, type Coverage } from './coverage';
import { circledSetups, isCircled, setupsOf } from './setup-logs';

export interface Briefing {
  /** What the file holds, or why there can be none. */
  summary: string;
  refused: boolean;
  warnings: readonly string[];
  /** The cards to choose among, when the days alone are too wide a scope. */
  cards: readonly UsedCard[];
}

const MOST_NAMED = 40;

function firstOf<T>(items: readonly T[], most: number, nameOf: (item: T) => string): string[] {
  const more = items.length > most ? [`${items.length - most} more`] : [];
  return [...items.slice(0, most).map(nameOf), ...more];
}

function holding(summary: string, ...warnings: (string | false | undefined)[]): Briefing {
  return { summary, refused: false, warnings: warnings.flatMap((warning) => warning || []), cards: [] };
}

export function briefTakes(coverage: Coverage): Briefing {
  const takes = coveredDays(coverage).flatMap((day) => day.takes);
  return holding(`${counted(takes.length, 'take')}, ${counted(takes.filter(isCircled).length, 'circle')}`);
}

export function briefReport(coverage: Coverage): Briefing {
  const circled = circledSetups(coverage.days);
  const uncircled = setupsOf(coveredDays(coverage)).filter(({ key }) => !circled.has(key));
  const names = firstOf(uncircled, MOST_NAMED, ({ scene, shot }) => setupName(scene, shot));
  return holding(briefTakes(coverage).summary, names.length > 0 && `No circle: ${names.join(', ')}`);
}

function leftOut({ repeats }: NameCheck): string | false {
  const names = firstOf(repeats, 3, (clips) => {
    return `${fileNameOf(clips[0]!)} (${listed(firstOf(clips, 3, takeName))})`;
  });
  return names.length > 0 && `Left out, since more than one take has the name: ${listed(names)}.`;
}

export function briefResolveCsv(coverage: Coverage): Briefing {
  const names = checkNames(coverage);
  const { unique, repeats, unchecked, namesake } = names;
  const refused = needsCard(coverage, names);
  const cards = refused || coverage.card !== undefined ? cardsUsed(coveredDays(coverage)) : [];
  if (refused) {
    const repeated = listed(firstOf(repeats, 2, (clips) => fileNameOf(clips[0]!)));
    const summary = `File names repeat (${repeated}), so Resolve could circle the wrong clip. Choose one card.`;
    return { summary, refused, warnings: [], cards };
  }
  const briefing = holding(
    `${counted(unique.length, 'clip')}, ${counted(unique.filter(isCircled).length, 'circle')}`,
    leftOut(names),
    unchecked > 0 &&
      `${counted(unchecked, 'label')} ${unchecked > 1 ? 'need' : 'needs'} Check card before Resolve can match ${unchecked > 1 ? 'them' : 'it'}.`,
    namesake &&
      `Other clips in the project are also named ${fileNameOf(namesake)}. The editor must import to these clips alone.`,
    'The editor must untick matching by timecode.',
  );
  return { ...briefing, cards };
}
