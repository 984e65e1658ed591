import { useState, type ReactElement } from 'react';

import { UnsavedBadge } from '@/components/badge';
import { Card, Section } from '@/components/card';
import { CardList } from '@/components/card-list';
import { IconKey, WordKey } from '@/components/key';
import { Message } from '@/components/message';
import { goBack, slateLink, useRouteId } from '@/components/navigation';
import { FlatButton, Row } from '@/components/row';
import { Screen } from '@/components/screen';
import type { Day } from '@/domain/records/schemas';
import { counted, dayDetail, dayName } from '@/domain/records/wording';
import { useLibrary } from '@/store/hooks';
import { daysOf } from '@/store/library';

import { ExportPanel } from '../export/export-panel';
import { EditProjectPanel } from '../projects/project-form';
import { MissingScreen } from '../trouble/missing-screen';
import { EditDayPanel, NewDayPanel } from './day-form';

/** `project` and `report` are the two exports; a day opens its form. */
type OpenPanel = 'new-day' | 'edit' | 'project' | 'report' | Day;

export function ProjectScreen(): ReactElement {
  const projectId = useRouteId();
  const library = useLibrary();
  const [panel, setPanel] = useState<OpenPanel>();
  const project = library.projects.find(({ id }) => id === projectId);
  if (!project) return <MissingScreen what="project" />;

  const days = daysOf(library.days, projectId);
  const onClose = (): void => setPanel(undefined);
  const renderPanel = (open: OpenPanel): ReactElement => {
    if (open === 'new-day') return <NewDayPanel project={project} onClose={onClose} />;
    if (open === 'edit') return <EditProjectPanel project={project} onClose={onClose} />;
    if (typeof open === 'string')
      return <ExportPanel project={project} days={days} suggested={open} onClose={onClose} />;
    return <EditDayPanel original={open} onClose={onClose} />;
  };

  return (
    <Screen
      title={project.name}
      onBack={() => goBack()}
      keys={<IconKey name="Edit project" icon="pencil" onPress={() => setPanel('edit')} />}
      footer={<WordKey name="Add Day" icon="plus-thick" tone="action" onPress={() => setPanel('new-day')} />}
      panel={panel && renderPanel(panel)}>
      <CardList
        items={days}
        keyOf={({ id }) => id}
        header={
          <>
            <Card>
              <Row title="Export project file" icon="export-variant" onPress={() => setPanel('project')} />
              <Row title="Export report" icon="text-box-outline" onPress={() => setPanel('report')} />
            </Card>
            {days.length > 0 && <Section title="Shoot days" />}
          </>
        }
        empty={<Message icon="calendar-blank-outline" title="No shoot days yet." />}
        renderRow={(day) => (
          <Row
            testID="day-row"
            title={dayName(day)}
            detail={dayDetail(day)}
            value={counted(day.figures.takeCount, 'take')}
            end={<UnsavedBadge id={day.id} />}
            {...slateLink(day.id)}
            beside={
              <FlatButton
                name={`Edit ${dayName(day)}`}
                words=""
                icon="pencil"
                ink="secondary"
                onPress={() => setPanel(day)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
