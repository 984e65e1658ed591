import type { BrowserContext } from '@playwright/test';

const watched = new WeakSet<BrowserContext>();
const errors: string[] = [];

/** Collects the uncaught errors of every page in this browser. */
export function watchForErrors(context: BrowserContext): void {
  if (watched.has(context)) return;
  watched.add(context);
  context.on('weberror', (fault) => errors.push(fault.error().stack ?? fault.error().message));
}

/** The errors since the last call. A worker runs one test at a time, so they are that test's. */
export function takeErrors(): string[] {
  return errors.splice(0);
}
