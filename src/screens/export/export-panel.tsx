import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { coverageOf, FORMATS, type FormatId, type Scope } from '@/commands/export';
import { ExportTooLarge } from '@/commands/export-project';
import { Section } from '@/components/card';
import { CardList } from '@/components/card-list';
import { Choice } from '@/components/choice';
import { withProgress } from '@/components/dialog';
import { WordKey } from '@/components/key';
import { Panel } from '@/components/panel';
import { OptionRow } from '@/components/row';
import { Footer } from '@/components/screen';
import { showToast } from '@/components/toast';
import type { Project } from '@/domain/records/schemas';
import { files } from '@/platform/files';
import { useLoadedProject, useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { daysOf } from '@/store/library';
import { flushTyping } from '@/store/typing';

import { BriefingNotes } from './briefing-notes';
import { scopeOptions } from './scope-options';

const FORMAT_OPTIONS = Object.entries(FORMATS).map(([id, { name }]) => ({ value: id as FormatId, name }));

async function share(format: FormatId, project: Project, scope: Scope): Promise<void> {
  flushTyping();
  try {
    await files.share(
      await withProgress('Preparing the file', () => FORMATS[format].prepare(logbook(), project, scope)),
    );
  } catch (error) {
    const advice =
      scope.dayId === undefined ? 'Export one day at a time.' : 'Export this day as a text report.';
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
  suggested: 'project' | 'report';
  /** The day to open with. Without it, the whole project. */
  dayId?: string;
  onClose: () => void;
}

export function ExportPanel({ project, suggested, dayId, onClose }: ExportPanelProps): ReactElement {
  const [formatId, setFormatId] = useState<FormatId>(suggested);
  const [scope, setScope] = useState<Scope>({ dayId });
  const days = useLogbook((state) => state.days);
  const loaded = useLoadedProject(project.id, dayId);
  // The panel shows first, and a large project is counted after.
  const logs = useDeferredValue(
    useLogbook((state) => (loaded ? state.logs : null)),
    null,
  );
  const format = FORMATS[formatId];
  const briefing = useMemo(
    () => (logs ? format.brief(coverageOf({ days, logs }, project, scope)) : undefined),
    [format, days, logs, project, scope],
  );

  const chooseFormat = (id: FormatId): void => {
    setFormatId(id);
    if (id !== formatId) setScope({ dayId: scope.dayId });
  };
  return (
    <Panel title="Export" holds="list" onClose={onClose}>
      <View style={styles.fill}>
        <CardList
          items={scopeOptions(daysOf(days, project.id), dayId, scope, briefing?.cards ?? [])}
          keyOf={({ key }) => key}
          header={
            <>
              <Choice name="Format" options={FORMAT_OPTIONS} value={formatId} onChange={chooseFormat} />
              <Section title="Scope" />
            </>
          }
          renderRow={(option) => {
            const chosen = option.scope.dayId === scope.dayId && option.scope.card === scope.card;
            return (
              <>
                <OptionRow {...option.words()} chosen={chosen} onPress={() => setScope(option.scope)} />
                {chosen && <BriefingNotes briefing={briefing} />}
              </>
            );
          }}
        />
      </View>
      <Footer>
        <WordKey
          name="Share"
          icon="export-variant"
          tone="action"
          disabled={briefing?.refused ?? format.waitsForBriefing}
          onPress={() => void share(formatId, project, scope)}
        />
      </Footer>
    </Panel>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
