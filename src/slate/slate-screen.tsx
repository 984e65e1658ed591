import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Covered } from '@/components/covered';
import { useRouteId } from '@/components/navigation';
import { dismissToast } from '@/components/toast';
import { Waiting } from '@/components/waiting';
import { StayAwake } from '@/platform/stay-awake';
import { MissingScreen } from '@/screens/trouble/missing-screen';
import { useLoadedProject, useLogbook, useSlate } from '@/store/hooks';

import type { OpenPanel } from './open-panel';
import { SlatePanel } from './panels/slate-panel';
import { SlateView } from './slate-view';

export function SlateScreen(): ReactElement {
  const dayId = useRouteId();
  const projectId = useLogbook(({ days }) => days.get(dayId)?.projectId);
  const slate = useSlate(dayId);
  const focused = useIsFocused();
  const [panel, setPanel] = useState<OpenPanel>();
  useLoadedProject(projectId, dayId);
  // A toast's offer is about the slate, and would be misread over a panel.
  const open = (next: OpenPanel): void => {
    dismissToast();
    setPanel(next);
  };

  if (projectId === undefined) return <MissingScreen what="day" />;
  // No key shows until the day is loaded, so no tap is ever dropped.
  if (!slate) return <Waiting name="Opening the day" />;

  return (
    <Covered
      by={
        panel && <SlatePanel panel={panel} slate={slate} onOpen={open} onClose={() => setPanel(undefined)} />
      }>
      {focused && <StayAwake />}
      <SlateView slate={slate} onOpen={open} />
    </Covered>
  );
}
