import { Device } from '@testing/device';
import * as fc from 'fast-check';

import { descriptionOf } from '@/domain/records/descriptions';
import { RATINGS } from '@/domain/records/schemas';
import { clipsIn, logOf } from '@/domain/slate/day-log';
import { offerReslate } from '@/domain/slate/take-edits';

import {
  addCamera,
  newCard,
  removeCamera,
  renameCamera,
  setCounter,
  stepFiles,
  switchCamera,
} from './cameras';
import { perform } from './command';
import { changeDay } from './days';
import { describeSetup, editPosition, goTo, logTake, newSetup, nextShot, noteNext } from './slate';
import { addClip, deleteTake, editClip, editTake, rateTake, removeClip, reslate, restoreTake } from './takes';
import { discard, redo } from './undo';

const CINEMA = { prefix: 'A001C', number: 40, padding: 3 };

async function threeTakes() {
  const phone = await Device.shooting(CINEMA);
  const takes = [phone.log(), phone.log(), phone.log()];
  await phone.edit(takes[2], { notes: 'Keep me' });
  return { phone, takes };
}

/** All that a user can see of the day. */
function shown({ slate: { project, day, state, takes } }) {
  const values = ({ edits, updatedAt, ...clip }) => clip;
  return {
    state,
    day: [day.date, day.dayNumber, day.daySuffix, day.unit, day.nextNote, day.figures.takeCount],
    descriptions: ['1', '2'].map((scene) => descriptionOf(project, { scene, shot: '' })),
    takes: takes.map(({ clips, isDuplicate }) => [isDuplicate, clips.map(values)]),
  };
}

test.each([
  ['Next shot', () => nextShot],
  ['+ File', () => stepFiles(1)],
  ['New card', () => newCard('A', { ...CINEMA, prefix: 'A002C' })],
  ['Rating T1', ([first]) => rateTake(first, 'bad')],
])('a slip on %s is named, and undone by itself', async (name, slip) => {
  const { phone, takes } = await threeTakes();
  const before = shown(phone);
  await phone.do(slip(takes));
  expect(phone.undoName).toBe(name);
  phone.undo();
  expect(shown(phone)).toEqual(before);
});

test('a take logged after a deletion is undone first', async () => {
  const { phone, takes } = await threeTakes();
  await phone.do(deleteTake(takes[0]), logTake('bad'));
  phone.undo();
  expect(phone.labels).toEqual(['A001C041', 'A001C042']);
  phone.undo();
  expect(phone.labels).toEqual(['A001C040', 'A001C041', 'A001C042']);
});

describe('after a restart', () => {
  test('the newest takes are undone one by one, and wait under Removed with their notes', async () => {
    const { phone } = await threeTakes();
    await phone.do(nextShot, addCamera, logTake('good'));
    await phone.restart();
    phone.undo();
    expect([phone.slate.state.scene, phone.nextLabel]).toEqual(['1A', 'A001C043 B001C001']);
    phone.undo();
    await phone.restart();
    expect(phone.slate.state).toMatchObject({ scene: '1', takeNumber: 3 });
    expect(phone.removed.map(({ notes }) => notes)).toEqual(['Keep me', '']);

    await phone.do(restoreTake(phone.removed[0]));
    expect([phone.labels.at(-1), phone.slate.state.takeNumber, phone.nextLabels[0]]).toEqual([
      'A001C042',
      4,
      'A001C043',
    ]);
  });

  test('an undone take gives back its coming note, so a wild line is rated again with no file', async () => {
    const phone = await Device.shooting(CINEMA);
    await phone.do(logTake('good'), noteNext('Wild, door'), logTake('bad'));
    await phone.restart();
    phone.undo();
    expect([phone.log().notes, phone.labels]).toEqual(['Wild, door', ['A001C040', '']]);
    await phone.restart();
    phone.undo();
    phone.undo();
    expect([phone.log().notes, phone.labels]).toEqual(['', ['A001C040']]);
  });

  test('undoing a take leaves a coming note that was typed since', async () => {
    const phone = await Device.shooting(CINEMA);
    await phone.do(noteNext('PU'), logTake('good'), noteNext('Watch the glass'));
    await phone.restart();
    phone.undo();
    expect(phone.slate.day.nextNote).toBe('Watch the glass');
  });

  test.each([
    ['a skip', stepFiles(1), 'A001C042'],
    ['a new card that keeps counting', newCard('A', { ...CINEMA, prefix: 'A002C', number: 41 }), 'A002C041'],
    ['an edit', setCounter('A', { prefix: 'X' }), 'X041'],
  ])('undoing a take leaves the counter after %s, and says so', async (_name, command, label) => {
    const phone = await Device.shooting(CINEMA);
    await phone.do(logTake('good'), command);
    await phone.restart();
    expect([phone.undo().countersStay, phone.nextLabel]).toEqual([true, label]);
  });
});

test.each([false, true])('nothing over eight hours old can be undone (restart: %s)', async (restart) => {
  const { phone } = await threeTakes();
  phone.clock.now += 8 * 3_600_000;
  if (restart) await phone.restart();
  expect([phone.undoName, phone.undo()]).toEqual([undefined, undefined]);
});

test('a form’s typing is one step, none if it is typed back, and Discard takes back all of it', async () => {
  const { phone } = await threeTakes();
  const [before, opened, form] = [shown(phone), phone.slate, {}];
  const type = (scene, takeNumber) =>
    perform(phone.later, phone.dayId, editPosition(opened, { scene, shot: '', takeNumber }), form);
  await type('14', 1);
  await type('1', 4);
  expect(phone.undoName).toBe('Note T3');
  await type('2', 1);
  await type('2', 9);
  await perform(phone.later, phone.dayId, describeSetup({ scene: '2', shot: '' }, 'Wide'), form);
  discard(phone.book, phone.dayId, form);
  expect([shown(phone), phone.undoName]).toEqual([before, 'Note T3']);
});

const pick = (items, n) => items[n % items.length];
const camera = ({ slate }, n) => pick(slate.state.lines, n).camera;
const onTake = (command) => (phone, n) =>
  phone.slate.takes.length > 0 && command(pick(phone.slate.takes, n), n, phone);

const ACTIONS = [
  ...Array(4).fill((_phone, n) => logTake(pick(RATINGS, n))),
  () => nextShot,
  () => newSetup,
  () => addCamera,
  (_phone, n) => goTo({ scene: pick(['1', '2'], n), shot: '', takeNumber: 1 + (n % 3) }),
  (_phone, n) => noteNext(pick(['', 'MOS', 'Wild', 'MOS, PU'], n)),
  (_phone, n) => describeSetup({ scene: pick(['1', '2'], n), shot: '' }, pick(['', 'Wide', 'Tight'], n)),
  (_phone, n) => stepFiles(n % 2 ? 1 : -1),
  (_phone, n) => changeDay({ dayNumber: 1 + (n % 3), unit: pick(['Main', 'Second'], n) }),
  (phone, n) => stepFiles(1, camera(phone, n)),
  (phone, n) => switchCamera(camera(phone, n)),
  (phone, n) => removeCamera(camera(phone, n)),
  (phone, n) => renameCamera(camera(phone, n), pick(['A', 'b', 'Sound'], n)),
  (phone, n) => setCounter(camera(phone, n), { number: n }),
  (phone, n) => newCard(camera(phone, n), { prefix: 'C', number: 1, padding: 4 }),
  (phone, n) => phone.removed.length > 0 && restoreTake(pick(phone.removed, n)),
  onTake(deleteTake),
  onTake((take, n) => rateTake(take, pick(RATINGS, n))),
  onTake((take, n) => editTake(take, pick([{ notes: `Note ${n}` }, { scene: '2' }, { takeNumber: 1 }], n))),
  onTake((take, n) =>
    editClip(pick(take.clips, n), pick([{ fileLabel: `X${n}` }, { camera: 'B' }, { rating: 'bad' }], n)),
  ),
  onTake((take, n, phone) => addClip(take, camera(phone, n))),
  onTake((take, n) => removeClip(take, pick(take.clips, n).id)),
  onTake((take, _n, { slate }) => {
    const offer = offerReslate(slate, take, { scene: '7', shot: '', takeNumber: 1 });
    return offer && reslate(offer);
  }),
];

const run = fc.array(fc.tuple(fc.nat(ACTIONS.length - 1), fc.nat(23), fc.nat(7)), {
  maxLength: 40,
  size: 'max',
});

test('undoing any run of actions gives back the day as it was, and no take is ever lost', () =>
  fc.assert(
    fc.asyncProperty(run, fc.boolean(), async (actions, follows) => {
      const phone = await Device.shooting(CINEMA);
      await phone.do(addCamera, logTake('good'));
      if (follows) await phone.open(phone.addDay());
      await phone.restart();

      const everLogged = new Set();
      const expectNoneLost = () => {
        const log = phone.book.state.logs.get(phone.dayId);
        const ids = clipsIn(log).map(({ id }) => id);
        ids.forEach((id) => everLogged.add(id));
        expect(ids.sort()).toEqual([...everLogged].sort());
        expect(log.takes).toEqual(logOf(clipsIn(log)).takes);
      };

      const earlier = [];
      for (const [action, n, slip] of actions) {
        const command = ACTIONS[action](phone, n);
        const before = shown(phone);
        if (command && (await phone.do(command))[0]) earlier.push(before);
        if (slip < 2 && earlier.length > 0) {
          const after = shown(phone);
          const undone = phone.undo();
          expect(shown(phone)).toEqual(earlier.at(-1));
          if (slip === 0) earlier.pop();
          else {
            redo(phone.later, undone);
            expect(shown(phone)).toEqual(after);
          }
        }
        expectNoneLost();
      }
      for (const before of earlier.reverse()) {
        phone.undo();
        expect(shown(phone)).toEqual(before);
      }
      const last = shown(phone);
      await phone.restart();
      expect(shown(phone)).toEqual(last);
      expectNoneLost();
      phone.db.close();
    }),
    { seed: 1103, numRuns: Number(process.env.RUNS ?? 80) },
  ));
