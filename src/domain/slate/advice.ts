import { cardKey, ownCounter } from '../cards/counters';
import { formatLabel, outgrowsDigits, stepNumber } from '../cards/file-label';
import { rollOver } from '../cards/reels';
import { counterField } from '../records/edited-fields';
import { editsOf } from '../records/edits';
import { compareDays } from '../records/order';
import type { Edit, FileCount } from '../records/schemas';
import { counted, dayName, setupName } from '../records/wording';
import { hasChecked } from './cameras';
import { laterInUnit, type Line, type Position } from './following';
import { onCamera } from './logging';
import { lineOf, nextUnusedShot, type Slate } from './slate';

export interface Offer {
  text: string;
  position: Position;
}

export interface Warning {
  camera: string;
  /** One word, for the readout. */
  flag: 'Unchecked' | 'Used' | 'Overflow';
  text: string;
  /** The next file that would put it right. */
  remedy?: FileCount;
}

/** Ways on from a take number that the setup has had already. */
export function takeOffers(slate: Slate): Offer[] {
  const { scene, shot, takeNumber } = slate.state;
  const free = slate.index.nextTake({ scene, shot });
  if (free <= takeNumber) return [];
  const offers = [{ text: `Continue at T${free}`, position: { scene, shot, takeNumber: free } }];
  const unused = takeNumber === 1 && nextUnusedShot(slate);
  if (unused)
    offers.push({
      text: `Go to ${setupName(unused.scene, unused.shot)}`,
      position: { ...unused, takeNumber: 1 },
    });
  return offers;
}

/** Past every take on the card, and past the files that earlier days skipped at their end. */
function nextFree({ day, days, index }: Slate, { camera, file }: Line): FileCount {
  const card = cardKey(onCamera(camera, file));
  const logged = index.clipsOnCard(camera, file).filter((clip) => clip.filePrefix === file.prefix);
  const wrapped = days
    .filter((other) => compareDays(other, day) < 0)
    .flatMap((other) => ownCounter(other, camera) ?? [])
    .filter((counter) => counter.standing === 'checked' && counter.prefix === file.prefix)
    .filter((counter) => cardKey(onCamera(camera, counter)) === card);
  const numbers = [
    ...logged.map((clip) => (clip.fileNumber ?? 0) + 1),
    ...wrapped.map(({ number }) => number),
  ];
  const number = numbers.reduce((a, b) => Math.max(a, b), file.number + 1);
  return { prefix: file.prefix, padding: file.padding, number: stepNumber(number, 0) };
}

/**
 * The camera's name before a rename, if another device has counted under it too. A rename is known by
 * its edit of both counters in one instant.
 */
function formerNames(slate: Slate, camera: string): string[] {
  const editsFor = (name: string): readonly Edit[] => editsOf(slate.day, counterField(name));
  const isShared = ({ by, at }: Edit): boolean =>
    editsFor(camera).some((own) => own.by === by && own.at === at);
  return slate.day.counters
    .map((counter) => counter.camera)
    .filter((name) => !lineOf(slate, name) && editsFor(name).length > 1 && editsFor(name).some(isShared));
}

/** A day that is shot out of order follows a counter that the camera has since left behind. */
function isOutOfOrder({ day, days }: Slate, camera: string): boolean {
  return (
    !hasChecked(day, camera) &&
    laterInUnit(day, days).some((other) => other.figures.takeCount > 0 && hasChecked(other, camera))
  );
}

export function fileWarnings(slate: Slate, line: Line): Warning[] {
  const { camera, file } = line;
  const label = formatLabel(file);
  const subject = slate.state.lines.length > 1 ? `${label} on camera ${camera}` : label;
  const warnings: Warning[] = [];

  const [user] = [camera, ...formerNames(slate, camera)].flatMap(
    (name) => slate.index.firstUserOf(name, file) ?? [],
  );
  if (user) {
    const usedOn = slate.days.find(({ id }) => id === user.dayId) ?? slate.day;
    const text = `${subject} is already used on ${dayName(usedOn)}`;
    warnings.push({ camera, flag: 'Used', text, remedy: nextFree(slate, { ...line, camera: user.camera }) });
  }
  if (outgrowsDigits(file)) {
    const text = `${subject} has outgrown ${counted(file.padding, 'digit')}. Check the camera.`;
    warnings.push({ camera, flag: 'Overflow', text, remedy: rollOver(file) });
  }
  if (!file.checked || (!user && isOutOfOrder(slate, camera))) {
    warnings.push({ camera, flag: 'Unchecked', text: `Check that camera ${camera}’s next file is ${label}` });
  }
  return warnings;
}
