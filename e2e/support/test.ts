import { test as base, expect, type Page } from '@playwright/test';

import { App } from './app';

async function install(page: Page, provide: (app: App) => Promise<void>): Promise<void> {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on(
    'request',
    (request) => /^https?:\/\/(?!localhost:)/.test(request.url()) && faults.push(request.url()),
  );
  await page.goto('/');
  await provide(new App(page));
  expect(faults).toEqual([]);
}

/** Each device starts on a fresh install, and fails its test on an uncaught error or an outside request. */
export const test = base.extend<{ app: App; colleague: App }>({
  app: ({ page }, provide) => install(page, provide),
  colleague: async ({ browser }, provide) => {
    const page = await browser.newPage({ colorScheme: 'dark' });
    await install(page, provide);
    await page.close();
  },
});

export { expect };
