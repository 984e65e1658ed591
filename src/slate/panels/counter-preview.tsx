import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/text';
import { formatLabel, stepFile } from '@/domain/cards/file-label';
import type { FileCount } from '@/domain/records/schemas';
import { COLUMN, radius, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { ReadoutValue } from '../readout-value';

const VALUE_HEIGHT = 52;

export function CounterPreview({ count, dropsTime }: { count: FileCount; dropsTime: boolean }): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, COLUMN) - 4 * space.l;
  return (
    <View style={styles.preview}>
      <Text kind="engraved" ink="readoutCaption">
        Next file
      </Text>
      <View style={styles.value}>
        <ReadoutValue
          testID="counter-preview"
          text={formatLabel(count)}
          face="mono"
          width={width}
          height={VALUE_HEIGHT}
        />
      </View>
      <Text kind="mono" ink="readoutCaption">
        {`then ${formatLabel(stepFile(count, 1))}, ${formatLabel(stepFile(count, 2))}`}
      </Text>
      {dropsTime && (
        <Text kind="detail" ink="readoutCaption">
          The timestamp is left out of the label.
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  preview: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: palette.readout,
    boxShadow: `0 0 0 1px ${palette.readoutRule}`,
  },
  value: { height: VALUE_HEIGHT, justifyContent: 'center' },
}));
