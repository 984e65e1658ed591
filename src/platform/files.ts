import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { isFileAddress } from './file-address';
import { deleteIncomingCopy, writeExport } from './file-copies';
import type { FileExchange, IncomingFile } from './file-exchange';

/** The file is touched only when asked about, so that a failure reaches the code that reads it. */
function incoming(uri: string, name?: string, size?: number): IncomingFile {
  return {
    name,
    get size() {
      return size || new File(uri).size;
    },
    read: () => new File(uri).bytes(),
    release: () => deleteIncomingCopy(uri),
  };
}

export const files: FileExchange = {
  async share({ name, mediaType, bytes }) {
    await shareAsync(writeExport(name, bytes), { mimeType: mediaType });
  },

  async pick() {
    // Android greys out custom types. Without the copy, a camera clip is refused unread.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false, base64: false });
    const asset = result.assets?.[0];
    return asset && incoming(asset.uri, asset.name, asset.size);
  },

  onHandOver(listener) {
    const receive = (url: string | null): void => {
      if (url === null || !isFileAddress(url)) return;
      // The address outlives the screens, and would be opened again when they next mount.
      clearInitialURL();
      listener(incoming(url));
    };
    // Not taken from the router, which on Android stops waiting for the launch address after 150 ms.
    receive(getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  },
};
