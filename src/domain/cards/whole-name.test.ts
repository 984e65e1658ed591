import { readCardFile } from './camera-file-names';
import { looksCutShort } from './whole-name';

const KNOWN = { prefix: 'A001C', number: 40, padding: 3 };

test.each([
  ['A001C04', undefined, true],
  ['C00', undefined, true],
  ['A001', KNOWN, true],
  ['A001C041', KNOWN, false],
  ['C007', undefined, false],
  ['MVI_0412', KNOWN, false],
  ['T07.WAV', KNOWN, false],
  ['T07', { prefix: 'T', number: 3, padding: 2 }, false],
])('%s, case %#', (typed, known, cutShort) => {
  expect(looksCutShort(typed, readCardFile(typed).next, known)).toBe(cutShort);
});
