import { chromium, type BrowserContext } from '@playwright/test';

import { browserOptions } from '../../scripts/browser';
import { App } from './app';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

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
