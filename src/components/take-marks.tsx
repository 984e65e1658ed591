import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Rating } from '@/domain/records/schemas';
import { radius, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Icon, RATING_ICONS } from './icon';
import { Text } from './text';

const RATING_INKS = { good: 'good', bad: 'secondary', circle: 'circle' } as const;

/** A circled take's number has a ring, as on paper. */
export function RingedNumber({ takeNumber }: { takeNumber: number }): ReactElement {
  return <Text kind="label" style={useStyles().ring}>{`T${takeNumber}`}</Text>;
}

export function RatingMark({ rating, width }: { rating: Rating; width?: number }): ReactElement {
  return (
    <View style={[useStyles().rating, { width }]}>
      <Icon name={RATING_ICONS[rating]} size="small" ink={RATING_INKS[rating]} />
      <Text kind="tag" ink={RATING_INKS[rating]}>
        {rating.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themed((palette) => ({
  ring: {
    paddingHorizontal: space.xs + 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: palette.circle,
  },
  rating: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs },
}));
