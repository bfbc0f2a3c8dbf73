import { NO_STEP, type Outline, type Place } from './format';

/** A point on a sphere of radius 1. It has no date line and no poles to take care of. */
export type Vector = [number, number, number];

export const RADIANS = Math.PI / 180;

export function vectorOf([longitude, latitude]: Place): Vector {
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
export function axesOver([longitude, latitude]: Place): Record<'right' | 'down' | 'near', Vector> {
  return {
    right: vectorOf([longitude + 90, 0]),
    down: vectorOf([longitude, latitude - 90]),
    near: vectorOf([longitude, latitude]),
  };
}

const unpacked = new Map<Outline, Vector[]>();

export function pointsOf(outline: Outline, grid: number): Vector[] {
  const known = unpacked.get(outline);
  if (known) return known;
  let [, , , , column, row] = outline;
  const steps = outline[6];
  const points = [vectorOf([column * grid, row * grid])];
  for (let at = 0; at < steps.length; at += 2) {
    column += steps.charCodeAt(at) - NO_STEP;
    row += steps.charCodeAt(at + 1) - NO_STEP;
    points.push(vectorOf([column * grid, row * grid]));
  }
  unpacked.set(outline, points);
  return points;
}
