import { idsOf } from '../records/aliases';
import { groupBy } from '../records/change';
import { dayLabelKey } from '../records/day-labels';
import { editsOf } from '../records/edits';
import type { Clip, Day, DeletedDay } from '../records/schemas';
import { unitKey } from '../slate/following';
import type { ArrivingDay } from './arrivals';
import type { Holdings } from './holdings';
import { sameEdits } from './merge-field';

/** A day that matches one here is merged or copied. One that was deleted here is skipped or restored. */
export type DayChoice = 'merge' | 'copy' | 'skip' | 'restore';

export interface DayMatch {
  arriving: ArrivingDay;
  held?: Day;
  deleted?: DeletedDay;
  /** Both devices logged the day, and no take is on both. */
  loggedApart: boolean;
  /** Undefined for a day that is new here. */
  suggested?: DayChoice;
}

/** A day here, or what is remembered of a deleted one. The first id is its own. */
interface Candidate {
  ids: readonly string[];
  day?: Day;
  deleted?: DeletedDay;
}

/** How many clips an arriving day shares with a candidate, and how many of those neither side has moved. */
interface Shared {
  clips: number;
  unmoved: number;
}

interface Pairing {
  arriving: ArrivingDay;
  candidate: Candidate;
  /** Compared from the left, and the highest goes first. */
  strength: (number | boolean)[];
}

// An id leads to several days only after a day has been copied. The cap keeps an odd file from pairing every day with every other.
const MOST_DAYS_AN_ID = 16;

function indexByIds<T>(items: readonly T[], ids: (item: T) => readonly string[]): Map<string, T[]> {
  const links = items.flatMap((item) => ids(item).map((id) => ({ id, item })));
  return new Map(
    [...groupBy(links, ({ id }) => id)].map(([id, group]) => [id, group.map(({ item }) => item)]),
  );
}

function sharedClips(
  days: readonly ArrivingDay[],
  candidates: readonly Candidate[],
  clips: Holdings['clips'],
): Map<ArrivingDay, Map<Candidate, Shared>> {
  const ofDay = new Map(
    candidates.flatMap((candidate) => (candidate.day ? [[candidate.day.id, candidate]] : [])),
  );
  const ofDeletedClip = indexByIds(candidates, ({ deleted }) => deleted?.clipIds ?? []);
  return new Map(
    days.map((arriving) => {
      const shared = new Map<Candidate, Shared>();
      const count = (id: string, sent?: Clip): void => {
        const held = clips.get(id);
        const candidate = held ? ofDay.get(held.dayId) : ofDeletedClip.get(id)?.[0];
        if (!candidate) return;
        const tally = shared.get(candidate) ?? { clips: 0, unmoved: 0 };
        const unmoved = sent && sameEdits(held ? editsOf(held, 'dayId') : [], editsOf(sent, 'dayId'));
        shared.set(candidate, { clips: tally.clips + 1, unmoved: tally.unmoved + (unmoved ? 1 : 0) });
      };
      for (const { record } of arriving.clips) count(record.id, record);
      for (const { id } of arriving.record.tombstones) count(id);
      return [arriving, shared];
    }),
  );
}

function strongestFirst(a: Pairing, b: Pairing): number {
  const at = a.strength.findIndex((part, index) => part !== b.strength[index]);
  return at < 0 ? 0 : Number(b.strength[at]) - Number(a.strength[at]);
}

function pairingsById(
  days: readonly ArrivingDay[],
  candidates: readonly Candidate[],
  shared: Map<ArrivingDay, Map<Candidate, Shared>>,
): Pairing[] {
  const here = indexByIds(candidates, ({ ids }) => ids);
  const inFile = indexByIds(days, ({ record }) => idsOf(record));
  return days.flatMap((arriving) => {
    const ids = idsOf(arriving.record);
    const links = ids.flatMap((id) =>
      (here.get(id) ?? []).slice(0, MOST_DAYS_AN_ID).map((candidate) => ({ id, candidate })),
    );
    return [...groupBy(links, ({ candidate }) => candidate)].map(([candidate, common]): Pairing => {
      const { day } = candidate;
      const { clips = 0, unmoved = 0 } = shared.get(arriving)?.get(candidate) ?? {};
      const leadsNowhereElse = common.some(
        ({ id }) => here.get(id)?.length === 1 && inFile.get(id)?.length === 1,
      );
      // A file that has not heard of a copy comes from where the copy did.
      const isUnheardOfCopy = !inFile.has(candidate.ids[0]!);
      const strength = [
        unmoved > 0,
        leadsNowhereElse,
        clips > 0,
        day !== undefined && unitKey(day) === unitKey(arriving.record),
        isUnheardOfCopy,
        clips,
        common.length / (ids.length + candidate.ids.length),
      ];
      return { arriving, candidate, strength };
    });
  });
}

function suggest(
  arriving: ArrivingDay,
  { day, deleted }: Candidate,
  shares: boolean,
  holdings: Holdings,
): DayMatch {
  if (!day) {
    const known = new Set([...(deleted?.clipIds ?? []), ...(deleted?.tombstones ?? []).map(({ id }) => id)]);
    const bringsMore = arriving.clips.some(({ record: { id } }) => !known.has(id) && !holdings.clips.has(id));
    return { arriving, deleted, loggedApart: false, suggested: bringsMore ? 'restore' : 'skip' };
  }
  const loggedApart = !shares && arriving.clips.length > 0 && day.figures.takeCount > 0;
  const otherUnit = unitKey(day) !== unitKey(arriving.record);
  return { arriving, held: day, loggedApart, suggested: loggedApart && otherUnit ? 'copy' : 'merge' };
}

/** By id in any project, else by the takes that both hold, else by date, number and suffix in `projectIds`. */
export function matchDays(
  days: readonly ArrivingDay[],
  holdings: Holdings,
  projectIds: ReadonlySet<string>,
): DayMatch[] {
  const candidates: Candidate[] = [
    ...[...holdings.days.values()].map((day) => ({ ids: idsOf(day), day })),
    ...holdings.projects.flatMap(({ deletedDays }) =>
      deletedDays.map((deleted) => ({ ids: deleted.ids, deleted })),
    ),
  ];
  const shared = sharedClips(days, candidates, holdings.clips);
  const byTakes = days.flatMap((arriving) =>
    [...(shared.get(arriving) ?? [])].flatMap(([candidate, { unmoved }]) =>
      unmoved > 0 ? [{ arriving, candidate, strength: [unmoved] }] : [],
    ),
  );
  const labelled = new Map(
    candidates.flatMap((candidate) =>
      candidate.day && projectIds.has(candidate.day.projectId)
        ? [[dayLabelKey(candidate.day), candidate]]
        : [],
    ),
  );
  const byLabel = days.flatMap((arriving) => {
    const candidate = labelled.get(dayLabelKey(arriving.record));
    return candidate ? [{ arriving, candidate, strength: [] }] : [];
  });

  const matched = new Map<ArrivingDay, Candidate>();
  const taken = new Set<Candidate>();
  for (const pairings of [pairingsById(days, candidates, shared), byTakes, byLabel]) {
    for (const { arriving, candidate } of pairings.sort(strongestFirst)) {
      if (matched.has(arriving) || taken.has(candidate)) continue;
      matched.set(arriving, candidate);
      taken.add(candidate);
    }
  }
  return days.map((arriving) => {
    const candidate = matched.get(arriving);
    return candidate
      ? suggest(arriving, candidate, shared.get(arriving)?.has(candidate) ?? false, holdings)
      : { arriving, loggedApart: false };
  });
}
