import type { Slate } from '@/domain/slate/slate';
import type { Take } from '@/domain/slate/takes';

export type OpenPanel =
  | { name: 'scene' | 'shot' | 'take' | 'cameras' | 'note-next' | 'menu' | 'removed' }
  | { name: 'file'; camera: string }
  | { name: 'note' | 'editor'; take: Take }
  | { name: 'export'; format: 'project' | 'report' };

export type OnOpen = (panel: OpenPanel) => void;

export interface SlatePanelProps {
  slate: Slate;
  onClose: () => void;
}
