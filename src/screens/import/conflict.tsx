import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice, type Option } from '@/components/choice';
import { Text } from '@/components/text';
import type { Choice as ImportChoice, MergeEffect } from '@/domain/transfer/import-review';
import { counted } from '@/domain/records/wording';
import { space } from '@/theme/metrics';

const OPTIONS: readonly Option<ImportChoice>[] = [
  { value: 'merge', name: 'Merge' },
  { value: 'copy', name: 'Keep as copy' },
];

interface ConflictProps {
  name: string;
  /** What on this device it conflicts with. */
  matches: string;
  effect: MergeEffect;
  value: ImportChoice;
  onChange: (choice: ImportChoice) => void;
}

export function Conflict({ name, matches, effect, value, onChange }: ConflictProps): ReactElement {
  return (
    <View style={styles.conflict}>
      <Text kind="tag" ink="action">{`Matches ${matches}`}</Text>
      <Choice name={name} options={OPTIONS} value={value} onChange={onChange} />
      <Text kind="detail" ink="secondary">
        {`Merge would add ${counted(effect.adds, 'take')} and change ${counted(effect.changes, 'take')}.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  conflict: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.l },
});
