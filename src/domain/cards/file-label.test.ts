import { countOf, formatLabel, readLabel } from './file-label';

test.each([
  ['A001C', 42, 3, 'A001C042'],
  ['', 0, 5, '00000'],
  ['C', 1000, 3, 'C1000'],
])('"%s", %d and %d digits give %s', (prefix, number, padding, label) => {
  expect(formatLabel({ prefix, number, padding })).toBe(label);
});

test.each([
  ['A001C0042', undefined, { prefix: 'A001C', number: 42, padding: 4 }],
  ['P1001342', undefined, { prefix: 'P100', number: 1342, padding: 4 }],
  ['GH010074', { prefix: 'GH01', number: 1, padding: 4 }, { prefix: 'GH01', number: 74, padding: 4 }],
  ['C1000', { prefix: 'C', number: 999, padding: 3 }, { prefix: 'C', number: 1000, padding: 3 }],
  ['wild track', undefined, undefined],
])('reads the parts of %s', (label, known, parts) => {
  const file = readLabel(label, known);
  expect(file.fileLabel).toBe(label);
  expect(countOf(file)).toEqual(parts);
});
