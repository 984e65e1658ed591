import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { openFind } from '@/components/navigation';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { RATINGS } from '@/domain/records/schemas';
import { counted, dayName, RATING_NAMES } from '@/domain/records/wording';
import { groupRemoved, totalsOf } from '@/domain/slate/takes';

import type { OnOpen, SlatePanelProps } from '../open-panel';
import { CheckCardRow } from './check-card-row';

export function DayMenu({ slate, onClose, onOpen }: SlatePanelProps & { onOpen: OnOpen }): ReactElement {
  const { project, day, state, takes, logs } = slate;
  const totals = totalsOf(takes);
  return (
    <Panel title={[dayName(day), day.unit].filter(Boolean).join(', ')} holds="rows" onClose={onClose}>
      <Card>
        <Row
          testID="totals"
          title={project.name}
          detail={counted(takes.length, 'take')}
          value={RATINGS.map((rating) => `${RATING_NAMES[rating]} ${totals[rating]}`).join(', ')}
        />
      </Card>
      <Card>
        <Row
          title="Find"
          icon="magnify"
          onPress={() => {
            onClose();
            openFind('day', day.id);
          }}
        />
        <Row
          title="Export report"
          icon="text-box-outline"
          onPress={() => onOpen({ name: 'export', format: 'report' })}
        />
        <Row
          title="Export project file"
          icon="export-variant"
          onPress={() => onOpen({ name: 'export', format: 'project' })}
        />
      </Card>
      <Card>
        <Row
          title="Cameras"
          icon="video-outline"
          value={state.lines.map(({ camera }) => camera).join(', ')}
          onPress={() => onOpen({ name: 'cameras' })}
        />
        <CheckCardRow dayId={day.id} onClose={onClose} />
        <Row
          title="Removed"
          icon="restore"
          value={counted(groupRemoved(logs.get(day.id)?.removed ?? []).length, 'take')}
          onPress={() => onOpen({ name: 'removed' })}
        />
      </Card>
    </Panel>
  );
}
