// Completes a checked file into whole records. Nothing here looks at what the device holds.
import { cameraKey, sameCamera, sortCounters, type CardFile } from '../cards/counters';
import { countOf, FIRST_FILE, readLabel } from '../cards/file-label';
import { FIRST_CAMERA, FIRST_SCENE } from '../records/days';
import { descriptionKey } from '../records/descriptions';
import { CLIP_FIELDS, counterField, DAY_FIELDS, PROJECT_FIELDS } from '../records/edited-fields';
import { cutTo, LIMITS } from '../records/fields';
import { NO_FIGURES } from '../records/figures';
import { oldestFirst } from '../records/order';
import type { Clip, Counter, Day, Project, Tombstone } from '../records/schemas';
import { latest, OLDEST, stampAfter, toStamp } from '../records/stamps';
import { cardFileOf, positionAfter, stepOnCard } from '../slate/logging';
import type { FileCounter, FileDay, FileTake, ProjectFile } from './file-schema';
import { editsAt, readEdits, readFieldEdits } from './read-edits';
import { checkCount } from './read-file';

export interface Arrival<T> {
  /** With defaults for what the file leaves out. */
  record: T;
  /** What the file tells of its edits: who had seen what, only their times (the first release), or nothing. */
  history: 'whole' | 'times' | 'none';
  /** Whether the file itself gave a field. */
  states(field: string): boolean;
}

export type ArrivingDay = Arrival<Day> & { clips: Arrival<Clip>[] };

export interface Arrivals {
  project: Arrival<Project>;
  days: ArrivingDay[];
}

function gives(sent: object, field: string): boolean {
  return (sent as Record<string, unknown>)[field] != null;
}

function clipEditsWithoutDevices(
  { editedAt, notes }: FileTake,
  { loggedAt, updatedAt }: Clip,
): Clip['edits'] {
  // Even with no edit times, a note that came after the take must not be taken as seen by another device.
  if (!editedAt) return editsAt(notes && updatedAt > loggedAt ? [['notes', updatedAt]] : []);
  const times = Object.entries(editedAt).flatMap(([field, time]) => (time ? [[field, time] as const] : []));
  return times.length > 0 ? editsAt([...times, ['removedAt', latest(times.map(([, time]) => time))]]) : {};
}

function completeClips(day: FileDay, camera: string, dayPlace: string): Arrival<Clip>[] {
  const dayCount = countOf({ filePrefix: day.filePrefix, fileNumber: 0, filePadding: day.filePadding });
  let previous = toStamp(Date.parse(day.date));
  return day.takes.map((sent, index) => {
    // Without times, the file's order is the order of logging.
    const loggedAt = sent.loggedAt ?? stampAfter(0, [previous]);
    previous = loggedAt;
    const { filePrefix, fileNumber, filePadding } = sent;
    const notes = sent.notes ?? '';
    const record: Clip = {
      id: sent.id,
      dayId: day.id,
      scene: sent.scene,
      shot: sent.shot ?? null,
      takeNumber: sent.takeNumber,
      rating: sent.rating,
      camera: sent.camera ?? camera,
      ...readLabel(sent.fileLabel ?? '', countOf({ filePrefix, fileNumber, filePadding }) ?? dayCount),
      fullName: sent.fullName ?? null,
      card: sent.card ?? 1,
      notes: sent.wholeNotes && cutTo(sent.wholeNotes, LIMITS.notes) === notes ? sent.wholeNotes : notes,
      loggedByName: sent.loggedByName ?? null,
      loggedByPosition: sent.loggedByPosition ?? null,
      removedAt: null,
      place: sent.place ?? Date.parse(loggedAt),
      zone: sent.zone ?? null,
      edits: {},
      loggedAt,
      updatedAt: sent.updatedAt ?? OLDEST,
    };
    record.edits =
      sent.edits && sent.editedAt
        ? readEdits(CLIP_FIELDS, record, sent.edits, `${dayPlace}, take entry ${index + 1}`, sent.editedAt)
        : clipEditsWithoutDevices(sent, record);
    // A clip that was never edited has no edits to list, so its day says which release wrote it.
    const isWhole = sent.edits || (day.edits && !record.edits.removedAt);
    const history = !sent.editedAt ? 'none' : isWhole ? 'whole' : 'times';
    return { record, history, states: (field) => field === 'removedAt' || gives(sent, field) };
  });
}

function counterOf(
  camera: string,
  { prefix, number, padding, card }: CardFile,
  standing: Counter['standing'],
): Counter {
  return { prefix, number, padding, camera, card, standing };
}

function listedCounter(sent: FileCounter, standing: Counter['standing']): Counter {
  return counterOf(sent.camera, { ...sent, card: sent.card ?? 1 }, standing);
}

/** Where a file lists no counters, each camera goes on from its last take. `clips` are oldest first. */
function completeCounters(sent: FileDay, camera: string, clips: readonly Clip[]): Counter[] {
  const continued = (sent.counters ? [] : clips).flatMap((clip) => {
    const file = cardFileOf(clip);
    return file && clip.camera ? [counterOf(clip.camera, stepOnCard(file, 1), 'checked')] : [];
  });
  const counters = new Map(
    [
      ...continued,
      ...(sent.counters ?? []).map((counter) => listedCounter(counter, counter.standing ?? 'checked')),
      ...sent.proposals.map((counter) => listedCounter(counter, 'proposed')),
    ].map((counter) => [cameraKey(counter.camera), counter]),
  );
  const own = counters.get(cameraKey(camera));
  const isSet = !sent.counters && sent.fileNextNumber != null;
  if (isSet || (!own && !sent.cameras)) {
    const fallback = own ?? { ...FIRST_FILE, card: 1 };
    const file = {
      prefix: sent.filePrefix ?? fallback.prefix,
      number: sent.fileNextNumber ?? fallback.number,
      padding: sent.filePadding ?? fallback.padding,
      card: fallback.card,
    };
    counters.set(cameraKey(camera), counterOf(camera, file, isSet ? 'checked' : 'proposed'));
  }
  return sortCounters(counters.values());
}

/** A file that lists no cameras had one rolling at a time. Its others are on the readout, switched off. */
function rollingOnly(camera: string, counters: readonly Counter[]): Day['cameras'] {
  const others = counters.filter((counter) => !sameCamera(counter.camera, camera));
  return [
    { name: camera, rolling: true },
    ...others.map((other) => ({ name: other.camera, rolling: false })),
  ].slice(0, LIMITS.camerasOnSlate);
}

function dayEditsWithoutDevices({ editedAt, counters = [], updatedAt }: FileDay): Day['edits'] {
  if (!editedAt) return {};
  const { label, unit, position } = editedAt;
  return editsAt([
    ...Object.entries({ date: label, dayNumber: label, unit, position }),
    ...counters.map(({ camera, changedAt }) => [counterField(camera), changedAt ?? updatedAt] as const),
  ]);
}

function completeTombstones({ removed }: FileDay, place: string): Tombstone[] {
  return removed.map(({ id, removedAt, edits }, index) => ({
    id,
    removedAt,
    edits: readFieldEdits(
      edits,
      CLIP_FIELDS.schemaOf('removedAt'),
      `${place}, removed take ${index + 1}, edits`,
    ),
  }));
}

function completeDay(sent: FileDay, project: Project, place: string): ArrivingDay {
  const usualCamera = sent.camera || project.defaultCamera || FIRST_CAMERA;
  const clips = completeClips(sent, usualCamera, place).sort((a, b) => oldestFirst(a.record, b.record));
  const lastClip = clips.at(-1)?.record;
  const camera = sent.camera || lastClip?.camera || usualCamera;
  const counters = completeCounters(
    sent,
    camera,
    clips.map(({ record }) => record),
  );
  checkCount(counters.length, LIMITS.camerasADay, place, 'cameras');
  const continued = lastClip && !sent.currentScene ? positionAfter(lastClip) : undefined;
  const isUnstarted = !lastClip && (sent.editedAt ? !sent.editedAt.position : !sent.currentScene);
  const updatedAt = sent.updatedAt ?? OLDEST;

  const record: Day = {
    id: sent.id,
    projectId: project.id,
    date: sent.date,
    dayNumber: sent.dayNumber,
    daySuffix: sent.daySuffix ?? '',
    unit: sent.unit ?? null,
    currentScene: sent.currentScene || (continued?.scene ?? FIRST_SCENE),
    currentShot: sent.currentShot ?? continued?.shot ?? '',
    nextTakeNumber: sent.nextTakeNumber ?? continued?.takeNumber ?? 1,
    followsSetup: sent.followsSetup ?? isUnstarted,
    cameras: sent.cameras ?? rollingOnly(camera, counters),
    followsCameras: sent.followsCameras ?? false,
    counters,
    nextNote: sent.nextNote ?? '',
    figures: NO_FIGURES,
    aliases: (sent.aliases ?? []).filter((id) => id !== sent.id),
    tombstones: completeTombstones(sent, place),
    spareFiles: sent.spareFiles ?? [],
    edits: {},
    createdAt: sent.createdAt ?? updatedAt,
    updatedAt,
  };
  record.edits = sent.edits ? readEdits(DAY_FIELDS, record, sent.edits, place) : dayEditsWithoutDevices(sent);

  const setCounters = sent.counters ?? (sent.fileNextNumber == null ? [] : [{ camera }]);
  const stated = new Set([
    ...setCounters.map((counter) => counterField(counter.camera)),
    ...(sent.currentScene ? ['position'] : []),
    ...(sent.camera ? ['cameras'] : []),
  ]);
  const history = sent.edits ? 'whole' : sent.editedAt ? 'times' : 'none';
  return { record, history, states: (field) => stated.has(field) || gives(sent, field), clips };
}

function completeProject({ project: sent, deviceId }: ProjectFile): Arrival<Project> {
  const record: Project = {
    id: sent.id,
    name: sent.name,
    productionTitle: sent.productionTitle ?? null,
    director: sent.director ?? null,
    defaultCamera: sent.defaultCamera ?? null,
    descriptions: [...new Map(sent.descriptions.map((setup) => [descriptionKey(setup), setup])).values()],
    aliases: (sent.aliases ?? []).filter((id) => id !== sent.id),
    edits: {},
    createdAt: sent.createdAt ?? sent.updatedAt ?? OLDEST,
    updatedAt: sent.updatedAt ?? OLDEST,
    originDeviceId: sent.originDeviceId ?? deviceId ?? '',
    deletedDays: [],
    sortIndex: 0,
    touchedAt: OLDEST,
  };
  if (sent.edits) record.edits = readEdits(PROJECT_FIELDS, record, sent.edits, 'Project');
  // Text that the file leaves out is null here, and null never replaces a value.
  return { record, history: sent.edits ? 'whole' : 'none', states: () => true };
}

/** Throws a `FileRefusal` if the file's edits are not valid. */
export function completeFile(file: ProjectFile): Arrivals {
  const project = completeProject(file);
  return {
    project,
    days: file.days.map((day, index) => completeDay(day, project.record, `Day entry ${index + 1}`)),
  };
}
