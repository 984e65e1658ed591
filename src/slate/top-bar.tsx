import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconKey, Key } from '@/components/key';
import { goBack, projectRoute } from '@/components/navigation';
import { Text } from '@/components/text';
import { useLogbook } from '@/store/hooks';
import { radius, space, TARGET } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { undo, useUndoableDeletion } from './removals';

// More would push the rating keys down a small phone.
const NAME_LINES = 2;

interface TopBarProps {
  projectId: string;
  dayTitle: string;
  hasTakes: boolean;
}

export function TopBar({ projectId, dayTitle, hasTakes }: TopBarProps): ReactElement {
  const styles = useStyles();
  const projectName = useLogbook(({ projects }) => projects.find(({ id }) => id === projectId)?.name);
  const deleted = useUndoableDeletion();
  return (
    <View style={styles.bar}>
      <IconKey name="Back" icon="chevron-left" onPress={() => goBack(projectRoute(projectId))} />
      <View style={styles.plate}>
        <Text role="heading" kind="key" numberOfLines={NAME_LINES} centred>
          {projectName}
        </Text>
        <Text kind="keySmall" centred>
          {dayTitle}
        </Text>
      </View>
      <Key
        name={deleted ? `Undo last take, restores ${deleted}` : 'Undo last take'}
        disabled={!hasTakes && !deleted}
        onPress={undo}>
        <Icon name="undo" />
        <Text kind="keySmall">Undo</Text>
      </Key>
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  plate: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    backgroundColor: palette.plate,
    boxShadow: `inset 0 2px 4px ${palette.recess}`,
  },
}));
