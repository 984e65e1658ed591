import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, NOT_SAVED } from '@/components/badge';
import { Files, filesOf, spokenRow, type MarkedTake } from '@/components/take-files';
import { RatingMark, RingedNumber } from '@/components/take-marks';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import type { Take } from '@/domain/slate/takes';
import { space } from '@/theme/metrics';

interface FoundTakeProps extends MarkedTake {
  moment: string;
  onEdit: (take: Take) => void;
}

export function FoundTake({ moment, onEdit, ...marked }: FoundTakeProps): ReactElement {
  const { take, sharesFile, unsaved } = marked;
  const detail = [moment, take.notes].filter(Boolean).join(' · ');
  return (
    <Tappable
      testID="take-row"
      aria-label={[spokenRow(marked), moment].filter(Boolean).join(', ')}
      onPress={() => onEdit(take)}
      style={styles.row}>
      <View style={styles.top}>
        <View style={styles.marks}>
          <View style={styles.number}>
            {take.rating === 'circle' ? (
              <RingedNumber takeNumber={take.takeNumber} />
            ) : (
              <Text kind="label">{`T${take.takeNumber}`}</Text>
            )}
          </View>
          <RatingMark rating={take.rating} />
        </View>
        <View style={styles.files}>
          <Files files={filesOf(marked)} />
        </View>
      </View>
      {(take.isDuplicate || sharesFile || unsaved) && (
        <View style={styles.marks}>
          {take.isDuplicate && <Badge text="dup" icon="content-duplicate" />}
          {sharesFile && <Badge text="same file" />}
          {unsaved && <Badge text={NOT_SAVED} />}
        </View>
      )}
      {detail !== '' && (
        <Text kind="detail" ink="secondary">
          {detail}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: space.l, paddingVertical: space.s },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    maxWidth: '100%',
  },
  number: { minWidth: space.xxl + space.s, alignItems: 'flex-start' },
  files: { maxWidth: '100%' },
});
