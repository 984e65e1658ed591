import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import type { Ink } from '@/theme/colors';
import { space, TARGET } from '@/theme/metrics';

const MARKS = {
  fault: { icon: 'alert', ink: 'action' },
  note: { icon: 'skip-next', ink: 'text' },
  question: { icon: 'help-circle-outline', ink: 'action' },
  match: { icon: 'check-bold', ink: 'good' },
} satisfies Record<string, { icon: IconName; ink: Ink }>;

interface FindingProps {
  mark: keyof typeof MARKS;
  title: string;
  detail: string;
}

/** One thing that the check found. The rows under it say what can be done about it. */
export function Finding({ mark, title, detail }: FindingProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={MARKS[mark].icon} ink={MARKS[mark].ink} />
      <View style={styles.words}>
        <Text kind="label">{title}</Text>
        <Text kind="detail" ink="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1 },
});
