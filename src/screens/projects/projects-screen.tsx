import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { UnsavedBadge } from '@/components/badge';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { IconKey, WordKey } from '@/components/key';
import { Message } from '@/components/message';
import { projectRoute, slateLink } from '@/components/navigation';
import { Panel } from '@/components/panel';
import { Chevron, Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { groupBy } from '@/domain/records/change';
import type { Day, Project } from '@/domain/records/schemas';
import { OLDEST } from '@/domain/records/stamps';
import { counted, dateName, dayName, setupName } from '@/domain/records/wording';
import { useLibrary } from '@/store/hooks';
import { dayLastLogged, lastEdited } from '@/store/summaries';

import { startImport } from '../import/start-import';
import { NewProjectPanel } from './project-form';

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

function ContinueRow({ day, projectName }: { day: Day; projectName?: string }): ReactElement {
  const position = `${setupName(day.currentScene, day.currentShot)} T${day.nextTakeNumber}`;
  return (
    <Card>
      <Row
        title="Continue"
        icon="movie-open"
        ink="action"
        detail={`${projectName}, ${dayName(day)}, ${position}`}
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
  const daysByProject = groupBy(library.days.values(), (day) => day.projectId);
  const lastLogged = dayLastLogged(library);

  const renderRow = (project: Project): ReactElement => {
    const days = daysByProject.get(project.id) ?? [];
    const edited = lastEdited(library.stats, project, days);
    return (
      <Row
        testID="project-row"
        title={project.name}
        detail={
          counted(days.length, 'day') + (edited === OLDEST ? '' : `, edited ${dateName(edited, 'plain')}`)
        }
        end={
          <>
            <UnsavedBadge id={project.id} />
            <Chevron />
          </>
        }
        onPress={() => router.navigate(projectRoute(project.id))}
      />
    );
  };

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
        header={
          lastLogged && (
            <ContinueRow
              day={lastLogged}
              projectName={library.projects.find(({ id }) => id === lastLogged.projectId)?.name}
            />
          )
        }
        empty={
          <Message icon="movie-open-outline" title="No projects yet">
            <WordKey name="Create" tone="action" onPress={() => setPanel('new')} />
          </Message>
        }
      />
    </Screen>
  );
}
