import { Device } from '@testing/device';

import { suggestDay } from '@/domain/records/days';
import { calendarDate, dayName } from '@/domain/records/wording';
import { fileWarnings } from '@/domain/slate/advice';
import { hasWrapped, lateTakes } from '@/domain/slate/today';

import { addCamera, setCounter, stepFiles, switchCamera } from './cameras';
import { changeDay, deleteDay, moveLateTakes, proposedDay, startToday } from './days';
import { deleteProject, mergeProjects } from './projects';
import { reverse } from './reversal';
import { goTo, logTake, nextShot } from './slate';

const DAY_MS = 86_400_000;
const good = logTake('good');
const warnings = ({ slate }) => fileWarnings(slate, slate.state.lines[0]);

async function labelOn(phone, day) {
  await phone.open(day);
  return phone.nextLabel;
}

test('a new day takes the autofill camera, then the project’s, then the previous day’s, then A', async () => {
  const phone = await Device.start();
  const project = phone.addProject();
  const days = [phone.addDay(project, { camera: 'P', dayNumber: 7 })];
  const settings = { ...phone.book.state.settings, autofillCamera: 'F' };
  const withDefault = { ...project, defaultCamera: 'D' };
  expect(suggestDay(withDefault, days, { ...settings, autofillEnabled: true }, '2025-03-05')).toEqual({
    date: '2025-03-05',
    dayNumber: 8,
    daySuffix: '',
    unit: '',
    camera: 'F',
  });
  expect(suggestDay(withDefault, days, settings, '').camera).toBe('D');
  expect(suggestDay(project, days, settings, '').camera).toBe('P');
  expect(suggestDay(project, [], settings, '')).toMatchObject({ camera: 'A', dayNumber: 1 });
});

test('days that share a date and number get b, c and on past z, and a new date keeps it', async () => {
  const phone = await Device.start();
  const project = phone.addProject();
  const days = Array.from({ length: 28 }, () => phone.addDay(project, { dayNumber: 2 }));
  expect([0, 1, 2, 25, 26].map((at) => dayName(days[at]))).toEqual([
    'Day 2',
    'Day 2b',
    'Day 2c',
    'Day 2z',
    'Day 2aa',
  ]);
  await phone.open(days[1]);
  await phone.do(changeDay({ date: '2025-03-09' }));
  expect(dayName(phone.slate.day)).toBe('Day 2b');
});

describe('a day added in advance', () => {
  let phone, first, second;
  beforeEach(async () => {
    phone = await Device.shooting({ prefix: 'C', number: 1, padding: 4 });
    [first, second] = [phone.slate.day, phone.addDay()];
  });

  test('opens as the day before wrapped, with its cameras, and stops following once it has a take', async () => {
    await phone.do(addCamera, addCamera, nextShot, good, switchCamera('C'));
    expect(await labelOn(phone, second)).toBe('C0002 C0002 C0002');
    expect(phone.slate.state).toMatchObject({
      scene: '1A',
      takeNumber: 1,
      lines: [true, true, false].map((rolling) => ({ rolling })),
    });
    phone.log();
    await phone.open(first);
    await phone.do(stepFiles(-1));
    expect(await labelOn(phone, second)).toBe('C0003 C0003 C0002');
  });

  test('with another camera than the day before has that camera alone', async () => {
    phone.log();
    await phone.open(phone.addDay(phone.project, { camera: 'B' }));
    expect(phone.slate.state.lines).toMatchObject([{ camera: 'B', file: { checked: false } }]);
  });

  test('keeps following the counter when only its scene is set', async () => {
    await phone.open(second);
    await phone.do(goTo({ scene: '9', shot: '', takeNumber: 1 }));
    await phone.open(first);
    await phone.do(good, good);
    expect([await labelOn(phone, second), phone.slate.state.scene]).toEqual(['C0003', '9']);
  });

  test.each([false, true])(
    'follows again after a take on the wrong day is undone (restart: %s)',
    async (restart) => {
      await phone.open(second);
      phone.log();
      if (restart) await phone.restart();
      phone.undo();
      await phone.open(first);
      await phone.do(good, good);
      expect(await labelOn(phone, second)).toBe('C0003');
    },
  );

  test('follows shooting order, not the day that was touched last', async () => {
    await phone.do(good, good);
    await phone.open(second);
    await phone.do(good, good, good);
    await phone.open(first);
    await phone.do(stepFiles(1), stepFiles(-1));
    expect(await labelOn(phone, phone.addDay())).toBe('C0006');
  });

  test('whose counter was set is offered the next free number once the day before has used it', async () => {
    await phone.open(second);
    await phone.do(setCounter('A', { number: 2 }));
    await phone.open(first);
    await phone.do(good, good, good, stepFiles(1));
    await phone.open(second);
    expect(warnings(phone)).toMatchObject([
      { flag: 'Used', text: 'C0002 is already used on Day 1', remedy: { number: 5 } },
    ]);
  });

  test('keeps its next file when the day before is deleted, and follows again when that is undone', async () => {
    await phone.do(good, good);
    const before = await phone.stored();
    const reversal = await deleteDay(phone.book, first);
    expect([await labelOn(phone, second), warnings(phone)]).toEqual(['C0003', []]);
    await reverse(phone.book, reversal);
    expect((await phone.stored()).takes).toEqual(before.takes);
    await phone.open(first);
    phone.log();
    expect(await labelOn(phone, second)).toBe('C0004');
  });

  test('keeps its next file when another project is merged in', async () => {
    await phone.do(good);
    const other = phone.addProject('Other');
    await phone.open(phone.addDay(other, { dayNumber: 1 }));
    await phone.do(setCounter('A', { prefix: 'DJI_' }), good);
    const otherNext = phone.addDay(other, { dayNumber: 3 });
    await mergeProjects(phone.book, other, phone.project);
    expect([await labelOn(phone, second), await labelOn(phone, otherNext)]).toEqual(['C0002', 'DJI_0002']);
  });
});

test('each unit follows its own days, a new unit is unchecked, and Add Day proposes the unit last logged', async () => {
  const phone = await Device.start();
  const project = phone.addProject();
  const main = phone.addDay(project, { unit: 'Main' });
  await phone.open(main);
  await phone.do(good);
  await phone.open(phone.addDay(project, { dayNumber: 1, unit: 'Second' }));
  expect([phone.nextLabel, warnings(phone)[0].flag]).toEqual(['C0002', 'Unchecked']);
  await phone.do(setCounter('A', { prefix: 'DJI_' }), good);
  expect(proposedDay(phone.book, project).unit).toBe('Second');
  expect([await labelOn(phone, phone.addDay(project, { unit: 'main' })), warnings(phone)]).toEqual([
    'C0002',
    [],
  ]);
});

test('two mornings later the day has wrapped, and takes logged anyway move to today in one step', async () => {
  const phone = await Device.shooting();
  await phone.do(addCamera, good);
  phone.clock.now += 7 * 3_600_000;
  expect(hasWrapped(phone.slate.day, phone.clock.now)).toBe(false);
  phone.clock.now += 2 * DAY_MS;
  expect(hasWrapped(phone.slate.day, phone.clock.now)).toBe(true);

  await phone.do(nextShot, good, good);
  const old = phone.slate.day;
  expect(lateTakes(phone.slate, phone.clock.now)).toHaveLength(2);
  const today = startToday(phone.book, old);
  await phone.do(moveLateTakes(today.id));
  expect([phone.labels, phone.slate.state.scene]).toEqual([['C0001 C0001'], '1']);
  await phone.open(today);
  expect([today.date, phone.labels.length, phone.nextLabel]).toEqual([
    calendarDate(new Date(phone.clock.now)),
    2,
    'C0004 C0004',
  ]);
  expect(phone.slate.state).toMatchObject({ scene: '1A', takeNumber: 3 });
  expect(startToday(phone.book, old).id).toBe(today.id);

  phone.undo();
  expect([phone.labels, await labelOn(phone, old), phone.labels.length]).toEqual([[], 'C0004 C0004', 3]);
});

test('merging projects moves every day, suffixes only a clash, fills blanks, and can be undone', async () => {
  const phone = await Device.start();
  const source = phone.addProject('Source', { productionTitle: 'Harbour', director: 'First' });
  const target = phone.addProject('Target', { director: 'Second' });
  await phone.open(phone.addDay(source));
  phone.log();
  phone.addDay(source, { dayNumber: 1 });
  phone.addDay(source, { dayNumber: 2 });
  phone.addDay(target, { dayNumber: 1 });
  const reversal = await mergeProjects(phone.book, source, target);
  const { projects, shoot_days, takes } = await phone.stored();
  expect(projects).toMatchObject([{ name: 'Target', productionTitle: 'Harbour', director: 'Second' }]);
  expect([shoot_days.map(dayName).sort(), takes.length]).toEqual([['Day 1', 'Day 1b', 'Day 1c', 'Day 2'], 1]);
  await expect(mergeProjects(phone.book, target, target)).rejects.toThrow('itself');

  await reverse(phone.book, reversal);
  await phone.restart();
  expect(phone.book.state.projects).toMatchObject([
    { name: 'Source' },
    { name: 'Target', productionTitle: null },
  ]);
  expect([phone.slate.days.map(dayName), phone.labels]).toEqual([['Day 1', 'Day 1b', 'Day 2'], ['C0001']]);
});

test('a deleted project comes back whole, with its removed takes', async () => {
  const phone = await Device.shooting();
  await phone.do(good, good);
  phone.undo();
  await phone.book.flush();
  await phone.launch(phone.db.close());
  const { takes } = await phone.stored();
  await reverse(phone.book, await deleteProject(phone.book, phone.project.id));
  expect([(await phone.stored()).takes, phone.labels, phone.removed.length]).toEqual([takes, ['C0001'], 1]);
});
