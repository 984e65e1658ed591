import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { liftPress } from '@/platform/lift-press';
import type { KeyColors, Palette } from '@/theme/colors';
import { verticalGradient } from '@/theme/gradient';
import { motion, radius, space, TARGET } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { INSTANT_PRESS } from './tappable';
import { Text } from './text';

export type KeyTone = keyof Palette['keys'];

const LIP = 4;
const NO_PANNING = { touchAction: 'none' } as ViewStyle;

const SINKING = { transitionProperty: 'transform', transitionDuration: `${motion.keyMs}ms` } as const;
// A key rises at once, as the frame after a press belongs to what the press did.
const RISING = { ...SINKING, transitionDuration: '0ms' } as const;
// A browser runs the transition by itself.
const Face = Platform.OS === 'web' ? (View as unknown as typeof Animated.View) : Animated.View;

export interface KeyProps {
  /** The accessible name. */
  name: string;
  onPress: () => void;
  tone?: KeyTone;
  /** `left` and `right` are the two halves of a rocker. */
  shape?: 'key' | 'round' | 'left' | 'right';
  disabled?: boolean;
  /** The key never scrolls, so any touch that ends on it is a press. */
  fixed?: boolean;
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
  fixed = false,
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
      {...(fixed ? liftPress(onPress) : { onPress })}
      {...INSTANT_PRESS}
      style={[styles.frame, fixed && NO_PANNING, style]}>
      {({ pressed }) => (
        <>
          {!disabled && <View style={[styles.lip, styles[shape], lips[tone]]} />}
          <Face
            style={[
              styles.face,
              styles[shape],
              disabled ? styles.flat : faces[tone],
              pressed && !still ? SINKING : RISING,
              { transform: [{ translateY: disabled || (pressed && !still) ? LIP : 0 }] },
              pressed && still && styles.shaded,
            ]}>
            {children}
          </Face>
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
        <Text kind="label" ink={ink} centred>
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
}));
