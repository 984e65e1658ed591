import { flushTyping, saveAfterPause, saveOnCommit } from './typing';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(flushTyping);

test('typing without a pause is saved at least once a second, and once more when it stops', () => {
  const field = {};
  const saves = [];
  for (let typed = 1; typed <= 50; typed++) {
    saveAfterPause(field, () => saves.push({ typed, at: Date.now() }));
    jest.advanceTimersByTime(100);
  }
  jest.runAllTimers();
  const gaps = saves.map(({ at }, index) => at - (saves[index - 1]?.at ?? 0));
  expect(Math.max(...gaps)).toBeLessThan(1000);
  expect(saves.length).toBeLessThan(10);
  expect(saves.at(-1)).toEqual({ typed: 50, at: 4900 + 300 });
});

test('text that waits for its commit is never saved by a timer', () => {
  const field = {};
  const save = jest.fn();
  saveAfterPause(field, save);
  saveOnCommit(field, save);
  jest.runAllTimers();
  expect(save).not.toHaveBeenCalled();
  flushTyping();
  expect(save).toHaveBeenCalledTimes(1);
});
