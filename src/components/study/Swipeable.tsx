import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/text/Icon';
import { motion, size } from '@/theme/tokens';

import { useStyles } from './study.styles';

const START_DISTANCE = 10;
const COMMIT_DISTANCE = 80;
/** A flick counts for as far as it would carry the card in this time. */
const FLICK_SECONDS = 0.08;
const DEGREES_PER_POINT = 0.04;

interface SwipeableProps {
  /** Right is "it matches". */
  onSwipe: (matches: boolean) => void;
  children: ReactNode;
}

function Stamp({ matches, offset }: { matches: boolean; offset: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const fading = useAnimatedStyle(() => ({
    opacity: Math.max(0, Math.min(1, ((matches ? 1 : -1) * offset.get()) / COMMIT_DISTANCE)),
  }));
  return (
    <Animated.View style={[styles.stamp, matches ? styles.stampYes : styles.stampNo, fading]}>
      <Icon
        name={matches ? 'checkmark' : 'close'}
        size={size.iconLarge}
        colour={matches ? 'onAccent' : 'onCoral'}
      />
    </Animated.View>
  );
}

/** Follows the finger, and comes back to show the result. */
export function Swipeable({ onSwipe, children }: SwipeableProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const pan = usePanGesture({
    activeOffsetX: [-START_DISTANCE, START_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      offset.set(withTiming(0, { duration: motion.fadeMs }));
      // Dragging back towards the middle is a change of mind, never the other answer.
      const reach = Math.sign(translationX) * (translationX + velocityX * FLICK_SECONDS);
      const thrown = Math.abs(translationX) >= COMMIT_DISTANCE / 2 && reach >= COMMIT_DISTANCE;
      if (!canceled && thrown) scheduleOnRN(onSwipe, translationX > 0);
    },
  });
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() * DEGREES_PER_POINT}deg` }],
  }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.grow, following]} testID="swipe-card">
        {children}
        <Stamp matches offset={offset} />
        <Stamp matches={false} offset={offset} />
      </Animated.View>
    </GestureDetector>
  );
}
