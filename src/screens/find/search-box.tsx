import '@/platform/silence-fields';

import { useRef, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { selectionColors } from '@/components/field';
import { useFieldBox } from '@/components/field-frame';
import { Icon } from '@/components/icon';
import { FlatButton } from '@/components/row';
import { radius, space, TARGET } from '@/theme/metrics';
import { themed, usePalette } from '@/theme/theme';
import { growthLimit, inputStyles } from '@/theme/type';

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const styles = useStyles();
  const { box, active } = useFieldBox();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };
  return (
    <View style={styles.frame}>
      <TextInput
        ref={input}
        aria-label="Search"
        placeholder="Search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={palette.secondary}
        maxFontSizeMultiplier={growthLimit('body')}
        {...selectionColors(palette)}
        style={[inputStyles.body, box, focused && active, styles.input]}
      />
      <View style={styles.glass}>
        <Icon name="magnify" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <FlatButton name="Clear search" words="" icon="close-thick" ink="secondary" onPress={clear} />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: { justifyContent: 'center', marginHorizontal: space.l, marginBottom: space.m },
  input: {
    paddingLeft: space.xxl + space.l,
    paddingRight: TARGET,
    borderRadius: radius.pill,
    color: palette.text,
    backgroundColor: palette.card,
  },
  glass: { position: 'absolute', left: space.l, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
