import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { KeyColors, Palette } from '@/theme/colors';
import { verticalGradient } from '@/theme/gradient';
import { motion, radius, space, TARGET } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { INSTANT_PRESS } from './tappable';
import { Text } from './text';

export type KeyTone = keyof Palette['keys'];

const LIP = 4;
const SINKING = { transitionProperty: 'transform', transitionDuration: motion.keyMs } as const;

export interface KeyProps {
  /** The accessible name. */
  name: string;
  onPress: () => void;
  tone?: KeyTone;
  /** `left` and `right` are the two halves of a rocker. */
  shape?: 'key' | 'round' | 'left' | 'right';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A raised key that sinks onto its lip on touch-down. A disabled one stays down. */
export function Key({
  name,
  onPress,
  tone = 'plain',
  shape = 'key',
  disabled = false,
  style,
  children,
}: KeyProps): ReactElement {
  const styles = useStyles();
  const faces = useFaces();
  const lips = useLips();
  const still = useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={name}
      disabled={disabled}
      onPress={onPress}
      {...INSTANT_PRESS}
      style={[styles.frame, style]}>
      {({ pressed }) => (
        <>
          {!disabled && <View style={[styles.lip, styles[shape], lips[tone]]} />}
          <Animated.View
            style={[
              styles.face,
              styles[shape],
              disabled ? styles.flat : faces[tone],
              !still && SINKING,
              { transform: [{ translateY: disabled || (pressed && !still) ? LIP : 0 }] },
              pressed && still && styles.shaded,
            ]}>
            {children}
          </Animated.View>
        </>
      )}
    </Pressable>
  );
}

export function keyInk(tone: KeyTone): 'text' | 'onSelected' {
  return tone === 'plain' ? 'text' : 'onSelected';
}

type NamedKeyProps = Omit<KeyProps, 'children' | 'shape'>;

export function IconKey({ icon, ...key }: NamedKeyProps & { icon: IconName }): ReactElement {
  return (
    <Key {...key} shape="round">
      <Icon name={icon} ink={keyInk(key.tone ?? 'plain')} />
    </Key>
  );
}

/** A key that says its name, and grows with it. */
export function WordKey({ icon, ...key }: NamedKeyProps & { icon?: IconName }): ReactElement {
  const styles = useStyles();
  const ink = keyInk(key.tone ?? 'plain');
  return (
    <Key {...key}>
      <View style={styles.words}>
        {icon && <Icon name={icon} ink={ink} />}
        <Text kind="label" ink={ink} style={styles.centred}>
          {key.name}
        </Text>
      </View>
    </Key>
  );
}

function perTone(palette: Palette, style: (colors: KeyColors) => ViewStyle): Record<KeyTone, ViewStyle> {
  const entries = Object.entries(palette.keys).map(([tone, colors]) => [tone, style(colors)]);
  return Object.fromEntries(entries) as Record<KeyTone, ViewStyle>;
}

const useLips = themed((palette) => perTone(palette, ({ lip }) => ({ backgroundColor: lip })));

const useFaces = themed((palette) =>
  perTone(palette, ({ top, bottom }) => ({
    ...verticalGradient(top, bottom),
    boxShadow: `inset 0 1px 0 ${palette.keyShine}`,
  })),
);

const useStyles = themed((palette) => ({
  frame: { minWidth: TARGET, minHeight: TARGET + LIP, paddingBottom: LIP },
  lip: { position: 'absolute', top: LIP, right: 0, bottom: 0, left: 0 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  flat: { boxShadow: `inset 0 0 0 1px ${palette.track}` },
  shaded: { boxShadow: `inset 0 0 0 ${TARGET}px ${palette.recess}` },
  key: { borderRadius: radius.key },
  round: { borderRadius: radius.pill },
  left: { borderTopLeftRadius: radius.key, borderBottomLeftRadius: radius.key },
  right: { borderTopRightRadius: radius.key, borderBottomRightRadius: radius.key },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  centred: { textAlign: 'center' },
}));
