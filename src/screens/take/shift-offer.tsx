import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/row';
import type { Shift } from '@/domain/cards/repair';
import { counted, listed } from '@/domain/records/wording';

import { ShiftPreview } from '../check-card/shift-preview';

function shiftSubject({ moves, opensCard }: Shift): string {
  const takes = moves.filter(({ clip }) => clip).length;
  const moved = counted(takes, opensCard ? 'take' : 'later take');
  return listed([takes > 0 ? moved : [], takes < moves.length ? 'the counter' : []].flat());
}

/** For the toast, once it is done. */
export function shifted(shift: Shift): string {
  return shift.opensCard ? `Moved ${shiftSubject(shift)} to a new card` : `Shifted ${shiftSubject(shift)}`;
}

interface ShiftOfferProps {
  shift: Shift;
  dayId: string;
  onPress: () => void;
}

export function ShiftOffer({ shift, dayId, onPress }: ShiftOfferProps): ReactElement {
  const [by = 0] = shift.moves.map(({ file, to }) => to.number - file.number);
  const title = shift.opensCard
    ? `Move ${shiftSubject(shift)} to a new card`
    : `Shift ${shiftSubject(shift)} by ${by > 0 ? '+' : '−'}${Math.abs(by)}`;
  return (
    <View>
      <Row
        title={title}
        icon={shift.opensCard ? 'sd' : 'swap-vertical-bold'}
        ink="action"
        onPress={onPress}
      />
      <ShiftPreview moves={shift.moves} dayId={dayId} underRow />
    </View>
  );
}
