import { Device } from '@testing/device';

import { addCamera, newCard, setCounter, stepFiles, switchCamera } from '@/commands/cameras';
import { shiftFiles } from '@/commands/cards';
import { addClip, deleteTake, editClip, restoreTake } from '@/commands/takes';

import { countOf } from './file-label';
import { offerShifts, offerShiftsForAdded, offerShiftsFromSameFile } from './repair';

const COUNT = { prefix: 'C', number: 42, padding: 3 };

async function shoot(takes, count = COUNT) {
  const phone = await Device.shooting(count);
  return [phone, ...Array.from({ length: takes }, () => phone.log())];
}

function correct(phone, { clips: [clip] }, fileLabel) {
  phone.do(editClip(clip, { fileLabel }));
  return offerShifts(phone.slate, clip, countOf(phone.slate.clip(clip.id)));
}

const shown = (phone) => `${phone.labels.join(', ')}; next ${phone.nextLabel}`;

test('shifts the later takes and the counter, leaves other cameras alone, and is one Undo', async () => {
  const [phone] = await shoot(1);
  phone.do(addCamera);
  const wrong = phone.log();
  phone.log();
  const offers = correct(phone, wrong, 'C045');
  expect(offers).toHaveLength(1);
  await phone.do(shiftFiles(offers[0]));
  expect(shown(phone)).toBe('C042, C045 C0001, C046 C0002; next C047 C0003');
  phone.undo();
  expect(shown(phone)).toBe('C042, C045 C0001, C044 C0002; next C045 C0003');
});

test('a deleted take among those shifted has the right label when it is restored', async () => {
  const [phone, before, wrong, next, , last] = await shoot(5);
  const deleted = [before, next, last];
  phone.do(...deleted.map(deleteTake));
  await phone.do(shiftFiles(correct(phone, wrong, 'C053')[0]), ...deleted.map(restoreTake));
  expect(shown(phone)).toBe('C042, C053, C054, C055, C056; next C057');
});

test('stops at a card change, even when the names do not show it', async () => {
  const [phone, wrong] = await shoot(2);
  phone.do(newCard('A', { ...COUNT, number: 44 }));
  phone.log();
  await phone.do(shiftFiles(correct(phone, wrong, 'C043')[0]));
  expect(shown(phone)).toBe('C043, C044, C044; next C045');
});

test('offers only the shift that stops where the counter was put right', async () => {
  const [phone, , second] = await shoot(6);
  phone.do(setCounter('A', { number: 49 }));
  const offers = correct(phone, second, 'C044');
  expect(offers).toHaveLength(1);
  await phone.do(shiftFiles(offers[0]));
  expect(shown(phone)).toBe('C042, C044, C045, C046, C047, C048; next C049');
});

test('a shift back stops where the count went back', async () => {
  const [phone, , second] = await shoot(3);
  phone.do(stepFiles(-1));
  phone.log();
  await phone.do(shiftFiles(correct(phone, second, 'C042')[0]));
  expect(shown(phone)).toBe('C042, C042, C043, C044; next C045');
});

test('the gap of a deleted take is no sign that the count was put right', async () => {
  const [phone, first, , third] = await shoot(4);
  phone.do(deleteTake(third));
  const offers = correct(phone, first, 'C043');
  expect(offers.map(({ moves }) => moves.map(({ to }) => to.number))).toEqual([[44, 46, 47], [44]]);
});

test('goes on through later days on the same card', async () => {
  const [phone, wrong] = await shoot(2);
  const second = phone.addDay();
  await phone.open(second);
  phone.log();
  await phone.open({ id: wrong.dayId });
  await phone.do(shiftFiles(correct(phone, wrong, 'C043')[0]));
  expect(shown(phone)).toBe('C043, C044; next C045');
  await phone.open(second);
  expect(shown(phone)).toBe('C045; next C046');
});

test.each([
  ['a001c044', null],
  ['A001C044_250304_R1AB.mxf', 'A001C044_250304_R1AB.mxf'],
  ['/Volumes/A001/a001c044_250304_r1ab.MXF', 'a001c044_250304_r1ab.MXF'],
])('%s gives the offer', async (typed, fullName) => {
  const [phone, wrong] = await shoot(2, { ...COUNT, prefix: 'A001C' });
  await phone.do(shiftFiles(correct(phone, wrong, typed)[0]));
  expect(shown(phone)).toBe('A001C044, A001C045; next A001C046');
  expect(phone.take(wrong).clips[0].fullName).toBe(fullName);
});

test.each([
  ['C044', 'C042, C044, C045, C046; next C047'],
  ['C045', 'C042, C045, C046, C047; next C048'],
  ['C042', 'C042, C042, C043, C044; next C045'],
])('after a correction to %s and a restart, the same-file mark still has the offer', async (label, after) => {
  const [phone, , wrong] = await shoot(4);
  correct(phone, wrong, label);
  await phone.restart();
  const offers = () =>
    phone.slate.takes.flatMap(({ clips: [clip] }) => offerShiftsFromSameFile(phone.slate, clip));
  const [one, other, ...rest] = offers();
  expect([other, rest]).toEqual([one, []]);
  await phone.do(shiftFiles(one));
  expect([shown(phone), offers()]).toEqual([after, []]);
});

test('offers nothing for a new prefix, the same number, or a shift out of range', async () => {
  const [phone, take] = await shoot(1);
  for (const edit of [{ prefix: 'D', number: 9 }, {}, { number: 999_999_999 }]) {
    expect(offerShifts(phone.slate, take.clips[0], { ...COUNT, ...edit })).toEqual([]);
  }
});

test('a clip added for a camera that has sat out the whole day offers to move its counter', async () => {
  const [phone] = await shoot(0);
  phone.do(addCamera);
  phone.log();
  phone.do(switchCamera('B'));
  await phone.open(phone.addDay());
  await phone.do(addClip(phone.log(), 'B'));
  const [offer] = offerShiftsForAdded(phone.slate, phone.slate.takes[0].clips[1]);
  await phone.do(shiftFiles(offer));
  expect(shown(phone)).toBe('C043 C0002; next C044 C0003');
});

describe('a missed New card', () => {
  const SONY = { prefix: 'C', number: 1, padding: 4 };
  const cards = (phone) => [
    ...phone.slate.takes.map(({ clips }) => clips[0].card).reverse(),
    phone.slate.state.lines[0].file.card,
  ];

  test('a label on the next reel takes the later takes and the counter with it', async () => {
    const [phone, , second] = await shoot(3, { ...COUNT, prefix: 'A001C' });
    const offers = correct(phone, second, 'A002C001_250304_R1AB.mxf');
    expect(offers).toMatchObject([{ opensCard: true }]);
    await phone.do(shiftFiles(offers[0]));
    expect(shown(phone)).toBe('A001C042, A002C001, A002C002; next A002C003');
    expect(phone.take(second).clips[0].fullName).toBe('A002C001_250304_R1AB.mxf');
  });

  test('a count that starts again goes on a card of its own, from the same-file mark too', async () => {
    const [phone, , , third] = await shoot(4, SONY);
    const [typed] = correct(phone, third, 'C0001');
    await phone.restart();
    const [offer] = offerShiftsFromSameFile(phone.slate, phone.take(third).clips[0]);
    expect(offer.moves.map(({ to }) => to)).toEqual(typed.moves.map(({ to }) => to));
    await phone.do(shiftFiles(offer));
    expect([shown(phone), cards(phone)]).toEqual(['C0001, C0002, C0001, C0002; next C0003', [1, 1, 2, 2, 2]]);
    phone.undo();
    expect(cards(phone)).toEqual([1, 1, 1, 1, 1]);
  });

  test.each([
    ['joins the card that was started late', 3, [1, 1, 2, 2, 2, 2]],
    ['keeps apart from the card after it', 1, [1, 1, 3, 3, 2, 2]],
  ])('%s', async (_name, number, expected) => {
    const [phone, , , third] = await shoot(4, SONY);
    phone.do(newCard('A', { ...SONY, number }));
    phone.log();
    await phone.do(shiftFiles(correct(phone, third, 'C0001')[0]));
    expect(cards(phone)).toEqual(expected);
  });
});
