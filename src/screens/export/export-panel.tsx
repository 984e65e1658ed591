import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { exportProject, ExportTooLarge } from '@/commands/export-project';
import { Section } from '@/components/card';
import { CardList } from '@/components/card-list';
import { Choice, type Option } from '@/components/choice';
import { withProgress } from '@/components/dialog';
import { WordKey } from '@/components/key';
import { Panel } from '@/components/panel';
import { OptionRow } from '@/components/row';
import { Footer } from '@/components/screen';
import { showToast } from '@/components/toast';
import type { Day, Project } from '@/domain/records/schemas';
import { counted, dayDetail, dayName } from '@/domain/records/wording';
import { files } from '@/platform/files';
import { logbook } from '@/store/launch';
import { flushTyping } from '@/store/typing';

type Kind = 'project' | 'report';

const FORMATS: readonly Option<Kind>[] = [{ value: 'project', name: 'Project file' }];

async function share(kind: Kind, project: Project, dayId: string | undefined): Promise<void> {
  flushTyping();
  try {
    await files.share(
      await withProgress('Preparing the file', () => exportProject(logbook(), project.id, dayId)),
    );
  } catch (error) {
    const advice = dayId === undefined ? 'Export one day at a time.' : 'Export this day as a text report.';
    showToast({
      isError: true,
      ...(error instanceof ExportTooLarge
        ? { message: 'The file would be larger than 20 MB', detail: advice }
        : { message: 'Couldn’t share the file', detail: 'Free some storage, then try again.' }),
    });
  }
}

interface ExportPanelProps {
  project: Project;
  days: readonly Day[];
  suggested: Kind;
  onClose: () => void;
}

export function ExportPanel({ project, days, suggested, onClose }: ExportPanelProps): ReactElement {
  const [kind, setKind] = useState(suggested);
  const [dayId, setDayId] = useState<string>();
  const scopes = [
    { id: undefined, title: 'Whole project', detail: counted(days.length, 'day') },
    // The day that has just wrapped is the one most often sent.
    ...[...days].reverse().map((day) => ({ id: day.id, title: dayName(day), detail: dayDetail(day) })),
  ];
  return (
    <Panel title="Export" holds="list" onClose={onClose}>
      <View style={styles.fill}>
        <CardList
          items={scopes}
          keyOf={({ id }) => id ?? ''}
          header={
            <>
              <Choice name="Format" options={FORMATS} value={kind} onChange={setKind} />
              <Section title="Scope" />
            </>
          }
          renderRow={({ id, title, detail }) => (
            <OptionRow title={title} detail={detail} chosen={id === dayId} onPress={() => setDayId(id)} />
          )}
        />
      </View>
      <Footer>
        <WordKey
          name="Share"
          icon="export-variant"
          tone="action"
          onPress={() => void share(kind, project, dayId)}
        />
      </Footer>
    </Panel>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
