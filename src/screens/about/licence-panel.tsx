import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/panel';
import { ScrollArea } from '@/components/scroll-area';
import { Text } from '@/components/text';
import { space } from '@/theme/metrics';

import licences, { type LicensedWork } from './licences.generated';

export function LicencePanel({ work, onClose }: { work: LicensedWork; onClose: () => void }): ReactElement {
  return (
    <Panel title={work.name} holds="list" onClose={onClose}>
      <ScrollArea textOnly>
        <View testID="licence-text" style={styles.text}>
          {work.text.map((place, index) => (
            <Text key={index} kind="detail">
              {licences.paragraphs[place]}
            </Text>
          ))}
        </View>
      </ScrollArea>
    </Panel>
  );
}

const styles = StyleSheet.create({ text: { gap: space.m, padding: space.s } });
