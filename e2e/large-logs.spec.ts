import { plainDay, plainFile, plainTake, slateState, at } from '../testing/files';
import { launchStalled, stallDatabase } from './support/database-faults';
import { plantDatabase } from './support/database-files';
import { test } from './support/on-disk';
import { releasedDatabase, RELEASES } from './support/releases';
import { expect } from './support/test';
import { databaseIdle } from './support/transactions';

test.use({ actionTimeout: 60_000 });
test.describe.configure({ timeout: 180_000 });

test('the upgrade of 40,000 takes shows its progress', async ({ app, page }) => {
  const { file } = await releasedDatabase(RELEASES.at(-1), 40_000);
  await app.button('Menu').waitFor();
  await plantDatabase(page, file);
  const resume = await launchStalled(page);
  // Nothing shows until the fonts are in.
  await page.waitForFunction(() => document.fonts.size > 0 && document.fonts.status === 'loaded');
  await page.evaluate(() => {
    window.percents = [];
    new MutationObserver(() => {
      const [, shown] = /Updating the log\D*(\d+)% done/.exec(document.body.textContent) ?? [];
      if (shown && Number(shown) !== window.percents.at(-1)) window.percents.push(Number(shown));
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await resume();
  await app.shown('project-row').first().waitFor();
  await expect(app.shown('project-row').first()).toContainText('403 days');

  const percents = await page.evaluate(() => window.percents);
  expect(percents).toEqual(percents.toSorted((a, b) => a - b));
  const steps = [...percents, 100].map((percent, index) => percent - (percents[index - 1] ?? 0));
  expect(Math.max(...steps)).toBeLessThanOrEqual(10);
});

test('among 20,000 takes with one label, a new take reaches the disk, and is marked if it waits', async ({
  app,
  page,
}) => {
  const days = Array.from({ length: 10 }, (_, day) => {
    const takes = Array.from({ length: 2000 }, (_, take) =>
      plainTake(`${day}-${take}`, '1', take + 1, 'bad', 'C001', { camera: 'A' }),
    );
    const slate = slateState('2', '', 1, 'C', 1, at('20:00'));
    return plainDay(`day-${day}`, day + 1, takes, slate);
  });
  await app.import({ name: 'One label.takelog', text: JSON.stringify(plainFile(days)) });
  // After a restart, the first take is logged while the other days are still being read.
  await app.goHome();
  await app.tap('Harbour Lights', 'Day 10', 'Good');
  const first = app.row('2 T1 GOOD C001, same file');
  await expect(first).toBeVisible();
  await databaseIdle(page);
  await page.reload();
  await expect(first).toBeVisible();

  await databaseIdle(page);
  const resume = await stallDatabase(page);
  await app.log('Circle');
  await expect(app.rows.filter({ hasText: 'Not saved' })).toHaveText([/2 T2/]);
  await resume();
  await expect(app.text('Not saved')).toHaveCount(0);
  await page.reload();
  await expect(app.row('2 T2 CIRCLE C002')).toBeVisible();
});
