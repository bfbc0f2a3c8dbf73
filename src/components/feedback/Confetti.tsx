import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useSettled } from '@/components/later/useSettled';
import { reducedMotionAtom } from '@/state/appearance';
import { useTheme } from '@/theme/theme';

import { useStyles } from './feedback.styles';

const PIECES = Array.from({ length: 21 }, (_, index) => index);
const FALL_MS = 2200;
const GOLDEN_RATIO = 0.618;

function Piece({ index, fall }: { index: number; fall: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const { height } = useWindowDimensions();
  // Multiples of an irrational number scatter evenly, with no random source.
  const across = (index * GOLDEN_RATIO) % 1;
  const speed = 0.5 + ((index * Math.SQRT2) % 1) / 2;
  const moving = useAnimatedStyle(() => ({
    opacity: Math.min(1, 4 * (1 - fall.get())),
    transform: [
      { translateY: fall.get() * speed * height },
      { rotate: `${fall.get() * (across - 0.5) * 1400}deg` },
    ],
  }));
  const backgroundColor = [colours.mint, colours.coral, colours.yellow][index % 3];
  return <Animated.View style={[styles.piece, { left: `${across * 96}%`, backgroundColor }, moving]} />;
}

function Fall(): ReactNode {
  const styles = useStyles();
  const fall = useSharedValue(0);
  useEffect(() => fall.set(withTiming(1, { duration: FALL_MS, easing: Easing.in(Easing.sin) })), [fall]);
  return (
    <View aria-hidden style={styles.confetti}>
      {PIECES.map((index) => (
        <Piece key={index} index={index} fall={fall} />
      ))}
    </View>
  );
}

/** Falls once, over whatever holds it, when that has been shown. */
export function Confetti(): ReactNode {
  const reducedMotion = useAtomValue(reducedMotionAtom);
  return useSettled() && !reducedMotion && <Fall />;
}
