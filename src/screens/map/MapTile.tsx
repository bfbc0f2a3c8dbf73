import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Flag } from '@/components/flag/Flag';
import type { Iso2 } from '@/countries/types';
import type { Standing } from '@/features/map/tiles';

import { useStyles } from './MapScreen.styles';
import { TileMark } from './TileMark';

/** Of a big tile's side. */
const FLAG_SHARE = { width: 0.75, height: 0.5 };
const TICK_SHARE = 0.42;

interface MapTileProps {
  iso2: Iso2;
  label: string;
  standing: Standing;
  /** How near its flag is to mastery. */
  share: number;
  left: number;
  top: number;
  side: number;
  /** Large enough to show its flag. */
  big: boolean;
}

/** Its props are plain values, so a lesson redraws only the tiles that it changed. */
export function MapTile({ iso2, label, standing, share, left, top, side, big }: MapTileProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const mark = standing !== 'unmet' && (
    <TileMark standing={standing} share={share} side={big ? TICK_SHARE * side : side} />
  );
  return (
    <Tappable
      label={label}
      style={[
        styles.placed,
        styles.tile,
        big && styles.bigTile,
        styles[standing],
        { left, top, width: side, height: side },
      ]}
      testID={`map-tile-${iso2}`}
      onPress={() => navigation.navigate('FlagDetail', { iso2 })}
    >
      {standing === 'learning' && mark}
      {big && (
        <View style={[styles.tileFlag, standing === 'unmet' && styles.dimmed]}>
          <Flag iso2={iso2} box={{ width: FLAG_SHARE.width * side, height: FLAG_SHARE.height * side }} />
        </View>
      )}
      {standing === 'mastered' && mark}
    </Tappable>
  );
}
