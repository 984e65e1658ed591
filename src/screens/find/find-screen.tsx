import { useState, type ReactElement } from 'react';

import { shootSetup } from '@/commands/slate';
import { act } from '@/components/actions';
import { dayRoute, goBack, projectRoute, useRouteId } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { Waiting } from '@/components/waiting';
import type { SetupLog } from '@/domain/reports/setup-logs';
import type { Take } from '@/domain/slate/takes';
import { useLoadedProject, useLogbook } from '@/store/hooks';

import { TakeEditor } from '../take/take-editor';
import { MissingScreen } from '../trouble/missing-screen';
import { Results } from './results';
import { SearchBox } from './search-box';

function shootOn(dayId: string, setup: SetupLog): void {
  void act(dayId, shootSetup(setup));
  goBack(dayRoute(dayId));
}

/** `dayId` is the slate that Find was opened from. */
function FindScreen({ projectId, dayId }: { projectId: string; dayId?: string }): ReactElement {
  const project = useLogbook(({ projects }) => projects.find(({ id }) => id === projectId));
  const loaded = useLoadedProject(projectId);
  const [text, setText] = useState('');
  const [editing, setEditing] = useState<Take>();
  if (!project) return <MissingScreen what="project" />;

  return (
    <Screen
      title="Find"
      onBack={() => goBack(dayId === undefined ? projectRoute(projectId) : dayRoute(dayId))}
      panel={editing && <TakeEditor original={editing} onClose={() => setEditing(undefined)} />}>
      <SearchBox value={text} onChange={setText} />
      {/* Part of a project could show a setup with no circle that has one. */}
      {loaded ? (
        <Results
          project={project}
          text={text}
          dayId={dayId}
          onEdit={setEditing}
          onShoot={dayId === undefined ? undefined : (setup) => shootOn(dayId, setup)}
        />
      ) : (
        <Waiting name="Reading the takes" />
      )}
    </Screen>
  );
}

export function FindInProject(): ReactElement {
  return <FindScreen projectId={useRouteId()} />;
}

export function FindFromSlate(): ReactElement {
  const dayId = useRouteId();
  const projectId = useLogbook(({ days }) => days.get(dayId)?.projectId);
  return projectId === undefined ? (
    <MissingScreen what="day" />
  ) : (
    <FindScreen projectId={projectId} dayId={dayId} />
  );
}
