import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/badge';
import { FlatButton } from '@/components/row';
import { Text } from '@/components/text';
import { setupName } from '@/domain/records/wording';
import type { SetupLog } from '@/domain/reports/setup-logs';
import { useIsLargeText } from '@/theme/layout';
import { space, TARGET } from '@/theme/metrics';

interface SetupHeadingProps {
  setup: SetupLog;
  description: string;
  facts: string;
  onShoot?: (setup: SetupLog) => void;
}

export function SetupHeading({ setup, description, facts, onShoot }: SetupHeadingProps): ReactElement {
  const stacked = useIsLargeText();
  const name = setupName(setup.scene, setup.shot);
  return (
    <View testID="setup-heading" style={stacked ? styles.stacked : styles.sideBySide}>
      <View style={[styles.words, !stacked && styles.rest, onShoot && !stacked && styles.flush]}>
        <Text role="heading" aria-level={2}>
          <Text kind="heading">{name}</Text>
          {description && `  ${description}`}
        </Text>
        <View style={styles.facts}>
          <Text kind="detail" ink="secondary">
            {facts}
          </Text>
          {!setup.hasCircle && <Notice text="No circle" />}
        </View>
      </View>
      {onShoot && (
        <FlatButton name={`Shoot this, ${name}`} words="Shoot this" onPress={() => onShoot(setup)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  words: { minHeight: TARGET, maxWidth: '100%', paddingHorizontal: space.l, paddingVertical: space.s },
  rest: { flex: 1 },
  flush: { paddingRight: 0 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
