// The slate's keys, and what its setup and coming-note panels save.
import { withDescription } from '@/domain/records/descriptions';
import type { Rating } from '@/domain/records/schemas';
import { RATING_NAMES, setupName, takeName } from '@/domain/records/wording';
import { atPosition, type Position } from '@/domain/slate/following';
import { tapChange } from '@/domain/slate/logging';
import type { Setup } from '@/domain/slate/setups';
import { leavingSetup, movedTo, nextUnusedShot, type Slate } from '@/domain/slate/slate';
import { labelsOf, takeOf, type Take } from '@/domain/slate/takes';

import type { Command } from './command';

export function spokenTake(take: Take): string {
  const shot = take.shot ? ` shot ${take.shot}` : '';
  const files = labelsOf(take).join(', ') || 'no file';
  return `${take.scene}${shot} take ${take.takeNumber}, ${RATING_NAMES[take.rating]}, ${files}`;
}

export function logTake(rating: Rating): Command {
  return (slate, context) => {
    const change = tapChange(slate, rating, context);
    const take = takeOf(change.clips);
    return { name: takeName(take), change, spoken: spokenTake(take) };
  };
}

export function goTo(position: Position, name: string = takeName(position)): Command {
  return (slate) => ({
    name,
    change: { days: [movedTo(slate, position)] },
    spoken: `${setupName(position.scene, position.shot)}, take ${position.takeNumber}`,
  });
}

export const newSetup: Command = ({ day, state }) => ({
  name: 'New setup',
  change: { days: [atPosition(leavingSetup(day), { ...state, takeNumber: 1 })] },
  spoken: 'Take 1',
});

export const nextShot: Command = (slate, context) => {
  const setup = nextUnusedShot(slate);
  return setup && goTo({ ...setup, takeNumber: 1 }, 'Next shot')(slate, context);
};

/** Loads a setup at its next take. The project must be loaded. */
export function shootSetup({ scene, shot }: Pick<Take, 'scene' | 'shot'>): Command {
  return (slate, context) => {
    const setup = { scene, shot: shot ?? '' };
    return goTo({ ...setup, takeNumber: slate.index.nextTake(setup) }, 'Shoot this')(slate, context);
  };
}

/** `opened` is the slate as its panel opened, so that typing a scene and back again loses nothing. */
export function editPosition(opened: Pick<Slate, 'day' | 'state'>, position: Position): Command {
  return ({ day }) => {
    const isAsOpened = (['scene', 'shot', 'takeNumber'] as const).every(
      (key) => position[key] === opened.state[key],
    );
    const { currentScene, currentShot, nextTakeNumber, followsSetup, nextNote } = isAsOpened
      ? opened.day
      : movedTo(opened, position);
    const moved = { ...day, currentScene, currentShot, nextTakeNumber, followsSetup, nextNote };
    return { name: 'Setup', change: { days: [moved] } };
  };
}

export function describeSetup(setup: Setup, text: string): Command {
  return ({ project }) => ({
    name: 'Description',
    change: { projects: [withDescription(project, setup, text)] },
  });
}

export function noteNext(nextNote: string): Command {
  return ({ day }) => ({ name: 'Note next', change: { days: [{ ...day, nextNote }] } });
}
