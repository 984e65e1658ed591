import { nextScene, nextShot, setupKey } from './setups';

test.each([
  ['2', '3'],
  ['9', '10'],
  ['02', '03'],
  ['A', 'B'],
  ['H', 'J'],
  ['N', 'P'],
  ['I', 'J'],
  ['Z', 'AA'],
  ['AA', 'AB'],
  ['AZ', 'BA'],
  ['ZZ', 'AAA'],
  ['h', 'j'],
  ['2A', '2B'],
  ['A1', 'A2'],
  ['WIDE', 'WIDE2'],
])('shot %s leads to %s', (shot, next) => {
  expect(nextShot({ scene: '14', shot })).toEqual({ scene: '14', shot: next });
});

test.each([
  ['14', '14A'],
  ['14A', '14B'],
  ['14H', '14J'],
  ['14Z', '14AA'],
  ['A14', 'A14A'],
  ['R14B', 'R14C'],
])('with no shot, scene %s leads to %s', (scene, next) =>
  expect(nextShot({ scene, shot: '' })).toEqual({ scene: next, shot: '' }),
);

test('a scene named by a word gets numbered shots', () => {
  expect(nextShot({ scene: 'Interview', shot: '' })).toEqual({ scene: 'Interview', shot: '1' });
});

test('there is no next shot past the length limit', () => {
  expect(nextShot({ scene: '1', shot: '9999999999' })).toBeUndefined();
  expect(nextShot({ scene: '1'.repeat(20), shot: '' })).toBeUndefined();
});

test.each([
  ['14B', '', '15', ''],
  ['14', '3', '15', '1'],
  ['R14B', 'C', '15', 'A'],
  ['2-09', '', '2-10', ''],
])('the scene after %s / %s is %s / %s', (scene, shot, next, firstShot) => {
  expect(nextScene({ scene, shot })).toEqual({ scene: next, shot: firstShot });
});

test('setups ignore letter case, and keep the scene apart from the shot', () => {
  expect(setupKey('14é', 'a')).toBe(setupKey('14É', 'A'));
  expect(setupKey('1', '12')).not.toBe(setupKey('11', '2'));
});
