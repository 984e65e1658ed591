import { shiftChange, type Shift } from '@/domain/cards/repair';

import type { Command } from './command';

export function shiftFiles(shift: Shift): Command {
  return (slate) => ({ name: 'Shift files', follows: true, change: shiftChange(slate, shift) });
}
