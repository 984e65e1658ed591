import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './file-exchange';

export const files: FileExchange = {
  async share({ name, bytes, kind }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(
      file.uri,
      kind === 'report'
        ? { mimeType: 'text/plain', UTI: 'public.plain-text' }
        : { mimeType: 'application/octet-stream', UTI: 'public.data' },
    );
  },

  async pick() {
    // Android greys out custom types. Without the copy, a camera clip is refused unread.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false, base64: false });
    const asset = result.assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, size: asset.size || file.size, read: () => file.bytes() };
  },
};
