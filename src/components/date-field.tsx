import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { calendarDate, dateName } from '@/domain/records/wording';
import { usePalette } from '@/theme/theme';

import type { FieldProps } from './field';
import { FieldFrame, useFieldBox } from './field-frame';
import { Tappable } from './tappable';
import { Text } from './text';

/** The phone's own picker: a calendar in place on iOS, a dialog on Android. */
export function DateField({ label, value, error, onChangeText }: FieldProps): ReactElement {
  const palette = usePalette();
  const [picking, setPicking] = useState(false);
  const { box, active } = useFieldBox();
  const date = dateName(value, 'medium');
  const toggle = (): void => {
    // The keyboard would cover the calendar.
    Keyboard.dismiss();
    setPicking(!picking);
  };

  return (
    <>
      <FieldFrame label={label} error={error} onPress={toggle}>
        <Tappable
          aria-label={`${label}, ${date}`}
          aria-expanded={picking}
          onPress={toggle}
          style={[box, picking && active]}>
          <Text>{date}</Text>
        </Tappable>
      </FieldFrame>
      {picking && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={parseISO(value)}
          accentColor={palette.action}
          onDismiss={() => setPicking(false)}
          onValueChange={(_event, picked) => {
            if (Platform.OS === 'android') setPicking(false);
            onChangeText(calendarDate(picked));
          }}
        />
      )}
    </>
  );
}
