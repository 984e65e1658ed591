import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NO_SCROLL_ANCHOR } from '@/components/card-list';
import { Text } from '@/components/text';
import { ToastClearance } from '@/components/toast-host';
import type { Take } from '@/domain/records';
import { useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { space } from '@/theme/metrics';

import { TakeRow } from './take-row';

export type TakeListRef = FlashListRef<Take>;

interface TakeListProps {
  ref: Ref<TakeListRef>;
  takes: readonly Take[];
  clashesElsewhere: ReadonlySet<string>;
  width: number;
  header: ReactElement;
  onEdit: (take: Take) => void;
}

function NoTakes(): ReactElement {
  return (
    <Text ink="secondary" style={styles.empty}>
      No takes yet
    </Text>
  );
}

export function TakeList({
  ref,
  takes,
  clashesElsewhere,
  width,
  header,
  onEdit,
}: TakeListProps): ReactElement {
  const showsCamera = useLogbook(({ log }) => (log?.index.cameraCount ?? 0) > 1);
  // The ratings on offer close by themselves as soon as any take changes.
  const [choosing, setChoosing] = useState<{ takeId: string; among: readonly Take[] }>();
  const choosingId = choosing?.among === takes ? choosing.takeId : undefined;
  const setChoosingId = (takeId: string | undefined): void => {
    const among = logbook().state.log?.takes;
    setChoosing(takeId !== undefined && among ? { takeId, among } : undefined);
  };
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      ref={ref}
      testID="take-list"
      data={takes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TakeRow
          take={item}
          width={width}
          showsCamera={showsCamera}
          clashesElsewhere={clashesElsewhere.has(item.id)}
          choosingRating={item.id === choosingId}
          onChooseRating={setChoosingId}
          onEdit={onEdit}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={NoTakes}
      ListFooterComponent={ToastClearance}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingBottom: bottom + space.l }}
    />
  );
}

const styles = StyleSheet.create({ empty: { padding: space.xl, textAlign: 'center' } });
