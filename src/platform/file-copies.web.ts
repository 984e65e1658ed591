/** A download leaves no copy with the app. */
export function deleteOldExports(): void {}
