import { Device } from '@testing/device';

import { liveCounter } from '../cards/counters';
import { deleteTake } from './logging';
import { nudgeFile, positionAt, setCounter, setPosition, startCard } from './slate';

const CINEMA = { prefix: 'A001C', number: 40, padding: 3 };

test('a first day logs at once, from scene 1 and C0001', async () => {
  const phone = await Device.shooting();
  expect(phone.log('circle')).toMatchObject({
    scene: '1',
    shot: null,
    takeNumber: 1,
    rating: 'circle',
    camera: 'A',
    fileLabel: 'C0001',
  });
  expect([phone.slate.day.nextTakeNumber, phone.nextLabel]).toEqual([2, 'C0002']);
});

test('autofill signs takes only while it is on', async () => {
  const phone = await Device.shooting();
  const settings = {
    ...phone.book.state.settings,
    autofillName: 'Script desk',
    autofillPosition: 'Continuity',
  };
  phone.book.commit({ settings });
  expect(phone.log().loggedByName).toBeNull();
  phone.book.commit({ settings: { ...settings, autofillEnabled: true } });
  expect(phone.log()).toMatchObject({ loggedByName: 'Script desk', loggedByPosition: 'Continuity' });
});

test('the take resets only when the scene or shot really changes', () => {
  const from = { currentScene: '14A', currentShot: '2', nextTakeNumber: 4, camera: 'A' };
  expect(positionAt(from, { scene: '14a', shot: '2' }).nextTakeNumber).toBe(4);
  expect(positionAt(from, { scene: '14A', shot: '3' }).nextTakeNumber).toBe(1);
});

test('takes stay in order, and stamps rise, when the clock steps back', async () => {
  const phone = await Device.shooting(CINEMA);
  const first = phone.log();
  phone.clock.now -= 86_400_000;
  phone.log();
  phone.edit(first, { notes: 'Later' });
  await phone.restart();
  expect(phone.labels).toEqual(['A001C040', 'A001C041']);
  expect(phone.take(first.id).updatedAt > first.updatedAt).toBe(true);
  expect(phone.undo().take.fileLabel).toBe('A001C041');
});

describe('undo', () => {
  test('puts back the scene, shot, take, camera and counter, again and again, after a restart', async () => {
    const phone = await Device.shooting(CINEMA);
    phone.log();
    phone.act((slate, now) => setPosition(slate, positionAt(slate.day, { scene: '9', shot: 'B' }), now));
    await phone.switchTo('B');
    phone.log();
    await phone.restart();
    phone.undo();
    expect([phone.slate.day.currentShot, phone.slate.day.camera, phone.nextLabel]).toEqual([
      'B',
      'B',
      'B001C001',
    ]);
    phone.undo();
    expect(phone.slate.day).toMatchObject({
      currentScene: '1',
      currentShot: '',
      nextTakeNumber: 1,
      camera: 'A',
    });
    expect([phone.nextLabel, phone.labels]).toEqual(['A001C040', []]);
  });

  test.each([
    ['a skip', (slate, now) => nudgeFile(slate, 1, now), 'A001C042'],
    [
      'a new card that keeps counting',
      (slate, now) => startCard(slate, { ...CINEMA, number: 41 }, now),
      'A001C041',
    ],
    ['an edit', (slate, now) => setCounter(slate, { ...CINEMA, prefix: 'X', number: 41 }, now), 'X041'],
  ])('leaves the counter after %s', async (_name, change, label) => {
    const phone = await Device.shooting(CINEMA);
    phone.log();
    phone.act(change);
    expect(phone.undo().rewound).toBe(false);
    expect(phone.nextLabel).toBe(label);
  });

  test('never rewinds past the file of a deleted take', async () => {
    const phone = await Device.shooting();
    const first = phone.log();
    phone.log();
    phone.act((slate, now) => deleteTake(slate, first, now));
    expect(phone.nextLabel).toBe('C0003');
    phone.undo();
    expect(phone.nextLabel).toBe('C0002');
  });
});

describe('a day added in advance', () => {
  let phone, first, second;
  beforeEach(async () => {
    phone = await Device.shooting(CINEMA);
    [first, second] = [phone.slate.day, phone.addDay()];
  });
  const labelOn = async (day) => {
    await phone.book.openDay(day.id);
    return phone.nextLabel;
  };

  test('opens where the day before wrapped, and stops following once it has a take', async () => {
    phone.log();
    expect(await labelOn(second)).toBe('A001C041');
    phone.log();
    await labelOn(first);
    phone.act((slate, now) => nudgeFile(slate, -1, now));
    expect(await labelOn(second)).toBe('A001C042');
  });

  test('follows again after a take on the wrong day is undone', async () => {
    await labelOn(second);
    phone.log();
    phone.undo();
    await labelOn(first);
    phone.log();
    phone.log();
    expect(await labelOn(second)).toBe('A001C042');
  });

  test('is not misled by a take undone on an older day', async () => {
    phone.log();
    await labelOn(second);
    phone.log();
    await labelOn(first);
    phone.log();
    phone.undo();
    expect(await labelOn(phone.addDay())).toBe('A001C042');
  });
});

describe('cameras', () => {
  test('each keeps its counter across restarts and days, whatever the letter case', async () => {
    const phone = await Device.shooting(CINEMA);
    phone.log();
    await phone.switchTo('B');
    expect(liveCounter(phone.slate.day, phone.slate.days)).toMatchObject({ prefix: 'B001C', checked: false });
    phone.log();
    await phone.restart();
    await phone.book.openDay(phone.addDay().id);
    expect(phone.nextLabel).toBe('A001C041');
    await phone.switchTo('b');
    expect([phone.slate.day.camera, phone.nextLabel]).toEqual(['B', 'B001C002']);
  });

  test('changing one that has no takes is only a rename', async () => {
    const phone = await Device.shooting(CINEMA);
    await phone.switchTo('Main');
    expect([phone.nextLabel, phone.slate.day.counters.map(({ camera }) => camera)]).toEqual([
      'A001C040',
      ['Main'],
    ]);
  });
});
