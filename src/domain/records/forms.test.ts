import { counterForm, newDayForm, noteForm, projectForm, setupForm } from './forms';

const faultOf = (rule, text) => rule.safeParse(text).error?.issues[0].message;

test('text keeps what was typed apart from outer spaces, and an emoji counts once', () => {
  expect(setupForm.parse({ scene: ' R14b ', shot: '', takeNumber: ' ０７ ', description: '' })).toEqual({
    scene: 'R14b',
    shot: '',
    takeNumber: 7,
    description: '',
  });
  expect(faultOf(setupForm.shape.scene, '🎬'.repeat(20))).toBeUndefined();
  expect(counterForm.parse({ prefix: '', number: '0', padding: '1' })).toEqual({
    prefix: '',
    number: 0,
    padding: 1,
  });
});

test.each([
  ['2', 2, ''],
  [' 12 B', 12, 'b'],
  ['２ｃ', 2, 'c'],
])('the day number "%s" is %d with the suffix "%s"', (typed, dayNumber, daySuffix) => {
  expect(newDayForm.shape.dayNumber.parse(typed)).toEqual({ dayNumber, daySuffix });
});

test.each([
  [newDayForm.shape.dayNumber, 'b', 'Enter a number from 1, such as 2 or 2b'],
  [newDayForm.shape.dayNumber, '2b!', 'Enter a number from 1, such as 2 or 2b'],
  [projectForm.shape.name, '  ', 'Can’t be empty'],
  [projectForm.shape.name, 'x'.repeat(81), 'Use 80 characters or fewer'],
  [setupForm.shape.scene, '🎬'.repeat(21), 'Use 20 characters or fewer'],
  [noteForm.shape.notes, 'x'.repeat(2001), 'Use 2000 characters or fewer'],
  [noteForm.shape.notes, 'cut\0off', 'Remove the hidden character that can’t be stored'],
  [noteForm.shape.notes, 'half \ud83c', 'Remove the hidden character that can’t be stored'],
  [counterForm.shape.padding, '7', 'Enter a whole number from 1 to 6'],
  [counterForm.shape.number, '', 'Enter a whole number from 0 to 999,999,999'],
  [counterForm.shape.number, '1e3', 'Enter a whole number from 0 to 999,999,999'],
  [setupForm.shape.takeNumber, '0', 'Enter a whole number from 1 to 999,999,999'],
  [newDayForm.shape.date, '2025-02-29', 'Enter a real date, such as 2025-03-04'],
])('names the fault in case %#', (rule, text, message) => {
  expect(faultOf(rule, text)).toBe(message);
});
