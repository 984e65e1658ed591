import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DialogHost } from '@/components/dialog';
import { StrayTapGuard } from '@/components/stray-tap-guard';
import { ToastHost } from '@/components/toast-host';
import { Waiting } from '@/components/waiting';
import { deleteOldExports } from '@/platform/file-copies';
import { files } from '@/platform/files';
import { onForegroundChange } from '@/platform/foreground';
import { KeyboardProvider } from '@/platform/keyboard';
import { guardLeaving } from '@/platform/leave-guard';
import { swipeBackOptions } from '@/platform/swipe-back';
import { useLogbook } from '@/store/hooks';
import { logbook, useLaunch } from '@/store/launch';
import { flushTyping } from '@/store/typing';
import { ThemeProvider, usePalette } from '@/theme/theme';

import { reviewFile } from '../import/start-import';
import { CrashScreen } from '../trouble/crash-screen';
import { LaunchTrouble } from '../trouble/launch-trouble';
import { useFontsSettled } from './load-fonts';

function saveEverything(): void {
  flushTyping();
  void logbook().flush();
}

function Screens(): ReactElement {
  const backgroundColor = usePalette().panel;
  return (
    <DialogHost>
      <Stack
        unstable_screenErrorBoundary={CrashScreen}
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor },
          ...swipeBackOptions(route.name),
        })}
      />
      <ToastHost />
    </DialogHost>
  );
}

function OpenApp(): ReactElement {
  const theme = useLogbook(({ settings }) => settings.theme);
  useEffect(() => onForegroundChange(saveEverything), []);
  useEffect(() => onForegroundChange(deleteOldExports), []);
  useEffect(() => guardLeaving(() => logbook().state.unsaved.size > 0), []);
  useEffect(() => files.onHandOver((file) => void reviewFile(file)), []);
  return (
    <ThemeProvider choice={theme}>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardProvider preload={false}>
          <StrayTapGuard>
            <Screens />
          </StrayTapGuard>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

/** The splash stays until the fonts and the stored theme are in, so the wrong theme never shows. */
export function RootLayout(): ReactElement {
  const fontsSettled = useFontsSettled();
  const launch = useLaunch();
  const waiting = launch.status === 'opening' || !fontsSettled;
  useEffect(() => {
    if (!waiting) hideSplash();
  }, [waiting]);

  if (waiting) return <Waiting name="Opening the log" />;
  if (launch.status === 'ready') return <OpenApp />;
  return (
    <ThemeProvider>
      <LaunchTrouble launch={launch} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
