import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

import { CardSlice } from './card';
import { LIST_DEFAULTS } from './list-defaults';
import { ToastClearance } from './toast-host';

interface CardListProps<T> {
  items: readonly T[];
  keyOf: (item: T) => string;
  renderRow: (item: T) => ReactNode;
  header?: ReactNode;
  empty?: ReactElement;
  /** The index of a row to have in view at first. */
  inView?: number;
}

function isInView<T>(list: FlashListRef<T>, index: number): boolean {
  const row = list.getLayout(index);
  if (!row) return true;
  const top = list.getFirstItemOffset() + row.y - list.getAbsoluteLastScrollOffset();
  return top >= 0 && top + row.height <= list.getWindowSize().height;
}

const FAR = 20;
const REVEAL_TRIES = 3;

/** FlashList goes by estimates for the rows that it has not drawn, so a long jump can miss. */
async function reveal<T>(list: RefObject<FlashListRef<T> | null>, index: number): Promise<void> {
  for (let tries = 0; tries < REVEAL_TRIES && list.current && !isInView(list.current, index); tries++)
    await list.current.scrollToIndex({ index, viewPosition: 0.5 });
}

/** A card of any length, which fills its parent and scrolls. It brings a row that is added into view. */
export function CardList<T>({
  items,
  keyOf,
  renderRow,
  header,
  empty,
  inView = 0,
}: CardListProps<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  const earlier = useRef(items);
  useEffect(() => {
    if (items.length === earlier.current.length + 1) {
      const known = new Set(earlier.current.map(keyOf));
      void reveal(
        list,
        items.findIndex((item) => !known.has(keyOf(item))),
      );
    }
    earlier.current = items;
  }, [items, keyOf]);
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === items.length - 1}>
          {renderRow(item)}
        </CardSlice>
      )}
      // Scrolling a long way would draw several screenfuls on the way.
      initialScrollIndex={inView > FAR ? inView - 2 : undefined}
      onLoad={() => inView > 0 && void reveal(list, inView)}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={ToastClearance}
      {...LIST_DEFAULTS}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingBottom: space.l },
  header: { gap: space.m, paddingBottom: space.s },
});
