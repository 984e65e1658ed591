import { cameraKey, dayFile, ownCounter, sortCounters } from '../cards/counters';
import { sameDateAndNumber } from '../records/day-labels';
import { compareText } from '../records/order';
import { TAKE_EDITS, type Counter, type Day, type Project, type Take } from '../records/schemas';
import { POSITION } from '../slate/slate';
import type { ArrivingDay, ArrivingTake } from './arrivals';

interface Stamped<Edit extends string> {
  updatedAt: string;
  editedAt?: Partial<Record<Edit, string>>;
}

/** Fields that share one edit time, and so come whole from one side. */
type Group<T, Edit> = readonly [edit: Edit, ...fields: (keyof T)[]];

/** The last resort gives the same answer on both devices, and prefers text to a blank. */
function compareValues(a: unknown[], b: unknown[]): number {
  const [first, second] = [JSON.stringify(a), JSON.stringify(b)];
  return first.length - second.length || compareText(first, second);
}

/**
 * The union of two versions of a record. Of two differing values the later edit wins, then the
 * newer record. `timed` is false for a file without edit times. Returns `ours` if nothing changes.
 */
function mergeFields<T extends Stamped<Edit>, Edit extends string>(
  ours: T,
  theirs: T,
  groups: readonly Group<T, Edit>[],
  timed: boolean,
): T {
  let merged = theirs.updatedAt > ours.updatedAt ? { ...ours, updatedAt: theirs.updatedAt } : ours;
  for (const [edit, ...fields] of groups) {
    const ourTime = ours.editedAt?.[edit] ?? '';
    const theirTime = theirs.editedAt?.[edit] ?? '';
    const differs = fields.some((field) => ours[field] !== theirs[field]);
    const unset = (side: T): boolean => fields.every((field) => side[field] === null);
    const valuesOf = (side: T): unknown[] => fields.map((field) => side[field]);

    const theirsWins =
      differs &&
      !unset(theirs) &&
      (unset(ours) ||
        ((timed ? compareText(theirTime, ourTime) : 0) ||
          compareText(theirs.updatedAt, ours.updatedAt) ||
          compareValues(valuesOf(theirs), valuesOf(ours))) > 0);
    if (theirsWins)
      merged = { ...merged, ...Object.fromEntries(fields.map((field) => [field, theirs[field]])) };
    if ((theirsWins || (timed && !differs)) && theirTime > ourTime) {
      merged = { ...merged, editedAt: { ...merged.editedAt, [edit]: theirTime } };
    }
  }
  return merged;
}

export function mergeProject(ours: Project, theirs: Project): Project {
  const fields = ['name', 'productionTitle', 'director', 'defaultCamera'] as const;
  return mergeFields(
    ours,
    theirs,
    fields.map((field) => [field, field] as const),
    false,
  );
}

export function mergeTake(ours: Take, { record, sent }: ArrivingTake): Take {
  const groups = TAKE_EDITS.flatMap((field): Group<Take, typeof field>[] => {
    if (sent[field] == null) return [];
    if (field !== 'fileLabel') return [[field, field]];
    // Parts that were only read off an unchanged label say nothing new.
    if (sent.filePrefix == null && sent.fileLabel === ours.fileLabel) return [[field, field]];
    return [[field, field, 'filePrefix', 'fileNumber', 'filePadding']];
  });
  return mergeFields(ours, record, groups, sent.editedAt != null);
}

export function takeDiffers(a: Take, b: Take): boolean {
  return TAKE_EDITS.some((field) => a[field] !== b[field]);
}

function compareCounters(a: Counter, b: Counter): number {
  return (
    compareText(a.changedAt, b.changedAt) ||
    a.card - b.card ||
    a.number - b.number ||
    compareValues([a.prefix, a.padding], [b.prefix, b.padding])
  );
}

/** Each camera's counter merges by itself, so work on one camera never rewinds another. */
function mergeCounters(ours: readonly Counter[], theirs: readonly Counter[]): Counter[] {
  const counters = new Map(ours.map((counter) => [cameraKey(counter.camera), counter]));
  for (const counter of theirs) {
    const held = counters.get(cameraKey(counter.camera));
    if (!held || compareCounters(counter, held) > 0) counters.set(cameraKey(counter.camera), counter);
  }
  return sortCounters(counters.values());
}

/** The label that comes back may clash with another day's; the caller settles that. */
export function mergeDay(ours: Day, { record, sent }: ArrivingDay): Day {
  const groups: Group<Day, keyof Day['editedAt']>[] = [
    ['label', 'date', 'dayNumber'],
    ['unit', 'unit'],
  ];
  if (sent.currentScene)
    groups.push(['position', ...POSITION.filter((field) => field !== 'camera' || sent.camera)]);
  const merged = mergeFields(ours, record, groups, sent.editedAt != null);

  const suffixes = [ours, record]
    .filter((side) => sameDateAndNumber(side, merged))
    .map((side) => side.daySuffix);
  const counters = mergeCounters(ours.counters, record.counters);
  const { filePrefix, fileNextNumber, filePadding } = merged.camera === ours.camera ? ours : record;
  const own = ownCounter({ counters }, merged.camera);
  return {
    ...merged,
    ...(own ? dayFile(own) : { filePrefix, fileNextNumber, filePadding }),
    daySuffix: suffixes.find((suffix) => suffix !== '') ?? '',
    counters,
  };
}
