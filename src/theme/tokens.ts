export const space = { xxs: 2, xs: 4, sm: 8, md: 14, lg: 16, xl: 24 } as const;
export const radius = { small: 4, button: 11, group: 14, card: 16, dialog: 24, pill: 999 } as const;
export const line = { thin: 1, thick: 2 } as const;

export const size = {
  touch: 44,
  button: 50,
  bar: 50,
  row: 56,
  track: 12,
  thumb: 28,
  dot: 12,
  iconSmall: 18,
  icon: 24,
  iconLarge: 42,
  mascotSmall: 54,
  mascot: 120,
  picture: 76,
  dialog: 372,
  tabletFrom: 600,
  column: 500,
  studyColumn: 630,
  /** For a tab that spreads out on a tablet. */
  wideColumn: 1000,
  sideColumn: 270,
  largestTile: 96,
} as const;

/** Boxes that a flag is fitted into. */
export const flagBox = {
  thumbnail: { width: 66, height: 44 },
  medium: { width: 96, height: 64 },
} as const;

export const motion = { fadeMs: 180, pressedScale: 0.98, tilt: '5deg', dimmed: 0.45 } as const;

/** Size, line height and weight. */
export const typeScale = {
  hero: [64, 72, '800'],
  display: [28, 34, '900'],
  title: [22, 28, '800'],
  button: [16, 20, '900'],
  row: [16, 21, '800'],
  lead: [16, 23, '500'],
  body: [14, 20, '500'],
  group: [13, 18, '900'],
  caption: [13, 18, '500'],
  tab: [12, 16, '800'],
} as const;

export type TextVariant = keyof typeof typeScale;
