import type { ReactElement } from 'react';

import type { Slate } from '@/domain/slate/slate';

import { AddTakePanel } from './add-take-panel';
import { NoFilePanel, StrayPanel } from './lineup-panels';
import type { CardProps } from './picked-repairs';

/** A repair that needs a panel to say which clip or take it is for. */
export type RepairTask =
  { kind: 'stray' | 'noFile'; toEnd: boolean } | { kind: 'add'; numbers: readonly number[] };

interface RepairPanelProps extends CardProps {
  slate: Slate;
  task: RepairTask;
  onClose: () => void;
}

export function RepairPanel({ task, ...props }: RepairPanelProps): ReactElement {
  if (task.kind === 'add') return <AddTakePanel {...props} numbers={task.numbers} />;
  const Lineup = task.kind === 'stray' ? StrayPanel : NoFilePanel;
  return <Lineup {...props} toEnd={task.toEnd} />;
}
