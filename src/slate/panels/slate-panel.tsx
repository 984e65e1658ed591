import type { ReactElement } from 'react';

import type { Take } from '@/domain/records/schemas';
import type { Slate } from '@/domain/slate/slate';

import { CameraPanel } from './camera-panel';
import { CounterPanel } from './counter-panel';
import { NotePanel } from './note-panel';
import { SetupPanel } from './setup-panel';
import { TakeEditor } from './take-editor';

export type PanelName = 'scene' | 'shot' | 'take' | 'camera' | 'file' | 'note';

/** A take opens in the Take Editor. */
export type OpenPanel = PanelName | Take;

export interface SlatePanelProps {
  slate: Slate;
  onClose: () => void;
}

export function SlatePanel({ panel, ...props }: SlatePanelProps & { panel: OpenPanel }): ReactElement | null {
  const newest = props.slate.takes[0];
  switch (panel) {
    case 'scene':
    case 'shot':
    case 'take':
      return <SetupPanel {...props} tapped={panel} />;
    case 'camera':
      return <CameraPanel {...props} />;
    case 'file':
      return <CounterPanel {...props} />;
    case 'note':
      return newest ? <NotePanel take={newest} onClose={props.onClose} /> : null;
    default:
      return <TakeEditor {...props} original={panel} />;
  }
}
