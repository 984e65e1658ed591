import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { rateTake } from '@/commands/takes';
import { act, feel } from '@/components/actions';
import { Choice, RATING_OPTIONS } from '@/components/choice';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { RATING_NAMES, takeName } from '@/domain/records/wording';
import type { Take } from '@/domain/slate/takes';
import { removeTake } from '@/screens/take/take-editor';
import { radius, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import type { OnOpen } from './open-panel';
import type { Swipe } from './swipe';
import { useTakeSummary, type ListedTake } from './take-summary';

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ChooserProps {
  take: Take;
  onShown: (lowerEdge: number) => void;
  onChosen: () => void;
}

function RatingChooser({ take, onShown, onChosen }: ChooserProps): ReactElement {
  const frame = useRef<View>(null);
  return (
    <View
      ref={frame}
      style={useStyles().chooser}
      onLayout={() => frame.current?.measureInWindow((_x, y, _width, height) => onShown(y + height))}>
      <Choice
        name={`Rating of ${takeName(take)}`}
        options={RATING_OPTIONS}
        value={take.rating}
        onChange={(rating) => {
          void act(take.dayId, rateTake(take, rating));
          feel(rating);
          onChosen();
        }}
      />
    </View>
  );
}

interface TakeRowProps extends ListedTake {
  /** The take under it is of another setup. */
  opensSetup: boolean;
  choosingRating: boolean;
  swipe: Swipe;
  onChooseRating: (take: Take | undefined) => void;
  onChooserShown: ChooserProps['onShown'];
  onOpen: OnOpen;
}

export const TakeRow = memo(function TakeRow({
  opensSetup,
  choosingRating,
  swipe,
  onChooseRating,
  onChooserShown,
  onOpen,
  ...listed
}: TakeRowProps): ReactElement {
  const styles = useStyles();
  const { spoken, ratingPlace, content } = useTakeSummary(listed);
  const [slid, setSlid] = useState(0);
  const { take } = listed;
  const onPressIn = (): void => swipe.touch(take, setSlid);

  return (
    <View style={[styles.ruled, opensSetup && styles.heavy]}>
      {slid < 0 && (
        <View aria-hidden style={styles.under}>
          <Icon name="trash-can-outline" ink="destructive" />
          <Text kind="tag" ink="destructive">
            Delete
          </Text>
        </View>
      )}
      <View style={slid < 0 && [styles.over, { transform: [{ translateX: slid }] }]}>
        <Tappable
          testID="take-row"
          aria-label={spoken}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
            nativeEvent.actionName === 'delete' && removeTake(take)
          }
          onPressIn={onPressIn}
          onPress={() => swipe.unlessSwiped(() => onOpen({ name: 'editor', take }))}
          style={styles.padded}>
          {content}
        </Tappable>
        <Tappable
          aria-label={`Rating of ${takeName(take)}, ${RATING_NAMES[take.rating]}`}
          aria-expanded={choosingRating}
          onPressIn={onPressIn}
          onPress={() => swipe.unlessSwiped(() => onChooseRating(choosingRating ? undefined : take))}
          style={[styles.ratingButton, ratingPlace]}
          pressedStyle={styles.ratingPressed}
        />
      </View>
      {choosingRating && (
        <RatingChooser take={take} onShown={onChooserShown} onChosen={() => onChooseRating(undefined)} />
      )}
    </View>
  );
});

const useStyles = themed((palette) => ({
  ruled: { borderBottomWidth: 1, borderColor: palette.divider },
  heavy: { borderBottomWidth: 3, borderColor: palette.track },
  padded: { justifyContent: 'center', paddingHorizontal: space.l, paddingVertical: space.s },
  under: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingRight: space.l,
    backgroundColor: palette.card,
  },
  over: { backgroundColor: palette.panel },
  ratingButton: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.badge },
  ratingPressed: { borderWidth: 2, borderColor: palette.track },
  chooser: { paddingHorizontal: space.s, paddingBottom: space.s },
}));
