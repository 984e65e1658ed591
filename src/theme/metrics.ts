export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 10, field: 16, key: 24, card: 24, pill: 28, panel: 36 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 56;

/** Lists and panels stop growing at this width. */
export const COLUMN = 640;

export const motion = { keyMs: 80, panelMs: 150, panelRise: space.xxl, patienceMs: 300 } as const;
