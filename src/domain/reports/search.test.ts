import { Device } from '@testing/device';
import { twoCameraDays } from '@testing/exports';

import { coverageOf, FORMATS } from '@/commands/export';
import { goTo } from '@/commands/slate';
import { deleteTake } from '@/commands/takes';

import { takeName } from '../records/wording';
import { setupFacts } from './find-rows';
import { Catalogue } from './search';
import { scenesName } from './setup-logs';

function search(device, text, filter = 'all', dayId?) {
  const { project, days } = coverageOf(device.book.state, device.project, {});
  return new Catalogue(project, days).search({ text, filter, dayId });
}

const takes = (...query) => search(...query).flatMap((found) => found.takes.map(takeName));

async function withTakes(...slates) {
  const device = await Device.shooting();
  for (const [scene, shot = '', notes = ''] of slates) {
    device.do(goTo({ scene, shot, takeNumber: 1 }));
    device.edit(device.log(), { notes });
  }
  return device;
}

describe('on a two-day shoot', () => {
  let shoot;
  beforeAll(async () => (shoot = await twoCameraDays()));

  test.each([
    ['', 'all', ['2 T1', '10 T1', '10 T2', '14 T1', '14A / 2 T1', '14A / 2 T2', '114 T1']],
    ['', 'circled', ['2 T1', '10 T2', '14A / 2 T2']],
    ['', 'no-circle', ['14 T1', '114 T1']],
    ['14', 'circled', ['14A / 2 T2']],
    ['50MM', 'all', ['14A / 2 T1', '14A / 2 T2']],
    [' cafe ', 'all', ['14A / 2 T2']],
    ['close-up false', 'all', ['14A / 2 T1']],
    ['c0002', 'all', ['10 T2', '14A / 2 T2']],
    ['mos', 'no-circle', []],
  ])('%j under %s finds %j', (text, filter, expected) => {
    expect(takes(shoot.device, text, filter)).toEqual(expected);
  });

  test('No circle starts with the setups of the slate’s day', () => {
    expect(takes(shoot.device, '', 'no-circle', shoot.second.id)).toEqual(['114 T1', '14 T1']);
  });

  test('a setup’s facts cover all its takes, whichever of them match', () => {
    const [{ setup }] = search(shoot.device, 'mos');
    expect(setupFacts(setup, shoot.device.book.state.days)).toBe('Days 1 and 2 · 2 takes · circled T2');
  });

  test('the export panel names the same setups as No circle', () => {
    const { device, first } = shoot;
    expect(
      FORMATS.report.brief(coverageOf(device.book.state, device.project, { dayId: first.id })),
    ).toMatchObject({
      summary: '5 takes, 2 circles',
      warnings: ['No circle: 14'],
    });
  });
});

test('a scene and its lettered setups come before other matches', async () => {
  const device = await withTakes(['140'], ['3', '', 'As in 14'], ['14b'], ['A14'], ['14'], ['14A'], ['15']);
  expect(takes(device, '14')).toEqual(['14 T1', '14A T1', '14b T1', '3 T1', '140 T1', 'A14 T1']);
});

test.each(['14a / 2', '14A/2', '14A 2'])('%j leads with that setup', async (text) => {
  const device = await withTakes(['14A', '2'], ['14A', '1'], ['2', '', '14A/2']);
  expect(takes(device, text)[0]).toBe('14A / 2 T1');
});

test.each([
  ['Zoe\u0308’s line', "zoë's"],
  ['Straße', 'STRASSE'],
  ['Søren, Łukasz', 'soren lukasz'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['İstanbul', 'istanbul'],
  ['Ｃ９', 'c9'],
  ['夜の水泳', '水泳'],
  ...['%', '_', '.*', '[a-', '\\', '(', "'; --", '$&'].map((text) => [`x ${text} y`, text]),
])('the note %j, and no other, is found by %j', async (notes, text) => {
  expect(takes(await withTakes(['1', '', 'plain'], ['2', '', notes]), text)).toEqual(['2 T1']);
});

test('a search follows a full name, an edit and a removal', async () => {
  const device = await Device.shooting();
  const [first, second] = [device.log(), device.log()];
  expect(takes(device, 'r1ab')).toEqual([]);
  device.book.commit({ clips: [{ ...first.clips[0], fullName: 'C0001_R1AB.mxf' }] });
  device.edit(second, { notes: 'Not R1AB' });
  expect(takes(device, 'r1ab')).toEqual(['1 T1', '1 T2']);
  device.do(deleteTake(first));
  expect(takes(device, 'r1ab')).toEqual(['1 T2']);
});

test('a day’s scenes are named without their setups’ letters', () => {
  expect(scenesName(['14B', '10', 'R14A', '14', '2', 'Chase'])).toBe('Scenes 2, 10, 14, Chase, R14');
  expect([scenesName(['40A']), scenesName([])]).toEqual(['Scene 40', '']);
});
