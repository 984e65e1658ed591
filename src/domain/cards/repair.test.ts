import { Device } from '@testing/device';

import { applyShift, offerShifts, revertShift } from './repair';
import { nudgeFile, startCard } from '../slate/slate';

const COUNT = { prefix: 'C', number: 7, padding: 3 };

function correct(phone, take, number) {
  phone.edit(take, { fileLabel: `C${String(number).padStart(3, '0')}` });
  return offerShifts(phone.slate, take, { ...COUNT, number });
}

test('shifts the later takes and the counter, leaves other cameras alone, and can be taken back', async () => {
  const phone = await Device.shooting(COUNT);
  phone.log();
  const wrong = phone.log();
  await phone.switchTo('B');
  phone.log();
  await phone.switchTo('A');
  phone.log();
  const [shift] = correct(phone, wrong, 10);
  const before = phone.slate;
  phone.act((slate, now) => applyShift(slate, shift, now));
  expect([...phone.labels, phone.nextLabel]).toEqual(['C007', 'C010', 'C0001', 'C011', 'C012']);
  phone.act((slate, now) => revertShift(slate, before, wrong, shift, now));
  expect([...phone.labels, phone.nextLabel]).toEqual(['C007', 'C008', 'C0001', 'C009', 'C010']);
});

test('stops at a card change, even when the names do not show it', async () => {
  const phone = await Device.shooting(COUNT);
  const wrong = phone.log();
  phone.log();
  phone.act((slate, now) => startCard(slate, { ...COUNT, number: 1 }, now));
  phone.log();
  const [shift] = correct(phone, wrong, 8);
  phone.act((slate, now) => applyShift(slate, shift, now));
  expect([...phone.labels, phone.nextLabel]).toEqual(['C008', 'C009', 'C001', 'C002']);
});

test('also offers to stop where the counter was already put right', async () => {
  const phone = await Device.shooting(COUNT);
  const wrong = phone.log();
  phone.log();
  phone.act((slate, now) => nudgeFile(slate, 1, now));
  phone.log();
  const [, shorter] = correct(phone, wrong, 8);
  phone.act((slate, now) => applyShift(slate, shorter, now));
  expect([...phone.labels, phone.nextLabel]).toEqual(['C008', 'C009', 'C010', 'C011']);
});

test('repairing an old day does not pull a later day back to it', async () => {
  const phone = await Device.shooting(COUNT);
  const wrong = phone.log();
  await phone.book.openDay(phone.addDay().id);
  phone.act((slate, now) => startCard(slate, { ...COUNT, number: 500 }, now));
  await phone.book.openDay(wrong.dayId);
  const [shift] = correct(phone, wrong, 8);
  phone.act((slate, now) => applyShift(slate, shift, now));
  await phone.book.openDay(phone.addDay().id);
  expect(phone.nextLabel).toBe('C500');
});

test('offers nothing for a new prefix, the same number, or a shift out of range', async () => {
  const phone = await Device.shooting(COUNT);
  const take = phone.log();
  for (const edit of [{ prefix: 'D', number: 9 }, {}, { number: 999_999_999 }]) {
    expect(offerShifts(phone.slate, take, { ...COUNT, ...edit })).toEqual([]);
  }
});
