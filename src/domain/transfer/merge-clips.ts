import { groupBy, sameValue } from '../records/change';
import { CLIP_FIELDS } from '../records/edited-fields';
import { amended, editsOf, withEdits, type Author } from '../records/edits';
import type { Clip, Tombstone } from '../records/schemas';
import type { Arrival, ArrivingDay } from './arrivals';
import type { Holdings } from './holdings';
import { isClash, mergeField, sameEdits, type Version } from './merge-field';
import { mergeRecord, type Clash, type Merged } from './merge-record';

/** Where a day of the file goes. */
export interface Destination {
  arriving: ArrivingDay;
  /** Undefined if it stays deleted. */
  dayId?: string;
  /** The day is new here, though this device may hold some of its clips on another. */
  isNew: boolean;
  /** For a copy, the day that is to stay as it is. */
  originalId?: string;
}

/** What this device remembers of clips that it no longer holds. */
export interface Absent {
  tombstones: Map<string, { dayId: string; tombstone: Tombstone }>;
  /** The removals that the days which stay deleted knew of. */
  deleted: ReadonlyMap<string, Tombstone>;
}

export interface MergedClips {
  /** Those that are new or have changed. */
  clips: Map<string, Clip>;
  /** Every day's tombstones, by its id. */
  tombstones: Map<string, Tombstone[]>;
  /** By the clip's id. */
  clashes: Map<string, Clash[]>;
}

function removalOf({ removedAt, edits }: Clip | Tombstone): Version {
  return { value: removedAt, edits: Array.isArray(edits) ? edits : (edits.removedAt ?? []) };
}

function withRemoval(clip: Clip, { value, edits }: Version): Clip {
  return { ...clip, removedAt: value as Clip['removedAt'], edits: { ...clip.edits, removedAt: [...edits] } };
}

/** Most clips in a file are just as they are here. */
function isSameClip(held: Clip, sent: Clip): boolean {
  for (const key in held)
    if (key !== 'dayId' && !sameValue(held[key as keyof Clip], sent[key as keyof Clip])) return false;
  return true;
}

/** The first release cannot say whether it had seen a removal, so only an edit newer than any here outweighs one. */
function hasNewerEdit(held: Clip, sent: Clip): boolean {
  return Object.entries(sent.edits).some(
    ([field, edits]) =>
      field !== 'removedAt' && edits.some(({ at }) => editsOf(held, field).every((edit) => edit.at < at)),
  );
}

function mergeClip(
  held: Clip,
  arrival: Arrival<Clip>,
  dayId: string | undefined,
  author: Author,
): Merged<Clip> {
  const { record, history } = arrival;
  if (held.dayId === dayId && isSameClip(held, record)) return { record: held, clashes: [] };
  const { filePrefix, fileNumber, filePadding } = held;
  // Parts that were only read off an unchanged label say nothing new.
  const parts = history === 'none' &&
    record.fileLabel === held.fileLabel && { filePrefix, fileNumber, filePadding };
  const sent = { ...record, ...parts, dayId: dayId ?? held.dayId };
  const keep = [
    ...(dayId === undefined ? ['dayId'] : []),
    ...(history === 'times' && !hasNewerEdit(held, sent) ? ['removedAt'] : []),
  ];
  const merged = mergeRecord(CLIP_FIELDS, held, { ...arrival, record: sent }, author, keep);
  const { fileLabel, fullName } = merged.record;
  // A full name belongs to the label that it was checked against.
  const nameFits =
    fullName === null ||
    [held, sent].some((side) => side.fullName === fullName && side.fileLabel === fileLabel);
  return nameFits
    ? merged
    : {
        ...merged,
        record: amended(CLIP_FIELDS, merged.record, { ...merged.record, fullName: null }, author),
      };
}

/** `dayHere` gives this device's id for a day that an edit names. */
export function mergeClips(
  destinations: readonly Destination[],
  holdings: Holdings,
  absent: Absent,
  dayHere: (id: string) => string | undefined,
  author: Author,
): MergedClips {
  const clips = new Map<string, Clip>();
  const clashes = new Map<string, Clash[]>();
  const tombstones = new Map(absent.tombstones);

  const update = (held: Clip, { record, clashes: found }: Merged<Clip>): void => {
    if (record !== held) clips.set(held.id, record);
    if (found.length > 0) clashes.set(held.id, found);
  };

  const bury = (id: string, dayId: string, { value, edits }: Version): void => {
    const tombstone = { id, removedAt: value as string, edits: [...edits] };
    tombstones.set(id, { dayId: tombstones.get(id)?.dayId ?? dayId, tombstone });
  };

  const add = (sent: Clip, dayId: string): void => {
    const buried = tombstones.get(sent.id)?.tombstone ?? absent.deleted.get(sent.id);
    const removal = buried && mergeField('removedAt', removalOf(buried), removalOf(sent));
    if (removal?.value) return bury(sent.id, dayId, removal);
    tombstones.delete(sent.id);
    clips.set(sent.id, { ...(removal ? withRemoval(sent, removal) : sent), dayId });
  };

  const merge = (held: Clip, arrival: Arrival<Clip>, { dayId, isNew }: Destination): void => {
    const { record, clashes: found } = mergeClip(held, arrival, dayId, author);
    // The other side has as two days what is one here.
    const isSplit = isNew && sameEdits(editsOf(held, 'dayId'), editsOf(arrival.record, 'dayId'));
    const merged = [held.dayId, dayId].includes(record.dayId) ? record.dayId : dayHere(record.dayId);
    const home = (isSplit ? dayId : merged) ?? held.dayId;
    update(held, {
      record: home === record.dayId ? record : withEdits({ ...record, dayId: home }, ['dayId'], author),
      clashes: found,
    });
  };

  const remove = (held: Clip, tombstone: Tombstone): void => {
    const [ours, theirs] = [removalOf(held), removalOf(tombstone)];
    const removal = mergeField('removedAt', ours, theirs);
    if (removal === ours) return;
    const found = isClash(ours, theirs)
      ? [{ field: 'removedAt', ours: ours.value, theirs: theirs.value }]
      : [];
    update(held, { record: withRemoval(held, removal), clashes: found });
  };

  for (const destination of destinations) {
    const { arriving, dayId, originalId } = destination;
    for (const arrival of arriving.clips) {
      const held = holdings.clips.get(arrival.record.id);
      if (held && held.dayId !== originalId) merge(held, arrival, destination);
      else if (!held && dayId) add(arrival.record, dayId);
    }
    for (const tombstone of arriving.record.tombstones) {
      const held = holdings.clips.get(tombstone.id);
      const buried = tombstones.get(tombstone.id)?.tombstone;
      if (held && held.dayId !== originalId) remove(held, tombstone);
      else if (!held && dayId) {
        const removal = buried
          ? mergeField('removedAt', removalOf(buried), removalOf(tombstone))
          : removalOf(tombstone);
        if (removal.value) bury(tombstone.id, dayId, removal);
      }
    }
  }
  const byDay = [...groupBy(tombstones.values(), ({ dayId }) => dayId)];
  return {
    clips,
    clashes,
    tombstones: new Map(byDay.map(([dayId, group]) => [dayId, group.map(({ tombstone }) => tombstone)])),
  };
}
