import type { ReactElement } from 'react';

import { ExportPanel } from '@/screens/export/export-panel';
import { TakeEditor } from '@/screens/take/take-editor';

import type { OnOpen, OpenPanel, SlatePanelProps } from '../open-panel';
import { CamerasPanel } from './cameras-panel';
import { CounterPanel } from './counter-panel';
import { DayMenu } from './day-menu';
import { NoteNextPanel, NotePanel } from './note-panel';
import { RemovedPanel } from './removed-panel';
import { SetupPanel } from './setup-panel';

export function SlatePanel({
  panel,
  onOpen,
  ...props
}: SlatePanelProps & { panel: OpenPanel; onOpen: OnOpen }): ReactElement {
  const { slate, onClose } = props;
  switch (panel.name) {
    case 'scene':
    case 'shot':
    case 'take':
      return <SetupPanel {...props} tapped={panel.name} />;
    case 'cameras':
      return <CamerasPanel {...props} />;
    case 'file':
      return <CounterPanel {...props} camera={panel.camera} />;
    case 'note':
      return <NotePanel take={panel.take} onClose={onClose} />;
    case 'note-next':
      return <NoteNextPanel {...props} />;
    case 'editor':
      return <TakeEditor original={panel.take} onClose={onClose} />;
    case 'menu':
      return <DayMenu {...props} onOpen={onOpen} />;
    case 'removed':
      return <RemovedPanel {...props} />;
    case 'export':
      return (
        <ExportPanel
          project={slate.project}
          suggested={panel.format}
          dayId={panel.format === 'report' ? slate.day.id : undefined}
          onClose={onClose}
        />
      );
  }
}
