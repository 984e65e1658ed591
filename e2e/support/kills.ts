import { randomInt } from 'node:crypto';

import { App } from './app';
import { JOURNAL, leaveApp, plantDatabase, readFileOf } from './database-files';
import { atWrite, countWrites } from './disk';
import { Profile } from './profile';
import { storedFile, storedOn } from './stored';
import { expect, test } from './test';
import { databaseIdle, watchCalls, watchTransactions } from './transactions';

async function launch() {
  const info = test.info();
  const profile = await Profile.launch(info.outputPath('profile'), info.project.use.baseURL);
  profile.context.setDefaultTimeout(30_000);
  await watchTransactions(profile.context);
  await watchCalls(profile.context);
  const app = new App(profile.context.pages()[0]);
  await leaveApp(app.page, profile.url);
  return { profile, app };
}

async function openProjects({ profile, app }) {
  await app.page.goto(profile.url);
  await app.button('Menu').waitFor();
}

/** Gives a function that tells how many commits the app has seen since. */
async function countCommits(page) {
  let commits = 0;
  page.on('console', (message) => message.text() === 'COMMIT' && commits++);
  await page.evaluate(() => addEventListener('transaction', ({ detail }) => console.log(detail)));
  return () => commits;
}

/**
 * The first kill is held late in the writing, when the database file is half overwritten. Of the others,
 * half are held at a random write, and half follow one while SQLite runs on, so that some land after a commit.
 */
function momentOf(kill, writes) {
  if (kill === 0) return { write: Math.floor(writes * 0.85), freeze: true, delay: 0 };
  const freeze = kill % 2 === 0;
  return { write: randomInt(writes) + 1, freeze, delay: freeze ? 0 : randomInt(20) };
}

/** Gives the number of commits that the app had seen. */
async function actAndDie({ profile, app }, act, moment) {
  const pull = await profile.killSwitch();
  const commits = await countCommits(app.page);
  const closed = profile.context.waitForEvent('close', { timeout: 0 });
  let killed = false;
  const kill = () => {
    if (!killed) pull();
    killed = true;
  };
  await atWrite(app.page, moment, () => setTimeout(kill, moment.delay));
  try {
    await act();
    await databaseIdle(app.page);
  } catch (error) {
    if (!killed) throw error;
  } finally {
    kill();
    await closed;
  }
  return commits();
}

/**
 * Runs a change once to its end, and then `kills` times with the browser killed on the way. Each run starts
 * from the same database, and the browser that reopens one run's log is the next to be killed.
 *
 * - `prepare(app)` makes that database in the app, or returns its file.
 * - `start(app, url)` opens the app, at the address where `prepare` left it, and goes up to the change. It returns
 *   `act`, which makes the change, and `check(tables, commits)` for the log that the next launch finds.
 */
export async function killDuring({ prepare, start }, kills) {
  let device = await launch();
  try {
    await openProjects(device);
    const file = (await prepare(device.app)) ?? (await storedFile(device.app.page));
    const url = device.app.page.url();
    const restart = async () => {
      await plantDatabase(device.app.page, file);
      return start(device.app, url);
    };

    const whole = await restart();
    const writes = await countWrites(device.app.page, () =>
      whole.act().then(() => databaseIdle(device.app.page)),
    );
    await whole.check(await storedOn(device.app.page), Infinity);

    let inWrite = 0;
    for (let kill = 0; kill < kills; kill++) {
      const moment = momentOf(kill, writes);
      await test.step(`kill ${kill + 1}, ${JSON.stringify(moment)} of ${writes} writes`, async () => {
        const { act, check } = await restart();
        const commits = await actAndDie(device, act, moment);
        device = await launch();
        if ((await readFileOf(device.app.page, JOURNAL)).length > 0) inWrite++;
        await openProjects(device);
        await check(await storedOn(device.app.page), commits);
      });
    }
    console.log(`${test.info().title}: ${inWrite} of ${kills} kills landed inside a write`);
    expect(inWrite, 'kills inside a write').toBeGreaterThan(0);
  } finally {
    await device.profile.context.close();
  }
}
