const STOPPED = 'The disk has reached its write';

/** SQLite's files take `writes` more writes as usual, and then meet the fault. */
function afterWrites(page, writes, fault) {
  return page.workers()[0].evaluate(
    ({ writes, fault, signal }) => {
      const { prototype } = self.FileSystemSyncAccessHandle;
      self.realWrite ??= prototype.write;
      self.writesMade = 0;
      prototype.write = function (...args) {
        if (fault === 'full' && self.writesMade >= writes)
          throw new DOMException('No space left', 'QuotaExceededError');
        const written = self.realWrite.apply(this, args);
        if (++self.writesMade === writes && fault !== 'full') {
          console.log(signal);
          while (fault === 'freeze');
        }
        return written;
      };
    },
    { writes, fault, signal: STOPPED },
  );
}

/** Lets SQLite make `writes` more writes to its files, then refuses the rest as a full disk does. */
export function fillDisk(page, writes = 0) {
  return afterWrites(page, writes, 'full');
}

export function freeDisk(page) {
  return fillDisk(page, Infinity);
}

/** Calls `then` once SQLite has made that many more writes. With `freeze`, SQLite goes no further. */
export function atWrite(page, { write, freeze }, then) {
  page.on('console', (message) => message.text() === STOPPED && then());
  return afterWrites(page, write, freeze ? 'freeze' : 'signal');
}

/** How many writes SQLite makes to its files during `act`. */
export async function countWrites(page, act) {
  await freeDisk(page);
  await act();
  return page.workers()[0].evaluate(() => self.writesMade);
}
