import { groupBy } from '../records/change';
import { compareText, naturalKey, oldestFirst } from '../records/order';
import { RATINGS, type Take } from '../records/schemas';
import { setupKey } from '../slate/setups';
import { dateName, dayName, RATING_NAMES, setupName } from '../records/wording';
import type { Bundle } from '../transfer/bundle';

// The direction overrides are among them, as one left open would reverse the rest of its line.
const CONTROLS = /[\p{Cc}\u2028-\u202e\u2066-\u2069]+/gu;

/** One line, whatever was typed: breaks and control characters become spaces. */
function line(...parts: (string | null)[]): string {
  return parts
    .map((part) => (part ?? '').replace(CONTROLS, ' ').trim())
    .filter((part) => part !== '')
    .join(' — ');
}

function takeLine(take: Take): string {
  const mark = take.rating === 'circle' ? '* ' : '';
  const setup = `${mark}Sc ${setupName(take.scene, take.shot)}`;
  return line(setup, `T${take.takeNumber}`, take.rating.toUpperCase(), take.fileLabel, take.notes);
}

function setupParagraphs(takes: readonly Take[]): string[] {
  const sorted = takes
    .map((take) => ({ take, scene: naturalKey(take.scene), shot: naturalKey(take.shot ?? '') }))
    .sort(
      (a, b) =>
        compareText(a.scene, b.scene) ||
        compareText(a.shot, b.shot) ||
        a.take.takeNumber - b.take.takeNumber ||
        oldestFirst(a.take, b.take),
    );
  const setups = groupBy(sorted, ({ take }) => setupKey(take.scene, take.shot));
  return [...setups.values()].map((setup) => setup.map(({ take }) => takeLine(take)).join('\n'));
}

function totals(title: string, takes: readonly Take[]): string {
  const counts = RATINGS.map(
    (rating) => `${RATING_NAMES[rating]} ${takes.filter((take) => take.rating === rating).length}`,
  );
  return `${title}: ${counts.join(', ')}`;
}

export function writeReport({ project, days, wholeProject }: Bundle): string {
  const paragraphs = days.flatMap(({ day, takes }) => [
    line(dayName(day), dateName(day.date, 'long'), day.unit),
    ...setupParagraphs(takes),
    totals(wholeProject ? `${dayName(day)} totals` : 'Totals', takes),
  ]);
  if (wholeProject)
    paragraphs.push(
      totals(
        'Project totals',
        days.flatMap(({ takes }) => takes),
      ),
    );
  return `${[line(project.productionTitle || project.name), ...paragraphs].join('\n\n')}\n`;
}
