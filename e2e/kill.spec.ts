import { isDeepStrictEqual } from 'node:util';

import { shootFile } from '../testing/shoots';
import { launchStalled } from './support/database-faults';
import { killDuring } from './support/kills';
import { expectUpgraded, releasedDatabase, RELEASES, withoutClock } from './support/releases';
import { storedOn } from './support/stored';
import { expect, test } from './support/test';

// Larger than SQLite's cache, so that the database file has changed before the commit.
const LARGE = 6000;
const feature = (days, takes) => shootFile({ name: 'Feature', days: Array(days).fill(takes), seed: 1 });

const label = (number, camera = 'A') => `${camera}001C${String(number).padStart(3, '0')}`;
const upTo = (count) => Array.from({ length: count }, (_, at) => at + 1);

/** One day's clips that are not removed, oldest first, and what its slate will log next. */
function dayIn({ takes, shoot_days: [day] }) {
  return {
    clips: takes
      .filter(({ removedAt }) => removedAt === null)
      .toSorted((a, b) => a.place - b.place || a.camera.localeCompare(b.camera))
      .map(({ takeNumber, fileLabel }) => `T${takeNumber} ${fileLabel}`),
    takeCount: day.figures.takeCount,
    nextTake: day.nextTakeNumber,
    nextFiles: day.counters.map(({ number }) => number),
  };
}

/** What `dayIn` gives for takes with these file numbers on each camera. */
function dayWith(files, cameras = ['A']) {
  return {
    clips: files.flatMap((number, at) => cameras.map((camera) => `T${at + 1} ${label(number, camera)}`)),
    takeCount: files.length,
    nextTake: files.length + 1,
    nextFiles: cameras.map(() => (files.at(-1) ?? 0) + 1),
  };
}

const rowCounts = ({ projects, shoot_days, takes }) => [projects.length, shoot_days.length, takes.length];

/**
 * `states` is what `read` gives before the change and after each of its transactions. The log must be in one of
 * them, and no earlier than the last commit that the app saw. If it is in the first, no value may have changed.
 */
function allOrNothing({ prepare, ready, act, read, states }) {
  async function start(app, url) {
    await app.page.goto(url);
    await ready(app);
    const before = await storedOn(app.page);
    expect(read(before)).toEqual(states[0]);
    function check(tables, commits) {
      expect(states.slice(Math.min(commits, states.length - 1))).toContainEqual(read(tables));
      if (isDeepStrictEqual(read(tables), states[0])) expect(tables).toEqual(before);
    }
    return { act: () => act(app), check };
  }
  return { prepare, start };
}

async function shootOn(app, cameras) {
  await app.startShoot('Night Swim', label(0));
  for (const camera of cameras.slice(1)) await app.addCamera(label(0, camera));
}

function logging(cameras) {
  const taps = 4;
  return allOrNothing({
    prepare: (app) => shootOn(app, cameras),
    ready: (app) => app.text('No takes yet').waitFor(),
    act: async (app) => {
      const { x, y } = await app.button('Good').boundingBox();
      for (let tap = 0; tap < taps; tap++) await app.page.touchscreen.tap(x + 40, y + 40);
      await app.expectSlate({ take: `T${taps + 1}` });
    },
    read: dayIn,
    states: [0, ...upTo(taps)].map((count) => dayWith(upTo(count), cameras)),
  });
}

async function logFour(app) {
  await shootOn(app, ['A']);
  await app.log('Good', 'Bad', 'Bad', 'Circle');
}

async function oneTakeAtProjects(app) {
  await app.startShoot();
  await app.tap('Good', 'Back', 'Back');
}

let largeFile;
const pickLarge = (app) => app.pick((largeFile ??= feature(60, LARGE / 60)));
const apply = (app) => app.tap('Apply').then(() => app.shown('import-summary').waitFor());
const IMPORT_STATES = [
  [1, 1, 1],
  [2, 61, LARGE + 1],
];

/** However far an upgrade got, the next launch ends with what an unbroken one gives. */
function upgrading(release) {
  let released;
  let unbroken;
  function check(tables) {
    expectUpgraded(tables, released.tables);
    expect(withoutClock(tables)).toEqual((unbroken ??= withoutClock(tables)));
  }
  return {
    prepare: async () => (released = await releasedDatabase(release, LARGE)).file,
    start: async (app) => {
      const resume = await launchStalled(app.page);
      return { act: () => resume().then(() => app.button('Menu').waitFor()), check };
    },
  };
}

const CHANGES = {
  ...Object.fromEntries(RELEASES.map((release) => [`the upgrade from ${release}`, upgrading(release)])),

  'an import': allOrNothing({
    prepare: oneTakeAtProjects,
    ready: (app) => pickLarge(app).then(() => app.button('Apply').waitFor()),
    act: apply,
    read: rowCounts,
    states: IMPORT_STATES,
  }),

  'Undo import': allOrNothing({
    prepare: oneTakeAtProjects,
    ready: (app) => pickLarge(app).then(() => apply(app)),
    act: (app) => app.tap('Undo import').then(() => app.text('Import undone').waitFor()),
    read: rowCounts,
    states: IMPORT_STATES.toReversed(),
  }),

  'a project merge': allOrNothing({
    prepare: async (app) => {
      await app.import(feature(200, 2));
      await app.createProject('Target');
      await app.tap('Menu', 'Edit Projects');
    },
    ready: async (app) => {
      await app.tap('Merge');
      await app.option('Source, Feature').click();
      await app.option('Target, Target').click();
      await app.tap('Merge');
    },
    act: (app) => app.confirm('Merge').then(() => app.text('Moved 200 days').waitFor()),
    read: ({ projects, shoot_days, takes }) => ({
      ...Object.fromEntries(
        projects.map(({ id, name }) => [name, shoot_days.filter(({ projectId }) => projectId === id).length]),
      ),
      takes: takes.length,
    }),
    states: [
      { Feature: 200, Target: 0, takes: 400 },
      { Target: 200, takes: 400 },
    ],
  }),

  logging: logging(['A']),

  'logging on three cameras': logging(['A', 'B', 'C']),

  'Undo of a take on two cameras': allOrNothing({
    prepare: (app) => shootOn(app, ['A', 'B']).then(() => app.log('Good')),
    ready: (app) => app.log('Bad').then(() => app.expectSlate({ take: 'T3' })),
    act: (app) => app.undo().then(() => app.expectSlate({ take: 'T2' })),
    read: dayIn,
    states: [dayWith([1, 2], ['A', 'B']), dayWith([1], ['A', 'B'])],
  }),

  'a repair': allOrNothing({
    prepare: logFour,
    ready: async (app) => {
      await app.openTake(app.row(`1 T1 GOOD ${label(1)}`));
      await app.fill({ 'File label': label(3) });
      await app.field('File label').blur();
    },
    act: (app) => app.tap('Shift 3 later takes and the counter by +2'),
    read: dayIn,
    states: [dayWith([3, 2, 3, 4]), dayWith([3, 4, 5, 6])],
  }),

  'Check card’s Apply': allOrNothing({
    prepare: logFour,
    ready: async (app) => {
      await app.tap('Day menu', 'Check card');
      await app.fill({
        'Files on the card': upTo(5)
          .map((number) => `${label(number)}.mov`)
          .join('\n'),
      });
      await app.tap('Find the stray roll');
      await app.page.getByRole('checkbox', { name: label(2) }).click();
      await app.tap('Done');
    },
    act: (app) => app.tap('Apply').then(() => app.expectSlate({ file: label(6) })),
    read: dayIn,
    states: [dayWith([1, 2, 3, 4]), dayWith([1, 3, 4, 5])],
  }),
};

// KILLS is the total, shared out among the changes. Each gets one at least.
const kills = Math.ceil(Number(process.env.KILLS ?? 1) / Object.keys(CHANGES).length);

for (const [name, change] of Object.entries(CHANGES)) {
  test(`killed in ${name}`, async () => {
    test.setTimeout(120_000 + kills * 60_000);
    await killDuring(change, kills);
  });
}
