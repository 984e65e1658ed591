import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Device } from '@testing/device';

// One folder for each release that changed the schema or the format. Its files are never remade.
const FIXTURES = join(__dirname, '../../testing/fixtures');

const inIdOrder = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

async function recordsOn({ book }) {
  const { settings, projects, days } = book.state;
  const takes = await book.takesOf([...days.keys()]);
  return { settings, projects: inIdOrder(projects), days: inIdOrder(days.values()), takes: inIdOrder(takes) };
}

const CARRIES_ON = {
  'release-1': { file: 'night-swim.takelog', project: 'Night Swim', next: 'A002C004' },
  'release-2': { file: 'harbour-lights.takelog', project: 'Harbour Lights', next: 'DJI_0042' },
};

describe.each(readdirSync(FIXTURES))('what %s stored', (release) => {
  const { file, project, next } = CARRIES_ON[release];
  const read = (name) => readFileSync(join(FIXTURES, release, name));
  const expected = JSON.parse(read('records.json'));

  test('its database opens with every field, and the slate carries on', async () => {
    const device = await Device.start(undefined, read('take-log.db'));
    expect(await recordsOn(device)).toEqual(expected);

    for (const day of expected.days) {
      const takes = expected.takes.filter(({ dayId }) => dayId === day.id);
      const latest = (stamp) =>
        takes
          .map((take) => take[stamp])
          .sort()
          .at(-1) ?? '';
      expect(device.book.state.stats.get(day.id)).toEqual({
        takeCount: takes.length,
        lastLoggedAt: latest('loggedAt'),
        lastEditedAt: latest('updatedAt'),
      });
    }
    await device.book.openDay(expected.days.find(({ unit }) => unit === 'Second unit').id);
    expect(device.log().fileLabel).toBe(next);
    expect((await device.stored()).takes).toHaveLength(expected.takes.length + 1);
  });

  test('its project file imports with every field', async () => {
    const device = await Device.start();
    await device.import(read(file).toString());
    const { projects, days, takes } = await recordsOn(device);
    expect(projects).toEqual(expected.projects.filter(({ name }) => name === project));
    expect(takes).toEqual(expected.takes);
    // A day with no counter of its own is exported with the one that it follows.
    const followed = { filePrefix: 'A002C', fileNextNumber: release === 'release-1' ? 4 : 3, filePadding: 3 };
    expect(days).toEqual(
      expected.days.map((day) => (day.counters.length > 0 ? day : { ...day, ...followed })),
    );
  });
});
