import { COUNTRIES } from '@/countries/catalog';
import type { Continent, Iso2 } from '@/countries/types';
import type { CardState } from '@/features/course';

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
