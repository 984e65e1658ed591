import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withProjectFiles } from './plugins/with-project-files';
import { withViewerLink } from './plugins/with-viewer-link';
import { APP_SCHEME, readViewer } from './src/domain/viewer';
import { light } from './src/theme/colors';

const APP_ID = 'app.takelog';

// The template and the libraries ask for these. The app uses only INTERNET and ACCESS_NETWORK_STATE.
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'ACCESS_WIFI_STATE',
];

export default function appConfig(): ExpoConfig {
  const viewer = readViewer(process.env);
  const config: ExpoConfig = {
    name: 'Take Log',
    slug: 'take-log',
    version,
    scheme: APP_SCHEME,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
      package: APP_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: light.readout },
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: [
      ['expo-router', { sitemap: false }],
      // The readout's black is the same in both themes, so the splash is never the wrong one.
      ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: light.readout }],
      // An app built with Xcode 27 stops at launch unless it adopts the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      'expo-sqlite',
      'expo-web-browser',
      '@react-native-community/datetimepicker',
    ],
    experiments: { reactCompiler: true },
    extra: { viewer },
  };
  return withViewerLink(withProjectFiles(config, `${APP_ID}.project`), viewer.scheme);
}
