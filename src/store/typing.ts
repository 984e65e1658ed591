const PAUSE_MS = 300;

// One field has the keyboard at a time, so one save is waiting at most.
let waiting: { owner: object; save: () => void } | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Saves pending typing now: before a tap, an export, leaving a screen or going to the background. */
export function flushTyping(): void {
  const save = waiting?.save;
  clearTimeout(timer);
  waiting = undefined;
  save?.();
}

/** Saves only on the next flush, for text that means nothing until it is complete. */
export function saveOnCommit(owner: object, save: () => void): void {
  if (waiting?.owner !== owner) flushTyping();
  clearTimeout(timer);
  waiting = { owner, save };
}

export function saveAfterPause(owner: object, save: () => void): void {
  saveOnCommit(owner, save);
  timer = setTimeout(flushTyping, PAUSE_MS);
}
