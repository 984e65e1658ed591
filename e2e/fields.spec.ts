import { App } from './support/app';
import { expect, test } from './support/test';
import { takeErrors } from './support/uncaught';

const LONG_NAME = 'WWWWWWWWW '.repeat(8).trim();

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a long name wraps in its field, and leaves a header and a question usable', async ({ app, page }) => {
    await app.tap('New project');
    await app.fill({ Name: LONG_NAME });
    const hidden = await app
      .field('Name')
      .evaluate((field) => [field.scrollWidth - field.clientWidth, field.scrollHeight - field.clientHeight]);
    expect(hidden).toEqual([0, 0]);
    await app.field('Name').press('Enter');
    await app.createProject(LONG_NAME.replaceAll('W', 'M'));

    await app.tap(LONG_NAME);
    expect((await page.getByRole('heading', { name: LONG_NAME }).boundingBox()).height).toBeLessThan(60);
    await app.tap('Back', 'Menu', 'Edit Projects', 'Merge');
    await app.option(`Source, ${LONG_NAME}`).click();
    await page.getByRole('radio', { name: /^Target, M/ }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Merge/ })
      .click();
    const buttons = page.getByRole('alertdialog').getByRole('button');
    await expect(buttons).toHaveCount(2);
    for (const button of await buttons.all()) await expect(button).toBeInViewport({ ratio: 1 });
  });
});

test('Escape leaves by the same question, and Discard puts back what was saved on the way', async ({
  app,
  page,
}) => {
  await app.tap('Menu', 'Settings');
  await app.fill({ Name: 'Ana', Camera: 'B'.repeat(21) });
  await page.keyboard.press('Escape');
  await expect(app.text('Camera can’t be saved')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await page.keyboard.press('Escape');
  await app.confirm('Discard');
  await app.tap('Menu', 'Settings');
  await expect(app.field('Name')).toHaveValue('');
});

test('an uncaught error is caught from a browser that a test opens itself', async ({ browser }) => {
  const { page } = new App(await browser.newPage());
  const thrown = page.context().waitForEvent('weberror');
  await page.setContent('<script>throw new Error("Stray fault")</script>');
  await thrown;
  await page.close();
  expect(takeErrors()).toEqual([expect.stringContaining('Stray fault')]);
});
