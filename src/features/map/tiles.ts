import { COUNTRIES } from '@/countries/catalog';
import type { Continent, Iso2 } from '@/countries/types';
import { type CardState, MASTERY_STABILITY, MASTERY_STREAK } from '@/features/course';
import { maxBy } from '@/lib/math';

export type Standing = 'unmet' | 'learning' | 'mastered';
export type Area = Continent | 'world';

export interface TileGrid {
  columns: number;
  rows: number;
  /** In reading order, counted from the area's own corner. */
  tiles: { iso2: Iso2; x: number; y: number }[];
}

export function standingOf(card: CardState | undefined): Standing {
  if (!card) return 'unmet';
  return card.stage === 'mastered' ? 'mastered' : 'learning';
}

/** Never so empty that it looks unmet, nor so full that it looks lit. */
const LEARNING_FILL = { least: 0.3, most: 0.7 };
const REACH_IN_CELLS = 1.25;

/** How full a flag's tile is, from 0 to 1. Mastery takes both stability and a streak, so the fill does too. */
export function fillOf(card: CardState | undefined): number {
  if (!card) return 0;
  if (card.stage === 'mastered') return 1;
  const lasting = Math.min(1, Math.log1p(card.stability) / Math.log1p(MASTERY_STABILITY));
  const running = Math.min(1, card.lastCorrectStreak / MASTERY_STREAK);
  return LEARNING_FILL.least + (LEARNING_FILL.most - LEARNING_FILL.least) * lasting * running;
}

/** The tile meant by a touch, given in cells from the grid's corner. One that lands just offshore counts. */
export function tileAt<Tile extends { x: number; y: number }>(
  tiles: Tile[],
  x: number,
  y: number,
): Tile | undefined {
  const distance = (tile: Tile): number => Math.hypot(tile.x + 0.5 - x, tile.y + 0.5 - y);
  const nearest = maxBy(tiles, (tile) => -distance(tile));
  return nearest && distance(nearest) <= REACH_IN_CELLS ? nearest : undefined;
}

/** Lines of open sea are left out, so that a continent needs as little sliding as it can. */
export function tileGrid(area: Area): TileGrid {
  const countries = COUNTRIES.filter(({ continent }) => area === 'world' || continent === area);
  const linesAlong = (axis: 'x' | 'y'): number[] => {
    const used = [...new Set(countries.map(({ tilePos }) => tilePos[axis]))].sort((a, b) => a - b);
    if (area !== 'world') return used;
    return Array.from({ length: used.at(-1)! - used[0]! + 1 }, (_, index) => used[0]! + index);
  };
  const [columns, rows] = [linesAlong('x'), linesAlong('y')];
  return {
    columns: columns.length,
    rows: rows.length,
    tiles: countries
      .map(({ iso2, tilePos }) => ({ iso2, x: columns.indexOf(tilePos.x), y: rows.indexOf(tilePos.y) }))
      .sort((a, b) => a.y - b.y || a.x - b.x),
  };
}
