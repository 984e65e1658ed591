import { Device } from '@testing/device';
import * as fc from 'fast-check';

import { readCardFile } from '@/domain/cards/camera-file-names';
import { countOf, readLabel } from '@/domain/cards/file-label';
import { nextReel } from '@/domain/cards/reels';
import { offerShifts } from '@/domain/cards/repair';
import { fileWarnings } from '@/domain/slate/advice';
import { lineOf } from '@/domain/slate/slate';

import { addCamera, newCard, setCounter, stepFiles, switchCamera } from './cameras';
import { shiftFiles } from './cards';
import { nextShot, noteNext } from './slate';
import { deleteTake, editClip } from './takes';
import { redo } from './undo';

const pad = (number, width) => String(number).padStart(width, '0');

/** Cameras name their own files, knowing nothing of the app's rules. Both units call theirs A to D. */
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
  D: { restarts: false, label: (_reel, clip) => `GH01${pad(clip, 4)}`, ending: '.MP4' },
};

/** One unit's cameras, and the day that it is on. */
class Unit {
  constructor(
    readonly phone,
    readonly files,
    readonly name,
    first,
  ) {
    this.cameras = Object.fromEntries(
      Object.entries(MODELS).map(([camera, model]) => [camera, { ...model, reel: first, clip: first }]),
    );
    this.day = this.addDay(1);
    this.tomorrow = this.addDay(2);
  }

  addDay(dayNumber) {
    return this.phone.addDay(this.phone.project, { dayNumber, unit: this.name, camera: 'A' });
  }

  get rolling() {
    return this.phone.slate.state.lines.filter(({ rolling }) => rolling).map(({ camera }) => camera);
  }

  anyCamera(n) {
    const { lines } = this.phone.slate.state;
    return lines[n % lines.length].camera;
  }

  roll(name) {
    const camera = this.cameras[name];
    return camera.label(camera.reel, ++camera.clip);
  }

  /** The logger reads a card only when the slate says that its counter is unchecked. */
  checkCounters() {
    for (const { camera, file } of this.phone.slate.state.lines) {
      const { label, reel, clip, ending } = this.cameras[camera];
      if (!file.checked) this.phone.do(setCounter(camera, readCardFile(label(reel, clip) + ending).next));
    }
  }

  take() {
    const rolled = new Map(this.rolling.map((camera) => [camera, this.roll(camera)]));
    const take = this.phone.log();
    expect(take.clips.map(({ camera }) => camera).filter(Boolean)).toEqual([...rolled.keys()]);
    for (const { id, camera } of take.clips) this.files.set(id, rolled.get(camera) ?? '');
    return take;
  }

  changeCard(name) {
    const camera = this.cameras[name];
    const { file } = lineOf(this.phone.slate, name);
    camera.reel++;
    if (camera.restarts) camera.clip = 0;
    this.phone.do(newCard(name, nextReel(file) ?? { ...file, number: camera.restarts ? 1 : file.number }));
  }
}

const EVENTS = {
  take: (unit) => unit.take(),
  'wrong key': (unit) => {
    unit.phone.log('bad');
    unit.phone.undo();
    unit.take();
  },
  'taps with no roll': async ({ phone }, size) => {
    for (let tap = 0; tap < size; tap++) phone.log();
    if (size % 2) await phone.restart();
    for (let tap = 0; tap < size; tap++) phone.undo();
  },
  'undo by accident, then restore': (unit) => {
    unit.take();
    redo(unit.phone.book, unit.phone.undo());
  },
  'a slip, undone': (unit, size) => {
    const camera = unit.anyCamera(size);
    const slips = [
      nextShot,
      stepFiles(1, camera),
      newCard(camera, { prefix: 'X', number: 1, padding: 3 }),
      switchCamera(camera),
    ];
    unit.phone.do(slips[size - 1]);
    unit.phone.undo();
  },
  'every camera rolls by mistake': (unit) => {
    unit.rolling.forEach((camera) => unit.roll(camera));
    unit.phone.do(stepFiles(1));
  },
  'one camera rolls by mistake': (unit, size) => {
    unit.roll(unit.anyCamera(size));
    unit.phone.do(stepFiles(1, unit.anyCamera(size)));
  },
  'false take, deleted': (unit) => {
    const take = unit.take();
    take.clips.forEach(({ id }) => unit.files.delete(id));
    unit.phone.do(deleteTake(take));
  },
  'wild line': ({ phone, files }) => {
    phone.do(noteNext('Wild'));
    files.set(phone.log().id, '');
  },
  'unnoticed rolls, repaired later': (unit, size) => {
    const { phone, rolling } = unit;
    const camera = rolling[size % rolling.length];
    if (!camera) return;
    for (let stray = 0; stray <= size % 2; stray++) unit.roll(camera);
    const wrong = unit.take().clips.find((clip) => clip.camera === camera);
    for (let take = 0; take < size; take++) unit.take();
    if (size === 2 && unit.cameras[camera].restarts) unit.changeCard(camera);
    const fileLabel = unit.files.get(wrong.id);
    phone.do(editClip(wrong, { fileLabel }));
    phone.do(shiftFiles(offerShifts(phone.slate, wrong, countOf(readLabel(fileLabel, countOf(wrong))))[0]));
  },
  'card change': (unit, size) => unit.changeCard(unit.anyCamera(size)),
  'another camera': ({ phone }) => phone.do(addCamera),
  'a camera rests, or rolls again': (unit, size) => unit.phone.do(switchCamera(unit.anyCamera(size))),
  'next shot': ({ phone }) => phone.do(nextShot),
  'next day': async (unit) => {
    [unit.day, unit.tomorrow] = [unit.tomorrow, unit.addDay(unit.tomorrow.dayNumber + 1)];
  },
  'a look at the first day': async ({ phone, name, day }) => {
    const first = phone.slate.days.find(({ unit }) => unit === name);
    await phone.open(first);
    if (first.id !== day.id) await phone.do(stepFiles(1), stepFiles(-1));
  },
  restart: ({ phone }) => phone.restart(),
  'clock steps back': ({ phone }) => (phone.clock.now -= 600_000),
};

const event = fc.tuple(fc.constantFrom(...Object.keys(EVENTS)), fc.integer({ min: 1, max: 4 }), fc.nat(3));

test('whatever happens on set, every clip’s label matches its card', () =>
  fc.assert(
    fc.asyncProperty(fc.array(event, { minLength: 20, maxLength: 80, size: 'max' }), async (events) => {
      const phone = await Device.start();
      phone.addProject();
      /** What is really on the cards, by clip id. */
      const files = new Map();
      const units = [new Unit(phone, files, 'Main', 8), new Unit(phone, files, 'Second', 500)];
      for (const [name, size, which] of events) {
        const unit = units[which === 0 ? 1 : 0];
        await phone.open(unit.day);
        unit.checkCounters();
        await EVENTS[name](unit, size);
      }

      for (const { day } of units) {
        await phone.open(day);
        const warnings = phone.slate.state.lines.flatMap((line) => fileWarnings(phone.slate, line));
        expect(warnings.filter(({ flag }) => flag !== 'Unchecked')).toEqual([]);
      }
      const { takes, shoot_days } = await phone.stored();
      const standing = takes.filter(({ removedAt }) => removedAt === null);
      expect(new Map(standing.map(({ id, fileLabel }) => [id, fileLabel]))).toEqual(files);
      for (const { id, figures } of shoot_days) {
        expect(figures.takeCount).toBe(phone.book.state.logs.get(id).takes.length);
      }
      phone.db.close();
    }),
    { seed: 1403, numRuns: Number(process.env.RUNS ?? 60) },
  ));
