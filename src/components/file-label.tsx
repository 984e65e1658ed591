import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Ink } from '@/theme/colors';

import { Text } from './text';

// This many characters fit one line of the smallest phone at the largest text.
const ALWAYS_FITS = 10;
const COUNTER = /\d{1,9}\D{0,4}$/;

interface FileLabelProps {
  label: string;
  kind?: 'mono' | 'monoField';
  ink?: Ink;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * A file label in full. It takes the width that its text measures, which no neighbour can squeeze.
 * One that is wider than its parent wraps before its counter, never inside it.
 */
export function FileLabel({ label, kind = 'mono', ink, testID, style }: FileLabelProps): ReactElement {
  const counterAt = label.length > ALWAYS_FITS ? label.search(COUNTER) : 0;
  const parts = counterAt > 0 ? [label.slice(0, counterAt), label.slice(counterAt)] : [label];
  return (
    <View testID={testID} style={[styles.label, style]}>
      {parts.map((part, index) => (
        <Text key={index} kind={kind} ink={ink} style={styles.part}>
          {part}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  part: { flexShrink: 0 },
});
