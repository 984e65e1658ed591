import { doubleTap } from './support/double-tap';
import { expect, test } from './support/test';

// Each phone meets every control at two gaps.
const PHONES = [
  { width: 320, height: 568, gaps: [80, 300] },
  { width: 375, height: 667, gaps: [150, 400] },
  { width: 412, height: 915, gaps: [80, 400] },
];

for (const { gaps, ...viewport } of PHONES) {
  test.describe(`at ${viewport.width} by ${viewport.height}`, () => {
    test.use({ viewport, hasTouch: true });

    test('a double tap is one action, except on a key that was already there', async ({ app, page }) => {
      test.slow();
      const question = page.getByRole('alertdialog');
      const panel = page.getByRole('dialog');
      let downloads = 0;
      page.on('download', () => downloads++);
      await app.startShoot();
      await app.tap('Back');
      const file = await app.export('Export project file');

      for (const [round, gap] of gaps.entries()) {
        await doubleTap(app.shown('day-row'), { gap, across: 0.3 });
        await app.expectSlate({ scene: '1', take: `T${2 * round + 1}`, file: `C000${2 * round + 1}` });
        await expect(panel).toBeHidden();

        await doubleTap(app.button('Good'), { gap });
        const logged = { scene: '1', shot: '–', take: `T${2 * round + 3}`, file: `C000${2 * round + 3}` };
        await app.expectSlate(logged);

        await app.openTake(app.row(`1 T${2 * round + 2} GOOD C000${2 * round + 2}`));
        await app.tap('Delete');
        await doubleTap(question.getByRole('button', { name: 'Delete' }), { gap });
        await expect(panel).toBeHidden();
        await expect(app.rows).toHaveCount(round + 1);
        await app.expectSlate(logged);

        await app.tap('Back', 'Edit Day 1');
        await doubleTap(app.button('Delete'), { gap, across: 0.85 });
        await app.confirm('Cancel');
        await app.tap('Done', 'Export report');
        await doubleTap(app.button('Share'), { gap });
        await expect.poll(() => downloads).toBe(round + 2);
        await app.tap('Done');
      }

      await app.tap('Back');
      for (const [round, gap] of gaps.entries()) {
        await app.pick(file);
        await page
          .getByRole('radio', { name: /Keep as copy/ })
          .first()
          .click();
        await doubleTap(app.button('Apply'), { gap });
        await expect(app.shown('import-summary')).toBeVisible();
        await app.tap('Done');
        await expect(app.shown('project-row')).toHaveCount(round + 2);
      }
      expect(downloads).toBe(gaps.length + 1);
    });
  });
}

test('a double click is one action, and separate clicks and key presses all count', async ({ app, page }) => {
  await app.startShoot();
  await app.button('Back').dblclick({ delay: 20 });
  await app.settle();
  await expect(app.button('Add Day')).toBeVisible();

  await app.tap('Day 1');
  await app.button('Good').dblclick();
  await app.expectSlate({ take: 'T3' });
  await app.tap('Back', 'Back', 'Night Swim', 'Day 1', 'Back');
  await app.button('Back').focus();
  await page.keyboard.press('Enter');
  await expect(app.button('Menu')).toBeVisible();
});
