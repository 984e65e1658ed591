import { Device } from '@testing/device';
import { plainDay, plainFile, plainTake } from '@testing/files';
import { onAnyWrite, openTestDatabase } from '@testing/sqlite';

import { deleteTake } from '@/domain/slate/logging';
import { mergeProjects, moveProject } from '@/domain/records/projects';
import { applyShift, offerShifts } from '@/domain/cards/repair';
import { nudgeFile } from '@/domain/slate/slate';

import { Logbook } from './logbook';
import { migrate, MIGRATIONS, NewerDatabaseError } from './migrations';
import { dayLastLogged, lastEdited } from './summaries';
import { ExportTooLarge } from './transfer';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('50 taps in one tick give 50 takes with consecutive numbers', async () => {
  const phone = await Device.shooting();
  for (let tap = 0; tap < 50; tap++) phone.log();
  const { takes, shoot_days } = await phone.stored();
  const numbers = takes.map((take) => [take.takeNumber, take.fileNumber]).sort(([a], [b]) => a - b);
  expect(numbers).toEqual(Array.from({ length: 50 }, (_, at) => [at + 1, at + 1]));
  expect(shoot_days[0]).toMatchObject({ nextTakeNumber: 51, fileNextNumber: 51 });
});

test('while writes fail, takes stay on screen and in exports, and a retry stores them in order', async () => {
  const phone = await Device.shooting();
  const [first, second] = [phone.slate.day, phone.addDay()];
  await phone.book.flush();
  phone.db.failWhen = onAnyWrite;
  const take = phone.log();
  phone.edit(take, { notes: 'Kept' });
  phone.log();
  phone.undo();
  expect(await phone.book.flush()).toBe(false);
  expect(phone.book.state.unsaved.has(take.id)).toBe(true);
  await phone.book.openDay(second.id);
  await phone.book.openDay(first.id);
  expect(phone.slate.takes.map(({ notes }) => notes)).toEqual(['Kept']);
  expect(await phone.export()).toContain('Kept');
  await expect(phone.import(plainFile([]))).rejects.toThrow('not saved');

  phone.db.failWhen = undefined;
  expect(await phone.book.flush()).toBe(true);
  expect(phone.book.state.unsaved.size).toBe(0);
  await phone.restart();
  expect([phone.slate.takes.map(({ notes }) => notes), phone.nextLabel]).toEqual([['Kept'], 'C0002']);
});

const WRITES = {
  'new project': (phone) => phone.addProject('Third'),
  'new day': (phone) => phone.addDay(),
  take: (phone) => phone.log(),
  undo: (phone) => phone.undo(),
  skip: (phone) => phone.act((slate, now) => nudgeFile(slate, 1, now)),
  note: (phone) => phone.edit(phone.slate.takes[0], { notes: 'Boom' }),
  'deleted take': (phone) => phone.act((slate, now) => deleteTake(slate, slate.takes[0], now)),
  repair: (phone) =>
    phone.act((slate, now) =>
      applyShift(slate, offerShifts(slate, slate.takes[1], { prefix: 'C', number: 5, padding: 4 })[0], now),
    ),
  reorder: (phone) => phone.book.commit(moveProject(phone.book.state.projects, 0, 1)),
  'project merge': ({ book }) =>
    book.commit(mergeProjects(...book.state.projects.map(({ id }) => id), [...book.state.days.values()])),
  'deleted day': (phone) => phone.book.commit({ removedDays: [phone.slate.day.id] }),
  'deleted project': (phone) => phone.book.commit({ removedProjects: [phone.project.id] }),
  setting: ({ book }) =>
    book.commit({ settings: { ...book.state.settings, theme: 'dark', autofillEnabled: true } }),
};

/** Runs `check` with the first statement failing, then the second, until none is left to fail. */
async function failEachStatement(check) {
  for (let failing = 1, reached = true; reached; failing++) {
    const phone = await Device.shooting();
    phone.addProject('Other');
    phone.log();
    phone.log();
    const before = await phone.stored();
    let seen = 0;
    phone.db.failWhen = (sql) => !/^(SELECT|ROLLBACK)/.test(sql) && ++seen >= failing;
    reached = await check(phone, before, () => seen >= failing);
    if (!reached) expect(failing).toBeGreaterThan(3);
  }
}

test.each(Object.entries(WRITES))(
  'a %s is whole or absent whichever statement fails, and a retry loses nothing',
  (_name, write) =>
    failEachStatement(async (phone, before, failed) => {
      write(phone);
      await phone.book.flush();
      if (!failed()) return false;
      expect(phone.db.dump()).toEqual(before);
      expect(phone.book.state.unsaved.size).toBeGreaterThan(0);
      const { settings, projects, days, log } = phone.book.state;
      phone.db.failWhen = undefined;
      await phone.restart();
      expect(phone.db.dump()).not.toEqual(before);
      expect(phone.book.state).toMatchObject({ settings, projects, days });
      expect(phone.book.state.log?.takes).toEqual(log?.takes);
      return true;
    }),
);

test('a failed import changes nothing, on screen or stored', () =>
  failEachStatement(async (phone, before, failed) => {
    const shown = phone.book.state;
    const outcome = await phone
      .import(plainFile([plainDay('d', 1, [plainTake('t', '1', 1, 'good', 'C1')])]))
      .catch(() => 'failed');
    if (!failed()) return false;
    expect([outcome, phone.db.dump()]).toEqual(['failed', before]);
    expect(phone.book.state).toBe(shown);
    return true;
  }));

test('an invalid record is refused before it shows or blocks the queue', async () => {
  const phone = await Device.shooting();
  expect(() => phone.book.commit({ projects: [{ ...phone.project, name: '' }] })).toThrow();
  expect([phone.project.name, await phone.book.flush()]).toEqual(['Night Swim', true]);
});

test('deleting a project takes its days and takes with it', async () => {
  const phone = await Device.shooting();
  phone.log();
  phone.book.commit({ removedProjects: [phone.project.id] });
  expect(await phone.stored()).toMatchObject({ projects: [], shoot_days: [], takes: [] });
});

test('a take counts as an edit of its project without stamping the project itself', async () => {
  const phone = await Device.shooting();
  const { updatedAt } = phone.project;
  const take = phone.log();
  phone.addDay();
  phone.edit(take, { rating: 'bad' });
  for (const step of [() => {}, () => phone.restart()]) {
    await step();
    expect(lastEdited(phone.book.state.stats, phone.project, phone.slate.days)).toBe(
      phone.take(take.id).updatedAt,
    );
    expect([phone.project.updatedAt, dayLastLogged(phone.book.state).id]).toEqual([updatedAt, take.dayId]);
  }
});

test('an export that could not be imported is refused', async () => {
  const phone = await Device.shooting();
  const take = phone.log();
  const notes = '夜'.repeat(2000);
  phone.book.commit({ takes: Array.from({ length: 3600 }, (_, at) => ({ ...take, id: `t${at}`, notes })) });
  await expect(phone.export()).rejects.toBeInstanceOf(ExportTooLarge);
});

test('a database from a newer version is refused untouched', async () => {
  const phone = await Device.shooting();
  const before = await phone.stored();
  await phone.db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(Logbook.open(phone.db)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(phone.db.dump()).toEqual(before);
});

test('migrations run once each, and one that fails leaves the version before it', async () => {
  const db = await openTestDatabase();
  const steps = ['CREATE TABLE a (x)', 'CREATE TABLE b (x)'];
  await migrate(db, steps.slice(0, 1));
  await expect(migrate(db, [...steps, 'CREATE TABLE c (x); CREATE TABLE a (x)'])).rejects.toThrow(
    'already exists',
  );
  expect(db.rows('SELECT name FROM sqlite_schema')).toEqual([{ name: 'a' }, { name: 'b' }]);
  expect(db.rows('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});
