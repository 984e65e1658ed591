import { doubleTap } from './support/double-tap';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

const THREE = ['1 T3 GOOD A001C042, Boom', '1 T2 GOOD A001C041', '1 T1 GOOD A001C040'];

test.beforeEach(async ({ app }) => {
  await app.startShoot('Night Swim', 'A001C039_250304_R1JL.mov');
  await app.touch('Good', 'Good', 'Good', 'Note', 'Boom', 'Done');
});

test('the Undo key names a slip, and undoes that alone', async ({ app }) => {
  const slips = {
    'Next shot': () => app.touch('Next shot'),
    '+ File': () => app.touch('Skip file'),
    'New card': () => app.touch('Next file', 'New card'),
    'Rating T2': () => app.touch('Rating of 1 T2').then(() => app.touchOn(app.option('Bad'))),
  };
  for (const [name, slip] of Object.entries(slips)) {
    await slip();
    await expect(app.undoKey).toContainText(name);
    await app.touchOn(app.undoKey);
    await app.expectRows(THREE);
    await app.expectSlate({ scene: '1', take: 'T4', file: 'A001C043' });
  }
});

test('a take logged after a swipe is undone first', async ({ app }) => {
  await app.swipeByTouch(app.row('1 T1 GOOD A001C040'));
  await expect(app.toast).toContainText('1 T1 deleted');
  await app.touch('Bad');
  await expect(app.toast).toBeHidden();
  await app.touchOn(app.undoKey);
  await app.expectRows(THREE.slice(0, 2));
  await app.touchOn(app.undoKey);
  await app.expectRows(THREE);
});

test('an undone take waits under Removed through a restart, and Restore puts it back in place', async ({
  app,
}) => {
  await app.swipeByTouch(app.row('1 T2 GOOD A001C041'));
  await app.restart();
  await expect(app.undoKey).toContainText('1 T3');
  await app.touchOn(app.undoKey);
  await app.expectSlate({ take: 'T3', file: 'A001C042' });
  await app.restart();
  await app.touch('Day menu', 'Removed');
  await expect(app.shown('removed-row').filter({ hasText: '1 T3 GOOD' })).toContainText('Boom');
  await app.touch('Restore, 1 T3', 'Day menu', 'Removed', 'Restore');
  await app.expectRows(THREE);
  await app.expectSlate({ take: 'T4', file: 'A001C043' });
  await app.touch('Day menu');
  await expect(app.shown('totals')).toContainText('Good 3, Bad 0, Circle 0');
});

test('the offer to restore a take goes with the next action', async ({ app }) => {
  await app.touch('Good');
  await app.touchOn(app.undoKey);
  await app.touch('Restore');
  await expect(app.row('1 T4 GOOD A001C043')).toBeVisible();
  await app.touchOn(app.undoKey);
  await app.touch('Bad');
  await expect(app.toast).toBeHidden();
  await app.expectRows(['1 T4 BAD A001C043', ...THREE]);
});

test('on a day from last week the Undo key is off', async ({ app, page }) => {
  await page.clock.setFixedTime(Date.now() + 7 * 86_400_000);
  await app.restart();
  await expect(app.undoKey).toBeDisabled();
});

test('Discard puts back a take number, a scene and a day number that were saved half-typed', async ({
  app,
  page,
}) => {
  const discard = async (field, half, whole) => {
    await app.fill({ [field]: half });
    await page.waitForTimeout(400);
    await app.fill({ [field]: whole });
    await app.touch('Done');
    await expect(page.getByRole('alertdialog')).toContainText(field);
    await app.confirm('Discard');
  };
  await app.touch('Take');
  await discard('Take', '9', '9x');
  await app.touch('Scene');
  await discard('Scene', '22', '2'.repeat(21));
  await app.expectSlate({ scene: '1', take: 'T4' });
  await expect(app.undoKey).toContainText('Note T3');
  await app.touch('Back', 'Edit Day 1');
  await discard('Day number', '7', '7!');
  await expect(app.shown('day-row')).toContainText('Day 1');
});

test('a whole last file is kept however the panel is left, and anything else asks', async ({ app, page }) => {
  const ways = {
    A001C04: () => page.goBack(),
    A001: () => page.keyboard.press('Escape'),
    'MEDIAPRO.XML': () => app.touch('Done'),
  };
  for (const [typed, leave] of Object.entries(ways)) {
    await app.touch('Next file');
    await app.fill({ 'Last file on the card': typed });
    await leave();
    await expect(page.getByRole('alertdialog')).toContainText('Last file on the card');
    await app.confirm('Discard');
    await app.expectSlate({ file: 'A001C043' });
  }
  await app.touch('Next file');
  await app.fill({ 'Last file on the card': 'A001C050' });
  await page.goBack();
  await app.openDay('Day 1');
  await app.expectSlate({ file: 'A001C051' });
});

test('deleting the only take of a second camera leaves the list sound', async ({ app }) => {
  await app.addCamera();
  await app.touchOn(app.cameraSwitch('A'));
  await app.touch('Good');
  await app.swipeByTouch(app.row('1 T4 GOOD B001C001'));
  await app.expectRows(THREE);
});

test('the ratings for the lowest row open in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.button('Rating of 1 T1').evaluate((button) => button.click());
  await expect(app.option('Circle')).toBeInViewport({ ratio: 0.99 });
});

for (const [gap, viewport] of [
  [80, { width: 320, height: 568 }],
  [250, { width: 375, height: 667 }],
  [400, { width: 430, height: 932 }],
]) {
  test(`a double tap on a camera’s row or clip is one action, at ${viewport.width} wide and ${gap} ms`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.touch('Camera');
    await doubleTap(app.button('Add camera'), { gap });
    await doubleTap(app.button('Done'), { gap });
    await expect(app.shown('slate-file')).toHaveText(['A001C043', 'B001C001']);
    await app.touch('Good');
    await app.openTake(app.row('1 T4 GOOD A001C043 B001C001'));
    await doubleTap(app.button('Remove clip').first(), { gap });
    await app.touch('Done');
    await expect(app.row('1 T4 GOOD B001C001')).toBeVisible();
  });
}

test('a day keeps its b with a new date, and deleting it can be undone', async ({ app }) => {
  await app.touch('Back', 'Edit Day 1');
  await app.fill({ 'Day number': '1b', Date: '2025-03-06' });
  await app.touch('Done', 'Edit Day 1b', 'Delete');
  await app.confirm('Delete');
  await expect(app.toast).toContainText('Day 1b deleted');
  await app.touch('Undo', 'Day 1b');
  await app.expectRows(THREE);
});

test('merging two projects of one name tells them apart, names the suffix, and can be undone', async ({
  app,
  page,
}) => {
  await app.goHome();
  await app.createProject('Night Swim');
  await app.shown('project-row').filter({ hasText: '0 days' }).click();
  await app.addDay({ Date: '2025-03-04' });
  await app.addDay();
  await app.tap('Back', 'Menu', 'Edit Projects', 'Merge');
  await app.option('Source, Night Swim, 1 day').click();
  await app.option('Target, Night Swim, 2 days').click();
  await app.tap('Merge');
  await expect(page.getByRole('alertdialog')).toContainText(
    /Night Swim \(1 day, .* into Night Swim \(2 days, .*Day 1 becomes Day 1b/,
  );
  await app.confirm('Merge');
  await expect(app.shown('project-row')).toHaveText([/3 days/]);
  await app.tap('Undo');
  await expect(app.shown('project-row')).toHaveText([/1 day/, /2 days/]);

  await app.button('Delete').first().click();
  await app.confirm('Delete');
  await app.tap('Undo', 'Back', 'Continue');
  await app.expectRows(THREE);
});
