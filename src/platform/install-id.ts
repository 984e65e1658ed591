import { File, Paths } from 'expo-file-system';

import { newId } from './ids';

/**
 * A backup copies the log's device id to another phone, but never the cache, so this tells the two apart.
 * A new id does no harm when the cache is cleared or the disk is full.
 */
export function installId(): string | undefined {
  try {
    const file = new File(Paths.cache, 'install-id');
    const stored = file.exists ? file.textSync() : '';
    if (stored) return stored;
    const id = newId();
    file.create({ overwrite: true });
    file.write(id);
    return id;
  } catch {
    return newId();
  }
}
