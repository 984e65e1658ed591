import { introspect } from '@testing/native-config';

const { infoPlist, manifest } = introspect();

test('iOS adopts the scene life cycle, in one window', () => {
  expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
});

test('iOS opens a .takelog file with the app, as a copy', () => {
  expect(infoPlist).toMatchObject({
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: 'app.takelog.project',
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: { 'public.filename-extension': ['takelog'] },
      },
    ],
    CFBundleDocumentTypes: [{ LSHandlerRank: 'Owner', LSItemContentTypes: ['app.takelog.project'] }],
    LSSupportsOpeningDocumentsInPlace: false,
  });
});

test('Android hands a file to the one running activity, by its type or its name', () => {
  const [activity] = manifest.application[0].activity;
  const names = (elements) => elements.map(({ $ }) => $['android:name']);
  const fileFilters = activity['intent-filter']
    .filter(({ data }) => data?.[0].$['android:scheme'] === 'content')
    .map(({ action, category, data }) => [...names(action), ...names(category), ...data.map(({ $ }) => $)]);
  const view = ['android.intent.action.VIEW', 'android.intent.category.DEFAULT'];
  expect(fileFilters).toEqual([
    [...view, { 'android:scheme': 'content', 'android:mimeType': 'application/octet-stream' }],
    [
      ...view,
      {
        'android:scheme': 'content',
        'android:mimeType': '*/*',
        'android:host': '*',
        'android:pathPattern': String.raw`.*\\.takelog`,
      },
    ],
  ]);
  expect(activity.$['android:launchMode']).toBe('singleTask');
});
