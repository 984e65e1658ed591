import { test as base, expect } from '@playwright/test';

import { App } from './app';

/** Each test starts on a fresh install, and fails on an uncaught error or an outside request. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'request',
      (request) => /^https?:\/\/(?!localhost:)/.test(request.url()) && faults.push(request.url()),
    );
    await page.goto('/');
    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
