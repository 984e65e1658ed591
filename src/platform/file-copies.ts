// The copies that importing and exporting leave on a phone's disk, and their deletion.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// The app that an export was sent to may read it well after the share sheet has closed.
const EXPORT_KEPT_MS = 60 * 60 * 1000;

// iOS copies a tapped file to Documents/Inbox, and a picked one to tmp/<app id>-Inbox.
const IN_INBOX = /[/-]Inbox\//;

/** Holds a folder for each export, named by the time that it was made. */
function exportsFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function tidy(remove: () => void): void {
  try {
    remove();
  } catch {
    // A copy left behind is no reason to fail an import or an export.
  }
}

/** Android gives the address of the user's own file, which must never be deleted. */
export function deleteIncomingCopy(uri: string): void {
  if (Platform.OS === 'ios' && IN_INBOX.test(uri)) tidy(() => new File(uri).delete());
}

export function deleteOldExports(): void {
  tidy(() => {
    const folder = exportsFolder();
    for (const made of folder.exists ? folder.list() : []) {
      if (Math.abs(Date.now() - Number(made.name)) >= EXPORT_KEPT_MS) made.delete();
    }
  });
}

/** Returns the file's address. */
export function writeExport(name: string, bytes: Uint8Array): string {
  const file = new File(exportsFolder(), String(Date.now()), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}
