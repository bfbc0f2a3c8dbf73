import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';

import { useStyles } from './stats.styles';

/** Decoration: the figure that it pictures stands in text beside it. */
export function ProgressBar({
  share,
  colour = 'mint',
}: {
  share: number;
  colour?: keyof Palette;
}): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${100 * share}%`, backgroundColor: colours[colour] }]} />
    </View>
  );
}
