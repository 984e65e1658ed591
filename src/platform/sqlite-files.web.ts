// Runs in the SQLite worker, where the Metro config puts it in place of the module that it wraps.
// @ts-expect-error The module has no types, and its package does not export it.
import { AccessHandlePoolVFS } from '../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';

const SQLITE_IOERR = 10;

// A full disk makes these throw. Thrown through SQLite, the error would skip its rollback and corrupt the log.
for (const name of ['jRead', 'jWrite', 'jTruncate', 'jSync', 'jDelete', 'jClose']) {
  const unguarded = AccessHandlePoolVFS.prototype[name];
  AccessHandlePoolVFS.prototype[name] = function (...args: unknown[]): number {
    try {
      return unguarded.apply(this, args);
    } catch {
      return SQLITE_IOERR;
    }
  };
}

export { AccessHandlePoolVFS };
