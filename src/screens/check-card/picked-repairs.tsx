import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { FlatButton, Row } from '@/components/row';
import { standingAdds } from '@/domain/cards/added-takes';
import type { CardCheck } from '@/domain/cards/check';
import type { Repair } from '@/domain/cards/lineup';
import { RATING_NAMES, takeName } from '@/domain/records/wording';

import { ShiftPreview } from './shift-preview';
import { labelAt } from './wording';

export interface CardProps {
  card: CardCheck;
  dayId: string;
  onRepairs: (repairs: readonly Repair[]) => void;
}

function repairName(card: CardCheck, repair: Repair): string {
  switch (repair.kind) {
    case 'stray':
      return `${labelAt(card, repair.number)} is a stray roll`;
    case 'noFile': {
      const clip = card.lineup.noFile.find(({ id }) => id === repair.clipId);
      return `${clip ? takeName(clip) : 'A take'} had no file`;
    }
    case 'add':
      return `Add ${takeName(repair.position)}, ${RATING_NAMES[repair.rating]}, for ${labelAt(card, repair.number)}`;
    case 'align':
      return `The takes start at ${labelAt(card, card.lineup.first)}`;
  }
}

/** What Apply will do to this card's takes and counter. Each repair can be taken back. */
export function PickedRepairs({ card, dayId, onRepairs }: CardProps): ReactElement | null {
  const adds = new Set<Repair>(standingAdds(card));
  const picked = card.repairs.filter((repair) => repair.kind !== 'add' || adds.has(repair));
  const { moves } = card.lineup.shift;
  if (picked.length + moves.length === 0) return null;
  return (
    <Card>
      {picked.map((repair) => {
        const name = repairName(card, repair);
        const cancel = (): void => onRepairs(picked.filter((other) => other !== repair));
        return (
          <Row
            key={repair.kind === 'noFile' ? repair.clipId : name}
            title={name}
            beside={<FlatButton name={`Cancel, ${name}`} words="Cancel" onPress={cancel} />}
          />
        );
      })}
      {moves.length > 0 && <ShiftPreview key="shift" moves={moves} dayId={dayId} />}
    </Card>
  );
}
