import { memo, useRef, useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { Badge, NOT_SAVED } from '@/components/badge';
import { Choice, RATING_OPTIONS } from '@/components/choice';
import { Icon, RATING_ICONS } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import type { Take } from '@/domain/records';
import { RATING_NAMES, takeName } from '@/domain/wording';
import { useTextScale } from '@/platform/text-scale';
import { useIsUnsaved, useLogbook } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';
import { growthLimit, monoWidth } from '@/theme/type';

import { rerate } from './actions';
import { removeTake } from './removals';
import { SwipeToDelete } from './swipe-to-delete';

const RATING_WIDTH = 88;
const SWIPE_CLICK_MS = 200;
const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const RATING_INKS = { good: 'good', bad: 'secondary', circle: 'circle' } as const;

interface TakeRowProps {
  take: Take;
  width: number;
  showsCamera: boolean;
  clashesElsewhere: boolean;
  choosingRating: boolean;
  onChooseRating: (takeId: string | undefined) => void;
  onEdit: (take: Take) => void;
}

export const TakeRow = memo(function TakeRow({
  take,
  width,
  showsCamera,
  clashesElsewhere,
  choosingRating,
  onChooseRating,
  onEdit,
}: TakeRowProps): ReactElement {
  const styles = useStyles();
  const isDuplicate = useLogbook(({ log }) => log?.index.isDuplicate(take));
  const sharesFile = useLogbook(({ log }) => log?.index.sharesFile(take)) || clashesElsewhere;
  const unsaved = useIsUnsaved(take.id);
  const [swiping, setSwiping] = useState(false);
  const swipedAt = useRef(0);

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

  // The rating has a fixed place, so that its own button can lie over it without nesting in the row's.
  const scale = Math.min(useTextScale(), growthLimit('tag'));
  const ratingWidth = RATING_WIDTH * scale;
  const labelWidth = Math.ceil(monoWidth(take.fileLabel) * scale) + 1;
  const labelInLine = /^[ -~]*$/.test(take.fileLabel) && labelWidth + ratingWidth + space.l < width / 2;
  const ratingPlace = { width: ratingWidth, right: space.l + (labelInLine ? labelWidth : 0) };

  // A browser follows a mouse swipe with a click.
  const unlessSwiped = (action: () => void): void => {
    if (!swiping && performance.now() - swipedAt.current > SWIPE_CLICK_MS) action();
  };

  return (
    <View style={styles.ruled}>
      <SwipeToDelete
        swiping={swiping}
        onSwipingChange={(now) => {
          swipedAt.current = performance.now();
          setSwiping(now);
        }}
        onDelete={() => removeTake(take.id)}>
        <Tappable
          testID="take-row"
          aria-label={spoken.filter(Boolean).join(', ')}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
            nativeEvent.actionName === 'delete' && removeTake(take.id)
          }
          onPress={() => unlessSwiped(() => onEdit(take))}
          style={styles.row}>
          <View style={styles.line}>
            <View style={styles.wrapping}>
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
            <View style={styles.facts}>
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
            <Text kind="detail" ink="secondary" numberOfLines={2}>
              {take.notes}
            </Text>
          )}
        </Tappable>
        <Tappable
          aria-label={`Rating of ${name}, ${RATING_NAMES[take.rating]}`}
          aria-expanded={choosingRating}
          onPress={() => unlessSwiped(() => onChooseRating(choosingRating ? undefined : take.id))}
          style={[styles.ratingButton, ratingPlace]}
          pressedStyle={styles.ratingPressed}
        />
      </SwipeToDelete>
      {choosingRating && (
        <View style={styles.chooser}>
          <Choice
            name={`Rating of ${name}`}
            options={RATING_OPTIONS}
            value={take.rating}
            onChange={(chosen) => {
              rerate(take, chosen);
              onChooseRating(undefined);
            }}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = themed((palette) => ({
  ruled: { borderBottomWidth: 1, borderColor: palette.divider },
  row: { justifyContent: 'center', paddingHorizontal: space.l, paddingVertical: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  rating: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs },
  ratingButton: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.badge },
  ratingPressed: { boxShadow: `inset 0 0 0 2px ${palette.track}` },
  chooser: { paddingHorizontal: space.s, paddingBottom: space.s },
}));
