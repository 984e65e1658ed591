import { randomUUID } from 'node:crypto';

import { chooseCamera, switchCamera } from '@/domain/slate/cameras';
import { liveCounter } from '@/domain/cards/counters';
import { createDay } from '@/domain/records/days';
import { formatLabel } from '@/domain/cards/file-label';
import { logTake, undoLastTake } from '@/domain/slate/logging';
import { createProject } from '@/domain/records/projects';
import { setCounter } from '@/domain/slate/slate';
import { editTake } from '@/domain/records/take-edits';
import { completeFile } from '@/domain/transfer/arrivals';
import { readProjectFile } from '@/domain/transfer/read-file';
import { daysOf } from '@/store/library';
import { Logbook } from '@/store/logbook';
import { selectCameraHasRolled } from '@/store/queries';
import { applyImport, prepareExport, previewImport } from '@/store/transfer';

import { openTestDatabase } from './sqlite';

export function picked(content, name = 'project.takelog') {
  const bytes =
    content instanceof Uint8Array
      ? content
      : Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
  return { name, size: bytes.length, read: async () => bytes };
}

/** One phone's logbook on real SQLite, driven through the rules with no screens. */
export class Device {
  db;
  book;

  /** Devices may share a clock. Each reading is a second after the last. */
  constructor(readonly clock = { now: Date.UTC(2025, 2, 4, 8) }) {}

  static async start(clock?, bytes?) {
    const device = new Device(clock);
    device.db = await openTestDatabase(bytes);
    device.book = await Logbook.open(device.db);
    return device;
  }

  /** With a project and its first day open. */
  static async shooting(counter?, clock?) {
    const device = await Device.start(clock);
    await device.book.openDay(device.addDay(device.addProject()).id);
    if (counter) device.act((slate, now) => setCounter(slate, counter, now));
    return device;
  }

  get now() {
    return (this.clock.now += 1000);
  }

  get slate() {
    return this.book.slate;
  }

  get project() {
    return this.book.state.projects[0];
  }

  get nextLabel() {
    return formatLabel(liveCounter(this.slate.day, this.slate.days));
  }

  /** Oldest first. */
  get labels() {
    return this.slate.takes.map((take) => take.fileLabel).reverse();
  }

  async restart() {
    await this.book.flush();
    const dayId = this.slate?.day.id;
    this.db = await openTestDatabase(this.db.close());
    this.book = await Logbook.open(this.db);
    if (dayId) await this.book.openDay(dayId);
  }

  async stored() {
    await this.book.flush();
    return this.db.dump();
  }

  addProject(name = 'Night Swim', details = {}) {
    const { projects, settings } = this.book.state;
    const all = { name, productionTitle: '', director: '', defaultCamera: '', ...details };
    const project = createProject(randomUUID(), projects, all, settings.deviceId, this.now);
    this.book.commit({ projects: [project] });
    return project;
  }

  addDay(project = this.project, details = {}) {
    const days = daysOf(this.book.state.days, project.id);
    const all = { date: '2025-03-04', dayNumber: days.length + 1, unit: '', camera: 'A', ...details };
    const day = createDay(randomUUID(), project.id, days, all, this.now);
    this.book.commit({ days: [day] });
    return day;
  }

  act(rule) {
    this.book.commit(rule(this.slate, this.now));
  }

  log(rating = 'good') {
    const { take, change } = logTake(this.slate, {
      id: randomUUID(),
      rating,
      settings: this.book.state.settings,
      now: this.now,
    });
    this.book.commit(change);
    return take;
  }

  undo() {
    const undone = undoLastTake(this.slate, this.now);
    this.book.commit(undone.change);
    return undone;
  }

  take(id) {
    return this.slate.takes.find((take) => take.id === id);
  }

  edit({ id }, edit) {
    this.book.commit({ takes: [editTake(this.take(id), edit, this.now)] });
  }

  async switchTo(camera) {
    const { day, takes } = this.slate;
    const rolled =
      takes.some((take) => take.camera === day.camera) ||
      (await this.book.query((db) => selectCameraHasRolled(db, day)));
    this.act((slate, now) => switchCamera(slate, chooseCamera(slate, camera, rolled), now));
  }

  async export(dayId?, kind = 'project', project = this.project) {
    return Buffer.from((await prepareExport(this.book, kind, project, dayId)).bytes).toString();
  }

  async review(content) {
    return previewImport(this.book, completeFile(await readProjectFile(picked(content))));
  }

  async import(content, project = 'merge', days = {}) {
    const dayId = this.slate?.day.id;
    const arrivals = completeFile(await readProjectFile(picked(content)));
    const summary = await applyImport(this.book, arrivals, { project, days: new Map(Object.entries(days)) });
    if (dayId) await this.book.openDay(dayId);
    return summary;
  }
}
