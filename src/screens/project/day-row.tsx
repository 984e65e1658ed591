import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnsavedBadge } from '@/components/badge';
import { slateLink } from '@/components/navigation';
import { FlatButton } from '@/components/row';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import type { Day } from '@/domain/records/schemas';
import { counted, dateName, dayName } from '@/domain/records/wording';
import { scenesName } from '@/domain/reports/setup-logs';
import { useIsLargeText } from '@/theme/layout';
import { space } from '@/theme/metrics';

interface DayRowProps {
  day: Day;
  /** A calendar date. */
  today: string;
  onEdit: (day: Day) => void;
}

/** The year is given only where it is not this one. */
function whenName(date: string, today: string): string {
  if (date === today) return 'Today';
  return dateName(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
}

export function DayRow({ day, today, onEdit }: DayRowProps): ReactElement {
  const stacked = useIsLargeText();
  const when = [whenName(day.date, today), day.unit].filter(Boolean).join(', ');
  const takes = counted(day.figures.takeCount, 'take');
  const scenes = scenesName(day.figures.scenes);
  return (
    <View style={styles.sideBySide}>
      <Tappable
        testID="day-row"
        aria-label={[dayName(day), when, takes, scenes].filter(Boolean).join(', ')}
        {...slateLink(day.id)}
        style={[styles.row, !stacked && styles.sideBySide]}>
        <View style={!stacked && styles.rest}>
          <View style={styles.title}>
            <Text kind="label">{dayName(day)}</Text>
            <Text kind="detail" ink={day.date === today ? 'action' : 'secondary'}>
              {when}
            </Text>
            <UnsavedBadge id={day.id} />
          </View>
          {scenes !== '' && (
            <Text kind="detail" ink="secondary">
              {scenes}
            </Text>
          )}
        </View>
        <Text kind="tag">{takes}</Text>
      </Tappable>
      <FlatButton
        name={`Edit ${dayName(day)}`}
        words=""
        icon="pencil"
        ink="secondary"
        onPress={() => onEdit(day)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, columnGap: space.s, paddingLeft: space.l, paddingVertical: space.m },
  rest: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
});
