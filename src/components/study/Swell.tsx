import { type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

import { useStyles } from './study.styles';

const SWOLLEN = 1.02;

/** Mint ground that grows out from under a right answer's card. */
export function Swell(): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(1);
  useEffect(() => scale.set(withTiming(SWOLLEN, { duration: motion.fadeMs })), [scale]);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[styles.swell, growing]} />;
}
