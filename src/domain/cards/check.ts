// Check card: compares a list of a card's files with the log, and says how they differ.
import { groupBy } from '../records/change';
import type { Clip } from '../records/schemas';
import { laterInUnit } from '../slate/following';
import type { Slate } from '../slate/slate';
import type { CardClip, Listing } from './card-listing';
import { cardLogKey, cardLogs, numbersSkippedAtEnd, removedNumbers, type CardLog } from './card-log';
import { ownCounter } from './counters';
import { highestLogged, lineUp, liveCounters, picksOf, type Lineup, type Repair } from './lineup';
import { placeRuns, type Answers, type Placed, type Question } from './placing';

export interface Logged {
  clip: Clip;
  number: number;
}

export interface Findings {
  /** Takes with a file of their own on the card. */
  matches: readonly (Logged & { file: CardClip })[];
  /** Takes that share one file. */
  shared: readonly Logged[];
  /** Logged, and not on the card: before its first clip, among its clips, and after its last. */
  before: readonly Logged[];
  missing: readonly Logged[];
  later: readonly Logged[];
  /** On the card with no take: in a gap that the slate skipped, and past all that the slate counted. */
  skipped: readonly number[];
  unlogged: readonly number[];
}

export interface CardCheck extends Placed, Findings {
  repairs: readonly Repair[];
  lineup: Lineup;
  /** The camera has gone on to another card, so a list of this one should be whole. */
  finished: boolean;
}

/** What the user has said so far. Repairs are by the key of their card's log. */
export interface Choices {
  answers: Answers;
  repairs: Readonly<Record<string, readonly Repair[]>>;
}

export const NO_CHOICES: Choices = { answers: {}, repairs: {} };

export interface Check {
  /** Worst first. */
  cards: readonly CardCheck[];
  questions: readonly Question[];
}

function findingsOf(lineup: Lineup, repairs: readonly Repair[], spare: ReadonlySet<number>): Findings {
  const { slots, onCard, first, last } = lineup;
  const logged = slots.flatMap(({ clip, number }) => (clip ? [{ clip, number }] : []));
  const users = groupBy(logged, ({ number }) => String(number));
  const isShared = ({ number }: Logged): boolean => (users.get(String(number))?.length ?? 0) > 1;
  const absent = logged.filter(({ number }) => !onCard.has(number));
  const isLater = ({ number }: Logged): boolean => number > last && !lineup.stills.has(number);

  const added = new Set(picksOf(repairs, 'add').map(({ number }) => number));
  const strays = new Set(picksOf(repairs, 'stray').map(({ number }) => number));
  const free = [...onCard.keys()].filter((number) => !users.has(String(number)) && !added.has(number));
  const counters = liveCounters(slots).filter(({ entry }) => !entry.clip && entry.checked);
  const counted = counters.reduce((most, { number }) => Math.max(most, number), highestLogged(slots));
  // An undone take is under Removed too, and made no file. So Removed counts only where no counter is left to ask.
  const isSkipped = (number: number): boolean =>
    number < counted || strays.has(number) || (counters.length === 0 && spare.has(number));
  return {
    matches: logged.flatMap((each) => {
      const file = onCard.get(each.number);
      return file && !isShared(each) ? [{ ...each, file }] : [];
    }),
    shared: logged.filter((each) => onCard.has(each.number) && isShared(each)),
    before: absent.filter(({ number }) => number < first && !lineup.stills.has(number)),
    missing: absent.filter(
      (each) => (each.number >= first || lineup.stills.has(each.number)) && !isLater(each),
    ),
    later: absent.filter(isLater),
    skipped: free.filter(isSkipped),
    unlogged: free.filter((number) => !isSkipped(number)),
  };
}

/** How many of a card's takes and clips are in doubt. */
export function faultCount({ shared, before, missing, later, unlogged, finished }: CardCheck): number {
  return shared.length + before.length + missing.length + unlogged.length + (finished ? later.length : 0);
}

function isFinished({ days }: Slate, { key, camera, entries }: CardLog): boolean {
  const end = entries.at(-1);
  if (!end || end.clip) return true;
  return laterInUnit(end.day, days)
    .flatMap((day) => ownCounter(day, camera) ?? [])
    .some((counter) => counter.standing === 'checked' && cardLogKey(camera, counter) !== key);
}

function checkPlaced(slate: Slate, placed: Placed, repairs: readonly Repair[]): CardCheck {
  const lineup = lineUp(placed, repairs, slate.day);
  const spare = new Set([...removedNumbers(slate, placed.log), ...numbersSkippedAtEnd(slate, placed.log)]);
  const findings = findingsOf(lineup, repairs, spare);
  return { ...placed, ...findings, repairs, lineup, finished: isFinished(slate, placed.log) };
}

/** The project must be loaded. */
export function checkCards(slate: Slate, { runs }: Listing, { answers, repairs }: Choices): Check {
  const logs = cardLogs(slate);
  const inCameras = new Set(slate.state.lines.map(({ camera, file }) => cardLogKey(camera, file)));
  const onSlate = logs.filter(({ key }) => inCameras.has(key));
  const { placed, questions } = placeRuns(runs, logs, onSlate, answers);
  // The order is that of the faults as found, so that a card does not move while it is being repaired.
  const cards = placed
    .map((each) => checkPlaced(slate, each, []))
    .sort((a, b) => Math.sign(faultCount(b)) - Math.sign(faultCount(a)))
    .map((found) => {
      const picked = repairs[found.log.key];
      return picked ? checkPlaced(slate, found, picked) : found;
    });
  return { cards, questions };
}
