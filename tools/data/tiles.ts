import type { Country, Iso2 } from '@/countries/types';
import { TILE_MAP } from './tables/tileMap';

const ROWS = TILE_MAP.trim()
  .split('\n')
  .map((row) => row.split(' '));

export function tileOf(iso2: Iso2): Country['tilePos'] {
  const tiles = ROWS.flatMap((row, y) => row.flatMap((cell, x) => (cell === iso2 ? [{ x, y }] : [])));
  const [tile] = tiles;
  if (!tile || tiles.length > 1) throw new Error(`${iso2}: the tile map has it ${tiles.length} times`);
  return tile;
}
