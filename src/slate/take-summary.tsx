import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, NOT_SAVED } from '@/components/badge';
import { Files, filesOf, spokenRow, type MarkedTake } from '@/components/take-files';
import { RatingMark, RingedNumber } from '@/components/take-marks';
import { Text } from '@/components/text';
import { setupName, takeName } from '@/domain/records/wording';
import { useTextScale } from '@/platform/text-scale';
import { useIsLargeText } from '@/theme/layout';
import { space, TARGET } from '@/theme/metrics';
import { growthLimit, monoWidth } from '@/theme/type';

const RATING_WIDTH = 88;
// An average letter of the take's name.
const NAME_LETTER = 9;
// An average letter of the small face that says which camera a file is from.
const SMALL_LETTER = 7.5;

export interface ListedTake extends MarkedTake {
  width: number;
}

interface Summary {
  /** The row's accessible name. */
  spoken: string;
  /** The rating has a fixed place, so that its own button can lie over it without nesting in the row's. */
  ratingPlace: { width: number; right: number };
  content: ReactElement;
}

/** What a take's row shows and says. */
export function useTakeSummary(listed: ListedTake): Summary {
  const { take, width, sharesFile, unsaved } = listed;
  const largeText = useIsLargeText();
  const files = filesOf(listed);

  const scale = Math.min(useTextScale(), growthLimit('tag'));
  const ratingWidth = RATING_WIDTH * scale;
  const widths = files.map(
    ({ label, remark }) => monoWidth(label) + (remark ? remark.length * SMALL_LETTER + space.xs : 0),
  );
  const filesWidth = Math.ceil(Math.max(...widths) * scale) + space.xs;
  // The number may wrap under the setup, but a long setup gets the line to itself.
  const nameWidth =
    Math.max(setupName(take.scene, take.shot).length * NAME_LETTER, TARGET + space.xl) * scale;
  const inLine =
    files.every(({ label, remark }) => /^[ -~]*$/.test(label + remark)) &&
    filesWidth + ratingWidth + 2 * space.l + nameWidth <= width;
  // Large text leaves a name too little room beside the rating, which then drops under it.
  const stacks = largeText && !inLine;

  return {
    spoken: spokenRow(listed),
    ratingPlace: { width: ratingWidth, right: space.l + (inLine ? filesWidth : 0) },
    content: (
      <>
        <View style={[styles.line, stacks && styles.stacking]}>
          <View style={[styles.file, styles.wrapping, stacks ? styles.wholeName : styles.squeezedName]}>
            <Text kind="label">
              {take.rating === 'circle' ? `${setupName(take.scene, take.shot)} ` : takeName(take)}
            </Text>
            {take.rating === 'circle' && <RingedNumber takeNumber={take.takeNumber} />}
            {take.isDuplicate && <Badge text="dup" icon="content-duplicate" />}
          </View>
          <RatingMark rating={take.rating} width={ratingWidth} />
          {inLine && <Files files={files} width={filesWidth} />}
        </View>
        {!inLine && <Files files={files} />}
        {(sharesFile || unsaved) && (
          <View style={[styles.file, styles.wrapping]}>
            {sharesFile && <Badge text="same file" />}
            {unsaved && <Badge text={NOT_SAVED} />}
          </View>
        )}
        {take.notes !== '' && (
          <Text kind="detail" ink="secondary" numberOfLines={largeText ? undefined : 2}>
            {take.notes}
          </Text>
        )}
      </>
    ),
  };
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  stacking: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wholeName: { flexGrow: 1, maxWidth: '100%' },
  squeezedName: { flex: 1 },
  file: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  wrapping: { flexWrap: 'wrap' },
});
