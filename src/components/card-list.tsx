import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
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
      void list.current?.scrollToIndex({
        index: items.findIndex((item) => !known.has(keyOf(item))),
        viewPosition: 0.5,
      });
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
      onLoad={() => inView > 0 && void list.current?.scrollToIndex({ index: inView, viewPosition: 0.5 })}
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
