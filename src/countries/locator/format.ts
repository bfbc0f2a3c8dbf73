// The shape of world.json, shared by the build that writes it and the app that draws it.
import type { Iso2 } from '../types';

/** Longitude and latitude, in degrees. */
export type Place = [number, number];

/** A closed coast or border. `reach` is the angle from its middle to its furthest point, in degrees. */
export type Outline = [
  owner: Iso2 | '',
  middleLongitude: number,
  middleLatitude: number,
  reach: number,
  firstColumn: number,
  firstRow: number,
  steps: string,
];

export interface Layer {
  /** Degrees from one column or row to the next. */
  grid: number;
  outlines: Outline[];
}

/** Half a width and half a height, in radii of the Earth. */
export type Extent = [number, number];

/** `body` holds the country without its far islands; `setting` also holds land to place it by. */
export type Frame = [middle: Place, body: Extent, setting: Extent];

export interface World {
  frames: Record<Iso2, Frame>;
  map: Layer;
  globe: Layer;
}

/** A step is two characters, east and north. Each is its distance from this one, so all are printable ASCII. */
export const NO_STEP = 'P'.charCodeAt(0);
export const LONGEST_STEP = 45;
