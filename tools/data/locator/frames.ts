import { geoAzimuthalEqualArea, geoDistance, type GeoProjection } from 'd3-geo';

import type { Extent, Frame, Place } from '@/countries/locator/format';
import { RADIANS } from '@/countries/locator/sphere';
import type { Iso2 } from '@/countries/types';

import type { Piece } from './land';

/** A country of less land than this, in square kilometres, is framed with all its islands. */
const ATOLLS = 5000;
/** Any other is framed with the pieces that are this near its largest and this large beside it, or near those. */
const NEAR = 8.5 * RADIANS;
const SIZEABLE = 0.008;
/** Land of this many square kilometres has a shape to find one's way by. */
const LANDMARK = 100_000;
const LANDMARK_SHOWN = 5 * RADIANS;
const CLOSEST_VIEW = 9 * RADIANS;
const MARGIN = 1.2;
const NEIGHBOURS_SHOWN = 4 * RADIANS;

const coastOf = (pieces: Piece[]): Place[] => pieces.flatMap(({ rings }) => rings[0]!);
const rounded = (pair: number[], digits: number): [number, number] => [
  Number(pair[0]!.toFixed(digits)),
  Number(pair[1]!.toFixed(digits)),
];

/** Leaves out the likes of Hawaii and French Guiana, which would shrink the rest to a speck. */
function bodyOf(pieces: Piece[]): Piece[] {
  const [largest, ...rest] = [...pieces].sort((a, b) => b.area - a.area) as [Piece, ...Piece[]];
  if (largest.area < ATOLLS) return pieces;
  const sizeable = rest.filter(({ area }) => area >= SIZEABLE * largest.area);
  const body = new Set([largest]);
  for (const { rings } of body) {
    for (const piece of sizeable) {
      if (piece.rings[0]!.some((a) => rings[0]!.some((b) => geoDistance(a, b) < NEAR))) body.add(piece);
    }
  }
  return [...body];
}

function projectionOver([longitude, latitude]: Place): GeoProjection {
  return geoAzimuthalEqualArea().rotate([-longitude, -latitude]).scale(1).translate([0, 0]);
}

/** The place from which these points reach equally far left and right, and up and down. */
export function middleOf(points: Place[]): Place {
  let middle = points[0]!;
  for (let round = 0; round < 4; round++) {
    const project = projectionOver(middle);
    const projected = points.map((point) => project(point)!);
    const halfway = (axis: 0 | 1): number => {
      const values = projected.map((point) => point[axis]);
      return (Math.min(...values) + Math.max(...values)) / 2;
    };
    middle = project.invert!([halfway(0), halfway(1)])!;
  }
  return rounded(middle, 2);
}

export function frameOf(iso2: Iso2, land: Piece[]): Frame {
  const pieces = land.filter(({ owner }) => owner === iso2);
  if (pieces.length === 0) throw new Error(`${iso2}: the world atlas has no shape for it`);
  const coast = coastOf(bodyOf(pieces));
  const middle = middleOf(coast);
  const project = projectionOver(middle);
  const extentOf = (points: Place[]): Extent => {
    const projected = points.map((point) => project(point)!);
    const half = (axis: 0 | 1): number => Math.max(...projected.map((point) => Math.abs(point[axis])));
    return [half(0), half(1)];
  };
  const body = extentOf(coast);
  const landmarks = coastOf(land.filter(({ owner, area }) => owner && owner !== iso2 && area >= LANDMARK));
  const landmark = extentOf([
    landmarks.reduce((a, b) => (geoDistance(middle, b) < geoDistance(middle, a) ? b : a)),
  ]);
  const setting = body.map((half, axis) =>
    Math.max(CLOSEST_VIEW, half * MARGIN + NEIGHBOURS_SHOWN, landmark[axis]! + LANDMARK_SHOWN),
  );
  return [middle, rounded(body, 3), rounded(setting, 3)];
}
