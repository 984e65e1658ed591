import { expect, test } from './support/test';

/** Records what the page opens, so that nothing reaches a store. */
function recordLinks(page) {
  return page.evaluate(() => {
    window.opened = [];
    window.open = (url) => (window.opened.push(url), {});
  });
}

test('with no viewer installed, the page stays, says so and offers the stores', async ({ app, page }) => {
  await app.tap('Menu', 'Settings', 'Open Take Log Viewer');
  await expect(app.toast).toContainText('Take Log Viewer didn’t open');
  await recordLinks(page);
  await app.tap('Google Play');
  expect(await page.evaluate(() => window.opened)).toEqual([
    'https://play.google.com/store/search?q=Take%20Log%20Viewer&c=apps',
  ]);
});

test('nothing is said when the viewer has the focus, or the page was suspended behind it', async ({
  app,
  page,
}) => {
  await app.tap('Menu', 'Settings');
  await recordLinks(page);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const toastsAfter = async (hasFocus, wait) => {
    await page.evaluate((answer) => void (document.hasFocus = () => answer), hasFocus);
    await app.button('Open Take Log Viewer').press('Enter');
    await page.clock.fastForward(wait);
    await app.settle();
    return app.toast.count();
  };
  expect(await toastsAfter(false, 2000)).toBe(0);
  expect(await toastsAfter(true, 30_000)).toBe(0);
  await toastsAfter(true, 2000);
  await expect(app.toast).toBeVisible();
});
