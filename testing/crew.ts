// Three devices that work apart and swap files, and a record of who did what after seeing what.
import { addCamera, newCard, renameCamera, stepFiles, switchCamera } from '@/commands/cameras';
import { changeDay, deleteDay, moveLateTakes } from '@/commands/days';
import { deleteProject, editProject, mergeProjects } from '@/commands/projects';
import { reverse } from '@/commands/reversal';
import { describeSetup, logTake, nextShot, noteNext } from '@/commands/slate';
import { addClip, deleteTake, editClip, editTake, rateTake, removeClip, restoreTake } from '@/commands/takes';
import { cardKey } from '@/domain/cards/counters';
import { formatLabel } from '@/domain/cards/file-label';
import { nextReel } from '@/domain/cards/reels';
import { RATINGS } from '@/domain/records/schemas';

import { Device } from './device';
import { FIRST_CLIP, handOver } from './hand-overs';

const HOUR = 3_600_000;
const CLOCKS = [0, -3 * HOUR, 365 * 24 * HOUR];
const UNITS = ['', 'Main', 'Second'];

export const any = (items, pick) => items[pick % items.length];
const dateOf = (pick) => `2025-03-0${4 + (pick % 2)}`;
const cameraOf = ({ slate }, pick) => any(slate.state.lines, pick).camera;
const onTake = (command) => (device, pick, word) =>
  device.slate.takes.length > 0 && device.do(command(any(device.slate.takes, pick), pick, word, device));

/** What can be done on an open day. `word` has never been written before. */
const ON_A_DAY = {
  log: (device, pick) => device.do(logTake(any(RATINGS, pick))),
  note: onTake((take, _pick, notes) => editTake(take, { notes })),
  clearNote: onTake((take) => editTake(take, { notes: '' })),
  rate: onTake((take, pick) => rateTake(take, any(RATINGS, pick >> 2))),
  reslate: onTake((take, pick) => editTake(take, { scene: `${pick % 3}`, shot: any(['', 'A'], pick) })),
  relabel: onTake((take, pick) => editClip(take.clips[0], { fileLabel: `X${pick}` })),
  addClip: onTake((take, pick, _word, device) => addClip(take, cameraOf(device, pick))),
  removeClip: onTake((take, pick) => removeClip(take, any(take.clips, pick).id)),
  delete: onTake(deleteTake),
  restore: (device, pick) => device.removed.length > 0 && device.do(restoreTake(any(device.removed, pick))),
  undo: (device) => device.undo(),
  noteNext: (device, _pick, word) => device.do(noteNext(word)),
  nextShot: (device) => device.do(nextShot),
  describe: (device, _pick, word) => device.do(describeSetup(device.slate.state, word)),
  addCamera: (device) => device.do(addCamera),
  switchCamera: (device, pick) => device.do(switchCamera(cameraOf(device, pick))),
  renameCamera: (device, pick, word) => device.do(renameCamera(cameraOf(device, pick), word)),
  skipFile: (device) => device.do(stepFiles(1)),
  newCard: (device, pick) => {
    const { camera, file } = any(device.slate.state.lines, pick);
    return device.do(newCard(camera, nextReel(file) ?? { ...file, number: 1 }));
  },
  unit: (device, pick) => device.do(changeDay({ unit: any(UNITS, pick) })),
  date: (device, pick) => device.do(changeDay({ date: dateOf(pick), dayNumber: 1 + ((pick >> 1) % 2) })),
  logLate: async (device, pick) => {
    device.clock.now += 48 * HOUR;
    await device.do(logTake('good'));
    const others = device.slate.days.filter(({ id }) => id !== device.dayId);
    if (others.length > 0) await device.do(moveLateTakes(any(others, pick).id));
  },
  deleteDay: (device) => deleteDay(device.later, device.slate.day),
};

const projectOf = ({ book }, pick) => any(book.state.projects, pick);

const ON_A_PROJECT = {
  addDay: (device, pick) =>
    device.open(
      device.addDay(projectOf(device, pick >> 4), {
        date: dateOf(pick),
        dayNumber: 1 + (pick % 2),
        unit: any(UNITS, pick),
      }),
    ),
  rename: (device, pick, name) => editProject(device.later, projectOf(device, pick).id, { name }),
  director: (device, pick, director) => editProject(device.later, projectOf(device, pick).id, { director }),
  addProject: (device, _pick, name) => device.open(device.addDay(device.addProject(name))),
  mergeProjects: (device, pick) =>
    device.book.state.projects.length > 1 &&
    mergeProjects(device.later, projectOf(device, pick), projectOf(device, pick + 1)),
  deleteProject: (device, pick) =>
    device.book.state.projects.length > 1 && deleteProject(device.later, projectOf(device, pick).id),
  restart: (device) => device.restart(),
  openDay: (device, pick) =>
    device.book.state.days.size > 0 && device.open(any([...device.book.state.days.values()], pick)),
};

export const ACTIONS = Object.keys({ ...ON_A_DAY, ...ON_A_PROJECT });

export const wordsIn = (notes = '') => notes.match(/w\d+w/g) ?? [];

/** The device's days must be loaded. */
export function countersOnUsedLabels({ book }) {
  const fileOf = (clip) => `${cardKey(clip)} ${clip.fileLabel}`;
  return [...book.state.days.values()].flatMap(({ id, counters }) => {
    const used = book.state.logs.get(id).takes.flatMap(({ clips }) => clips.map(fileOf));
    return counters
      .filter(({ standing }) => standing !== 'proposed')
      .map((counter) => fileOf({ ...counter, fileLabel: formatLabel(counter) }))
      .filter((file) => used.includes(file));
  });
}

export class Crew {
  devices;
  /** Every file sent so far, with the edits that its sender had seen. */
  files = [];
  /** Each thing done to a clip: `{ clipId, isRemoval, seen, wrote, replaced }`. */
  edits = [];
  /** Clips that someone deleted with their day or project, and perhaps with edits that had not been sent. */
  deleted = new Set();
  /** Labels that someone's own action left a counter on although a clip had them. The slate warns of those. */
  leftOnUsed = new Set();
  private readonly seen = new Map();
  private words = 0;

  static async start() {
    const crew = new Crew();
    const first = await Device.shooting(FIRST_CLIP);
    const others = CLOCKS.slice(1).map((offset) => handOver(first, { now: first.clock.now + offset }));
    crew.devices = [first, ...(await Promise.all(others))];
    for (const device of crew.devices) crew.seen.set(device, new Set());
    return crew;
  }

  async act(device, action, pick) {
    if (!device.book.held.day(device.dayId)) await ON_A_PROJECT.openDay(device, pick);
    if (action in ON_A_DAY && !device.book.held.day(device.dayId)) return;
    const before = new Map((await device.clips()).map((clip) => [clip.id, clip]));
    const onUsed = countersOnUsedLabels(device);
    for (const { clock } of this.devices) clock.now += 1000;
    await (ON_A_DAY[action] ?? ON_A_PROJECT[action])(device, pick, `w${++this.words}w`);

    const seen = this.seen.get(device);
    for (const clip of await device.clips()) {
      const was = before.get(clip.id);
      before.delete(clip.id);
      if (JSON.stringify(was?.updatedAt) === JSON.stringify(clip.updatedAt)) continue;
      const [old, now] = [wordsIn(was?.notes), wordsIn(clip.notes)];
      const edit = {
        clipId: clip.id,
        isRemoval: clip.removedAt !== null,
        seen: new Set(seen),
        wrote: was?.notes === clip.notes ? [] : now,
        replaced: old.filter((word) => !now.includes(word)),
      };
      this.edits.push(edit);
      seen.add(edit);
    }
    for (const label of countersOnUsedLabels(device)) if (!onUsed.includes(label)) this.leftOnUsed.add(label);
    for (const id of before.keys()) this.deleted.add(id);
    for (const edit of seen) if (before.has(edit.clipId)) seen.delete(edit);
  }

  async export(device, project, dayId?) {
    const file = { text: await device.export(dayId, project), seen: [...this.seen.get(device)] };
    this.files.push(file);
    return file;
  }

  /** `days` are the choices that differ from the suggested ones. */
  async import(device, { text, seen }, days = {}) {
    const review = await device.review(text, 'merge', days);
    const imported = await device.import(text, 'merge', days);
    const taken = JSON.parse(text).days.filter(
      (_day, at) => !['skip', 'copy'].includes(review.days[at].choice),
    );
    const ids = new Set(
      taken.flatMap(({ takes, removed = [] }) => [...takes, ...removed]).map(({ id }) => id),
    );
    const news = seen.filter((edit) => ids.has(edit.clipId) && !this.seen.get(device).has(edit));
    for (const edit of news) this.seen.get(device).add(edit);
    const undo = async () => {
      await reverse(device.book, imported.reversal);
      for (const edit of news) this.seen.get(device).delete(edit);
    };
    return { review, summary: imported.summary, undo };
  }

  /** Everyone sends everyone every project, and brings back every deleted day. */
  async swapAll() {
    for (const from of this.devices) {
      for (const project of from.book.state.projects) {
        const file = await this.export(from, project);
        const restore = Object.fromEntries(JSON.parse(file.text).days.map(({ id }) => [id, 'restore']));
        for (const to of this.devices) if (to !== from) await this.import(to, file, restore);
      }
    }
  }
}
