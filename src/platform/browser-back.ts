/** A phone's back button always goes through the screen or panel in front, so there is nothing to hold. */
export function useHeldBrowserBack(_holds: () => boolean): void {}
