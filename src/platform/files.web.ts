import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from './file-exchange';

const DOWNLOAD_GRACE_MS = 60_000;

export const files: FileExchange = {
  async share({ name, bytes, kind }) {
    const type = kind === 'report' ? 'text/plain;charset=utf-8' : 'application/octet-stream';
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  },

  async pick() {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
    return (
      file && { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
    );
  },
};
