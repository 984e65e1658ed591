import { test as base, expect, type Page } from '@playwright/test';

import { App } from './app';
import { takeErrors, watchForErrors } from './uncaught';

async function install(page: Page, provide: (app: App) => Promise<void>): Promise<void> {
  const faults: string[] = [];
  page.on(
    'request',
    (request) => /^https?:\/\/(?!localhost:)/.test(request.url()) && faults.push(request.url()),
  );
  const app = new App(page);
  await page.goto('/');
  await provide(app);
  expect(faults).toEqual([]);
}

/**
 * Each device starts on a fresh install, and fails its test on an outside request.
 * An uncaught error fails any test, also in a browser that the test opens for an App of its own.
 */
export const test = base.extend<{ app: App; colleague: App; noUncaughtErrors: void }>({
  noUncaughtErrors: [
    async ({ playwright: _playwright }, provide) => {
      await provide();
      expect(takeErrors(), 'uncaught errors').toEqual([]);
    },
    { auto: true },
  ],
  context: async ({ context }, provide) => {
    watchForErrors(context);
    await provide(context);
  },
  app: ({ page }, provide) => install(page, provide),
  colleague: async ({ browser }, provide) => {
    const page = await browser.newPage({ colorScheme: 'dark' });
    await install(page, provide);
    await page.close();
  },
});

export { expect };
