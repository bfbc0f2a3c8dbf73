import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, View } from 'react-native';

import { shielded } from '@/components/button/TapShield';
import type { Iso2 } from '@/countries/types';
import { tileAt } from '@/features/map/tiles';
import { space } from '@/theme/tokens';

import type { MapLayout, PlacedTile } from './layout';
import { useStyles } from './MapScreen.styles';
import { TileDrawing } from './TileDrawing';

/** One drawing that finds the tile under a finger. Keyboards and screen readers use the continents' buttons. */
export function WorldTiles({
  layout,
  onOpen,
}: {
  layout: MapLayout;
  onOpen: (iso2: Iso2) => void;
}): ReactNode {
  const styles = useStyles();
  const { tiles, side, pitch, width, height } = layout;
  // In a browser, only the start of a press says where it is.
  const aimedAt = useRef<PlacedTile>(undefined);
  const [held, setHeld] = useState<PlacedTile>();
  const aim = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void => {
    aimedAt.current = tileAt(tiles, locationX / pitch, locationY / pitch);
    setHeld(aimedAt.current);
  };
  const open = (): void => aimedAt.current && onOpen(aimedAt.current.iso2);
  const ring = side + 2 * space.xs;
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      style={[styles.world, { width, height }]}
      testID="tile-map"
      onPressIn={aim}
      onPressOut={() => setHeld(undefined)}
      onPress={(event) => shielded(open)(event)}
    >
      <TileDrawing tiles={tiles} side={side} width={width} height={height} />
      {held && (
        <View
          style={[
            styles.ring,
            { left: held.left - space.xs, top: held.top - space.xs, width: ring, height: ring },
          ]}
        />
      )}
    </Pressable>
  );
}
