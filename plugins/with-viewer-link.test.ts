import { introspect } from '@testing/native-config';

import { withViewerLink } from './with-viewer-link';

const queriedSchemes = (manifest) =>
  manifest.queries.flatMap(({ intent }) => intent).map(({ data }) => data[0].$['android:scheme']);

test('both systems are told the default viewer’s scheme, and Android asks for nothing unused', () => {
  const { infoPlist, manifest } = introspect();
  expect(infoPlist).toMatchObject({
    LSApplicationQueriesSchemes: ['takelog-viewer'],
    UIUserInterfaceStyle: 'Automatic',
  });
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(queriedSchemes(manifest)).toEqual(['https', 'takelog-viewer']);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  const granted = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(granted.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
});

test('an overridden viewer reaches the app, the Info.plist and the manifest', () => {
  const { viewer, infoPlist, manifest } = introspect({
    VIEWER_NAME: 'Dailies',
    VIEWER_SCHEME: 'dailies://',
    VIEWER_APP_STORE_URL: 'https://apple.example/dailies',
    VIEWER_PLAY_STORE_URL: 'https://play.example/dailies',
  });
  expect(viewer).toEqual({
    name: 'Dailies',
    scheme: 'dailies',
    appStoreUrl: 'https://apple.example/dailies',
    playStoreUrl: 'https://play.example/dailies',
  });
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['dailies']);
  expect(queriedSchemes(manifest)).toEqual(['https', 'dailies']);
});

test('a malformed value fails the build and is named', () => {
  expect(() => introspect({ VIEWER_SCHEME: 'not a scheme' })).toThrow('VIEWER_SCHEME');
});

test('running the plugin on its own output adds nothing', async () => {
  const { mods } = withViewerLink({ name: 'app', slug: 'app' }, 'viewer');
  const twice = async (mod, modResults) => (await mod(await mod({ modResults, modRequest: {} }))).modResults;
  expect(await twice(mods.ios.infoPlist, { LSApplicationQueriesSchemes: ['other'] })).toEqual({
    LSApplicationQueriesSchemes: ['other', 'viewer'],
  });
  expect(queriedSchemes((await twice(mods.android.manifest, { manifest: {} })).manifest)).toEqual(['viewer']);
});
