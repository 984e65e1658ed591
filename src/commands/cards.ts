// Repairs to a card's labels, from the Take Editor and from Check card.
import type { Listing } from '@/domain/cards/card-listing';
import { checkCards, type Choices } from '@/domain/cards/check';
import { checkChange } from '@/domain/cards/check-change';
import { shiftChange, type Shift } from '@/domain/cards/repair';

import type { Command } from './command';

export function shiftFiles(shift: Shift): Command {
  return (slate) => ({ name: 'Shift files', follows: true, change: shiftChange(slate, shift) });
}

/** Check card's Apply. The project must be loaded. */
export function applyCheck(listing: Listing, choices: Choices): Command {
  return (slate, context) => ({
    name: 'Check card',
    change: checkChange(slate, checkCards(slate, listing, choices).cards, context),
  });
}
