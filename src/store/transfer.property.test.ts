import { Device } from '@testing/device';
import * as fc from 'fast-check';

import { assertValid } from '@/domain/records/change';
import { ownCounter, showingLiveCounter } from '@/domain/cards/counters';
import { editDay } from '@/domain/records/days';
import { editProject } from '@/domain/records/projects';
import { takeSchema } from '@/domain/records/schemas';
import { nudgeFile, setPosition, startCard } from '@/domain/slate/slate';
import { FileRefusal } from '@/domain/transfer/read-file';

const RUNS = { seed: 2025, numRuns: 40 };

const awkward = fc.constantFrom(
  '🎬',
  'مشهد',
  '\'"; --',
  '\\u0000',
  '\u0007\u202e',
  '5.0',
  'null',
  '[1]',
  'é',
  'a\nb',
);
const text = fc
  .oneof(awkward, fc.string({ unit: 'binary', maxLength: 5 }))
  .filter((value) => takeSchema.shape.notes.safeParse(value).success);

const anyTake = (phone, pick) => phone.slate.takes[pick % phone.slate.takes.length];
const editAny = (edit) => (phone, pick, words) =>
  anyTake(phone, pick) && phone.edit(anyTake(phone, pick), edit(words, pick));

const EDITS = {
  log: (phone, pick) => phone.log(['good', 'bad', 'circle'][pick % 3]),
  note: editAny((notes) => ({ notes })),
  clear: editAny(() => ({ notes: '', shot: '' })),
  rate: editAny((_words, pick) => ({ rating: ['good', 'bad', 'circle'][pick % 3] })),
  rename: editAny((words, pick) => ({
    shot: words.trim(),
    loggedByName: words.trim(),
    takeNumber: pick + 1,
  })),
  relabel: editAny((words, pick) => ({ fileLabel: pick % 2 ? words : `GH01000${pick}` })),
  scene: (phone, _pick, words) =>
    phone.act((slate, now) => setPosition(slate, { currentScene: words.trim() || '9' }, now)),
  camera: (phone, pick) => phone.switchTo('ABC'[pick % 3]),
  skip: (phone) => phone.act((slate, now) => nudgeFile(slate, 1, now)),
  card: (phone, pick, prefix) =>
    phone.act((slate, now) => startCard(slate, { prefix, number: pick, padding: 3 }, now)),
  unit: (phone, _pick, words) =>
    phone.act(({ day, days }, now) => ({ days: [editDay(day, days, { unit: words.trim() }, now)] })),
  director: (phone, _pick, words) =>
    phone.book.commit({ projects: [editProject(phone.project, { director: words.trim() }, phone.now)] }),
  day: (phone, pick) => phone.book.openDay(phone.slate.days[pick % phone.slate.days.length].id),
};

const edits = fc.array(fc.tuple(fc.constantFrom('log', 'log', ...Object.keys(EDITS)), fc.nat(9), text), {
  maxLength: 25,
  size: 'max',
});

async function play(phone, steps) {
  for (const [name, pick, words] of steps) await EDITS[name](phone, pick, words);
  return phone;
}

async function shoot(steps) {
  const phone = await Device.shooting({ prefix: 'A001C', number: 1, padding: 3 });
  phone.addDay();
  phone.log();
  return play(phone, steps);
}

/** A second phone with the same project. Its clock starts level, so edits often tie. */
async function handOver(phone, clock = { ...phone.clock }) {
  const other = await Device.start(clock);
  await other.import(await phone.export());
  await other.book.openDay(phone.slate.day.id);
  return other;
}

async function swap(a, b) {
  const [fromA, fromB] = [await a.export(), await b.export()];
  await a.import(fromB);
  await b.import(fromA);
}

/** Every stored field but `sortIndex`. A day that follows another's counter is read as its slate shows it. */
async function contents(phone) {
  await phone.restart();
  const { takes, projects } = await phone.stored();
  const days = [...phone.book.state.days.values()].sort((a, b) => a.id.localeCompare(b.id));
  return {
    takes,
    projects: projects.map((project) => ({ ...project, sortIndex: 0 })),
    days: days.map((day) => showingLiveCounter(day, days)),
  };
}

test('export, delete and import gives back every field but sortIndex', () =>
  fc.assert(
    fc.asyncProperty(edits, async (steps) => {
      const phone = await shoot(steps);
      const shown = phone.slate.takes;
      const [before, file] = [await contents(phone), await phone.export()];
      expect(phone.slate.takes).toEqual(shown);
      phone.book.commit({ removedProjects: [phone.project.id] });
      await phone.import(file);
      expect(await contents(phone)).toEqual(before);
    }),
    RUNS,
  ));

test('merging the same file twice changes nothing the second time', () =>
  fc.assert(
    fc.asyncProperty(edits, edits, edits, fc.boolean(), async (shared, ours, theirs, baseFormat) => {
      const phone = await shoot(shared);
      const other = await play(await handOver(phone), theirs);
      await play(phone, ours);
      const file = JSON.parse(await other.export(), (key, value) =>
        baseFormat && ['editedAt', 'counters'].includes(key) ? undefined : value,
      );
      await phone.import(file);
      const once = await phone.stored();
      expect((await phone.review(file)).effect).toEqual({ adds: 0, changes: 0 });
      await phone.import(file);
      expect(await phone.stored()).toEqual(once);
    }),
    RUNS,
  ));

test('two devices that edit and swap files end with the same takes', () =>
  fc.assert(
    fc.asyncProperty(
      edits,
      fc.array(fc.tuple(edits, edits, fc.boolean()), { minLength: 1, maxLength: 2 }),
      async (shared, rounds) => {
        const phone = await shoot(shared);
        const other = await handOver(phone);
        for (const [ours, theirs, atOnce] of rounds) {
          await play(phone, ours);
          await play(other, theirs);
          if (!atOnce) await phone.import(await other.export());
          await swap(phone, other);
        }
        expect((await other.stored()).takes).toEqual((await phone.stored()).takes);
      },
    ),
    RUNS,
  ));

test('a note survives a later rating, and work on one camera never rewinds another', () =>
  fc.assert(
    fc.asyncProperty(edits, text, fc.integer({ min: 1, max: 5 }), async (shared, words, takes) => {
      const phone = await shoot(shared);
      const take = phone.log('bad');
      const other = await handOver(phone, phone.clock);
      phone.edit(take, { notes: `Note ${words}` });
      for (let tap = 0; tap < takes; tap++) phone.log();
      const counter = ownCounter(phone.slate.day, take.camera);
      other.edit(take, { rating: 'circle' });
      await other.switchTo('Z');
      other.log();
      await swap(phone, other);
      for (const device of [phone, other]) {
        expect(device.take(take.id)).toMatchObject({ notes: `Note ${words}`, rating: 'circle' });
        expect([device.slate.day.camera, ownCounter(device.slate.day, take.camera)]).toEqual(['Z', counter]);
      }
    }),
    RUNS,
  ));

test('a damaged file is either refused with the data untouched or imported as valid data', async () => {
  const source = await shoot([
    ['note', 0, 'Café'],
    ['camera', 1, ''],
    ['log', 2, ''],
  ]);
  const clean = await source.export();
  let values = 0;
  JSON.parse(clean, (_key, value) => (values++, value));

  const position = fc.nat(clean.length - 1);
  const damaged = fc.oneof(
    position.map((end) => clean.slice(0, end)),
    fc.tuple(position, fc.nat(255)).map(([at, byte]) => Buffer.from(clean).fill(byte, at, at + 1)),
    fc.tuple(position, fc.nat(40)).map(([at, length]) => clean.slice(0, at) + clean.slice(at + length)),
    {
      weight: 4,
      arbitrary: fc
        .tuple(
          fc.nat(values - 2),
          fc.oneof(
            fc.jsonValue(),
            text,
            fc.constantFrom(undefined, '', 0, 999_999_999, '9999-12-31T23:59:59-23:00', '0000-01-01'),
          ),
        )
        .map(([target, replacement]) => {
          let seen = 0;
          return JSON.parse(clean, (_key, value) => (seen++ === target ? replacement : value));
        }),
    },
  );

  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(damaged, fc.boolean(), async (file, holdsOriginal) => {
      const phone = holdsOriginal ? await handOver(source) : await Device.start();
      const before = await phone.stored();
      const refusal = await phone.import(file).then(
        () => undefined,
        (error) => error,
      );
      outcomes.add(refusal ? 'refused' : 'imported');
      if (refusal) {
        expect(refusal).toBeInstanceOf(FileRefusal);
        expect(await phone.stored()).toEqual(before);
      } else {
        await phone.restart();
        const { projects, days } = phone.book.state;
        assertValid({
          projects,
          days: [...days.values()],
          takes: await phone.book.takesOf([...days.keys()]),
        });
        for (const id of days.keys()) await phone.book.openDay(id).then(() => phone.log());
        for (const project of projects) await phone.review(await phone.export(undefined, 'project', project));
        expect(await phone.export(undefined, 'report')).toContain('Project totals');
        expect(await phone.book.flush()).toBe(true);
      }
      phone.db.close();
    }),
    { ...RUNS, numRuns: 300 },
  );
  expect([...outcomes].sort()).toEqual(['imported', 'refused']);
});
