import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { flushTyping } from '@/store/typing';
import { radius, space, TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';
import { inputStyles } from '@/theme/type';

import { FieldFrame, type FieldProps } from './field';

export function DateField({ label, value, error, onChangeText }: FieldProps): ReactElement {
  const palette = usePalette();
  const { fontFamily, fontSize } = StyleSheet.flatten(inputStyles.body);
  return (
    <FieldFrame label={label} error={error}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value}
        onChange={(event) => onChangeText(event.target.value)}
        onBlur={flushTyping}
        style={{
          fontFamily,
          fontSize,
          color: palette.text,
          background: palette.clear,
          border: 0,
          borderRadius: radius.card,
          outlineOffset: -space.s,
          minHeight: TARGET,
          padding: `0 ${space.l}px`,
        }}
      />
    </FieldFrame>
  );
}
