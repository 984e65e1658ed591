import { useEffect, useState } from 'react';

import type { OtherDays } from '@/domain/slate/advice';
import { liveCounter } from '@/domain/cards/counters';
import { formatLabel } from '@/domain/cards/file-label';
import type { Slate } from '@/domain/slate/slate';
import { logbook } from '@/store/launch';
import { selectClashesElsewhere, selectOtherDays } from '@/store/queries';

const NOTHING: OtherDays = { highestTake: 0, labelUse: null };
const NO_CLASHES: ReadonlySet<string> = new Set();
const QUIET_MS = 400;

function keepIfSame<T>(held: T, found: T): T {
  return JSON.stringify(held) === JSON.stringify(found) ? held : found;
}

function reportLookup(error: unknown): void {
  console.warn('The project’s other days could not be read.', error);
}

/** Looks the slate up in the project's other days, behind the write and without holding up the tap. */
export function useOtherDays({ day, days }: Slate): OtherDays {
  const [found, setFound] = useState({ ...NOTHING, scene: '', shot: '' });
  const { id, projectId, currentScene, currentShot, camera } = day;
  const file = liveCounter(day, days);
  const label = formatLabel(file);
  const { card } = file;
  useEffect(() => {
    logbook()
      .query((db) => selectOtherDays(db, { id, projectId, currentScene, currentShot, camera, label, card }))
      .then(
        (other) => setFound((held) => keepIfSame(held, { ...other, scene: currentScene, shot: currentShot })),
        reportLookup,
      );
  }, [id, projectId, currentScene, currentShot, camera, label, card]);
  // An offer can be tapped, so it must never be the previous setup's.
  return found.scene === currentScene && found.shot === currentShot ? found : { ...found, highestTake: 0 };
}

/** Takes that share their file with a take of another day. It reads the whole day, so it waits for a pause. */
export function useClashesElsewhere({ day: { id, projectId }, takes }: Slate): ReadonlySet<string> {
  const [clashes, setClashes] = useState(NO_CLASHES);
  useEffect(() => {
    const timer = setTimeout(() => {
      logbook()
        .query((db) => selectClashesElsewhere(db, projectId, id))
        .then((ids) => setClashes(ids.length > 0 ? new Set(ids) : NO_CLASHES), reportLookup);
    }, QUIET_MS);
    return () => clearTimeout(timer);
  }, [id, projectId, takes]);
  return clashes;
}
