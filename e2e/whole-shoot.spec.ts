import { expect, test } from './support/test';

const REPORT = `Night Swim

Day 1 — Tuesday 4 March 2025

Sc 14 — T1 — BAD — A001C001
* Sc 14 — T2 — CIRCLE — A001C003 — Boom, fine after the turn
Sc 14 — T2 — GOOD — B001C001

Sc 14A — T1 — BAD — A002C002
Sc 14A — T2 — GOOD — A002C003

Day 1 totals: Good 2, Bad 2, Circle 1

Day 2 — Wednesday 5 March 2025

* Sc 14A — T3 — CIRCLE — A002C004
Sc 14A — T3 — GOOD — B001C002

Sc 15 — T1 — GOOD — B001C003

Day 2 totals: Good 2, Bad 0, Circle 1

Project totals: Good 4, Bad 2, Circle 2
`;

test('two days, two cameras and two devices end in one true report', async ({ app, colleague }, info) => {
  let stop = 0;
  const look = async ({ page }) =>
    page.screenshot({
      path: info.outputPath(`${String(++stop).padStart(2, '0')}.png`),
      animations: 'disabled',
    });

  await test.step('day 1: a stray roll that is seen, a second camera, and a new card', async () => {
    await app.startShoot('Night Swim', 'A001C000');
    await app.edit('scene', { Scene: '14' });
    await app.tap('Bad', 'Skip file', 'Good');
    await app.switchCamera('B');
    await app.tap('Same take, T2', 'Good');
    await app.switchCamera('A');
    await app.tap('Next shot', 'Next file', 'New card', 'Bad', 'Good');
    await look(app);
  });

  await test.step('a stray roll that is found two takes later', async () => {
    await app.openTake(app.row('14A T1 BAD A002C001'));
    await app.fill({ 'File label': 'A002C002' });
    await look(app);
    await app.tap('Shift 1 later take and the counter by +1');
    await look(app);
    await app.tap('Back');
  });

  await test.step('a colleague logs day 2, and circles a take of day 1', async () => {
    await colleague.pick(await app.export('Export project file'));
    await colleague.button('Apply').waitFor();
    await look(colleague);
    await colleague.tap('Apply', 'Done', 'Continue');
    await colleague.openTake(colleague.row('14 T2 GOOD A001C003'));
    await colleague.option('Circle').click();
    await colleague.tap('Done', 'Back', 'Night Swim');
    await colleague.addDay({ Date: '2025-03-05' });
    await colleague.openDay('Day 2');
    await colleague.button('Continue at T3').waitFor();
    await look(colleague);
    await colleague.tap('Continue at T3', 'Circle');
    await colleague.switchCamera('B');
    await colleague.tap('Same take, T3', 'Good', 'Back');
    await look(colleague);
  });

  await test.step('the file comes back to a device that has meanwhile noted the same take', async () => {
    await app.openDay('Day 1');
    await app.openTake(app.row('14 T2 GOOD A001C003'));
    await app.fill({ Notes: 'Boom, fine after the turn' });
    await app.tap('Done', 'Back', 'Back');
    await app.pick(await colleague.export('Export project file'));
    await expect(app.text('Merge would add 2 takes and change 1 take.')).toBeVisible();
    await look(app);
    await app.tap('Apply');
    await app.shown('import-summary').waitFor();
    await look(app);
    await app.tap('Done');
    await look(app);
    await app.tap('Continue', 'Scene', 'Next scene', 'Done', 'Good');
    await look(app);
    await app.tap('Back', 'Night Swim');
  });

  expect((await app.export('Export report')).text).toBe(REPORT);
  await look(app);
});
