import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { deleteProject, moveProject } from '@/commands/projects';
import { actReversibly } from '@/components/actions';
import { UnsavedBadge } from '@/components/badge';
import { Card } from '@/components/card';
import { confirm } from '@/components/dialog';
import { FlatButton, Row } from '@/components/row';
import { takeCount } from '@/domain/records/figures';
import type { Project } from '@/domain/records/schemas';
import { counted } from '@/domain/records/wording';
import { announce } from '@/platform/announce';
import { useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { daysOf } from '@/store/library';

import { projectDetail } from '../projects/project-detail';

export function move(from: number, to: number): void {
  const { projects } = logbook().state;
  if (from === to || !projects[to]) return;
  moveProject(logbook(), from, to);
  announce(`${projects[from]?.name} is now ${to + 1} of ${projects.length}`);
}

async function remove(project: Project): Promise<void> {
  const days = daysOf(logbook().state.days, project.id);
  const contents = `${counted(days.length, 'day')} and ${counted(takeCount(days), 'take')}`;
  const message = `This deletes the project with its ${contents}.`;
  if (await confirm({ title: `Delete ${project.name}?`, message, action: 'Delete' })) {
    await actReversibly('Deleting', () => deleteProject(logbook(), project.id), `${project.name} deleted`);
  }
}

interface ProjectCardProps {
  project: Project;
  index: number;
  isLast: boolean;
  handle: ReactElement;
  onRename: (project: Project) => void;
}

export function ProjectCard({ project, index, isLast, handle, onRename }: ProjectCardProps): ReactElement {
  const { name } = project;
  const detail = useLogbook(({ days }) => projectDetail(days, project));
  return (
    <Card>
      <Row
        testID="project-row"
        title={name}
        detail={detail}
        end={<UnsavedBadge id={project.id} />}
        beside={handle}
      />
      <View style={styles.actions}>
        <FlatButton name={`Rename, ${name}`} words="Rename" ink="text" onPress={() => onRename(project)} />
        <FlatButton
          name={`Delete, ${name}`}
          words="Delete"
          ink="destructive"
          onPress={() => void remove(project)}
        />
        <View style={styles.moves}>
          {index > 0 && (
            <FlatButton
              name={`Move up, ${name}`}
              words=""
              icon="arrow-up"
              ink="text"
              onPress={() => move(index, index - 1)}
            />
          )}
          {!isLast && (
            <FlatButton
              name={`Move down, ${name}`}
              words=""
              icon="arrow-down"
              ink="text"
              onPress={() => move(index, index + 1)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  moves: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
