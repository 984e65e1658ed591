import { Device } from '@testing/device';

import { descriptionOf } from '@/domain/records/descriptions';
import { fileWarnings, takeOffers } from '@/domain/slate/advice';
import { positionAt } from '@/domain/slate/slate';
import { offerReslate } from '@/domain/slate/take-edits';
import { totalsOf } from '@/domain/slate/takes';

import {
  addCamera,
  newCard,
  removeCamera,
  renameCamera,
  setCounter,
  stepFiles,
  switchCamera,
} from './cameras';
import { perform, rehearse } from './command';
import { editSettings } from './projects';
import { describeSetup, goTo, logTake, newSetup, nextShot, noteNext } from './slate';
import { addClip, editClip, rateTake, removeClip, reslate } from './takes';

const CINEMA = { prefix: 'A001C', number: 40, padding: 3 };
const at = (scene, takeNumber = 1) => goTo({ scene, shot: '', takeNumber });
const flags = ({ slate }) =>
  slate.state.lines.flatMap((line) => fileWarnings(slate, line).map(({ flag }) => flag));

async function twoCameras() {
  const phone = await Device.shooting(CINEMA);
  await phone.do(addCamera, setCounter('B', { prefix: 'B001C', number: 8 }));
  return phone;
}

test('a first day logs at once, from scene 1 and C0001', async () => {
  const phone = await Device.shooting();
  expect(phone.log('circle').clips).toMatchObject([
    { scene: '1', shot: null, takeNumber: 1, rating: 'circle', camera: 'A', fileLabel: 'C0001' },
  ]);
  expect([phone.slate.state.takeNumber, phone.nextLabel]).toEqual([2, 'C0002']);
});

test('a command works on a day that has not been opened', async () => {
  const phone = await Device.shooting(CINEMA);
  phone.log();
  await phone.book.flush();
  await phone.launch(phone.db.close());
  await perform(phone.later, phone.dayId, logTake('bad'));
  expect(phone.labels).toEqual(['A001C040', 'A001C041']);
});

test('autofill signs takes only while it is on', async () => {
  const phone = await Device.shooting();
  editSettings(phone.book, { autofillName: 'Script desk', autofillPosition: 'Continuity' });
  expect(phone.log().loggedByName).toBeNull();
  editSettings(phone.book, { autofillEnabled: true });
  expect(phone.log()).toMatchObject({ loggedByName: 'Script desk', loggedByPosition: 'Continuity' });
});

test('the take resets only when the scene or shot really changes', () => {
  const from = { scene: '14A', shot: '2', takeNumber: 4 };
  expect(positionAt(from, { scene: '14a', shot: '2' }).takeNumber).toBe(4);
  expect(positionAt(from, { scene: '14A', shot: '3' }).takeNumber).toBe(1);
});

test('when the clock steps back, takes keep their order and show the clock’s own time', async () => {
  const phone = await Device.shooting(CINEMA);
  phone.log();
  phone.clock.now -= 3_600_000;
  expect(Date.parse(phone.log().loggedAt)).toBe(phone.clock.now);
  await phone.restart();
  expect([phone.labels, phone.undoName]).toEqual([['A001C040', 'A001C041'], '1 T2']);
});

describe('cameras', () => {
  test('adding one leaves the other as it is, and proposes a counter that is unchecked', async () => {
    const phone = await Device.shooting(CINEMA);
    await phone.do(addCamera);
    expect([phone.nextLabel, flags(phone)]).toEqual(['A001C040 B001C001', ['Unchecked']]);
    await phone.do(addCamera, addCamera, addCamera);
    expect(phone.slate.state.lines.map(({ camera }) => camera)).toEqual(['A', 'B', 'C', 'D']);
  });

  test('one tap is one take with a clip on each, one note and one rating', async () => {
    const phone = await twoCameras();
    const take = phone.log();
    await phone.edit(take, { notes: 'Boom' });
    await phone.do(rateTake(take, 'circle'));
    expect(phone.slate.takes).toMatchObject([
      { isDuplicate: false, clips: Array(2).fill({ notes: 'Boom', rating: 'circle' }) },
    ]);
    expect([phone.labels, phone.nextLabel]).toEqual([['A001C040 B001C008'], 'A001C041 B001C009']);
    await phone.do(editClip(take.clips[1], { rating: 'bad' }));
    expect(totalsOf(phone.slate.takes)).toEqual({ good: 0, bad: 0, circle: 1 });
  });

  test('a slate logged twice is two takes, both dup, even if only one had both cameras', async () => {
    const phone = await twoCameras();
    await phone.do(switchCamera('B'), logTake('bad'), switchCamera('B'), newSetup, logTake('good'));
    expect(phone.labels).toEqual(['A001C040', 'A001C041 B001C008']);
    expect(phone.slate.takes.map(({ isDuplicate }) => isDuplicate)).toEqual([true, true]);
  });

  test('a resting camera’s counter moves only by its own key', async () => {
    const phone = await twoCameras();
    await phone.do(stepFiles(1), switchCamera('B'), logTake('good'), stepFiles(1));
    expect([phone.labels, phone.nextLabel]).toEqual([['A001C041'], 'A001C043 B001C009']);
    await phone.do(stepFiles(1, 'B'));
    expect(phone.nextLabel).toBe('A001C043 B001C010');
  });

  test('a renamed camera keeps its counter and that day’s clips, and cannot take another’s name', async () => {
    const phone = await twoCameras();
    const take = phone.log();
    await phone.do(renameCamera('B', 'a'), renameCamera('B', 'Crash'));
    expect(phone.take(take).clips.map(({ camera }) => camera)).toEqual(['A', 'Crash']);
    expect(phone.nextLabel).toBe('A001C041 B001C009');
  });

  test('a new name goes on to the days added in advance, and the old name’s counter is no longer trusted', async () => {
    const phone = await Device.shooting(CINEMA);
    phone.log();
    const [second, third] = [phone.addDay(), phone.addDay()];
    await phone.open(second);
    await phone.do(renameCamera('A', 'Alexa'));
    phone.log();
    await phone.open(third);
    expect(phone.slate.state.lines).toMatchObject([{ camera: 'Alexa', file: { number: 42, checked: true } }]);
    await phone.open(phone.addDay(phone.project, { camera: 'A' }));
    expect(flags(phone)).toEqual(['Unchecked']);
  });

  test('a removed camera comes back with its counter, and the last one stays', async () => {
    const phone = await twoCameras();
    await phone.do(switchCamera('A'), removeCamera('B'), removeCamera('A'));
    expect(phone.slate.state.lines).toMatchObject([{ camera: 'A', rolling: true }]);
    await phone.do(addCamera);
    expect(phone.nextLabel).toBe('A001C040 B001C008');
  });

  test('a label says its camera and card only where it needs them', async () => {
    const phone = await Device.shooting();
    const origins = () =>
      phone.slate.takes.flatMap(({ clips }) => clips.map((clip) => phone.slate.index.originOf(clip)));
    phone.log();
    expect(origins()).toEqual(['']);
    await phone.do(newCard('A', { prefix: 'C', number: 1, padding: 4 }));
    expect(flags(phone)).toEqual([]);
    await phone.do(
      addCamera,
      setCounter('B', CINEMA),
      logTake('good'),
      newCard('B', { ...CINEMA, prefix: 'A002C' }),
      logTake('good'),
    );
    expect(origins().slice(0, 2)).toEqual(['cam A, card 2', 'cam B']);
  });

  test('a clip that is added takes the skipped file, or else the one that came next', async () => {
    const phone = await twoCameras();
    phone.log();
    await phone.do(switchCamera('B'));
    const [skipped, unnoticed] = [phone.log(), phone.log()];
    await phone.do(
      stepFiles(1, 'B'),
      switchCamera('B'),
      logTake('good'),
      addClip(skipped, 'B'),
      addClip(unnoticed, 'B'),
    );
    expect(phone.labels.map((labels) => labels.split(' ')[1])).toEqual([
      'B001C008',
      'B001C009',
      'B001C010',
      'B001C010',
    ]);
  });

  test('a take keeps its note when a clip is removed, and stays when the last one is', async () => {
    const phone = await twoCameras();
    await phone.do(noteNext('Boom'));
    const take = phone.log();
    await phone.do(removeClip(take, take.clips[0].id));
    await phone.do(removeClip(phone.slate.takes[0], take.clips[1].id));
    expect(phone.slate.takes).toMatchObject([{ notes: 'Boom', clips: [{ camera: '', fileLabel: '' }] }]);
  });
});

describe('the coming take’s note', () => {
  test('outlives a restart, and only MOS outlives the take, until the setup changes', async () => {
    const phone = await Device.shooting();
    await phone.do(noteNext('MOS, PU, sits late'));
    await phone.restart();
    const notes = [phone.log(), phone.log()].map((take) => take.notes);
    await phone.do(nextShot);
    expect([...notes, phone.log().notes]).toEqual(['MOS, PU, sits late', 'MOS', '']);
  });

  test.each([
    ['Wild', [noteNext('Wild')]],
    ['no camera rolling', [switchCamera('A'), switchCamera('B')]],
  ])('%s logs a take with no file, and moves no counter', async (_name, commands) => {
    const phone = await twoCameras();
    await phone.do(...commands, logTake('good'));
    expect([phone.labels, phone.nextLabel, phone.slate.state.takeNumber]).toEqual([
      [''],
      'A001C040 B001C008',
      2,
    ]);
  });
});

test('a description is the setup’s on every day', async () => {
  const phone = await Device.shooting();
  await phone.do(describeSetup({ scene: '14a', shot: '' }, 'Close-up, 50mm'));
  await phone.open(phone.addDay());
  await phone.restart();
  expect(descriptionOf(phone.project, { scene: '14A', shot: null })).toBe('Close-up, 50mm');
});

test('after a pick-up, Next shot and New setup lead to the first unused shot', async () => {
  const phone = await Device.shooting();
  for (const scene of ['14A', '14B', '14C']) await phone.do(at(scene), logTake('good'));
  await phone.open(phone.addDay());
  await phone.do(at('14A', 2), logTake('good'), newSetup);
  expect(takeOffers(phone.slate).map(({ text }) => text)).toEqual(['Continue at T3', 'Go to 14D']);
  await phone.do(nextShot);
  expect(phone.slate.state).toMatchObject({ scene: '14D', takeNumber: 1 });
});

test('takes under the wrong slate follow the first, with the slate and their numbers', async () => {
  const phone = await twoCameras();
  const [, first] = [phone.log(), phone.log(), phone.log(), phone.log()];
  const corrected = { scene: '2', shot: '', takeNumber: 1 };
  await phone.edit(first, corrected);
  await phone.do(reslate(offerReslate(phone.slate, first, corrected)));
  expect(phone.slate.takes.map(({ scene, takeNumber, clips }) => [scene, takeNumber, clips.length])).toEqual([
    ['2', 3, 2],
    ['2', 2, 2],
    ['2', 1, 2],
    ['1', 1, 2],
  ]);
  expect(phone.slate.state).toMatchObject({ scene: '2', takeNumber: 4 });
});

test('rehearsing a take changes nothing', async () => {
  const phone = await Device.shooting();
  const before = [phone.book.state, await phone.stored()];
  rehearse(phone.book, phone.dayId, logTake('good'));
  expect([phone.book.state, await phone.stored()]).toEqual(before);
});

test('a camera that was renamed here while another device logged on it warns of the used file', async () => {
  const phone = await Device.shooting();
  const other = await Device.start(phone.clock);
  phone.log();
  await other.import(await phone.export());
  await other.open({ id: phone.dayId });
  other.log();
  other.log();
  await phone.do(renameCamera('A', 'Main'));
  await phone.import(await other.export());
  expect(fileWarnings(phone.slate, phone.slate.state.lines[0])).toMatchObject([
    { camera: 'Main', flag: 'Used', remedy: { number: 4 } },
  ]);
});

test('a day that is shot after a later one asks for its next file to be checked', async () => {
  const phone = await Device.shooting();
  const flags = () => fileWarnings(phone.slate, phone.slate.state.lines[0]).map(({ flag }) => flag);
  phone.log();
  const [postponed, later] = [phone.addDay(), phone.addDay()];
  await phone.open(postponed);
  expect(flags()).toEqual([]);
  await phone.open(later);
  await phone.do(newCard('A', { prefix: 'C', number: 1, padding: 4 }), logTake('good'));
  await phone.open(postponed);
  expect(flags()).toEqual(['Unchecked']);
});
