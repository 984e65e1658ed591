import { chromium, type BrowserContext } from '@playwright/test';

import { browserOptions } from '../../scripts/browser';
import { App } from './app';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

// The browser's SQLite starts each of its files with a header that holds the file's path.
const HEADER_BYTES = 4096;

/** A browser profile on disk, as one device: its log outlives the browser. */
export class Profile {
  private constructor(
    readonly context: BrowserContext,
    readonly url: string,
  ) {}

  static async launch(folder: string, url: string): Promise<Profile> {
    return new Profile(
      await chromium.launchPersistentContext(folder, { ...browserOptions(), ...PHONE }),
      url,
    );
  }

  async openApp(): Promise<App> {
    const app = new App(await this.context.newPage());
    await app.page.goto(this.url);
    return app;
  }

  /** The database and any journal, by name. The app must be closed. */
  async databaseFiles(): Promise<Map<string, Buffer>> {
    const page = await this.context.newPage();
    await page.goto(`${this.url}/metadata.json`);
    const stored = await page.evaluate(() =>
      navigator.locks.request('take-log-database', async () => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        const contents: string[] = [];
        for await (const handle of folder.values()) {
          const reader = new FileReader();
          reader.readAsDataURL(await (handle as FileSystemFileHandle).getFile());
          await new Promise((resolve) => reader.addEventListener('load', resolve));
          contents.push(reader.result as string);
        }
        return contents;
      }),
    );
    await page.close();
    const files = stored.map((dataUrl) => Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64'));
    return new Map(
      files.map((file) => [file.toString('utf8', 1, file.indexOf(0)), file.subarray(HEADER_BYTES)]),
    );
  }

  /** Returns a function that ends every process of this browser at once, with no chance to tidy up. */
  async killSwitch(): Promise<() => void> {
    const session = await this.context.browser()!.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    return () => {
      for (const { id } of processInfo) {
        try {
          process.kill(id, 'SIGKILL');
        } catch (error) {
          // A spare process may have ended by itself.
          if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
        }
      }
    };
  }
}
