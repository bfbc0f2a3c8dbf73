// SVG paths for the locator map, in points, with the country's middle at (0, 0).
import type { Iso2 } from '../types';
import type { Layer, Outline, World } from './format';
import { axesOver, dot, pointsOf, RADIANS, vectorOf } from './sphere';
import packed from './world.json';

/** Points closer together than this are drawn as one. */
const FINEST = 1.2;
/** A country gets a ring when it covers fewer square points than this. */
const EASILY_MISSED = 110;
const SMALLEST_RING = 11;
const RING_CLEARANCE = 6;
/** Lines along the edge are kept this far outside, so that their stroke does not show. */
const BLEED = 4;

export interface LocatorDrawing {
  country: string;
  otherLand: string;
  ring: { rx: number; ry: number } | null;
}

interface View {
  halfWidth: number;
  halfHeight: number;
  /** The angle from the middle to the furthest thing in view, in degrees. */
  reach: number;
  /** Points to a radius of the Earth, for a place whose nearness is 1 in the middle and 0 at the horizon. */
  scaleAt: (nearness: number) => number;
}

interface Shape {
  owner: Outline[0];
  path: string;
  /** In square points. A hole's is negative. */
  area: number;
}

const world = (): World => packed as unknown as World;
const tenths = (value: number): number => Math.round(value * 10) / 10;
const joined = (shapes: Shape[]): string => shapes.map(({ path }) => path).join('');

function shapesAround(iso2: Iso2, { grid, outlines }: Layer, view: View): Shape[] {
  const { right, down, near } = axesOver(world().frames[iso2]![0]);
  const [edgeX, edgeY] = [view.halfWidth + BLEED, view.halfHeight + BLEED];
  const shapes: Shape[] = [];
  for (const outline of outlines) {
    const reach = outline[3];
    const away = Math.acos(Math.min(1, dot(near, vectorOf([outline[1], outline[2]])))) / RADIANS;
    // An outline round the far side of the Earth would be drawn inside out.
    if (away - reach > view.reach || away + reach >= 180) continue;

    const corners: number[] = [];
    let [lastX, lastY, area] = [Infinity, Infinity, 0];
    let lastEdge: 'side' | 'end' | false = false;
    for (const point of pointsOf(outline, grid)) {
      const scale = view.scaleAt(dot(point, near));
      const x = Math.max(-edgeX, Math.min(edgeX, dot(point, right) * scale));
      const y = Math.max(-edgeY, Math.min(edgeY, dot(point, down) * scale));
      if (Math.abs(x - lastX) + Math.abs(y - lastY) < FINEST) continue;
      if (corners.length > 0) area += ((lastX - x) * (lastY + y)) / 2;
      // A run along one edge needs only its two ends.
      const edge =
        x === lastX && Math.abs(x) === edgeX ? 'side' : y === lastY && Math.abs(y) === edgeY && 'end';
      if (edge && edge === lastEdge) corners.length -= 2;
      lastEdge = edge;
      corners.push(tenths(x), tenths(y));
      lastX = x;
      lastY = y;
    }
    area += ((lastX - corners[0]!) * (lastY + corners[1]!)) / 2;
    // Closing an outline of one point leaves a dot, so no atoll is lost.
    shapes.push({ owner: outline[0], path: `M${corners.join(' ')}Z`, area });
  }
  return shapes;
}

/** The country among its neighbours, in Lambert's equal-area projection centred on it. */
export function drawLocator(iso2: Iso2, width: number, height: number): LocatorDrawing {
  const [, body, setting] = world().frames[iso2]!;
  const [halfWidth, halfHeight] = [width / 2, height / 2];
  const radius = Math.min(halfWidth / setting[0], halfHeight / setting[1]);
  const shapes = shapesAround(iso2, world().map, {
    halfWidth,
    halfHeight,
    reach: (2 * Math.asin(Math.min(1, Math.hypot(halfWidth, halfHeight) / radius / 2))) / RADIANS,
    scaleAt: (nearness) => radius * Math.sqrt(2 / (1 + nearness)),
  });
  const own = shapes.filter(({ owner }) => owner === iso2);
  const around = (half: number, room: number): number =>
    Math.min(room - BLEED, Math.max(SMALLEST_RING, tenths(half * radius * Math.SQRT2 + RING_CLEARANCE)));
  return {
    country: joined(own),
    otherLand: joined(shapes.filter(({ owner }) => owner !== iso2)),
    ring:
      own.reduce((sum, { area }) => sum + area, 0) < EASILY_MISSED
        ? { rx: around(body[0], halfWidth), ry: around(body[1], halfHeight) }
        : null,
  };
}

/** The land on a globe that is turned to the country. */
export function drawGlobe(iso2: Iso2, radius: number): string {
  return joined(
    shapesAround(iso2, world().globe, {
      halfWidth: radius,
      halfHeight: radius,
      reach: 90,
      // Land beyond the horizon is pressed against the rim.
      scaleAt: (nearness) => (nearness > 0 ? radius : radius / Math.sqrt(1 - nearness * nearness)),
    }),
  );
}
