import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/badge';
import { Text } from '@/components/text';
import type { Briefing } from '@/domain/reports/briefing';
import { space } from '@/theme/metrics';

/** Without `briefing`, the takes are still being read. */
export function BriefingNotes({ briefing }: { briefing?: Briefing }): ReactElement {
  return (
    <View testID="export-summary" style={styles.notes}>
      {briefing?.refused ? (
        <Notice urgent icon="alert-circle" text={briefing.summary} />
      ) : (
        <Text kind="tag">{briefing?.summary ?? 'Counting takes'}</Text>
      )}
      {briefing?.warnings.map((warning) => (
        <Notice key={warning} text={warning} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.m },
});
