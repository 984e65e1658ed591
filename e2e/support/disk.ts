/** Lets SQLite make `writes` more writes to its files, then refuses the rest as a full disk does. */
export function fillDisk(page, writes = 0) {
  return page.workers()[0].evaluate((allowed) => {
    const { prototype } = self.FileSystemSyncAccessHandle;
    self.realWrite ??= prototype.write;
    prototype.write = function (...args) {
      if (allowed-- <= 0) throw new DOMException('No space left', 'QuotaExceededError');
      return self.realWrite.apply(this, args);
    };
  }, writes);
}

export function freeDisk(page) {
  return fillDisk(page, Infinity);
}
