import { expect, type Page } from '@playwright/test';

// The browser's SQLite starts each of its files with a header that holds the file's path.
const HEADER_BYTES = 4096;

export const DATABASE = 'take-log.db';
export const JOURNAL = 'take-log.db-journal';

/** Goes to a page of the same site on which the app does not run. */
export async function leaveApp(page: Page, site = page.url()): Promise<void> {
  await page.goto(new URL('/metadata.json', site).href);
}

/** SQLite deletes a journal once it has rolled it back, so there may be no such file. */
function fileNamed(page: Page, name: string) {
  return page.evaluateHandle(async (path) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const entry of folder.values()) {
      const handle = entry as FileSystemFileHandle;
      if ((await (await handle.getFile()).slice(0, path.length).text()) === path) return handle;
    }
    return undefined;
  }, `/${name}\0`);
}

/** The app must not be writing. A file that is not there reads as empty. */
export async function readFileOf(page: Page, name: string): Promise<Buffer> {
  const file = await fileNamed(page, name);
  const dataUrl = await file.evaluate(async (handle) => {
    if (!handle) return '';
    const reader = new FileReader();
    reader.readAsDataURL(await handle.getFile());
    await new Promise((resolve) => reader.addEventListener('loadend', resolve));
    return reader.result as string;
  });
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64').subarray(HEADER_BYTES);
}

async function writeFileOf(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  const file = await fileNamed(page, name);
  await file.evaluate(
    async (handle, { base64, position }) => {
      if (!handle && !base64) return;
      if (!handle) throw new Error('The app has not made its database yet.');
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.truncate(position);
      await stream.write({
        type: 'write',
        position,
        data: await (await fetch(`data:;base64,${base64}`)).blob(),
      });
      await stream.close();
    },
    { base64: Buffer.from(bytes).toString('base64'), position: HEADER_BYTES },
  );
}

/** Leaves the app, which must have opened once, and replaces its database. */
export async function plantDatabase(page: Page, bytes: Uint8Array): Promise<void> {
  await leaveApp(page);
  // The app's worker lets go of the files a moment after its page has gone.
  await expect(async () => {
    await writeFileOf(page, JOURNAL, new Uint8Array());
    await writeFileOf(page, DATABASE, bytes);
  }).toPass({ timeout: 30_000 });
}
