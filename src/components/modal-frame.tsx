import { useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useModal } from '@/platform/use-modal';

import { useViewChange } from './stray-taps';

interface ModalFrameProps extends Pick<ViewProps, 'role' | 'style' | 'children'> {
  title: string;
  onDismiss: () => void;
}

/** Holds the focus, and answers each platform's way out: Escape, the back button or a screen reader's gesture. */
export function ModalFrame({ title, onDismiss, ...view }: ModalFrameProps): ReactElement {
  const frame = useRef<View>(null);
  useModal(frame, onDismiss);
  useViewChange();
  return <View ref={frame} aria-label={title} tabIndex={-1} onAccessibilityEscape={onDismiss} {...view} />;
}
