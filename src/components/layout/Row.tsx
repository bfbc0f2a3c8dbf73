import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';

import { useStyles } from './layout.styles';

interface RowProps {
  children: ReactNode;
  gap?: number;
  /** Left and right carry a meaning, as under a swipe card. */
  neverStacks?: boolean;
}

/** Equal columns, which stack when the text is large. */
export function Row({ children, gap = space.md, neverStacks }: RowProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  if (largeText && !neverStacks) return <View style={{ gap }}>{children}</View>;
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, (child) => child && <View style={styles.fill}>{child}</View>)}
    </View>
  );
}
