export interface DrawnTile {
  left: number;
  top: number;
  /** 0 is grey, 1 is lit, and anything between is partly filled. */
  fill: number;
}

/** All lengths are shares of a tile's side. */
const CORNER = 0.12;
const TICKS = {
  centred: { x: 0.24, y: 0.52, arm: 0.18, stroke: 0.14 },
  underFlag: { x: 0.36, y: 0.79, arm: 0.09, stroke: 0.07 },
};

interface TilePaths {
  /** One outline for all that has the same colour, in the order of painting. */
  areas: Record<'track' | 'tileStarted' | 'tileLevel' | 'tileLit', string>;
  ticks: string;
  tickWidth: number;
}

export function tilePaths(tiles: DrawnTile[], side: number, withFlags?: boolean): TilePaths {
  const points = (share: number): number => Math.round(share * side);
  const r = points(CORNER);
  const edge = side - 2 * r;
  const foot = `q0 ${r} ${r} ${r}h${edge}q${r} 0 ${r} ${-r}`;
  const square = `m0 ${r}v${edge}${foot}v${-edge}q0 ${-r} ${-r} ${-r}h${-edge}q${-r} 0 ${-r} ${r}z`;
  const { x, y, arm, stroke } = withFlags ? TICKS.underFlag : TICKS.centred;
  const step = points(arm);
  const tick = `m${points(x)} ${points(y)}l${step} ${step}l${2 * step} ${-2 * step}`;

  const areas = { track: '', tileStarted: '', tileLevel: '', tileLit: '' };
  let ticks = '';
  for (const { left, top, fill } of tiles) {
    const corner = `M${left} ${top}`;
    if (fill === 0) {
      areas.track += corner + square;
    } else if (fill === 1) {
      areas.tileLit += corner + square;
      ticks += corner + tick;
    } else {
      const level = points(fill);
      areas.tileStarted += corner + square;
      areas.tileLevel += `M${left} ${top + side - level}v${level - r}${foot}v${r - level}z`;
    }
  }
  return { areas, ticks, tickWidth: stroke * side };
}
