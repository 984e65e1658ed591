import type { FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList throws "index out of bounds" when a row's size arrives after the row has gone or moved up. */
function Cell({ onLayout, index: _index, ...view }: ViewProps & { index: number }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
}

/** Props for every FlashList. */
export const LIST_DEFAULTS = {
  CellRendererComponent: Cell,
  // Otherwise a new top row stays out of view.
  maintainVisibleContentPosition: { disabled: true },
  // Otherwise a tap on a row only puts the keyboard away.
  keyboardShouldPersistTaps: 'handled',
} satisfies Partial<FlashListProps<unknown>>;
