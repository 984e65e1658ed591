import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/choice';
import { Text } from '@/components/text';
import type { DayChoice } from '@/domain/transfer/match-days';
import { space } from '@/theme/metrics';

const CHOICE_NAMES: Record<DayChoice, string> = {
  merge: 'Merge',
  copy: 'Keep as copy',
  skip: 'Leave deleted',
  restore: 'Bring back',
};

interface EffectsProps<T> {
  /** Of the project or day, for a screen reader. */
  name: string;
  /** What there is to know before choosing. */
  notices: readonly string[];
  choices: readonly T[];
  choice?: T;
  onChoose: (choice: T) => void;
  effects: readonly string[];
}

/** Under a project or a day: its choice, if it has one, and what Apply will then do. */
export function Effects<T extends DayChoice>({
  name,
  notices,
  choices,
  choice,
  onChoose,
  effects,
}: EffectsProps<T>): ReactElement | null {
  if (!choice && effects.length === 0) return null;
  return (
    <View style={styles.effects}>
      {notices.map((notice) => (
        <Text key={notice} kind="tag" ink="action">
          {notice}
        </Text>
      ))}
      {choice && (
        <Choice
          name={name}
          options={choices.map((value) => ({ value, name: CHOICE_NAMES[value] }))}
          value={choice}
          onChange={onChoose}
        />
      )}
      {effects.map((effect, index) => (
        <Text key={index} kind="detail">
          {effect}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  effects: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.l },
});
