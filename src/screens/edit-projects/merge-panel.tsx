import { useState, type ReactElement } from 'react';

import { mergeProjects, shootOf } from '@/commands/projects';
import { actReversibly } from '@/components/actions';
import { Card, Section } from '@/components/card';
import { confirm } from '@/components/dialog';
import { WordKey } from '@/components/key';
import { Panel } from '@/components/panel';
import { OptionRow } from '@/components/row';
import { byId } from '@/domain/records/change';
import { movedDays, type Shoot } from '@/domain/records/projects';
import type { Project } from '@/domain/records/schemas';
import { counted, dayName, listed } from '@/domain/records/wording';
import { useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';

import { projectDetail } from '../projects/project-detail';

const MOST_NAMED = 5;

interface PickerProps {
  title: string;
  projects: readonly Project[];
  chosen?: Project;
  onChoose: (project: Project) => void;
}

function Picker({ title, projects, chosen, onChoose }: PickerProps): ReactElement {
  const days = useLogbook((state) => state.days);
  return (
    <Section title={title}>
      <Card>
        {projects.map((project) => (
          <OptionRow
            key={project.id}
            title={project.name}
            detail={projectDetail(days, project)}
            aria-label={`${title}, ${project.name}, ${projectDetail(days, project)}`}
            chosen={project === chosen}
            onPress={() => onChoose(project)}
          />
        ))}
      </Card>
    </Section>
  );
}

/** "Day 1 becomes Day 1b", for each day whose number the target has on the same date. */
function suffixNews(source: Shoot, target: Shoot): string {
  const was = byId(source.days);
  const news = movedDays(source, target).flatMap((day) => {
    const before = dayName(was.get(day.id) ?? day);
    return before === dayName(day) ? [] : `${before} becomes ${dayName(day)}`;
  });
  const rest = news.length > MOST_NAMED ? [`${news.length - MOST_NAMED} more get a suffix`] : [];
  return news.length > 0 ? ` ${listed([...news.slice(0, MOST_NAMED), ...rest])}.` : '';
}

async function merge(source: Project, target: Project): Promise<boolean> {
  const book = logbook();
  const [from, into] = [shootOf(book, source), shootOf(book, target)];
  const days = counted(from.days.length, 'day');
  const [sourceName, targetName] = [source, target].map((project) =>
    source.name === target.name
      ? `${project.name} (${projectDetail(book.state.days, project)})`
      : project.name,
  );
  const confirmed = await confirm({
    title: `Merge ${sourceName} into ${targetName}?`,
    message: `This moves ${days} to ${target.name} and deletes the project that they leave.${suffixNews(from, into)}`,
    action: 'Merge',
  });
  return (
    confirmed &&
    actReversibly('Merging', () => mergeProjects(book, source, target), `Moved ${days} to ${target.name}`)
  );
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
