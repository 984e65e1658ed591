// The first release must be able to read every file, so what it knows is written as it knows it, and the rest
// goes in keys that it ignores.
import { withSpareFiles } from '../cards/card-log';
import { cameraKey, type CardFile } from '../cards/counters';
import { countOf, readLabel } from '../cards/file-label';
import { counterField } from '../records/edited-fields';
import { lastEditAt, type Author, type Stamped } from '../records/edits';
import { cutTo, LIMITS } from '../records/fields';
import { oldestFirst } from '../records/order';
import { tombstonesOf } from '../records/removals';
import type { Clip, Day, FileCount, Project } from '../records/schemas';
import { toStamp } from '../records/stamps';
import { camerasOf, type SlateState } from '../slate/following';
import { FORMAT_VERSION } from './file-schema';
import { removedFromCardStarts } from './spare-files';

export interface OutgoingDay {
  day: Day;
  /** What its slate shows. */
  state: SlateState;
  /** Removed ones too. */
  clips: readonly Clip[];
}

/** JSON leaves out a key that is undefined. */
function unlessEmpty<T>(list: readonly T[]): readonly T[] | undefined {
  return list.length > 0 ? list : undefined;
}

function editTime(record: Stamped, ...fields: string[]): string | undefined {
  const at = lastEditAt(record, ...fields);
  return at > 0 ? toStamp(at) : undefined;
}

function clipEntry(clip: Clip, dayCount: FileCount): object {
  const { id, dayId, scene, takeNumber, rating, camera, fileLabel, card, loggedAt, updatedAt } = clip;
  const notes = cutTo(clip.notes, LIMITS.notes);
  const edited = Object.entries(clip.edits);
  // A reader splits most labels rightly by itself.
  const read = readLabel(fileLabel, dayCount);
  const parts =
    read.filePrefix === clip.filePrefix && read.filePadding === clip.filePadding ? undefined : countOf(clip);
  return {
    id,
    dayId,
    scene,
    shot: clip.shot ?? undefined,
    takeNumber,
    rating,
    camera,
    fileLabel,
    filePrefix: parts?.prefix,
    fileNumber: parts?.number,
    filePadding: parts?.padding,
    fullName: clip.fullName ?? undefined,
    card,
    notes,
    wholeNotes: notes === clip.notes ? undefined : clip.notes,
    loggedByName: clip.loggedByName ?? undefined,
    loggedByPosition: clip.loggedByPosition ?? undefined,
    place: clip.place === Date.parse(loggedAt) ? undefined : clip.place,
    zone: clip.zone ?? undefined,
    // A field's only edit is written as its device, since `editedAt` has its time.
    edits:
      edited.length > 0
        ? Object.fromEntries(
            edited.map(([field, edits]) => [field, edits.length === 1 ? edits[0]?.by : edits]),
          )
        : undefined,
    editedAt: Object.fromEntries(edited.map(([field]) => [field, toStamp(lastEditAt(clip, field))])),
    loggedAt,
    updatedAt,
  };
}

/** A day that travels alone has no earlier day to follow there, so it proposes what it shows here. */
function proposalsOf({ day, state }: OutgoingDay, isAlone: boolean): object[] {
  const proposals = new Map<string, CardFile & { camera: string }>();
  for (const { camera, file } of isAlone ? state.lines : [])
    proposals.set(cameraKey(camera), { ...file, camera });
  for (const counter of day.counters) {
    const key = cameraKey(counter.camera);
    if (counter.standing !== 'proposed') proposals.delete(key);
    else if (!proposals.has(key)) proposals.set(key, counter);
  }
  return [...proposals.values()].map(({ prefix, number, padding, camera, card }) => ({
    prefix,
    number,
    padding,
    camera,
    card,
  }));
}

function dayEntry(outgoing: OutgoingDay, isAlone: boolean): object {
  const { day, state, clips } = outgoing;
  const { id, projectId, date, dayNumber, daySuffix, followsSetup, followsCameras, nextNote, edits } = day;
  const { camera, file } = state.lines.find((line) => line.rolling) ?? state.lines[0]!;
  const counters = day.counters
    .filter(({ standing }) => standing !== 'proposed')
    .map((counter) => {
      const changedAt = editTime(day, counterField(counter.camera)) ?? day.updatedAt;
      return { ...counter, changedAt, usedAt: day.figures.lastLoggedAt || changedAt };
    });
  return {
    id,
    projectId,
    date,
    dayNumber,
    daySuffix,
    unit: day.unit ?? undefined,
    currentScene: state.scene,
    currentShot: state.shot,
    nextTakeNumber: state.takeNumber,
    followsSetup,
    camera,
    filePrefix: file.prefix,
    fileNextNumber: file.number,
    filePadding: file.padding,
    cameras: isAlone && followsCameras ? camerasOf(state.lines) : day.cameras,
    followsCameras: followsCameras || undefined,
    counters,
    proposals: unlessEmpty(
      proposalsOf(outgoing, isAlone).slice(0, Math.max(LIMITS.camerasADay - counters.length, 0)),
    ),
    nextNote: nextNote || undefined,
    aliases: unlessEmpty(day.aliases),
    edits,
    editedAt: {
      label: editTime(day, 'date', 'dayNumber'),
      unit: editTime(day, 'unit'),
      position: editTime(day, 'position'),
    },
    createdAt: day.createdAt,
    updatedAt: day.updatedAt,
    takes: clips
      .filter(({ removedAt }) => removedAt === null)
      .sort(oldestFirst)
      .map((clip) => clipEntry(clip, file)),
    removed: unlessEmpty(tombstonesOf(day, clips)),
    spareFiles: unlessEmpty(withSpareFiles(day, removedFromCardStarts(day, clips)).spareFiles),
  };
}

function projectEntry(project: Project): object {
  const { id, name, sortIndex, edits, createdAt, updatedAt, originDeviceId } = project;
  return {
    id,
    name,
    productionTitle: project.productionTitle ?? undefined,
    director: project.director ?? undefined,
    defaultCamera: project.defaultCamera ?? undefined,
    descriptions: unlessEmpty(project.descriptions),
    aliases: unlessEmpty(project.aliases),
    edits,
    sortIndex,
    createdAt,
    updatedAt,
    originDeviceId,
  };
}

export interface Outgoing {
  project: Project;
  /** In shooting order. */
  days: readonly OutgoingDay[];
  wholeProject: boolean;
}

export function writeProjectFile(
  { project, days, wholeProject }: Outgoing,
  { deviceId, now }: Author,
): Uint8Array<ArrayBuffer> {
  const text = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    exportedAt: toStamp(now),
    deviceId,
    project: projectEntry(project),
    days: days.map((day) => dayEntry(day, !wholeProject)),
  });
  return new TextEncoder().encode(text);
}
