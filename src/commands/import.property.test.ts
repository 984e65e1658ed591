import { ACTIONS, any, countersOnUsedLabels, Crew, wordsIn } from '@testing/crew';
import * as fc from 'fast-check';

import { formatLabel } from '@/domain/cards/file-label';
import { dayName, takeName } from '@/domain/records/wording';
import { stateOf } from '@/domain/slate/following';
import { changesNothing } from '@/domain/transfer/import-review';
import { daysOf } from '@/store/library';

import { FORMATS } from './export';

// Ids break ties, so a seed repeats a run only if they repeat too.
let mockIds = 0;
jest.mock('@/platform/ids', () => ({
  newId: () => jest.requireActual('node:crypto').createHash('md5').update(`${mockIds++}`).digest('hex'),
}));

const RUNS = { seed: Number(process.env.SEED ?? 2025), numRuns: Number(process.env.RUNS ?? 12) };
const MOST_ROUNDS = 8;

const FILE_STEPS = ['send', 'sendDay', 'sendOld', 'sendAsCopy', 'sendAndUndo'];
const COMMON = [
  'log',
  'log',
  'log',
  'log',
  'log',
  'note',
  'note',
  'undo',
  'delete',
  'send',
  'send',
  'send',
  'send',
  'sendDay',
  'sendOld',
];
const steps = fc.array(
  fc.tuple(
    fc.nat(2),
    fc.constantFrom(...ACTIONS, ...FILE_STEPS, ...COMMON, ...COMMON),
    fc.noBias(fc.nat(63)),
  ),
  { maxLength: 90, size: 'max' },
);

// Runs that chance seldom finds. Each step is a device, what it does, and its pick.
const RARE_RUNS = [
  // A deleted day and a live one end up with the same id.
  '0 log 0, 0 send 0, 0 undo 0, 0 sendAsCopy 1, 1 deleteDay 0, 2 send 1',
  // A deleted day is brought back after a take that it had removed.
  '0 log 0, 0 send 1, 1 log 0, 0 undo 0, 1 sendAsCopy 1, 0 send 0, 1 deleteDay 0, 2 removeClip 0, 2 send 1',
  // A take comes back to a day through a file that is merged into that day's copy.
  '2 log 0, 2 send 1, 1 log 0, 2 undo 0, 1 log 0, 1 send 0, 1 sendAsCopy 1, 0 note 2',
].map((run) => [
  run
    .split(', ')
    .map((step) => step.split(' '))
    .map(([who, step, pick]) => [Number(who), step, Number(pick)]),
]);

const sorted = (items) =>
  items
    .map((item) => JSON.stringify(item))
    .sort()
    .map((text) => JSON.parse(text));

function shownClip({ id, scene, shot, takeNumber, rating, camera, fileLabel, card, notes, loggedAt }) {
  return { id, scene, shot: shot || '', takeNumber, rating, camera, fileLabel, card, notes, loggedAt };
}

/** Each project as its screens show it. */
async function shown(device, more = () => ({}), listed = device.book.state.projects) {
  await device.clips();
  const { days, logs } = device.book.state;
  return sorted(
    listed.map(({ id, name, director, descriptions }) => ({
      name,
      director,
      descriptions: sorted(descriptions.filter(({ text }) => text)),
      days: daysOf(days, id).map((day) => ({
        name: `${day.date} ${dayName(day)} ${day.unit ?? ''}`,
        takes: logs.get(day.id).takes.map(({ clips }) => clips.map(shownClip)),
        ...more(day, stateOf(day, daysOf(days, id))),
      })),
    })),
  );
}

/** A file deletes no project, so one that was merged away elsewhere stays, with no days. */
async function settledProjects(device) {
  const { projects, days } = device.book.state;
  const isMergedAway = ({ id }) =>
    daysOf(days, id).length === 0 && projects.some(({ aliases }) => aliases.includes(id));
  const listed = projects.filter((project) => !isMergedAway(project));
  const reports = await Promise.all(
    listed.map((project) => FORMATS.report.prepare(device.book, project, {})),
  );
  return {
    projects: await shown(device, ownSlate, listed),
    reports: reports.map(({ bytes }) => Buffer.from(bytes).toString()).sort(),
  };
}

/** What a day has of its own, and does not only follow. */
const ownSlate = (day, state) => ({
  position: day.followsSetup ? null : takeName(state),
  cameras: day.followsCameras ? null : day.cameras.map(({ name, rolling }) => [name, rolling]).sort(),
  nextNote: day.nextNote,
  files: day.counters
    .filter(({ standing }) => standing !== 'proposed')
    .map((counter) => `${counter.camera} ${formatLabel(counter)}`),
});

/** Imports, and checks the review against what happened. */
async function receive(crew, device, file, choices = {}) {
  const before = await shown(device);
  const clipsBefore = new Map(
    (await device.clips()).filter(({ removedAt }) => !removedAt).map((clip) => [clip.id, shownClip(clip)]),
  );
  const slatesBefore = new Map([...device.book.state.days.keys()].map((id) => [id, device.book.slateOf(id)]));
  const { review, summary, undo } = await crew.import(device, file, choices);
  expect(summary).toEqual(review.summary);
  if (changesNothing(summary)) expect(await shown(device)).toEqual(before);

  const words = [...review.effects, ...review.days.flatMap(({ effects }) => effects)].join('\n');
  const isNamed = (clip) =>
    words.includes(takeName(clip)) || words.includes(`removes ${clip.fileLabel}`) || / \d+ more/.test(words);
  for (const clip of await device.clips()) {
    const [was, now] = [clipsBefore.get(clip.id), clip.removedAt ? undefined : shownClip(clip)];
    if (JSON.stringify(was) !== JSON.stringify(now))
      expect([words, isNamed(now ?? was)]).toEqual([words, true]);
  }
  for (const [id, was] of slatesBefore) {
    const now = device.book.slateOf(id);
    const [from, to] = [ownSlate(was.day, was.state), ownSlate(now.day, now.state)];
    if (to.position && takeName(was.state) !== to.position) expect(words).toContain(`→ ${to.position}`);
    for (const { camera, file: next } of now.state.lines) {
      const earlier = was.state.lines.find((line) => line.camera === camera)?.file;
      const isOwn = to.files.some((own) => own.startsWith(`${camera} `) && !from.files.includes(own));
      if (isOwn && earlier && formatLabel(earlier) !== formatLabel(next)) {
        expect(words).toMatch(
          new RegExp(`Next file for ${camera}: ${formatLabel(earlier)}.* → ${formatLabel(next)}`),
        );
      }
    }
  }
  return undo;
}

async function passFile(crew, from, step, pick) {
  const to = any(
    crew.devices.filter((device) => device !== from),
    pick,
  );
  const day = from.book.held.day(from.dayId);
  const project = from.book.held.project(day?.projectId) ?? from.project;
  const file =
    step === 'sendOld' && crew.files.length > 0
      ? any(crew.files, pick >> 1)
      : await crew.export(from, project, step === 'sendDay' ? day?.id : undefined);
  const before = await shown(to, ownSlate);
  const undo = await receive(crew, to, file, step === 'sendAsCopy' ? { [day?.id]: 'copy' } : {});
  if (step === 'sendAndUndo') {
    await undo();
    expect(await shown(to, ownSlate)).toEqual(before);
  } else if (step !== 'sendAsCopy') {
    const once = await shown(to, ownSlate);
    expect(changesNothing((await crew.import(to, file)).summary)).toBe(true);
    expect(await shown(to, ownSlate)).toEqual(once);
  }
}

async function settle(crew) {
  const everything = async () =>
    JSON.stringify(await Promise.all(crew.devices.map((device) => device.stored())));
  for (let round = 0, before; before !== (before = await everything()); round++) {
    expect(round).toBeLessThan(MOST_ROUNDS);
    await crew.swapAll();
  }
}

function expectNothingLostOrBack({ edits, deleted }, standing) {
  for (const clipId of new Set(edits.map((edit) => edit.clipId))) {
    if (deleted.has(clipId)) continue;
    const own = edits.filter((edit) => edit.clipId === clipId);
    const removals = own.filter(({ isRemoval }) => isRemoval);
    const clip = standing.get(clipId);
    if (removals.length === 0) expect(clip).toBeDefined();
    if (!clip) continue;
    for (const removal of removals)
      expect(own.some((edit) => !edit.isRemoval && !removal.seen.has(edit))).toBe(true);

    const [wrote, replaced] = [own.flatMap((edit) => edit.wrote), own.flatMap((edit) => edit.replaced)];
    for (const word of wrote) {
      const count = wordsIn(clip.notes).filter((each) => each === word).length;
      const isWrittenOnce = wrote.indexOf(word) === wrote.lastIndexOf(word);
      if (!replaced.includes(word)) expect([word, count > 0]).toEqual([word, true]);
      if (isWrittenOnce) expect([word, count]).toEqual([word, replaced.includes(word) ? 0 : 1]);
    }
  }
  expect([...standing.keys()].filter((id) => !edits.some(({ clipId }) => clipId === id))).toEqual([]);
}

test(
  'three devices that work apart and swap files in any order end the same, with nothing lost',
  () =>
    fc.assert(
      fc.asyncProperty(steps, async (played) => {
        mockIds = 0;
        const crew = await Crew.start();
        try {
          for (const [who, step, pick] of played) {
            const device = crew.devices[who];
            await (FILE_STEPS.includes(step)
              ? passFile(crew, device, step, pick)
              : crew.act(device, step, pick));
          }
          await settle(crew);

          for (const device of crew.devices) await device.restart();
          const [first, ...others] = crew.devices;
          const expected = await settledProjects(first);
          for (const device of others) expect(await settledProjects(device)).toEqual(expected);
          const clips = expected.projects.flatMap(({ days }) => days.flatMap(({ takes }) => takes.flat()));
          expectNothingLostOrBack(crew, new Map(clips.map((clip) => [clip.id, clip])));
          expect(
            crew.devices.flatMap(countersOnUsedLabels).filter((label) => !crew.leftOnUsed.has(label)),
          ).toEqual([]);
        } finally {
          for (const device of crew.devices) device.db.close();
        }
      }),
      { ...RUNS, examples: RARE_RUNS },
    ),
  3_600_000,
);
