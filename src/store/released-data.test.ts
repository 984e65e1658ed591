import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Device } from '@testing/device';
import { openTestDatabase } from '@testing/sqlite';

import { deleteTake } from '@/commands/takes';
import { formatLabel } from '@/domain/cards/file-label';
import { slateStates } from '@/domain/slate/following';

import { daysOf } from './library';
import { Logbook } from './logbook';

// One folder for each release that changed the schema or the format. Its files are never remade.
const FIXTURES = join(__dirname, '../../testing/fixtures');

/** Each day's take count, and its cameras with their next files. A camera in brackets is switched off. */
const RELEASES = {
  'release-1': {
    file: 'night-swim.takelog',
    project: 'Night Swim',
    slates: ['3: A A002C002, (B B001C002)', '1: A A002C004', '0: A A002C004'],
  },
  'release-2': {
    file: 'harbour-lights.takelog',
    project: 'Harbour Lights',
    slates: ['5: A A002C003, (B C0002)', '1: D DJI_0042', '0: A A002C003'],
  },
};

const inIdOrder = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

/** Each field's edit time, as one edit by an unknown device. */
function editsAt(times) {
  const edits = Object.entries(times).filter(([, time]) => time);
  return Object.fromEntries(
    edits.map(([field, time]) => [field, [{ by: expect.stringMatching(/^\?/), at: Date.parse(time) }]]),
  );
}

function dayEdits({ label, unit, position }, counters) {
  const changed = counters.map(({ camera, changedAt }) => [`counter ${camera.toLowerCase()}`, changedAt]);
  return editsAt({ date: label, dayNumber: label, unit, position, ...Object.fromEntries(changed) });
}

/** Every value that a release stored, under today's names. */
function expectedRecords({ projects, days, takes }) {
  return {
    projects,
    days: days.map(({ camera, filePrefix, fileNextNumber, filePadding, counters, editedAt, ...day }) => ({
      ...day,
      edits: dayEdits(editedAt, counters),
      cameras: expect.arrayContaining([{ name: camera, rolling: true }]),
      counters: expect.arrayContaining(
        counters.map(({ usedAt, openedBy, changedAt, ...counter }) =>
          expect.objectContaining({ ...counter, standing: 'checked' }),
        ),
      ),
    })),
    clips: takes.map(({ editedAt, ...take }) => ({
      ...take,
      edits: editsAt(editedAt),
      place: Date.parse(take.loggedAt),
      removedAt: null,
    })),
  };
}

async function recordsOn(device) {
  const { projects, days } = device.book.state;
  return {
    projects: inIdOrder(projects),
    days: inIdOrder(days.values()),
    clips: inIdOrder(await device.clips()),
  };
}

function slatesOn({ book, project }) {
  const days = daysOf(book.state.days, project.id);
  return days.map(({ id, figures }) => {
    const lines = slateStates(days)
      .get(id)
      .lines.map(({ camera, rolling, file }) =>
        `${camera} ${formatLabel(file)}`.replace(/.*/, rolling ? '$&' : '($&)'),
      );
    return `${figures.takeCount}: ${lines.join(', ')}`;
  });
}

describe.each(readdirSync(FIXTURES))('what %s stored', (release) => {
  const read = (name) => readFileSync(join(FIXTURES, release, name));
  const stored = JSON.parse(read('records.json'));
  const { file, project, slates } = RELEASES[release];

  test('its database opens with every field, and the slate carries on', async () => {
    const device = await Device.start(undefined, read('take-log.db'));
    expect(await recordsOn(device)).toMatchObject(expectedRecords(stored));
    expect(device.book.state.settings).toEqual(stored.settings);
    expect(slatesOn(device)).toEqual(slates);

    await device.open(stored.days.find(({ unit }) => unit === 'Second unit'));
    const { nextLabel } = device;
    expect(device.log().clips.map(({ fileLabel }) => fileLabel)).toEqual([nextLabel]);
    expect((await device.stored()).takes).toHaveLength(stored.takes.length + 1);
  });

  test('an upgrade that fails at any statement is finished by the next launch, and reports its progress', async () => {
    const whole = await recordsOn(await Device.start(undefined, read('take-log.db')));
    for (let failing = 1, failed = true; failed; failing++) {
      const db = await openTestDatabase(read('take-log.db'));
      const progress = [];
      let seen = 0;
      db.failWhen = (sql) => sql !== 'ROLLBACK' && ++seen >= failing;
      const options = { clock: () => new Device().clock.now, onUpgrade: (done) => progress.push(done) };
      failed = await Logbook.open(db, options).then(
        () => false,
        () => true,
      );
      if (!failed) expect([failing > 10, progress[0], progress.at(-1)]).toEqual([true, 0, 0.5]);
      expect(await recordsOn(await Device.start(undefined, db.close()))).toEqual(whole);
    }
  });

  test('its project file imports with every field', async () => {
    const device = await Device.start();
    await device.import(read(file).toString());
    const projects = stored.projects.filter(({ name }) => name === project);
    expect(await recordsOn(device)).toMatchObject(expectedRecords({ ...stored, projects }));
    expect(slatesOn(device)).toEqual(slates);
  });

  test('its project file changes nothing in its upgraded database, and brings back nothing replaced since', async () => {
    const device = await Device.start(undefined, read('take-log.db'));
    const before = await recordsOn(device);
    await device.import(read(file).toString());
    expect(await recordsOn(device)).toEqual(before);

    await device.open(daysOf(device.book.state.days, device.project.id)[0]);
    const [removed, ...others] = device.slate.takes;
    for (const take of others) device.edit(take, { notes: 'Replaced' });
    device.do(deleteTake(removed));
    await device.import(read(file).toString());
    expect(device.slate.takes.map(({ notes }) => notes)).toEqual(others.map(() => 'Replaced'));
  });
});

test('a take that release 2 logged on two cameras is one take, with both notes', async () => {
  const device = await Device.start(undefined, readFileSync(join(FIXTURES, 'release-2/take-log.db')));
  await device.open(daysOf(device.book.state.days, device.project.id)[0]);
  expect(device.slate.takes.find(({ clips }) => clips.length === 2)).toMatchObject({
    takeNumber: 2,
    rating: 'circle',
    notes: 'Director’s pick\nSoft on the turn',
    isDuplicate: false,
  });
});
