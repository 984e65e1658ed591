import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { Covered } from '@/components/covered';
import { useRouteId } from '@/components/navigation';
import { Waiting } from '@/components/waiting';
import { StayAwake } from '@/platform/stay-awake';
import { MissingScreen } from '@/screens/trouble/missing-screen';
import { useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { daysOf } from '@/store/library';

import { SlatePanel, type OpenPanel } from './panels/slate-panel';
import { SlateView } from './slate-view';

export function SlateScreen(): ReactElement {
  const dayId = useRouteId();
  const days = useLogbook((state) => state.days);
  const log = useLogbook((state) => (state.log?.dayId === dayId ? state.log : undefined));
  const focused = useIsFocused();
  const [panel, setPanel] = useState<OpenPanel>();
  const [failure, setFailure] = useState<Error>();
  useFocusEffect(useCallback(() => void logbook().openDay(dayId).catch(setFailure), [dayId]));

  if (failure) throw failure;
  const day = days.get(dayId);
  if (!day) return <MissingScreen what="day" />;
  // No key shows until the day is loaded, so no tap is ever dropped.
  if (!log) return <Waiting name="Opening the day" />;

  const slate = { day, days: daysOf(days, day.projectId), takes: log.takes };
  return (
    <Covered by={panel && <SlatePanel panel={panel} slate={slate} onClose={() => setPanel(undefined)} />}>
      {focused && <StayAwake />}
      <SlateView slate={slate} index={log.index} onOpen={setPanel} />
    </Covered>
  );
}
