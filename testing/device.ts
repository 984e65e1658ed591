import { setCounter } from '@/commands/cameras';
import { perform } from '@/commands/command';
import { addDay, proposedDay } from '@/commands/days';
import { exportProject } from '@/commands/export-project';
import { applyImport, openFile, reviewImport } from '@/commands/import';
import { addProject } from '@/commands/projects';
import { logTake } from '@/commands/slate';
import { currentTake, editTake } from '@/commands/takes';
import { undo, undoName } from '@/commands/undo';
import { formatLabel } from '@/domain/cards/file-label';
import { clipsIn } from '@/domain/slate/day-log';
import { groupRemoved, labelsOf } from '@/domain/slate/takes';
import { Logbook } from '@/store/logbook';

import { openTestDatabase } from './sqlite';

export function picked(content, name = 'project.takelog') {
  const bytes =
    content instanceof Uint8Array
      ? content
      : Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
  return { name, size: bytes.length, read: async () => bytes };
}

const choices = (project, days) => ({ project, days: new Map(Object.entries(days)) });

/** One phone's logbook on real SQLite, driven through the app's commands with no screens. */
export class Device {
  db;
  book;
  /** The day that `do`, `log` and `undo` act on. */
  dayId;

  /** Devices may share a clock. Each action is a second after the last. */
  constructor(readonly clock = { now: Date.UTC(2025, 2, 4, 8) }) {}

  static async start(clock?, bytes?) {
    const device = new Device(clock);
    await device.launch(bytes);
    return device;
  }

  /** With a project and its first day open. */
  static async shooting(counter?, clock?) {
    const device = await Device.start(clock);
    await device.open(device.addDay(device.addProject()));
    if (counter) device.do(setCounter('A', counter));
    return device;
  }

  async launch(bytes) {
    this.db = await openTestDatabase(bytes);
    this.book = await Logbook.open(this.db, { clock: () => this.clock.now });
  }

  async restart() {
    await this.book.flush();
    await this.launch(this.db.close());
    if (this.book.held.day(this.dayId)) await this.open({ id: this.dayId });
  }

  /** Loads the day's project, as its slate does. */
  async open({ id }) {
    this.dayId = id;
    await this.book.loadProject(this.book.held.day(id).projectId);
  }

  /** The logbook, a second later. */
  get later() {
    this.clock.now += 1000;
    return this.book;
  }

  get slate() {
    return this.book.slateOf(this.dayId);
  }

  get project() {
    return this.book.state.projects[0];
  }

  /** Each camera's next file. */
  get nextLabels() {
    return this.slate.state.lines.map(({ file }) => formatLabel(file));
  }

  get nextLabel() {
    return this.nextLabels.join(' ');
  }

  /** Each take's labels, oldest first. */
  get labels() {
    return this.slate.takes.map((take) => labelsOf(take).join(' ')).reverse();
  }

  get removed() {
    return groupRemoved(this.book.state.logs.get(this.dayId).removed);
  }

  get undoName() {
    return undoName(this.book, this.dayId);
  }

  /** Every clip on the device, removed ones too. */
  async clips() {
    await this.book.loadDays([...this.book.state.days.keys()]);
    return [...this.book.state.logs.values()].flatMap(clipsIn);
  }

  async stored() {
    await this.book.flush();
    return this.db.dump();
  }

  addProject(name = 'Night Swim', details = {}) {
    return addProject(this.later, { name, productionTitle: '', director: '', defaultCamera: '', ...details });
  }

  addDay(project = this.project, details = {}) {
    return addDay(this.later, project.id, {
      ...proposedDay(this.book, project, details.unit),
      date: '2025-03-04',
      ...details,
    });
  }

  /** On a loaded day each command has taken effect when this returns. Await it to catch their errors. */
  do(...commands) {
    return Promise.all(commands.map((command) => perform(this.later, this.dayId, command)));
  }

  log(rating = 'good') {
    this.do(logTake(rating));
    const { clips } = this.book.state.histories.get(this.dayId).at(-1).revision;
    return this.take({ clips: clips.map(({ after }) => after) });
  }

  undo() {
    return undo(this.later, this.dayId);
  }

  /** The take as it is now. */
  take(take) {
    return currentTake(this.slate, take);
  }

  edit(take, edit) {
    return this.do(editTake(take, edit));
  }

  /** The text of a project file, of the whole project or of one day. */
  async export(dayId?, project = this.project) {
    return Buffer.from((await exportProject(this.later, project.id, dayId)).bytes).toString();
  }

  /** `days` are choices by the day's id in the file. */
  async review(content, project = 'merge', days = {}) {
    return reviewImport(this.book, await openFile(this.book, picked(content)), choices(project, days));
  }

  /** Gives the summary, and the reversal that is Undo import. */
  async import(content, project = 'merge', days = {}) {
    const imported = await applyImport(
      this.later,
      await openFile(this.book, picked(content)),
      choices(project, days),
    );
    if (this.book.held.day(this.dayId)) await this.open({ id: this.dayId });
    return imported;
  }
}
