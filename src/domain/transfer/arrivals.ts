import { cameraKey, dayFile, sortCounters } from '../cards/counters';
import { FIRST_CAMERA, FIRST_SCENE } from '../records/days';
import { countOf, FIRST_FILE, readLabel, stepFile, stepNumber } from '../cards/file-label';
import { oldestFirst } from '../records/order';
import {
  DAY_EDITS,
  TAKE_EDITS,
  type Counter,
  type Day,
  type FileCount,
  type Project,
  type Take,
} from '../records/schemas';
import { OLDEST, stampAfter, toStamp } from '../records/stamps';
import type { FileDay, FileTake, ProjectFile } from './file-schema';

/** A record from a file, completed with defaults, beside what the file itself said. */
export interface Arrival<Record, Sent> {
  record: Record;
  sent: Sent;
}

export type ArrivingTake = Arrival<Take, FileTake>;
export type ArrivingDay = Arrival<Day, FileDay> & { takes: ArrivingTake[] };

export interface Arrivals {
  project: Project;
  days: ArrivingDay[];
}

/** A record without edit times may have changed any field it has, as late as its `updatedAt`. */
function editTimes<Key extends string>(
  keys: readonly Key[],
  sent: Partial<Record<Key, string | null>> | null | undefined,
  assumed: (key: Key) => string | undefined,
): Partial<Record<Key, string>> {
  const times: Partial<Record<Key, string>> = {};
  for (const key of keys) {
    const time = sent ? sent[key] : assumed(key);
    if (time) times[key] = time;
  }
  return times;
}

function completeTakes(day: FileDay, camera: string): ArrivingTake[] {
  const dayFileCount = countOf({ filePrefix: day.filePrefix, fileNumber: 0, filePadding: day.filePadding });
  let previous = toStamp(Date.parse(day.date));
  return day.takes.map((sent) => {
    // Without times, the file's order is the order of logging.
    const loggedAt = sent.loggedAt ?? stampAfter(0, [previous]);
    const updatedAt = sent.updatedAt ?? OLDEST;
    previous = loggedAt;
    const { filePrefix, fileNumber, filePadding } = sent;
    const record: Take = {
      id: sent.id,
      dayId: day.id,
      scene: sent.scene,
      shot: sent.shot ?? null,
      takeNumber: sent.takeNumber,
      rating: sent.rating,
      camera: sent.camera ?? camera,
      ...readLabel(sent.fileLabel ?? '', countOf({ filePrefix, fileNumber, filePadding }) ?? dayFileCount),
      card: sent.card ?? 1,
      notes: sent.notes ?? '',
      loggedByName: sent.loggedByName ?? null,
      loggedByPosition: sent.loggedByPosition ?? null,
      editedAt: editTimes(TAKE_EDITS, sent.editedAt, (key) =>
        updatedAt > loggedAt && sent[key] != null ? updatedAt : undefined,
      ),
      loggedAt,
      updatedAt,
    };
    return { record, sent };
  });
}

function counterAt(
  camera: string,
  count: FileCount,
  card: number,
  changedAt: string,
  usedAt: string,
): Counter {
  return { ...count, camera, card, changedAt, usedAt, openedBy: null };
}

/** For a file without per-camera counters: each camera goes on from its last take. */
function inferCounters(sent: FileDay, camera: string, takes: readonly ArrivingTake[]): Counter[] {
  const counters = new Map<string, Counter>();
  for (const {
    record: take,
    sent: { loggedAt },
  } of takes) {
    const file = countOf(take);
    if (!file || !take.camera) continue;
    const counter = counterAt(take.camera, stepFile(file, 1), take.card, loggedAt ?? OLDEST, take.loggedAt);
    counters.set(cameraKey(take.camera), counter);
  }
  if (sent.fileNextNumber != null) {
    const fromTakes = counters.get(cameraKey(camera));
    const count = statedFile(sent, fromTakes ?? FIRST_FILE);
    const changedAt = sent.updatedAt ?? OLDEST;
    counters.set(
      cameraKey(camera),
      counterAt(camera, count, fromTakes?.card ?? 1, changedAt, fromTakes?.usedAt ?? OLDEST),
    );
  }
  return [...counters.values()];
}

function statedFile(sent: FileDay, fallback: FileCount): FileCount {
  return {
    prefix: sent.filePrefix ?? fallback.prefix,
    number: sent.fileNextNumber ?? fallback.number,
    padding: sent.filePadding ?? fallback.padding,
  };
}

function completeDay(sent: FileDay, project: Project): ArrivingDay {
  const usualCamera = sent.camera || project.defaultCamera || FIRST_CAMERA;
  const takes = completeTakes(sent, usualCamera).sort((a, b) => oldestFirst(a.record, b.record));
  const lastTake = takes.at(-1)?.record;
  const camera = sent.camera || lastTake?.camera || usualCamera;
  const updatedAt = sent.updatedAt ?? OLDEST;
  const counters =
    sent.counters?.map((counter) => ({
      ...counter,
      card: counter.card ?? 1,
      changedAt: counter.changedAt ?? updatedAt,
      usedAt: counter.usedAt ?? updatedAt,
      openedBy: counter.openedBy ?? null,
    })) ?? inferCounters(sent, camera, takes);
  const continued = sent.currentScene ? undefined : lastTake;

  const record: Day = {
    id: sent.id,
    projectId: project.id,
    date: sent.date,
    dayNumber: sent.dayNumber,
    daySuffix: sent.daySuffix ?? '',
    unit: sent.unit ?? null,
    currentScene: sent.currentScene || (lastTake?.scene ?? FIRST_SCENE),
    currentShot: sent.currentShot ?? continued?.shot ?? '',
    nextTakeNumber: sent.nextTakeNumber ?? stepNumber(continued?.takeNumber ?? 0, 1),
    camera,
    ...dayFile(
      statedFile(
        sent,
        counters.find((counter) => cameraKey(counter.camera) === cameraKey(camera)) ?? FIRST_FILE,
      ),
    ),
    counters: sortCounters(counters),
    editedAt: editTimes(DAY_EDITS, sent.editedAt, () => sent.updatedAt ?? undefined),
    createdAt: sent.createdAt ?? updatedAt,
    updatedAt,
  };
  return { record, sent, takes };
}

/** Turns a checked file into whole records. Importing stamps nothing anew. */
export function completeFile({ project: sent, days, deviceId }: ProjectFile): Arrivals {
  const project: Project = {
    id: sent.id,
    name: sent.name,
    productionTitle: sent.productionTitle ?? null,
    director: sent.director ?? null,
    defaultCamera: sent.defaultCamera ?? null,
    sortIndex: 0,
    createdAt: sent.createdAt ?? sent.updatedAt ?? OLDEST,
    updatedAt: sent.updatedAt ?? OLDEST,
    originDeviceId: sent.originDeviceId ?? deviceId ?? '',
  };
  return { project, days: days.map((day) => completeDay(day, project)) };
}
