// A slate and a counter say what comes next, so the later edit is not always the right one: it may have
// been made without the takes that the other side logged. After the fields have merged, both are held
// against the day's takes, and a correction is stamped so that it travels.
import { withSpareFiles } from '../cards/card-log';
import { cameraKey, cardKey, sortCounters } from '../cards/counters';
import { formatLabel, stepNumber } from '../cards/file-label';
import { groupBy, sameValue } from '../records/change';
import { counterField, DAY_FIELDS, type Values } from '../records/edited-fields';
import { amended, editsOf, type Author } from '../records/edits';
import { compareText, last } from '../records/order';
import type { Clip, Counter, Day } from '../records/schemas';
import { slateKey } from '../slate/takes';
import type { ArrivingDay } from './arrivals';
import { isDeliberate, isUnset, sameEdits } from './merge-field';
import { mergeRecord, type Merged } from './merge-record';

/** The day's clips that are not removed, before the import and after it. */
export interface DayClips {
  before: readonly Clip[];
  after: readonly Clip[];
}

/** The three versions of a day or of a counter. */
interface Sides<T> {
  merged: T;
  ours: T;
  theirs: T;
}

type DaySides = Sides<Day> & Pick<ArrivingDay, 'history'>;

/** An edit made with everything here in view is taken at its word. */
function isInformed({ merged, ours, history }: DaySides, field: string): boolean {
  return history === 'whole' && isDeliberate(editsOf(merged, field)) && editsOf(ours, field).length > 0;
}

function hasMoved({ merged, ours }: DaySides, field: string): boolean {
  return !sameEdits(editsOf(merged, field), editsOf(ours, field));
}

/** Whether the next tap would log a take that the day has already. */
function isOvertaken(day: Day, clips: readonly Clip[]): boolean {
  if (day.followsSetup) return clips.length > 0;
  const next = slateKey({ scene: day.currentScene, shot: day.currentShot, takeNumber: day.nextTakeNumber });
  const rolling = new Set(day.cameras.flatMap(({ name, rolling }) => (rolling ? [cameraKey(name)] : [])));
  return clips.some((clip) => rolling.has(cameraKey(clip.camera)) && slateKey(clip) === next);
}

function soundPosition(sides: DaySides, clips: DayClips): unknown {
  const { merged, ours, theirs } = sides;
  const inDoubt = hasMoved(sides, 'position')
    ? !isInformed(sides, 'position')
    : clips.after.length > clips.before.length;
  const sound = inDoubt ? [merged, theirs, ours].find((day) => !isOvertaken(day, clips.after)) : undefined;
  return DAY_FIELDS.valuesOf(sound ?? merged).get('position');
}

/** The numbers that a counter's card has used under its prefix. */
function usedNumbers(counter: Counter, clips: readonly Clip[]): number[] {
  const card = cardKey({ ...counter, fileLabel: formatLabel(counter) });
  const prefix = counter.prefix.toLowerCase();
  return clips.flatMap((clip) =>
    clip.fileNumber !== null && clip.filePrefix?.toLowerCase() === prefix && cardKey(clip) === card
      ? [clip.fileNumber]
      : [],
  );
}

/** `clips` are the camera's own. */
function soundCounter({ merged, ours, theirs }: Sides<Counter>, informed: boolean, clips: DayClips): Counter {
  const isUsed = (counter: Counter, by = clips.after): boolean =>
    usedNumbers(counter, by).includes(counter.number);
  const isBehind = (counter: Counter): boolean =>
    usedNumbers(counter, clips.after).some((used) => used >= counter.number);
  // Undoing New card, or a day's only take, can travel, so long as no take stands in the way.
  const isUndone = isUnset(merged)
    ? clips.after.length === 0
    : !clips.after.some(({ card }) => card === ours.card && card > merged.card);
  if (informed && isUndone && (isUnset(merged) || !isUsed(merged))) return merged;

  const set = [merged, ours, theirs].filter((counter) => !isUnset(counter));
  const newestCard = Math.max(...set.map(({ card }) => card));
  const onCard = set.filter(({ card }) => card === newestCard);
  const chosen = onCard.find((counter) => !isBehind(counter)) ?? onCard[0] ?? merged;
  const wasLeftThere = sameValue(chosen, ours) && isUsed(ours, clips.before);
  if (isUnset(chosen) || !isUsed(chosen) || wasLeftThere) return chosen;
  const highest = last(usedNumbers(chosen, clips.after), (a, b) => a - b) ?? chosen.number;
  return { ...chosen, number: stepNumber(highest, 1) };
}

function hasNewFiles({ before, after }: DayClips): boolean {
  const fileOf = ({ card, fileLabel }: Clip): string => `${card} ${fileLabel}`;
  const known = new Set(before.map(fileOf));
  return after.some((clip) => !known.has(fileOf(clip)));
}

function byCamera(clips: readonly Clip[]): Map<string, Clip[]> {
  return groupBy(clips, ({ camera }) => counterField(camera));
}

function soundCounters(sides: DaySides, clips: DayClips): Map<string, Counter> {
  const [ours, theirs] = [DAY_FIELDS.valuesOf(sides.ours), DAY_FIELDS.valuesOf(sides.theirs)];
  const values = DAY_FIELDS.valuesOf(sides.merged);
  const [before, after] = [byCamera(clips.before), byCamera(clips.after)];
  const counters = new Map<string, Counter>();
  for (const field of sides.merged.counters.map(({ camera }) => counterField(camera))) {
    const own = { before: before.get(field) ?? [], after: after.get(field) ?? [] };
    if (!hasNewFiles(own) && !hasMoved(sides, field)) continue;
    const merged = values.get(field) as Counter;
    const others = {
      ours: (ours.get(field) ?? merged) as Counter,
      theirs: (theirs.get(field) ?? merged) as Counter,
    };
    counters.set(field, soundCounter({ merged, ...others }, isInformed(sides, field), own));
  }
  return counters;
}

/** A proposal is nobody's edit. The one further on is the better guess, for a day sent ahead of its shoot. */
function withBetterProposals(day: Day, theirs: Day): Day {
  const sent = DAY_FIELDS.valuesOf(theirs);
  const counters = day.counters.map((own) => {
    const other = sent.get(counterField(own.camera)) as Counter | undefined;
    if (!other || !isUnset(own) || !isUnset(other)) return own;
    return (other.card - own.card || compareText(other.prefix, own.prefix) || other.number - own.number) > 0
      ? other
      : own;
  });
  return counters.every((counter, at) => counter === day.counters[at])
    ? day
    : { ...day, counters: sortCounters(counters) };
}

function corrected(day: Day, corrections: Values, author: Author): Day {
  const next = amended(DAY_FIELDS, day, DAY_FIELDS.withValues(day, corrections), author);
  return next.edits === day.edits ? day : next;
}

/** For a day that is not merged itself, but gets takes through one that is. */
export function withSoundCounters(day: Day, clips: DayClips, author: Author): Day {
  return corrected(
    day,
    soundCounters({ merged: day, ours: day, theirs: day, history: 'none' }, clips),
    author,
  );
}

/** The day's name may then be another day's too, which the caller settles. */
export function mergeDay(ours: Day, arriving: ArrivingDay, clips: DayClips, author: Author): Merged<Day> {
  const { record, states, history } = arriving;
  const theirs = states('cameras') ? record : { ...record, cameras: ours.cameras };
  const sentIds = new Set([
    ...arriving.clips.map((clip) => clip.record.id),
    ...record.tombstones.map(({ id }) => id),
  ]);
  const keepsSlate = clips.after.some(({ id }) => !sentIds.has(id));
  const keep = keepsSlate ? ['position', 'nextNote'] : [];
  const { record: day, clashes } = mergeRecord(
    DAY_FIELDS,
    ours,
    { ...arriving, record: theirs },
    author,
    keep,
  );

  const merged = withSpareFiles(withBetterProposals(day, theirs), theirs.spareFiles);
  const sides = { merged, ours, theirs, history };
  const corrections = new Map<string, unknown>(soundCounters(sides, clips));
  if (!keepsSlate) corrections.set('position', soundPosition(sides, clips));
  return { record: corrected(merged, corrections, author), clashes };
}
