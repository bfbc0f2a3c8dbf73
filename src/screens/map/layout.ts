import type { Iso2 } from '@/countries/types';
import type { CardState } from '@/features/course';
import { type Area, fillOf, type Standing, standingOf, type TileGrid, tileGrid } from '@/features/map/tiles';
import { line, size, space } from '@/theme/tokens';

import type { DrawnTile } from './tilePaths';

export type PlacedTile = TileGrid['tiles'][number] & DrawnTile & { standing: Standing };

export interface MapLayout {
  tiles: PlacedTile[];
  side: number;
  /** A side and a gap. */
  pitch: number;
  width: number;
  height: number;
  slides: boolean;
}

/** At least a thumb's size, and such that the edge cuts a tile in half, which shows that there are more. */
function slidingPitch(room: number, gap: number): number {
  const inView = Math.floor(room / (size.touch + gap) - 0.5) + 0.5;
  return Math.floor(room / inView);
}

/** The world fits `room`. A continent's tiles are big enough for a thumb, and slide if they must. */
export function mapLayout(area: Area, cards: Record<Iso2, CardState>, room: number): MapLayout {
  const { columns, rows, tiles } = tileGrid(area);
  const gap = area === 'world' && room < size.column ? line.thin : space.xxs;
  const fitting = Math.floor((room - 2 * space.sm + gap) / columns);
  const slides = area !== 'world' && fitting - gap < size.touch;
  const pitch = slides ? slidingPitch(room - space.sm, gap) : Math.min(size.largestTile + gap, fitting);
  return {
    tiles: tiles.map((tile) => ({
      ...tile,
      left: tile.x * pitch,
      top: tile.y * pitch,
      fill: fillOf(cards[tile.iso2]),
      standing: standingOf(cards[tile.iso2]),
    })),
    side: pitch - gap,
    pitch,
    width: columns * pitch - gap,
    height: rows * pitch - gap,
    slides,
  };
}
