import { randomInt } from 'node:crypto';

import { shootFile } from '../testing/shoots';
import { Profile } from './support/profile';
import { storedOn } from './support/stored';
import { expect, test } from './support/test';
import { watchTransactions } from './support/transactions';

// Larger than SQLite's cache, so that an import has changed the database file before it commits.
const LARGE = { name: 'Feature', days: Array(60).fill(100), seed: 1 };

const oldestFirst = (takes) => takes.toSorted((a, b) => (a.loggedAt < b.loggedAt ? -1 : 1));
const label = (number) => `A001C${String(number).padStart(3, '0')}`;

/**
 * Prepares a device, starts `act`, and kills the browser at a random moment up to `withinMs` after
 * the next transaction begins. Gives what the app then reopens, and how many commits it had seen.
 */
async function killDuring({ prepare, act, withinMs }) {
  const info = test.info();
  const launch = () => Profile.launch(info.outputPath('profile'), info.project.use.baseURL);
  const doomed = await launch();
  await watchTransactions(doomed.context);
  const app = await doomed.openApp();
  await prepare(app);
  await app.settle();

  const kill = await doomed.killSwitch();
  const delay = Math.random() * withinMs;
  let commits = 0;
  let timer;
  await app.page.exposeFunction('heard', (statement) => {
    if (statement === 'COMMIT') commits++;
    timer ??= setTimeout(kill, delay);
  });
  await app.page.evaluate(() => addEventListener('transaction', ({ detail }) => window.heard(detail)));
  await Promise.all([
    doomed.context.waitForEvent('close'),
    act(app).catch((error) => expect(error.message).toMatch(/closed|crashed/)),
  ]);

  const profile = await launch();
  const interrupted = (await profile.databaseFiles()).get('take-log.db-journal')?.length > 0;
  console.log(`${info.title}: killed after ${delay.toFixed()} ms, ${interrupted ? 'in' : 'outside'} a write`);
  const reopened = await profile.openApp();
  await reopened.button('Menu').waitFor();
  await reopened.page.close();
  const stored = await storedOn(profile);
  await profile.context.close();
  return { ...stored, commits };
}

/** One transaction is there whole or not at all, and is there if the app saw it commit. */
function expectAllOrNothing(commits, found, { before, after }) {
  expect(commits > 0 ? [after] : [before, after]).toContainEqual(found);
}

test('logging', async () => {
  const { takes, shoot_days, commits } = await killDuring({
    prepare: (app) => app.startShoot('Night Swim', label(0)),
    act: async (app) => {
      const { x, y } = await app.button('Good').boundingBox();
      for (;;) await app.page.touchscreen.tap(x + 40, y + 40);
    },
    withinMs: 1000,
  });
  expect(takes.length).toBeGreaterThanOrEqual(commits);
  expect(oldestFirst(takes)).toMatchObject(
    takes.map((_, index) => ({ takeNumber: index + 1, fileLabel: label(index + 1) })),
  );
  const next = takes.length + 1;
  expect(shoot_days).toMatchObject([
    { nextTakeNumber: next, fileNextNumber: next, counters: [{ number: next }] },
  ]);
});

test('a repair', async () => {
  const by = randomInt(1, 9);
  const { takes, shoot_days, commits } = await killDuring({
    prepare: async (app) => {
      await app.startShoot('Night Swim', label(0));
      await app.log('Good', 'Bad', 'Bad', 'Circle');
      await app.openTake(app.row(`1 T1 GOOD ${label(1)}`));
      await app.fill({ 'File label': label(1 + by) });
      await app.field('File label').blur();
    },
    act: (app) => app.tap(`Shift 3 later takes and the counter by +${by}`),
    withinMs: 20,
  });
  const numbers = [
    ...oldestFirst(takes).map(({ fileNumber }) => fileNumber),
    shoot_days[0].counters[0].number,
  ];
  expectAllOrNothing(commits, numbers, {
    before: [1 + by, 2, 3, 4, 5],
    after: [1, 2, 3, 4, 5].map((number) => number + by),
  });
});

test('an import', async () => {
  const { projects, shoot_days, takes, commits } = await killDuring({
    prepare: async (app) => {
      await app.startShoot();
      await app.tap('Good', 'Back', 'Back');
      await app.pick(shootFile(LARGE));
      await app.button('Apply').waitFor();
    },
    act: (app) => app.tap('Apply'),
    withinMs: 600,
  });
  expectAllOrNothing(commits, [projects.length, shoot_days.length, takes.length], {
    before: [1, 1, 1],
    after: [2, 61, 6001],
  });
});

test('a project merge', async () => {
  const { projects, shoot_days, takes, commits } = await killDuring({
    prepare: async (app) => {
      await app.import(shootFile({ ...LARGE, days: Array(200).fill(2) }));
      await app.createProject('Target');
      await app.tap('Menu', 'Edit Projects', 'Merge');
      await app.option('Source, Feature').click();
      await app.option('Target, Target').click();
      await app.tap('Merge');
    },
    act: (app) => app.confirm('Merge'),
    withinMs: 60,
  });
  const daysIn = (project) => shoot_days.filter(({ projectId }) => projectId === project.id).length;
  expect(takes).toHaveLength(400);
  expectAllOrNothing(
    commits,
    Object.fromEntries(projects.map((project) => [project.name, daysIn(project)])),
    {
      before: { Feature: 200, Target: 0 },
      after: { Target: 200 },
    },
  );
});
