import { liveCounter, sameCamera } from '../cards/counters';
import { formatLabel, outgrowsDigits, stepNumber } from '../cards/file-label';
import type { Take } from '../records/schemas';
import { setupKey } from './setups';
import type { Slate } from './slate';
import type { TakeIndex } from './take-index';
import { counted, dayName } from '../records/wording';

/** What the project's other days hold for the slate's setup and next label. */
export interface OtherDays {
  highestTake: number;
  labelUse: { dayId: string; card: number } | null;
}

export interface Offer {
  text: string;
  takeNumber: number;
}

export interface Warning {
  /** One word, for the readout. */
  flag: 'Unchecked' | 'Used' | 'Overflow';
  text: string;
}

/** The newest take, if it is another camera's and this camera has not logged the same one. */
function takeToJoin({ day, takes }: Slate): Take | undefined {
  const [newest] = takes;
  const setup = setupKey(day.currentScene, day.currentShot);
  for (const take of takes) {
    if (take.takeNumber !== newest?.takeNumber || setupKey(take.scene, take.shot) !== setup) {
      return take === newest ? undefined : newest;
    }
    if (sameCamera(take.camera, day.camera)) return undefined;
  }
  return newest;
}

export function takeOffers(slate: Slate, index: TakeIndex, elsewhere: OtherDays): Offer[] {
  const { currentScene, currentShot, nextTakeNumber } = slate.day;
  const offers: Offer[] = [];
  const joined = takeToJoin(slate)?.takeNumber;
  if (joined !== undefined && joined !== nextTakeNumber) {
    offers.push({ text: `Same take, T${joined}`, takeNumber: joined });
  }
  const free = stepNumber(Math.max(index.highestTake(currentScene, currentShot), elsewhere.highestTake), 1);
  if (free > nextTakeNumber) offers.push({ text: `Continue at T${free}`, takeNumber: free });
  return offers;
}

export function fileWarnings({ day, days }: Slate, index: TakeIndex, { labelUse }: OtherDays): Warning[] {
  const file = liveCounter(day, days);
  const label = formatLabel(file);
  const warnings: Warning[] = [];

  const uses = index.cardsWithLabel(day.camera, label).map((card) => ({ dayId: day.id, card }));
  if (labelUse) uses.push(labelUse);
  const use = uses.find(({ card }) => card === file.card) ?? uses[0];
  if (use) {
    const usedOn = days.find(({ id }) => id === use.dayId) ?? day;
    const card = use.card === file.card ? '' : ', on another card';
    warnings.push({ flag: 'Used', text: `${label} is already used on ${dayName(usedOn)}${card}` });
  }
  if (outgrowsDigits(file)) {
    const text = `${label} has outgrown ${counted(file.padding, 'digit')}. Check the camera.`;
    warnings.push({ flag: 'Overflow', text });
  }
  if (!file.checked) {
    warnings.push({ flag: 'Unchecked', text: `Check that camera ${day.camera}’s next file is ${label}` });
  }
  return warnings;
}
