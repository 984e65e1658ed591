import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { stepFiles } from '@/commands/cameras';
import { logTake, newSetup, nextShot } from '@/commands/slate';
import { act, feel } from '@/components/actions';
import { Icon, RATING_ICONS } from '@/components/icon';
import { Key, keyInk } from '@/components/key';
import { Text } from '@/components/text';
import { RATINGS, type Rating } from '@/domain/records/schemas';
import { RATING_NAMES } from '@/domain/records/wording';
import { space } from '@/theme/metrics';

import type { OnOpen } from './open-panel';

const PREVIEW_LENGTH = 7;
const ROOMY_KEY = 80;

export function logOn(dayId: string, rating: Rating): void {
  void act(dayId, logTake(rating));
  feel(rating);
}

interface SetupKeysProps {
  dayId: string;
  /** Where Next shot leads. Undefined when that name would be too long, so it must be typed. */
  leadsTo: string | undefined;
  onOpen: OnOpen;
}

export function SetupKeys({ dayId, leadsTo, onOpen }: SetupKeysProps): ReactElement {
  return (
    <View style={styles.row}>
      <Key name="New setup" onPress={() => void act(dayId, newSetup)} style={styles.share}>
        <Text kind="key" centred>
          New setup
        </Text>
      </Key>
      <Key
        name={leadsTo ? `Next shot, ${leadsTo}` : 'Next shot'}
        onPress={() => (leadsTo ? void act(dayId, nextShot) : onOpen({ name: 'shot' }))}
        style={styles.share}>
        <Text kind="key">Next shot</Text>
        {leadsTo ? (
          <Text kind="keySmall">
            {[...leadsTo].length > PREVIEW_LENGTH ? `…${[...leadsTo].slice(-4).join('')}` : leadsTo}
          </Text>
        ) : null}
      </Key>
      <View style={styles.rocker}>
        <Key name="Previous file" shape="left" onPress={() => void act(dayId, stepFiles(-1))}>
          <Icon name="minus-thick" size="small" />
          <Text kind="keySmall">File</Text>
        </Key>
        <Key name="Skip file" shape="right" onPress={() => void act(dayId, stepFiles(1))}>
          <Icon name="plus-thick" size="small" />
          <Text kind="keySmall">File</Text>
        </Key>
      </View>
    </View>
  );
}

interface RatingKeysProps {
  height: number;
  /** The keys are not in anything that scrolls. */
  fixed?: boolean;
  onRate: (rating: Rating) => void;
}

export function RatingKeys({ height, fixed, onRate }: RatingKeysProps): ReactElement {
  return (
    <View style={[styles.row, { height }]}>
      {RATINGS.map((rating) => {
        const tone = rating === 'bad' ? 'plain' : rating;
        return (
          <Key
            key={rating}
            fixed={fixed}
            name={RATING_NAMES[rating]}
            tone={tone}
            onPress={() => onRate(rating)}
            style={styles.share}>
            <Icon
              name={RATING_ICONS[rating]}
              size={height < ROOMY_KEY ? 'medium' : 'large'}
              ink={keyInk(tone)}
            />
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
