// What the review says of a day's slate and counters.
import { cameraKey, ownCounter } from '../cards/counters';
import { formatLabel } from '../cards/file-label';
import type { Day } from '../records/schemas';
import { takeName } from '../records/wording';
import type { Line, SlateState } from '../slate/following';
import type { Comparison } from './comparison';
import { isUnset } from './merge-field';

function move(subject: string, from: string, to: string): string[] {
  return from === to ? [] : [`${subject}: ${from} → ${to}`];
}

function cameraNames({ lines }: SlateState): string {
  return lines.map(({ camera, rolling }) => (rolling ? camera : `${camera} (off)`)).join(', ');
}

function counterMoves(was: Day, day: Day, from: SlateState, to: SlateState): string[] {
  const shown = (state: SlateState): Map<string, Line['file']> =>
    new Map(state.lines.map(({ camera, file }) => [cameraKey(camera), file]));
  const [earlier, later] = [shown(from), shown(to)];
  return day.counters.flatMap((counter) => {
    const { camera } = counter;
    const own = ownCounter(was, camera);
    if (isUnset(own) && isUnset(counter)) return [];
    const first = earlier.get(cameraKey(camera)) ?? own;
    const second = later.get(cameraKey(camera)) ?? counter;
    if (!first) return [`Next file for ${camera}: ${formatLabel(second)}`];
    // Where the label does not show a change of card, the card is named.
    const hidesCard = first.card !== second.card && first.prefix === second.prefix;
    const name = (file: typeof second): string =>
      formatLabel(file) + (hidesCard ? ` (card ${file.card})` : '');
    return move(`Next file for ${camera}`, name(first), name(second));
  });
}

/** What a day only follows from an earlier one is said under that day. */
export function slateMoves(was: Day, day: Day, { before, after }: Comparison): string[] {
  if (was === day) return [];
  const [from, to] = [before.stateOf(was), after.stateOf(day)];
  return [
    ...(was.followsSetup && day.followsSetup ? [] : move('Slate', takeName(from), takeName(to))),
    ...(was.followsCameras && day.followsCameras ? [] : move('Cameras', cameraNames(from), cameraNames(to))),
    ...counterMoves(was, day, from, to),
  ];
}
