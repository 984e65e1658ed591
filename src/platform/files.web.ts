import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange, IncomingFile } from './file-exchange';

const DOWNLOAD_GRACE_MS = 60_000;

function incoming(file: File, name?: string): IncomingFile {
  return { name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()), release() {} };
}

export const files: FileExchange = {
  async share({ name, mediaType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  },

  async pick() {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
    return file && incoming(file, file.name);
  },

  onHandOver(listener) {
    const onDrag = (event: DragEvent): void => {
      // Text dragged into a field is left to the browser.
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      const [file] = event.dataTransfer.files;
      if (event.type === 'drop' && file) listener(incoming(file));
    };
    const listening = new AbortController();
    window.addEventListener('dragover', onDrag, { signal: listening.signal });
    window.addEventListener('drop', onDrag, { signal: listening.signal });
    return () => listening.abort();
  },
};
