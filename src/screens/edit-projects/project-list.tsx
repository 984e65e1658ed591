import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/icon';
import { ToastClearance } from '@/components/toast-host';
import type { Project } from '@/domain/records/schemas';
import { motion, space, TARGET } from '@/theme/metrics';

import { move, ProjectCard } from './project-card';

function DragHandle(): ReactElement {
  return (
    <Sortable.Handle>
      <View testID="drag-handle" aria-hidden style={[styles.handle, { touchAction: 'none' } as ViewStyle]}>
        <Icon name="drag-horizontal-variant" ink="secondary" />
      </View>
    </Sortable.Handle>
  );
}

interface ProjectListProps {
  projects: readonly Project[];
  onRename: (project: Project) => void;
}

/** A handle takes its touch on the UI thread, so the list cannot start to scroll under a drag. */
export function ProjectList({ projects, onRename }: ProjectListProps): ReactElement {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
      <Sortable.Grid
        data={[...projects]}
        keyExtractor={({ id }) => id}
        onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
        scrollableRef={scroller}
        customHandle
        dragActivationDelay={0}
        // The handle is for dragging alone, so a thumb that lands on the move still picks the card up.
        dragActivationFailOffset={TARGET}
        enableActiveItemSnap={false}
        overDrag="vertical"
        rowGap={space.m}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        activationAnimationDuration={motion.panelMs}
        dropAnimationDuration={motion.panelMs}
        itemEntering={null}
        itemExiting={null}
        renderItem={({ item, index }) => (
          <ProjectCard
            project={item}
            index={index}
            isLast={index === projects.length - 1}
            onRename={onRename}
            handle={<DragHandle />}
          />
        )}
      />
      <ToastClearance />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingBottom: space.m },
  handle: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
