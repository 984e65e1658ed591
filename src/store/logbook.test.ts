import { Device } from '@testing/device';
import { plainDay, plainFile, plainTake } from '@testing/files';
import { onAnyWrite, openTestDatabase } from '@testing/sqlite';

import { addCamera, stepFiles } from '@/commands/cameras';
import { deleteDay } from '@/commands/days';
import { deleteProject, editSettings, mergeProjects, moveProject } from '@/commands/projects';
import { deleteTake } from '@/commands/takes';
import { lastEdited, latestDay } from '@/domain/records/figures';
import { toStamp } from '@/domain/records/stamps';

import { Logbook } from './logbook';
import { migrate, MIGRATIONS, NewerDatabaseError } from './migrations';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('50 taps in one tick give 50 takes with consecutive numbers', async () => {
  const phone = await Device.shooting();
  for (let tap = 0; tap < 50; tap++) phone.log();
  const { takes, shoot_days } = await phone.stored();
  const numbers = takes.map((take) => [take.takeNumber, take.fileNumber]).sort(([a], [b]) => a - b);
  expect(numbers).toEqual(Array.from({ length: 50 }, (_, at) => [at + 1, at + 1]));
  expect(shoot_days[0]).toMatchObject({ nextTakeNumber: 51, counters: [{ number: 51 }] });
});

test('while writes fail, takes stay on screen and in exports, and a retry stores them in order', async () => {
  const phone = await Device.shooting();
  await phone.book.flush();
  phone.db.failWhen = onAnyWrite;
  const take = phone.log();
  phone.edit(take, { notes: 'Kept' });
  phone.log();
  phone.undo();
  expect(await phone.book.flush()).toBe(false);
  expect(phone.book.state.unsaved.has(take.id)).toBe(true);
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
  skip: (phone) => phone.do(stepFiles(1)),
  note: (phone) => phone.edit(phone.slate.takes[0], { notes: 'Boom' }),
  'deleted take': (phone) => phone.do(deleteTake(phone.slate.takes[0])),
  reorder: ({ book }) => moveProject(book, 0, 1),
  setting: ({ book }) => editSettings(book, { theme: 'dark', autofillEnabled: true }),
};

const WRITTEN_FIRST = {
  'project merge': ({ book }) => mergeProjects(book, ...book.state.projects),
  'deleted day': ({ book, slate }) => deleteDay(book, slate.day),
  'deleted project': ({ book, project }) => deleteProject(book, project.id),
  import: (phone) => phone.import(plainFile([plainDay('d', 1, [plainTake('t', '1', 1, 'good', 'C1')])])),
};

/** Runs `check` with the first statement failing, then the second, until none is left to fail. */
async function failEachStatement(check) {
  for (let failing = 1, reached = true; reached; failing++) {
    const phone = await Device.shooting();
    phone.addProject('Other');
    phone.do(addCamera);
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
      const { settings, projects, days, logs } = phone.book.state;
      phone.db.failWhen = undefined;
      await phone.restart();
      expect(phone.db.dump()).not.toEqual(before);
      expect(phone.book.state).toMatchObject({ settings, projects, days });
      expect(phone.book.state.logs).toEqual(logs);
      return true;
    }),
);

test.each(Object.entries(WRITTEN_FIRST))('a failed %s changes nothing, on screen or stored', (_name, write) =>
  failEachStatement(async (phone, before, failed) => {
    const shown = phone.book.state;
    const outcome = await write(phone).catch(() => 'failed');
    if (!failed()) return false;
    expect([outcome, phone.db.dump()]).toEqual(['failed', before]);
    expect(phone.book.state).toBe(shown);
    return true;
  }),
);

test('an invalid record is refused before it shows or blocks the queue', async () => {
  const phone = await Device.shooting();
  expect(() => phone.book.commit({ projects: [{ ...phone.project, name: '' }] })).toThrow();
  expect([phone.project.name, await phone.book.flush()]).toEqual(['Night Swim', true]);
});

test('deleting a project takes its days and takes with it', async () => {
  const phone = await Device.shooting();
  phone.log();
  await deleteProject(phone.book, phone.project.id);
  expect(await phone.stored()).toMatchObject({ projects: [], shoot_days: [], takes: [] });
});

test('last-edited moves with a take, a deleted day and a merge, and never goes back', async () => {
  const phone = await Device.shooting();
  const edited = () =>
    lastEdited(
      phone.project,
      [...phone.book.state.days.values()].filter(({ projectId }) => projectId === phone.project.id),
    );
  const { updatedAt } = phone.project;
  const take = phone.log();
  phone.addDay();
  phone.edit(take, { rating: 'bad' });
  await phone.restart();
  expect(edited()).toBe(toStamp(phone.clock.now));
  expect([phone.project.updatedAt, latestDay(phone.slate.days, 'activeAt').id]).toEqual([
    updatedAt,
    take.dayId,
  ]);

  const latest = edited();
  phone.clock.now -= 86_400_000;
  await deleteDay(phone.book, phone.slate.day);
  expect(edited()).toBe(latest);

  const empty = phone.addProject('Other');
  phone.addDay(empty);
  phone.clock.now += 2 * 86_400_000;
  await mergeProjects(phone.book, empty, phone.project);
  expect(edited()).toBe(toStamp(phone.clock.now));
});

test('a take that has waited a second is marked until it is written', async () => {
  const phone = await Device.shooting();
  await phone.book.flush();
  jest.useFakeTimers();
  let endRead;
  const read = new Promise((resolve) => (endRead = resolve));
  phone.book.query(() => read);
  const { id } = phone.log();
  jest.advanceTimersByTime(999);
  expect(phone.book.state.unsaved.has(id)).toBe(false);
  jest.advanceTimersByTime(1);
  expect([phone.book.state.unsaved.has(id), phone.book.state.saveFailed]).toEqual([true, false]);
  jest.useRealTimers();
  endRead();
  await phone.book.flush();
  expect(phone.book.state.unsaved.size).toBe(0);
});

test('a take logged while a large project loads is written between two reads', async () => {
  const phone = await Device.shooting();
  const [clip] = phone.log().clips;
  for (let day = 0; day < 6; day++) {
    const { id: dayId } = phone.addDay();
    phone.book.commit({
      clips: Array.from({ length: 500 }, (_, at) => ({
        ...clip,
        dayId,
        id: `${day} ${at}`,
        takeNumber: at + 1,
      })),
    });
  }
  await phone.book.flush();
  await phone.launch(phone.db.close());
  await phone.book.loadDays([clip.dayId]);
  const loading = phone.book.loadProject(phone.project.id);
  phone.log();
  await phone.book.flush();
  expect(phone.book.state.logs.size).toBe(2);
  await loading;
  expect(phone.book.state.logs.size).toBe(7);
});

test('a place between two takes is stored exactly', async () => {
  const phone = await Device.shooting();
  const [clip] = phone.log().clips;
  const place = clip.place + 2 ** -10;
  phone.book.commit({ clips: [{ ...clip, id: 'between', place }] });
  await phone.restart();
  expect(phone.slate.clip('between').place).toBe(place);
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
  await migrate(db, undefined, steps.slice(0, 1));
  await expect(migrate(db, undefined, [...steps, 'CREATE TABLE c (x); CREATE TABLE a (x)'])).rejects.toThrow(
    'already exists',
  );
  expect(db.rows('SELECT name FROM sqlite_schema')).toEqual([{ name: 'a' }, { name: 'b' }]);
  expect(db.rows('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});
