import Slider from '@react-native-community/slider';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { useStyles } from './CourseSettingsScreen.styles';

/** A finger's direction is known once it has moved this far. */
const SLOP = 8;

interface TrackProps {
  /** The thumb's place, from 0 to 1. */
  share: number;
  onSeek: (share: number) => void;
}

/**
 * The platform's slider, moved by a tap or a sideways drag.
 * A layer over it takes the touches, since the slider would follow a finger that is scrolling the page.
 */
export function Track({ share, onSeek }: TrackProps): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const [width, setWidth] = useState(0);
  // Configuring a gesture wipes its detector's `touchAction`. So the gestures never change, and the detector comes after.
  const [finger, setFinger] = useState<{ x: number } | null>(null);
  const seek = useEffectEvent((x: number) => onSeek((x - size.thumb / 2) / (width - size.thumb)));
  useEffect(() => {
    if (finger) seek(finger.x);
  }, [finger]);
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: setFinger,
    onUpdate: setFinger,
  });
  const tap = useTapGesture({ runOnJS: true, maxDistance: SLOP, onActivate: setFinger });
  const gesture = useCompetingGestures(drag, tap);
  return (
    <View aria-hidden style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Slider
        style={styles.drawing}
        value={share}
        thumbSize={size.thumb}
        minimumTrackTintColor={colours.mintText}
        maximumTrackTintColor={colours.track}
        thumbTintColor={colours.heading}
      />
      {width > 0 && (
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={styles.touchArea} />
        </GestureDetector>
      )}
    </View>
  );
}
