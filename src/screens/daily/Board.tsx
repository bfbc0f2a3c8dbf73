import { type ReactNode, useEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Flag } from '@/components/flag/Flag';
import { Icon } from '@/components/text/Icon';
import { type DailyAttempt, isFinished } from '@/features/daily/attempt';
import { revealedTiles } from '@/features/daily/tiles';
import { line, motion } from '@/theme/tokens';

import { useStyles } from './DailyScreen.styles';

const COLUMNS = 3;
const ROWS = 2;
const REVEAL_MS = 2 * motion.fadeMs;

interface BoardProps {
  attempt: DailyAttempt;
  width: number;
  /** Open tiles are simply gone, so that Home opens without the animation library. */
  still?: boolean;
}

function Lifting({ style, ...rest }: ViewProps): ReactNode {
  const shut = useSharedValue(1);
  useEffect(() => shut.set(withTiming(0, { duration: REVEAL_MS })), [shut]);
  const flipping = useAnimatedStyle(() => ({ opacity: shut.get(), transform: [{ scaleX: shut.get() }] }));
  return <Animated.View style={[style, flipping]} {...rest} />;
}

function Cover({ index, side, open }: { index: number; side: number; open: boolean }): ReactNode {
  const styles = useStyles();
  // Neighbours share a border, so no seam lets the flag through.
  const place = {
    left: (index % COLUMNS) * side,
    top: Math.floor(index / COLUMNS) * side,
    width: side + line.thin,
    height: side + line.thin,
  };
  const Tile = open ? Lifting : View;
  return (
    <Tile style={[styles.cover, place]} testID={open ? 'tile-open' : 'tile-shut'}>
      <Icon name="help" size={side / 2} colour="onAccent" />
    </Tile>
  );
}

/** The flag under six tiles. The board is one shape for every flag, so it gives none away. */
export function Board({ attempt, width, still }: BoardProps): ReactNode {
  const styles = useStyles();
  const playing = !isFinished(attempt);
  const side = Math.floor((width - line.thin) / COLUMNS);
  const box = { width: COLUMNS * side + line.thin, height: ROWS * side + line.thin };
  return (
    // The key brings a new day's flag in under tiles that are already shut.
    <View key={attempt.date} aria-hidden style={[box, playing && styles.ground]} testID="board">
      <View style={attempt.guesses.length === 0 && styles.unseen}>
        <Flag iso2={attempt.iso2} box={box} asked={playing} />
      </View>
      {revealedTiles(attempt).map(
        (open, index) => !(open && still) && <Cover key={index} index={index} side={side} open={open} />,
      )}
    </View>
  );
}
