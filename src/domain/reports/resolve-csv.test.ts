import { Device } from '@testing/device';
import { exported, twoCameraDays } from '@testing/exports';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { newCard, renameCamera, setCounter, stepFiles } from '@/commands/cameras';
import { coverageOf, FORMATS } from '@/commands/export';
import { describeSetup, goTo } from '@/commands/slate';
import { deleteTake } from '@/commands/takes';

const TIMECODE = 'The editor must untick matching by timecode.';

const brief = (device, scope = {}) =>
  FORMATS.resolve.brief(coverageOf(device.book.state, device.project, scope));
const rows = async (device, scope = {}) => parse(await exported(device, 'resolve', scope), { columns: true });
const names = async (device, scope = {}) => (await rows(device, scope)).map((row) => row['File Name']);
const nameFully = (device, take, fullName) => device.book.commit({ clips: [{ ...take.clips[0], fullName }] });

test('each clip with a file is a row, under Resolve’s column names and with no byte-order mark', async () => {
  const { device, second } = await twoCameraDays();
  expect(await exported(device, 'resolve', { dayId: second.id })).toBe(
    'File Name,Scene,Shot,Take,Good Take,Description,Comments,Keywords,Camera #,Roll Card #,Shoot Day\r\n' +
      'A001C007,10,,2,1,,,Circle,A,A001,2\r\n' +
      'C0002,10,,2,1,,,Circle,B,2,2\r\n',
  );
});

test('names that repeat give no file, and each camera’s card gives its own', async () => {
  const { device } = await twoCameraDays();
  const { refused, summary, cards } = brief(device);
  expect([refused, summary]).toEqual([true, expect.stringContaining('File names repeat (C0001 and C0002)')]);
  await expect(exported(device, 'resolve')).rejects.toThrow('File names repeat');

  expect(cards.map(({ camera, name }) => `${camera} ${name}`)).toEqual(['A A001', 'B 1', 'B 2']);
  const [alexa, sony, sonyAgain] = cards.map(({ key }) => ({ card: key }));
  expect(await names(device, sonyAgain)).toEqual(['C0001', 'C0002']);
  expect((await rows(device, sony)).map((row) => row.Keywords)).toEqual([
    'Bad, False start',
    'Good, PU',
    'Good, MOS',
  ]);
  expect((await rows(device, alexa))[1]).toMatchObject({
    'File Name': 'A001C002',
    'Good Take': '1',
    Description: 'Close-up, 50mm',
    Comments: 'Café door, PU',
  });
  expect(brief(device, alexa)).toMatchObject({
    summary: '6 clips, 3 circles',
    warnings: ['6 labels need Check card before Resolve can match them.', TIMECODE],
  });
  expect(brief(device, sony).warnings).toEqual([expect.stringContaining('also named C0001'), TIMECODE]);
});

test('a full name takes the label’s place, and needs no check', async () => {
  const device = await Device.shooting({ prefix: 'A001C', number: 1, padding: 3 });
  nameFully(device, device.log(), 'A001C001_250304_R1AB.mxf');
  device.log();
  device.do(deleteTake(device.log()));
  expect(await names(device)).toEqual(['A001C001_250304_R1AB.mxf', 'A001C002']);
  expect(brief(device).warnings[0]).toBe('1 label needs Check card before Resolve can match it.');
});

test('a name repeats whatever its extension and letter case', async () => {
  const device = await Device.shooting();
  nameFully(device, device.log('circle'), 'c0001.mp4');
  device.do(newCard('A', { prefix: 'C', number: 1, padding: 4 }));
  device.log('bad');
  expect(brief(device).refused).toBe(true);
});

test('a file that two takes claim is named, and left out of its card’s CSV', async () => {
  const device = await Device.shooting();
  device.log('bad');
  device.do(stepFiles(-1));
  device.log('circle');
  device.log();
  const scope = { card: brief(device).cards[0].key };
  expect(await names(device, scope)).toEqual(['C0002']);
  expect(brief(device, scope).warnings[0]).toBe(
    'Left out, since more than one take has the name: C0001 (1 T1 and 1 T2).',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nsecond line', ' =1', '\t1', '＝1'])(
  'a spreadsheet takes %j for text',
  async (notes) => {
    const device = await Device.shooting();
    device.edit(device.log(), { notes });
    expect((await rows(device))[0].Comments).toBe(`'${notes}`);
  },
);

test('another parser reads back every field of odd text', async () => {
  const unit = fc.constantFrom(...'",;\r\n\t =+-@\\%a0é夜😀\u2028\ufeff', '""', '\r\n', '","');
  const text = (maxLength) => fc.string({ unit, maxLength });
  const trimmed = (maxLength) => text(maxLength).map((typed) => typed.trim());
  const filled = (maxLength) => trimmed(maxLength).filter(Boolean);
  const fields = {
    scene: filled(6),
    shot: trimmed(3),
    camera: filled(6),
    prefix: text(8),
    description: trimmed(20),
    notes: text(40),
  };
  await fc.assert(
    fc.asyncProperty(fc.record(fields), async ({ scene, shot, camera, prefix, description, notes }) => {
      const device = await Device.shooting();
      device.do(setCounter('A', { prefix }), renameCamera('A', camera), goTo({ scene, shot, takeNumber: 7 }));
      device.do(describeSetup({ scene, shot }, description));
      device.edit(device.log('circle'), { notes });
      const [, ...read] = parse(await exported(device, 'resolve'));
      expect(read.flat().filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      expect(read.map((row) => row.map((cell) => cell.replace(/^'/, '')))).toEqual([
        [`${prefix}0001`, scene, shot, '7', '1', description, notes, 'Circle', camera, '1', '1'],
      ]);
    }),
    { seed: 15, numRuns: 80 },
  );
});
