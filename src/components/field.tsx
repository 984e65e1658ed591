import { useRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { flushTyping } from '@/store/typing';
import { useIsLargeText } from '@/theme/layout';
import { space, TARGET } from '@/theme/metrics';
import { themed, usePalette } from '@/theme/theme';
import { growthLimit, inputStyles } from '@/theme/type';

import { Notice } from './badge';
import { Text } from './text';
import { Touchable } from './touchable';

interface FieldFrameProps {
  label: string;
  error?: string;
  /** Puts the input under its label, for long values. */
  stacked?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/** A label, an input and its error, as one row of a card. */
export function FieldFrame({
  label,
  error,
  stacked = false,
  onPress,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const under = useIsLargeText() || stacked;
  return (
    <Touchable accessible={false} tabIndex={-1} onPress={onPress}>
      <View style={under ? undefined : styles.sideBySide}>
        <Text kind="label" aria-hidden style={[styles.label, under && styles.above]}>
          {label}
        </Text>
        {children}
      </View>
      {error ? (
        <View style={styles.error}>
          <Notice urgent text={error} icon="alert-circle" />
        </View>
      ) : null}
    </Touchable>
  );
}

// No maxLength anywhere: it would cut pasted text without a word.
const KINDS = {
  words: { autoCapitalize: 'words' },
  code: { autoCapitalize: 'characters', autoCorrect: false, selectTextOnFocus: true },
  file: { autoCapitalize: 'characters', autoCorrect: false },
  number: { inputMode: 'numeric', selectTextOnFocus: true },
  notes: { multiline: true, textAlignVertical: 'top', returnKeyType: 'default' },
} satisfies Record<string, TextInputProps>;

export interface FieldProps extends Pick<TextInputProps, 'autoFocus' | 'placeholder' | 'onSubmitEditing'> {
  label: string;
  kind?: keyof typeof KINDS;
  value: string;
  error?: string;
  stacked?: boolean;
  onChangeText: (text: string) => void;
}

export function Field({
  label,
  kind = 'words',
  error,
  stacked = kind === 'notes',
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const ref = useRef<TextInput>(null);
  const under = useIsLargeText() || stacked;
  return (
    <FieldFrame label={label} error={error} stacked={stacked} onPress={() => ref.current?.focus()}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error}
        autoComplete="off"
        returnKeyType="done"
        placeholder="None"
        placeholderTextColor={palette.secondary}
        selectionColor={palette.selected}
        maxFontSizeMultiplier={growthLimit('body')}
        onBlur={flushTyping}
        {...KINDS[kind]}
        {...input}
        style={[
          kind === 'words' || kind === 'notes' || input.value === '' ? inputStyles.body : inputStyles.mono,
          styles.input,
          !under && styles.beside,
          kind === 'notes' && styles.notes,
        ]}
      />
    </FieldFrame>
  );
}

const useStyles = themed((palette) => ({
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { paddingLeft: space.l },
  above: { paddingTop: space.m, marginBottom: -space.s },
  input: { minHeight: TARGET, paddingHorizontal: space.l, color: palette.text },
  beside: { flex: 1, minWidth: 2 * TARGET, textAlign: 'right' },
  notes: { minHeight: TARGET + space.xxl, paddingVertical: space.m },
  error: { paddingHorizontal: space.l, paddingBottom: space.m },
}));
