import { readViewer } from './viewer';

test('by default it points at each store’s search page for the viewer’s name', () => {
  expect(readViewer({})).toEqual({
    name: 'Take Log Viewer',
    scheme: 'takelog-viewer',
    appStoreUrl: 'https://apps.apple.com/us/search?term=Take%20Log%20Viewer',
    playStoreUrl: 'https://play.google.com/store/search?q=Take%20Log%20Viewer&c=apps',
  });
  expect(readViewer({ VIEWER_NAME: 'Cut & Run?' }).playStoreUrl).toContain('?q=Cut%20%26%20Run%3F&c=apps');
});

test.each([
  ['VIEWER_NAME', ' '],
  ['VIEWER_SCHEME', 'My Viewer'],
  ['VIEWER_SCHEME', 'viewer://open'],
  ['VIEWER_SCHEME', 'https://'],
  ['VIEWER_SCHEME', 'takelog'],
  ['VIEWER_APP_STORE_URL', 'http://store.example/viewer'],
  ['VIEWER_APP_STORE_URL', 'store.example'],
  ['VIEWER_PLAY_STORE_URL', 'https://name:secret@store.example/'],
  ['VIEWER_PLAY_STORE_URL', 'https://store.example/a b'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readViewer({ [name]: value })).toThrow(name);
});
