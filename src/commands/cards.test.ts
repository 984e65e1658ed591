import { Device } from '@testing/device';

import { suggestTake } from '@/domain/cards/added-takes';
import { readListing } from '@/domain/cards/card-listing';
import { checkCards, faultCount, NO_CHOICES } from '@/domain/cards/check';
import { takeName } from '@/domain/records/wording';

import { addCamera, newCard, setCounter, stepFiles, switchCamera } from './cameras';
import { applyCheck } from './cards';
import { deleteTake, editClip } from './takes';

const FIRST = { prefix: 'C', number: 1, padding: 4 };
const sony = (...numbers) => numbers.map((number) => `C${String(number).padStart(4, '0')}.MP4`).join('\n');
const shown = (phone) => `${phone.labels.join(', ')}; next ${phone.nextLabel}`;
const logs = (phone, count) => Array.from({ length: count }, () => phone.log());

async function shoot(takes, count = FIRST) {
  const phone = await Device.shooting(count);
  return [phone, ...logs(phone, takes)];
}

const check = (phone, text, choices = NO_CHOICES) => checkCards(phone.slate, readListing(text), choices);

function apply(phone, text, ...repairs) {
  const [{ log }] = check(phone, text).cards;
  return phone.do(applyCheck(readListing(text), { answers: {}, repairs: { [log.key]: repairs } }));
}

function answering(phone, text, ...picks) {
  const { questions } = check(phone, text);
  const answers = picks.map((pick, index) => [questions[index].id, questions[index].candidates[pick].id]);
  return { ...NO_CHOICES, answers: Object.fromEntries(answers) };
}

function adding(phone, text, number) {
  return { kind: 'add', number, ...suggestTake(phone.slate, check(phone, text).cards[0], number) };
}

test('a file skipped just before New card is no fault', async () => {
  const [phone] = await shoot(2, { prefix: 'A001C', number: 1, padding: 3 });
  phone.do(stepFiles(1), newCard('A', { prefix: 'A002C', number: 1, padding: 3 }));
  const [card] = check(phone, [1, 2, 3, 4].map((number) => `A001C00${number}.mxf`).join('\n')).cards;
  expect([card.skipped, card.unlogged]).toEqual([[3], [4]]);
});

test('Apply keeps full names, a new label drops one, and Undo takes it all back', async () => {
  const [phone, first] = await shoot(2, { prefix: 'A001C', number: 1, padding: 3 });
  const fullNames = () => phone.slate.takes.map(({ clips }) => clips[0].fullName).reverse();
  const names = ['A001C001_250304_R1AB.mxf', 'A001C002_250304_R1AB.mxf', 'A001C003_250304_R1AB.mxf'];
  await apply(phone, names.join('\n'));
  await apply(phone, names.join('\n').replaceAll('.mxf', ''));
  expect([fullNames(), phone.nextLabel, phone.undoName]).toEqual([
    names.slice(0, 2),
    'A001C004',
    'Check card',
  ]);
  await phone.do(editClip(phone.take(first).clips[0], { fileLabel: 'A001C009' }));
  expect(fullNames()).toEqual([null, names[1]]);
  phone.undo();
  phone.undo();
  expect([fullNames(), phone.nextLabel]).toEqual([[null, null], 'A001C003']);
});

test('a skipped file and a deleted take’s file are no faults', async () => {
  const [phone] = await shoot(1);
  phone.do(stepFiles(1));
  phone.do(deleteTake(logs(phone, 2)[1]));
  phone.do(newCard('A', { ...FIRST, number: 100 }));
  const [card] = check(phone, sony(1, 2, 3, 4)).cards;
  expect([card.skipped, faultCount(card)]).toEqual([[2, 4], 0]);
});

test('an undone take does not hide a stray roll', async () => {
  const [phone] = await shoot(4);
  phone.undo();
  expect(check(phone, sony(1, 2, 3, 4)).cards[0]).toMatchObject({ skipped: [], unlogged: [4] });
});

test('takes logged after the list are no faults, and the counter stays past them', async () => {
  const [phone] = await shoot(4);
  const [card] = check(phone, sony(1, 2)).cards;
  expect([card.later.length, faultCount(card)]).toEqual([2, 0]);
  await apply(phone, sony(1, 2));
  expect(phone.nextLabel).toBe('C0005');
  phone.do(newCard('A', { ...FIRST, number: 100 }));
  expect(faultCount(check(phone, sony(1, 2)).cards[0])).toBe(2);
});

test.each([
  [9, 'C0004'],
  [2, 'C0004'],
])('a counter at %d goes to %s', async (number, label) => {
  const [phone] = await shoot(3);
  phone.do(setCounter('A', { number }));
  await apply(phone, sony(1, 2, 3));
  expect(phone.nextLabel).toBe(label);
});

test('a stray roll that the counter was put right for shifts only as far as the gap', async () => {
  const [phone] = await shoot(3);
  phone.do(stepFiles(1));
  phone.log();
  await apply(phone, sony(1, 2, 3, 4, 5), { kind: 'stray', number: 2, toEnd: false });
  expect(shown(phone)).toBe('C0001, C0003, C0004, C0005; next C0006');
});

test('a clip that was deleted from the card leaves the later labels alone', async () => {
  const [phone, , second] = await shoot(3);
  expect(check(phone, sony(1, 3)).cards[0].missing.map(({ clip }) => clip.id)).toEqual([second.id]);
  await apply(phone, sony(1, 3), { kind: 'noFile', clipId: second.id, toEnd: false });
  expect(shown(phone)).toBe('C0001, , C0003; next C0004');
});

test('two takes on one file are a fault, and neither gets the name', async () => {
  const [phone, , second] = await shoot(3);
  phone.do(stepFiles(-1));
  phone.log();
  expect(check(phone, sony(1, 2, 3)).cards[0]).toMatchObject({
    shared: { length: 2 },
    matches: { length: 2 },
  });
  await apply(phone, sony(1, 2, 3), { kind: 'noFile', clipId: second.id, toEnd: false });
  expect(shown(phone)).toBe('C0001, , C0002, C0003; next C0004');
});

test('a still that took a number is a stray roll', async () => {
  const [phone] = await shoot(3, { ...FIRST, prefix: 'MVI_' });
  const list = 'MVI_0001.MP4 IMG_0002.JPG MVI_0003.MP4 MVI_0004.MP4 IMG_0005.JPG';
  expect(check(phone, list).cards[0]).toMatchObject({ missing: [{ number: 2 }], unlogged: [4] });
  await apply(phone, list, { kind: 'stray', number: 2, toEnd: true });
  expect(shown(phone)).toBe('MVI_0001, MVI_0003, MVI_0004; next MVI_0006');
});

test('shifts across 9999', async () => {
  const [phone] = await shoot(2, { prefix: 'DSC_', number: 9998, padding: 4 });
  await apply(phone, 'DSC_0001.MOV DSC_9998.MOV DSC_9999.MOV', { kind: 'stray', number: 9999, toEnd: true });
  expect(shown(phone)).toBe('DSC_9998, DSC_0001; next DSC_0002');
});

test('an added take goes in its place, and the slate moves past it', async () => {
  const [phone] = await shoot(1);
  phone.do(stepFiles(1));
  phone.log();
  await apply(phone, sony(1, 2, 3), adding(phone, sony(1, 2, 3), 2));
  expect(shown(phone)).toBe('C0001, C0002, C0003; next C0004');
  expect([phone.slate.takes.map(takeName), phone.slate.state.takeNumber]).toEqual([
    ['1 T2', '1 T3', '1 T1'],
    4,
  ]);
});

test('an added clip joins the take that its camera was left off', async () => {
  const phone = await Device.shooting({ prefix: 'A001C', number: 1, padding: 3 });
  phone.do(addCamera);
  phone.log();
  phone.do(switchCamera('B'));
  phone.log('circle');
  const list = 'B001C001.mov B001C002.mov';
  await apply(phone, list, adding(phone, list, 2));
  expect(shown(phone)).toBe('A001C001 B001C001, A001C002 B001C002; next A001C003 B001C003');
  expect(phone.slate.takes[0].clips.map(({ rating }) => rating)).toEqual(['circle', 'circle']);
});

describe('which card', () => {
  async function twoCameras() {
    const phone = await Device.shooting(FIRST);
    phone.do(addCamera);
    logs(phone, 2);
    return phone;
  }

  test('asks when two cameras have the names, and changes only the one chosen', async () => {
    const phone = await twoCameras();
    expect(check(phone, sony(1, 2, 3))).toMatchObject({
      cards: [],
      questions: [{ candidates: { length: 2 } }],
    });
    await phone.do(applyCheck(readListing(sony(1, 2, 3)), answering(phone, sony(1, 2, 3), 1)));
    expect(phone.nextLabel).toBe('C0003 C0004');
  });

  test('asks for each of two folders with the same names, and gives no card to both', async () => {
    const phone = await twoCameras();
    const list = 'One/C0001.MP4\nOne/C0002.MP4\nTwo/C0001.MP4\nTwo/C0002.MP4';
    const { questions } = check(phone, list, answering(phone, list, 1));
    expect(questions.map(({ candidates }) => candidates.map(({ logs }) => logs[0].camera))).toEqual([
      ['A', 'B'],
      ['A'],
    ]);
  });

  test('takes a report’s copies of one card as that card', async () => {
    const [phone] = await shoot(1);
    expect(check(phone, 'RAID/C0001.MP4\nShuttle/C0001.MP4')).toMatchObject({
      cards: { length: 1 },
      questions: [],
    });
  });

  test('parts one list between cards that kept counting, but asks about a list that barely reaches the second', async () => {
    const [phone] = await shoot(3);
    phone.do(newCard('A', { ...FIRST, number: 4 }));
    logs(phone, 3);
    expect(check(phone, sony(1, 2, 3, 4, 5, 6)).cards.map(({ matches }) => matches.length)).toEqual([3, 3]);
    expect(check(phone, sony(1, 2, 3, 4))).toMatchObject({
      cards: [],
      questions: [{ candidates: { length: 3 } }],
    });
  });

  test('relabels takes that were logged under other names, only when asked', async () => {
    const [phone] = await shoot(2);
    const list = 'GX010118.MP4 GX010119.MP4';
    expect(check(phone, list)).toMatchObject({ cards: [], questions: [{ fits: false }] });
    await phone.do(applyCheck(readListing(list), answering(phone, list, 0)));
    expect(shown(phone)).toBe('GX010118, GX010119; next GX010120');
  });

  test('sets a new day’s unchecked counter from the card', async () => {
    const phone = await Device.shooting();
    await apply(phone, sony(73, 74));
    expect(phone.slate.state.lines[0].file).toMatchObject({ number: 75, checked: true });
  });
});
