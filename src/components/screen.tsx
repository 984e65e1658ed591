import { useIsFocused } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useBackKey } from '@/platform/back-key';
import { COLUMN, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Covered } from './covered';
import { IconKey } from './key';
import { useViewChange } from './stray-taps';
import { Text } from './text';
import { ToastClearance } from './toast-host';

interface ScreenProps {
  title: string;
  /** Left out on the first screen. Android's back button and Escape call it too. */
  onBack?: () => void;
  /** Keys at the top right. */
  keys?: ReactNode;
  /** The main action, under the thumb. */
  footer?: ReactNode;
  panel?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, onBack, keys, footer, panel, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const main = useRef<View>(null);
  useBackKey(main, useIsFocused() && !panel ? onBack : undefined);
  useViewChange(title);
  return (
    <Covered by={panel}>
      <SafeAreaView style={styles.ground}>
        <View ref={main} role="main" style={styles.column}>
          <View style={styles.bar}>
            {onBack && <IconKey name="Back" icon="chevron-left" onPress={onBack} />}
            <Text role="heading" kind={onBack ? 'heading' : 'title'} numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {keys}
          </View>
          <View style={styles.body}>{children}</View>
          {footer ? <Footer>{footer}</Footer> : null}
        </View>
      </SafeAreaView>
    </Covered>
  );
}

/** Stays at the bottom, and rises clear of a toast. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      {children}
      <ToastClearance />
    </View>
  );
}

const useStyles = themed((palette) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: palette.panel },
  column: { flex: 1, width: '100%', maxWidth: COLUMN },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  title: { flex: 1, paddingLeft: space.xs },
  body: { flex: 1 },
  footer: { paddingHorizontal: space.l, paddingVertical: space.m },
}));
