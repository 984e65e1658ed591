import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { UnsavedBadge } from '@/components/badge';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { IconKey, WordKey } from '@/components/key';
import { Message } from '@/components/message';
import { dayRoute, projectRoute, slateLink } from '@/components/navigation';
import { Panel } from '@/components/panel';
import { Chevron, Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { useNow } from '@/components/use-now';
import { latestDay } from '@/domain/records/figures';
import type { Day, Project } from '@/domain/records/schemas';
import { dayName, takeName } from '@/domain/records/wording';
import { stateOf } from '@/domain/slate/following';
import { hasWrapped } from '@/domain/slate/today';
import { useLibrary } from '@/store/hooks';
import { daysOf, type Library } from '@/store/library';

import { startImport } from '../import/start-import';
import { projectDetail } from './project-detail';
import { NewProjectPanel } from './project-form';
import { loadToday, todayTitle } from './today';

function Menu({ onClose }: { onClose: () => void }): ReactElement {
  const choose = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Panel title="Menu" holds="rows" onClose={onClose}>
      <Card>
        <Row
          title="Edit Projects"
          icon="playlist-edit"
          onPress={choose(() => router.navigate('/edit-projects'))}
        />
        <Row title="Import" icon="tray-arrow-down" onPress={choose(() => void startImport())} />
        <Row title="Settings" icon="cog" onPress={choose(() => router.navigate('/settings'))} />
      </Card>
    </Panel>
  );
}

async function openToday(wrapped: Day): Promise<void> {
  const today = await loadToday(wrapped);
  if (today) router.navigate(dayRoute(today.id));
}

/** Back to the day last logged. If that day has wrapped, today's comes first. */
function ContinueCard({ day, library }: { day: Day; library: Library }): ReactElement {
  const now = useNow();
  const days = daysOf(library.days, day.projectId);
  const projectName = library.projects.find(({ id }) => id === day.projectId)?.name;
  const wrapped = hasWrapped(day, now);
  return (
    <Card>
      {wrapped && (
        <Row
          title={todayTitle(day, days, now)}
          icon="calendar-arrow-right"
          ink="action"
          detail={projectName}
          end={<Chevron />}
          onPress={() => void openToday(day)}
        />
      )}
      <Row
        title="Continue"
        icon="movie-open"
        ink={wrapped ? 'text' : 'action'}
        detail={`${projectName}, ${dayName(day)}, ${takeName(stateOf(day, days))}`}
        end={<Chevron />}
        {...slateLink(day.id)}
      />
    </Card>
  );
}

export function ProjectsScreen(): ReactElement {
  const library = useLibrary();
  const [panel, setPanel] = useState<'new' | 'menu'>();
  const close = (): void => setPanel(undefined);
  const lastLogged = latestDay(library.days.values(), 'activeAt');

  const renderRow = (project: Project): ReactElement => (
    <Row
      testID="project-row"
      title={project.name}
      detail={projectDetail(library.days, project)}
      end={
        <>
          <UnsavedBadge id={project.id} />
          <Chevron />
        </>
      }
      onPress={() => router.navigate(projectRoute(project.id))}
    />
  );

  return (
    <Screen
      title="Projects"
      keys={
        <>
          <IconKey name="Menu" icon="menu" onPress={() => setPanel('menu')} />
          <IconKey name="New project" icon="plus-thick" tone="action" onPress={() => setPanel('new')} />
        </>
      }
      panel={panel && (panel === 'new' ? <NewProjectPanel onClose={close} /> : <Menu onClose={close} />)}>
      <CardList
        items={library.projects}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={lastLogged && <ContinueCard day={lastLogged} library={library} />}
        empty={
          <Message icon="movie-open-outline" title="No projects yet">
            <WordKey name="Create" tone="action" onPress={() => setPanel('new')} />
          </Message>
        }
      />
    </Screen>
  );
}
