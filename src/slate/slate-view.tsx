import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { rehearse } from '@/commands/command';
import { logTake } from '@/commands/slate';
import { NOT_SAVED } from '@/components/badge';
import { useToasts } from '@/components/toast';
import { useNow } from '@/components/use-now';
import { formatLabel } from '@/domain/cards/file-label';
import { dayName } from '@/domain/records/wording';
import { rollingLines } from '@/domain/slate/logging';
import { nextUnusedShot, type Slate } from '@/domain/slate/slate';
import { useIsUnsaved } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { verticalGradient } from '@/theme/gradient';
import { radius } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { useGeometry } from './geometry';
import { logOn, RatingKeys, SetupKeys } from './keys';
import { NoteBar } from './note-bar';
import { adviceFor, hasAdvice, Notices } from './notices';
import type { OnOpen } from './open-panel';
import { Readout } from './readout';
import { TakeList, type TakeListRef } from './take-list';
import { TopBar } from './top-bar';

// After the slate is drawn, and before a thumb can reach a key.
const REHEARSAL_MS = 100;

export function SlateView({ slate, onOpen }: { slate: Slate; onOpen: OnOpen }): ReactElement {
  const styles = useStyles();
  const { project, day, state, takes } = slate;
  const dayId = day.id;
  const {
    wide,
    barOverList,
    keysOverList,
    cramped,
    margin,
    gap,
    readoutWidth,
    readoutRow,
    ratingHeight,
    listWidth,
  } = useGeometry(state.lines.length);
  const insets = useSafeAreaInsets();
  const list = useRef<TakeListRef>(null);
  const unsaved = useIsUnsaved(dayId);
  const advice = adviceFor(slate, useNow());
  const logsFiles = rollingLines(slate).length > 0;
  const lines = state.lines.map(({ camera, rolling, file }) => {
    const warning = logsFiles ? advice.warnings.find((each) => each.camera === camera)?.flag : 'No file';
    return { camera, rolling, label: formatLabel(file), flag: unsaved ? NOT_SAVED : warning };
  });
  const unused = nextUnusedShot(slate);

  // A new take or a new offer is at the top of the list, which may have been scrolled.
  const [newestId, hasOffer] = [takes[0]?.id, advice.offers.length > 0];
  useEffect(() => list.current?.showTop(), [newestId]);
  useEffect(() => {
    if (hasOffer) list.current?.showTop();
  }, [hasOffer]);
  useEffect(() => {
    const timer = setTimeout(() => rehearse(logbook(), dayId, logTake('good')), REHEARSAL_MS);
    return () => clearTimeout(timer);
  }, [dayId]);
  useEffect(() => () => useToasts.setState({ ceiling: undefined }), []);

  const topBar = (
    <TopBar
      projectId={project.id}
      projectName={project.name}
      dayId={dayId}
      dayName={dayName(day)}
      date={day.date}
      mostLines={cramped ? 1 : 2}
      onOpen={onOpen}
    />
  );
  const noteBar = (
    <NoteBar newest={takes[0]} nextNote={day.nextNote} nextTakeNumber={state.takeNumber} onOpen={onOpen} />
  );
  const keys = (
    <>
      <SetupKeys dayId={dayId} leadsTo={unused && (unused.shot || unused.scene)} onOpen={onOpen} />
      <RatingKeys fixed height={ratingHeight} onRate={(rating) => logOn(dayId, rating)} />
    </>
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
          dayId={dayId}
          scene={state.scene}
          shot={state.shot}
          takeNumber={state.takeNumber}
          lines={lines}
          width={readoutWidth}
          height={readoutRow}
          onOpen={onOpen}
        />
        {!keysOverList && keys}
      </View>
      <View style={styles.fill}>
        {(barOverList || keysOverList) && (
          <View style={{ paddingRight: margin, paddingBottom: gap, gap }}>
            {barOverList && topBar}
            {keysOverList && keys}
          </View>
        )}
        <View
          style={styles.sheet}
          onLayout={({ nativeEvent }) => useToasts.setState({ ceiling: nativeEvent.layout.height })}>
          {!cramped && noteBar}
          <TakeList
            ref={list}
            slate={slate}
            width={listWidth}
            header={
              cramped || hasAdvice(advice) ? (
                <>
                  {cramped && noteBar}
                  {hasAdvice(advice) && <Notices day={day} advice={advice} onOpen={onOpen} />}
                </>
              ) : null
            }
            onOpen={onOpen}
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
