import { Device } from '@testing/device';
import * as fc from 'fast-check';

import { readCardFile } from '@/domain/cards/camera-file-names';
import { liveCounter } from '@/domain/cards/counters';
import { countOf, readLabel } from '@/domain/cards/file-label';
import { deleteTake } from '@/domain/slate/logging';
import { nextReel } from '@/domain/cards/reels';
import { applyShift, offerShifts } from '@/domain/cards/repair';
import { nextShot } from '@/domain/slate/setups';
import {
  nudgeFile,
  positionAt,
  revertDay,
  setCounter,
  setPosition,
  setupOf,
  startCard,
} from '@/domain/slate/slate';
import { TakeIndex } from '@/domain/slate/take-index';

const pad = (number, width) => String(number).padStart(width, '0');

/** Cameras name their own files, knowing nothing of the app's rules. */
const MODELS = {
  A: {
    restarts: true,
    label: (reel, clip) => `A${pad(reel, 3)}C${pad(clip, 3)}`,
    ending: '_250304_R1JL.mov',
  },
  B: {
    restarts: true,
    label: (reel, clip) => `B${pad(reel, 3)}_C${pad(clip, 3)}`,
    ending: '_0304XY_001.R3D',
  },
  C: { restarts: true, label: (_reel, clip) => `C${pad(clip, 4)}`, ending: '.MP4' },
  Crash: { restarts: false, label: (_reel, clip) => `GH01${pad(clip, 4)}`, ending: '.MP4' },
};

class FilmSet {
  cameras = Object.fromEntries(
    Object.entries(MODELS).map(([name, model]) => [name, { ...model, reel: 8, clip: 6 }]),
  );
  /** What is really on the cards, by take id. */
  files = new Map();

  constructor(readonly phone) {}

  get camera() {
    return this.cameras[this.phone.slate.day.camera];
  }

  get counter() {
    return liveCounter(this.phone.slate.day, this.phone.slate.days);
  }

  roll() {
    return this.camera.label(this.camera.reel, ++this.camera.clip);
  }

  take() {
    const take = this.phone.log();
    this.files.set(take.id, this.roll());
    return take;
  }

  /** The logger reads the card only when the slate says that its counter is unchecked. */
  checkCounter() {
    if (this.counter.checked) return;
    const { label, reel, clip, ending } = this.camera;
    this.phone.act((slate, now) => setCounter(slate, readCardFile(label(reel, clip) + ending).next, now));
  }

  async switchTo(camera) {
    await this.phone.switchTo(camera);
    this.checkCounter();
    this.take();
  }

  changeCard() {
    const { counter, camera } = this;
    camera.reel++;
    if (camera.restarts) camera.clip = 0;
    const first = nextReel(counter) ?? { ...counter, number: camera.restarts ? 1 : counter.number };
    this.phone.act((slate, now) => startCard(slate, first, now));
  }
}

const EVENTS = {
  take: (set) => set.take(),
  'wrong key': (set) => {
    set.phone.log('bad');
    set.phone.undo();
    set.take();
  },
  'taps with no roll': async ({ phone }, size) => {
    for (let tap = 0; tap < size; tap++) phone.log();
    if (size % 2) await phone.restart();
    for (let tap = 0; tap < size; tap++) phone.undo();
  },
  'undo by accident, then restore': (set) => {
    const take = set.take();
    const before = set.phone.slate.day;
    set.phone.undo();
    set.phone.act((slate, now) => ({ takes: [take], days: [revertDay(slate, before, now)] }));
  },
  'stray roll': (set) => {
    set.roll();
    set.phone.act((slate, now) => nudgeFile(slate, 1, now));
  },
  'skip by accident': ({ phone }) =>
    [1, -1].forEach((by) => phone.act((slate, now) => nudgeFile(slate, by, now))),
  'false take, deleted': (set) => {
    const take = set.take();
    set.files.delete(take.id);
    set.phone.act((slate, now) => deleteTake(slate, take, now));
  },
  'unnoticed rolls, repaired later': async (set, size, other) => {
    const { phone } = set;
    const { camera } = phone.slate.day;
    for (let stray = 0; stray <= size % 2; stray++) set.roll();
    const wrong = set.take();
    if (other !== camera) await set.switchTo(other);
    await phone.switchTo(camera);
    for (let take = 0; take < size; take++) set.take();
    if (size === 2 && set.camera.restarts) set.changeCard();
    const fileLabel = set.files.get(wrong.id);
    phone.edit(wrong, { fileLabel });
    const [shift] = offerShifts(phone.slate, wrong, countOf(readLabel(fileLabel, countOf(wrong))));
    phone.act((slate, now) => applyShift(slate, shift, now));
  },
  'card change': (set) => set.changeCard(),
  'camera change': (set, _size, camera) => set.switchTo(camera),
  'next shot': ({ phone }) =>
    phone.act((slate, now) => setPosition(slate, positionAt(slate.day, nextShot(setupOf(slate.day))), now)),
  'next day': async (set) => {
    const { phone } = set;
    const ahead = phone.slate.days.find(({ dayNumber }) => dayNumber === phone.slate.day.dayNumber + 1);
    phone.addDay();
    await phone.book.openDay(ahead.id);
  },
  restart: ({ phone }) => phone.restart(),
  'clock steps back': ({ phone }) => (phone.clock.now -= 3_600_000),
};

const event = fc.tuple(
  fc.constantFrom(...Object.keys(EVENTS)),
  fc.integer({ min: 1, max: 4 }),
  fc.constantFrom(...Object.keys(MODELS)),
);

test('whatever happens on set, every stored label matches the card', () =>
  fc.assert(
    fc.asyncProperty(fc.array(event, { minLength: 20, maxLength: 70, size: 'max' }), async (events) => {
      const phone = await Device.shooting();
      phone.addDay();
      const set = new FilmSet(phone);
      set.checkCounter();
      set.take();
      for (const [name, size, camera] of events) await EVENTS[name](set, size, camera);

      expect(phone.book.state.log.index).toEqual(new TakeIndex(phone.slate.takes));
      const { takes, shoot_days } = await phone.stored();
      expect(new Map(takes.map(({ id, fileLabel }) => [id, fileLabel]))).toEqual(set.files);
      for (const day of shoot_days) {
        const own = takes.filter(({ dayId }) => dayId === day.id);
        const newest = own
          .map(({ loggedAt }) => loggedAt)
          .sort()
          .at(-1);
        expect(day).toMatchObject({ takeCount: own.length, lastLoggedAt: newest ?? '' });
        expect(own.filter(({ updatedAt }) => updatedAt > day.lastEditedAt)).toEqual([]);
      }
      phone.db.close();
    }),
    { seed: 1403, numRuns: 60 },
  ));
