import { memo, useRef, useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { Choice, RATING_OPTIONS } from '@/components/choice';
import { Tappable } from '@/components/tappable';
import type { Take } from '@/domain/records/schemas';
import { RATING_NAMES, takeName } from '@/domain/records/wording';
import { radius, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { rerate } from './actions';
import { removeTake } from './removals';
import { SwipeToDelete } from './swipe-to-delete';
import { useRowFrame, useTakeSummary, type ListedTake } from './take-summary';

const SWIPE_CLICK_MS = 200;
const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface TakeRowProps extends ListedTake {
  choosingRating: boolean;
  onChooseRating: (takeId: string | undefined) => void;
  onEdit: (take: Take) => void;
}

export const TakeRow = memo(function TakeRow({
  choosingRating,
  onChooseRating,
  onEdit,
  ...listed
}: TakeRowProps): ReactElement {
  const styles = useStyles();
  const frame = useRowFrame();
  const { spoken, ratingPlace, content } = useTakeSummary(listed);
  const [swiping, setSwiping] = useState(false);
  const swipedAt = useRef(0);
  const { take } = listed;
  const name = takeName(take);

  // A browser follows a mouse swipe with a click.
  const unlessSwiped = (action: () => void): void => {
    if (!swiping && performance.now() - swipedAt.current > SWIPE_CLICK_MS) action();
  };

  return (
    <View style={frame.ruled}>
      <SwipeToDelete
        swiping={swiping}
        onSwipingChange={(now) => {
          swipedAt.current = performance.now();
          setSwiping(now);
        }}
        onDelete={() => removeTake(take.id)}>
        <Tappable
          testID="take-row"
          aria-label={spoken}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
            nativeEvent.actionName === 'delete' && removeTake(take.id)
          }
          onPress={() => unlessSwiped(() => onEdit(take))}
          style={frame.padded}>
          {content}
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
  ratingButton: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.badge },
  ratingPressed: { boxShadow: `inset 0 0 0 2px ${palette.track}` },
  chooser: { paddingHorizontal: space.s, paddingBottom: space.s },
}));
