import { useState, type ReactElement } from 'react';

import { Card, Section } from '@/components/card';
import { confirm } from '@/components/dialog';
import { WordKey } from '@/components/key';
import { Panel } from '@/components/panel';
import { OptionRow } from '@/components/row';
import { showToast } from '@/components/toast';
import { mergeProjects } from '@/domain/records/projects';
import type { Project } from '@/domain/records/schemas';
import { counted } from '@/domain/records/wording';
import { logbook } from '@/store/launch';
import { daysOf } from '@/store/library';

interface PickerProps {
  title: string;
  projects: readonly Project[];
  chosen?: Project;
  onChoose: (project: Project) => void;
}

function Picker({ title, projects, chosen, onChoose }: PickerProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {projects.map((project) => (
          <OptionRow
            key={project.id}
            title={project.name}
            aria-label={`${title}, ${project.name}`}
            chosen={project === chosen}
            onPress={() => onChoose(project)}
          />
        ))}
      </Card>
    </Section>
  );
}

async function merge(source: Project, target: Project): Promise<boolean> {
  const days = counted(daysOf(logbook().state.days, source.id).length, 'day');
  const confirmed = await confirm({
    title: `Merge ${source.name} into ${target.name}?`,
    message: `This moves ${days} to ${target.name} and deletes ${source.name}. It can’t be undone.`,
    action: 'Merge',
  });
  if (!confirmed) return false;
  logbook().commit(mergeProjects(source.id, target.id, [...logbook().state.days.values()]));
  showToast({ message: `Moved ${days} to ${target.name}` });
  return true;
}

export function MergePanel({
  projects,
  onClose,
}: {
  projects: readonly Project[];
  onClose: () => void;
}): ReactElement {
  const [source, setSource] = useState<Project>();
  const [picked, setPicked] = useState<Project>();
  const target = picked === source ? undefined : picked;
  return (
    <Panel title="Merge projects" holds="rows" onClose={onClose}>
      <Picker title="Source" projects={projects} chosen={source} onChoose={setSource} />
      <Picker
        title="Target"
        projects={projects.filter((project) => project !== source)}
        chosen={target}
        onChoose={setPicked}
      />
      <WordKey
        name="Merge"
        icon="call-merge"
        tone={source && target ? 'action' : 'plain'}
        disabled={!source || !target}
        onPress={() => source && target && void merge(source, target).then((merged) => merged && onClose())}
      />
    </Panel>
  );
}
