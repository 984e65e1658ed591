import { Directory, type File } from 'expo-file-system';

import { LISTING_LIMITS, type FolderFile } from '@/domain/cards/card-listing';

// What iOS and Android reject with when the user closes the picker.
const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
const ANDROID_STORAGE = 'content://com.android.externalstorage.documents/';

/**
 * On Android an entry's `name` is the end of its document id. Cards and drives use the path as the id,
 * after the volume and a colon. Other providers' ids say nothing, so the names come from `info()`,
 * which is slower.
 */
function namesOf(folder: Directory, entries: readonly (Directory | File)[]): readonly string[] {
  if (folder.uri.startsWith(ANDROID_STORAGE)) return entries.map(({ name }) => name.replace(/^[^:]*:/, ''));
  return folder.uri.startsWith('content:') ? (folder.info().files ?? []) : entries.map(({ name }) => name);
}

async function collect(folder: Directory, path: string, found: FolderFile[]): Promise<void> {
  // Listing blocks the thread, so the screen gets a turn before each folder.
  await new Promise((resume) => setTimeout(resume));
  const entries = folder.list();
  const names = namesOf(folder, entries);
  for (const [index, entry] of entries.entries()) {
    const name = names[index] ?? entry.name;
    if (found.length > LISTING_LIMITS.lines) return;
    // A computer leaves hidden folders on a card, and some of them cannot be opened.
    if (name.startsWith('.') || name === 'System Volume Information') continue;
    if (entry instanceof Directory) await collect(entry, `${path}${name}/`, found);
    else found.push({ path: path + name, modifiedAt: entry.lastModified ?? undefined });
  }
}

/**
 * Lets the user choose a folder, and gives the names and times of the files under it. No file is
 * opened. It stops one file past the limit of a list. Undefined when the user cancels.
 */
export async function pickFolder(): Promise<FolderFile[] | undefined> {
  try {
    const found: FolderFile[] = [];
    await collect(await Directory.pickDirectoryAsync(), '', found);
    return found;
  } catch (error) {
    if (CANCELLED.includes((error as { code?: string }).code ?? '')) return undefined;
    throw error;
  }
}
