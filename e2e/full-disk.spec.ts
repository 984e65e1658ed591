import { shootFile } from '../testing/shoots';
import { launchStalled } from './support/database-faults';
import { plantDatabase } from './support/database-files';
import { countWrites, fillDisk, freeDisk } from './support/disk';
import { test } from './support/on-disk';
import { expectUpgraded, releasedDatabase, RELEASES, withoutClock } from './support/releases';
import { storedOn } from './support/stored';
import { expect } from './support/test';
import { databaseIdle } from './support/transactions';

test.describe.configure({ timeout: 180_000 });

const saveFailure = (app) => app.toast.filter({ hasText: 'Couldn’t save' });

async function retry(app) {
  await freeDisk(app.page);
  await app.tap('Retry');
  await expect(saveFailure(app)).toBeHidden();
  await expect(app.text('Not saved')).toHaveCount(0);
}

async function restart(app) {
  await databaseIdle(app.page);
  await app.page.reload();
}

/** The change fails and stays on screen, and after Retry it outlives a restart. */
async function survives(app, change, shown) {
  await databaseIdle(app.page);
  await fillDisk(app.page);
  await change();
  await expect(saveFailure(app)).toBeVisible();
  await shown();
  await retry(app);
  await restart(app);
  await shown();
}

/** For a change that is written before it shows: the disk fills part way, and there is one error and no change. */
async function refused(app, change, error) {
  const before = await storedOn(app.page);
  await fillDisk(app.page, 5);
  await change();
  await expect(app.toast).toHaveText([error]);
  await expect(app.text('Not saved')).toHaveCount(0);
  expect(await storedOn(app.page)).toEqual(before);
  await freeDisk(app.page);
}

const NOTHING_CHANGED = /Couldn’t save\. Nothing has changed\./;

test('the disk fills at each of a two-camera take’s writes in turn, and Retry loses nothing', async ({
  app,
  page,
}) => {
  await app.startShoot('Night Swim', 'A001C000');
  await app.addCamera('B001C000');
  let takes = 0;
  let failed;
  do {
    await databaseIdle(page);
    await fillDisk(page, takes++);
    await app.log('Good');
    await app.expectSlate({ take: `T${takes + 1}` });
    await databaseIdle(page);
    failed = await saveFailure(app).isVisible();
    if (failed) {
      await expect(app.rows.filter({ hasText: 'Not saved' })).toContainText(`1 T${takes}`);
      await retry(app);
    }
  } while (failed);

  expect(takes).toBeGreaterThan(10);
  await restart(app);
  await app.expectSlate({ take: `T${takes + 1}` });
  const clips = (await storedOn(page)).takes.toSorted(
    (a, b) => a.place - b.place || a.camera.localeCompare(b.camera),
  );
  expect(clips.map(({ takeNumber, rating, fileLabel }) => `T${takeNumber} ${rating} ${fileLabel}`)).toEqual(
    Array.from({ length: takes }, (_, at) =>
      ['A', 'B'].map((camera) => `T${at + 1} good ${camera}001C${String(at + 1).padStart(3, '0')}`),
    ).flat(),
  );
});

test('every change on the slate survives a full disk', async ({ app }) => {
  await app.startShoot('Night Swim', 'A001C000');
  await app.log('Good', 'Bad');
  const slate = (values) => () => app.expectSlate(values);
  const row = (text) => () => expect(app.rows.filter({ hasText: text })).toHaveCount(1);
  const rows = (count) => () => expect(app.rows).toHaveCount(count);

  await survives(app, () => app.edit('scene', { Scene: '14A' }), slate({ scene: '14A' }));
  await survives(app, () => app.tap('Next shot'), slate({ scene: '14B' }));
  await survives(app, () => app.tap('Note', 'Boom', 'Done'), row('Boom'));
  await survives(
    app,
    () => app.tap('Rating of 1 T2').then(() => app.option('Circle').click()),
    row('CIRCLE'),
  );
  await survives(
    app,
    async () => {
      await app.openTake(app.rows.filter({ hasText: 'GOOD' }));
      await app.fill({ 'File label': 'A001C002' });
      await app.tap('Shift 1 later take and the counter by +1');
    },
    row('A001C003'),
  );
  await survives(app, () => app.tap('Skip file'), slate({ file: 'A001C005' }));
  await survives(app, () => app.tap('Next file', 'New card'), slate({ file: 'A002C001' }));
  await survives(app, () => app.swipe(app.row('1 T1 GOOD A001C002')), rows(1));
  await survives(app, () => app.tap('Day menu', 'Removed', 'Restore'), rows(2));
});

test('cameras, Undo and Check card’s Apply survive a full disk', async ({ app }) => {
  await app.startShoot('Night Swim', 'A001C000');
  const day =
    (files, ...rows) =>
    async () => {
      await expect(app.shown('slate-file')).toHaveText(files);
      await expect(app.rows).toHaveCount(rows.length);
      for (const row of rows) await expect(app.row(row)).toBeVisible();
    };
  const first = '1 T1 GOOD A001C001 B001C001';
  await survives(app, () => app.addCamera(), day(['A001C001', 'B001C001']));
  await survives(app, () => app.log('Good'), day(['A001C002', 'B001C002'], first));

  await app.log('Bad');
  await survives(app, () => app.undo(), day(['A001C002', 'B001C002'], first));
  // The take and its undo both wait, and must be written in order.
  await survives(app, () => app.log('Bad').then(() => app.undo()), day(['A001C002', 'B001C002'], first));

  await app.tap('Day menu', 'Check card');
  await app.fill({ 'Files on the card': 'A001C001.mov\nA001C002.mov' });
  await app.tap('Find the stray roll');
  await app.page.getByRole('checkbox', { name: 'A001C001' }).click();
  await app.tap('Done');
  await survives(app, () => app.tap('Apply'), day(['A001C003', 'B001C002'], '1 T1 GOOD A001C002 B001C001'));
});

const listed = (app, testId, texts) => async () => {
  await app.page.getByRole('main').waitFor();
  await expect(app.shown(testId)).toHaveText(texts);
};

test('every change to projects, days and settings survives a full disk', async ({ app }) => {
  await app.createProject('P1');
  await survives(app, () => app.createProject('P2'), listed(app, 'project-row', [/P1/, /P2/]));
  await app.tap('P1');
  await survives(app, () => app.addDay(), listed(app, 'day-row', [/Day 1/]));
  const change = (opener, values) => async () => {
    await app.tap(opener);
    await app.fill(values);
    await app.tap('Done');
  };
  await survives(
    app,
    change('Edit Day 1', { 'Day number': '4', Unit: 'Splinter' }),
    listed(app, 'day-row', [/Day 4.*Splinter/]),
  );

  await app.tap('Back', 'Menu', 'Edit Projects');
  await survives(app, change('Rename, P1', { Name: 'P3' }), listed(app, 'project-row', [/P3/, /P2/]));
  await survives(app, () => app.tap('Move up, P2'), listed(app, 'project-row', [/P2/, /P3/]));

  await app.tap('Back', 'Menu', 'Settings');
  await survives(
    app,
    () => app.option('Dark').click(),
    () => expect(app.option('Dark')).toBeChecked(),
  );
  await survives(
    app,
    () => app.fill({ Position: 'Script' }),
    () => expect(app.field('Position')).toHaveValue('Script'),
  );
});

test('a merge, a deletion or its Undo changes nothing on a full disk, and works once there is room', async ({
  app,
}) => {
  const confirmed =
    (action, key = action) =>
    () =>
      app.tap(key).then(() => app.confirm(action));
  await app.createProject('P1');
  await app.startShoot('P2');
  await app.tap('Good', 'Back', 'Back', 'Menu', 'Edit Projects', 'Merge');
  await app.option('Source, P2').click();
  await app.option('Target, P1').click();
  await refused(app, confirmed('Merge'), NOTHING_CHANGED);
  await expect(app.option('Source, P2, 1 day')).toBeChecked();
  await confirmed('Merge')();
  const merged = listed(app, 'project-row', [/P1.*1 day/]);
  await merged();

  await refused(app, confirmed('Delete', 'Delete, P1'), NOTHING_CHANGED);
  await merged();
  await confirmed('Delete', 'Delete, P1')();
  await expect(app.toast).toContainText('P1 deleted');
  await refused(app, () => app.tap('Undo'), /Couldn’t undo/);
  await listed(app, 'project-row', [])();
  await app.tap('Undo');
  await merged();
  await restart(app);
  await merged();
  expect((await storedOn(app.page)).takes).toHaveLength(1);

  await app.tap('Back', 'P1', 'Edit Day 1');
  await refused(app, confirmed('Delete'), NOTHING_CHANGED);
  await confirmed('Delete')();
  await expect(app.toast).toContainText('Day 1 deleted');
  await restart(app);
  await listed(app, 'day-row', [])();
  expect(await storedOn(app.page)).toMatchObject({ shoot_days: [], takes: [] });
});

test('Undo import leaves the import whole on a full disk, and works once there is room', async ({
  app,
  page,
}) => {
  await app.startShoot();
  await app.tap('Good', 'Back', 'Back');
  const before = await storedOn(page);
  await app.pick(shootFile({ name: 'Feature', days: [40, 40], cameras: 2, seed: 2 }));
  await app.tap('Apply');
  await app.shown('import-summary').waitFor();
  await refused(app, () => app.tap('Undo import'), /Couldn’t undo the import\. It still stands\./);
  await app.tap('Undo import');
  await expect(app.toast).toContainText('Import undone');
  await restart(app);
  await listed(app, 'project-row', [/Night Swim/])();
  expect(await storedOn(page)).toEqual(before);
});

for (const release of RELEASES) {
  test(`the upgrade from ${release} stops on a full disk, and Try again finishes it`, async ({
    app,
    page,
  }) => {
    const released = await releasedDatabase(release, 6000);
    const launch = async () => {
      await app.button('Menu').waitFor();
      await plantDatabase(page, released.file);
      return launchStalled(page);
    };
    const upgraded = async () => {
      await app.button('Menu').waitFor({ timeout: 60_000 });
      return storedOn(page);
    };
    let unbroken;
    const resume = await launch();
    const writes = await countWrites(page, async () => {
      await resume();
      unbroken = await upgraded();
    });
    expectUpgraded(unbroken, released.tables);

    // Before anything is written, with the database half rewritten, and while the days are counted.
    for (const share of [0, 0.7, 0.99]) {
      const resume = await launch();
      await fillDisk(page, Math.floor(writes * share));
      await resume();
      await app.text('The log won’t open').waitFor({ timeout: 60_000 });
      await app.tap('Try again');
      expect(withoutClock(await upgraded())).toEqual(withoutClock(unbroken));
    }
  });
}

test('an import that overruns the browser’s real quota changes nothing, and can be applied again', async ({
  app,
  context,
  baseURL,
}) => {
  await app.startShoot();
  await app.tap('Good', 'Back', 'Back');
  const before = await storedOn(app.page);
  const devtools = await context.newCDPSession(app.page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 2 ** 21 });
  await app.pick(shootFile({ name: 'Feature', days: [3000, 3000], seed: 2 }));
  await app.tap('Apply');
  await expect(app.toast).toContainText('Nothing has changed');
  expect(await storedOn(app.page)).toEqual(before);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await app.tap('Apply');
  await expect(app.shown('import-summary')).toContainText('6003 items added');
  expect((await storedOn(app.page)).takes).toHaveLength(6001);
});
