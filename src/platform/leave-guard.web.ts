/** Has the browser ask before a tab closes on changes that could not be written. */
export function guardLeaving(hasUnwritten: () => boolean): () => void {
  const ask = (event: BeforeUnloadEvent): void => {
    if (hasUnwritten()) event.preventDefault();
  };
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
