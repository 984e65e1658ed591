const USUAL_FONT_SIZE = 16;

/** The browser's font-size setting, which sizes in pixels would otherwise ignore. */
export const MANUAL_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export function useTextScale(): number {
  return MANUAL_TEXT_SCALE;
}
