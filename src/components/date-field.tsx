import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { calendarDate, dateName } from '@/domain/records/wording';
import { usePalette } from '@/theme/theme';

import type { FieldProps } from './field';
import { Row } from './row';

/** The phone's own picker: a calendar in place on iOS, a dialog on Android. */
export function DateField({ label, value, onChangeText }: FieldProps): ReactElement {
  const palette = usePalette();
  const [picking, setPicking] = useState(false);

  return (
    <>
      <Row title={label} value={dateName(value, 'medium')} onPress={() => setPicking(!picking)} />
      {picking && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={parseISO(value)}
          accentColor={palette.action}
          onDismiss={() => setPicking(false)}
          onValueChange={(_event, date) => {
            if (Platform.OS === 'android') setPicking(false);
            onChangeText(calendarDate(date));
          }}
        />
      )}
    </>
  );
}
