// SVG paths for the locator map, in points, with the country's middle at (0, 0).
import type { Iso2 } from '../types';
import { type Layer, NO_STEP, type Outline, type World } from './format';
import { type Axes, axesOver, dot, RADIANS, vectorOf } from './sphere';
import packed from './world.json';

/** Points closer together than this are drawn as one. */
const FINEST = 1.2;
/** A country gets a ring when it covers fewer square points than this. */
const EASILY_MISSED = 110;
const SMALLEST_RING = 11;
const RING_CLEARANCE = 6;
/** A line this far outside shows none of its stroke. */
const BLEED = 4;
/** Of a point's distance from the view. The rest allows for the scale, which changes on the way. */
const SAFE_SHARE = 0.7;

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

function shapeOf(outline: Outline, grid: number, { right, down, near }: Axes, view: View): Shape {
  let [owner, , , , column, row, steps] = outline;
  const corners: number[] = [];
  let [lastX, lastY, area] = [Infinity, Infinity, 0];
  // How many more columns and rows the line can wander without coming near the view. Its points are passed over till then.
  let leeway = 0;
  for (let at = 0; at <= steps.length; at += 2) {
    const east = steps.charCodeAt(at) - NO_STEP;
    const north = steps.charCodeAt(at + 1) - NO_STEP;
    const stride = at < steps.length ? Math.abs(east) + Math.abs(north) : Infinity;
    if (stride >= leeway) {
      const point = vectorOf(column * grid, row * grid);
      const scale = view.scaleAt(dot(point, near));
      const x = dot(point, right) * scale;
      const y = dot(point, down) * scale;
      const outside = Math.max(Math.abs(x) - view.halfWidth, Math.abs(y) - view.halfHeight) - BLEED;
      leeway = (SAFE_SHARE * outside) / (scale * grid * RADIANS);
      if (Math.abs(x - lastX) + Math.abs(y - lastY) >= FINEST) {
        if (corners.length > 0) area += ((lastX - x) * (lastY + y)) / 2;
        // Whole numbers are much quicker to write.
        const round = outside > 0 ? Math.round : tenths;
        corners.push(round(x), round(y));
        lastX = x;
        lastY = y;
      }
    }
    leeway -= stride;
    column += east;
    row += north;
  }
  area += ((lastX - corners[0]!) * (lastY + corners[1]!)) / 2;
  // Closing an outline of one point leaves a dot, so no atoll is lost.
  return { owner, path: `M${corners.join(' ')}Z`, area };
}

function shapesAround(iso2: Iso2, { grid, outlines }: Layer, view: View): Shape[] {
  const [middle] = world().frames[iso2]!;
  const axes = axesOver(middle);
  const isNear = (outline: Outline): boolean => {
    const reach = outline[3];
    // Most are ruled out by their latitude alone.
    if (Math.abs(outline[2] - middle[1]) - reach > view.reach) return false;
    const away = Math.acos(Math.min(1, dot(axes.near, vectorOf(outline[1], outline[2])))) / RADIANS;
    // An outline round the far side of the Earth would be drawn inside out.
    return away - reach <= view.reach && away + reach < 180;
  };
  return outlines.filter(isNear).map((outline) => shapeOf(outline, grid, axes, view));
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
