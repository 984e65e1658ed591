import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '@/theme/layout';
import { COLUMN, radius, space } from '@/theme/metrics';
import { useReducedMotion } from '@/theme/reduced-motion';
import { themed } from '@/theme/theme';

import { UnsavedBadge } from './badge';
import { ModalFrame } from './modal-frame';
import { Rising } from './motion';
import { FlatButton } from './row';
import { ScrollArea } from './scroll-area';
import { Text } from './text';
import { Touchable } from './touchable';

// Enough to keep a few rows in view above the keyboard.
const TALL = 600;

interface PanelProps {
  title: string;
  onClose: () => void;
  /** Makes it a create form, with Cancel and Save in place of Done. */
  onSave?: () => void;
  /** The record being edited, to mark the panel when it could not be written. */
  recordId?: string;
  /** `fields` leaves room for the keyboard, `list` lets its child scroll, and `rows` is only as tall as it needs. */
  holds?: 'fields' | 'list' | 'rows';
  children: ReactNode;
}

export function Panel({
  title,
  onClose,
  onSave,
  recordId,
  holds = 'fields',
  children,
}: PanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const room = useWindowDimensions().height - insets.top - space.l;
  const still = useReducedMotion();
  const largeText = useIsLargeText();

  const heading = (
    <Text
      role="heading"
      kind="heading"
      centred={onSave !== undefined}
      style={[styles.title, onSave && styles.flush, onSave && largeText && styles.ownLine]}>
      {title}
    </Text>
  );
  return (
    <ModalFrame
      role="dialog"
      title={title}
      onDismiss={onClose}
      style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <Rising
        still={still}
        style={[
          styles.sheet,
          { maxHeight: room, paddingBottom: insets.bottom },
          holds !== 'rows' && { minHeight: Math.min(room, TALL) },
        ]}>
        <View style={[styles.header, largeText && styles.wrapping]}>
          {onSave && largeText && heading}
          {onSave && <FlatButton name="Cancel" ink="secondary" onPress={onClose} />}
          {!(onSave && largeText) && heading}
          {recordId !== undefined && <UnsavedBadge id={recordId} />}
          <FlatButton name={onSave ? 'Save' : 'Done'} onPress={onSave ?? onClose} />
        </View>
        {holds === 'list' ? children : <ScrollArea>{children}</ScrollArea>}
      </Rising>
    </ModalFrame>
  );
}

const useStyles = themed((palette) => ({
  frame: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  sheet: {
    width: '100%',
    maxWidth: COLUMN,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: palette.panel,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: palette.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.s,
    paddingBottom: space.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flex: 1, paddingLeft: space.l },
  flush: { paddingLeft: 0 },
  ownLine: { flexBasis: '100%', paddingTop: space.s },
}));
