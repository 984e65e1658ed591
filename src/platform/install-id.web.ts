/** No backup copies a browser's log, so its device id is enough. */
export function installId(): string | undefined {
  return undefined;
}
