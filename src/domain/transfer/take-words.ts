// What the review says of a day's takes.
import { CLIP_FIELDS } from '../records/edited-fields';
import type { Clip } from '../records/schemas';
import { counted, dayName, listed, takeName } from '../records/wording';
import type { Take } from '../slate/takes';
import type { Comparison } from './comparison';
import { atMost, changeWords, clashWords } from './field-words';

export interface TakeCounts {
  added: number;
  changed: number;
  removed: number;
}

const MOST_NAMES = 8;

function named(verb: string, takes: readonly Take[]): string[] {
  if (takes.length === 0) return [];
  const names = takes.slice(0, MOST_NAMES).map(takeName);
  const more = takes.length - names.length;
  return [
    `${verb} ${counted(takes.length, 'take')}: ${listed(more > 0 ? [...names, `${more} more`] : names)}`,
  ];
}

function clipName({ fileLabel, camera }: Clip): string {
  return fileLabel || `a clip of ${camera || 'no camera'}`;
}

function clipWords(clip: Clip, { plan, before }: Comparison): string[] {
  const was = before.standing(clip.id);
  if (!was) return [`adds ${clipName(clip)}`];
  if (was === clip) return [];
  const from = was.dayId === clip.dayId ? undefined : before.days.get(was.dayId);
  return [
    ...(from ? [`moves here from ${dayName(from)}`] : []),
    ...changeWords(CLIP_FIELDS, was, clip, plan.clashes.clips.get(clip.id)),
  ];
}

export function takeEffects(dayId: string, comparison: Comparison): { takes: TakeCounts; effects: string[] } {
  const { plan, before, after, busyDays } = comparison;
  const [earlier, later] = [before, after].map((records) =>
    busyDays.has(dayId) ? records.takesOf(dayId) : [],
  ) as [Take[], Take[]];
  const isGone = ({ id }: Clip): boolean => !after.standing(id);
  const removed = earlier.filter(({ clips }) => clips.every(isGone));
  const movedOut = earlier.filter(({ clips }) =>
    clips.some(({ id }) => (after.standing(id)?.dayId ?? dayId) !== dayId),
  );
  // A take that loses only some of its clips is a changed take, and is known by one that it keeps.
  const lost = new Map(
    earlier.map(({ clips }) => [clips.find((clip) => !isGone(clip))?.id, clips.filter(isGone)]),
  );

  const losesClash = (clip: Clip): boolean =>
    plan.clashes.clips.has(clip.id) &&
    changeWords(CLIP_FIELDS, before.standing(clip.id) ?? clip, clip).length > 0;

  const added: Take[] = [];
  const changes: string[] = [];
  const clashes: string[] = [];
  let changed = 0;
  for (const take of later) {
    const say = (words: string[]): string[] =>
      [...new Set(words)].map((each) => `${takeName(take)}: ${each}`);
    clashes.push(
      ...say(take.clips.flatMap((clip) => clashWords(CLIP_FIELDS, clip, plan.clashes.clips.get(clip.id)))),
    );
    if (take.clips.every(({ id }) => !before.standing(id))) {
      added.push(take);
      continue;
    }
    const words = take.clips.flatMap((clip) => [
      ...clipWords(clip, comparison),
      ...(lost.get(clip.id) ?? []).map((gone) => `removes ${clipName(gone)}`),
    ]);

    if (words.length > 0 || take.clips.some(losesClash)) changed++;
    if (words.length > 0) changes.push(`${takeName(take)}: ${[...new Set(words)].join(', ')}`);
  }
  return {
    takes: { added: added.length, changed, removed: removed.length },
    effects: [
      ...named('Adds', added),
      ...named('Removes', removed),
      ...named('Moves to another day', movedOut),
      ...(changed > 0 ? [`Changes ${counted(changed, 'take')}`] : []),
      ...atMost(clashes, 'clashes'),
      ...atMost(changes, 'changes'),
    ],
  };
}
