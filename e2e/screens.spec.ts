import { shootFile } from '../testing/shoots';
import { App } from './support/app';
import { stallDatabase } from './support/database-faults';
import { expect, test } from './support/test';

test('a browser offers the viewer and both stores, and says when it is offline', async ({
  app,
  page,
  context,
}) => {
  await app.tap('Menu', 'Settings');
  await page.evaluate(() => {
    window.opened = [];
    window.open = (url) => (window.opened.push(url), {});
  });
  await app.tap('Open Take Log Viewer', 'Get Take Log Viewer, From the App Store');
  await context.setOffline(true);
  await app.tap('Get Take Log Viewer, From Google Play');
  await expect(app.toast).toContainText('No connection');
  expect(await page.evaluate(() => window.opened)).toEqual([
    'takelog-viewer://',
    'https://apps.apple.com/us/search?term=Take%20Log%20Viewer',
  ]);
});

test('the theme follows the system live until one is chosen', async ({ app, page }) => {
  await app.tap('Menu', 'Settings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(21, 21, 20)');
  await app.option('Light').click();
  await app.restart();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(247, 246, 242)');
});

test('projects reorder by handle and by button', async ({ app, page }) => {
  for (const name of ['P1', 'P2']) await app.createProject(name);
  await app.tap('Menu', 'Edit Projects');
  // The list can be dragged once it has measured its cards and placed them itself.
  await page.locator('[style*=absolute] [data-testid=drag-handle]').first().waitFor();
  await app.settle();
  await app.shown('drag-handle').first().hover();
  await page.mouse.down();
  await app.settle();
  await page.mouse.move(350, 300, { steps: 20 });
  await app.settle();
  await page.mouse.up();
  await app.tap('Move up, P1', 'Move down, P1');
  await app.goHome();
  await expect(app.shown('project-row')).toHaveText([/P2/, /P1/]);
});

test('a day is deleted after a question that counts its takes, and its link offers a way back', async ({
  app,
  page,
}) => {
  await app.startShoot();
  const link = page.url();
  await app.tap('Good', 'Back', 'Edit Day 1', 'Delete');
  await expect(app.text('its 1 take')).toBeVisible();
  await app.confirm('Delete');
  await app.settle();
  await page.goto(link);
  await app.tap('Back to Projects');
  await expect(app.shown('project-row')).toContainText('0 days');
});

test('a second tab waits for the first to close, then has all that it logged', async ({ app, context }) => {
  await app.startShoot();
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('open in another tab')).toBeVisible();
  await app.log('Good');
  await app.settle();
  await app.page.close();
  await second.tap('Continue', 'Bad');
  await second.restart();
  await second.expectRows(['1 T2 BAD C0002', '1 T1 GOOD C0001']);
});

test('the stored theme is there before the app has loaded', async ({ app, page }) => {
  await app.tap('Menu', 'Settings');
  await app.option('Dark').click();
  await page.route('**/*.js', (route) => route.abort());
  await app.restart();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(21, 21, 20)');
});

test('a day added to a long project comes into view', async ({ app }) => {
  await app.import(shootFile({ name: 'Feature', days: Array(40).fill(1), seed: 3 }));
  await app.tap('Feature');
  await app.addDay();
  await expect(app.button('Day 41')).toBeInViewport({ ratio: 0.9 });
});

test('a launch that takes long shows progress', async ({ page }) => {
  await page.route('**/*.ttf', () => {});
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByRole('progressbar', { name: 'Opening the log' })).toBeVisible();
});

test('reading, importing and exporting show progress until they end', async ({ app, page }) => {
  const showsProgress = async (name, start) => {
    const progress = page.getByRole('progressbar', { name });
    const resume = await stallDatabase(page);
    await start();
    await expect(progress).toBeVisible();
    await resume();
    await expect(progress).toBeHidden();
  };
  await app.button('Menu').waitFor();
  await showsProgress('Reading the file', () => app.pick(shootFile({ name: 'Feature', days: [5], seed: 3 })));
  await showsProgress('Importing', () => app.tap('Apply'));
  await app.tap('Done');
  await app.restart();
  await app.tap('Feature');
  await showsProgress('Preparing the file', () => app.tap('Export project file', 'Share'));
});
