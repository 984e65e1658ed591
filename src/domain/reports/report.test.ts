import { Device } from '@testing/device';
import { exported, twoCameraDays } from '@testing/exports';

import { newCard, setCounter, stepFiles } from '@/commands/cameras';
import { describeSetup, goTo, noteNext } from '@/commands/slate';
import { deleteTake, editClip } from '@/commands/takes';

const at = (scene, shot = '', takeNumber = 1) => goTo({ scene, shot, takeNumber });
const report = (device, dayId = device.dayId) => exported(device, 'report', { dayId });
const lineAfter = (text, caption) =>
  text
    .split('\n')
    .find((line) => line.startsWith(caption))
    ?.slice(caption.length);
const spare = async (device, dayId?) => lineAfter(await report(device, dayId), 'Files with no take: ');

beforeEach(() => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60));
afterEach(() => jest.restoreAllMocks());

test('a day’s report has its header, a line a clip in natural order, and what to check at wrap', async () => {
  const { device, first } = await twoCameraDays();
  expect(await report(device, first.id)).toBe(`The Harbour
Director: Inès Roy
Logged by: Kit (Script)

Day 1 — Tuesday 4 March 2025
First take 09:12, last take 17:40
Scenes 2, 10, 14 (4 setups)
Camera A: card A001
Camera B: cards 1, 2

* Sc 2 — T1 — CIRCLE — A001C006 (cam A)
* Sc 2 — T1 — CIRCLE — C0001 (cam B, card 2)

Sc 10 — T1 — GOOD — A001C003 (cam A) — MOS
Sc 10 — T1 — GOOD — C0003 (cam B, card 1) — MOS

Sc 14 — T1 — BAD — A001C005 (cam A)

Setup 14A / 2: Close-up, 50mm
Sc 14A / 2 — T1 — BAD — A001C001 (cam A) — False start
Sc 14A / 2 — T1 — BAD — C0001 (cam B, card 1) — False start
* Sc 14A / 2 — T2 — CIRCLE — A001C002 (cam A) — Café door, PU
Sc 14A / 2 — T2 — GOOD — C0002 (cam B, card 1) — Café door, PU

Circled takes:
  2 T1: A001C006 (cam A), C0001 (cam B, card 2)
  14A / 2 T2: A001C002 (cam A)
Setups with no circle: 14
Files with no take: A001C004 (cam A)

Totals: Good 1, Bad 2, Circle 2 (9 clips)
`);
});

test('a project’s report totals each day and the whole', async () => {
  const { device } = await twoCameraDays();
  const text = await exported(device, 'report');
  expect(text.slice(text.indexOf('Day 1 totals'))).toBe(`Day 1 totals: Good 1, Bad 2, Circle 2 (9 clips)

Day 2 — Wednesday 5 March 2025
First take 08:30, last take 08:45
Scenes 10, 114 (2 setups)
Camera A: card A001
Camera B: card 2

* Sc 10 — T2 — CIRCLE — A001C007 (cam A)
* Sc 10 — T2 — CIRCLE — C0002 (cam B, card 2)

Sc 114 — T1 — GOOD — Wild

Circled takes:
  10 T2: A001C007 (cam A), C0002 (cam B, card 2)
Setups with no circle: 114

Day 2 totals: Good 1, Bad 0, Circle 1 (3 clips)

Project totals: Good 2, Bad 2, Circle 3 (12 clips)
`);
});

test('a day with no takes has only the project’s name, its date and its totals', async () => {
  expect(await report(await Device.shooting())).toBe(
    'Night Swim\n\nDay 1 — Tuesday 4 March 2025\n\nTotals: Good 0, Bad 0, Circle 0\n',
  );
});

test('times are those of the zone where the takes were logged', async () => {
  const { device, first } = await twoCameraDays();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(8 * 60);
  expect(await report(device, first.id)).toContain('First take 09:12, last take 17:40');
});

test('no text can start a line of its own', async () => {
  const device = await Device.shooting();
  device.do(at('* Sc 9'), describeSetup({ scene: '* Sc 9', shot: '' }, '* Sc 9\u2028* Sc 9 — T1'));
  device.do(noteNext('Door\r\non cue\u2028* Sc 9\u202e'));
  device.log('circle');
  const lines = (await report(device)).split(/[\r\n\u2028]/);
  expect(lines.filter((line) => /^(\*|Sc )/.test(line))).toEqual([
    '* Sc * Sc 9 — T1 — CIRCLE — C0001 — Door on cue * Sc 9',
  ]);
});

test('lines carry the slate’s marks, even for a file shared with another day', async () => {
  const device = await Device.shooting();
  const firstDay = device.dayId;
  device.log();
  device.do(at('1'));
  device.log();
  await device.open(device.addDay(device.project, { date: '2025-03-05' }));
  device.do(editClip(device.log().clips[0], { fileLabel: 'C0002' }));
  expect(await report(device, firstDay)).toContain(
    '\nSc 1 — T1 — GOOD — C0001 [dup]\nSc 1 — T1 — GOOD — C0002 [dup] [same file]\n',
  );
});

describe('files with no take', () => {
  test('are those skipped or deleted, and not one that was undone', async () => {
    const device = await Device.shooting();
    const [first, , third] = [device.log(), device.log(), device.log()];
    device.do(stepFiles(1), deleteTake(first), deleteTake(third));
    device.log();
    device.do(stepFiles(1));
    device.log('circle');
    device.undo();
    expect(await spare(device)).toBe('C0001, C0003, C0004, C0006');
    expect((await report(device)).match(/^(\* )?Sc .*/gm)).toHaveLength(2);
  });

  test('include those skipped just before New card, on every device, unless that is undone', async () => {
    const device = await Device.shooting();
    const changeCard = newCard('A', { prefix: 'C', number: 1, padding: 4 });
    device.log();
    device.do(stepFiles(1), stepFiles(1), stepFiles(1), changeCard);
    device.undo();
    device.do(stepFiles(-1), changeCard);
    const other = await Device.start();
    await other.import(await device.export());
    expect([await spare(device), await spare(other, device.dayId)]).toEqual(['C0002, C0003', 'C0002, C0003']);
  });

  test('belong to the day that skipped them', async () => {
    const device = await Device.shooting();
    const firstDay = device.dayId;
    device.log();
    device.do(stepFiles(1));
    await device.open(device.addDay(device.project, { date: '2025-03-05' }));
    expect(await spare(device)).toBeUndefined();
    device.do(stepFiles(1));
    device.log();
    expect([await spare(device, firstDay), await spare(device)]).toEqual(['C0002', 'C0003']);
  });

  test('do not lie before the first file, between cards, or where the count starts afresh', async () => {
    const device = await Device.shooting();
    device.log();
    device.undo();
    for (const move of [
      setCounter('A', { number: 9998 }),
      setCounter('A', { number: 3 }),
      newCard('A', { prefix: 'C', number: 40, padding: 4 }),
    ]) {
      device.do(move);
      device.log();
    }
    expect(await spare(device)).toBeUndefined();
  });

  test('are given by their ends when there are many', async () => {
    const device = await Device.shooting();
    device.log();
    device.do(setCounter('A', { number: 500 }));
    expect(await spare(device)).toBe('C0002 to C0499');
  });
});
