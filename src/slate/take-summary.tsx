import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, NOT_SAVED } from '@/components/badge';
import { Icon, RATING_ICONS } from '@/components/icon';
import { Text } from '@/components/text';
import type { Take } from '@/domain/records/schemas';
import { takeName } from '@/domain/records/wording';
import { useTextScale } from '@/platform/text-scale';
import { useIsUnsaved, useLogbook } from '@/store/hooks';
import { useIsLargeText } from '@/theme/layout';
import { space, TARGET } from '@/theme/metrics';
import { themed } from '@/theme/theme';
import { growthLimit, monoWidth } from '@/theme/type';

const RATING_WIDTH = 88;
const RATING_INKS = { good: 'good', bad: 'secondary', circle: 'circle' } as const;

export interface ListedTake {
  take: Take;
  width: number;
  showsCamera: boolean;
  clashesElsewhere: boolean;
}

interface Summary {
  /** The row's accessible name. */
  spoken: string;
  /** The rating has a fixed place, so that its own button can lie over it without nesting in the row's. */
  ratingPlace: { width: number; right: number };
  content: ReactElement;
}

/** What a take's row shows and says. */
export function useTakeSummary({ take, width, showsCamera, clashesElsewhere }: ListedTake): Summary {
  const isDuplicate = useLogbook(({ log }) => log?.index.isDuplicate(take));
  const sharesFile = useLogbook(({ log }) => log?.index.sharesFile(take)) || clashesElsewhere;
  const unsaved = useIsUnsaved(take.id);
  const largeText = useIsLargeText();

  const name = takeName(take);
  const rating = take.rating.toUpperCase();
  const camera = showsCamera && take.camera ? `Cam ${take.camera}` : undefined;
  const spoken = [
    `${name} ${rating} ${take.fileLabel}`.trim(),
    camera,
    isDuplicate && 'dup',
    sharesFile && 'same file',
    unsaved && NOT_SAVED,
    take.notes,
  ];

  const scale = Math.min(useTextScale(), growthLimit('tag'));
  const ratingWidth = RATING_WIDTH * scale;
  const labelWidth = Math.ceil(monoWidth(take.fileLabel) * scale) + 1;
  const labelInLine = /^[ -~]*$/.test(take.fileLabel) && labelWidth + ratingWidth + space.l < width / 2;
  // Large text leaves a name too little room beside the rating, which then drops under it.
  const stacks = largeText && !labelInLine;

  return {
    spoken: spoken.filter(Boolean).join(', '),
    ratingPlace: { width: ratingWidth, right: space.l + (labelInLine ? labelWidth : 0) },
    content: (
      <>
        <View style={[styles.line, stacks && styles.stacking]}>
          <View style={[styles.wrapping, stacks ? styles.wholeName : styles.squeezedName]}>
            <Text kind="label">{name}</Text>
            {isDuplicate && <Badge text="dup" icon="content-duplicate" />}
          </View>
          <View style={[styles.rating, { width: ratingWidth }]}>
            <Icon name={RATING_ICONS[take.rating]} size="small" ink={RATING_INKS[take.rating]} />
            <Text kind="tag" ink={RATING_INKS[take.rating]}>
              {rating}
            </Text>
          </View>
          {labelInLine && (
            <Text kind="mono" style={{ width: labelWidth }}>
              {take.fileLabel}
            </Text>
          )}
        </View>
        {(!labelInLine || camera !== undefined || sharesFile || unsaved) && (
          <View style={styles.wrapping}>
            {!labelInLine && <Text kind="mono">{take.fileLabel}</Text>}
            {camera !== undefined && (
              <Text kind="tag" ink="secondary">
                {camera}
              </Text>
            )}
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

/** Looks like the take's row, and is far quicker to draw since it has no controls. */
export function TakeSummary(listed: ListedTake): ReactElement {
  const frame = useRowFrame();
  const { spoken, content } = useTakeSummary(listed);
  return (
    <View testID="take-row" role="group" aria-label={spoken} style={[frame.padded, frame.ruled, styles.tall]}>
      {content}
    </View>
  );
}

export const useRowFrame = themed((palette) => ({
  ruled: { borderBottomWidth: 1, borderColor: palette.divider },
  padded: { justifyContent: 'center', paddingHorizontal: space.l, paddingVertical: space.s },
}));

const styles = StyleSheet.create({
  tall: { minHeight: TARGET + 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  stacking: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wholeName: { flexGrow: 1, maxWidth: '100%' },
  squeezedName: { flex: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  rating: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs },
});
