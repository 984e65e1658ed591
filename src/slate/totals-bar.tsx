import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { FlatButton } from '@/components/row';
import { Text } from '@/components/text';
import { RATINGS, type Rating } from '@/domain/records/schemas';
import { RATING_NAMES } from '@/domain/records/wording';
import { useLogbook } from '@/store/hooks';
import { useIsLargeText } from '@/theme/layout';
import { space, TARGET } from '@/theme/metrics';
import { themed } from '@/theme/theme';

function Total({ rating }: { rating: Rating }): ReactElement {
  const count = useLogbook(({ log }) => log?.index.totals[rating]);
  return <Text kind="key" ink="secondary">{`${RATING_NAMES[rating]} ${count}`}</Text>;
}

function NoteButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const largeText = useIsLargeText();
  // The new take and the counters are drawn first.
  const newestTake = useDeferredValue(useLogbook(({ log }) => log?.takes[0]?.takeNumber));
  if (newestTake === undefined) return null;
  return (
    <FlatButton
      name={`Note, T${newestTake}`}
      words={largeText ? 'Note' : `Note T${newestTake}`}
      icon="pencil"
      onPress={onPress}
    />
  );
}

export function TotalsBar({ onNote }: { onNote: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View testID="totals" style={styles.totals}>
        {RATINGS.map((rating) => (
          <Total key={rating} rating={rating} />
        ))}
      </View>
      <NoteButton onPress={onNote} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: {
    minHeight: TARGET + 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l + space.xs,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
  totals: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
}));
