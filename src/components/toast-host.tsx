import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardStickyView } from '@/platform/keyboard';
import { useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { useIsLargeText, useIsWide } from '@/theme/layout';
import { radius, space, TARGET } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Icon } from './icon';
import { FlatButton } from './row';
import { noteViewChange } from './stray-taps';
import { Text } from './text';
import { dismissToast, isShowing, leaveToastBehind, useToasts, type Toast } from './toast';

const SAVE_FAILED: Toast = {
  message: 'Couldn’t save',
  detail: 'Free some storage, then retry.',
  isError: true,
  actions: [{ name: 'Retry', run: () => void logbook().flush() }],
};

function ToastCard({ toast, room }: { toast: Toast; room?: number }): ReactElement {
  const styles = useStyles();
  const { message, detail, isError, actions = [] } = toast;
  const stacked = useIsLargeText() || actions.length > 1 || actions.some(({ name }) => name.length > 8);
  // A browser reads the alert role by itself.
  useEffect(
    () =>
      AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].filter(Boolean).join('. ')),
    [toast],
  );
  return (
    <View testID="toast" style={[styles.card, !stacked && styles.sideBySide, { maxHeight: room }]}>
      {/* Where room is short the words scroll, and the actions stay in view. */}
      <ScrollView role="alert" style={styles.words} contentContainerStyle={styles.message}>
        {isError && <Icon name="alert-circle" ink="onToast" />}
        <View style={styles.grow}>
          <Text kind="tag" ink="onToast">
            {message}
          </Text>
          {detail ? (
            <Text kind="detail" ink="onToast">
              {detail}
            </Text>
          ) : null}
        </View>
      </ScrollView>
      <View style={styles.actions}>
        {actions.map(({ name, run }) => (
          <FlatButton
            key={name}
            name={name}
            ink="onToast"
            pressedStyle={styles.pressed}
            onPress={() => {
              noteViewChange();
              if (isShowing(toast)) dismissToast();
              run();
            }}
          />
        ))}
      </View>
    </View>
  );
}

/** The passing toast, and the one that stays for as long as a change is unsaved. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const toast = useToasts((state) => state.toast);
  const ceiling = useToasts((state) => state.ceiling);
  const saveFailed = useLogbook((state) => state.saveFailed);
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  // A toast's action belongs to the screen that showed it.
  const pathname = usePathname();
  useEffect(() => leaveToastBehind, [pathname]);

  const bottom = insets.bottom + space.s;
  const room = ceiling === undefined ? undefined : ceiling - bottom;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, wide && styles.rightHalf, { bottom, right: insets.right + space.s }]}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={[styles.scroller, { maxHeight: room }]}
        contentContainerStyle={styles.stack}
        onLayout={(event) => useToasts.setState({ height: event.nativeEvent.layout.height })}>
        {saveFailed && <ToastCard toast={SAVE_FAILED} room={room} />}
        {toast && <ToastCard toast={toast} room={room} />}
      </ScrollView>
    </KeyboardStickyView>
  );
}

/** Space at the end of a screen, so that nothing is stuck under a toast. */
export function ToastClearance(): ReactElement {
  return <View style={{ height: useToasts((state) => state.height) }} />;
}

const useStyles = themed((palette) => ({
  host: { position: 'absolute', left: space.s },
  rightHalf: { left: '50%', marginLeft: space.s },
  scroller: { borderRadius: radius.pill },
  stack: { gap: space.xs },
  card: { borderRadius: radius.pill, backgroundColor: palette.toast },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  message: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.l + space.xs,
    paddingRight: space.s,
    paddingVertical: space.s,
  },
  words: { maxHeight: '100%' },
  grow: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  pressed: { backgroundColor: palette.toastPressed },
}));
