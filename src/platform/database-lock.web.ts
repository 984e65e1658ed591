// Longer than a reload takes to let go of the lock.
const PATIENCE_MS = 700;

/** Only one tab can open the database. Another waits here until the first closes. */
export function holdDatabase(onWaiting: () => void): Promise<void> {
  if (!isSecureContext) {
    return Promise.reject(new Error('A browser stores the log only on localhost or an https address.'));
  }
  // Without this a browser that is short of space may clear the log.
  void navigator.storage.persist();
  const waiting = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('take-log-database', () => {
        clearTimeout(waiting);
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}
