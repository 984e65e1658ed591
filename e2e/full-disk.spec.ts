import { shootFile } from '../testing/shoots';
import { fillDisk, freeDisk } from './support/disk';
import { Profile } from './support/profile';
import { storedOn } from './support/stored';
import { expect, test } from './support/test';

const saveFailure = (app) => app.toast.filter({ hasText: 'Couldn’t save' });

async function retry(app) {
  await freeDisk(app.page);
  await app.tap('Retry');
  await expect(saveFailure(app)).toBeHidden();
  await expect(app.text('Not saved')).toHaveCount(0);
}

/** The change fails and stays on screen, and after Retry it outlives a restart. */
async function survives(app, change, shown) {
  await app.settle();
  await fillDisk(app.page);
  await change();
  await expect(saveFailure(app)).toBeVisible();
  await shown();
  await retry(app);
  await app.restart();
  await shown();
}

test('the disk fills at each of a take’s writes in turn, and Retry loses nothing', async ({ app, page }) => {
  await app.startShoot('Night Swim', 'C000');
  let takes = 0;
  let failed;
  do {
    await app.settle();
    await fillDisk(page, takes++);
    await app.log('Good');
    await app.settle();
    failed = await saveFailure(app).isVisible();
    if (failed) {
      await expect(app.rows.filter({ hasText: 'Not saved' })).toContainText(`1 T${takes}`);
      await retry(app);
    }
  } while (failed);

  expect(takes).toBeGreaterThan(10);
  await app.restart();
  await app.tap('Back');
  const { text } = await app.export('Export report');
  expect(text.match(/^Sc .*/gm)).toEqual(
    Array.from(
      { length: takes },
      (_, at) => `Sc 1 — T${at + 1} — GOOD — C${String(at + 1).padStart(3, '0')}`,
    ),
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
  await survives(app, () => app.switchCamera('B'), slate({ camera: 'B' }));
  await survives(app, () => app.tap('Undo last take'), rows(1));
  await survives(
    app,
    () => app.swipe(app.rows),
    () => expect(app.text('No takes yet')).toBeVisible(),
  );
});

test('every change to projects, days and settings survives a full disk', async ({ app, page }) => {
  const listed = (testId, texts) => async () => {
    await page.getByRole('main').waitFor();
    await expect(app.shown(testId)).toHaveText(texts);
  };
  await app.createProject('P1');
  await survives(app, () => app.createProject('P2'), listed('project-row', [/P1/, /P2/]));
  await app.tap('P1');
  await survives(app, () => app.addDay(), listed('day-row', [/Day 1/]));
  const change = (opener, values) => async () => {
    await app.tap(opener);
    await app.fill(values);
    await app.tap('Done');
  };
  await survives(
    app,
    change('Edit Day 1', { 'Day number': '4', Unit: 'Splinter' }),
    listed('day-row', [/Day 4.*Splinter/]),
  );
  await survives(
    app,
    () => app.tap('Edit Day 4', 'Delete').then(() => app.confirm('Delete')),
    listed('day-row', []),
  );

  await app.tap('Back', 'Menu', 'Edit Projects');
  await survives(app, change('Rename, P1', { Name: 'P3' }), listed('project-row', [/P3/, /P2/]));
  await survives(app, () => app.tap('Move up, P2'), listed('project-row', [/P2/, /P3/]));
  await survives(
    app,
    async () => {
      await app.tap('Merge');
      await app.option('Source, P2').click();
      await app.option('Target, P3').click();
      await app.tap('Merge');
      await app.confirm('Merge');
    },
    listed('project-row', [/P3/]),
  );
  await survives(
    app,
    () => app.tap('Delete, P3').then(() => app.confirm('Delete')),
    listed('project-row', []),
  );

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

test('an import that overruns the browser’s real quota changes nothing, and can be applied again', async ({
  baseURL,
}, info) => {
  const profile = await Profile.launch(info.outputPath('profile'), baseURL);
  const app = await profile.openApp();
  await app.startShoot();
  await app.tap('Good', 'Back', 'Back');
  const devtools = await profile.context.newCDPSession(app.page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 2 ** 21 });
  await app.pick(shootFile({ name: 'Feature', days: [3000, 3000], seed: 2 }));
  await app.tap('Apply');
  await expect(app.toast).toContainText('Nothing has changed');
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await app.tap('Apply');
  await expect(app.shown('import-summary')).toContainText('6003 items added');
  await app.page.close();
  expect((await storedOn(profile)).takes).toHaveLength(6001);
  await profile.context.close();
});
