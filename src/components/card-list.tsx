import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

import { CardSlice } from './card';
import { ToastClearance } from './toast-host';

export const NO_SCROLL_ANCHOR = { disabled: true };

interface CardListProps<T> {
  items: readonly T[];
  keyOf: (item: T) => string;
  renderRow: (item: T) => ReactNode;
  header?: ReactNode;
  empty?: ReactElement;
}

/** A card of any length, which fills its parent and scrolls. */
export function CardList<T>({ items, keyOf, renderRow, header, empty }: CardListProps<T>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === items.length - 1}>
          {renderRow(item)}
        </CardSlice>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={ToastClearance}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingBottom: space.l },
  header: { gap: space.m, paddingBottom: space.s },
});
