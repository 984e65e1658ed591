import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CardSlice } from '@/components/card';
import { Choice, type Option } from '@/components/choice';
import { Message } from '@/components/message';
import { marksOf } from '@/components/take-files';
import { ToastClearance } from '@/components/toast-host';
import { descriptionOf } from '@/domain/records/descriptions';
import type { Project } from '@/domain/records/schemas';
import { findRows, setupFacts, takeMoment, type FindRow } from '@/domain/reports/find-rows';
import { Catalogue, type Filter, type Query } from '@/domain/reports/search';
import { withLogs, type SetupLog } from '@/domain/reports/setup-logs';
import type { Take } from '@/domain/slate/takes';
import { useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { daysOf } from '@/store/library';
import { space } from '@/theme/metrics';

import { FoundTake } from './found-take';
import { SetupHeading } from './setup-heading';

const FILTERS: readonly Option<Filter>[] = [
  { value: 'all', name: 'All' },
  { value: 'circled', name: 'Circled' },
  { value: 'no-circle', name: 'No circle' },
];

const NONE_FOUND: Record<Filter, string> = {
  all: 'No takes yet',
  circled: 'No circled takes yet',
  'no-circle': 'Every setup has a circle',
};

function keyOf({ setup, take }: FindRow): string {
  return take ? `take ${take.id}` : `setup ${setup.key}`;
}

/** Leaves the thread free between steps. Returns the way to stop. */
function foldInSteps(catalogue: Catalogue): () => void {
  const step = (start: number): void => {
    const next = catalogue.foldAhead(start);
    if (next !== undefined) timer = setTimeout(() => step(next));
  };
  let timer = setTimeout(() => step(0));
  return () => clearTimeout(timer);
}

interface ResultsProps extends Omit<Query, 'filter'> {
  project: Project;
  onEdit: (take: Take) => void;
  onShoot?: (setup: SetupLog) => void;
}

export function Results({ project, text, dayId, onEdit, onShoot }: ResultsProps): ReactElement {
  const [filter, setFilter] = useState<Filter>('all');
  const days = useLogbook((state) => state.days);
  const logs = useLogbook((state) => state.logs);
  const unsaved = useLogbook((state) => state.unsaved);
  const catalogue = useMemo(
    () => new Catalogue(project, withLogs(daysOf(days, project.id), logs)),
    [project, days, logs],
  );
  useEffect(() => foldInSteps(catalogue), [catalogue]);
  const rows = useMemo(
    () => findRows(catalogue.search({ text, filter, dayId })),
    [catalogue, text, filter, dayId],
  );

  const renderRow = ({ setup, take, endsCard }: FindRow): ReactElement =>
    take ? (
      <CardSlice first={false} last={endsCard}>
        <FoundTake
          {...marksOf(take, logbook().indexOf(project.id), unsaved)}
          moment={takeMoment(take, setup, days)}
          onEdit={onEdit}
        />
      </CardSlice>
    ) : (
      <View style={styles.setup}>
        <CardSlice first last={false}>
          <SetupHeading
            setup={setup}
            description={descriptionOf(project, setup)}
            facts={setupFacts(setup, days)}
            onShoot={onShoot}
          />
        </CardSlice>
      </View>
    );

  const isSearch = text.trim() !== '';
  const emptyTitle = NONE_FOUND[catalogue.setups.length > 0 ? filter : 'all'];
  return (
    <FlatList
      // Each search starts a new list, at its top and with only one screenful drawn.
      key={text}
      testID="find-list"
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      windowSize={5}
      ListHeaderComponent={<Choice name="Show" options={FILTERS} value={filter} onChange={setFilter} />}
      ListEmptyComponent={
        <Message
          icon="magnify"
          title={isSearch ? 'No takes match' : emptyTitle}
          detail={isSearch ? 'Try a scene, a file label or a word from a note.' : undefined}
        />
      }
      ListFooterComponent={ToastClearance}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingBottom: space.l },
  setup: { paddingTop: space.m },
});
