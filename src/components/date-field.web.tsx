import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { flushTyping } from '@/store/typing';
import { usePalette } from '@/theme/theme';
import { inputStyles } from '@/theme/type';

import type { FieldProps } from './field';
import { FieldFrame, useFieldBox } from './field-frame';

export function DateField({ label, value, error, onChangeText }: FieldProps): ReactElement {
  const palette = usePalette();
  const { box, active } = useFieldBox();
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = StyleSheet.flatten(inputStyles.body);
  const { paddingHorizontal, paddingVertical, ...outline } = { ...box, ...(focused && active) };
  return (
    <FieldFrame label={label} error={error}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value}
        onChange={(event) => onChangeText(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          flushTyping();
        }}
        style={{
          ...outline,
          fontFamily,
          fontSize,
          color: palette.text,
          width: '100%',
          boxSizing: 'border-box',
          borderStyle: 'solid',
          outline: 'none',
          padding: `${paddingVertical}px ${paddingHorizontal}px`,
        }}
      />
    </FieldFrame>
  );
}
