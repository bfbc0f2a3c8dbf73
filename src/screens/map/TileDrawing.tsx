import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';

import { type DrawnTile, tilePaths } from './tilePaths';

interface TileDrawingProps {
  tiles: DrawnTile[];
  side: number;
  width: number;
  height: number;
  /** Flags will lie over the tiles, so the ticks keep below them. */
  withFlags?: boolean;
}

/** Any number of tiles in five paths at most. */
export function TileDrawing({ tiles, side, width, height, withFlags }: TileDrawingProps): ReactNode {
  const { colours } = useTheme();
  const { areas, ticks, tickWidth } = tilePaths(tiles, side, withFlags);
  return (
    <Svg aria-hidden width={width} height={height}>
      {Object.entries(areas).map(
        ([colour, path]) =>
          path !== '' && <Path key={colour} d={path} fill={colours[colour as keyof Palette]} />,
      )}
      {ticks !== '' && (
        <Path
          d={ticks}
          fill="none"
          stroke={colours.onTileLit}
          strokeWidth={tickWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
