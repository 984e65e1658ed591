import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { liftPress } from '@/platform/lift-press';
import type { KeyColors, Palette } from '@/theme/colors';
import { verticalGradient } from '@/theme/gradient';
import { radius, space, TARGET } from '@/theme/metrics';
import { useReducedMotion } from '@/theme/reduced-motion';
import { themed } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { Sinking } from './motion';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export type KeyTone = keyof Palette['keys'];

const LIP = 4;
const NO_PANNING = { touchAction: 'none' } as ViewStyle;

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
  /** Makes it a toggle, which is orange while it is on. Its words then take `keyInk(tone, selected)`. */
  selected?: boolean;
  role?: 'button' | 'switch';
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function toggleState(role: KeyProps['role'], selected: boolean | undefined): TouchableProps {
  if (role === 'switch') return { 'aria-checked': selected };
  // A phone has no pressed state, and a browser allows no selected one on a button.
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected };
}

/** A raised key that sinks onto its lip on touch-down. A disabled one stays down. */
export function Key({
  name,
  onPress,
  tone = 'plain',
  shape = 'key',
  disabled = false,
  fixed = false,
  selected,
  role = 'button',
  testID,
  style,
  children,
}: KeyProps): ReactElement {
  const styles = useStyles();
  const faces = useFaces();
  const lips = useLips();
  const still = useReducedMotion();
  const shown = selected ? 'action' : tone;
  return (
    <Touchable
      role={role}
      aria-label={name}
      testID={testID}
      disabled={disabled}
      {...toggleState(role, selected)}
      {...(fixed ? liftPress(onPress) : { onPress })}
      style={[styles.frame, fixed && NO_PANNING, style]}>
      {({ pressed }) => (
        <>
          <View style={[styles.lip, styles[shape], disabled ? styles.outline : lips[shown]]} />
          <Sinking
            depth={disabled || (pressed && !still) ? LIP : 0}
            style={[styles.face, styles[shape], !disabled && faces[shown]]}>
            {pressed && still && <View style={[styles.shade, styles[shape]]} />}
            {children}
          </Sinking>
        </>
      )}
    </Touchable>
  );
}

export function keyInk(tone: KeyTone = 'plain', selected = false): 'text' | 'onSelected' {
  return tone === 'plain' && !selected ? 'text' : 'onSelected';
}

type NamedKeyProps = Omit<KeyProps, 'children' | 'shape'>;

export function IconKey({ icon, ...key }: NamedKeyProps & { icon: IconName }): ReactElement {
  return (
    <Key {...key} shape="round">
      <Icon name={icon} ink={keyInk(key.tone, key.selected)} />
    </Key>
  );
}

/** A key that says its name, and grows with it. */
export function WordKey({ icon, ...key }: NamedKeyProps & { icon?: IconName }): ReactElement {
  const styles = useStyles();
  const ink = key.disabled ? 'text' : keyInk(key.tone, key.selected);
  const mark = key.selected ? 'check-bold' : icon;
  return (
    <Key {...key}>
      <View style={styles.words}>
        {mark && <Icon name={mark} ink={ink} />}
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
    borderTopWidth: 1,
    borderColor: palette.keyShine,
  })),
);

const useStyles = themed((palette) => ({
  frame: { minWidth: TARGET, minHeight: TARGET + LIP, paddingBottom: LIP },
  lip: { position: 'absolute', top: LIP, right: 0, bottom: 0, left: 0 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 1, borderColor: palette.track },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: palette.recess },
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
