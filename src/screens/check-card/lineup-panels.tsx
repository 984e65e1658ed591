// The card's clips beside the log's takes. A pick moves the later takes at once, so the list is its own preview.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/card-list';
import { FileLabel } from '@/components/file-label';
import { Icon } from '@/components/icon';
import { Panel } from '@/components/panel';
import { Footer } from '@/components/screen';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { isClipEntry, type ClipEntry } from '@/domain/cards/card-log';
import type { CardCheck } from '@/domain/cards/check';
import { picksOf, type Repair } from '@/domain/cards/lineup';
import { groupBy } from '@/domain/records/change';
import { counted, timeName } from '@/domain/records/wording';
import { space } from '@/theme/metrics';

import type { CardProps } from './picked-repairs';
import { moveName } from './shift-preview';
import { clockName, labelAt, matching } from './wording';

interface LineupProps extends CardProps {
  toEnd: boolean;
  onClose: () => void;
}

interface Pair {
  key: string;
  file?: string;
  fileDetail?: string;
  take: string;
  takeDetail?: string;
  /** What a tap on the row says, and that pick if it has been made. */
  repair: Repair;
  picked?: Repair;
}

function fileAt(card: CardCheck, number: number): Pick<Pair, 'file' | 'fileDetail'> {
  const clip = card.lineup.onCard.get(number);
  const absent = card.lineup.stills.has(number) ? 'Still' : 'Not on the card';
  return { file: labelAt(card, number), fileDetail: clip ? clockName(clip.time) : absent };
}

function takeOf(entry: ClipEntry, dayId: string): Pick<Pair, 'take' | 'takeDetail'> {
  return { take: moveName(entry, dayId), takeDetail: timeName(entry.clip) };
}

function PairRow({ pair, onPress }: { pair: Pair; onPress: () => void }): ReactElement {
  const { file, fileDetail, take, takeDetail, picked } = pair;
  const ink = picked ? 'action' : 'text';
  return (
    <Tappable
      role="checkbox"
      aria-checked={picked !== undefined}
      aria-label={[file ?? 'No file', fileDetail, take, takeDetail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}>
      <Icon name={picked ? 'checkbox-marked' : 'checkbox-blank-outline'} ink={ink} />
      <View style={styles.sides}>
        <View style={styles.side}>
          {file === undefined ? (
            <Text kind="label" ink={ink}>
              No file
            </Text>
          ) : (
            <FileLabel label={file} ink={ink} />
          )}
          {fileDetail ? (
            <Text kind="detail" ink="secondary">
              {fileDetail}
            </Text>
          ) : null}
        </View>
        <View style={styles.side}>
          <Text kind="label" ink={ink}>
            {take}
          </Text>
          {takeDetail ? (
            <Text kind="detail" ink="secondary">
              {takeDetail}
            </Text>
          ) : null}
        </View>
      </View>
    </Tappable>
  );
}

function outcome({ lineup, matches, unlogged, later, missing, shared }: CardCheck): string {
  const shifted = lineup.shift.moves.filter(({ clip }) => clip).length;
  const fileless = later.length + missing.length + shared.length;
  return [
    shifted > 0 && `${counted(shifted, 'take')} ${shifted === 1 ? 'shifts' : 'shift'}`,
    matching(matches.length),
    unlogged.length > 0 && `${counted(unlogged.length, 'clip')} left over`,
    fileless > 0 && `${counted(fileless, 'take')} left over`,
  ]
    .filter(Boolean)
    .join(', ');
}

const keyOf = ({ key }: Pair): string => key;

function LineupPanel({
  title,
  pairs,
  card,
  onRepairs,
  onClose,
}: LineupProps & { title: string; pairs: Pair[] }): ReactElement {
  const toggle = ({ repair, picked }: Pair): void =>
    onRepairs(picked ? card.repairs.filter((other) => other !== picked) : [...card.repairs, repair]);
  return (
    <Panel title={title} holds="list" onClose={onClose}>
      <CardList
        items={pairs}
        keyOf={keyOf}
        renderRow={(pair) => <PairRow pair={pair} onPress={() => toggle(pair)} />}
      />
      <Footer>
        <Text kind="label" centred aria-live="polite" testID="lineup-outcome">
          {outcome(card)}
        </Text>
      </Footer>
    </Panel>
  );
}

export function StrayPanel(props: LineupProps): ReactElement {
  const { card, dayId, toEnd } = props;
  const { onCard, stills, slots, first, last } = card.lineup;
  const users = groupBy(slots, ({ clip, number }) => (clip ? String(number) : ''));
  const strays = new Map(picksOf(card.repairs, 'stray').map((pick) => [pick.number, pick]));
  const numbers = [...onCard.keys(), ...[...stills].filter((number) => number > first && number < last)];
  const pairs = numbers
    .sort((a, b) => a - b)
    .map((number): Pair => {
      const entry = users.get(String(number))?.[0]?.entry;
      const picked = strays.get(number);
      return {
        key: String(number),
        ...fileAt(card, number),
        ...(entry && isClipEntry(entry) ? takeOf(entry, dayId) : { take: picked ? 'Stray roll' : 'No take' }),
        repair: { kind: 'stray', number, toEnd },
        picked,
      };
    });
  return <LineupPanel {...props} title="Which clip is the stray roll?" pairs={pairs} />;
}

export function NoFilePanel(props: LineupProps): ReactElement {
  const { card, dayId, toEnd } = props;
  const numbers = new Map(card.lineup.slots.map(({ entry, number }) => [entry, number]));
  const picks = new Map(picksOf(card.repairs, 'noFile').map((pick) => [pick.clipId, pick]));
  const pairs = card.log.entries.filter(isClipEntry).map((entry): Pair => {
    const number = numbers.get(entry);
    return {
      key: entry.clip.id,
      ...(number === undefined ? {} : fileAt(card, number)),
      ...takeOf(entry, dayId),
      repair: { kind: 'noFile', clipId: entry.clip.id, toEnd },
      picked: picks.get(entry.clip.id),
    };
  });
  return <LineupPanel {...props} title="Which take had no file?" pairs={pairs} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  sides: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  side: { flexGrow: 1, flexBasis: 'auto', minWidth: '45%', maxWidth: '100%' },
});
