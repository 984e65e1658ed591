// The cameras on a day's readout, and their counters.
import { withCounter } from '@/domain/cards/counters';
import { formatLabel } from '@/domain/cards/file-label';
import type { Day, FileCount } from '@/domain/records/schemas';
import {
  nextFreeLetter,
  renameChange,
  renameFault,
  withCamera,
  withNewCard,
  withoutCamera,
  withRolling,
} from '@/domain/slate/cameras';
import type { Line } from '@/domain/slate/following';
import { stepOnCard } from '@/domain/slate/logging';
import { lineOf, type Slate } from '@/domain/slate/slate';

import type { Command, Outcome } from './command';

function onLine(camera: string, command: (slate: Slate, line: Line) => Outcome | undefined): Command {
  return (slate) => {
    const line = lineOf(slate, camera);
    return line && command(slate, line);
  };
}

function changing(day: Day, name: string, spoken?: string): Outcome {
  return { name, change: { days: [day] }, spoken };
}

export const addCamera: Command = (slate) => {
  const camera = nextFreeLetter(slate);
  return camera
    ? changing(withCamera(slate, camera), `Add cam ${camera}`, `Camera ${camera} added`)
    : undefined;
};

/** The last camera stays. */
export function removeCamera(camera: string): Command {
  return onLine(camera, (slate, line) =>
    slate.state.lines.length > 1
      ? changing(withoutCamera(slate, line), `Remove ${camera}`, `Camera ${camera} removed`)
      : undefined,
  );
}

export function renameCamera(camera: string, name: string): Command {
  return onLine(camera, (slate, line) =>
    name === line.camera || renameFault(slate, camera, name)
      ? undefined
      : { name: 'Rename', change: renameChange(slate, line, name) },
  );
}

export function switchCamera(camera: string): Command {
  return onLine(camera, (slate, line) =>
    changing(withRolling(slate, line, !line.rolling), `Cam ${camera} ${line.rolling ? 'off' : 'on'}`),
  );
}

/** Moves one camera's counter, or without `camera` every rolling one's. */
export function stepFiles(by: 1 | -1, camera?: string): Command {
  return (slate) => {
    const { lines } = slate.state;
    const moving = lines
      .filter((line) => (camera === undefined ? line.rolling : line === lineOf(slate, camera)))
      .map((line) => ({ ...line, file: stepOnCard(line.file, by) }));
    return changing(
      moving.reduce((day, line) => withCounter(day, line.camera, line.file), slate.day),
      [by > 0 ? '+ File' : '− File', camera].filter(Boolean).join(' on '),
      `Next file ${moving.map(({ file }) => formatLabel(file)).join(', ')}`,
    );
  };
}

export function setCounter(camera: string, count: Partial<FileCount>): Command {
  return onLine(camera, ({ day }, line) => {
    const file = { ...line.file, ...count };
    return changing(withCounter(day, line.camera, file), 'Next file');
  });
}

export function newCard(camera: string, first: FileCount): Command {
  return onLine(camera, (slate, line) => changing(withNewCard(slate, line, first), 'New card'));
}
