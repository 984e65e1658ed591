import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileLabel } from '@/components/file-label';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatLabel } from '@/domain/cards/file-label';
import type { Move } from '@/domain/cards/repair';
import { counted, dayName, takeName } from '@/domain/records/wording';
import { space } from '@/theme/metrics';

const CLIPS_SHOWN = 4;

/** What moves, with its day if that is not `dayId`. */
export function moveName({ clip, day }: Pick<Move, 'clip' | 'day'>, dayId: string): string {
  const name = clip ? takeName(clip) : 'Next file';
  return day.id === dayId ? name : `${name}, ${dayName(day)}`;
}

function MoveLine({ move, dayId }: { move: Move; dayId: string }): ReactElement {
  const [name, from, to] = [moveName(move, dayId), formatLabel(move.file), formatLabel(move.to)];
  return (
    <View accessible role="listitem" aria-label={`${name}, from ${from} to ${to}`} style={styles.line}>
      <Text kind="label">{name}</Text>
      <View style={styles.files}>
        {from !== to && <FileLabel label={from} />}
        {from !== to && <Icon name="arrow-right-bold" size="small" ink="secondary" />}
        <FileLabel label={to} />
      </View>
    </View>
  );
}

interface ShiftPreviewProps {
  moves: readonly Move[];
  dayId: string;
  /** It follows a row with no rule between them. */
  underRow?: boolean;
}

/** Each label that a shift changes, from what to what. A long shift shows its first takes and its last. */
export function ShiftPreview({ moves, dayId, underRow }: ShiftPreviewProps): ReactElement {
  const clips = moves.filter(({ clip }) => clip);
  const hidden = clips.length > CLIPS_SHOWN + 1 ? clips.length - CLIPS_SHOWN : 0;
  const [head, tail] = hidden > 0 ? [clips.slice(0, CLIPS_SHOWN - 1), clips.slice(-1)] : [clips, []];
  const line = (move: Move): ReactElement => (
    <MoveLine key={move.clip?.id ?? move.day.id} move={move} dayId={dayId} />
  );
  return (
    <View role="list" testID="shift-preview" style={[styles.list, underRow && styles.close]}>
      {head.map(line)}
      {hidden > 0 && (
        <View role="listitem">
          <Text kind="detail" ink="secondary">
            {counted(hidden, 'more take')}
          </Text>
        </View>
      )}
      {[...tail, ...moves.filter(({ clip }) => !clip)].map(line)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s, padding: space.l },
  close: { paddingTop: 0 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  files: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
