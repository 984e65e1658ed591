import { setCounter } from '@/commands/cameras';
import { formatLabel } from '@/domain/cards/file-label';
import { dayName } from '@/domain/records/wording';
import { slateStates } from '@/domain/slate/following';
import { labelsOf } from '@/domain/slate/takes';
import { daysOf } from '@/store/library';

import { Device } from './device';

export const FIRST_CLIP = { prefix: 'A001C', number: 1, padding: 3 };

/** A second device that has been sent the project, with the same day open. They share a clock unless given one. */
export async function handOver(from, clock = from.clock) {
  const to = await Device.start(clock);
  await to.import(await from.export());
  if (from.dayId) await to.open({ id: from.dayId });
  return to;
}

/** Two devices on one day, which has these takes. */
export async function pair(...ratings) {
  const a = await Device.shooting(FIRST_CLIP);
  const takes = ratings.map((rating) => a.log(rating));
  return [a, await handOver(a), ...takes];
}

/** Two devices on one project, each of which has added its own Day 1. */
export async function ownDays(first = {}, second = {}) {
  const a = await Device.start();
  a.addProject();
  const b = await handOver(a);
  for (const [device, details] of [
    [a, first],
    [b, second],
  ]) {
    await device.open(device.addDay(device.project, details));
    const camera = device.slate.state.lines[0].camera;
    device.do(setCounter(camera, { ...FIRST_CLIP, prefix: `${camera}001C` }));
  }
  return [a, b];
}

export async function send(from, to, dayId?) {
  return to.import(await from.export(dayId));
}

/** Each is sent the other's file as it was before either imported. */
export async function swap(a, b) {
  const [fromA, fromB] = [await a.export(), await b.export()];
  await a.import(fromB);
  await b.import(fromA);
}

/** What a project's days show, with none of the ids that differ between devices. */
export async function shownDays({ book }, projectId = book.state.projects[0].id) {
  await book.loadProject(projectId);
  const days = daysOf(book.state.days, projectId);
  return days.map((day) => ({
    name: dayName(day),
    date: day.date,
    unit: day.unit || null,
    next: slateStates(days)
      .get(day.id)
      .lines.map(({ file }) => formatLabel(file))
      .join(' '),
    takes: book.state.logs
      .get(day.id)
      .takes.map((take) => labelsOf(take).join(' '))
      .reverse(),
  }));
}

const FIRST_RELEASE_KEYS = new Set(
  `formatVersion exportedAt deviceId project days id name productionTitle director defaultCamera sortIndex createdAt
  updatedAt originDeviceId projectId date dayNumber daySuffix unit currentScene currentShot nextTakeNumber camera
  filePrefix fileNextNumber filePadding counters prefix number padding card changedAt usedAt editedAt label position
  takes dayId scene shot takeNumber rating fileLabel fileNumber notes loggedByName loggedByPosition loggedAt`.split(
    /\s+/,
  ),
);

/** The file as the first release would pass it on: without the keys that it does not know. */
export function throughFirstRelease(file) {
  return JSON.parse(file, (key, value) =>
    /^\d*$/.test(key) || FIRST_RELEASE_KEYS.has(key) ? value : undefined,
  );
}
