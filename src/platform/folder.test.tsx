import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { pickFolder } from './folder';

// Only listing is stood in for, so opening or copying a file would throw. `name` is the library's own.
jest.mock('expo-file-system', () => {
  const { PathUtilities } = jest.requireActual('../../node_modules/expo-file-system/src/pathUtilities');
  class Entry {
    constructor(fields) {
      Object.assign(this, fields);
    }
    get name() {
      return PathUtilities.basename(this.uri);
    }
  }
  class Folder extends Entry {
    static pickDirectoryAsync = jest.fn();
  }
  return { File: Entry, Directory: Folder };
});

const CARD_URI = {
  ios: (path) => `file:///private/var/mobile/Library/LiveFiles/CARD/${encodeURI(path)}`,
  android: (path) =>
    `content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A/document/${encodeURIComponent(`1A2B-3C4D:${path}`)}`,
}[Platform.OS];

function folderOf(tree, uriOf, path = '') {
  const { File } = jest.requireMock('expo-file-system');
  return new Directory({
    uri: `${uriOf(path)}/`,
    info: () => ({ files: Object.keys(tree) }),
    list() {
      if (tree instanceof Error) throw tree;
      return Object.entries(tree).map(([name, inside]) => {
        const within = path ? `${path}/${name}` : name;
        return typeof inside === 'number'
          ? new File({ uri: uriOf(within), lastModified: inside })
          : folderOf(inside, uriOf, within);
      });
    },
  });
}

function choose(tree, uriOf = CARD_URI) {
  Directory.pickDirectoryAsync.mockResolvedValue(folderOf(tree, uriOf));
  return pickFolder();
}

const CARD = {
  'My Film 001.mov': 1000,
  '.Trashes': new Error('No permission'),
  PRIVATE: { CLIP: { 'C0001.MP4': 2000 } },
};
const FILES = [
  { path: 'My Film 001.mov', modifiedAt: 1000 },
  { path: 'PRIVATE/CLIP/C0001.MP4', modifiedAt: 2000 },
];

test('lists the names and times under the chosen folder', async () => {
  expect(await choose(CARD)).toEqual(FILES);
});

test('finds the names where a provider’s addresses hide them', async () => {
  expect(await choose(CARD, (path) => `content://drive/tree/1/document/msf%3A${path.length}`)).toEqual(FILES);
});

test('stops one file past the limit', async () => {
  const frames = Object.fromEntries(Array.from({ length: 20_005 }, (_, index) => [`${index}.ari`, 1]));
  expect(await choose({ A: frames, B: new Error('Never reached') })).toHaveLength(20_001);
});

test('cancelling gives nothing', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
  expect(await pickFolder()).toBeUndefined();
});

test('a folder that cannot be listed fails, since part of a card would read as missing clips', async () => {
  await expect(choose({ 'C0001.MP4': 1, CLIP: new Error('Card removed') })).rejects.toThrow('Card removed');
});
