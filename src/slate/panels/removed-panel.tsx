import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { restoreTake } from '@/commands/takes';
import { actWithUndo } from '@/components/actions';
import { CardList } from '@/components/card-list';
import { Message } from '@/components/message';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { takeName, timeName } from '@/domain/records/wording';
import { groupRemoved, labelsOf, type Take } from '@/domain/slate/takes';

import type { SlatePanelProps } from '../open-panel';

export function RemovedPanel({ slate: { day, logs }, onClose }: SlatePanelProps): ReactElement {
  // Closing shows the take back in its place, and keeps a second tap off the next row's Restore.
  const restore = (take: Take): void => {
    void actWithUndo(day.id, restoreTake(take), `${takeName(take)} restored`);
    onClose();
  };
  return (
    <Panel title="Removed" holds="list" onClose={onClose}>
      <View style={styles.fill}>
        <CardList
          items={groupRemoved(logs.get(day.id)?.removed ?? [])}
          keyOf={({ id }) => id}
          empty={<Message icon="restore" title="Nothing removed" />}
          renderRow={(take) => (
            <Row
              testID="removed-row"
              title={`${takeName(take)} ${take.rating.toUpperCase()}`}
              detail={[[timeName(take), ...labelsOf(take)].join(', '), take.notes].filter(Boolean).join('\n')}
              action={{ name: `Restore, ${takeName(take)}`, words: 'Restore', onPress: () => restore(take) }}
            />
          )}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
