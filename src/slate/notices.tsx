import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { setCounter } from '@/commands/cameras';
import { moveLateTakes } from '@/commands/days';
import { goTo } from '@/commands/slate';
import { act } from '@/components/actions';
import { Notice } from '@/components/badge';
import { dayRoute } from '@/components/navigation';
import { FlatButton, Row } from '@/components/row';
import { Tappable } from '@/components/tappable';
import { formatLabel } from '@/domain/cards/file-label';
import type { Day } from '@/domain/records/schemas';
import { counted, dateName, dayName } from '@/domain/records/wording';
import { fileWarnings, takeOffers, type Offer, type Warning } from '@/domain/slate/advice';
import { rollingLines } from '@/domain/slate/logging';
import type { Slate } from '@/domain/slate/slate';
import { hasWrapped, lateTakes } from '@/domain/slate/today';
import { loadToday, todayTitle } from '@/screens/projects/today';
import { space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import type { OnOpen } from './open-panel';

/** All that the slate has to say about the next take. */
export interface Advice {
  /** The way to today's day, from one that has wrapped. */
  today?: string;
  offers: readonly Offer[];
  warnings: readonly Warning[];
}

export function adviceFor(slate: Slate, now: number): Advice {
  const { day, days } = slate;
  const late = lateTakes(slate, now).length;
  const wayOn = hasWrapped(day, now) ? todayTitle(day, days, now) : undefined;
  return {
    today: late > 0 ? `Move ${counted(late, 'take')} to today’s day` : wayOn,
    offers: takeOffers(slate),
    warnings: rollingLines(slate).flatMap((line) => fileWarnings(slate, line)),
  };
}

export function hasAdvice({ today, offers, warnings }: Advice): boolean {
  return today !== undefined || offers.length + warnings.length > 0;
}

async function goToToday(day: Day): Promise<void> {
  const today = await loadToday(day);
  if (!today) return;
  await act(day.id, moveLateTakes(today.id));
  router.replace(dayRoute(today.id));
}

/** They sit under the keys, so the keys never move. */
export function Notices({ day, advice, onOpen }: { day: Day; advice: Advice; onOpen: OnOpen }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notices}>
      {advice.today !== undefined && (
        <Row
          title={advice.today}
          detail={`${dayName(day)} was ${dateName(day.date, 'short')}`}
          icon="calendar-arrow-right"
          ink="action"
          onPress={() => void goToToday(day)}
        />
      )}
      <View style={styles.wrapping}>
        {advice.offers.map(({ text, position }) => (
          <FlatButton
            key={text}
            name={text}
            icon="arrow-right-bold"
            onPress={() => void act(day.id, goTo(position, 'Setup'))}
          />
        ))}
      </View>
      {advice.warnings.map(({ camera, flag, text, remedy }) => (
        <View key={`${camera} ${flag}`} style={styles.wrapping}>
          <Tappable aria-label={text} onPress={() => onOpen({ name: 'file', camera })} style={styles.warning}>
            <Notice text={text} />
          </Tappable>
          {remedy && (
            <FlatButton
              name={`Use ${formatLabel(remedy)}`}
              onPress={() => void act(day.id, setCounter(camera, remedy))}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  notices: { borderBottomWidth: 1, borderColor: palette.divider, backgroundColor: palette.card },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
  warning: {
    flexGrow: 1,
    flexBasis: '50%',
    justifyContent: 'center',
    paddingLeft: space.l,
    paddingRight: space.s,
    paddingVertical: space.s,
  },
}));
