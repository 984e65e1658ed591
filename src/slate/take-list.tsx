import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { marksOf } from '@/components/take-files';
import { Text } from '@/components/text';
import { useToasts } from '@/components/toast';
import { ToastClearance } from '@/components/toast-host';
import { sameSetup } from '@/domain/slate/setups';
import type { Slate } from '@/domain/slate/slate';
import type { Take } from '@/domain/slate/takes';
import { useLogbook } from '@/store/hooks';
import { space, TARGET } from '@/theme/metrics';

import type { OnOpen } from './open-panel';
import { useSwipe } from './swipe';
import { TakeRow } from './take-row';

export interface TakeListRef {
  showTop(): void;
}

// In screenfuls of the list. Each new take moves every row that is drawn, so few are drawn ahead until it scrolls.
const DRAWN = { atTop: 2, scrolled: 5 };
const ROWS_A_FRAME = 4;

function keyOf({ id }: Take): string {
  return id;
}

function Empty(): ReactElement {
  return (
    <Text ink="secondary" centred style={styles.empty}>
      No takes yet
    </Text>
  );
}

interface TakeListProps {
  ref: Ref<TakeListRef>;
  slate: Slate;
  width: number;
  header: ReactElement | null;
  onOpen: OnOpen;
}

export function TakeList({ ref, slate, width, header, onOpen }: TakeListProps): ReactElement {
  const { takes } = slate;
  const unsaved = useLogbook((state) => state.unsaved);
  const swipe = useSwipe();
  // The ratings on offer close by themselves as soon as their take changes.
  const [choosing, setChoosing] = useState<Take>();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const list = useRef<FlatList<Take>>(null);
  const offset = useRef(0);
  const [scrolled, setScrolled] = useState(false);

  useImperativeHandle(ref, () => ({
    showTop: () => {
      setChoosing(undefined);
      // Scrolling makes a browser lay the page out, even when nothing moves.
      if (offset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
    },
  }));
  const reveal = (lowerEdge: number): void => {
    const hidden = lowerEdge - (height - bottom - useToasts.getState().height);
    if (hidden > 0)
      list.current?.scrollToOffset({ offset: offset.current + hidden + space.s, animated: false });
  };

  const beforeRowsHear = (): boolean => {
    swipe.release();
    return false;
  };

  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <View collapsable={false} onStartShouldSetResponderCapture={beforeRowsHear} style={styles.fill}>
        <FlatList
          ref={list}
          testID="take-list"
          data={takes}
          keyExtractor={keyOf}
          renderItem={({ item: take, index }) => (
            <TakeRow
              {...marksOf(take, slate.index, unsaved)}
              width={width}
              opensSetup={!sameSetup(take, takes[index + 1] ?? take)}
              choosingRating={take === choosing}
              swipe={swipe}
              onChooseRating={setChoosing}
              onChooserShown={reveal}
              onOpen={onOpen}
            />
          )}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            offset.current = contentOffset.y;
            setScrolled(contentOffset.y > 0);
          }}
          scrollEventThrottle={16}
          initialNumToRender={Math.ceil(height / 2 / TARGET)}
          windowSize={scrolled ? DRAWN.scrolled : DRAWN.atTop}
          maxToRenderPerBatch={ROWS_A_FRAME}
          ListHeaderComponent={header}
          ListEmptyComponent={Empty}
          ListFooterComponent={ToastClearance}
          contentContainerStyle={{ paddingBottom: bottom + space.l }}
          style={styles.rows}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser would take a sideways drag for its own, and would keep old rows in view as new ones arrive.
  rows: { touchAction: 'pan-y', overflowAnchor: 'none' } as ViewStyle,
  empty: { padding: space.xl },
});
