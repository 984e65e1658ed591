import { useState, type ReactElement } from 'react';

import { IconKey } from '@/components/key';
import { Message } from '@/components/message';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import type { Project } from '@/domain/records/schemas';
import { useLogbook } from '@/store/hooks';

import { EditProjectPanel } from '../projects/project-form';
import { MergePanel } from './merge-panel';
import { ProjectList } from './project-list';

export function EditProjectsScreen(): ReactElement {
  const projects = useLogbook((state) => state.projects);
  const [panel, setPanel] = useState<'merge' | Project>();
  const onClose = (): void => setPanel(undefined);
  return (
    <Screen
      title="Edit Projects"
      onBack={() => goBack()}
      keys={
        <IconKey
          name="Merge"
          icon="call-merge"
          disabled={projects.length < 2}
          onPress={() => setPanel('merge')}
        />
      }
      panel={
        panel &&
        (panel === 'merge' ? (
          <MergePanel projects={projects} onClose={onClose} />
        ) : (
          <EditProjectPanel project={panel} onClose={onClose} />
        ))
      }>
      {projects.length > 0 ? (
        <ProjectList projects={projects} onRename={setPanel} />
      ) : (
        <Message icon="movie-open-outline" title="No projects yet" />
      )}
    </Screen>
  );
}
