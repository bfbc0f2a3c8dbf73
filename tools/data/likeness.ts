import { PAINTS, paintGrid, type Paint, type PaintGrid } from './paints';

const SIDE = 60;
const EDGE_ZONES = 10;
const WEIGHTS = { layout: 0.4, palette: 0.35, edges: 0.25 };

/** How far one paint passes for another. */
const KINDRED: [Paint, Paint, number][] = [
  ['red', 'maroon', 0.8],
  ['blue', 'sky', 0.7],
  ['red', 'orange', 0.5],
  ['orange', 'yellow', 0.4],
  ['blue', 'black', 0.15],
];

type CellMove = (x: number, y: number) => [number, number];
const LAST = SIDE - 1;

/** People remember the colours better than which way round they go, so these count, at a discount. */
const VIEWS: { move: CellMove; worth: number }[] = [
  { move: (x, y) => [x, y], worth: 1 },
  { move: (x, y) => [LAST - x, y], worth: 0.88 },
  { move: (x, y) => [x, LAST - y], worth: 0.88 },
  { move: (x, y) => [y, x], worth: 0.72 },
  { move: (x, y) => [LAST - y, x], worth: 0.66 },
  { move: (x, y) => [y, LAST - x], worth: 0.66 },
];

const OUTSIDE = PAINTS.length;
const MATCH: number[][] = PAINTS.map((a) =>
  PAINTS.map((b) =>
    a === b ? 1 : (KINDRED.find(([c, d]) => (a === c && b === d) || (a === d && b === c))?.[2] ?? 0),
  ),
);

export interface Appearance {
  /** Indexes into `PAINTS`: the flag as it flies, then as each further entry of `VIEWS` shows it. */
  views: Uint8Array[];
  palette: number[];
  edges: number[];
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function unit(vector: number[]): number[] {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

function dot(a: number[], b: number[]): number {
  return sum(a.map((value, index) => value * (b[index] ?? 0)));
}

function viewOf(grid: PaintGrid, move: CellMove): Uint8Array {
  return Uint8Array.from(grid, (_, cell) => {
    const [x, y] = move(cell % SIDE, Math.floor(cell / SIDE));
    const paint = grid[y * SIDE + x];
    return paint ? PAINTS.indexOf(paint) : OUTSIDE;
  });
}

/** Square roots of the areas, so that a small yellow star still counts beside a red field. */
function paletteOf(grid: PaintGrid): number[] {
  const amounts = PAINTS.map((paint) => Math.sqrt(grid.filter((found) => found === paint).length));
  return unit(
    MATCH.map((matches) =>
      dot(
        matches.map((match) => match ** 2),
        amounts,
      ),
    ),
  );
}

/** For each zone of the flag, how often the paint changes going across, and going down. */
function edgesOf(grid: PaintGrid): number[] {
  const counts = new Array<number>(2 * EDGE_ZONES ** 2).fill(0);
  const zone = (position: number): number => Math.floor(((position + 1) * EDGE_ZONES) / SIDE);
  for (let y = 0; y < LAST; y++) {
    for (let x = 0; x < LAST; x++) {
      [1, SIDE].forEach((step, direction) => {
        const slot = 2 * (zone(y) * EDGE_ZONES + zone(x)) + direction;
        if (grid[y * SIDE + x] !== grid[y * SIDE + x + step]) counts[slot] = (counts[slot] ?? 0) + 1;
      });
    }
  }
  // Capped at one line across the zone, so that a busy coat of arms does not outweigh the stripes.
  return unit(counts.map((count) => Math.min(count, SIDE / EDGE_ZONES)));
}

export async function appearanceOf(picture: Buffer): Promise<Appearance> {
  const grid = await paintGrid(picture, SIDE);
  return {
    views: VIEWS.map(({ move }) => viewOf(grid, move)),
    palette: paletteOf(grid),
    edges: edgesOf(grid),
  };
}

function layoutLikeness({ views: [upright = new Uint8Array()] }: Appearance, { views }: Appearance): number {
  const overlap = (view: Uint8Array): number =>
    view.reduce((total, paint, cell) => total + (MATCH[paint]?.[upright[cell] ?? OUTSIDE] ?? 0), 0);
  return Math.max(...views.map((view, index) => (VIEWS[index]?.worth ?? 0) * overlap(view))) / SIDE ** 2;
}

/** From 0, nothing in common, to 1, the same picture. */
export function likeness(a: Appearance, b: Appearance): number {
  return (
    WEIGHTS.layout * layoutLikeness(a, b) +
    WEIGHTS.palette * dot(a.palette, b.palette) ** 2 +
    WEIGHTS.edges * dot(a.edges, b.edges)
  );
}
