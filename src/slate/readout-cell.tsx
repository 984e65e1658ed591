import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import type { ReadoutFace } from '@/theme/fit-readout';
import { space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { ReadoutValue } from './readout-value';

const CAPTION = 22;

/** One word of warning on the readout. */
export function Flag({ text }: { text: string }): ReactElement {
  const styles = useReadoutStyles();
  return (
    <View style={styles.flag}>
      <Icon name="alert" size="small" ink="readoutValue" />
      <Text kind="keySmall" ink="readoutValue">
        {text}
      </Text>
    </View>
  );
}

interface CellProps {
  caption: string;
  /** The accessible name, where the caption is short for it. */
  name?: string;
  value: string;
  flag?: string;
  face: ReadoutFace;
  width: number;
  height: number;
  first?: boolean;
  testID: string;
  onPress: () => void;
}

/** A value under its caption. */
export function Cell({
  caption,
  name = caption,
  value,
  flag,
  face,
  width,
  height,
  first = false,
  testID,
  onPress,
}: CellProps): ReactElement {
  const styles = useReadoutStyles();
  return (
    <Tappable
      aria-label={[name, value || 'none', flag].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.cell, !first && styles.ruled, { width, height }]}
      pressedStyle={styles.pressed}>
      <View style={styles.caption}>
        <Text kind="engraved" ink="readoutCaption">
          {caption}
        </Text>
        {flag ? <Flag text={flag} /> : null}
      </View>
      <View style={styles.value}>
        <ReadoutValue
          testID={testID}
          text={value || '–'}
          face={face}
          width={width - space.m - space.s}
          height={height - CAPTION - space.xs}
        />
      </View>
    </Tappable>
  );
}

export const useReadoutStyles = themed((palette) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.readoutRule },
  cell: { paddingLeft: space.m, paddingRight: space.xs, paddingTop: space.xs },
  ruled: { borderLeftWidth: 1, borderColor: palette.readoutRule },
  pressed: { backgroundColor: palette.readoutPressed },
  caption: {
    height: CAPTION - space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  flag: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.s },
  value: { flex: 1, justifyContent: 'center' },
}));
