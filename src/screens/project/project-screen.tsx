import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/card';
import { CardList } from '@/components/card-list';
import { IconKey, Key, WordKey } from '@/components/key';
import { Message } from '@/components/message';
import { goBack, openFind, useRouteId } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useNow } from '@/components/use-now';
import type { Day } from '@/domain/records/schemas';
import { calendarDate } from '@/domain/records/wording';
import { useLibrary } from '@/store/hooks';
import { daysOf } from '@/store/library';
import { space } from '@/theme/metrics';

import { ExportPanel } from '../export/export-panel';
import { EditProjectPanel } from '../projects/project-form';
import { MissingScreen } from '../trouble/missing-screen';
import { EditDayPanel, NewDayPanel } from './day-form';
import { DayRow } from './day-row';

/** `project` and `report` are the two exports; a day opens its form. */
type OpenPanel = 'new-day' | 'edit' | 'project' | 'report' | Day;

/** Today's first day, or else the last one before today. */
function currentDay(days: readonly Day[], today: string): number {
  const coming = days.findIndex(({ date }) => date >= today);
  if (coming < 0) return days.length - 1;
  return days[coming]?.date === today ? coming : coming - 1;
}

/** Its words grow little with large text, so that the foot leaves the days some room. */
function ExportKey(key: { name: string; onPress: () => void }): ReactElement {
  return (
    <Key {...key} style={styles.half}>
      <Text kind="key" centred style={styles.words}>
        {key.name}
      </Text>
    </Key>
  );
}

export function ProjectScreen(): ReactElement {
  const projectId = useRouteId();
  const library = useLibrary();
  const [panel, setPanel] = useState<OpenPanel>();
  const today = calendarDate(new Date(useNow()));
  const project = library.projects.find(({ id }) => id === projectId);
  if (!project) return <MissingScreen what="project" />;

  const days = daysOf(library.days, projectId);
  const onClose = (): void => setPanel(undefined);
  const renderPanel = (open: OpenPanel): ReactElement => {
    if (open === 'new-day') return <NewDayPanel project={project} onClose={onClose} />;
    if (open === 'edit') return <EditProjectPanel project={project} onClose={onClose} />;
    if (typeof open === 'string') return <ExportPanel project={project} suggested={open} onClose={onClose} />;
    return <EditDayPanel original={open} onClose={onClose} />;
  };

  return (
    <Screen
      title={project.name}
      onBack={() => goBack()}
      keys={
        <>
          <IconKey name="Find" icon="magnify" onPress={() => openFind('project', projectId)} />
          <IconKey name="Edit project" icon="pencil" onPress={() => setPanel('edit')} />
        </>
      }
      footer={
        <View style={styles.foot}>
          <View style={styles.exports}>
            <ExportKey name="Export report" onPress={() => setPanel('report')} />
            <ExportKey name="Export project file" onPress={() => setPanel('project')} />
          </View>
          <WordKey name="Add Day" icon="plus-thick" tone="action" onPress={() => setPanel('new-day')} />
        </View>
      }
      panel={panel && renderPanel(panel)}>
      <CardList
        items={days}
        keyOf={({ id }) => id}
        inView={currentDay(days, today)}
        header={days.length > 0 && <Section title="Shoot days" />}
        empty={<Message icon="calendar-blank-outline" title="No shoot days yet." />}
        renderRow={(day) => <DayRow day={day} today={today} onEdit={setPanel} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  foot: { gap: space.s },
  exports: { flexDirection: 'row', gap: space.s },
  half: { flex: 1 },
  words: { paddingHorizontal: space.s },
});
