import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';
import { size as sizes } from '@/theme/tokens';

import { mascotPaths, type Mood } from './mascotPaths';

export function Mascot({ mood = 'calm', size = sizes.mascot }: { mood?: Mood; size?: number }): ReactNode {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {mascotPaths(mood, colours).map((path) => (
          <Path key={path.d} {...path} strokeLinecap="round" strokeLinejoin="round" />
        ))}
      </Svg>
    </View>
  );
}
