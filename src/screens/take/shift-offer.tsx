import type { ReactElement } from 'react';

import { Row } from '@/components/row';
import { formatLabel, stepFile } from '@/domain/cards/file-label';
import type { Shift } from '@/domain/cards/repair';
import type { FileCount } from '@/domain/records/schemas';
import { counted, listed, takeName } from '@/domain/records/wording';

const MOST_LISTED = 5;

export function shiftSubject({ later, counter }: Shift): string {
  return listed(
    [later.length > 0 ? counted(later.length, 'later take') : [], counter ? 'the counter' : []].flat(),
  );
}

function preview({ by, later, counter }: Shift): string {
  const move = (name: string, from: FileCount): string =>
    `${name}: ${formatLabel(from)} → ${formatLabel(stepFile(from, by))}`;
  const shown = later.length > MOST_LISTED ? [...later.slice(0, 2), undefined, ...later.slice(-2)] : later;
  const takes = shown.map((item) =>
    item ? move(takeName(item.clip), item.from) : `and ${later.length - 4} more`,
  );
  return [...takes, ...(counter ? [move('Next file', counter)] : [])].join('\n');
}

export function ShiftOffer({ shift, onPress }: { shift: Shift; onPress: () => void }): ReactElement {
  const title = `Shift ${shiftSubject(shift)} by ${shift.by > 0 ? '+' : '−'}${Math.abs(shift.by)}`;
  return (
    <Row title={title} detail={preview(shift)} icon="swap-vertical-bold" ink="action" onPress={onPress} />
  );
}
