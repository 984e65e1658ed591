import { formatLabel } from './file-label';
import { nextReel, proposeFirstFile, rollOver } from './reels';

const count = (prefix) => ({ prefix, number: 43, padding: 3 });

test.each([
  ['A001C', 'A002C001'],
  ['A_0001C', 'A_0002C001'],
  ['A118_C', 'A119_C001'],
  ['DW0009C', 'DW0010C001'],
  ['a001c', 'a002c001'],
])('the card after %s starts at %s', (prefix, label) => {
  expect(formatLabel(nextReel(count(prefix)))).toBe(label);
});

test.each(['C', 'MVI_', 'P100', 'GH01', '254_', '', '20240218_A_FX3_C'])('"%s" has no reel', (prefix) => {
  expect(nextReel(count(prefix))).toBeUndefined();
});

test.each([
  ['B', 'A001C', 'B001C001'],
  ['C', 'A_0018C', 'C_0001C001'],
  ['B', 'DW0004C', 'B_0001C001'],
  ['b cam', 'A118_C', 'B001_C001'],
  ['Drone', 'A001C', 'C0001'],
  ['B', 'MVI_', 'C0001'],
])('camera %s beside %s is proposed %s', (camera, prefix, label) => {
  expect(formatLabel(proposeFirstFile(camera, count(prefix)))).toBe(label);
});

test.each([
  ['A_0001C', 1000, 3, 'A_0001D001'],
  ['a001c', 1002, 3, 'a001d003'],
  ['DSC_', 10000, 4, 'DSC_0001'],
  ['P100', 10000, 4, 'P1010001'],
  ['A_0001C', 999, 3, undefined],
  ['A001Z', 1000, 3, undefined],
  ['C', 100, 2, undefined],
])('%s at %d with %d digits rolls over to %s', (prefix, number, padding, label) => {
  const next = rollOver({ prefix, number, padding });
  expect(next && formatLabel(next)).toBe(label);
});
