import { closeTyping, hasPhrase, joinNotes, openForTyping, togglePhrase } from './notes';

test.each([
  ['', 'MOS', 'MOS'],
  ['MOS', 'MOS', ''],
  ['Glass in left hand', 'Boom', 'Glass in left hand, Boom'],
  ['Soft.', 'Focus', 'Soft. Focus'],
  ['MOS, sits on “never”', 'MOS', 'sits on “never”'],
  ['PU, mos, Boom', 'MOS', 'PU, Boom'],
  ['MOS, MOS', 'MOS', ''],
  ['Boom in frame', 'Boom', 'Boom in frame, Boom'],
  ['Almost', 'MOS', 'Almost, MOS'],
])('"%s" with %s toggled is "%s"', (notes, phrase, result) => {
  expect(togglePhrase(notes, phrase)).toBe(result);
});

test('only a note that says the take is wild counts as Wild', () => {
  const notes = ['Wild', 'PU, wild', 'Wild line from the porch', 'A wild swing', 'Wild eyes', 'Wilder'];
  expect(notes.map((note) => hasPhrase(note, 'Wild'))).toEqual([true, true, true, false, false, false]);
});

test.each(['', 'MOS'])('words typed after the Wild key leave it on, with "%s" before it', (notes) => {
  const wild = togglePhrase(notes, 'Wild');
  expect(hasPhrase(`${openForTyping(wild)}room tone`, 'Wild')).toBe(true);
  expect(closeTyping(openForTyping(wild))).toBe(wild);
  expect(togglePhrase(openForTyping(wild), 'Wild')).toBe(notes);
});

test('a take’s note has each of its clips’ notes once', () => {
  expect(joinNotes(['Boom', '', 'Soft', 'Boom'])).toBe('Boom\nSoft');
  expect(joinNotes(['Boom', 'Soft\nBoom'])).toBe('Soft\nBoom');
  expect(joinNotes(['No', 'Not sharp'])).toBe('No\nNot sharp');
});
