// Works out which logged card each run of a list is. Where two could be, it asks.
import { groupBy } from '../records/change';
import { shootingOrder, type Run } from './card-listing';
import { isClipEntry, type CardLog } from './card-log';
import { cameraKey } from './counters';
import { fileKey } from './file-label';
import { hasReel } from './reels';

export interface Placed {
  run: Run;
  log: CardLog;
  /** No take has these names, and the user has said that the card's takes are these clips all the same. */
  relabels: boolean;
}

export interface Candidate {
  id: string;
  /** More than one where a camera kept counting from card to card. */
  logs: readonly CardLog[];
  takes: number;
  matches: number;
}

export interface Question {
  id: string;
  run: Run;
  /** False when no take has any of the run's names. */
  fits: boolean;
  candidates: readonly Candidate[];
  answer: Candidate | undefined;
}

/** A candidate's id, by its question's. */
export type Answers = Readonly<Record<string, string>>;

function numbersOf({ entries }: CardLog): number[] {
  return entries.filter(isClipEntry).map(({ file }) => file.number);
}

function rangeOf(numbers: readonly number[]): [low: number, high: number] {
  return numbers.reduce(([low, high], n) => [Math.min(low, n), Math.max(high, n)], [Infinity, -Infinity]);
}

function candidateOf(run: Run, logs: readonly CardLog[], named: boolean): Candidate {
  const onCard = new Set(run.clips.map(({ count }) => count.number));
  const numbers = logs.flatMap(numbersOf);
  const matches = named ? numbers.filter((number) => onCard.has(number)).length : 0;
  return { id: logs.map(({ key }) => key).join('\n'), logs, takes: numbers.length, matches };
}

function overlaps(run: Run, log: CardLog): boolean {
  const order = shootingOrder(run);
  const [low, high] = rangeOf(numbersOf(log).map(order));
  const [first, last] = rangeOf(run.clips.map(({ count }) => order(count.number)));
  return low <= last && high >= first;
}

/** One camera's cards, each numbered on from the last. */
function areConsecutive(logs: readonly CardLog[]): boolean {
  return logs.every((log, index) => {
    const before = logs[index - 1];
    if (!before) return true;
    const sameCamera = cameraKey(before.camera) === cameraKey(log.camera);
    return sameCamera && rangeOf(numbersOf(before))[1] < rangeOf(numbersOf(log))[0];
  });
}

function share(run: Run, logs: readonly CardLog[], relabels: boolean): Placed[] {
  const starts = logs.map((log, index) => (index === 0 ? -Infinity : rangeOf(numbersOf(log))[0]));
  return logs.flatMap((log, index) => {
    const isOn = (number: number): boolean =>
      number >= (starts[index] ?? 0) && number < (starts[index + 1] ?? Infinity);
    const clips = run.clips.filter(({ count }) => isOn(count.number));
    return clips.length > 0
      ? [{ run: { ...run, clips, stills: run.stills.filter(isOn) }, log, relabels }]
      : [];
  });
}

/** A list may put words before a name that the log has without them, or the other way round. */
function lastWord(prefix: string): string {
  return fileKey(prefix.slice(prefix.trimEnd().lastIndexOf(' ') + 1));
}

function sameNames(run: Run): string {
  return run.clips.map(({ fullName }) => fileKey(fullName)).join('/');
}

interface Options {
  run: Run;
  fits: boolean;
  candidates: Candidate[];
  /** The one that needs no question. */
  plain?: Candidate;
}

function optionsFor(run: Run, alike: readonly CardLog[], onSlate: readonly CardLog[]): Options {
  const exact = alike.filter(({ file }) => fileKey(file.prefix) === fileKey(run.prefix));
  const named =
    exact.length > 0
      ? exact
      : alike.filter(({ file }) => !file.prefix.includes(' ') || !run.prefix.includes(' '));
  const overlapping = named.filter((log) => overlaps(run, log));
  const fitting =
    overlapping.length > 0
      ? overlapping
      : named.filter((log) => hasReel(run.prefix) || numbersOf(log).length === 0);
  const each = fitting.map((log) => candidateOf(run, [log], true));
  if (each.length === 0) {
    return { run, fits: false, candidates: onSlate.map((log) => candidateOf(run, [log], false)) };
  }
  if (each.length === 1) {
    return { run, fits: true, candidates: each, plain: each[0] };
  }
  if (overlapping.length === 0 || !areConsecutive(fitting)) return { run, fits: true, candidates: each };
  const all = candidateOf(run, fitting, true);
  const coversEach = each.every(({ matches, takes }) => 2 * matches > takes);
  return { run, fits: true, candidates: [...each, all], plain: coversEach ? all : undefined };
}

/** `onSlate` is the cards now in this day's cameras, which are offered for names that no take has. */
export function placeRuns(
  runs: readonly Run[],
  logs: readonly CardLog[],
  onSlate: readonly CardLog[],
  answers: Answers,
): { placed: Placed[]; questions: Question[] } {
  const byWord = groupBy(logs, ({ file }) => lastWord(file.prefix));
  const options = runs.map((run) => optionsFor(run, byWord.get(lastWord(run.prefix)) ?? [], onSlate));
  // A report lists a card once for each copy made. The same names count again only if another card could have them.
  const distinct = [...groupBy(options, ({ run }) => sameNames(run)).values()].flatMap((copies) =>
    copies.slice(0, copies[0]?.plain || !copies[0]?.fits ? 1 : copies[0].candidates.length),
  );
  const claims = groupBy(
    distinct.flatMap(({ plain }) => plain?.logs ?? []),
    ({ key }) => key,
  );
  const isSettled = ({ plain }: Options): boolean =>
    plain?.logs.every(({ key }) => claims.get(key)?.length === 1) ?? false;

  const placed = distinct.filter(isSettled).flatMap(({ run, plain }) => share(run, plain?.logs ?? [], false));
  const taken = new Set(placed.map(({ log }) => log.key));
  const questions = distinct
    .filter((each) => !isSettled(each))
    .map(({ run, fits, candidates: all }) => {
      const id = `${run.folder ?? ''}/${run.prefix}`;
      const candidates = all.filter((candidate) => candidate.logs.every(({ key }) => !taken.has(key)));
      const answer = candidates.find((candidate) => candidate.id === answers[id]);
      for (const { key } of answer?.logs ?? []) taken.add(key);
      placed.push(...share(run, answer?.logs ?? [], !fits));
      return { id, run, fits, candidates, answer };
    });
  return { placed, questions };
}
