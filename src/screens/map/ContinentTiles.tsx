import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Flag } from '@/components/flag/Flag';
import { useCountryName } from '@/components/text/useCountryName';
import type { Iso2 } from '@/countries/types';
import { useTranslation } from '@/i18n/useTranslation';

import type { MapLayout, PlacedTile } from './layout';
import { useStyles } from './MapScreen.styles';
import { TileDrawing } from './TileDrawing';

/** Of a tile's side. */
const FLAG_SHARE = { width: 0.78, height: 0.52 };

interface TileButtonProps {
  tile: PlacedTile;
  side: number;
  label: string;
  onPress: () => void;
}

function TileButton({
  tile: { iso2, standing, left, top },
  side,
  label,
  onPress,
}: TileButtonProps): ReactNode {
  const styles = useStyles();
  const [held, setHeld] = useState(false);
  const square = { width: side, height: side };
  return (
    <Tappable
      label={label}
      style={[styles.tile, square, { left, top }]}
      testID={`map-tile-${iso2}`}
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      onPress={onPress}
    >
      {standing !== 'unmet' && (
        <Flag iso2={iso2} box={{ width: FLAG_SHARE.width * side, height: FLAG_SHARE.height * side }} />
      )}
      {held && <View style={[styles.ring, square, { top: 0 }]} />}
    </Tappable>
  );
}

/** The drawing, under a button for each country, which shows its flag once that has been met. */
export function ContinentTiles({
  layout,
  onOpen,
}: {
  layout: MapLayout;
  onOpen: (iso2: Iso2) => void;
}): ReactNode {
  const { t } = useTranslation();
  const nameOf = useCountryName();
  const { tiles, side, width, height } = layout;
  return (
    <View style={{ width, height }} testID="tile-map">
      <TileDrawing withFlags tiles={tiles} side={side} width={width} height={height} />
      {tiles.map((tile) => (
        <TileButton
          key={tile.iso2}
          tile={tile}
          side={side}
          label={t('map.tile', { name: nameOf(tile.iso2), standing: t(`map.standing.${tile.standing}`) })}
          onPress={() => onOpen(tile.iso2)}
        />
      ))}
    </View>
  );
}
