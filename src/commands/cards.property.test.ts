// Simulated cameras write real cards while a logger makes the mistakes that nobody notices on set.
import { cardFiles, clipFiles, LIST_FORMS, MAKERS, nameOf } from '@testing/cards';
import { Device } from '@testing/device';
import * as fc from 'fast-check';

import { suggestTake } from '@/domain/cards/added-takes';
import { readFolder, readListing } from '@/domain/cards/card-listing';
import { checkCards, faultCount, NO_CHOICES } from '@/domain/cards/check';
import { formatLabel } from '@/domain/cards/file-label';
import { oldestFirst } from '@/domain/records/order';

import { addCamera, newCard, setCounter, stepFiles } from './cameras';
import { applyCheck } from './cards';
import { nextShot } from './slate';

const CAMERAS = ['A', 'B'];
const CLEAN = ['take', 'take', 'take', 'take', 'skip', 'shot', 'card', 'day', 'restart'];
const FAULTY = [...CLEAN, 'stray', 'stray', 'missed', 'no file'];

const shoots = (kinds) =>
  fc.record({
    makers: fc.uniqueArray(fc.constantFrom(...Object.keys(MAKERS)), { minLength: 1, maxLength: 2 }),
    events: fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(1)), { maxLength: 30, size: 'max' }),
    form: fc.constantFrom('folder', ...Object.keys(LIST_FORMS)),
  });

async function play({ makers, events }) {
  const phone = await Device.shooting();
  const cards = [];
  const loaded = [];
  const load = (index, reel) => {
    const maker = MAKERS[makers[index]];
    loaded[index] = { camera: CAMERAS[index], maker, reel, files: [], noFile: [] };
    cards.push(loaded[index]);
    return { ...maker.count(reel), number: 1 };
  };
  if (makers.length > 1) await phone.do(addCamera);
  await phone.do(...makers.map((_, index) => setCounter(CAMERAS[index], load(index, 1))));

  const take = (idle) => {
    for (const [index, { id }] of phone.log().clips.entries()) {
      if (loaded[index] === idle) idle.noFile.push(id);
      else loaded[index].files.push({ id });
    }
  };
  take();
  for (const [kind, pick] of events) {
    const index = pick % makers.length;
    const card = loaded[index];
    if (kind === 'take') take();
    if (kind === 'no file') take(card);
    if (kind === 'stray' || kind === 'missed' || kind === 'skip') card.files.push({ kind });
    if (kind === 'skip') await phone.do(stepFiles(1, card.camera));
    if (kind === 'shot') await phone.do(nextShot);
    if (kind === 'day') await phone.open(phone.addDay());
    if (kind === 'restart') await phone.restart();
    if (kind === 'card') {
      // The slate keeps no trace of a file skipped just before a card change, so each card ends on a take.
      take();
      await phone.do(newCard(card.camera, load(index, card.reel + 1)));
      take();
    }
  }
  return { phone, cards, loaded };
}

function listingOf({ maker, reel, files }, form) {
  const paths = cardFiles(
    maker,
    reel,
    files.map((_, index) => index + 1),
  );
  return form === 'folder'
    ? readFolder(paths.map((path) => ({ path })))
    : readListing(LIST_FORMS[form](paths));
}

/** Answers the screen's question, if it asks one, as someone holding the card would. */
function open(phone, card, listing) {
  const [question] = checkCards(phone.slate, listing, NO_CHOICES).questions;
  const answer = question?.candidates.find(
    ({ logs }) => logs.length === 1 && logs[0].file.card === card.reel,
  );
  const answers = question ? { [question.id]: answer.id } : {};
  const { cards } = checkCards(phone.slate, listing, { answers, repairs: {} });
  expect(cards.map(({ log }) => [log.camera, log.file.card])).toEqual([[card.camera, card.reel]]);
  const choices = (repairs) => ({ answers, repairs: { [cards[0].log.key]: repairs } });
  return { choices, found: (repairs = []) => checkCards(phone.slate, listing, choices(repairs)).cards[0] };
}

const numbersOf = (card, ...kinds) =>
  card.files.flatMap(({ kind }, index) => (kinds.includes(kind) ? [index + 1] : []));

test('a clean log raises nothing, and Apply only keeps the names', async () => {
  await fc.assert(
    fc.asyncProperty(shoots(CLEAN), async (shoot) => {
      const { phone, cards } = await play(shoot);
      for (const card of cards) {
        const found = open(phone, card, listingOf(card, shoot.form)).found();
        expect([faultCount(found), found.later, found.lineup.shift.moves]).toEqual([0, [], []]);
        expect(found.skipped).toEqual(numbersOf(card, 'skip'));
        expect(found.matches.map(({ clip }) => clip.id)).toEqual(card.files.flatMap(({ id }) => id ?? []));
      }
    }),
    { seed: 14, numRuns: 40 },
  );
});

test('every difference in count is reported, and the offered repairs put every label right', async () => {
  await fc.assert(
    fc.asyncProperty(shoots(FAULTY), async (shoot) => {
      const { phone, cards, loaded } = await play(shoot);
      const labels = async () =>
        (await phone.clips())
          .filter((clip) => !clip.removedAt)
          .map(({ id, fileLabel, fullName }) => [id, fileLabel, fullName])
          .sort();

      for (const card of cards) {
        const listing = listingOf(card, shoot.form);
        const { found, choices } = open(phone, card, listing);
        const { unlogged, later, skipped } = found();
        const hidden = numbersOf(card, 'stray', 'missed');
        expect(unlogged.length + skipped.length - later.length).toBe(
          hidden.length + numbersOf(card, 'skip').length - card.noFile.length,
        );
        if (hidden.length > card.noFile.length) expect(faultCount(found())).toBeGreaterThan(0);

        const repairs = [
          ...hidden.map((number) => ({ kind: 'stray', number, toEnd: true })).reverse(),
          ...card.noFile.map((clipId) => ({ kind: 'noFile', clipId, toEnd: true })),
        ];
        for (const number of numbersOf(card, 'missed')) {
          // A slate of its own, so that the added clip does not join another camera's take.
          const { position, rating } = suggestTake(phone.slate, found(repairs), number);
          repairs.push({
            kind: 'add',
            number,
            rating,
            position: { ...position, scene: `${card.camera}${card.reel}`, takeNumber: number },
          });
        }
        const before = [await labels(), phone.nextLabel];
        await phone.do(applyCheck(listing, choices(repairs)));
        phone.undo();
        expect([await labels(), phone.nextLabel]).toEqual(before);
        await phone.do(applyCheck(listing, choices(repairs)));
        expect([faultCount(found()), found().later, found().lineup.shift.moves]).toEqual([0, [], []]);
      }

      await phone.restart();
      const dayOrder = phone.slate.days.map(({ id }) => id);
      const clips = (await phone.clips())
        .filter(({ removedAt }) => !removedAt)
        .sort((a, b) => dayOrder.indexOf(a.dayId) - dayOrder.indexOf(b.dayId) || oldestFirst(a, b));
      for (const { camera, maker, reel, files } of cards) {
        const onCard = clips.filter((clip) => clip.camera === camera && clip.card === reel);
        expect(onCard).toMatchObject(
          files.flatMap(({ id, kind }, index) => {
            const fileLabel = formatLabel({ ...maker.count(reel), number: index + 1 });
            const fullName = nameOf(clipFiles(maker, reel, index + 1)[0]);
            return id || kind === 'missed' ? [{ ...(id && { id }), fileLabel, fullName }] : [];
          }),
        );
      }
      expect(phone.nextLabels).toEqual(
        loaded.map(({ maker, reel, files }) =>
          formatLabel({ ...maker.count(reel), number: files.length + 1 }),
        ),
      );
    }),
    { seed: 14, numRuns: 80 },
  );
});
