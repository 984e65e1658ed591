import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/row';
import type { Shift } from '@/domain/cards/repair';
import { counted, listed } from '@/domain/records/wording';

import { ShiftPreview } from '../check-card/shift-preview';

export function shiftSubject({ moves }: Shift): string {
  const takes = moves.filter(({ clip }) => clip).length;
  return listed(
    [takes > 0 ? counted(takes, 'later take') : [], takes < moves.length ? 'the counter' : []].flat(),
  );
}

interface ShiftOfferProps {
  shift: Shift;
  dayId: string;
  onPress: () => void;
}

export function ShiftOffer({ shift, dayId, onPress }: ShiftOfferProps): ReactElement {
  const [by = 0] = shift.moves.map(({ file, to }) => to.number - file.number);
  const title = `Shift ${shiftSubject(shift)} by ${by > 0 ? '+' : '−'}${Math.abs(by)}`;
  return (
    <View>
      <Row title={title} icon="swap-vertical-bold" ink="action" onPress={onPress} />
      <ShiftPreview moves={shift.moves} dayId={dayId} underRow />
    </View>
  );
}
