import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { Text, type TextProps, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { line, motion } from '@/theme/tokens';

import { useStyles } from './Board.styles';

export const COLUMNS = 3;
export const ROWS = 2;
const REVEAL_MS = 2 * motion.fadeMs;
const MARK = '?';

function Lifting({ style, ...rest }: TextProps): ReactNode {
  const shut = useSharedValue(1);
  useEffect(() => shut.set(withTiming(0, { duration: REVEAL_MS })), [shut]);
  const flipping = useAnimatedStyle(() => ({ opacity: shut.get(), transform: [{ scaleX: shut.get() }] }));
  return <Animated.Text style={[style, flipping]} {...rest} />;
}

interface CoverProps {
  index: number;
  side: number;
  open: boolean;
  /** It flips even if it was open from the first. */
  flips: boolean;
}

/** One view. A tile that was open all along draws nothing, so a game opens with no animation to set up. */
export function Cover({ index, side, open, flips }: CoverProps): ReactNode {
  const styles = useStyles();
  const [bornOpen] = useState(open && !flips);
  // The verdict does not wait for the motion to be set up.
  const Tile = useDeferredValue(open) ? Lifting : Text;
  if (open && bornOpen) return <View testID="tile-open" />;
  // Neighbours share a border, so no seam lets the flag through.
  const place = {
    left: (index % COLUMNS) * side,
    top: Math.floor(index / COLUMNS) * side,
    width: side + line.thin,
    height: side + line.thin,
    fontSize: side / 2,
    lineHeight: side - line.thin,
  };
  return (
    <Tile allowFontScaling={false} style={[styles.cover, place]} testID={open ? 'tile-open' : 'tile-shut'}>
      {MARK}
    </Tile>
  );
}
