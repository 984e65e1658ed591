import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, RATING_ICONS } from '@/components/icon';
import { Key, keyInk } from '@/components/key';
import { Text } from '@/components/text';
import { RATINGS } from '@/domain/records/schemas';
import { nextShot, type Setup } from '@/domain/slate/setups';
import { positionAt, setPosition, setupOf } from '@/domain/slate/slate';
import { RATING_NAMES, setupName } from '@/domain/records/wording';
import { announce } from '@/platform/announce';
import { space } from '@/theme/metrics';

import { act, log, nudge } from './actions';
import type { PanelName } from './panels/slate-panel';

const PREVIEW_LENGTH = 7;

function newSetup(): void {
  act((slate, now) => setPosition(slate, { nextTakeNumber: 1 }, now));
  announce('Take 1');
}

function goToNextShot(): void {
  act((slate, now) => {
    const next = nextShot(setupOf(slate.day));
    if (!next) return undefined;
    announce(`${setupName(next.scene, next.shot)}, take 1`);
    return setPosition(slate, positionAt(slate.day, next), now);
  });
}

export function SetupKeys({
  scene,
  shot,
  onOpen,
}: Setup & { onOpen: (panel: PanelName) => void }): ReactElement {
  const next = nextShot({ scene, shot });
  const leadsTo = next && (next.shot || next.scene);
  return (
    <View style={styles.row}>
      <Key name="New setup" onPress={newSetup} style={styles.share}>
        <Text kind="key" centred>
          New setup
        </Text>
      </Key>
      <Key
        name={leadsTo ? `Next shot, ${leadsTo}` : 'Next shot'}
        onPress={next ? goToNextShot : () => onOpen('shot')}
        style={styles.share}>
        <Text kind="key">Next shot</Text>
        {leadsTo ? (
          <Text kind="keySmall">
            {[...leadsTo].length > PREVIEW_LENGTH ? `…${[...leadsTo].slice(-4).join('')}` : leadsTo}
          </Text>
        ) : null}
      </Key>
      <View style={styles.rocker}>
        <Key name="Previous file" shape="left" onPress={() => nudge(-1)}>
          <Icon name="minus-thick" size="small" />
          <Text kind="keySmall">File</Text>
        </Key>
        <Key name="Skip file" shape="right" onPress={() => nudge(1)}>
          <Icon name="plus-thick" size="small" />
          <Text kind="keySmall">File</Text>
        </Key>
      </View>
    </View>
  );
}

export function RatingKeys({ height, onLog }: { height: number; onLog: () => void }): ReactElement {
  return (
    <View style={[styles.row, { height }]}>
      {RATINGS.map((rating) => {
        const tone = rating === 'bad' ? 'plain' : rating;
        const press = (): void => {
          log(rating);
          onLog();
        };
        return (
          <Key
            key={rating}
            fixed
            name={RATING_NAMES[rating]}
            tone={tone}
            onPress={press}
            style={styles.share}>
            <Icon name={RATING_ICONS[rating]} size="large" ink={keyInk(tone)} />
            <Text kind="keyLarge" ink={keyInk(tone)}>
              {RATING_NAMES[rating]}
            </Text>
          </Key>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  share: { flex: 1 },
  rocker: { flexDirection: 'row', gap: 1 },
});
