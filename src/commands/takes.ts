// Changes to takes that are logged. Each is performed on the take's own day.
import { edited } from '@/domain/records/change';
import type { Clip, Rating } from '@/domain/records/schemas';
import { takeName } from '@/domain/records/wording';
import { removed, restoreChange } from '@/domain/slate/logging';
import { lineOf, type Slate } from '@/domain/slate/slate';
import {
  addedClip,
  editedClip,
  missedFile,
  reslateChange,
  withoutClip,
  type ClipEdit,
  type Reslate,
  type TakeEdit,
} from '@/domain/slate/take-edits';
import { takeOf, type Take } from '@/domain/slate/takes';

import type { Command, Outcome } from './command';
import { spokenTake } from './slate';

/** The same clips, as they are now. */
export function currentTake({ clip }: Pick<Slate, 'clip'>, { clips }: Pick<Take, 'clips'>): Take | undefined {
  const current = clips.flatMap(({ id }) => clip(id) ?? []);
  return current.length > 0 ? takeOf(current) : undefined;
}

function onTake(
  shown: Pick<Take, 'clips'>,
  command: (take: Take, ...rest: Parameters<Command>) => Outcome | undefined,
): Command {
  return (slate, context) => {
    const take = currentTake(slate, shown);
    return take && command(take, slate, context);
  };
}

export function editTake(shown: Take, edit: TakeEdit): Command {
  return onTake(shown, ({ clips }) => ({
    name: `${Object.keys(edit).join() === 'notes' ? 'Note' : 'Edit'} T${shown.takeNumber}`,
    change: { clips: clips.map((clip) => edited(clip, edit)) },
  }));
}

export function rateTake(shown: Take, rating: Rating): Command {
  return onTake(shown, (take) => ({
    name: `Rating T${take.takeNumber}`,
    change: { clips: take.clips.map((clip) => edited(clip, { rating })) },
    spoken: spokenTake({ ...take, rating }),
  }));
}

/** `original` is the clip as its editor opened. */
export function editClip(original: Clip, edit: ClipEdit): Command {
  return (slate) => {
    const clip = slate.clip(original.id);
    const name = `${edit.rating ? 'Rating' : 'Edit'} T${original.takeNumber}`;
    return clip && { name, change: { clips: [editedClip(slate, clip, edit, original)] } };
  };
}

export function addClip(shown: Take, camera: string): Command {
  return onTake(shown, (take, slate, context) => {
    const line = lineOf(slate, camera);
    const clip = line && addedClip(take, line.camera, missedFile(slate, take, line), context);
    return (
      clip && { name: `Add clip ${camera}`, change: { clips: [clip] }, spoken: `${clip.fileLabel} added` }
    );
  });
}

/** A camera did not roll after all. */
export function removeClip(shown: Take, clipId: string): Command {
  return onTake(shown, (take, _slate, { now }) => {
    const clip = take.clips.find(({ id }) => id === clipId);
    const spoken = `${clip?.fileLabel} removed`;
    return clip && { name: 'Remove clip', change: { clips: withoutClip(take, clip, now) }, spoken };
  });
}

export function deleteTake(shown: Take): Command {
  return onTake(shown, (take, _slate, { now }) => ({
    name: `Delete T${take.takeNumber}`,
    change: { clips: removed(take.clips, now) },
  }));
}

export function restoreTake(shown: Take): Command {
  return onTake(shown, (take, slate) => ({
    name: `Restore T${take.takeNumber}`,
    change: restoreChange(slate, take),
    spoken: `${takeName(take)} restored`,
  }));
}

export function reslate(offer: Reslate): Command {
  return (slate) => ({ name: 'Move takes', follows: true, change: reslateChange(slate, offer) });
}
