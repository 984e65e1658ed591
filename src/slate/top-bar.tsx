import type { ReactElement } from 'react';
import { View } from 'react-native';

import { undoName } from '@/commands/undo';
import { undoLast } from '@/components/actions';
import { Icon } from '@/components/icon';
import { IconKey, Key } from '@/components/key';
import { goBack, projectRoute } from '@/components/navigation';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useNow } from '@/components/use-now';
import { dateName } from '@/domain/records/wording';
import { useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { radius, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import type { OnOpen } from './open-panel';

const UNDO_WIDTH = 92;
const CAPTION_LENGTH = 11;

/** The end of a name says the most: "…T3" for a take of a long setup. */
function shortened(name: string): string {
  return name.length > CAPTION_LENGTH ? `…${name.slice(name.lastIndexOf(' ') + 1)}` : name;
}

function UndoKey({ dayId }: { dayId: string }): ReactElement {
  const styles = useStyles();
  // What can be undone also changes as time passes.
  useNow();
  const name = useLogbook(() => undoName(logbook(), dayId));
  return (
    <Key
      testID="undo-key"
      name={name ? `Undo, ${name}` : 'Undo'}
      disabled={!name}
      onPress={() => undoLast(dayId)}
      style={styles.undo}>
      <View style={styles.undoWords}>
        <Icon name="undo" size="small" />
        <Text kind="key">Undo</Text>
      </View>
      {name ? (
        <Text kind="keySmall" numberOfLines={1}>
          {shortened(name)}
        </Text>
      ) : null}
    </Key>
  );
}

interface TopBarProps {
  projectId: string;
  projectName: string;
  dayId: string;
  dayName: string;
  date: string;
  /** More would push the rating keys down a small phone. */
  mostLines: number;
  onOpen: OnOpen;
}

export function TopBar({
  projectId,
  projectName,
  dayId,
  dayName,
  date,
  mostLines,
  onOpen,
}: TopBarProps): ReactElement {
  const styles = useStyles();
  const dayTitle = `${dayName}, ${dateName(date, 'short')}`;
  return (
    <View style={styles.bar}>
      <IconKey name="Back" icon="chevron-left" onPress={() => goBack(projectRoute(projectId))} />
      <Tappable
        aria-label={`Day menu, ${projectName}, ${dayTitle}`}
        onPress={() => onOpen({ name: 'menu' })}
        style={styles.plate}>
        <View style={styles.title}>
          <Text kind="key" numberOfLines={mostLines} centred>
            {projectName}
          </Text>
          <Text kind="keySmall" numberOfLines={mostLines} centred>
            {dayTitle}
          </Text>
        </View>
        <Icon name="chevron-down" size="small" />
      </Tappable>
      <UndoKey dayId={dayId} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  plate: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.s,
    paddingRight: space.xs,
    borderRadius: radius.pill,
    borderTopWidth: 2,
    borderColor: palette.recess,
    backgroundColor: palette.plate,
  },
  title: { flexShrink: 1 },
  undo: { width: UNDO_WIDTH },
  undoWords: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
