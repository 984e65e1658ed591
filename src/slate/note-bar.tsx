import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import type { Take } from '@/domain/slate/takes';
import { space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import type { OnOpen } from './open-panel';

interface NoteButtonProps {
  name: string;
  words: string;
  icon: IconName;
  onPress: () => void;
}

function NoteButton({ name, words, icon, onPress }: NoteButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={name} onPress={onPress} style={styles.button}>
      <Icon name={icon} size="small" ink="action" />
      <Text kind="key" ink="action" numberOfLines={2}>
        {words}
      </Text>
    </Tappable>
  );
}

interface NoteBarProps {
  newest: Take | undefined;
  nextNote: string;
  nextTakeNumber: number;
  onOpen: OnOpen;
}

/** The newest take's note, and the coming one's. */
export function NoteBar({ newest, nextNote, nextTakeNumber, onOpen }: NoteBarProps): ReactElement {
  const styles = useStyles();
  const coming = nextNote.trim() && `T${nextTakeNumber}: ${nextNote.trim().replace(/\s+/g, ' ')}`;
  return (
    <View style={styles.bar}>
      {newest && (
        <>
          <NoteButton
            name={`Note, T${newest.takeNumber}`}
            words={`Note T${newest.takeNumber}`}
            icon="pencil"
            onPress={() => onOpen({ name: 'note', take: newest })}
          />
          <View style={styles.rule} />
        </>
      )}
      <NoteButton
        name={coming ? `Note next, ${coming}` : 'Note next'}
        words={coming || 'Note next'}
        icon="pencil-plus"
        onPress={() => onOpen({ name: 'note-next' })}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.divider },
  rule: { width: 1, backgroundColor: palette.divider },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
  },
}));
