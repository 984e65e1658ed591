import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { INKS, type Ink } from '@/theme/colors';
import { themed } from '@/theme/theme';
import { growthLimit, typeStyles, type TextRole } from '@/theme/type';

interface TextProps extends NativeTextProps {
  kind?: TextRole;
  ink?: Ink;
  centred?: boolean;
}

export function Text({ kind = 'body', ink = 'text', centred, style, ...props }: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={growthLimit(kind)}
      {...props}
      style={[typeStyles[kind], inks[ink], centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });

const useInks = themed((palette) => {
  const inkStyle = (ink: Ink): TextStyle => ({ color: palette[ink], flexShrink: 1, maxWidth: '100%' });
  return Object.fromEntries(INKS.map((ink) => [ink, inkStyle(ink)])) as Record<Ink, TextStyle>;
});
