// What Apply does: the shifts, the takes with no file, the added takes and the full names, as one change.
import { byId, type Change } from '../records/change';
import type { Clip, Day } from '../records/schemas';
import { atPosition } from '../slate/following';
import { positionAfter, type Context } from '../slate/logging';
import type { Slate } from '../slate/slate';
import { withoutClip } from '../slate/take-edits';
import { slateKey, takeOf } from '../slate/takes';
import { addedClips } from './added-takes';
import type { CardCheck } from './check';
import { shiftChange } from './repair';

/** A list without extensions does not shorten a name that an earlier one gave whole. */
function named(clip: Clip, fullName: string): Clip {
  return clip.fullName?.startsWith(`${fullName}.`) ? clip : { ...clip, fullName };
}

export function checkChange(slate: Slate, cards: readonly CardCheck[], context: Context): Change {
  const shifted = shiftChange(slate, ...cards.map(({ lineup }) => lineup.shift));
  const clips = byId(shifted.clips);
  const days = byId<Day>(shifted.days);
  const current = (clip: Clip): Clip => clips.get(clip.id) ?? clip;

  for (const { clip, file } of cards.flatMap(({ matches }) => matches)) {
    clips.set(clip.id, named(current(clip), file.fullName));
  }
  for (const clip of cards.flatMap(({ lineup }) => lineup.noFile)) {
    const take = slate.logs.get(clip.dayId)?.takes.find((each) => each.clips.includes(clip));
    const standing = (take?.clips ?? [clip]).map(current).filter(({ removedAt }) => removedAt === null);
    for (const changed of withoutClip(takeOf(standing), current(clip), context.now))
      clips.set(changed.id, changed);
  }
  for (const clip of cards.flatMap((card) => addedClips(slate, card, context))) {
    clips.set(clip.id, clip);
    // A slate that stood on the added take moves past it, or the next tap would log it again.
    const day = days.get(clip.dayId) ?? slate.days.find(({ id }) => id === clip.dayId);
    const stands = day && { scene: day.currentScene, shot: day.currentShot, takeNumber: day.nextTakeNumber };
    const position = day?.id === slate.day.id && day.followsSetup ? slate.state : stands;
    if (day && position && slateKey(position) === slateKey(clip))
      days.set(day.id, atPosition(day, positionAfter(clip)));
  }
  return { clips: [...clips.values()], days: [...days.values()] };
}
