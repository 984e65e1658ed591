import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/theme/layout';
import { radius, space, TARGET } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Notice } from './badge';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_WIDTH = 104;

interface FieldFrameProps {
  label: string;
  error?: string;
  /** Puts the input under its label, for long values. */
  stacked?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/** A label, an input and its error, as one row of a card. */
export function FieldFrame({
  label,
  error,
  stacked = false,
  onPress,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const under = useIsLargeText() || stacked;
  return (
    <Touchable accessible={false} tabIndex={-1} onPress={onPress} style={styles.frame}>
      <View style={!under && styles.sideBySide}>
        <Text kind="label" aria-hidden style={[styles.label, under ? styles.above : styles.beside]}>
          {label}
        </Text>
        <View style={!under && styles.rest}>{children}</View>
      </View>
      {error ? (
        <View style={styles.error}>
          <Notice urgent text={error} icon="alert-circle" />
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = themed(() => ({
  frame: { padding: space.s },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  label: { paddingLeft: space.s },
  beside: { width: LABEL_WIDTH, marginRight: space.xs, flexShrink: 0 },
  above: { paddingVertical: space.xs },
  rest: { flex: 1 },
  error: { paddingHorizontal: space.s, paddingTop: space.s },
}));

/** The filled, outlined box of every input. The padding gives way to the stronger outline, so text stays put. */
export const useFieldBox = themed((palette) => ({
  box: {
    minHeight: TARGET,
    paddingHorizontal: space.m,
    paddingVertical: space.l,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.panel,
  },
  active: {
    paddingHorizontal: space.m - 2,
    paddingVertical: space.l - 2,
    borderWidth: 3,
    borderColor: palette.action,
  },
}));
