import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { Icon } from '@/components/icon';
import { IconKey } from '@/components/key';
import { Message } from '@/components/message';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { INSTANT_PRESS } from '@/components/tappable';
import { ToastClearance } from '@/components/toast-host';
import type { Project } from '@/domain/records/schemas';
import { useLogbook } from '@/store/hooks';
import { space, TARGET } from '@/theme/metrics';

import { EditProjectPanel } from '../projects/project-form';
import { MergePanel } from './merge-panel';
import { move, ProjectCard } from './project-card';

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
      <DraggableFlatList
        data={[...projects]}
        keyExtractor={({ id }) => id}
        onDragEnd={({ from, to }) => move(from, to)}
        activationDistance={8}
        containerStyle={styles.fill}
        ListEmptyComponent={<Message icon="movie-open-outline" title="No projects yet" />}
        ListFooterComponent={ToastClearance}
        renderItem={({ item, drag }) => (
          <View style={styles.item}>
            <ProjectCard
              project={item}
              index={projects.indexOf(item)}
              isLast={item === projects.at(-1)}
              onRename={setPanel}
              handle={
                <Pressable
                  testID="drag-handle"
                  aria-hidden
                  tabIndex={-1}
                  {...INSTANT_PRESS}
                  onPressIn={drag}
                  style={[styles.handle, { touchAction: 'none' } as ViewStyle]}>
                  <Icon name="drag-horizontal-variant" ink="secondary" />
                </Pressable>
              }
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  item: { paddingHorizontal: space.l, paddingBottom: space.m },
  handle: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
