import { Device } from '@testing/device';

import { editDay, suggestDay } from './days';
import { mergeProjects } from './projects';
import { dayName } from './wording';

test('a new day takes the autofill camera, then the project’s, then the previous day’s, then A', async () => {
  const phone = await Device.start();
  const project = phone.addProject();
  const days = [phone.addDay(project, { camera: 'P', dayNumber: 7 })];
  const settings = { ...phone.book.state.settings, autofillCamera: 'F' };
  const withDefault = { ...project, defaultCamera: 'D' };
  expect(suggestDay(withDefault, days, { ...settings, autofillEnabled: true }, '2025-03-05')).toEqual({
    date: '2025-03-05',
    dayNumber: 8,
    unit: '',
    camera: 'F',
  });
  expect(suggestDay(withDefault, days, settings, '').camera).toBe('D');
  expect(suggestDay(project, days, settings, '').camera).toBe('P');
  expect(suggestDay(project, [], settings, '')).toMatchObject({ camera: 'A', dayNumber: 1 });
});

test('days that share a date and number get b, c and on past z, and lose it with a new number', async () => {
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
  expect(dayName(editDay(days[1], days, { dayNumber: 3 }, phone.now))).toBe('Day 3');
  expect(dayName(editDay(days[1], days, { unit: 'Second' }, phone.now))).toBe('Day 2b');
});

test('merging projects moves every day with its takes, and suffixes only a clash', async () => {
  const phone = await Device.shooting();
  phone.log();
  const [source, target] = [phone.project, phone.addProject('Target')];
  phone.addDay(source, { dayNumber: 1 });
  phone.addDay(source, { dayNumber: 2 });
  phone.addDay(target, { dayNumber: 1 });
  phone.book.commit(mergeProjects(source.id, target.id, [...phone.book.state.days.values()]));
  const { projects, shoot_days, takes } = await phone.stored();
  expect(projects.map(({ name }) => name)).toEqual(['Target']);
  expect(shoot_days.map(dayName).sort()).toEqual(['Day 1', 'Day 1b', 'Day 1c', 'Day 2']);
  expect(takes).toHaveLength(1);
  expect(() => mergeProjects(target.id, target.id, [])).toThrow('itself');
});
