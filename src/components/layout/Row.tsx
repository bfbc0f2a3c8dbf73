import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';

import { useStyles } from './layout.styles';

/** Equal columns, which stack when the text is large. */
export function Row({ children, gap = space.md }: { children: ReactNode; gap?: number }): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  if (largeText) return <View style={{ gap }}>{children}</View>;
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, (child) => child && <View style={styles.fill}>{child}</View>)}
    </View>
  );
}
