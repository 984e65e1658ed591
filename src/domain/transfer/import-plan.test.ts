import { Device } from '@testing/device';
import { at, plainDay, plainFile, plainTake, slateState } from '@testing/files';

import { editDay } from '../records/days';
import { editProject, mergeProjects } from '../records/projects';
import { setPosition } from '../slate/slate';
import { dayName } from '../records/wording';

const timed = (id, number, rating, notes, loggedAt, updatedAt = loggedAt) =>
  plainTake(id, '6', number, rating, `A003C00${number}`, {
    notes,
    camera: 'A',
    loggedAt: at(loggedAt),
    updatedAt: at(updatedAt),
  });

const original = plainFile([
  plainDay('d0', 1, [plainTake('t0', '1', 1, 'good', 'A002C009')], { date: '2025-06-09' }),
  plainDay(
    'd1',
    2,
    [timed('t1', 1, 'circle', '', '09:00'), timed('t2', 2, 'bad', 'Gull', '09:10', '09:30')],
    slateState('6', '', 3, 'A003C', 3, at('09:10')),
  ),
]);
const returned = plainFile([
  plainDay(
    'd1',
    2,
    [
      timed('t1', 1, 'good', '', '09:00', '12:00'),
      timed('t2', 2, 'bad', 'Old', '09:10'),
      timed('t3', 3, 'good', '', '13:00'),
    ],
    slateState('7', 'B', 2, 'A004C', 2, at('13:00')),
  ),
]);

async function holding(file, dayId = 'd1') {
  const phone = await Device.start({ now: Date.parse(at('15:00')) });
  await phone.import(file);
  await phone.book.openDay(dayId);
  return phone;
}

const dayNames = (phone) => [...phone.book.state.days.values()].map(dayName).sort();

test('a day without slate state continues from its last take', async () => {
  const phone = await holding(
    plainFile([
      plainDay('d1', 2, [
        plainTake('z', '8', 1, 'bad', 'A001C0008'),
        plainTake('a', '14A', 3, 'circle', 'A001C0042'),
      ]),
    ]),
  );
  expect([phone.slate.day.currentScene, phone.slate.day.nextTakeNumber, phone.nextLabel]).toEqual([
    '14A',
    4,
    'A001C0043',
  ]);
  expect(phone.undo().take.id).toBe('a');
});

test('a returned day merges by the newer record, and leaves the other days alone', async () => {
  const phone = await holding(original);
  expect((await phone.review(returned)).days[0].effect).toEqual({ adds: 1, changes: 1 });
  expect(await phone.import(returned)).toEqual({
    added: { projects: 0, days: 0, takes: 1 },
    merged: { projects: 1, days: 1, takes: 2 },
    copied: { projects: 0, days: 0, takes: 0 },
  });
  expect([phone.take('t1').rating, phone.take('t2').notes, phone.nextLabel]).toEqual([
    'good',
    'Gull',
    'A004C002',
  ]);
  expect(phone.slate.day).toMatchObject({ currentScene: '7', currentShot: 'B', nextTakeNumber: 2 });
  expect((await phone.stored()).takes).toHaveLength(4);
});

test('a missing field erases nothing, and cleared text does', async () => {
  const phone = await holding({
    ...original,
    project: { ...original.project, director: 'Second unit director' },
  });
  const later = (more, project) =>
    plainFile(
      [
        plainDay('d1', 2, [{ id: 't2', scene: '6', takeNumber: 2, rating: 'bad', ...more }], {
          updatedAt: at('20:00'),
        }),
      ],
      project,
    );
  await phone.import(later({ updatedAt: at('20:00'), notes: null }, { updatedAt: at('20:00') }));
  expect(phone.take('t2')).toMatchObject({ notes: 'Gull', fileLabel: 'A003C002' });
  expect([phone.project.director, phone.slate.day.nextTakeNumber, phone.nextLabel]).toEqual([
    'Second unit director',
    3,
    'A003C003',
  ]);
  await phone.import(later({ updatedAt: at('21:00'), notes: '' }, { updatedAt: at('21:00'), director: '' }));
  expect([phone.take('t2').notes, phone.project.director]).toEqual(['', '']);
});

test('editing a day’s unit or a project’s name neither moves the slate nor loses the other side’s details', async () => {
  const [ours, theirs] = [await holding(original), await holding(original)];
  theirs.act((slate, now) => setPosition(slate, { currentScene: '30' }, now));
  theirs.book.commit({
    projects: [editProject(theirs.project, { director: 'Main unit director' }, theirs.now)],
  });
  ours.clock.now += 60_000;
  ours.act(({ day, days }, now) => ({
    days: [editDay(day, days, { unit: 'Main' }, now)],
    projects: [editProject(ours.project, { name: 'Harbour' }, now)],
  }));
  await ours.import(await theirs.export());
  expect(ours.slate.day).toMatchObject({ currentScene: '30', unit: 'Main' });
  expect(ours.project).toMatchObject({ name: 'Harbour', director: 'Main unit director' });
});

test('a copy gets new ids throughout, a name that fits, and the end of the list', async () => {
  const file = { ...original, project: { id: 'harbour', name: '🎬'.repeat(80) } };
  const phone = await holding(file);
  expect((await phone.import(file, 'copy')).copied).toEqual({ projects: 1, days: 2, takes: 3 });
  expect(phone.book.state.projects[1]).toMatchObject({ name: `${'🎬'.repeat(73)} (copy)`, sortIndex: 1 });
  const { shoot_days, takes } = await phone.stored();
  expect([shoot_days.length, takes.length]).toEqual([4, 6]);
});

test('a day with another id merges by date and number', async () => {
  const phone = await holding(original);
  await phone.import(plainFile([plainDay('other', 2, [timed('t9', 9, 'good', '', '10:00')])]));
  expect([dayNames(phone), phone.slate.takes.length]).toEqual([['Day 1', 'Day 2'], 3]);
});

test('a second unit’s day is kept apart, matches by id the next time, and has one name on both devices', async () => {
  const secondUnit = plainFile([
    plainDay('u2', 2, [timed('t9', 9, 'good', '', '10:00')], { unit: 'Second', updatedAt: at('22:00') }),
  ]);
  const phone = await holding(original);
  expect((await phone.review(secondUnit)).days[0].suggested).toBe('copy');
  await phone.import(secondUnit);
  expect((await phone.import(secondUnit)).merged).toEqual({ projects: 1, days: 1, takes: 1 });
  expect(dayNames(phone)).toEqual(['Day 1', 'Day 2', 'Day 2b']);

  const other = await holding(secondUnit, 'u2');
  await other.import(await phone.export());
  expect([dayName(other.slate.day), dayNames(other)]).toEqual(['Day 2b', ['Day 1', 'Day 2', 'Day 2b']]);
});

test('a day kept as a copy gets new ids only where its own are in use', async () => {
  const phone = await holding(original);
  await phone.import(returned, 'merge', { d1: 'copy' });
  const { takes } = await phone.stored();
  expect([dayNames(phone), takes.length, phone.take('t1').rating]).toEqual([
    ['Day 1', 'Day 2', 'Day 2b'],
    6,
    'circle',
  ]);
  expect(takes.find(({ id }) => id === 't3').dayId).not.toBe('d1');
});

test('a day that Merge Projects moved merges where it lives now, and keeps its suffix', async () => {
  const phone = await holding(original);
  const target = phone.addProject('Target');
  phone.addDay(target, { date: '2025-06-10', dayNumber: 2 });
  phone.book.commit(mergeProjects('harbour', target.id, [...phone.book.state.days.values()]));
  expect((await phone.review(returned)).days[0].held.projectId).toBe(target.id);
  await phone.import(returned);
  expect([phone.book.state.projects.length, dayName(phone.slate.day), phone.slate.takes.length]).toEqual([
    1,
    'Day 2b',
    3,
  ]);
});

test('a day sent ahead of its shoot opens at the project’s counter', async () => {
  const phone = await Device.shooting({ prefix: 'A001C', number: 40, padding: 3 });
  const ahead = phone.addDay();
  phone.log();
  expect((await holding(await phone.export(ahead.id), ahead.id)).nextLabel).toBe('A001C041');
});
