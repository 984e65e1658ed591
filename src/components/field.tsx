import '@/platform/silence-fields';

import { useRef, useState, type ReactElement } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useLongPaste } from '@/platform/long-paste';
import { flushTyping } from '@/store/typing';
import type { Palette } from '@/theme/colors';
import { space, TARGET } from '@/theme/metrics';
import { themed, usePalette } from '@/theme/theme';
import { growthLimit, inputStyles } from '@/theme/type';

import { FieldFrame, useFieldBox } from './field-frame';

// One line of text, which wraps when it is long. Return ends it; a browser knows only the older prop for that.
const WRAPPING = { multiline: true, submitBehavior: 'blurAndSubmit', blurOnSubmit: true } as const;

const SCROLLING = { autoCorrect: false, spellCheck: false, scrollEnabled: true } as const;

// A longer list is taken whole but not laid out, which would cost more than reading it.
const LONGEST_SHOWN = 20_000;
const NOT_SHOWN = { value: '', placeholder: 'A long list is pasted' };

// No maxLength anywhere: it would cut pasted text without a word.
const KINDS = {
  words: { ...WRAPPING, autoCapitalize: 'words' },
  code: { ...WRAPPING, autoCapitalize: 'characters', autoCorrect: false, selectTextOnFocus: true },
  file: { ...WRAPPING, autoCapitalize: 'characters', autoCorrect: false },
  // These two take a pasted list of any length. Return ends `names`, and starts a line in `list`.
  names: { ...WRAPPING, ...SCROLLING, autoCapitalize: 'characters' },
  list: {
    ...SCROLLING,
    multiline: true,
    autoCapitalize: 'none',
    textAlignVertical: 'top',
    returnKeyType: 'default',
  },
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

function asOneLine(text: string): string {
  return text
    .split(/[\r\n]+/)
    .filter(Boolean)
    .join(' ');
}

/** Android paints the selection colour behind the text as it is. iOS thins it, and draws the caret in it. */
export function selectionColors({ selection, action }: Palette): TextInputProps {
  return Platform.OS === 'android'
    ? { selectionColor: selection, cursorColor: action, selectionHandleColor: action }
    : { selectionColor: action };
}

export function Field({
  label,
  kind = 'words',
  error,
  stacked = kind === 'notes',
  onChangeText,
  onSubmitEditing = flushTyping,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const { box, active } = useFieldBox();
  const palette = usePalette();
  const ref = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const traits: TextInputProps = KINDS[kind];

  const isLongList = (text: string): boolean => traits.scrollEnabled === true && text.length > LONGEST_SHOWN;
  useLongPaste(ref, (text) => {
    if (isLongList(text)) onChangeText(text);
    return isLongList(text);
  });
  const shown = isLongList(input.value) ? { ...input, ...NOT_SHOWN } : input;

  const onFocus = (): void => {
    setFocused(true);
    // iOS heeds selectTextOnFocus only for focus(), not for autoFocus or a tap.
    if (Platform.OS === 'ios' && traits.selectTextOnFocus) ref.current?.setSelection(0, input.value.length);
  };
  const onBlur = (): void => {
    setFocused(false);
    flushTyping();
  };

  return (
    <FieldFrame label={label} error={error} stacked={stacked} onPress={() => ref.current?.focus()}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error}
        autoComplete="off"
        returnKeyType="done"
        scrollEnabled={false}
        placeholderTextColor={palette.secondary}
        maxFontSizeMultiplier={growthLimit('body')}
        onFocus={onFocus}
        onBlur={onBlur}
        onChangeText={(text) =>
          onChangeText(kind === 'notes' || traits.scrollEnabled ? text : asOneLine(text))
        }
        onSubmitEditing={onSubmitEditing}
        {...selectionColors(palette)}
        {...traits}
        {...shown}
        style={[
          kind === 'words' || kind === 'notes' || shown.value === '' ? inputStyles.body : inputStyles.mono,
          box,
          focused && active,
          styles.input,
          kind === 'number' && styles.number,
          (kind === 'notes' || kind === 'list') && styles.notes,
          traits.scrollEnabled && styles.bounded,
        ]}
      />
    </FieldFrame>
  );
}

const useStyles = themed((palette) => ({
  input: { color: palette.text },
  // Android scrolls the form from a field only if the field cannot scroll, and a single line can unless it is set left.
  number: { textAlign: 'left' },
  bounded: { maxHeight: 2 * TARGET },
  notes: { minHeight: TARGET + space.xxl },
}));
