import type { Place } from './format';

/** A point on a sphere of radius 1. It has no date line and no poles to take care of. */
export type Vector = [number, number, number];

export type Axes = Record<'right' | 'down' | 'near', Vector>;

export const RADIANS = Math.PI / 180;

export function vectorOf(longitude: number, latitude: number): Vector {
  const fromAxis = Math.cos(latitude * RADIANS);
  return [
    fromAxis * Math.cos(longitude * RADIANS),
    fromAxis * Math.sin(longitude * RADIANS),
    Math.sin(latitude * RADIANS),
  ];
}

export function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

/** The directions right, down and towards the viewer, for one who looks down on a place with north up. */
export function axesOver([longitude, latitude]: Place): Axes {
  return {
    right: vectorOf(longitude + 90, 0),
    down: vectorOf(longitude, latitude - 90),
    near: vectorOf(longitude, latitude),
  };
}
