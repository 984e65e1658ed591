import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NOT_SAVED } from '@/components/badge';
import { useToasts } from '@/components/toast';
import { fileWarnings, takeOffers } from '@/domain/slate/advice';
import { liveCounter } from '@/domain/cards/counters';
import { formatLabel } from '@/domain/cards/file-label';
import type { Slate } from '@/domain/slate/slate';
import type { TakeIndex } from '@/domain/slate/take-index';
import { dateName, dayName } from '@/domain/records/wording';
import { useIsUnsaved } from '@/store/hooks';
import { verticalGradient } from '@/theme/gradient';
import { radius } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { useGeometry } from './geometry';
import { RatingKeys, SetupKeys } from './keys';
import { Notices } from './notices';
import type { OpenPanel } from './panels/slate-panel';
import { Readout } from './readout';
import { TakeList, type TakeListRef } from './take-list';
import { TopBar } from './top-bar';
import { TotalsBar } from './totals-bar';
import { useClashesElsewhere, useOtherDays } from './use-other-days';

interface SlateViewProps {
  slate: Slate;
  index: TakeIndex;
  onOpen: (panel: OpenPanel) => void;
}

export function SlateView({ slate, index, onOpen }: SlateViewProps): ReactElement {
  const styles = useStyles();
  const { day, days, takes } = slate;
  const { wide, barOverList, margin, gap, readoutWidth, readoutRow, ratingHeight, listWidth, rowsInView } =
    useGeometry();
  const insets = useSafeAreaInsets();
  const list = useRef<TakeListRef>(null);
  const otherDays = useOtherDays(slate);
  const clashesElsewhere = useClashesElsewhere(slate);
  const unsaved = useIsUnsaved(day.id);
  const warnings = fileWarnings(slate, index, otherDays);
  const offers = takeOffers(slate, index, otherDays);

  const hasOffer = offers.length > 0;
  useEffect(() => {
    if (hasOffer) list.current?.showTop();
  }, [hasOffer]);
  useEffect(() => () => useToasts.setState({ ceiling: undefined }), []);

  const topBar = (
    <TopBar
      projectId={day.projectId}
      dayTitle={`${dayName(day)}, ${dateName(day.date, 'short')}`}
      hasTakes={takes.length > 0}
    />
  );
  return (
    <View
      role="main"
      style={[
        styles.body,
        wide && styles.sideBySide,
        { paddingTop: insets.top + gap, paddingLeft: insets.left, paddingRight: insets.right },
      ]}>
      <View style={{ width: readoutWidth, marginHorizontal: margin, paddingBottom: gap, gap }}>
        {!barOverList && topBar}
        <Readout
          currentScene={day.currentScene}
          currentShot={day.currentShot}
          nextTakeNumber={day.nextTakeNumber}
          camera={day.camera}
          label={formatLabel(liveCounter(day, days))}
          flag={unsaved ? NOT_SAVED : warnings[0]?.flag}
          width={readoutWidth}
          rowHeight={readoutRow}
          onOpen={onOpen}
        />
        <SetupKeys scene={day.currentScene} shot={day.currentShot} onOpen={onOpen} />
        <RatingKeys height={ratingHeight} onLog={() => list.current?.showTop()} />
      </View>
      <View style={styles.fill}>
        {barOverList && <View style={{ paddingRight: margin, paddingBottom: gap }}>{topBar}</View>}
        <View
          style={styles.sheet}
          onLayout={({ nativeEvent }) => useToasts.setState({ ceiling: nativeEvent.layout.height })}>
          <TotalsBar onNote={() => onOpen('note')} />
          <TakeList
            ref={list}
            takes={takes}
            clashesElsewhere={clashesElsewhere}
            width={listWidth}
            rowsInView={rowsInView}
            notices={<Notices offers={offers} warnings={warnings} onOpen={onOpen} />}
            onEdit={onOpen}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  body: { flex: 1, ...verticalGradient(palette.bodyTop, palette.bodyBottom) },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: palette.panel,
  },
}));
