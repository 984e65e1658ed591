import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  useContext,
  useDeferredValue,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NO_SCROLL_ANCHOR } from '@/components/card-list';
import { Text } from '@/components/text';
import { ToastClearance } from '@/components/toast-host';
import { loggedSince } from '@/domain/slate/day-log';
import type { Take } from '@/domain/records/schemas';
import { useLogbook } from '@/store/hooks';
import { space, TARGET } from '@/theme/metrics';

import { TakeRow } from './take-row';
import { TakeSummary } from './take-summary';

export interface TakeListRef {
  showTop(): void;
}

const NO_TAKES: readonly Take[] = [];

// As a prop, a new header would make FlashList measure every row again.
const HeaderContext = createContext<ReactNode>(null);

function Header(): ReactNode {
  return useContext(HeaderContext);
}

interface RowsProps {
  ref: Ref<TakeListRef>;
  takes: readonly Take[];
  clashesElsewhere: ReadonlySet<string>;
  width: number;
  showsCamera: boolean;
  onEdit: (take: Take) => void;
}

const Rows = memo(function Rows({ ref, takes, clashesElsewhere, ...row }: RowsProps): ReactElement {
  // The ratings on offer close by themselves as soon as any take changes.
  const [choosingId, setChoosingId] = useState<string>();
  const [offeredAmong, setOfferedAmong] = useState(takes);
  if (offeredAmong !== takes) {
    setOfferedAmong(takes);
    setChoosingId(undefined);
  }
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<Take>>(null);
  const [scrolled, setScrolled] = useState(false);
  useImperativeHandle(ref, () => ({
    showTop: () => {
      // Scrolling makes a browser lay the page out, even when nothing moves.
      if (scrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
    },
  }));
  return (
    <FlashList
      ref={list}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      // Each new take moves every row that is drawn, so few are drawn ahead until the list scrolls.
      drawDistance={scrolled ? undefined : TARGET / 2}
      testID="take-list"
      data={takes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TakeRow
          {...row}
          take={item}
          clashesElsewhere={clashesElsewhere.has(item.id)}
          choosingRating={item.id === choosingId}
          onChooseRating={setChoosingId}
        />
      )}
      ListHeaderComponent={Header}
      ListFooterComponent={ToastClearance}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingBottom: bottom + space.l }}
    />
  );
});

interface TakeListProps extends Omit<RowsProps, 'showsCamera'> {
  rowsInView: number;
  notices: ReactElement;
}

/** New takes show at once as plain summaries. The virtualised rows, which are slow to lay out, follow. */
export function TakeList({ takes, rowsInView, notices, ...rows }: TakeListProps): ReactElement {
  const showsCamera = useLogbook(({ log }) => (log?.index.cameraCount ?? 0) > 1);
  const listed = useDeferredValue(takes, NO_TAKES);
  const header = (
    <>
      {notices}
      {loggedSince(listed, takes.slice(0, rowsInView)).map((take) => (
        <TakeSummary
          key={take.id}
          take={take}
          width={rows.width}
          showsCamera={showsCamera}
          clashesElsewhere={rows.clashesElsewhere.has(take.id)}
        />
      ))}
      {takes.length + listed.length === 0 && (
        <Text ink="secondary" centred style={styles.empty}>
          No takes yet
        </Text>
      )}
    </>
  );
  return (
    <HeaderContext value={header}>
      <Rows {...rows} takes={listed} showsCamera={showsCamera} />
    </HeaderContext>
  );
}

const styles = StyleSheet.create({ empty: { padding: space.xl } });
