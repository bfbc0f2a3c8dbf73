import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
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
// Set on the detector, `touchAction` is lost whenever a gesture's callbacks change.
const SHARED = { runOnJS: true, touchAction: 'pan-y' } as const;

interface TrackProps {
  /** The thumb's place, from 0 to 1. */
  share: number;
  onSeek: (share: number) => void;
}

/**
 * The platform's slider, moved by a tap or a sideways drag.
 * It gets no touches of its own, since it would follow a finger that is scrolling the page.
 */
export function Track({ share, onSeek }: TrackProps): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const [width, setWidth] = useState(0);
  const seek = ({ x }: { x: number }): void => onSeek((x - size.thumb / 2) / (width - size.thumb));
  const drag = usePanGesture({
    ...SHARED,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: seek,
    onUpdate: seek,
  });
  const tap = useTapGesture({ ...SHARED, maxDistance: SLOP, onActivate: seek });
  const gesture = useCompetingGestures(drag, tap);
  return (
    <View aria-hidden style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <Slider
            style={styles.drawing}
            value={share}
            thumbSize={size.thumb}
            minimumTrackTintColor={colours.mintText}
            maximumTrackTintColor={colours.track}
            thumbTintColor={colours.heading}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
