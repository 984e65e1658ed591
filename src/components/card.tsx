import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Text } from './text';

interface CardSliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of a card, so that a virtualised list can look like one. */
export function CardSlice({ first, last, children }: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <View style={styles.rule} />}
      {children}
    </View>
  );
}

export function Card({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} kind="section" ink="secondary" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  slice: { backgroundColor: palette.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  rule: { height: 1, marginLeft: space.l, backgroundColor: palette.divider },
  section: { gap: space.s, paddingTop: space.s },
  title: { paddingHorizontal: space.xs },
}));
