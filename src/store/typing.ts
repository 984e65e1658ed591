const PAUSE_MS = 300;
// Under a second, with time left for the write.
const LONGEST_WAIT_MS = 800;

// One field has the keyboard at a time, so one save is waiting at most.
let waiting: { owner: object; save: () => void } | undefined;
let pause: ReturnType<typeof setTimeout> | undefined;
let deadline: typeof pause;

function stopTimers(): void {
  clearTimeout(pause);
  clearTimeout(deadline);
  deadline = undefined;
}

/** Saves pending typing now: before a tap, an export, leaving a screen or going to the background. */
export function flushTyping(): void {
  const save = waiting?.save;
  stopTimers();
  waiting = undefined;
  save?.();
}

/** Saves only on the next flush, for text that means nothing until it is complete. */
export function saveOnCommit(owner: object, save: () => void): void {
  if (waiting?.owner !== owner) flushTyping();
  stopTimers();
  waiting = { owner, save };
}

/** Saves when typing pauses, and at least once a second while it goes on. */
export function saveAfterPause(owner: object, save: () => void): void {
  if (waiting?.owner !== owner) flushTyping();
  waiting = { owner, save };
  clearTimeout(pause);
  pause = setTimeout(flushTyping, PAUSE_MS);
  deadline ??= setTimeout(flushTyping, LONGEST_WAIT_MS);
}
