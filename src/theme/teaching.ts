import { palettes, type Scheme } from './palette';

const { light, dark } = palettes;

export const locatorColours: Record<Scheme, Record<'sea' | 'land' | 'border', string>> = {
  light: { sea: '#C5E1F7', land: '#F7F8FA', border: '#A9B6C9' },
  dark: { sea: dark.page, land: dark.track, border: '#6A7C96' },
};

/** Dark dashes on a light line show on any flag, in either theme, and look like no part of one. */
export const ringColours = { line: light.card, dashes: light.heading };

export const teachingSize = {
  /** The map on an introduction grows from this into the room that the words leave. */
  lowestMap: 84,
  highestMap: 300,
  /** A map beside the flag grows by this where it can, so that the continent's name clears the country. */
  continentRoom: 44,
  atlasMap: 180,
  globe: 52,
  /** A narrower map has no room for the globe. */
  globeFrom: 240,
  /** Each of the two flags beside a line on what differs. */
  pairedFlag: { width: 57, height: 38 },
} as const;
