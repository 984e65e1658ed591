/** A phone gives no chance to ask before the app is closed. */
export function guardLeaving(_hasUnwritten: () => boolean): () => void {
  return () => {};
}
