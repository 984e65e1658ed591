import { picked } from '@testing/device';
import { plainDay, plainFile, plainTake } from '@testing/files';

import { FileRefusal, readProjectFile } from './read-file';

const take = plainTake('t1', '8', 1, 'good', 'C0001', { notes: 'Quai, 夜 {["\\' });
const file = plainFile([plainDay('d1', 1, [take])]);
const withTake = (edit) => plainFile([plainDay('d1', 1, [{ ...take, ...edit }])]);

async function causeOf(choice) {
  const refusal = await readProjectFile(choice).catch((error) => error);
  expect(refusal).toBeInstanceOf(FileRefusal);
  return refusal.message;
}

test.each([
  'a.takelog',
  'A.TAKELOG',
  'a.takelog.json',
  'a.takelog.TXT',
  'a.takelog.bin',
  'a (1).takelog',
  'a.takelog (1)',
  'a.takelog (2).json',
  'a.takelog 2.json',
  'a.takelog[1].json',
  'a.takelog - Copy.json',
  'Night Swim',
  'Ep. 3 Pilot v1.2',
  'DOC-20250304-WA0001.',
  'attachment.BIN',
])('accepts the name %s', async (name) =>
  expect((await readProjectFile(picked(file, name))).days).toHaveLength(1),
);

test.each(['a.json', 'a.txt', 'takelog.json', 'C0001.MP4', 'a.7z', 'a.bin.zip', 'a.binx'])(
  'refuses the name %s',
  async (name) => {
    expect(await causeOf(picked(file, name))).toMatch('.takelog');
  },
);

test('a byte-order mark, CRLF, indents, key order, nulls and unknown keys make no difference', async () => {
  const reversed = (_key, value) =>
    value?.constructor === Object
      ? { lens: [35], ...Object.fromEntries(Object.entries(value).reverse()) }
      : value;
  const saved = `\ufeff${JSON.stringify(file, reversed, '\t').replaceAll('\n', '\r\n')}\r\n`;
  expect(await readProjectFile(picked(saved))).toEqual(await readProjectFile(picked(file)));
  await expect(
    readProjectFile(picked(withTake({ shot: null, updatedAt: null, editedAt: null }))),
  ).resolves.toBeDefined();
});

test('times with an offset become UTC', async () => {
  const { days } = await readProjectFile(picked(withTake({ updatedAt: '2025-06-10T01:30:00+02:00' })));
  expect(days[0].takes[0].updatedAt).toBe('2025-06-09T23:30:00.000Z');
});

test('a file over 20 MB is refused unread, and one that hid its size once it is read', async () => {
  const read = jest.fn();
  expect(await causeOf({ name: 'a.takelog', size: 20 * 1024 * 1024 + 1, read })).toMatch('20 MB');
  expect(read).not.toHaveBeenCalled();
  const padded = (size) => ({ ...picked(JSON.stringify(plainFile([])).padEnd(size)), size: 0 });
  expect(await causeOf(padded(20 * 1024 * 1024 + 1))).toMatch('20 MB');
  await expect(readProjectFile(padded(20 * 1024 * 1024))).resolves.toMatchObject({ days: [] });
});

test.each([
  ['', 'It is empty'],
  ['Dear editor,', 'does not hold a Take Log project'],
  ['[]', 'does not hold a Take Log project'],
  [JSON.stringify(file).slice(0, 90), 'damaged or incomplete'],
  [Buffer.from(`\ufeff${JSON.stringify(file)}`, 'utf16le'), 'UTF-8'],
  [`{"x":${'['.repeat(1_000_000)}`, 'nested too deeply'],
  [{ ...file, formatVersion: 2 }, 'newer version'],
  [{ ...file, formatVersion: '1' }, 'formatVersion'],
  [{ ...file, project: undefined }, 'File, project: Missing'],
  [{ ...file, days: {} }, 'File, days: Must be a list'],
  [plainFile([0]), 'Day entry 1: Must be an object'],
  [plainFile(Array(2001).fill(0)), 'It has more than 2,000 days'],
  [plainFile([plainDay('d1', 1, Array(30_001).fill(0))]), 'Day entry 1 has more than 30,000 takes'],
  [plainFile([plainDay('d1', 1, [], { counters: Array(101).fill(0) })]), 'more than 100 cameras'],
  [plainFile([plainDay('d1', 1, [], { date: '2025-02-30' })]), 'Day entry 1, date: Enter a real date'],
  [withTake({ rating: 'great' }), 'take entry 1, rating: Must be good, bad or circle'],
  [withTake({ takeNumber: '3' }), 'takeNumber: Enter a whole number'],
  [withTake({ notes: 'x'.repeat(2001) }), 'notes: Use 2000 characters or fewer'],
  [withTake({ updatedAt: '2025-06-10 10:00' }), 'updatedAt: Must be a time with its zone'],
  [plainFile([plainDay('d1', 1), plainDay('d1', 2)]), 'The id “d1” appears twice'],
  [plainFile([plainDay('d1', 1, [take]), plainDay('d2', 2, [take])]), 'The id “t1” appears twice'],
])('names the cause in case %#', async (content, cause) => {
  expect(await causeOf(picked(content))).toMatch(cause);
});
