import { idsOf } from '@/domain/records/aliases';
import { byId } from '@/domain/records/change';
import { dayName } from '@/domain/records/wording';
import { clipsIn } from '@/domain/slate/day-log';
import { completeFile, type Arrivals } from '@/domain/transfer/arrivals';
import { oversizedDay } from '@/domain/transfer/day-size';
import type { Holdings } from '@/domain/transfer/holdings';
import { planImport, type Choices, type ImportPlan } from '@/domain/transfer/import-plan';
import { reviewPlan, type ImportReview, type ImportSummary } from '@/domain/transfer/import-review';
import { readProjectFile, type PickedFile } from '@/domain/transfer/read-file';
import { OverLimit } from '@/store/limits';
import type { Logbook } from '@/store/logbook';
import { selectDaysHolding } from '@/store/queries';

import { reversalOf, type Reversal } from './reversal';

/** A file that has been checked. Nothing is written yet. */
export interface OpenedFile {
  arrivals: Arrivals;
  /** The days here that it could match or change. They are loaded. */
  dayIds: ReadonlySet<string>;
}

export interface Imported {
  summary: ImportSummary;
  /** For `reverse`, which is Undo import. */
  reversal: Reversal;
}

async function loadDaysInReach(book: Logbook, { days }: Arrivals): Promise<OpenedFile['dayIds']> {
  const clipIds = days.flatMap(({ record, clips }) => [
    ...clips.map((clip) => clip.record.id),
    ...record.tombstones.map(({ id }) => id),
  ]);
  const holding = await book.query((db) => selectDaysHolding(db, clipIds));
  const ids = new Set(days.flatMap(({ record }) => idsOf(record)));
  const dates = new Set(days.map(({ record }) => record.date));
  const alike = [...book.state.days.values()].filter(
    (day) => dates.has(day.date) || idsOf(day).some((id) => ids.has(id)),
  );
  const dayIds = new Set([...holding, ...alike.map(({ id }) => id)]);
  await book.loadDays([...dayIds]);
  return dayIds;
}

/** Rejects with a `FileRefusal` unless the whole file is valid. */
export async function openFile(book: Logbook, picked: PickedFile): Promise<OpenedFile> {
  const arrivals = completeFile(await readProjectFile(picked));
  return { arrivals, dayIds: await loadDaysInReach(book, arrivals) };
}

function plan(book: Logbook, { arrivals, dayIds }: OpenedFile, choices: Choices): [ImportPlan, Holdings] {
  const { projects, days, logs } = book.state;
  const clips = byId([...dayIds].flatMap((id) => logs.get(id) ?? []).flatMap(clipsIn));
  const holdings = { projects, days, dayIds, clips };
  return [
    planImport(arrivals, holdings, choices, { ...book.author(), newId: book.context().newId }),
    holdings,
  ];
}

/** What `applyImport` would do with these choices. */
export function reviewImport(book: Logbook, file: OpenedFile, choices: Choices): ImportReview {
  return reviewPlan(...plan(book, file, choices));
}

/** One transaction, so a failure changes nothing. Rejects with `OverLimit` if the result could not be handed on. */
export async function applyImport(
  book: Logbook,
  { arrivals }: OpenedFile,
  choices: Choices,
): Promise<Imported> {
  // The search for held takes reads the disk, so whatever is waiting must be on it first.
  await book.flush();
  const file = { arrivals, dayIds: await loadDaysInReach(book, arrivals) };
  const { summary, reversal } = await book.transact(() => {
    const [planned, holdings] = plan(book, file, choices);
    const { change } = planned;
    const oversized = oversizedDay(change, holdings, book.author());
    if (oversized) throw new OverLimit(`${dayName(oversized)} would be too large to export again.`);
    return { change, summary: reviewPlan(planned, holdings).summary, reversal: reversalOf(book, change) };
  });
  return { summary, reversal };
}
