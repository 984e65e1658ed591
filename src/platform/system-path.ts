import { isFileAddress } from './file-address';

/** Keeps the router from taking a handed-over file for a screen. `files.onHandOver` opens it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isFileAddress(path)) return path;
  return initial ? '/' : null;
}
