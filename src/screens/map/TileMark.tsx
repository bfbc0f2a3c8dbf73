import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Standing } from '@/features/map/tiles';

import { useStyles } from './MapScreen.styles';

interface TileMarkProps {
  standing: Exclude<Standing, 'unmet'>;
  /** How full a learning tile is. */
  share: number;
  /** The side of the square that the tick has. */
  side: number;
}

/** A level or a tick. The tick is two borders of a box, which costs a map of 195 far less than icons. */
export function TileMark({ standing, share, side }: TileMarkProps): ReactNode {
  const styles = useStyles();
  if (standing === 'learning') return <View style={[styles.level, { height: `${100 * share}%` }]} />;
  const stroke = side / 7;
  const shape = { width: 0.62 * side, height: 0.36 * side, marginTop: -stroke };
  return <View style={[styles.tick, shape, { borderLeftWidth: stroke, borderBottomWidth: stroke }]} />;
}
